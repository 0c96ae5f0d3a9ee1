import { cleanup } from '@testing-library/react-native/pure';

// The library's own hook yields before it unmounts. A render that is still scheduled would commit
// then, outside act(), and React would warn about the state that FlashList sets on each layout.
afterEach(cleanup);

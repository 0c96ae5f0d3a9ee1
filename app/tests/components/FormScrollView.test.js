import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import FormScrollView from '../../src/components/FormScrollView';

afterEach(() => jest.restoreAllMocks());

/** Opens the keyboard over a 300-point viewport whose 50-point input starts at `inputY`. */
async function showKeyboard(inputY) {
  const scrollTo = ScrollView.prototype.scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputY, 200, 50),
  });
  await render(<FormScrollView testID="form" />);
  await fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
  return scrollTo;
}

test('an input under the keyboard is scrolled into view', async () => {
  expect(await showKeyboard(400)).toHaveBeenCalledWith({ y: 182 });
});

test('a visible input stays where it is', async () => {
  expect(await showKeyboard(100)).not.toHaveBeenCalled();
});

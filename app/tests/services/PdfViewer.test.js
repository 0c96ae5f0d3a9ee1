import { fireEvent, render, screen } from '@testing-library/react-native';

import PdfViewer from '../../src/services/PdfViewer';

// react-native-pdf's JavaScript runs; only the native modules under it are replaced.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
}));

const getNativeView = () => screen.container.queryAll(({ type }) => type === 'RNPDFPdfView')[0];

test('the native view receives the path of the file, fitted to the width', async () => {
  await render(<PdfViewer uri="file:///My%20files/catalogue.pdf" />);

  expect(getNativeView().props).toMatchObject({ path: '/My files/catalogue.pdf', fitPolicy: 0 });
});

test('a damaged file is reported', async () => {
  const onError = jest.fn();
  await render(<PdfViewer uri="file:///catalogue.pdf" onError={onError} />);

  await fireEvent(getNativeView(), 'change', {
    nativeEvent: { message: 'error|Load pdf failed.' },
  });

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed.'));
});

import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { documentPrinter } from '../../src/services/documentPrinter';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/1.pdf' }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: async () => {} })),
}));

test('the shared file is named after its title, without path characters', async () => {
  await documentPrinter.shareDocument({ html: '<p></p>', title: 'Order SO/2027 ../1' });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe('file:///cache/Order-SO-2027-1.pdf');
});

test('closing the print dialog is not an error', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(documentPrinter.printDocument({ html: '<p></p>' })).resolves.toBeUndefined();
});

test('another print failure is passed on', async () => {
  Print.printAsync.mockRejectedValue(new Error('no print service'));

  await expect(documentPrinter.printDocument({ html: '<p></p>' })).rejects.toThrow(
    'no print service',
  );
});

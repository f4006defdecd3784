import { Platform } from 'react-native';
import bridge from '../../../specs/NativePdfText';
import { phonePdfText } from '../../../src/services/device/phonePdfText';
import { PdfError } from '../../../src/types/errors';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('../../../specs/NativePdfText', () => ({
  openDocument: jest.fn(async () => 3),
  readPage: jest.fn(async (path, index) =>
    JSON.stringify({ runs: [{ text: `${path} page ${index}` }] }),
  ),
  closeDocument: jest.fn(async () => {}),
}));

const codeOf = promise =>
  promise.catch(error => error instanceof PdfError && error.code);

test('two open documents are read and closed apart', async () => {
  const first = await phonePdfText.open('/first');
  const second = await phonePdfText.open('/second');
  expect(first.pageCount).toBe(3);
  expect(await first.readPage(0)).toEqual({
    runs: [{ text: '/first page 0' }],
  });
  expect(await second.readPage(2)).toEqual({
    runs: [{ text: '/second page 2' }],
  });
  await first.close();
  expect(bridge.closeDocument.mock.calls).toEqual([['/first']]);
});

test.each([
  ['locked', 'locked'],
  ['damaged', 'damaged'],
  [undefined, 'damaged'],
])('a document refused with the code %s is %s', async (code, expected) => {
  bridge.openDocument.mockRejectedValueOnce({ code });
  expect(await codeOf(phonePdfText.open('/file'))).toBe(expected);
});

test('a page that cannot be read is damage, not a blank page', async () => {
  const pdf = await phonePdfText.open('/file');
  bridge.readPage.mockRejectedValueOnce(new Error('Out of memory'));
  expect(await codeOf(pdf.readPage(1))).toBe('damaged');
});

test("on iOS, PDFKit's words become runs", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const words = [
    { start: 0, end: 4, box: { x: 5, y: 0, width: 20, height: 10 } },
  ];
  bridge.readPage.mockResolvedValueOnce(
    JSON.stringify({ text: 'Tide', words, fields: [] }),
  );
  const pdf = await phonePdfText.open('/file');
  expect(await pdf.readPage(0)).toMatchObject({
    runs: [{ text: 'Tide', x: 5, y: 8 }],
  });
  jest.restoreAllMocks();
});

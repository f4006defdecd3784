import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { phonePicker } from '../../../src/services/device/phonePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/temp',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'the PDF type' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

async function pickOne(response) {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'a.txt', size: 5, ...response },
  ]);
  const [file] = await phonePicker.pick();
  return file;
}

afterEach(() => jest.resetAllMocks());

test.each([
  ['ios', ['public.plain-text', 'net.daringfireball.markdown']],
  ['android', ['text/*', 'application/octet-stream']],
])(
  'on %s several PDF, text and Markdown files can be picked',
  async (os, textTypes) => {
    Platform.OS = os;
    await pickOne();
    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      allowMultiSelection: true,
      type: ['the PDF type', ...textTypes],
    });
  },
);

test('name and size are known before anything is copied', async () => {
  const file = await pickOne({ name: 'Café 100% #2.v1.md', size: 30e6 });
  expect(file).toMatchObject({ name: 'Café 100% #2.v1.md', size: 30e6 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test.each([
  ['application/pdf', 'Untitled.pdf'],
  [null, 'Untitled.txt'],
])('a nameless file of type %s is called %s', async (type, name) => {
  expect(await pickOne({ name: null, type })).toMatchObject({ name });
});

test('cancelling picks nothing, and any other failure is passed on', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await phonePicker.pick()).toEqual([]);

  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(phonePicker.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('a file is copied once, under a fixed name, and given as a plain path', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20Caches/1/picked' },
  ]);
  const { copy } = await pickOne({ name: '../../clips.json' });
  expect(await copy()).toBe('/My Caches/1/picked');
  expect(await copy()).toBe('/My Caches/1/picked');
  expect(keepLocalCopy.mock.calls).toEqual([
    [
      {
        files: [{ uri: 'content://1', fileName: 'picked' }],
        destination: 'cachesDirectory',
      },
    ],
  ]);
});

test('a failed copy rejects, although the library resolves', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);
  const { copy } = await pickOne();
  await expect(copy()).rejects.toThrow('No space left');
});

test("clearing removes the copies of any launch and iOS's inbox, and nothing else", async () => {
  const copies = [
    '/caches/0F8FAD5B-D9CB-469F-A165-70867728950E',
    '/caches/7c9e6679-7425-40de-944b-e07fc1f90ae7',
    '/temp/com.citelamp-Inbox',
  ];
  readDir.mockImplementation(async parent =>
    [...copies, '/caches/citelamp', '/temp/other']
      .filter(path => path.startsWith(parent))
      .map(path => ({
        path,
        name: path.split('/').pop(),
        isDirectory: () => true,
      })),
  );
  await phonePicker.clearCopies();
  expect(unlink.mock.calls.flat()).toEqual(copies);
});

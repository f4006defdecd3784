import * as library from '@dr.pogodin/react-native-fs';
import system from '../../../specs/NativeSystem';
import { phoneFiles } from '../../../src/services/device/phoneFiles';

jest.mock('../../../specs/NativeSystem', () => ({ flush: jest.fn() }));

jest.mock('react-native-quick-base64', () => ({
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const disk = {};
  return {
    DocumentDirectoryPath: '/app/Documents',
    CachesDirectoryPath: '/app/Caches',
    mkdir: jest.fn(),
    stat: async path => ({ size: disk[path].length }),
    async writeFile(path, text, encoding) {
      disk[path] = Buffer.from(text, encoding);
    },
    async appendFile(path, text, encoding) {
      disk[path] = Buffer.concat([disk[path], Buffer.from(text, encoding)]);
    },
    read: async (path, length, position, encoding) =>
      disk[path].toString(
        encoding,
        position,
        length > 0 ? position + length : undefined,
      ),
  };
});

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

beforeEach(() => phoneFiles.write('/file', EVERY_BYTE));

test('bytes that are not valid text come back unchanged', async () => {
  expect(await phoneFiles.size('/file')).toBe(256);
  expect(await phoneFiles.read('/file', 0, 256)).toEqual(EVERY_BYTE);
});

test('reads a slice that runs into appended bytes', async () => {
  await phoneFiles.append('/file', Uint8Array.of(7, 8, 9));
  expect(await phoneFiles.read('/file', 254, 4)).toEqual(
    Uint8Array.of(254, 255, 7, 8),
  );
});

test('a length of 0 reads nothing', async () => {
  expect(await phoneFiles.read('/file', 10, 0)).toHaveLength(0);
});

test('the data folder is made with the mark that keeps it out of iCloud', async () => {
  await phoneFiles.makeDir(phoneFiles.dataDir);
  expect(library.mkdir).toHaveBeenCalledWith('/app/Documents/citelamp', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test("exports go under the cache, the only private folder that Android's share sheet can read", () => {
  expect(phoneFiles.cacheDir).toBe('/app/Caches/citelamp');
});

test('a flush that fails is not taken for one that worked', async () => {
  system.flush.mockRejectedValue(new Error('failed'));
  await expect(phoneFiles.flush('/file')).rejects.toThrow('failed');
  expect(system.flush).toHaveBeenCalledWith('/file');
});

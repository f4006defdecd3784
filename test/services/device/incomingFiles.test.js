import { posix } from 'node:path';
import { MAX_FILE_BYTES } from '../../../src/constants/limits';
import { createFakeEvent } from '../../support/fakeModels';

const PICKER_FOLDER = '/tmp/com.citelamp-Inbox';

/** The file library, over a map of paths to contents. */
function fakeFileLibrary(disk) {
  const under = path =>
    [...disk.keys()].filter(file => `${file}/`.startsWith(`${path}/`));
  return {
    DocumentDirectoryPath: '/Documents',
    CachesDirectoryPath: '/My Caches',
    TemporaryDirectoryPath: '/tmp',
    exists: async path => under(path).length > 0,
    mkdir: async () => {},
    unlink: async path => under(path).forEach(file => disk.delete(file)),
    async readDir(dir) {
      const names = under(dir).map(
        file => posix.relative(dir, file).split('/')[0],
      );
      return [...new Set(names)].map(name => {
        const path = `${dir}/${name}`;
        return {
          name,
          path,
          size: disk.get(path)?.length,
          isDirectory: () => !disk.has(path),
        };
      });
    },
  };
}

/** On iOS the picker library moves a file, and resolves also when it cannot. */
function fakePickerLibrary(disk) {
  return {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    types: { pdf: 'the PDF type' },
    pick: jest.fn(),
    async keepLocalCopy({ files: [{ uri, fileName }] }) {
      const from = decodeURIComponent(new URL(uri).pathname);
      const to = `/My Caches/${crypto.randomUUID().toUpperCase()}/${fileName}`;
      if (!disk.has(from)) {
        return [{ status: 'error', copyError: 'No such file' }];
      }
      disk.set(to, disk.get(from)).delete(from);
      return [{ status: 'success', localUri: `file://${encodeURI(to)}` }];
    },
  };
}

function phoneOn(OS, files = {}) {
  const disk = new Map(Object.entries(files));
  const library = fakePickerLibrary(disk);
  const arrival = createFakeEvent();
  const android = {
    take: jest.fn(),
    copy: jest.fn(async (uri, path) => disk.set(path, `bytes of ${uri}`)),
    onArrival: arrival,
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS },
    Linking: {
      addEventListener: (type, listener) => type === 'url' && arrival(listener),
    },
  }));
  jest.doMock('react-native-quick-crypto', () => require('node:crypto'));
  jest.doMock('@dr.pogodin/react-native-fs', () => fakeFileLibrary(disk));
  jest.doMock('@react-native-documents/picker', () => library);
  jest.doMock('../../../specs/NativeInboxAndroid', () =>
    OS === 'android' ? android : null,
  );
  const { phonePicker } = require('../../../src/services/device/phonePicker');
  const {
    createPhoneInbox,
  } = require('../../../src/services/device/phoneInbox');

  function pick(...responses) {
    library.pick.mockResolvedValue(responses);
    return phonePicker.pick();
  }
  return {
    disk,
    library,
    android,
    arrival,
    pick,
    picker: phonePicker,
    inbox: createPhoneInbox(),
  };
}

describe.each([
  ['ios', ['public.plain-text', 'net.daringfireball.markdown']],
  ['android', ['text/*', 'application/octet-stream']],
])('on %s', (os, textTypes) => {
  test('several PDF, text and Markdown files can be picked', async () => {
    const { pick, library } = phoneOn(os);
    await pick();
    expect(library.pick).toHaveBeenCalledWith({
      mode: 'import',
      allowMultiSelection: true,
      type: ['the PDF type', ...textTypes],
    });
  });

  test('cancelling picks nothing, and any other failure is passed on', async () => {
    const { picker, library } = phoneOn(os);
    library.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await picker.pick()).toEqual([]);

    library.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(picker.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('a nameless file keeps its type', async () => {
    const offered = { uri: 'file:///a', name: null, type: 'application/pdf' };
    expect(await phoneOn(os).pick(offered)).toMatchObject([
      { name: 'Untitled', type: 'application/pdf' },
    ]);
  });

  test("a copy's path holds nothing of its name, and discarding it leaves the others", async () => {
    const paths = [`${PICKER_FOLDER}/1`, `${PICKER_FOLDER}/2`];
    const { pick, disk } = phoneOn(os, {
      [paths[0]]: 'one',
      [paths[1]]: 'two',
    });
    const files = await pick(
      ...paths.map(path => ({ uri: `file://${path}`, name: '../clips.json' })),
    );
    const copies = await Promise.all(files.map(file => file.copy()));
    expect(copies[0]).toMatch(/^\/My Caches\/[\w-]{36}\/picked$/);
    await files[0].discard();
    expect(copies.map(path => disk.has(path))).toEqual([false, true]);
  });

  test('an arrival is announced until the listener stops', () => {
    const { inbox, arrival } = phoneOn(os);
    const listener = jest.fn();
    const stop = inbox.onArrival(listener);
    arrival.emit();
    stop();
    arrival.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS alone', () => {
  test("picked files outlive the system's own copies, and one that is gone fails alone", async () => {
    const path = `${PICKER_FOLDER}/b.txt`;
    const { pick, disk } = phoneOn('ios', { [path]: 'Tides' });
    const [gone, kept] = await pick(
      { uri: 'file:///gone' },
      { uri: `file://${path}` },
    );
    disk.delete(path);
    await expect(gone.copy()).rejects.toThrow('No such file');
    expect(disk.get(await kept.copy())).toBe('Tides');
  });

  test('files that came before launch are each given once, also to two callers at once', async () => {
    const { inbox, disk } = phoneOn('ios', {
      '/Documents/Inbox/Café 100% #2?.md': 'Tides',
      '/Documents/Inbox/b.pdf': '%PDF',
    });
    const [first, second] = await Promise.all([inbox.take(), inbox.take()]);
    expect(first).toMatchObject([
      { name: 'Café 100% #2?.md', size: 5 },
      { name: 'b.pdf', size: 4 },
    ]);
    expect(second).toEqual([]);
    expect(disk.get(await first[0].copy())).toBe('Tides');
  });

  test("a URL that names the app's own data hands nothing over", async () => {
    const own = '/Documents/citelamp/clips.json';
    const { inbox, arrival, disk } = phoneOn('ios', { [own]: '[]' });
    inbox.onArrival(() => {});
    arrival.emit({ url: `file://${own}` });
    expect(await inbox.take()).toEqual([]);
    expect([...disk.keys()]).toEqual([own]);
  });

  test('clearing removes the copies of any launch, and not a file that waits', async () => {
    const kept = {
      '/Documents/Inbox/a.pdf': '',
      '/My Caches/citelamp/sheet.md': '',
      '/tmp/other/a': '',
    };
    const { picker, disk } = phoneOn('ios', {
      ...kept,
      '/My Caches/0F8FAD5B-D9CB-469F-A165-70867728950E/picked': '',
      '/My Caches/7c9e6679-7425-40de-944b-e07fc1f90ae7/picked': '',
      [`${PICKER_FOLDER}/b.pdf`]: '',
    });
    await picker.clearCopies();
    expect(Object.fromEntries(disk)).toEqual(kept);
  });
});

test('on Android a shared file is copied only when asked, and never far past the limit', async () => {
  const { inbox, android } = phoneOn('android');
  const described = { name: 'a.pdf', type: 'application/pdf', size: null };
  android.take.mockResolvedValue([{ uri: 'content://mail/1', ...described }]);
  const [file] = await inbox.take();
  expect(file).toMatchObject(described);
  expect(android.copy).not.toHaveBeenCalled();

  const path = await file.copy();
  expect(android.copy.mock.calls).toEqual([
    ['content://mail/1', path, MAX_FILE_BYTES + 1],
  ]);
});

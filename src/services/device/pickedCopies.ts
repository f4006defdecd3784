import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';
import { randomUUID } from 'react-native-quick-crypto';
import NativeInboxAndroid from '../../../specs/NativeInboxAndroid';
import type {
  OfferedFile,
  Spec as AndroidInbox,
} from '../../../specs/NativeInboxAndroid';
import { MAX_FILE_BYTES } from '../../constants/limits';
import type { PickedFile } from '../../types/device';
import { pathOf } from './fileUrls';

/** Each copy has a cache folder named by a new UUID, as the picker library makes them. */
const COPY_FOLDER = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** Fixed, so that no user's file name enters a path. */
const COPY_NAME = 'picked';
/** Where iOS puts picked files until the app moves them. */
const PICKER_FOLDER = /-Inbox$/;

type PrivateCopy = Pick<PickedFile, 'copy' | 'discard'>;

async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** iOS has made a copy already, and may soon remove it, so that is moved at once. */
async function moveNow(uri: string): Promise<PrivateCopy> {
  const [moved] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (moved.status === 'error') {
    return {
      copy: () => Promise.reject(new Error(moved.copyError)),
      discard: () => removeIfThere(pathOf(uri)),
    };
  }
  const path = pathOf(moved.localUri);
  return {
    copy: async () => path,
    discard: () => removeIfThere(path.slice(0, path.lastIndexOf('/'))),
  };
}

/** Android gives a stream, perhaps of unknown length. One byte past the limit is enough to refuse it. */
function copyWhenAsked(inbox: AndroidInbox, uri: string): PrivateCopy {
  const folder = `${CachesDirectoryPath}/${randomUUID()}`;
  const path = `${folder}/${COPY_NAME}`;
  return {
    async copy() {
      await mkdir(folder);
      await inbox.copy(uri, path, MAX_FILE_BYTES + 1);
      return path;
    },
    discard: () => removeIfThere(folder),
  };
}

export function pickedFiles(offered: OfferedFile[]): Promise<PickedFile[]> {
  return Promise.all(
    offered.map(async ({ uri, name, type, size }) => ({
      name: name || 'Untitled',
      type,
      size,
      ...(NativeInboxAndroid
        ? copyWhenAsked(NativeInboxAndroid, uri)
        : await moveNow(uri)),
    })),
  );
}

async function removeFolders(parent: string, name: RegExp): Promise<void> {
  const folders = (await readDir(parent)).filter(
    entry => entry.isDirectory() && name.test(entry.name),
  );
  await Promise.all(folders.map(folder => unlink(folder.path)));
}

export async function clearCopies(): Promise<void> {
  await Promise.all([
    removeFolders(CachesDirectoryPath, COPY_FOLDER),
    removeFolders(TemporaryDirectoryPath, PICKER_FOLDER),
  ]);
}

import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';

/** The picker library puts each copy in a cache folder named by a new UUID. */
const COPY_FOLDER = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** iOS copies every picked file here, also one that the app then refuses. */
const INBOX_FOLDER = /-Inbox$/;

/** Resolves to the copy's path. Its name is fixed, so that no user's file name enters a path. */
export async function copyPicked(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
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
    removeFolders(TemporaryDirectoryPath, INBOX_FOLDER),
  ]);
}

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  appendFile,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import NativeSystem from '../../../specs/NativeSystem';
import type { Files } from '../../types/files';

// Any encoding but base64 is converted in JavaScript, which is slow and hides bad bytes.
const ENCODING = 'base64';

export const phoneFiles: Files = {
  dataDir: `${DocumentDirectoryPath}/citelamp`,
  cacheDir: `${CachesDirectoryPath}/citelamp`,
  exists,
  list: readdir,
  size: async path => (await stat(path)).size,
  // iOS takes a length of 0 to mean the rest of the file.
  read: async (path, position, length) =>
    length > 0
      ? toByteArray(await read(path, length, position, ENCODING))
      : new Uint8Array(),
  write: (path, bytes) => writeFile(path, fromByteArray(bytes), ENCODING),
  append: (path, bytes) => appendFile(path, fromByteArray(bytes), ENCODING),
  flush: path => NativeSystem.flush(path),
  move: moveFile,
  remove: unlink,
  makeDir: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
};

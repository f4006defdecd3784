import {
  DocumentDirectoryPath,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Linking } from 'react-native';
import NativeInboxAndroid from '../../../specs/NativeInboxAndroid';
import type { OfferedFile, Spec } from '../../../specs/NativeInboxAndroid';
import type { Inbox } from '../../types/device';
import { fileUrl } from './fileUrls';
import { pickedFiles } from './pickedCopies';

/**
 * iOS copies what another app hands over into this folder. Only the folder is
 * read, never the URL that announces a file, so no URL can name the app's own data.
 */
const IOS_FOLDER = `${DocumentDirectoryPath}/Inbox`;

const iosInbox: Pick<Spec, 'take' | 'onArrival'> = {
  async take(): Promise<OfferedFile[]> {
    const entries = (await exists(IOS_FOLDER)) ? await readDir(IOS_FOLDER) : [];
    return entries.map(({ path, name, size }) => ({
      uri: fileUrl(path),
      name,
      type: null,
      size,
    }));
  },
  onArrival: listener => Linking.addEventListener('url', () => listener()),
};

export function createPhoneInbox(): Inbox {
  const system = NativeInboxAndroid ?? iosInbox;
  // On iOS a file stays listed until it has been moved.
  const taking = new Mutex();
  return {
    take: () => taking.runExclusive(() => system.take().then(pickedFiles)),
    onArrival(listener) {
      const subscription = system.onArrival(listener);
      return () => subscription.remove();
    },
  };
}

import type { KeyValueStore } from '../../types/device';
import type { Folder } from './folder';
import { discardPending } from './journal';
import {
  DAMAGED_SETTINGS_KEY,
  ERASE_MARK,
  LIBRARY_DIR,
  SETTINGS_KEY,
} from './paths';

/** Once the mark exists the data counts as deleted, and this removes what is left of it. */
export async function finishErasure(
  folder: Folder,
  keyValues: KeyValueStore,
): Promise<void> {
  if (await folder.exists(ERASE_MARK)) {
    await discardPending(folder);
    await folder.remove(LIBRARY_DIR);
    await keyValues.removeItem(SETTINGS_KEY);
    await keyValues.removeItem(DAMAGED_SETTINGS_KEY);
    await folder.remove(ERASE_MARK);
  }
}

import type { Device } from '../../types/device';
import { tryAgainLater } from './explained';
import type { Folder } from './folder';
import {
  discardPending,
  finishJournal,
  moveIntoPlace,
  readJournal,
} from './journal';
import {
  DAMAGED_SETTINGS_KEY,
  ERASE_MARK,
  ROOT_DIR,
  SETTINGS_KEY,
} from './paths';

/** `readable`: every new file is in place, and only removals remain. */
type Stage = 'launching' | 'committed' | 'readable' | 'settled';

/** An export outlives its share sheet, because the receiving app may read it late. */
export async function clearExports({ files }: Device): Promise<void> {
  if (await files.exists(files.cacheDir)) {
    await files.remove(files.cacheDir);
    if (await files.exists(files.cacheDir)) {
      throw new Error('The exports are still there.');
    }
  }
}

/** Finishes whatever was committed, in this launch or an earlier one. */
export function createRecovery(device: Device, folder: Folder) {
  let stage: Stage = 'launching';

  const isReadable = () => stage === 'readable' || stage === 'settled';

  /** Once the mark exists the data counts as deleted, and this removes what is left of it. */
  async function finishErasure(): Promise<void> {
    const names = await folder.list(ROOT_DIR);
    if (names.includes(ERASE_MARK)) {
      await folder.flush(ROOT_DIR);
      await folder.removeForGood(names.filter(name => name !== ERASE_MARK));
      await device.keyValues.removeItem(SETTINGS_KEY);
      await device.keyValues.removeItem(DAMAGED_SETTINGS_KEY);
      await folder.removeForGood([ERASE_MARK]);
    }
  }

  async function settle(): Promise<void> {
    if (stage === 'settled') {
      return;
    }
    if (stage === 'launching') {
      await clearExports(device).catch(tryAgainLater);
      await device.picker.clearCopies().catch(tryAgainLater);
      await folder.makeDir(ROOT_DIR);
      stage = 'committed';
    }
    await finishErasure();
    const journal = await readJournal(folder);
    if (journal) {
      await moveIntoPlace(folder, journal);
      stage = 'readable';
      await finishJournal(folder, journal);
    }
    stage = 'settled';
    await discardPending(folder).catch(tryAgainLater);
  }

  return {
    isReadable,
    settle,
    /** A file that will not go must not keep the library shut. */
    settleForReading: () =>
      settle().catch(error => {
        if (!isReadable()) {
          throw error;
        }
      }),
    settleNewCommit(): Promise<void> {
      stage = 'committed';
      return settle().catch(settle);
    },
  };
}

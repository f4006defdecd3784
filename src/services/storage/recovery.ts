import type { Device } from '../../types/device';
import { finishErasure } from './erasure';
import { tryAgainLater } from './explained';
import type { Folder } from './folder';
import {
  discardPending,
  finishJournal,
  moveIntoPlace,
  readJournal,
} from './journal';
import { clearCopiesAndExports } from './leftovers';

/** `readable`: every new file is in place, and only removals remain. */
type Stage = 'launching' | 'committed' | 'readable' | 'settled';

/** Finishes whatever was committed, in this launch or an earlier one. */
export function createRecovery(device: Device, folder: Folder) {
  let stage: Stage = 'launching';

  const isReadable = () => stage === 'readable' || stage === 'settled';

  async function settle(): Promise<void> {
    if (stage === 'settled') {
      return;
    }
    if (stage === 'launching') {
      await folder.makeRoot();
      await clearCopiesAndExports(device).catch(tryAgainLater);
      stage = 'committed';
    }
    await finishErasure(folder, device.keyValues);
    const journal = await readJournal(folder);
    await moveIntoPlace(folder, journal);
    stage = 'readable';
    await finishJournal(folder, journal);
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

import { Mutex } from 'async-mutex';
import {
  ERASE_FAILED,
  ERASE_UNFINISHED,
  READ_FAILED,
  SAVE_FAILED,
} from '../../constants/messages/storage';
import type { Device } from '../../types/device';
import type { Change } from './change';
import { explained, tryAgainLater } from './explained';
import { openDataFolder } from './folder';
import { commitJournal, discardPending, type FileWrite } from './journal';
import { clearCopiesAndExports } from './leftovers';
import { ERASE_MARK, LIBRARY_DIR, SETTINGS_KEY } from './paths';
import { createProblems } from './problems';
import { createReader } from './reader';
import { createRecovery } from './recovery';

export type Store = ReturnType<typeof createStore>;

/** Gives work on the stored files one turn at a time, and makes each change all or nothing. */
export function createStore(device: Device) {
  const folder = openDataFolder(device.files);
  const problems = createProblems();
  const recovery = createRecovery(device, folder);
  const turns = new Mutex();

  /** Reads and commits belong inside a turn. Turns do not nest. */
  function turn<T>(work: () => Promise<T>): Promise<T> {
    return turns.runExclusive(() =>
      explained(READ_FAILED, () => recovery.settleForReading().then(work)),
    );
  }

  function keepingDamaged(write: FileWrite): FileWrite {
    return problems.has(write.path)
      ? { ...write, keepOldAs: `${write.path}.damaged-${device.newId()}` }
      : write;
  }

  async function commit(...changes: Change[]): Promise<void> {
    const writes = changes.flatMap(change => change.writes ?? []);
    const removals = changes.flatMap(change => change.removals ?? []);
    const safeWrites = writes.map(keepingDamaged);
    await explained(SAVE_FAILED, recovery.settle);
    try {
      await explained(SAVE_FAILED, () =>
        commitJournal(folder, safeWrites, removals),
      );
    } catch (error) {
      await discardPending(folder).catch(tryAgainLater);
      throw error;
    }
    changes.forEach(change => change.onCommit?.());
    for (const { path, keepOldAs = path } of safeWrites) {
      problems.follow(path, keepOldAs);
    }
    removals.forEach(problems.forget);
    await recovery.settleNewCommit().catch(tryAgainLater);
  }

  /** Does not settle first, so that it also clears a store that is stuck. */
  function erase(onCommit: () => void): Promise<void> {
    return turns.runExclusive(async () => {
      await explained(ERASE_FAILED, async () => {
        await clearCopiesAndExports(device);
        await folder.makeRoot();
        await folder.createEmpty(ERASE_MARK);
      });
      problems.forget(LIBRARY_DIR);
      problems.forget(SETTINGS_KEY);
      onCommit();
      await explained(ERASE_UNFINISHED, recovery.settleNewCommit);
    });
  }

  return {
    ...createReader(folder, problems),
    folder,
    problems,
    turn,
    commit,
    erase,
    /** Waits for launch recovery, but not for other work. */
    recovered: async () =>
      recovery.isReadable() ? undefined : turn(async () => {}),
  };
}

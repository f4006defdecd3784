import { Mutex } from 'async-mutex';
import {
  DELETE_FAILED,
  ERASE_FAILED,
  ERASE_UNFINISHED,
  READ_FAILED,
  SAVE_FAILED,
} from '../../constants/messages/storage';
import type { Device } from '../../types/device';
import { ExplainedError } from '../../types/errors';
import { createBacklog } from './backlog';
import type { Change, FileWrite } from './change';
import { explained, tryAgainLater } from './explained';
import { openDataFolder } from './folder';
import { commitJournal, discardPending } from './journal';
import {
  ERASE_MARK,
  INDEX_FILE,
  parentOf,
  ROOT_DIR,
  setAsidePrefix,
} from './paths';
import { createProblems } from './problems';
import { createReader } from './reader';
import { clearExports, createRecovery } from './recovery';

export type Store = ReturnType<typeof createStore>;

/**
 * Gives work on the stored files one turn at a time, and makes each change all or
 * nothing. No work gets a turn until `open` has succeeded.
 */
export function createStore(device: Device, open: () => Promise<void>) {
  const folder = openDataFolder(device.files);
  const problems = createProblems();
  const recovery = createRecovery(device, folder);
  const backlog = createBacklog(folder, async writes => {
    await journal({ writes });
    await recovery.settleNewCommit();
  });
  const turns = new Mutex();
  let isOpen = false;

  const becomeReadable = () =>
    explained(READ_FAILED, recovery.settleForReading);
  const catchUp = () => recovery.settle().then(backlog.catchUp);
  const tryToCatchUp = async () =>
    isOpen ? catchUp().catch(tryAgainLater) : undefined;

  /** Reads and changes belong inside a turn. Turns do not nest. */
  function turn<T>(work: () => Promise<T>): Promise<T> {
    return turns.runExclusive(async () => {
      await becomeReadable();
      if (!isOpen) {
        backlog.clear();
        await open();
        isOpen = true;
        await tryToCatchUp().then(becomeReadable);
      }
      return work();
    });
  }

  async function damagedCopiesOf({ path }: FileWrite): Promise<string[]> {
    return (await folder.list(parentOf(path)))
      .map(name => `${parentOf(path)}/${name}`)
      .filter(each => each.startsWith(setAsidePrefix(path)));
  }

  async function combined(changes: Change[]) {
    const writes = changes.flatMap(change => change.writes ?? []);
    const removals = changes.flatMap(change => change.removals ?? []);
    for (const write of writes.filter(({ purges }) => purges)) {
      removals.push(...(await damagedCopiesOf(write)));
    }
    if (writes.some(({ purges }) => purges)) {
      await clearExports(device).catch(tryAgainLater);
    }
    const onCommit = () => changes.forEach(change => change.onCommit?.());
    return { writes, removals, onCommit };
  }

  async function journal({ writes = [], removals = [], onCommit }: Change) {
    const keepingDamaged = writes.map(write => ({
      ...write,
      oldTo:
        problems.has(write.path) && !write.purges
          ? setAsidePrefix(write.path) + device.newId()
          : undefined,
    }));
    await recovery.settle();
    try {
      await commitJournal(folder, keepingDamaged, removals);
    } catch (error) {
      await discardPending(folder).catch(tryAgainLater);
      throw error;
    }
    onCommit?.();
    keepingDamaged.forEach(({ path, oldTo }) => problems.replaced(path, oldTo));
    removals.forEach(problems.forget);
  }

  /** On the disk when it resolves, and without effect when it rejects. */
  async function commit(...changes: Change[]): Promise<void> {
    await explained(SAVE_FAILED, async () => {
      await catchUp();
      await journal(await combined(changes));
    });
    await recovery.settleNewCommit().catch(tryAgainLater);
  }

  /** Counts at once, and is written when there is room. A deletion makes its mark first. */
  async function defer(
    changes: Change[],
    deletion?: { mark: string; doomedFile?: string },
  ): Promise<void> {
    const change = await combined(changes);
    if (deletion) {
      await explained(DELETE_FAILED, () =>
        folder.createMark(deletion.mark, deletion.doomedFile),
      );
    }
    backlog.add(change, deletion?.mark);
    change.onCommit();
    change.removals.forEach(problems.forget);
  }

  /** Does not settle first, so that it also clears a store that is stuck. */
  function erase(onCommit: () => void): Promise<void> {
    return turns.runExclusive(async () => {
      await explained(ERASE_FAILED, async () => {
        await clearExports(device);
        // Once taken, the files that wait in the inbox count as copies.
        await device.inbox.take();
        await device.picker.clearCopies();
        await folder.makeDir(ROOT_DIR);
        await folder.createMark(ERASE_MARK, INDEX_FILE);
      });
      isOpen = false;
      backlog.clear();
      problems.clear();
      onCommit();
      await recovery.settleNewCommit().catch(cause => {
        throw new ExplainedError(ERASE_UNFINISHED, { cause });
      });
    });
  }

  return {
    ...createReader({ list: folder.list, read: backlog.read }),
    folder,
    problems,
    turn,
    commit,
    defer,
    tryToCatchUp,
    erase,
    /** Waits for launch recovery, but not for a migration or other work. */
    recovered: async () =>
      recovery.isReadable() ? undefined : turns.runExclusive(becomeReadable),
  };
}

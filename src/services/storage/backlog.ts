import type { FileWrite } from './change';
import { FailedRead, type Folder } from './folder';
import { INDEX_FILE, isWithin, ROOT_DIR } from './paths';

/** So that a long migration that is stopped keeps most of its work. */
const MOST_FILES_IN_A_COMMIT = 100;

/** The index is last, as its version says that every other file has been migrated. */
const rankOf = ({ path, purges, isRedundant }: FileWrite) =>
  path === INDEX_FILE ? 3 : isRedundant ? 2 : purges ? 0 : 1;

/**
 * Deletions, repairs and migrations that count already but are not on the disk yet.
 * The next launch could work each of them out again, so they can wait for room.
 */
export function createBacklog(
  folder: Folder,
  commit: (writes: FileWrite[]) => Promise<void>,
) {
  const writes = new Map<string, FileWrite>();
  let removals: string[] = [];
  let marks: string[] = [];

  const inOrder = () =>
    [...writes.values()].sort((a, b) => rankOf(a) - rankOf(b));

  /** Fewer files at a time need less room. */
  async function writeAll(): Promise<void> {
    let count = MOST_FILES_IN_A_COMMIT;
    while (writes.size > 0) {
      const batch = inOrder().slice(0, count);
      try {
        await commit(batch);
        batch.forEach(({ path }) => writes.delete(path));
      } catch (error) {
        count = Math.floor(batch.length / 2);
        if (count === 0 || error instanceof FailedRead) {
          throw error;
        }
      }
    }
  }

  async function removeMarks(): Promise<void> {
    await folder.removeForGood(marks);
    marks = [];
  }

  /** The redundant files take the deleted words with them, and leave their room. */
  async function writeOnFullDisk(): Promise<void> {
    const redundant = inOrder().filter(write => write.isRedundant);
    await folder.removeForGood(redundant.map(({ path }) => path));
    await writeAll().catch(async error => {
      if (inOrder().every(write => write.isRedundant)) {
        await removeMarks();
      }
      throw error;
    });
  }

  return {
    /** A deletion's `mark` is the file that has the next launch repeat it. */
    add(change: { writes: FileWrite[]; removals: string[] }, mark?: string) {
      for (const removal of change.removals) {
        [...writes.keys()]
          .filter(path => isWithin(path, removal))
          .forEach(path => writes.delete(path));
      }
      change.writes.forEach(write => writes.set(write.path, write));
      removals.push(...change.removals);
      marks.push(...(mark ? [mark] : []));
    },

    /** The file as it will be. */
    async read(path: string): Promise<Uint8Array[] | null> {
      return removals.some(removal => isWithin(path, removal))
        ? null
        : (writes.get(path)?.slices ?? folder.read(path));
    },

    async catchUp(): Promise<void> {
      const isDeleting = marks.length > 0;
      if (isDeleting) {
        await folder.flush(ROOT_DIR);
      }
      await folder.removeForGood(removals);
      removals = [];
      await writeAll().catch(error =>
        isDeleting && !(error instanceof FailedRead)
          ? writeOnFullDisk()
          : Promise.reject(error),
      );
      await removeMarks();
    },

    clear(): void {
      writes.clear();
      removals = [];
      marks = [];
    },
  };
}

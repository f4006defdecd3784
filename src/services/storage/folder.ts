import { READ_FAILED } from '../../constants/messages/storage';
import { ExplainedError } from '../../types/errors';
import type { Files } from '../../types/files';
import { tryAgainLater } from './explained';
import { nameOf, parentOf, ROOT_DIR } from './paths';
import { readSlices, writeSlices, type OnProgress } from './slices';

export type Folder = ReturnType<typeof openDataFolder>;

/** The device did not answer, which says nothing about what the file holds. */
export class FailedRead extends ExplainedError {
  constructor(cause: unknown) {
    super(READ_FAILED, { cause });
  }
}

export function throwFailedRead(cause: unknown): never {
  throw new FailedRead(cause);
}

/** The data folder, addressed by relative paths. */
export function openDataFolder(files: Files) {
  const at = (path: string) =>
    path === ROOT_DIR ? files.dataDir : `${files.dataDir}/${path}`;

  /** A phone also says no when it could not look, so only a folder's list proves an absence. */
  async function exists(path: string): Promise<boolean> {
    return (
      path === ROOT_DIR ||
      (await files.exists(at(path)).catch(throwFailedRead)) ||
      (await list(parentOf(path))).includes(nameOf(path))
    );
  }

  const nullIfAbsent = <T>(path: string, reading: Promise<T>) =>
    reading.catch(async cause =>
      (await exists(path)) ? throwFailedRead(cause) : null,
    );

  async function list(dir: string): Promise<string[]> {
    return (await nullIfAbsent(dir, files.list(at(dir)))) ?? [];
  }

  function read(path: string): Promise<Uint8Array[] | null> {
    const slices: Uint8Array[] = [];
    return nullIfAbsent(
      path,
      readSlices(files, at(path), bytes => slices.push(bytes)).then(
        () => slices,
      ),
    );
  }

  async function remove(path: string): Promise<void> {
    if (await exists(path)) {
      await files.remove(at(path));
      // Android reports success even when it removed nothing.
      if (await exists(path)) {
        throw new Error('The file is still there.');
      }
    }
  }

  const flush = (path: string) => files.flush(at(path));
  const move = (from: string, to: string) => files.move(at(from), at(to));

  /** So that no power cut brings them back. */
  async function removeForGood(paths: string[]): Promise<void> {
    for (const path of paths) {
      await remove(path);
    }
    for (const parent of new Set(paths.map(parentOf))) {
      if (await exists(parent)) {
        await flush(parent);
      }
    }
  }

  /**
   * Makes a file that counts by its name alone, so it cannot be half-written. A disk
   * too full even for that can still rename `doomedFile`, which is about to go anyway.
   */
  async function createMark(path: string, doomedFile?: string): Promise<void> {
    const empty = () => files.write(at(path), new Uint8Array());
    await empty().catch(async error => {
      if (doomedFile) {
        await move(doomedFile, path).then(empty).catch(tryAgainLater);
      }
      if (!(await exists(path))) {
        throw error;
      }
    });
  }

  return {
    exists,
    list,
    read,
    write: (path: string, slices: Uint8Array[], onProgress?: OnProgress) =>
      writeSlices(files, at(path), slices, onProgress),
    createMark,
    flush,
    move,
    remove,
    removeForGood,
    /** For the root, it also renews the flag that keeps it out of backups. */
    makeDir: (path: string) => files.makeDir(at(path)),
  };
}

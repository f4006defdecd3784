import type { Files } from '../../types/files';
import { readUtf8, writeSlices, type OnProgress } from './slices';

export type Folder = ReturnType<typeof openDataFolder>;

export async function removeIfPresent(
  files: Files,
  path: string,
): Promise<void> {
  if (await files.exists(path)) {
    await files.remove(path);
    // Android reports success even when it removed nothing.
    if (await files.exists(path)) {
      throw new Error('The file is still there.');
    }
  }
}

/** An empty file cannot be half-written, so it counts even if the write reported an error. */
async function createEmpty(files: Files, path: string): Promise<void> {
  try {
    await files.write(path, new Uint8Array());
  } catch (error) {
    if (!(await files.exists(path))) {
      throw error;
    }
  }
}

/** The data folder, addressed by relative paths. */
export function openDataFolder(files: Files) {
  const at = (path: string) => `${files.dataDir}/${path}`;
  return {
    exists: (path: string) => files.exists(at(path)),
    list: async (dir: string) =>
      (await files.exists(at(dir))) ? files.list(at(dir)) : [],
    read: (path: string) => readUtf8(files, at(path)),
    readBytes: async (path: string) =>
      files.read(at(path), 0, await files.size(at(path))),
    write: (path: string, slices: Uint8Array[], onProgress?: OnProgress) =>
      writeSlices(files, at(path), slices, onProgress),
    createEmpty: (path: string) => createEmpty(files, at(path)),
    move: (from: string, to: string) => files.move(at(from), at(to)),
    remove: (path: string) => removeIfPresent(files, at(path)),
    makeDir: (path: string) => files.makeDir(at(path)),
    /** Also renews the flag that keeps the folder out of backups. */
    makeRoot: () => files.makeDir(files.dataDir),
  };
}

import { contentsAt, fileAt, folderAt, forget, locate } from './opfsPaths';
import type { FileOperations } from './protocol';

/** Writes in place. `createWritable` would copy the whole file for each append. */
async function put(
  path: string,
  bytes: Uint8Array,
  mode: 'replace' | 'append',
) {
  const file = await fileAt(path, { create: true });
  const access = await file.createSyncAccessHandle();
  try {
    if (mode === 'replace') {
      access.truncate(0);
    }
    if (access.write(bytes, { at: access.getSize() }) !== bytes.length) {
      throw new Error(`Only part of ${path} was written.`);
    }
  } finally {
    access.close();
    forget(path);
  }
}

function kindAt(path: string): Promise<'file' | 'folder' | null> {
  return contentsAt(path).then(
    () => 'file',
    (error: Error) => {
      if (error.name === 'TypeMismatchError') {
        return 'folder';
      }
      if (error.name === 'NotFoundError') {
        return null;
      }
      throw error;
    },
  );
}

/** Files in the origin private file system. These calls work only in a worker. */
export const opfsOperations: FileOperations = {
  exists: async path => (await kindAt(path)) !== null,
  async list(dir) {
    const names = [];
    for await (const name of (await folderAt(dir)).keys()) {
      names.push(name);
    }
    return names;
  },
  size: async path => (await contentsAt(path)).size,
  async read(path, position, length) {
    const slice = (await contentsAt(path)).slice(position, position + length);
    return new Uint8Array(await slice.arrayBuffer());
  },
  write: (path, bytes) => put(path, bytes, 'replace'),
  append: (path, bytes) => put(path, bytes, 'append'),
  async flush(path) {
    // A browser has no such call for a folder.
    if ((await kindAt(path)) === 'file') {
      const access = await (await fileAt(path)).createSyncAccessHandle();
      try {
        access.flush();
      } finally {
        access.close();
        forget(path);
      }
    }
  },
  async move(from, to) {
    const { parent, name } = await locate(to);
    await (await fileAt(from)).move(parent, name);
    forget(from);
    forget(to);
  },
  async remove(path) {
    const { parent, name } = await locate(path);
    await parent
      .removeEntry(name, { recursive: true })
      .finally(() => forget(path));
  },
  async makeDir(path) {
    await folderAt(path, { create: true });
  },
};

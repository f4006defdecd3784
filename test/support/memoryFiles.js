const FOLDER = null;

export const parentOf = path => path.slice(0, path.lastIndexOf('/'));
const firstHalf = items => items.slice(0, Math.floor(items.length / 2));

/**
 * A file system in memory that follows the file library's rules on each platform.
 * `disk` maps each path to its bytes, or to null for a folder.
 */
export function createMemoryFiles(platform) {
  const disk = new Map([['', FOLDER]]);

  function bytesAt(path) {
    const bytes = disk.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return bytes;
  }

  function requireFolder(path) {
    if (disk.get(path) !== FOLDER) {
      throw new Error(`ENOENT: no folder at ${path}`);
    }
  }

  function requirePresent(path) {
    if (!disk.has(path)) {
      throw new Error(`ENOENT: nothing at ${path}`);
    }
  }

  function put(path, bytes) {
    requireFolder(parentOf(path));
    disk.set(path, Buffer.from(bytes));
  }

  const append = (path, bytes) =>
    put(path, Buffer.concat([bytesAt(path), bytes]));

  /** Children come before their folder, as in a recursive delete. */
  const treeAt = path =>
    disk.get(path) !== FOLDER
      ? [path]
      : [...disk.keys()]
          .filter(each => each === path || each.startsWith(`${path}/`))
          .sort()
          .reverse();

  function makeDir(path) {
    if (!disk.has(path)) {
      makeDir(parentOf(path));
      disk.set(path, FOLDER);
    }
  }

  const files = {
    dataDir: '/data',
    cacheDir: '/cache',
    exists: async path => disk.has(path),
    async list(dir) {
      requireFolder(dir);
      const prefix = `${dir}/`;
      return [...disk.keys()]
        .filter(
          path => path.startsWith(prefix) && !path.includes('/', prefix.length),
        )
        .map(path => path.slice(prefix.length));
    },
    size: async path => bytesAt(path).length,
    read: async (path, position, length) =>
      new Uint8Array(bytesAt(path).subarray(position, position + length)),
    write: async (path, bytes) => put(path, bytes),
    append: async (path, bytes) => append(path, bytes),
    flush: async path => requirePresent(path),
    async move(from, to) {
      if (platform === 'ios' && disk.has(to)) {
        throw new Error(`EEXIST: ${to}`);
      }
      put(to, bytesAt(from));
      disk.delete(from);
    },
    async remove(path) {
      requirePresent(path);
      treeAt(path).forEach(each => disk.delete(each));
    },
    makeDir: async path => makeDir(path),
  };

  /** What each call leaves behind when it is stopped in the middle. */
  const halfDone = {
    write: (path, bytes) => put(path, firstHalf(bytes)),
    append: (path, bytes) => append(path, firstHalf(bytes)),
    remove: path => firstHalf(treeAt(path)).forEach(each => disk.delete(each)),
    // When its rename fails, Android copies over the destination in place.
    move: (from, to) =>
      platform === 'android' && put(to, firstHalf(bytesAt(from))),
  };

  return { files, disk, halfDone };
}

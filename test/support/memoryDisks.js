import { parentOf } from './memoryFiles';

/** What a name costs, and whether room that the app frees stays free for it. */
export const FULL_DISKS = {
  'no byte is free': { nameCost: 0, regains: true },
  'not even an empty file fits': { nameCost: 16, regains: true },
  'other apps take all that is freed': { nameCost: 0, regains: false },
};

/** Fills a memory device's disk. Returns the way to make room again. */
export function fillDisk(
  { files, disk },
  kind = 'no byte is free',
  freeBytes = 0,
) {
  const { nameCost, regains } = FULL_DISKS[kind];
  const roomy = { ...files };
  const used = () =>
    [...disk.values()].reduce(
      (sum, bytes) => sum + nameCost + (bytes?.length ?? 0),
      0,
    );
  const capacity = used() + freeBytes;

  for (const name of ['write', 'append', 'makeDir']) {
    files[name] = async (path, bytes) => {
      const needed = (disk.has(path) ? 0 : nameCost) + (bytes?.length ?? 0);
      if (needed > (regains ? capacity - used() : 0)) {
        throw new Error('ENOSPC');
      }
      return roomy[name](path, bytes);
    };
  }
  return () => Object.assign(files, roomy);
}

/**
 * Keeps track of what has been forced to a memory device's disk, and returns the way to
 * cut the power. That loses all other bytes and, with `names`, all other changes to folders.
 */
export function trackFlushes({ files, disk }) {
  const untracked = { ...files };
  const nodes = new Map(
    [...disk].map(([path, flushed]) => [path, { flushed }]),
  );
  const flushedNames = new Map(nodes);

  function nodeAt(path) {
    if (!nodes.has(path)) {
      nodes.set(path, { flushed: disk.get(path) && Buffer.alloc(0) });
    }
    return nodes.get(path);
  }

  const namesIn = (paths, dir) =>
    [...paths.keys()].filter(path => path !== dir && parentOf(path) === dir);

  Object.assign(files, {
    async move(from, to) {
      await untracked.move(from, to);
      nodes.set(to, nodes.get(from) ?? { flushed: Buffer.alloc(0) });
      nodes.delete(from);
    },
    async remove(path) {
      await untracked.remove(path);
      [...nodes.keys()].forEach(each => disk.has(each) || nodes.delete(each));
    },
    async flush(path) {
      await untracked.flush(path);
      nodeAt(path).flushed = disk.get(path);
      namesIn(flushedNames, path).forEach(each => flushedNames.delete(each));
      namesIn(disk, path).forEach(each => flushedNames.set(each, nodeAt(each)));
    },
  });

  return ({ names }) => {
    const left = names
      ? [...flushedNames]
      : [...disk.keys()].map(path => [path, nodeAt(path)]);
    disk.clear();
    for (const [path, { flushed }] of left.sort(
      ([a], [b]) => a.length - b.length,
    )) {
      if (path === '' || disk.has(parentOf(path))) {
        disk.set(path, flushed);
      }
    }
  };
}

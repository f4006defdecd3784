import type { DocumentInfo, LibraryEntry } from '../../types/document';
import { recordWrite, type Change, type Purging } from '../storage/change';
import { INDEX_FILE } from '../storage/paths';

export type Catalog = ReturnType<typeof createCatalog>;

/** Equal times are ordered by id, so that the order is the same at every launch. */
export function newestFirst<T extends { id: string }>(
  items: T[],
  isoTimeOf: (item: T) => string,
): T[] {
  const key = (item: T) => isoTimeOf(item) + item.id;
  return [...items].sort((a, b) => (key(a) < key(b) ? 1 : -1));
}

/** Without what only the index holds. */
export function infoOf(entry: DocumentInfo): DocumentInfo {
  const info: DocumentInfo & Partial<LibraryEntry> = { ...entry };
  delete info.lead;
  delete info.pageCount;
  return info;
}

/**
 * The library's list. It is one file, so that launch reads nothing else, and
 * repeats only what the documents' folders hold, so that it can be rebuilt.
 */
export function createCatalog() {
  let held: LibraryEntry[] = [];

  const hold = (documents: LibraryEntry[]) => (held = documents);

  async function changeTo(
    documents: LibraryEntry[],
    purging?: Purging,
  ): Promise<Change> {
    const options = { ...purging, isRedundant: true };
    return {
      writes: [await recordWrite(INDEX_FILE, { documents }, options)],
      onCommit: () => hold(documents),
    };
  }

  return {
    hold,
    changeTo,
    entries: async () => held,
    find: async (id: string) => held.find(entry => entry.id === id),
    allBut: (id: string) => held.filter(entry => entry.id !== id),
    updating: (entry: LibraryEntry, purging?: Purging) =>
      changeTo(
        held.map(old => (old.id === entry.id ? entry : old)),
        purging,
      ),
  };
}

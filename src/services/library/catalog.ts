import { INDEX_REBUILT, SUBJECTS } from '../../constants/messages/storage';
import type { LibraryEntry } from '../../types/document';
import { ExplainedError } from '../../types/errors';
import { recordWrite, type Change } from '../storage/change';
import { tryAgainLater } from '../storage/explained';
import { documentFile, DOCUMENTS_DIR, INDEX_FILE } from '../storage/paths';
import { documentRecord, indexRecord } from '../storage/records';
import type { Store } from '../storage/store';
import { newestFirst } from './newestFirst';
import { readRuns, withLead } from './runFiles';

export type Catalog = ReturnType<typeof createCatalog>;

async function entriesFromFolders(store: Store): Promise<LibraryEntry[]> {
  const entries: LibraryEntry[] = [];
  for (const id of await store.folder.list(DOCUMENTS_DIR)) {
    const reading = await store.readRecord(
      { path: documentFile(id), subject: SUBJECTS.unknownDocument },
      documentRecord,
    );
    if (reading.fault === 'newer') {
      throw new ExplainedError(reading.message);
    }
    if (reading.fault === null) {
      const { info } = reading.value;
      entries.push(withLead(info, await readRuns(store, info)));
    }
  }
  return newestFirst(entries, entry => entry.importedAt);
}

/**
 * The library's list. It is one file, so that launch reads nothing else, and
 * repeats only what the documents' folders hold, so that it can be rebuilt.
 */
export function createCatalog(store: Store) {
  let loaded: LibraryEntry[] | undefined;

  async function changeTo(documents: LibraryEntry[]): Promise<Change> {
    return {
      writes: [await recordWrite(INDEX_FILE, { documents })],
      onCommit: () => (loaded = documents),
    };
  }

  async function load(): Promise<LibraryEntry[]> {
    const index = await store.readRecord(
      { path: INDEX_FILE, subject: SUBJECTS.library },
      indexRecord,
    );
    if (index.fault === null) {
      return index.value.documents;
    }
    if (index.fault === 'newer') {
      throw new ExplainedError(index.message);
    }
    const rebuilt = await entriesFromFolders(store);
    if (index.fault === 'damaged' || rebuilt.length > 0) {
      store.problems.report(INDEX_FILE, INDEX_REBUILT);
      await store.commit(await changeTo(rebuilt)).catch(tryAgainLater);
    }
    return rebuilt;
  }

  const entries = async () => (loaded ??= await load());

  const without = async (id: string) =>
    (await entries()).filter(entry => entry.id !== id);

  return {
    entries,
    find: async (id: string) =>
      (await entries()).find(entry => entry.id === id),
    /** Puts the entry first, in place of any with its id. */
    adding: async (entry: LibraryEntry) =>
      changeTo([entry, ...(await without(entry.id))]),
    updating: async (entry: LibraryEntry) =>
      changeTo(
        (await entries()).map(old => (old.id === entry.id ? entry : old)),
      ),
    removing: async (id: string) => changeTo(await without(id)),
    forget: () => (loaded = undefined),
  };
}

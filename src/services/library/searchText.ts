import { snippetAt } from '../../document/snippets';
import { searchFor } from '../../evidence/search/findAll';
import { createReporter, scan } from '../../evidence/search/scan';
import { filterTest } from '../../evidence/search/textFilter';
import type { DocumentInfo, Snippet } from '../../types/document';
import type { Library, TextHits } from '../../types/services';
import { createPause } from '../pacing';
import type { StorageParts } from '../storage/parts';
import { loadSearchFilter, saveSearchFilter } from './searchFilters';

const FILTERS_READ_AT_ONCE = 32;

/** In some engines a slice of a string keeps the whole string in memory. */
const detached = (hit: Snippet): Snippet => JSON.parse(JSON.stringify(hit));

/**
 * A search that is aborted or cannot read a text rejects, so that part of a
 * result is never taken for the whole. A damaged document is passed over here
 * and reported by the store.
 */
export function createTextSearch(parts: StorageParts): Library['searchText'] {
  const { store, catalog, texts } = parts;
  const cache = texts.searchCache;

  const read = ({ id }: DocumentInfo) =>
    store.turn(async () => {
      const entry = await catalog.find(id);
      const source = entry && (await texts.readInPassing(entry));
      if (source) {
        cache.keepSource(source);
      }
      return source;
    });

  return async (query, { signal, onPartial }) => {
    const hits: TextHits = {};
    let hitCount = 0;
    const sought = searchFor(query);
    const passes = filterTest(query);
    const report = createReporter(() => onPartial?.({ ...hits }));
    const rest = createPause();
    async function pause(): Promise<void> {
      await rest();
      signal.throwIfAborted();
      report(hitCount);
    }

    async function search(entry: DocumentInfo): Promise<void> {
      const kept = cache.source(entry) ?? (await read(entry));
      if (!kept) {
        return;
      }
      // A copy, so that the blocks read for one search do not stay with every cached text.
      const source = { ...kept };
      const [place] = await scan(source, sought, { pause, limit: 1 });
      if (place) {
        hits[entry.id] = detached(snippetAt(source, place));
        hitCount++;
      }
    }

    const entries = await store.turn(catalog.entries);
    const lacksFilter = (entry: DocumentInfo) => !cache.filter(entry);
    async function loadBatch(at: number) {
      const batch = entries.slice(at, at + FILTERS_READ_AT_ONCE);
      await Promise.all(
        batch.filter(lacksFilter).map(entry => loadSearchFilter(parts, entry)),
      );
      return batch;
    }

    let loading = loadBatch(0);
    for (let at = 0; at < entries.length; at += FILTERS_READ_AT_ONCE) {
      const batch = await loading;
      // The disk reads on while these are searched.
      loading = loadBatch(at + FILTERS_READ_AT_ONCE);
      await pause();
      for (const entry of batch) {
        const filter = cache.filter(entry);
        if (!filter || passes(filter)) {
          await search(entry);
        }
      }
    }
    signal.throwIfAborted();
    entries
      .filter(lacksFilter)
      .forEach(entry => saveSearchFilter(parts, entry));
    return hits;
  };
}

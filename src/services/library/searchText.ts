import {
  findInText,
  prepareForSearch,
  type SearchableText,
} from '../../evidence/search/findInText';
import type { Snippet } from '../../types/document';
import type { Library, TextHits } from '../../types/services';
import { createPause } from '../pacing';
import type { StorageParts } from '../storage/parts';

const PARTIAL_HITS_EVERY_MS = 150;

/** In some engines a slice of a string keeps the whole string in memory. */
const detached = (hit: Snippet): Snippet => JSON.parse(JSON.stringify(hit));

function collectHits(onPartial?: (hits: TextHits) => void) {
  const hits: TextHits = {};
  let reportedAt = Date.now();
  let hasUnreported = false;
  return {
    hits,
    add(id: string, hit: Snippet): void {
      hits[id] = detached(hit);
      hasUnreported = true;
    },
    reportIfDue(): void {
      if (hasUnreported && Date.now() - reportedAt >= PARTIAL_HITS_EVERY_MS) {
        onPartial?.({ ...hits });
        reportedAt = Date.now();
        hasUnreported = false;
      }
    },
  };
}

/** An aborted search rejects, so that part of a result is never taken for the whole. */
export function createTextSearch({
  store,
  catalog,
  texts,
}: StorageParts): Library['searchText'] {
  const cache = texts.searchCache;

  async function prepare(
    id: string,
    pause: () => Promise<void>,
  ): Promise<SearchableText | null> {
    const source = await store.turn(async () => {
      const entry = await catalog.find(id);
      return entry && texts.readInPassing(entry);
    });
    if (!source) {
      return null;
    }
    const searchable = await prepareForSearch(source, pause);
    cache.offer(source, searchable);
    return searchable;
  }

  return async (query, { signal, onPartial }) => {
    const found = collectHits(onPartial);
    const pause = createPause();
    async function pauseOrStop(): Promise<void> {
      await pause();
      signal.throwIfAborted();
      found.reportIfDue();
    }

    for (const entry of await store.turn(catalog.entries)) {
      await pauseOrStop();
      // A damaged document is passed over here and reported by the store.
      const searchable =
        cache.get(entry) ??
        (await prepare(entry.id, pauseOrStop).catch(() => null));
      const hit = searchable && findInText(searchable, query);
      if (hit) {
        found.add(entry.id, hit);
      }
    }
    signal.throwIfAborted();
    return found.hits;
  };
}

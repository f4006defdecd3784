import {
  buildFilter,
  isCurrent,
  type TextFilter,
} from '../../evidence/search/textFilter';
import type { DocumentInfo } from '../../types/document';
import { createPause } from '../pacing';
import { tryAgainLater } from '../storage/explained';
import type { StorageParts } from '../storage/parts';

/** Null when a document has no filter that can be used, so that its text must be searched. */
export async function loadSearchFilter(
  { derived, texts }: StorageParts,
  info: DocumentInfo,
): Promise<TextFilter | null> {
  const filter = await derived.read(info).catch(() => null);
  if (!filter || !isCurrent(filter)) {
    return null;
  }
  texts.searchCache.keepFilter(info, filter);
  return filter;
}

/** Makes a document's filter unless it has one. Never rejects: the next search tries again. */
export function saveSearchFilter(
  { store, catalog, texts, derived }: StorageParts,
  { id }: Pick<DocumentInfo, 'id'>,
): Promise<void> {
  const cache = texts.searchCache;
  return cache.building
    .runExclusive(async () => {
      const source = await store.turn(async () => {
        const entry = await catalog.find(id);
        return entry && !cache.filter(entry)
          ? texts.readInPassing(entry)
          : null;
      });
      if (source) {
        // A copy, so that reading it all does not push out the blocks on screen.
        const filter = await buildFilter({ ...source }, createPause());
        cache.keepFilter(source, filter);
        await derived.save(source, filter);
      }
    })
    .catch(tryAgainLater);
}

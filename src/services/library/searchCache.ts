import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import type { TextFilter } from '../../evidence/search/textFilter';
import type { DocumentInfo, SourceDocument } from '../../types/document';

/** Room for the largest document, or for 200 of 100 KB. */
const CACHED_CHARACTERS = 21_000_000;

/** What search keeps in memory. The hash gives away a text that was replaced while it was being read. */
export function createSearchCache() {
  const sources = new LRUCache<string, SourceDocument>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: source => source.text.length || 1,
  });
  const filters = new Map<string, { textHash: string; filter: TextFilter }>();

  return {
    /** Filters are made one at a time, so that one text is in memory for them. */
    building: new Mutex(),

    source({ id, textHash }: DocumentInfo): SourceDocument | undefined {
      const source = sources.get(id);
      return source?.textHash === textHash ? source : undefined;
    },
    keepSource(source: SourceDocument): void {
      sources.set(source.id, source);
    },
    filter({ id, textHash }: DocumentInfo): TextFilter | undefined {
      const kept = filters.get(id);
      return kept?.textHash === textHash ? kept.filter : undefined;
    },
    keepFilter({ id, textHash }: DocumentInfo, filter: TextFilter): void {
      filters.set(id, { textHash, filter });
    },
    drop(id: string): void {
      sources.delete(id);
      filters.delete(id);
    },
    clear(): void {
      sources.clear();
      filters.clear();
    },
  };
}

import { LRUCache } from 'lru-cache';
import type { SearchableText } from '../../evidence/search/findInText';
import type { DocumentInfo } from '../../types/document';

/** Room for the largest document, or for 200 of 100 KB. */
const CACHED_CHARACTERS = 42_000_000;

/** The hash gives away a text that was replaced while it was being prepared. */
type Prepared = SearchableText & Pick<DocumentInfo, 'textHash'>;

const sizeOf = ({ text, form }: SearchableText) => text.length + form.length;

/**
 * Texts prepared for search. A full cache takes no more: every search reads the
 * library in the same order, so eviction would drop each text before its reuse.
 */
export function createSearchCache() {
  const cache = new LRUCache<string, Prepared>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: sizeOf,
  });

  return {
    get({ id, textHash }: DocumentInfo): SearchableText | undefined {
      const prepared = cache.get(id);
      return prepared?.textHash === textHash ? prepared : undefined;
    },
    offer({ id, textHash }: DocumentInfo, searchable: SearchableText): void {
      if (cache.calculatedSize + sizeOf(searchable) <= CACHED_CHARACTERS) {
        cache.set(id, { ...searchable, textHash });
      }
    },
    drop: (id: string) => cache.delete(id),
    clear: () => cache.clear(),
  };
}

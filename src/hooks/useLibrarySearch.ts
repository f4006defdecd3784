import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { containsQuery } from '../evidence/search/query';
import type { LibraryEntry, Snippet } from '../types/document';
import { useRested } from './useRested';

const LONGEST_STALE_MS = 200;

export interface LibraryMatch {
  entry: LibraryEntry;
  hit?: Snippet;
}

/** Title hits come first and at once. Text hits follow as the documents are read. */
export function useLibrarySearch(entries: LibraryEntry[], typed: string) {
  const { library } = useServices();
  const query = typed.trim();
  const { data, isPlaceholderData, isFetching, error, refetch } = useQuery({
    // An import or a replacement puts a new date first, and is searched too.
    queryKey: ['search', query, entries[0]?.importedAt],
    enabled: query !== '',
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn: ({ signal, client, queryKey }) =>
      library.searchText(query, {
        signal,
        onPartial: partial => client.setQueryData(queryKey, partial),
      }),
  });

  // The last query's hits stay for a moment, or the list would empty and refill at each keystroke.
  const overdue = useRested(isPlaceholderData || null, LONGEST_STALE_MS);
  const hits = query === '' || overdue ? undefined : data;

  const matches = useMemo(() => {
    const byTitle: LibraryMatch[] = [];
    const byText: LibraryMatch[] = [];
    for (const entry of entries) {
      const hit = hits?.[entry.id];
      if (query === '' || containsQuery(entry.title, query)) {
        byTitle.push({ entry, hit });
      } else if (hit) {
        byText.push({ entry, hit });
      }
    }
    return [...byTitle, ...byText];
  }, [entries, hits, query]);

  return { matches, query, searching: isFetching, error, retry: refetch };
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { titleMatches } from '../evidence/search/titleMatches';
import type { LibraryEntry, Snippet } from '../types/document';

export interface LibraryMatch {
  entry: LibraryEntry;
  hit?: Snippet;
}

/** Title hits come first and at once. Text hits follow as the documents are read. */
export function useLibrarySearch(entries: LibraryEntry[], typed: string) {
  const { library } = useServices();
  const query = typed.trim();
  const {
    data: hits,
    isFetching,
    error,
  } = useQuery({
    // An import or a replacement puts a new date first, and is searched too.
    queryKey: ['search', query, entries[0]?.importedAt],
    enabled: query !== '',
    gcTime: 0,
    queryFn: ({ signal, client, queryKey }) =>
      library.searchText(query, {
        signal,
        onPartial: partial => client.setQueryData(queryKey, partial),
      }),
  });

  const matches = useMemo(() => {
    const byTitle: LibraryMatch[] = [];
    const byText: LibraryMatch[] = [];
    for (const entry of entries) {
      const hit = hits?.[entry.id];
      if (query === '' || titleMatches(entry.title, query)) {
        byTitle.push({ entry, hit });
      } else if (hit) {
        byText.push({ entry, hit });
      }
    }
    return [...byTitle, ...byText];
  }, [entries, hits, query]);

  return { matches, query, searching: isFetching, error };
}

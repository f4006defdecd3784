import { useQuery } from '@tanstack/react-query';
import { headingsOf, pageHasText } from '../document/outline';
import { createPause } from '../services/pacing';
import type { SourceDocument } from '../types/document';

/** A document's headings, which arrive from the top as it is read. */
export function useHeadings(source: SourceDocument) {
  return useQuery({
    queryKey: ['headings', source.id, source.textHash],
    gcTime: 0,
    structuralSharing: false,
    queryFn: ({ signal, client, queryKey }) =>
      headingsOf(source, {
        signal,
        pause: createPause(),
        onPartial: partial => client.setQueryData(queryKey, partial),
      }),
  });
}

/** How many pages lack text. Zero until they are counted. */
export function useTextlessPageCount(source: SourceDocument): number {
  const { data = 0 } = useQuery({
    queryKey: ['textless pages', source.id, source.textHash],
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const pause = createPause();
      let count = 0;
      for (let i = 0; i < source.pageStarts.length && !signal.aborted; i++) {
        count += pageHasText(source, i) ? 0 : 1;
        await pause();
      }
      return count;
    },
  });
  return data;
}

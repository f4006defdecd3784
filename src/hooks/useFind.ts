import { useQuery } from '@tanstack/react-query';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { firstWhere } from '../document/offsets';
import { findAll } from '../evidence/search/findAll';
import { createPause } from '../services/pacing';
import type { SourceDocument, TextRange } from '../types/document';
import type { Visit } from '../types/navigation';
import { useRested } from './useRested';

const MOST_MATCHES = 10_000;
const LONGEST_STALE_MS = 200;

export type Find = ReturnType<typeof useFind>;

/** Find in one document. It starts open on a Library hit, and `onShow` gets each match to go to. */
export function useFind(
  source: SourceDocument,
  visit: Visit | undefined,
  onShow: (offset: number) => void,
) {
  const hit = visit?.query === undefined ? undefined : visit.ranges[0];
  // Null while Find is closed.
  const [query, setQuery] = useState(visit?.query ?? null);
  const [from, setFrom] = useState(hit?.start ?? 0);
  const sought = query?.trim() ?? '';

  const { data, isPlaceholderData, isFetching, isError } = useQuery<
    TextRange[]
  >({
    queryKey: ['find', source.id, source.textHash, sought],
    gcTime: 0,
    structuralSharing: false,
    placeholderData: earlier => earlier ?? (hit && visit?.ranges),
    queryFn: ({ signal, client, queryKey }) =>
      findAll(source, sought, {
        from,
        signal,
        limit: MOST_MATCHES,
        pause: createPause(),
        onPartial: partial => client.setQueryData(queryKey, partial),
      }),
  });

  // The last query's match stays for a moment, or it would blink at each keystroke.
  const isStale = isPlaceholderData && query !== visit?.query;
  const isOverdue = useRested(isStale || null, LONGEST_STALE_MS);
  const matches = (sought !== '' && !isOverdue && data) || [];
  const next = firstWhere(matches, ({ start }) => start >= from);
  const index = next < matches.length ? next : 0;
  const match = matches.at(index);

  const shown = useRef(hit?.start);
  const show = (offset: number) => {
    shown.current = offset;
    onShow(offset);
  };
  const follow = useEffectEvent((offset?: number) => {
    if (offset !== undefined && offset !== shown.current) {
      onShow(offset);
    }
    shown.current = offset;
  });
  useLayoutEffect(() => follow(match?.start), [match?.start]);

  function stateOf() {
    if (isError) {
      return 'failed';
    }
    if (isFetching && sought !== '') {
      return 'searching';
    }
    return matches.length < MOST_MATCHES ? 'complete' : 'capped';
  }

  return {
    query,
    match,
    index,
    count: matches.length,
    state: stateOf(),
    type: (typed: string) => setQuery(typed),
    close: () => setQuery(null),
    open(offset: number) {
      setFrom(offset);
      setQuery('');
    },
    /** Goes round at either end. */
    step(steps: number) {
      const { start } =
        matches[(index + steps + matches.length) % matches.length];
      setFrom(start);
      show(start);
    },
  } as const;
}

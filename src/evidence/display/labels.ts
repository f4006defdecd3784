import { withCommas } from '../../constants/messages/numbers';
import {
  EMPTY_RESULT_MESSAGES,
  NO_MATCHING_PASSAGE,
  NOTHING_VERIFIED,
} from '../../constants/messages/results';
import type { PagedRange } from '../../types/document';
import type { AiRun } from '../../types/run';

export function placeLabel({ start, end, page }: PagedRange): string {
  const chars = `chars ${withCommas(start)}–${withCommas(end)}`;
  return page === null ? chars : `p. ${page} · ${chars}`;
}

/** What to say of a finished run with no cited claim. Empty when it has one. */
export function shortfallLabel({ kind, contextRanges, items }: AiRun): string {
  if (items.length > 0) {
    return items.some(claim => claim.supported) ? '' : NOTHING_VERIFIED;
  }
  return kind === 'answer' && contextRanges.length === 0
    ? NO_MATCHING_PASSAGE
    : EMPTY_RESULT_MESSAGES[kind];
}

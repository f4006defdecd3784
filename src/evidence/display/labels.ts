import { counted, withCommas } from '../../constants/messages/numbers';
import {
  CUT_OFF,
  DOCUMENT_WORDS,
  EMPTY_RESULT_MESSAGES,
  MAY_BE_MORE,
  NO_MATCHING_PASSAGE,
  NOTHING_VERIFIED,
  STOPPED_EARLY,
  UNCHECKED_WORDING,
  UNFINISHED,
  UNVERIFIED_CLAIM,
} from '../../constants/messages/results';
import type { PagedRange } from '../../types/document';
import type { Claim, Coverage } from '../../types/run';
import type { ShownRun } from '../results/selectResult';

export const pageLabel = (page: number) => `p. ${page}`;

export function placeLabel({ start, end, page }: PagedRange): string {
  const chars = `chars ${withCommas(start)}–${withCommas(end)}`;
  return page === null ? chars : `${pageLabel(page)} · ${chars}`;
}

/** Only the whole is 100%, and only nothing is 0%. */
function shareLabel(part: number, whole: number): string {
  const percent = Math.round((100 * part) / whole);
  if (percent === 0 && part > 0) {
    return 'under 1%';
  }
  return `${part < whole ? Math.min(percent, 99) : 100}%`;
}

/** Empty until a run has counted its passages. */
export function coverageLabel({ contextRanges, chunkCount }: Coverage): string {
  const read = contextRanges.length;
  return chunkCount === 0
    ? ''
    : `Read ${withCommas(read)} of ${counted(chunkCount, 'passage')} · ${shareLabel(read, chunkCount)}`;
}

/** What must be said beside a claim wherever it goes. Empty for checked wording of the model's. */
export function claimLabel({ supported, wording }: Claim): string {
  return supported
    ? { model: '', document: DOCUMENT_WORDS, unchecked: UNCHECKED_WORDING }[
        wording
      ]
    : UNVERIFIED_CLAIM;
}

/** Why a result may not be whole. Empty when it is. */
export function endingLabel({ kind, status, ending }: ShownRun): string {
  if (status !== 'done') {
    return status === 'failed' ? UNFINISHED : '';
  }
  return {
    complete: '',
    stopped: STOPPED_EARLY,
    // A summary is meant to stop at its length.
    capped: kind === 'summary' ? '' : MAY_BE_MORE,
    cutOff: CUT_OFF,
  }[ending];
}

/** What to say of a finished run with no cited claim. Empty when it has one. */
export function shortfallLabel(run: ShownRun): string {
  const { kind, status, contextRanges, items } = run;
  if (status !== 'done' || items.some(claim => claim.supported)) {
    return '';
  }
  if (items.length > 0) {
    return NOTHING_VERIFIED;
  }
  return kind === 'answer' && contextRanges.length === 0
    ? NO_MATCHING_PASSAGE
    : EMPTY_RESULT_MESSAGES[kind];
}

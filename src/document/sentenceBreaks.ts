import type { TextRange } from '../types/document';

const CLOSERS = `["'”’»)\\]」』）*_]*`;
/** End punctuation with its closing marks and any footnote number, then the space after it. */
const STOP = new RegExp(
  `([.!?…؟।]${CLOSERS}(?:(?<=[a-z]{3}\\W{1,3})\\d{1,2}|(?:\\[\\d+\\])+)?(?=\\s)|[。！？︒]+${CLOSERS})\\s*`,
  'g',
);

/** Initials, dotted forms such as U.S. and e.g., and titles. */
export const ABBREVIATION =
  /(?:^|[\s.(“"])(?:[A-Z]|[a-z]\. ?[a-z]|[vzd]|Mrs?|Ms|Dr|Prof|St|Sr|Sra|Mme|Messrs|Gen|Gov|Sen|Rep|Rev|Capt|Mt|Pub|No|Fig|vs|cf|viz|bzw|vgl|ggf|sog)$/;
const ITEM_NUMBER = /^[\d.]{1,8}$/;
/** These can end a sentence too, so they count only before a number or a bracket. */
const REFERENCE =
  /\b(?:nos?|nr|figs?|eqs?|secs?|ch|art|vol|pp?|para|tab|ref|abb|stat|al|etc|inc|ltd|co|corp|approx|ca?|est|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/i;
const LOOK_BACK = 12;

function endsSentence(text: string, stop: number, next: number): boolean {
  if (/[。！？︒]/.test(text[stop])) {
    return true;
  }
  const following = text.charAt(next);
  if (following !== following.toUpperCase() || following === '.') {
    return false;
  }
  const before = text.slice(Math.max(0, stop - LOOK_BACK), stop);
  const isAbbreviated =
    ABBREVIATION.test(before) ||
    ITEM_NUMBER.test(before) ||
    (/[\d([$§]/.test(following) && REFERENCE.test(before));
  return text[stop] !== '.' || !isAbbreviated;
}

/**
 * The spaces between the sentences of a short text. In doubt there is no
 * break, because half a sentence can mislead and two sentences cannot.
 */
export function sentenceBreaks(text: string, range: TextRange): TextRange[] {
  const part = text.slice(range.start, range.end);
  return Array.from(part.matchAll(STOP))
    .filter(({ 0: stop, index }) =>
      endsSentence(part, index, index + stop.length),
    )
    .map(({ 0: stop, 1: punctuation, index }) => ({
      start: range.start + index + punctuation.length,
      end: range.start + index + stop.length,
    }));
}

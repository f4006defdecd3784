import type { TextRange } from '../../types/document';
import { codePointEdge } from '../../document/codePoints';
import type { Folded } from '../../document/fold/fold';
import {
  DOUBLE_QUOTES,
  INVISIBLES,
  plainForms,
  plainPunctuation,
  SINGLE_QUOTES,
} from '../../document/typography';

const MARKS = `\\s${INVISIBLES}${SINGLE_QUOTES}${DOUBLE_QUOTES}…⋯`;
const BRACKETED_ELLIPSIS = '[[(](?:…|\\.{3})[\\])]';

/** A single dot stays, as it may be the start of .5 */
const OPENING = new RegExp(
  `^(?:[${MARKS}]|\\.(?: ?\\.)+|${BRACKETED_ELLIPSIS})*`,
);
/** Looks back from the end, since a search from the start takes quadratic time. */
const CLOSING = new RegExp(
  `$(?<=((?:[${MARKS}.,;:!?。．，、；：！？؟।]|${BRACKETED_ELLIPSIS})*))`,
);

/** The quote without the quote marks, ellipses and end punctuation around it. */
export function unwrap(quote: string): TextRange {
  const start = OPENING.exec(quote)?.[0].length ?? 0;
  const end = quote.length - (CLOSING.exec(quote)?.[1].length ?? 0);
  return { start, end: Math.max(start, end) };
}

function sameMark(a = ' ', b = ' '): boolean {
  if (a === ' ' || b === ' ') {
    return false;
  }
  const [plainA, plainB] = [a, b].map(plainForms).map(plainPunctuation);
  return plainA === plainB && plainA.trim() !== '';
}

/** Widens a match over as much of the quote's wrapping as the source has too. */
export function rewrap(
  match: TextRange,
  quote: Folded,
  { text, range }: Folded,
): TextRange {
  let { start, end } = match;
  let before = quote.range.start - 1;
  while (
    start > range.start &&
    sameMark(text[start - 1], quote.text[before--])
  ) {
    start--;
  }
  let after = quote.range.end;
  while (end < range.end && sameMark(text[end], quote.text[after++])) {
    end++;
  }
  return { start, end: codePointEdge(text, end) };
}

import type { TextRange } from '../../types/document';
import { codePointEdge } from '../codePoints';
import { CLOSERS, STOPS, WIDE_STOPS } from '../sentenceBreaks';

export interface Cut {
  offset: number;
  /** The index of the pattern that found it. Lower is better. */
  rank: number;
}

/** Where to cut what is too long, best first. A cut comes at the end of a match. */
export const CUTS = [
  new RegExp(`[${STOPS}${WIDE_STOPS}][${CLOSERS}]* ?\\n`),
  /\n/,
  new RegExp(
    `[${STOPS}${WIDE_STOPS}](?<!\\b[A-Z][a-z]{0,3}\\.)[${CLOSERS}]*(?: |(?<=[${WIDE_STOPS}][”」]?)(?![”」]))`,
  ),
  /[;:；](?: |(?<=；))/,
  /[,،，、](?: |(?<=[，、]))/,
  / /,
];

export function bestCut(text: string, within: TextRange, patterns = CUTS): Cut {
  const part = text.slice(within.start, within.end);
  for (let rank = 0; rank < patterns.length; rank++) {
    const match = patterns[rank].exec(part);
    if (match) {
      return { offset: within.start + match.index + match[0].length, rank };
    }
  }
  return { offset: codePointEdge(text, within.end), rank: patterns.length };
}

/** The range in pieces of at most `limit` characters, none of them a stub. */
export function piecesOf(
  text: string,
  range: TextRange,
  limit: number,
): TextRange[] {
  const pieces: TextRange[] = [];
  let { start } = range;
  while (range.end - start > limit) {
    const end = bestCut(text, {
      start: start + limit / 2,
      end: Math.min(start + limit, range.end - limit / 8),
    }).offset;
    pieces.push({ start, end });
    start = end;
  }
  pieces.push({ start, end: range.end });
  return pieces;
}

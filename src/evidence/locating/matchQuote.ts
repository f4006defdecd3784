import type { TextRange } from '../../types/document';
import { isCleanEdge } from './edges';
import { type Gap, gapsAgree } from './gaps';
import type { Reading } from './glyphs';
import { caseAgrees } from './letterCase';

/** Bounds the work on a text that repeats itself, such as a table of zeros. */
const MAX_COMPARISONS = 100;
/** How much longer than the quote's own the source's signs at an edge may be. */
const EDGE_SLACK = 4;

/** The gap before the glyph at `index`, or after the last glyph. */
function gapAt(reading: Reading, index: number): Gap {
  return {
    reading,
    start: reading.ends[index - 1] ?? reading.range.start,
    end: reading.starts[index] ?? reading.range.end,
  };
}

/**
 * A quote can open or close with signs, like the minus of -5. Returns the
 * shortest part of the source's gap that has them too.
 */
function edgeGap(quoted: Gap, printed: Gap, side: 'start' | 'end'): Gap | null {
  const longest = Math.min(
    printed.end - printed.start,
    quoted.end - quoted.start + EDGE_SLACK,
  );
  for (let length = 0; length <= longest; length++) {
    const part =
      side === 'start'
        ? { ...printed, start: printed.end - length }
        : { ...printed, end: printed.start + length };
    if (gapsAgree(quoted, part)) {
      return isCleanEdge(printed.reading.visible, part[side]) ? part : null;
    }
  }
  return null;
}

function agreesAt(quote: Reading, source: Reading, at: number): boolean {
  for (let i = 0; i < quote.key.length; i++) {
    const bothUnbroken =
      quote.ends[i - 1] === quote.starts[i] &&
      source.ends[at + i - 1] === source.starts[at + i];
    const gapAgrees =
      i === 0 ||
      bothUnbroken ||
      gapsAgree(gapAt(quote, i), gapAt(source, at + i));
    if (!gapAgrees || !caseAgrees(quote, i, source, at + i)) {
      return false;
    }
  }
  return true;
}

/** The first place in the source with the quote's glyphs whose edges, gaps and letter case also agree. */
export function matchQuote(quote: Reading, source: Reading): TextRange | null {
  const { key } = quote;
  let comparisons = 0;
  for (
    let at = key === '' ? -1 : source.key.indexOf(key);
    at >= 0 && comparisons < MAX_COMPARISONS;
    at = source.key.indexOf(key, at + 1)
  ) {
    const opening = edgeGap(gapAt(quote, 0), gapAt(source, at), 'start');
    const closing =
      opening &&
      edgeGap(gapAt(quote, key.length), gapAt(source, at + key.length), 'end');
    if (closing) {
      if (agreesAt(quote, source, at)) {
        return { start: opening.start, end: closing.end };
      }
      comparisons++;
    }
  }
  return null;
}

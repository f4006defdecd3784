import { gapBefore, placesOf, type Folded } from '../../document/fold/fold';
import type { TextRange } from '../../types/document';
import { type Gap, gapsAgree, type View } from './gaps';

/** What a model's quote and a passage typed for a clip are held to differently. */
export interface MatchRules {
  /** Whether a match may start or end at this offset of a text. */
  isEdge(text: string, at: number): boolean;
  /** Whether one glyph may stand for the other, from which it differs in case alone. */
  forgivesCase(
    quote: Folded,
    index: number,
    source: Folded,
    sourceIndex: number,
  ): boolean;
}

/** How much longer than the quote's own the source's signs at an edge may be. */
const EDGE_SLACK = 4;

function gapAt(view: View, index: number): Gap {
  const { start, end } = gapBefore(view, index);
  return { view, start, end };
}

/**
 * A quote can open or close with signs, like the minus of -5. Returns the outer
 * end of the shortest part of the source's gap that has them too.
 */
function edgeOf(
  quoted: Gap,
  { view, start, end }: Gap,
  side: keyof TextRange,
): number | null {
  const signs = quoted.view.text.slice(quoted.start, quoted.end);
  const at = side === 'start' ? end - signs.length : start;
  if (signs.length <= end - start && view.text.startsWith(signs, at)) {
    return side === 'start' ? at : at + signs.length;
  }
  const longest = Math.min(end - start, signs.length + EDGE_SLACK);
  for (let length = signs.trim() ? 0 : 1; length <= longest; length++) {
    const part =
      side === 'start'
        ? { view, start: end - length, end }
        : { view, start, end: start + length };
    if (gapsAgree(quoted, part)) {
      return part[side];
    }
  }
  return null;
}

function agreesAt(
  quote: Folded,
  source: View,
  at: number,
  { forgivesCase }: MatchRules,
): boolean {
  for (let i = 0; i < quote.key.length; i++) {
    const bothUnbroken =
      quote.ends[i - 1] === quote.starts[i] &&
      source.ends[at + i - 1] === source.starts[at + i];
    const gapAgrees =
      i === 0 ||
      bothUnbroken ||
      gapsAgree(gapAt(quote, i), gapAt(source, at + i));
    const caseAgrees =
      quote.glyphs[i] === source.glyphs[at + i] ||
      forgivesCase(quote, i, source, at + i);
    if (!gapAgrees || !caseAgrees) {
      return false;
    }
  }
  return true;
}

/** The places in the source with the quote's glyphs whose edges, gaps and letter case also agree. */
export function matchQuote(
  quote: Folded,
  source: View,
  rules: MatchRules,
): TextRange[] {
  function edgeAt(index: number, at: number, side: keyof TextRange) {
    const edge = edgeOf(gapAt(quote, index), gapAt(source, at + index), side);
    return edge !== null && rules.isEdge(source.text, edge) ? edge : null;
  }

  return placesOf(quote, source, at => {
    const start = edgeAt(0, at, 'start');
    const end = start === null ? null : edgeAt(quote.key.length, at, 'end');
    return start !== null && end !== null && agreesAt(quote, source, at, rules)
      ? { start, end }
      : null;
  });
}

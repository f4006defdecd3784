import { blocksIn } from '../../document/blocks';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';
import type { FormulaCounter } from './boilerplate';

/** A title page has no paragraph this long. */
const FULL_PARAGRAPH = 250;
const NEAR_EDGE = 2400;
const TITLE_BLOCK = 600;
const LONGEST_STANDFIRST = 300;
const BYLINE = /^(?:[Bb][Yy]|[Vv]on|[Pp][ao]r)(?:$|\W+\p{Lu}.{0,50}$)/u;
/** Ordinary words in a row, which no name, address or date has. An editor's note is in brackets. */
const STATEMENT = /^[^[].*?(?: \p{Ll}\S*){4}/u;

const rangeOf = ({ start, end }: TextRange) => ({ start, end });

/** Finds the paragraphs that say much of a text, though they have no title. */
export function createParagraphFinder(
  source: SourceText,
  countFormulas: FormulaCounter,
) {
  const isProse = ({ kind, text }: Block) =>
    kind === 'paragraph' && countFormulas(text) === 0;

  /** The first or last full paragraph near an edge, else what is at that edge. */
  function atEdge(edge: number, step: 1 | -1): TextRange {
    const within = (length: number) => {
      const [start, end] = [edge, edge + step * length].sort((a, b) => a - b);
      return { start: Math.max(0, start), end };
    };
    const full = blocksIn(source, within(NEAR_EDGE)).filter(
      block => block.text.length >= FULL_PARAGRAPH && isProse(block),
    );
    return rangeOf(full.at(step > 0 ? 0 : -1) ?? within(FULL_PARAGRAPH));
  }

  return {
    firstFrom: (start: number) => atEdge(start, 1),
    lastBefore: (end: number) => atEdge(end, -1),

    /** In a piece with a byline, a short first paragraph that is not speech says what it is about. */
    standfirst(): TextRange[] {
      const blocks = blocksIn(source, { start: 0, end: TITLE_BLOCK });
      const first = blocks.find(it => isProse(it) && STATEMENT.test(it.text));
      const isStandfirst =
        first !== undefined &&
        first.text.length <= LONGEST_STANDFIRST &&
        /^\p{Lu}/u.test(first.text) &&
        blocks.some(({ text }) => BYLINE.test(text));
      return isStandfirst ? [rangeOf(first)] : [];
    },
  };
}

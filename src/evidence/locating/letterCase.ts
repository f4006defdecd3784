import type { Folded } from '../../document/fold/fold';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
/** Shorter runs of capitals are abbreviations and units, such as US and MW. */
const WORD_IN_CAPITALS = /(?:\p{Lu}\p{M}*){4}/u;
/** 5 mW is not 5 MW, even in a heading. */
const UNIT_PREFIX = /\d[a-z][A-Z]/;

function hasCapital(text: string): boolean {
  return text !== text.toLowerCase();
}

/** A whole line in capitals, or its opening up to a colon, as in "SUMMARY: The agency…". */
function inCapitalHeading(text: string, offset: number): boolean {
  const lineStart = text.lastIndexOf('\n', offset) + 1;
  const headingEnd = offset + text.slice(offset).search(/[:\n]|$/);
  const heading = text.slice(lineStart, headingEnd);
  return heading === heading.toUpperCase() && WORD_IN_CAPITALS.test(heading);
}

/** Whether the quote's glyph at `index` may stand for the source's, which is the same letter in another case. */
export function forgivesCase(
  quote: Folded,
  index: number,
  source: Folded,
  sourceIndex: number,
): boolean {
  const quoted = quote.glyphs[index];
  const printed = source.glyphs[sourceIndex];
  // The first letter may be a ligature, which has several glyphs.
  const first = sourceIndex - index + quote.glyphs.search(LETTER_OR_DIGIT);
  if (source.starts[sourceIndex] === source.starts[first]) {
    return hasCapital(quoted + printed);
  }
  return (
    inCapitalHeading(source.text, source.starts[sourceIndex]) &&
    !UNIT_PREFIX.test(quote.glyphs.slice(index - 1, index + 2))
  );
}

import { blocksIn } from '../../document/blocks';
import { firstWhere } from '../../document/offsets';
import { contains, mergeRanges, widen } from '../../document/ranges';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';
import { cellCount, cellRange, roughCellRange } from './grid';

/** A text of up to this many cells is read whole. A longer one is only probed. */
const READ_WHOLE = 24;
const PROBES = 512;
/** Reading at a probe is slow, so it stops after this many have found little. */
const MOST_MISSES = 8;
const WIDE = 600;
/** A run that no language has: image data, an address or blank space. */
const UNLIKE_PROSE = /^(?:[!-~]{60}|\s{60})/;

function unreadParts(block: Block): TextRange[] {
  const read = block.spans.filter(
    ({ text, styles }) =>
      block.kind !== 'aside' &&
      !styles.includes('aside') &&
      !styles.includes('struck') &&
      text.trim() !== '',
  );
  return [...read, { start: block.end }].map(({ start }, at) => ({
    start: read[at - 1]?.end ?? block.start,
    end: start,
  }));
}

/** Stretches with no sentence. In a long text, only the widest are found. */
function emptyStretches(source: SourceText): TextRange[] {
  const { text } = source;
  const emptyIn = (range: TextRange) =>
    mergeRanges(blocksIn(source, range).flatMap(unreadParts)).filter(
      ({ start, end }) => end - start >= Math.min(WIDE, text.length),
    );
  if (cellCount(text) <= READ_WHOLE) {
    return emptyIn({ start: 0, end: text.length });
  }
  let found: TextRange[] = [];
  for (
    let probe = 0, misses = 0;
    probe < PROBES && misses < MOST_MISSES;
    probe++
  ) {
    const start = Math.floor((probe * text.length) / PROBES);
    const range = { start, end: start + 60 };
    if (
      UNLIKE_PROSE.test(text.slice(start, range.end)) &&
      range.end > (found.at(-1)?.end ?? 0)
    ) {
      const wide = emptyIn(widen(text, range, WIDE));
      found = mergeRanges([...found, ...wide]);
      misses += wide.length === 0 ? 1 : 0;
    }
  }
  return found;
}

/** The cells that hold some of a sentence, or null when all do. */
export function cellsWithSentences(source: SourceText): number[] | null {
  const { text } = source;
  const count = cellCount(text);
  const wide = emptyStretches(source);
  const isEmpty = (cell: number) => {
    const rough = roughCellRange(text, cell);
    const middle = (rough.start + rough.end) / 2;
    const stretch = wide[firstWhere(wide, ({ end }) => end > middle)];
    return (
      stretch !== undefined &&
      stretch.start < rough.end &&
      (contains(stretch, rough) || contains(stretch, cellRange(text, cell)))
    );
  };
  return wide.length === 0
    ? null
    : [...Array(count).keys()].filter(cell => !isEmpty(cell));
}

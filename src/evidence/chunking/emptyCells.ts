import { blocksIn } from '../../document/blocks';
import { contains, mergeRanges } from '../../document/ranges';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';
import { cellCount, cellRange, roughCellRange } from './grid';

/** A text of up to this many cells is read whole. A longer one is only probed. */
const READ_WHOLE = 64;
const PROBES = 256;
const MOST_READ = 12;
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
    blocksIn(source, range).flatMap(unreadParts);
  if (cellCount(text) <= READ_WHOLE) {
    return mergeRanges(emptyIn({ start: 0, end: text.length }));
  }
  let found: TextRange[] = [];
  for (let probe = 0, read = 0; probe < PROBES && read < MOST_READ; probe++) {
    const start = Math.floor((probe * text.length) / PROBES);
    const range = { start, end: start + 60 };
    if (
      UNLIKE_PROSE.test(text.slice(start, range.end)) &&
      !found.some(stretch => contains(stretch, range))
    ) {
      found = mergeRanges([...found, ...emptyIn(range)]);
      read += 1;
    }
  }
  return found;
}

/** The cells that hold some of a sentence, or null when all do. */
export function cellsWithSentences(source: SourceText): number[] | null {
  const { text } = source;
  const count = cellCount(text);
  const wide = emptyStretches(source).filter(
    ({ start, end }) => end - start >= text.length / count / 2,
  );
  const isEmpty = (cell: number) => {
    const rough = roughCellRange(text, cell);
    const stretch = wide.find(({ end }) => 2 * end > rough.start + rough.end);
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

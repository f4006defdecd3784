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
/** Image data, blank space or a run of link definitions. */
const UNLIKE_PROSE =
  /^(?:[\w+/=]{200}|\s{200}|.{0,150}(?:\n\[[^\]\n]+\]: .*){3})/;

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
    const range = { start, end: start + WIDE };
    if (
      UNLIKE_PROSE.test(text.slice(start, range.end)) &&
      start >= (found.at(-1)?.end ?? 0)
    ) {
      const wide = emptyIn(widen(text, range, WIDE));
      found = mergeRanges([...found, ...wide]);
      misses += wide.length === 0 ? 1 : 0;
    }
  }
  return found;
}

function isBlankOutside(
  text: string,
  range: TextRange,
  hole: TextRange,
): boolean {
  return (
    (
      text.slice(range.start, hole.start) + text.slice(hole.end, range.end)
    ).trim() === ''
  );
}

/** The cells that hold a sentence of their own, or null when all do. */
export function cellsWithSentences(source: SourceText): number[] | null {
  const { text } = source;
  const stretches = emptyStretches(source);
  if (stretches.length === 0) {
    return null;
  }
  const count = cellCount(text);
  const cells: number[] = [];
  /** Without the overlap on one side, where the neighbour has it. */
  const ownParts = (cell: number): TextRange[] => {
    const { start, end } = cellRange(text, cell);
    return [
      {
        start:
          cells.at(-1) === cell - 1 ? cellRange(text, cell - 1).end : start,
        end,
      },
      { start, end: cell + 1 < count ? cellRange(text, cell + 1).start : end },
    ];
  };
  for (let cell = 0; cell < count; cell += 1) {
    const rough = roughCellRange(text, cell);
    const middle = (rough.start + rough.end) / 2;
    const stretch = stretches[firstWhere(stretches, ({ end }) => end > middle)];
    const isEmpty =
      stretch?.start < middle &&
      (contains(stretch, rough) ||
        ownParts(cell).some(part => isBlankOutside(text, part, stretch)));
    if (!isEmpty) {
      cells.push(cell);
    }
  }
  return cells;
}

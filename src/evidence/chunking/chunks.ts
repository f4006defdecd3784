import { pageAt } from '../../document/pages';
import { contains, overlaps } from '../../document/ranges';
import { remembered } from '../../document/remembered';
import type { PagedRange, SourceText, TextRange } from '../../types/document';
import { cellsWithSentences } from './emptyCells';
import { cellCount, cellRange, roughCellRange } from './grid';

/** A cell of the grid that holds some of a sentence. The screens call it a passage. */
export type Chunk = PagedRange & { index: number; text: string };

const cellsOf = remembered(cellsWithSentences);

export const byIndex = (a: Chunk, b: Chunk) => a.index - b.index;

export function passageCount(source: SourceText): number {
  return cellsOf(source)?.length ?? cellCount(source.text);
}

export const chunkAt: (source: SourceText, index: number) => Chunk = remembered(
  (source, index) => {
    const { text, pageStarts } = source;
    const { start, end } = cellRange(text, cellsOf(source)?.[index] ?? index);
    const page = pageAt(pageStarts, start);
    return { index, start, end, page, text: text.slice(start, end) };
  },
);

/** A range that holds the chunk, found by arithmetic alone. */
export function roughRangeOf(source: SourceText, index: number): TextRange {
  return roughCellRange(source.text, cellsOf(source)?.[index] ?? index);
}

export function chunksOverlapping(
  source: SourceText,
  range: TextRange,
): Chunk[] {
  const count = passageCount(source);
  let index = 0;
  for (let step = 2 ** Math.ceil(Math.log2(count)); step >= 1; step /= 2) {
    const last = index + step - 1;
    if (last < count && roughRangeOf(source, last).end <= range.start) {
      index += step;
    }
  }
  const chunks: Chunk[] = [];
  while (index < count && roughRangeOf(source, index).start < range.end) {
    chunks.push(chunkAt(source, index));
    index += 1;
  }
  return chunks.filter(chunk => overlaps(chunk, range));
}

/** The chunks that lie wholly inside a range. */
export function chunksWithin(source: SourceText, range: TextRange): Chunk[] {
  return chunksOverlapping(source, range).filter(chunk =>
    contains(range, chunk),
  );
}

import { sourceRangeOf } from '../../document/reading';
import type { ReaderRow } from '../../evidence/display/readerRows';

interface Box {
  offsetTop: number;
  offsetHeight: number;
}

export type RowBoxes = ReturnType<typeof createRowBoxes>;

/** Where the drawn rows lie, in points from the top of the scrolling content. */
export function createRowBoxes() {
  const boxes = new Map<ReaderRow | undefined, Box>();
  const topOf = (row?: ReaderRow) => boxes.get(row)?.offsetTop ?? 0;
  const heightOf = (row?: ReaderRow) => boxes.get(row)?.offsetHeight ?? 0;
  const bottomOf = (row?: ReaderRow) => topOf(row) + heightOf(row);

  return {
    topOf,
    bottomOf,

    attach(row: ReaderRow, box: Box | null) {
      if (box) {
        boxes.set(row, box);
      } else {
        boxes.delete(row);
      }
    },

    rowAt: (rows: ReaderRow[], y: number) =>
      rows.find(row => bottomOf(row) > y) ?? rows.at(-1),

    /** Takes a row's lines to be equally full. */
    offsetIn(row: ReaderRow, y: number): number {
      if (row.kind === 'page' || row.text === '') {
        return row.start;
      }
      const share = Math.max(0, y - topOf(row)) / heightOf(row);
      const start = Math.floor((row.text.length - 1) * Math.min(1, share));
      return sourceRangeOf(row, { start, end: start }).start;
    },
  };
}

import type { TextRange } from '../../types/document';
import { chunkEdge } from './chunkEdge';

const LENGTH = 1200;
const MAX_LENGTH = 1300;
const OVERLAP = 150;
/** How far an edge may move to reach a break. */
const REACH = 90;

export function cellCount(text: string): number {
  const steps = Math.ceil((text.length - OVERLAP) / (LENGTH - OVERLAP));
  return text === '' ? 0 : Math.max(1, steps);
}

/** The grid is fitted to the text, so each cell is found without the others and the last is no stub. */
function stride(text: string): number {
  return (text.length - OVERLAP) / cellCount(text);
}

function cellStart(text: string, cell: number): number {
  if (cell === 0) {
    return 0;
  }
  const target = Math.round(cell * stride(text));
  return chunkEdge(text, target, {
    start: target - REACH,
    end: target + REACH,
  });
}

export function cellRange(text: string, cell: number): TextRange {
  const start = cellStart(text, cell);
  if (cell === cellCount(text) - 1) {
    return { start, end: text.length };
  }
  const target = cellStart(text, cell + 1) + OVERLAP;
  const limit = start + MAX_LENGTH;
  const end = chunkEdge(text, Math.min(target, limit), {
    start: target - REACH,
    end: Math.min(target + REACH, limit),
  });
  return { start, end };
}

/** Holds the cell wherever its edges move to. */
export function roughCellRange(text: string, cell: number): TextRange {
  const step = stride(text);
  return {
    start: Math.max(0, Math.round(cell * step) - REACH),
    end: Math.min(
      text.length,
      Math.round((cell + 1) * step) + OVERLAP + 2 * REACH,
    ),
  };
}

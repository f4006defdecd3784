import type { TextRange } from '../../types/document';
import type { Coverage } from '../../types/run';

const MAX_CELLS = 60;

export interface CoverageCell {
  read: boolean;
  cited: boolean;
}

/** One cell for each passage, merged evenly once there are too many to draw. */
export function coverageCells(
  { chunkCount, contextChunkIndexes, contextRanges }: Coverage,
  citations: TextRange[],
): CoverageCell[] {
  // A run that has yet to count its passages gets one empty cell.
  const count = Math.min(chunkCount, MAX_CELLS) || 1;
  const cells = Array.from({ length: count }, () => ({
    read: false,
    cited: false,
  }));
  const read = contextChunkIndexes.map(
    index => cells[Math.floor((index * count) / chunkCount)],
  );
  for (const cell of read) {
    cell.read = true;
  }
  for (const { start } of citations) {
    const sent = contextRanges.findIndex(
      range => range.start <= start && start < range.end,
    );
    if (sent >= 0) {
      read[sent].cited = true;
    }
  }
  return cells;
}

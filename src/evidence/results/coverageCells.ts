import type { TextRange } from '../../types/document';
import type { Coverage } from '../../types/run';

const MAX_CELLS = 60;

export interface CoverageCell {
  /** The share of its passages that were read, from 0 to 1. */
  read: number;
  cited: boolean;
}

/** One cell for each passage, merged evenly once there are too many to draw. */
export function coverageCells(
  { chunkCount, contextChunkIndexes, contextRanges }: Coverage,
  citations: TextRange[],
): CoverageCell[] {
  // A run that has yet to count its passages gets one empty cell.
  const count = Math.min(chunkCount, MAX_CELLS) || 1;
  const cellOf = contextChunkIndexes.map(index =>
    Math.floor((index * count) / chunkCount),
  );
  const readIn = Array<number>(count).fill(0);
  cellOf.forEach(cell => readIn[cell]++);
  const cited = citations.map(
    ({ start }) =>
      cellOf[
        contextRanges.findIndex(sent => sent.start <= start && start < sent.end)
      ],
  );
  const firstPassageOf = (cell: number) =>
    Math.ceil((cell * chunkCount) / count);
  return readIn.map((read, cell) => ({
    read: read && read / (firstPassageOf(cell + 1) - firstPassageOf(cell)),
    cited: cited.includes(cell),
  }));
}

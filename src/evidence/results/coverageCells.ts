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
  const count = Math.min(chunkCount, MAX_CELLS);
  const read = contextChunkIndexes.map(index =>
    Math.floor((index * count) / chunkCount),
  );
  const cited = citations.map(
    ({ start }) =>
      read[
        contextRanges.findIndex(sent => sent.start <= start && start < sent.end)
      ],
  );
  return Array.from({ length: count }, (_, cell) => ({
    read: read.includes(cell),
    cited: cited.includes(cell),
  }));
}

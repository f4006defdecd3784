import { counted, withCommas } from '../../constants/messages/numbers';
import type { Coverage } from '../../types/run';

/** What several runs on one text have read between them, in document order. */
export function mergeCoverage(parts: Coverage[]): Coverage {
  const rangeByIndex = new Map(
    parts.flatMap(({ contextChunkIndexes, contextRanges }) =>
      contextChunkIndexes.map((index, i) => [index, contextRanges[i]] as const),
    ),
  );
  const read = [...rangeByIndex].sort(([a], [b]) => a - b);
  return {
    contextChunkIndexes: read.map(([index]) => index),
    contextRanges: read.map(([, range]) => range),
    // A run that has only just begun has not counted the text yet.
    chunkCount: Math.max(0, ...parts.map(part => part.chunkCount)),
  };
}

export function coverageLabel({ contextRanges, chunkCount }: Coverage): string {
  return `Read ${withCommas(contextRanges.length)} of ${counted(chunkCount, 'passage')}`;
}

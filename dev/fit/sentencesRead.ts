import { sentencesOfChunks } from '../../src/evidence/runs/reading/passages';
import { CHUNKS_A_PASS } from '../../src/evidence/runs/reading/readInPasses';
import { sampleChunks } from '../../src/evidence/sampling/sampleChunks';
import type { SourceText } from '../../src/types/document';

/** Those of the two passes that a slow phone has time for. */
export function sentencesRead(source: SourceText) {
  const count = CHUNKS_A_PASS;
  const alreadyRead = sampleChunks(source, { count });
  const later = sampleChunks(source, { count, alreadyRead }).filter(
    chunk => chunk.section !== 'apparatus',
  );
  return sentencesOfChunks(source, [...alreadyRead, ...later]);
}

import type { SourceText } from '../../types/document';
import type { ModelLimits } from '../../types/model';
import type {
  Coverage,
  RunKind,
  RunOutcome,
  RunProgress,
} from '../../types/run';
import { chunkCount, type Chunk } from '../chunking/chunks';
import type { Task } from './tasks';
import type { TimedModel } from './timedModel';

export interface RunInput {
  kind: RunKind;
  question: string | null;
  source: SourceText;
  /** For "Read more": the summary and its continuations so far. */
  earlier: RunOutcome[];
}

/** What every step of one run works with. */
export interface Job extends RunInput {
  task: Task;
  model: TimedModel;
  limits: ModelLimits;
  onProgress(progress: RunProgress): void;
}

export function coverageOf({ source }: Job, chunks: Chunk[]): Coverage {
  return {
    contextChunkIndexes: chunks.map(chunk => chunk.index),
    contextRanges: chunks.map(({ start, end, page }) => ({ start, end, page })),
    chunkCount: chunkCount(source.text),
  };
}

export function reportStage(
  job: Job,
  stage: RunProgress['stage'],
  chunks: Chunk[],
): void {
  job.onProgress({ stage, coverage: coverageOf(job, chunks) });
}

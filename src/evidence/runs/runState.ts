import type { SourceText } from '../../types/document';
import type { ModelLimits } from '../../types/model';
import type { RunKind, RunOutcome, RunProgress } from '../../types/run';
import { passageCount, type Chunk } from '../chunking/chunks';
import type { TimedModel } from './model/timedModel';
import type { TokenCounter } from './model/tokens';
import type { Task } from './writing/tasks';

export interface RunInput {
  kind: RunKind;
  question: string | null;
  source: SourceText;
  /** For "Read more": the result to go on from. */
  earlier: RunOutcome | null;
}

/** What every step of one run works with. */
export interface RunState extends RunInput {
  task: Task;
  model: TimedModel;
  limits: ModelLimits;
  countTokens: TokenCounter;
  /** Gives the screen a turn, and rejects once the run is over. */
  pause(): Promise<void>;
  /** What the run has if it ends now. */
  outcome(): RunOutcome;
  record(change: Partial<RunOutcome>): void;
  show(stage: RunProgress['stage'], fraction: number): void;
}

/** The share of a run's progress that reading takes. */
export const READING_SHARE = 0.45;

export const NOTHING_READ: RunOutcome = {
  items: [],
  ending: 'complete',
  contextChunkIndexes: [],
  contextRanges: [],
  chunkCount: 0,
};

/** The chunks read last come last, which is where a full list goes on. */
export function recordAsRead(run: RunState, chunks: Chunk[]): void {
  const { contextChunkIndexes, contextRanges } = run.outcome();
  const read = contextRanges
    .map((range, at) => ({ ...range, index: contextChunkIndexes[at] }))
    .filter(({ index }) => !chunks.some(chunk => chunk.index === index))
    .concat(chunks);
  run.record({
    contextChunkIndexes: read.map(({ index }) => index),
    contextRanges: read.map(({ start, end, page }) => ({ start, end, page })),
    // An earlier result may have been cut into more chunks.
    chunkCount: Math.max(passageCount(run.source), read.length),
  });
}

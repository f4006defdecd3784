import type { LocalModel, ModelSupport } from '../../types/model';
import type { RunOutcome, RunProgress } from '../../types/run';
import { passageCount } from '../chunking/chunks';
import { hasCode, startTimedModel, type Clock } from './model/timedModel';
import { createTokenCounter } from './model/tokens';
import { NOTHING_READ, type RunInput, type RunState } from './runState';
import { summarize } from './summarize';
import { writeFromPassages } from './writeFromPassages';
import { TASKS } from './writing/tasks';

export interface RunOptions {
  model: LocalModel;
  support: Pick<ModelSupport, 'limits' | 'countTokens'>;
  clock: Clock;
  signal: AbortSignal;
  pause?(): Promise<void>;
  onProgress?(progress: RunProgress): void;
}

export interface RunResult {
  /** Also after a failure or Stop, it has the claims that were checked. */
  outcome: RunOutcome;
  error?: Error;
}

const usualSteps = (run: RunState) =>
  run.task.readsInPasses ? summarize(run) : writeFromPassages(run);

/** Runs one summary, answer or extraction within the time limit. Never rejects. */
export async function performRun(
  input: RunInput,
  { support, clock, signal, pause, onProgress, ...options }: RunOptions,
  steps = usualSteps,
): Promise<RunResult> {
  const model = startTimedModel(options.model, clock, signal);
  const task = TASKS[input.kind];
  const { items, contextChunkIndexes, contextRanges, chunkCount } =
    input.earlier ?? NOTHING_READ;
  const inherited = task.isList ? items : [];
  let outcome: RunOutcome = {
    items: inherited,
    ending: 'complete',
    contextChunkIndexes,
    contextRanges,
    chunkCount,
  };
  const record = (change: Partial<RunOutcome>) => {
    outcome = { ...outcome, ...change };
  };

  try {
    const limits = await model.untilStopped(support.limits);
    record({ chunkCount: Math.max(chunkCount, passageCount(input.source)) });
    await steps({
      ...input,
      task,
      model,
      limits,
      countTokens: createTokenCounter(text =>
        model.untilStopped(() => support.countTokens(text)),
      ),
      pause: () => model.untilStopped(async () => pause?.()),
      outcome: () => outcome,
      record,
      show(stage, fraction) {
        // Unverified claims stand last, so they wait for the end.
        const cited = outcome.items.filter(claim => claim.supported);
        onProgress?.({
          stage,
          fraction,
          outcome: { ...outcome, items: cited },
        });
      },
    });
    return { outcome };
  } catch (cause) {
    if (outcome.items.every(claim => inherited.includes(claim))) {
      record({ items: [] });
    }
    return hasCode(cause, 'cancelled') && signal.aborted
      ? { outcome: { ...outcome, ending: 'stopped' } }
      : {
          outcome,
          error: cause instanceof Error ? cause : new Error('', { cause }),
        };
  } finally {
    model.release();
  }
}

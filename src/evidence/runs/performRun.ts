import { RUN_TIME_LIMIT_MS } from '../../constants/limits';
import type { RunOutcome, RunProgress } from '../../types/run';
import { checkClaims } from './checkClaims';
import { createChunkChooser } from './chooseChunks';
import { compose } from './compose';
import { coverageOf, reportStage, type RunInput } from './job';
import { repairClaims } from './repair';
import { requestDrafts } from './requestDrafts';
import { TASKS } from './tasks';
import { startTimedModel, type ModelAccess } from './timedModel';

interface RunOptions extends ModelAccess {
  onProgress(progress: RunProgress): void;
  pause?(): Promise<void>;
  timeLimitMs?: number;
}

/** Runs one summary, answer or extraction. Rejects with a `ModelError`. */
export async function performRun(
  input: RunInput,
  options: RunOptions,
): Promise<RunOutcome> {
  const {
    limits,
    onProgress,
    pause,
    timeLimitMs = RUN_TIME_LIMIT_MS,
  } = options;
  const { kind, source, earlier } = input;
  const model = startTimedModel(options, timeLimitMs);
  const task = TASKS[earlier.length > 0 ? 'readMore' : kind];
  const job = { ...input, task, model, limits, onProgress };
  try {
    model.throwIfStopped();
    const choose = await createChunkChooser(input, async () => {
      await pause?.();
      model.throwIfStopped();
    });
    const { context, drafts } = await requestDrafts(job, choose);
    const { chunks } = context;
    reportStage(job, 'checking', chunks);
    const checked = checkClaims(source, chunks, drafts);
    const claims = await repairClaims(job, context, drafts, checked);
    const shown = earlier.flatMap(outcome => outcome.items);
    return {
      ...coverageOf(job, chunks),
      items: compose(claims, task, shown),
      ending: 'complete',
    };
  } finally {
    model.release();
  }
}

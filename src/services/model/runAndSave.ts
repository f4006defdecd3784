import { DOCUMENT_GONE } from '../../constants/messages/general';
import { runFailureMessage } from '../../constants/messages/model';
import type { Clock } from '../../evidence/runs/model/timedModel';
import { performRun } from '../../evidence/runs/performRun';
import { NOTHING_READ } from '../../evidence/runs/runState';
import type { Device } from '../../types/device';
import { ExplainedError } from '../../types/errors';
import type { AiRun, RunProgress } from '../../types/run';
import type { ActiveRun, RunEnd } from '../../types/runner';
import type { DataServices } from '../../types/services';
import { createPause } from '../pacing';

interface RunControls {
  signal: AbortSignal;
  /** Resolves, to what ends the turn, once the model is free. */
  takeTurn(): Promise<() => void>;
  isDiscarded(): boolean;
  onProgress(progress: RunProgress): void;
}

const CLOCK: Clock = {
  nowMs: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

/** Saves the run as pending, again with each claim, and last as done or failed. */
export async function runAndSave(
  device: Device,
  { library, runs }: DataServices,
  { id, request }: ActiveRun,
  { signal, takeTurn, isDiscarded, onProgress }: RunControls,
): Promise<RunEnd> {
  const source = await library.read(request.documentId);
  if (!source) {
    throw new ExplainedError(DOCUMENT_GONE);
  }
  const earlier = (request.continuesRunId ? await runs.list(source.id) : [])
    .filter(run => run.sourceHash === source.textHash)
    .find(run => run.id === request.continuesRunId);
  let pending: AiRun = {
    ...request,
    ...NOTHING_READ,
    id,
    createdAt: device.now().toISOString(),
    sourceHash: source.textHash,
    status: 'pending',
    error: null,
  };
  await runs.save(pending);

  function showAndSave(progress: RunProgress) {
    onProgress(progress);
    if (progress.outcome.items.length > pending.items.length) {
      pending = { ...pending, ...progress.outcome };
      // This only guards against a kill. The last save reports a fault of the disk.
      runs.save(pending).catch(() => {});
    }
  }

  const endTurn = await takeTurn();
  const letSleep = device.keepAwake();
  const { outcome, error } = await performRun(
    { ...request, source, earlier: earlier ?? null },
    {
      model: device.model,
      support: device.modelSupport,
      clock: CLOCK,
      signal,
      pause: createPause(),
      onProgress: showAndSave,
    },
  ).finally(() => {
    letSleep();
    endTurn();
  });

  if (isDiscarded() || (signal.aborted && outcome.items.length === 0)) {
    await runs.remove(source.id, id);
    return { run: null };
  }
  const run: AiRun = {
    ...pending,
    ...outcome,
    status: error ? 'failed' : 'done',
    error: error ? runFailureMessage(error) : null,
  };
  await runs.save(run);
  return { run, error };
}

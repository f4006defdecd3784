import { Mutex } from 'async-mutex';
import { DOCUMENT_GONE } from '../../constants/messages/general';
import { MODEL_ERROR_MESSAGES } from '../../constants/messages/model';
import { resultParts } from '../../evidence/results/selectResult';
import { performRun } from '../../evidence/runs/performRun';
import type { Device } from '../../types/device';
import type { SourceDocument } from '../../types/document';
import { ExplainedError, ModelError } from '../../types/errors';
import type { AiRun, RunRequest } from '../../types/run';
import type { RunControls, Services } from '../../types/appServices';
import type { DataServices } from '../../types/services';
import { createPause } from '../pacing';

export function createRunner(
  device: Device,
  { library, runs }: DataServices,
): Services['generate'] {
  // A phone's model takes one request at a time.
  const modelTurn = new Mutex();

  function pendingRun(request: RunRequest, source: SourceDocument): AiRun {
    return {
      ...request,
      id: device.newId(),
      createdAt: device.now().toISOString(),
      sourceHash: source.textHash,
      status: 'pending',
      error: null,
      items: [],
      contextChunkIndexes: [],
      contextRanges: [],
      chunkCount: 0,
      ending: 'complete',
    };
  }

  async function settle(
    run: AiRun,
    source: SourceDocument,
    controls: RunControls,
  ): Promise<AiRun> {
    try {
      const earlier = run.continuesRunId
        ? resultParts(await runs.list(source.id), run.continuesRunId)
        : [];
      const outcome = await performRun(
        { kind: run.kind, question: run.question, source, earlier },
        {
          ...controls,
          model: device.model,
          limits: await device.modelSupport.limits(),
          now: device.now,
          pause: createPause(),
        },
      );
      return { ...run, ...outcome, status: 'done' };
    } catch (error) {
      const code = error instanceof ModelError ? error.code : 'failed';
      return { ...run, status: 'failed', error: MODEL_ERROR_MESSAGES[code] };
    }
  }

  async function generate(request: RunRequest, controls: RunControls) {
    const source = await library.read(request.documentId);
    if (!source) {
      throw new ExplainedError(DOCUMENT_GONE);
    }
    const pending = pendingRun(request, source);
    await runs.save(pending);
    if (modelTurn.isLocked()) {
      controls.onProgress({ stage: 'waiting', coverage: pending });
    }
    const settled = await modelTurn.runExclusive(() =>
      settle(pending, source, controls),
    );
    await (controls.signal.aborted
      ? runs.remove(source.id, pending.id)
      : runs.save(settled));
  }

  return (request, controls) =>
    new Promise((resolve, reject) => {
      // Cancel answers at once, also for a run that still waits its turn.
      controls.signal.addEventListener('abort', () => resolve());
      generate(request, controls).then(resolve, reject);
    });
}

import { requestOf, selectResult } from '../evidence/results/selectResult';
import type { DocumentInfo } from '../types/document';
import type { AiRun, RunKind, RunRequest } from '../types/run';
import { presentSavedRun } from './resultRoutes';
import { useActiveRun, useStartRun } from './useGeneration';
import { useModelState } from './useModel';
import { useRested } from './useRested';

const DOUBLE_TAP_MS = 500;

export type Result = ReturnType<typeof useResult>;

interface Options {
  source: DocumentInfo;
  runs: AiRun[];
  kind: RunKind;
  chosenRunId?: string;
  /** Called when a question is asked, as its answer takes the chosen one's place at once. */
  onAsk(): void;
}

/** What the panel shows for one kind of run, and the runs that can be started from there. */
export function useResult({ source, runs, kind, chosenRunId, onAsk }: Options) {
  const slot = { documentId: source.id, kind };
  const active = useActiveRun(slot);
  const modelReady = useModelState() === 'available';
  const startRun = useStartRun(presentSavedRun);

  function start(request: Partial<RunRequest> = {}) {
    startRun({ ...slot, question: null, continuesRunId: null, ...request });
    if (request.question) {
      onAsk();
    }
  }

  return {
    ...selectResult(
      runs,
      kind,
      chosenRunId,
      active && {
        ...active.request,
        ...active.outcome,
        id: active.id,
        sourceHash: source.textHash,
        status: 'pending',
      },
    ),
    kind,
    active,
    canStart: modelReady && !active,
    // Stop takes the place of the button that started the run, where a double tap would hit it.
    canStop: useRested(Boolean(active), DOUBLE_TAP_MS) === true,
    start,
    retry: (run: RunRequest) => start(requestOf(run)),
  };
}

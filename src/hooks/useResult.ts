import { useMemo } from 'react';
import { requestOf, selectResult } from '../evidence/results/selectResult';
import type { AiRun, RunKind, RunRequest } from '../types/run';
import { useActiveRun, useStartRun } from './useGeneration';
import { useModelState } from './useModel';

export type Result = ReturnType<typeof useResult>;

interface Options {
  documentId: string;
  runs: AiRun[];
  kind: RunKind;
  chosenRunId?: string;
  /** Called when a new result is on its way to take the chosen one's place. */
  onSuperseded(): void;
}

/** What the panel shows for one kind of run, and the runs that can be started from there. */
export function useResult({
  documentId,
  runs,
  kind,
  chosenRunId,
  onSuperseded,
}: Options) {
  const shown = useMemo(
    () => selectResult(runs, kind, chosenRunId),
    [runs, kind, chosenRunId],
  );
  const active = useActiveRun({ documentId, kind });
  const modelReady = useModelState() === 'available';
  const startRun = useStartRun();

  function start(request: Partial<RunRequest> = {}) {
    startRun({
      documentId,
      kind,
      question: null,
      continuesRunId: null,
      ...request,
    });
    if (!request.continuesRunId) {
      onSuperseded();
    }
  }

  return {
    ...shown,
    kind,
    active,
    /** Whether the run under way, or else the failed one, is a "Read more". */
    continuing: Boolean((active?.request ?? shown.failed)?.continuesRunId),
    canStart: modelReady && !active,
    start,
    retry: (run: AiRun) => start(requestOf(run)),
  };
}

import type { AiRun, RunKind, RunRequest } from '../../types/run';

export interface ShownResult {
  /** A finished run followed by its "Read more" runs. Empty when there is none. */
  parts: AiRun[];
  /** The last attempt, where it failed. */
  failed: AiRun | null;
}

/** `runs` is newest first, here and below. */
export function resultParts(runs: AiRun[], runId: string): AiRun[] {
  const done = runs.filter(run => run.status === 'done');
  return [
    ...done.filter(run => run.id === runId),
    ...done.filter(run => run.continuesRunId === runId).reverse(),
  ];
}

/** The runs that stand by themselves: over, and not part of another. */
export function savedResults(runs: AiRun[]): AiRun[] {
  return runs.filter(run => run.status !== 'pending' && !run.continuesRunId);
}

/** The chosen run of a kind, else the newest. A failure leaves the result before it in view. */
export function selectResult(
  runs: AiRun[],
  kind: RunKind,
  chosenId?: string,
): ShownResult {
  const attempts = savedResults(runs).filter(run => run.kind === kind);
  const chosenAt = attempts.findIndex(run => run.id === chosenId);
  const upToChosen = attempts.slice(Math.max(chosenAt, 0));
  const [attempt] = upToChosen;
  if (!attempt) {
    return { parts: [], failed: null };
  }
  const shown = upToChosen.find(
    run => run.status === 'done' && run.question === attempt.question,
  );
  const last = runs.find(
    run => run === attempt || run.continuesRunId === shown?.id,
  );
  return {
    parts: shown ? resultParts(runs, shown.id) : [],
    failed: last?.status === 'failed' ? last : null,
  };
}

/** What to ask for to make the same run again. */
export function requestOf(run: AiRun): RunRequest {
  const { documentId, kind, question, continuesRunId } = run;
  return { documentId, kind, question, continuesRunId };
}

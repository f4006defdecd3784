import type { AiRun, ExtractKind, RunKind, RunRequest } from '../../types/run';

/** A saved run, or with the status `pending` the one that is arriving. */
export type ShownRun = Omit<AiRun, 'createdAt' | 'error'>;

interface Arrangement {
  shown: ShownRun | null;
  /** Unfinished, and drawn under the result that it was to replace. */
  successor: ShownRun | null;
}

export interface SelectedResult extends Arrangement {
  /** The last attempt, where it failed. */
  failed: AiRun | null;
}

export const isList = (kind: RunKind): kind is ExtractKind =>
  kind !== 'summary' && kind !== 'answer';

/** `runs` is newest first, here and below. */
export function savedResults(runs: AiRun[]): AiRun[] {
  return runs.filter(run => run.status !== 'pending');
}

function predecessorOf(run: ShownRun, older: AiRun[]): AiRun | null {
  const alike = older.filter(({ question }) => question === run.question);
  return (
    alike.find(({ id }) => id === run.continuesRunId) ??
    alike.find(({ status, items }) => status === 'done' && items.length > 0) ??
    alike.find(({ items }) => items.length > 0) ??
    null
  );
}

/** A result stays in sight until its successor is whole. */
function arrange(unfinished: ShownRun, earlier: AiRun | null): Arrangement {
  if (isList(unfinished.kind) && unfinished.continuesRunId === earlier?.id) {
    // A list that grows holds the earlier one, from the moment that its run begins.
    const begun = unfinished.chunkCount > 0;
    return { shown: begun ? unfinished : earlier, successor: null };
  }
  return earlier?.items.length
    ? { shown: earlier, successor: unfinished }
    : { shown: unfinished, successor: null };
}

/** What the panel shows of one kind: the chosen run, else the newest. */
export function selectResult(
  runs: AiRun[],
  kind: RunKind,
  chosenId?: string,
  arriving: ShownRun | null = null,
): SelectedResult {
  const saved = savedResults(runs).filter(
    run => run.kind === kind && run.id !== arriving?.id,
  );
  const chosen = saved.find(run => run.id === chosenId);
  if (arriving) {
    const earlier = chosen ?? predecessorOf(arriving, saved);
    return { ...arrange(arriving, earlier), failed: null };
  }
  const attempt = chosen ?? saved.at(0) ?? null;
  if (attempt?.status !== 'failed') {
    return { shown: attempt, successor: null, failed: null };
  }
  const earlier = predecessorOf(
    attempt,
    saved.slice(saved.indexOf(attempt) + 1),
  );
  return attempt.items.length > 0
    ? { ...arrange(attempt, chosen ? null : earlier), failed: attempt }
    : { shown: earlier, successor: null, failed: attempt };
}

/** The same for a list and all that Read more has made of it, so that it keeps its place on screen. */
export function identityOf(run: ShownRun, runs: AiRun[]): string {
  const earlier = runs.find(({ id }) => id === run.continuesRunId);
  return earlier && isList(run.kind) ? identityOf(earlier, runs) : run.id;
}

/** A list can hold more than one reply has room for, even when every passage has been read. */
export function hasMoreToRead(run: ShownRun): boolean {
  const unread = run.contextChunkIndexes.length < run.chunkCount;
  return (
    run.status === 'done' &&
    run.kind !== 'answer' &&
    (unread || (isList(run.kind) && run.ending !== 'complete'))
  );
}

/** What to ask for to make the same run again. */
export function requestOf(run: RunRequest): RunRequest {
  const { documentId, kind, question, continuesRunId } = run;
  return { documentId, kind, question, continuesRunId };
}

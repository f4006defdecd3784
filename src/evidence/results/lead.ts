import type { AiRun, Claim } from '../../types/run';

/** A summary's first claim in view. An unverified claim never leads. */
export function leadOf({
  kind,
  items,
}: Pick<AiRun, 'kind' | 'items'>): Claim | null {
  const first = items.find(claim => claim.supported && !claim.leftOut);
  return kind === 'summary' && first ? first : null;
}

/**
 * What a Library row says of a text, from its runs, newest first. An older
 * summary never stands in, as it could bring back a claim that was left out.
 */
export function libraryLead(runs: AiRun[], textHash: string): string | null {
  const summary = runs.find(
    run =>
      run.kind === 'summary' &&
      run.status === 'done' &&
      run.sourceHash === textHash &&
      run.items.some(claim => claim.supported),
  );
  return (summary && leadOf(summary)?.text) ?? null;
}

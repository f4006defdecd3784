import type { AiRun, Claim } from '../../types/run';

/** Only a first summary has a lead, and an unverified claim never leads. */
export function leadOf(
  run: Pick<AiRun, 'kind' | 'continuesRunId' | 'items'>,
): Claim | null {
  const [first] = run.items;
  const opensSummary = run.kind === 'summary' && run.continuesRunId === null;
  return opensSummary && first?.supported ? first : null;
}

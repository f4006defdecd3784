import type { Claim } from '../../types/run';
import { repeats } from './repeats';
import type { Task } from './tasks';
import { countWords } from './wording';

/** Takes claims most important first, and gives those that fit in the order shown. */
export function compose(
  claims: Claim[],
  task: Task,
  earlier: Claim[],
): Claim[] {
  const citedFirst = [
    ...claims.filter(claim => claim.supported),
    ...claims.filter(claim => !claim.supported),
  ];
  const kept: Claim[] = [];
  let wordsLeft = task.maxWords;
  for (const claim of citedFirst) {
    const words = countWords(claim.text);
    const fits = kept.length < task.maxClaims && words <= wordsLeft;
    if (fits && ![...earlier, ...kept].some(other => repeats(claim, other))) {
      kept.push(claim);
      wordsLeft -= words;
    }
  }
  const cited = kept.filter(claim => claim.supported);
  const lead = cited.splice(0, task.hasLead ? 1 : 0);
  return [
    ...lead,
    ...cited.sort((a, b) => a.citations[0].start - b.citations[0].start),
    ...kept.filter(claim => !claim.supported),
  ];
}

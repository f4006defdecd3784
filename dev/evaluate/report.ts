import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Claim } from '../../src/types/run';
import { citedSentence, entailedClaims } from './entailment';
import { measure, type Result } from './measures';

export interface Trial {
  name: string;
  results: Result[];
}

function transcript(results: Result[], entailed: Set<Claim>): string {
  const describe = (claim: Claim) =>
    claim.supported
      ? `- ${claim.text}\n  [${entailed.has(claim) ? 'entailed' : 'not entailed'}] ${citedSentence(claim)}`
      : `- ${claim.text}\n  [unverified]`;
  return results
    .map(({ document, items }) =>
      [document.id, ...items.map(describe)].join('\n'),
    )
    .join('\n\n');
}

/** Prints each trial's figures, and writes out its summaries to be read. */
export function report(trials: Trial[], dir: string): void {
  const entailed = entailedClaims(
    trials.flatMap(trial => trial.results).flatMap(result => result.items),
  );
  for (const { name, results } of trials) {
    const path = join(dir, `${name}.txt`);
    writeFileSync(path, transcript(results, entailed));
    console.log(`\n${name} (its summaries are in ${path})`);
    console.table(measure(results, entailed));
  }
}

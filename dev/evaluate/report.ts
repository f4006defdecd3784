import { writeFileSync } from 'node:fs';
import type { Claim } from '../../src/types/run';
import { citedSentences, entailedClaims } from './entailment';
import { claimTable, isCopy, rougeTable, type Result } from './measures';

function describe(claim: Claim, entailed: Set<Claim> | null): string {
  const text = claim.term ? `${claim.term} — ${claim.text}` : claim.text;
  if (!claim.supported || claim.wording === 'document') {
    return `- [${claim.supported ? 'document' : 'unverified'}] ${text}`;
  }
  const verdict = entailed?.has(claim) === false ? 'not entailed' : 'model';
  const from = isCopy(claim) ? '' : `\n    from: ${citedSentences(claim)}`;
  return `- [${verdict}] ${text}${from}`;
}

function transcript(result: Result, entailed: Set<Claim> | null): string {
  const { document, outcome, seconds, error } = result;
  const read = `${outcome.contextRanges.length} of ${outcome.chunkCount}`;
  const ending = error?.message ?? outcome.ending;
  return [
    `${document.id}: read ${read} in ${seconds.toFixed(0)} s, ${ending}`,
    ...outcome.items.map(claim => describe(claim, entailed)),
  ].join('\n');
}

/** Prints the results and their figures, and keeps them with the model's replies in `path`. */
export function report(results: Result[], path: string, judge: boolean): void {
  const entailed = judge
    ? entailedClaims(results.flatMap(({ outcome }) => outcome.items))
    : null;
  results.forEach(result => console.log(`${transcript(result, entailed)}\n`));
  console.table(claimTable(results, entailed));
  if (results.some(({ document }) => document.references.length > 0)) {
    console.table(rougeTable(results));
  }
  const kept = results.map(it => ({ ...it, document: it.document.id }));
  writeFileSync(path, JSON.stringify(kept, null, 1));
}

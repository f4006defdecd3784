import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { z } from 'zod';
import { shownText } from '../../src/document/snippets';
import type { Claim } from '../../src/types/run';

export function citedSentences({ citations }: Claim): string {
  return citations.map(shownText).join(' ');
}

/** The claims that follow from their cited sentence, in the view of an entailment model. */
export function entailedClaims(claims: Claim[]): Set<Claim> {
  const cited = claims.filter(it => it.supported && it.wording === 'model');
  const output = execFileSync('python3', [join(__dirname, 'entailment.py')], {
    input: JSON.stringify(
      cited.map(claim => [citedSentences(claim), claim.text]),
    ),
    encoding: 'utf8',
  });
  const verdicts = z.array(z.boolean()).parse(JSON.parse(output));
  return new Set(cited.filter((_, index) => verdicts[index]));
}

import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { z } from 'zod';
import type { Claim } from '../../src/types/run';

export function citedSentence({ citations }: Claim): string {
  return citations
    .map(({ before, excerpt, after }) => before + excerpt + after)
    .join(' ')
    .replace(/-\n(?=[a-z])/g, '')
    .replace(/\s+/g, ' ');
}

/** The claims that follow from their cited sentence, in the view of an entailment model. */
export function entailedClaims(claims: Claim[]): Set<Claim> {
  const cited = claims.filter(claim => claim.supported);
  const output = execFileSync('python3', [join(__dirname, 'entailment.py')], {
    input: JSON.stringify(
      cited.map(claim => [citedSentence(claim), claim.text]),
    ),
    encoding: 'utf8',
  });
  const verdicts = z.array(z.boolean()).parse(JSON.parse(output));
  return new Set(cited.filter((_, index) => verdicts[index]));
}

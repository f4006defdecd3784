import type { Claim } from '../../types/run';
import { keyTerms, sharedShare } from './wording';

const REPEAT_SHARE = 0.8;
const REPEAT_SHARE_ON_ONE_QUOTE = 0.5;
const NAME_OR_FIGURE = /[\p{Lu}\p{N}][\p{L}\p{N}]*/gu;
const NEGATION = /\b(?:no|not|never)\b|n['’]t\b/i;

function quoteSameWords(
  { citations: [a] }: Claim,
  { citations: [b] }: Claim,
): boolean {
  return (
    a !== undefined && b !== undefined && a.start < b.end && b.start < a.end
  );
}

/** Another name, another figure or a "not" makes a new claim of the same words. */
function differsInFact(claim: string, earlier: string): boolean {
  const known = keyTerms(earlier);
  const specifics = keyTerms(claim.match(NAME_OR_FIGURE)?.join(' ') ?? '');
  return (
    [...specifics].some(term => !known.has(term)) ||
    NEGATION.test(claim) !== NEGATION.test(earlier)
  );
}

/** Whether the claim adds nothing to an earlier one. */
export function repeats(claim: Claim, earlier: Claim): boolean {
  if (claim.supported && !earlier.supported) {
    return false;
  }
  const share = sharedShare(keyTerms(claim.text), keyTerms(earlier.text));
  const limit = quoteSameWords(claim, earlier)
    ? REPEAT_SHARE_ON_ONE_QUOTE
    : REPEAT_SHARE;
  return (
    claim.text === earlier.text ||
    (share >= limit && !differsInFact(claim.text, earlier.text))
  );
}

import type { Claim } from '../../../types/run';
import type { Given } from '../checking/checkClaim';
import { withClaim, wordsIn } from '../checking/claimList';
import {
  definedTerm,
  headingAbove,
  unnamedSpeaker,
} from '../checking/entryTerm';
import { READING_SHARE, type RunState } from '../runState';
import { entriesAskedFor } from './writingPrompt';

function termFor({ kind, source }: RunState, given: Given, claim: Claim) {
  if (kind === 'glossary') {
    return definedTerm(source, given, claim);
  }
  return kind === 'outline'
    ? headingAbove(source, given, claim)
    : unnamedSpeaker(source, claim);
}

/** Adds claims on the given sentences to the run's result, and shows each. */
export function createClaimCollector(run: RunState, given: Given) {
  const count = entriesAskedFor(run, given.sentences);
  const inherited = run.outcome().items;
  const words = run.task.words?.most ?? Infinity;
  const room = { claims: inherited.length + run.task.mostClaims, words };
  const cited = () =>
    run.outcome().items.filter(it => it.supported && !inherited.includes(it));
  const fullness = () =>
    Math.max(cited().length / count, wordsIn(cited()) / words);
  return {
    isFull: () => fullness() >= 1,
    add(claim: Claim): void {
      const entry = { ...claim, term: termFor(run, given, claim) };
      run.record({ items: withClaim(run.outcome().items, entry, room) });
      run.show('writing', READING_SHARE + (1 - READING_SHARE) * fullness());
    },
  };
}

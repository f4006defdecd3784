import { ModelError } from '../../../types/errors';
import type { Claim, Ending } from '../../../types/run';
import {
  checkClaim,
  unverifiedClaim,
  type Given,
} from '../checking/checkClaim';
import { FEWEST_CLAIMS, withClaim, wordsIn } from '../checking/claimList';
import {
  definedTerm,
  headingAbove,
  unnamedSpeaker,
} from '../checking/entryTerm';
import { PLANNED_MS } from '../model/pace';
import { statementsAmong } from '../reading/sentenceList';
import { READING_SHARE, type RunState } from '../runState';
import { meaningOfProse } from './proseReply';
import { breaksOff, readReply, type Draft } from './readReply';
import { echoesExample, entriesAskedFor } from './writingPrompt';

/** The next claim may take this many times as long as those so far. */
const LONG_CLAIM = 1.3;

interface Writing extends Given {
  prompt: string;
  /** Called as soon as the model has answered. */
  onAnswer?(): void;
}

function claimFrom({ kind, source }: RunState, given: Given, draft: Draft) {
  const claim = checkClaim(source, given, draft);
  if (kind === 'glossary') {
    return { ...claim, term: definedTerm(source, given, claim, draft.term) };
  }
  return kind === 'outline'
    ? { ...claim, term: headingAbove(source, given, claim) }
    : { ...claim, term: unnamedSpeaker(source, claim) };
}

/** Adds up to `count` claims to the run's result, and shows each. */
export function createClaimCollector(run: RunState, count: number) {
  const inherited = run.outcome().items;
  const words = run.task.words?.most ?? Infinity;
  const room = { claims: inherited.length + count, words };
  const cited = () =>
    run.outcome().items.filter(it => it.supported && !inherited.includes(it));
  const fullness = () =>
    Math.max(cited().length / count, wordsIn(cited()) / words);
  const startedAt = run.model.elapsedMs();
  let offered = 0;
  let isOutOfTime = false;
  return {
    /** A summary that has its lead and three claims is whole, so it does not risk the time limit for one more. */
    isFull: () =>
      fullness() >= 1 ||
      (isOutOfTime && !run.task.isList && cited().length >= FEWEST_CLAIMS),
    add(claim: Claim): void {
      const nowMs = run.model.elapsedMs();
      isOutOfTime =
        nowMs + (LONG_CLAIM * (nowMs - startedAt)) / ++offered > PLANNED_MS;
      run.record({ items: withClaim(run.outcome().items, claim, room) });
      run.show('writing', READING_SHARE + (1 - READING_SHARE) * fullness());
    },
  };
}

/** Has the model write, and checks each claim as it closes. */
export async function writeClaims(
  run: RunState,
  { prompt, onAnswer, ...given }: Writing,
): Promise<Ending> {
  const count = entriesAskedFor(run, given.sentences);
  const claims = createClaimCollector(run, count);
  let written = 0;
  let closedUpTo = -1;

  const reply = await run.model.ask(prompt, {
    replyTokens: run.limits.replyTokens,
    isEnough(soFar) {
      if (soFar.lastIndexOf('}') > closedUpTo) {
        closedUpTo = soFar.lastIndexOf('}');
        for (const draft of readReply(soFar).slice(written)) {
          if (written++ === 0) {
            onAnswer?.();
          }
          if (!claims.isFull() && !echoesExample(draft)) {
            claims.add(claimFrom(run, given, draft));
          }
        }
      }
      return claims.isFull();
    },
  });

  if (written === 0) {
    const meaning = meaningOfProse(reply, run.kind === 'answer');
    const isResult =
      meaning === 'answer' ||
      (meaning === 'nothingFound' && run.kind !== 'summary');
    if (!isResult) {
      throw new ModelError(meaning === 'declined' ? 'declined' : 'failed');
    }
    onAnswer?.();
    if (meaning === 'answer') {
      claims.add(unverifiedClaim(reply.replace(/\s+/g, ' ').trim()));
    }
  }
  if (!claims.isFull() && breaksOff(reply)) {
    return 'cutOff';
  }
  const hasMore =
    written >= count && statementsAmong(given.sentences).length > count;
  return run.task.isList && hasMore ? 'capped' : 'complete';
}

import { ModelError } from '../../../types/errors';
import type { Ending } from '../../../types/run';
import {
  checkClaim,
  unverifiedClaim,
  type Given,
} from '../checking/checkClaim';
import { statementsAmong } from '../reading/sentenceList';
import type { RunState } from '../runState';
import { createClaimCollector } from './claimCollector';
import { meaningOfProse } from './proseReply';
import { breaksOff, readReply } from './readReply';
import { echoesExample, entriesAskedFor } from './writingPrompt';

interface Writing extends Given {
  prompt: string;
  /** Called as soon as the model has answered. */
  onAnswer?(): void;
  /** Called when a claim has been checked. */
  onClaim?(): void;
  /** True ends the reply where it is. */
  mustEnd?(): boolean;
}

/** Has the model write, and checks each claim as it closes. */
export async function writeClaims(
  run: RunState,
  { prompt, onAnswer, onClaim, mustEnd = () => false, ...given }: Writing,
): Promise<Ending> {
  const count = entriesAskedFor(run, given.sentences);
  const claims = createClaimCollector(run, given);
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
          if (claims.isFull()) {
            continue;
          }
          const claim = checkClaim(run.source, given, draft);
          if (claim.supported || !echoesExample(draft)) {
            claims.add({ ...claim, term: draft.term });
            onClaim?.();
          }
        }
      }
      return claims.isFull() || mustEnd();
    },
  });

  if (mustEnd()) {
    return 'cutOff';
  }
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

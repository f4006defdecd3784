import { mergeRanges, overlaps } from '../../document/ranges';
import { inDocumentsWords } from './checking/checkClaim';
import { FEWEST_CLAIMS } from './choosing/chooseSentences';
import type { Statement } from './choosing/statements';
import { PLANNED_MS } from './model/pace';
import { hasCode } from './model/timedModel';
import { READING_SHARE, type RunState } from './runState';
import { createClaimCollector } from './writing/claimCollector';
import { writeClaims } from './writing/writeClaims';
import { writingPrompt } from './writing/writingPrompt';

/** A reply comes in pieces, and can be ended only as one arrives. */
const LAST_PIECE_MS = 500;

/**
 * Has the model word the chosen sentences. Those that it has no time or quota for
 * stand in the document's words. So do those missing from a summary that it leaves unfinished.
 */
export async function writeFromSentences(
  run: RunState,
  sentences: Statement[],
): Promise<void> {
  if (sentences.length === 0) {
    return;
  }
  const { isList } = run.task;
  const given = { sentences, ranges: mergeRanges(run.outcome().contextRanges) };
  const claims = createClaimCollector(run, given);
  const cited = () => run.outcome().items.filter(claim => claim.supported);
  const quote = (sentence: Statement) =>
    claims.add(inDocumentsWords(run.source, [sentence]));
  const isLate = () => run.model.elapsedMs() > PLANNED_MS - LAST_PIECE_MS;

  run.show('writing', READING_SHARE);
  try {
    const ending = await writeClaims(run, {
      ...given,
      prompt: writingPrompt(run, sentences),
      mustEnd: isLate,
      onClaim() {
        // Or else the second claim would lead in place of an unverified first.
        if (!isList && cited().length === 0) {
          quote(sentences[0]);
        }
      },
    });
    const isWhole = ending === 'complete' && cited().length >= FEWEST_CLAIMS;
    if (isList ? !isLate() : isWhole) {
      run.record({ ending });
      return;
    }
  } catch (error) {
    if (!hasCode(error, 'busy')) {
      throw error;
    }
  }
  const ranges = cited().flatMap(claim => claim.citations);
  for (const sentence of sentences) {
    if (!claims.isFull() && !ranges.some(it => overlaps(it, sentence))) {
      quote(sentence);
    }
  }
}

import { ModelError } from '../../../types/errors';
import type { Sentence } from '../../../types/reading';
import { createPace, type RequestSize } from '../model/pace';
import { hasCode } from '../model/timedModel';
import { recordAsRead, type RunState } from '../runState';
import { READING_SHARE } from '../writing/writeClaims';
import { createChunkChooser } from './chooseChunks';
import { fitPassages, SHRINK_AFTER_OVERFLOW } from './passages';
import { point, pointingPrompt, pointingTokens } from './pointing';

/** Android refuses an app that makes many requests in a row. */
const MOST_PASSES = 7;
const CHUNKS_A_PASS = 8;
const PICKS_A_PASS = 5;
/** A pass with time for fewer tokens is not worth its instructions. */
const SHORTEST_PASS = 800;

/**
 * Has the model read evenly spread chunks while there is time beside `writing`.
 * Gives the sentences that it pointed at in each pass.
 */
export async function readInPasses(
  run: RunState,
  writing: RequestSize,
): Promise<Sentence[][]> {
  const take = await createChunkChooser(run);
  const pace = createPace(writing);
  const replyTokens = pointingTokens(PICKS_A_PASS);
  const picks: Sentence[][] = [];
  let window = run.limits.contextTokens - run.limits.replyTokens;

  for (let pass = 1; pass <= MOST_PASSES; pass++) {
    const startedAt = run.model.elapsedMs();
    const affordable = pace.affordableTokens(startedAt, replyTokens);
    if (picks.length > 0 && affordable < SHORTEST_PASS) {
      break;
    }
    const { chunks, sentences, tokens } = await fitPassages(run, {
      take,
      count: CHUNKS_A_PASS,
      budget: Math.min(window, affordable),
      promptFor: all => pointingPrompt(all, PICKS_A_PASS),
    });
    if (chunks.length === 0) {
      break;
    }
    try {
      picks.push(await point(run, sentences, PICKS_A_PASS));
      pace.measure(
        { promptTokens: tokens, replyTokens },
        run.model.elapsedMs() - startedAt,
      );
      recordAsRead(run, chunks);
      run.show('reading', READING_SHARE * (1 - 0.6 ** picks.length));
    } catch (error) {
      if (hasCode(error, 'overflow') && chunks.length > 1) {
        window = tokens * SHRINK_AFTER_OVERFLOW;
      } else if (picks.length > 0 && error instanceof ModelError) {
        // What has been read is enough to write from. A run that is over ends at its next step.
        break;
      } else {
        throw error;
      }
    }
  }
  return picks;
}

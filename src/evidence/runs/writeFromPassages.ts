import { mergeRanges } from '../../document/ranges';
import { hasCode } from './model/timedModel';
import { createChunkChooser } from './reading/chooseChunks';
import {
  fitPassages,
  notCitedBefore,
  SHRINK_AFTER_OVERFLOW,
} from './reading/passages';
import { READING_SHARE, recordAsRead, type RunState } from './runState';
import { writeClaims } from './writing/writeClaims';
import { writingPrompt } from './writing/writingPrompt';

/** More than fit a phone's window. */
const MOST_CHUNKS = 14;

/** One request, in which the model reads as many chunks as it can take and writes from them. */
export async function writeFromPassages(run: RunState): Promise<void> {
  const take = await createChunkChooser(run);

  async function writeWithin(budget: number): Promise<void> {
    const { chunks, sentences, prompt, tokens } = await fitPassages(run, {
      take,
      count: MOST_CHUNKS,
      budget,
      promptFor: all => writingPrompt(run, notCitedBefore(run, all)),
    });
    const sent = notCitedBefore(run, sentences);
    if (sent.length === 0) {
      return;
    }
    run.show('reading', READING_SHARE / 2);
    try {
      const ending = await writeClaims(run, {
        prompt,
        sentences: sent,
        ranges: mergeRanges(chunks),
        onAnswer: () => recordAsRead(run, chunks),
      });
      run.record({ ending });
    } catch (error) {
      if (!hasCode(error, 'overflow') || chunks.length === 1) {
        throw error;
      }
      await writeWithin(tokens * SHRINK_AFTER_OVERFLOW);
    }
  }

  await writeWithin(run.limits.contextTokens - run.limits.replyTokens);
}

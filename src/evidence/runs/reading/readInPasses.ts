import { ModelError } from '../../../types/errors';
import type { Sentence } from '../../../types/reading';
import { createPace } from '../model/pace';
import { hasCode } from '../model/timedModel';
import { READING_SHARE, recordAsRead, type RunState } from '../runState';
import { createChunkChooser } from './chooseChunks';
import { fitPassages, inOrder, SHRINK_AFTER_OVERFLOW } from './passages';

/** What the model is asked about the sentences of one pass. */
export interface Pass<Answer> {
  replyTokens: number;
  promptFor(sentences: Sentence[]): string;
  isEnough(soFar: string): boolean;
  /** Throws a `ModelError` for a reply that is no answer. */
  read(reply: string, sentences: Sentence[]): Answer;
}

/** What writing about 120 words takes, with their quotes. */
const WRITING = { promptTokens: 700, replyTokens: 290 };
/** Android refuses an app that makes many requests in a row. */
const MOST_PASSES = 8;
export const CHUNKS_A_PASS = 12;
/** Beyond this a fast phone would keep the user waiting for little gain. */
const CHUNKS_A_RUN = 56;
/** A pass with time for fewer tokens is not worth its reply. */
const SHORTEST_PASS = 1000;

/** Has the model read evenly spread chunks for as long as leaves time to write. */
export async function readInPasses<Answer>(run: RunState, pass: Pass<Answer>) {
  const { replyTokens, promptFor } = pass;
  const take = await createChunkChooser(run);
  const pace = createPace(WRITING);
  const answers: Answer[] = [];
  const read: Sentence[] = [];
  let chunksLeft = CHUNKS_A_RUN;
  let room = run.limits.contextTokens - 3 * replyTokens;

  run.show('reading', 0);
  for (let tries = 0; tries < MOST_PASSES && chunksLeft > 0; tries++) {
    const startedAt = run.model.elapsedMs();
    const affordable = pace.affordableTokens(startedAt, replyTokens);
    if (answers.length > 0 && affordable < SHORTEST_PASS) {
      break;
    }
    const { chunks, sentences, prompt, tokens } = await fitPassages(run, {
      take,
      promptFor,
      count: Math.min(CHUNKS_A_PASS, chunksLeft),
      budget: Math.min(room, affordable),
    });
    if (chunks.length === 0) {
      break;
    }
    try {
      const reply = await run.model.ask(prompt, pass);
      answers.push(pass.read(reply, sentences));
      const written = (await run.countTokens(prompt + reply)) - tokens;
      pace.measure(
        { promptTokens: tokens, replyTokens: Math.max(0, written) },
        run.model.elapsedMs() - startedAt,
      );
    } catch (error) {
      if (hasCode(error, 'overflow') && chunks.length > 1) {
        room = tokens * SHRINK_AFTER_OVERFLOW;
        continue;
      }
      // What has been read is enough to write from. A run that is over ends at the pause below.
      if (answers.length > 0 && error instanceof ModelError) {
        break;
      }
      throw error;
    }
    read.push(...sentences);
    chunksLeft -= chunks.length;
    recordAsRead(run, chunks);
    run.show('reading', READING_SHARE * (1 - 0.5 ** answers.length));
  }
  await run.pause();
  return { answers, sentences: inOrder(read) };
}

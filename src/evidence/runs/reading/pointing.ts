import { ModelError } from '../../../types/errors';
import type { Sentence } from '../../../types/reading';
import type { RunState } from '../runState';
import { meaningOfProse } from '../writing/proseReply';
import { numberedAmong, sentenceList } from './sentenceList';

/** A number, a comma and a space for each sentence, and some to spare. */
export const pointingTokens = (count: number) => 3 * count + 4;

export const pointingRequest = (count: number) =>
  `Which ${count} sentences would make the best summary of the whole document? Choose those that state its main point and its most important results, decisions or events. Reply with only their numbers, the most important first, as a JSON list.`;

export function pointingPrompt(sentences: Sentence[], count: number): string {
  return `${sentenceList(sentences)}\n\n${pointingRequest(count)}`;
}

function pointedAt(reply: string, numbered: Sentence[]): Sentence[] {
  const numbers = new Set(reply.match(/\d+/g));
  return [...numbers].flatMap(number => numbered[Number(number) - 1] ?? []);
}

/** The sentences that the model finds most important, the most important first. */
export async function point(
  run: RunState,
  sentences: Sentence[],
  count: number,
): Promise<Sentence[]> {
  const numbered = numberedAmong(sentences);
  const reply = await run.model.ask(pointingPrompt(sentences, count), {
    replyTokens: 2 * pointingTokens(count),
    // A number at the very end may have more digits to come.
    isEnough: soFar =>
      pointedAt(soFar.replace(/\d+$/, ''), numbered).length >= count,
  });
  const chosen = pointedAt(reply, numbered).slice(0, count);
  if (chosen.length === 0) {
    const isRefusal = meaningOfProse(reply, false) === 'declined';
    throw new ModelError(isRefusal ? 'declined' : 'failed');
  }
  return chosen;
}

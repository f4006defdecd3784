import type { RunKind } from '../../../types/run';

export interface Task {
  /** What to ask for, given the number of entries that there is room for. */
  request(count: number): string;
  /** Invites an empty reply. It ends the prompt, or the model lists something regardless. */
  ifNone?: string;
  mostClaims: number;
  /** Sentences are chosen until they have the first, and the claims never pass the second. */
  words?: { enough: number; most: number };
  /** The model first takes notes, and then writes from the sentences chosen by them. */
  readsInPasses?: boolean;
  /** "Read more" adds to a list, and writes a summary anew. */
  isList?: boolean;
  /** Every entry is wanted, and not only the best, so a full list goes on in the same passages. */
  wantsAll?: boolean;
}

const LIST = { mostClaims: 8, isList: true };
const shortenEach = (count: number) =>
  `Shorten each of the ${count} sentences.`;

export const TASKS: Record<RunKind, Task> = {
  summary: {
    request: shortenEach,
    mostClaims: 7,
    words: { enough: 108, most: 150 },
    readsInPasses: true,
  },
  keyPoints: { ...LIST, request: shortenEach, readsInPasses: true },
  answer: {
    request: count =>
      `Find the sentences that answer the question, at most ${count}, the most direct answer first.`,
    ifNone:
      'Leave out any sentence that does not answer the question. If none gives the answer, reply with only: None',
    mostClaims: 3,
  },
  actionItems: {
    ...LIST,
    request: count =>
      `Find the sentences that state action items, at most ${count}: tasks that someone is to do in the future.`,
    ifNone:
      'A past event is not a task. If no sentence assigns a task, reply with only: None',
    wantsAll: true,
  },
  outline: { ...LIST, request: shortenEach, readsInPasses: true },
  glossary: {
    ...LIST,
    request: count =>
      `Make a glossary of up to ${count} different technical terms that the sentences define. For each term, extract the verbatim quote that defines it.`,
    ifNone: 'If no term is defined, reply with only: None',
    wantsAll: true,
  },
};

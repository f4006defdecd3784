import type { RunKind } from '../../types/run';

/** A kind of run, or the continuation of a summary. */
export type TaskName = RunKind | 'readMore';

export interface Task {
  /** What to ask for, given the number of entries that there is room for. */
  request(count: number): string;
  /** What each entry's claim should be. */
  claim: string;
  /** Written before the quote to steer its choice, and not read. */
  firstField?: Record<string, string>;
  /** Invites an empty reply. It ends the prompt, or the model lists something regardless. */
  ifNone?: string;
  /** Whether scraps such as "Yeah, okay" may be left out of sampled passages. */
  skipsScraps?: boolean;
  maxClaims: number;
  maxWords: number;
  /** The most important claim stays on top while the rest take document order. */
  hasLead: boolean;
  /** Whether finding nothing is a result or a failure. */
  mayBeEmpty: boolean;
}

const STATEMENT =
  'that sentence restated as a clear third-person statement of up to 20 words';
const SUMMARY_WORDS = 150;
const EXTRACTION = {
  maxClaims: 8,
  maxWords: Infinity,
  hasLead: false,
  mayBeEmpty: true,
};

/** Each asks to extract: told to summarize, a small model writes its own quotes. */
export const TASKS: Record<TaskName, Task> = {
  summary: {
    request: count =>
      `Extract ${count} different verbatim quotes from the passages: the sentences that state the document's main point and its most important results, decisions or events. Put the main point first, and spread the rest over the passages.`,
    claim: STATEMENT,
    skipsScraps: true,
    maxClaims: 7,
    maxWords: SUMMARY_WORDS,
    hasLead: true,
    mayBeEmpty: false,
  },
  readMore: {
    request: count =>
      `Extract ${count} different verbatim quotes from the passages: the sentences that state their most important results, decisions or events. Put the most important first, and spread the rest over the passages.`,
    claim: STATEMENT,
    skipsScraps: true,
    maxClaims: 6,
    maxWords: SUMMARY_WORDS,
    hasLead: false,
    mayBeEmpty: true,
  },
  answer: {
    request: count =>
      `Extract the verbatim quotes that answer the question, at most ${count}, the most direct answer first.`,
    ifNone:
      'Leave out any quote that does not answer the question. If the passages do not give the answer, reply with only: None',
    claim: 'the answer that this sentence gives, as one short full sentence',
    maxClaims: 3,
    maxWords: Infinity,
    hasLead: true,
    mayBeEmpty: true,
  },
  keyPoints: {
    ...EXTRACTION,
    request: count =>
      `Extract ${count} different verbatim quotes that state the document's key points: the facts, figures and conclusions to remember. Put the most important first.`,
    claim: STATEMENT,
    skipsScraps: true,
  },
  actionItems: {
    ...EXTRACTION,
    request: count =>
      `Extract the verbatim quotes that state action items, at most ${count}: tasks that someone is to do in the future.`,
    ifNone:
      'A past event is not a task. If the passages assign no task, reply with only: None',
    claim: 'that sentence shortened to who, what and when',
  },
  outline: {
    ...EXTRACTION,
    request: count =>
      `Extract ${count} different verbatim quotes that outline the document: one for each of its parts, from its start to its end.`,
    claim:
      'a short heading for that part, then a colon, then that sentence restated in under 12 words',
  },
  glossary: {
    ...EXTRACTION,
    request: count =>
      `Make a glossary of up to ${count} different technical terms that the passages define. For each term, extract the verbatim quote that defines it. If there are none, reply [].`,
    firstField: { term: '...' },
    claim: 'the term itself, then a colon, then its short definition',
  },
};

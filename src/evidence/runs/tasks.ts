import type { RunKind } from '../../types/run';

/** A kind of run, or the continuation of a summary. */
export type TaskName = RunKind | 'readMore';

export interface Task {
  /** What to ask for, given the number of entries that there is room for. */
  request(count: number): string;
  /** What each entry's claim should be. */
  claim: string;
  maxClaims: number;
  maxWords: number;
  /** The most important claim stays on top while the rest take document order. */
  hasLead: boolean;
  /** Whether finding nothing is a result or a failure. */
  mayBeEmpty: boolean;
}

const STATEMENT =
  'what that sentence says, restated briefly in your own words (under 20 words)';
const SUMMARY_WORDS = 150;
const EXTRACTION = {
  maxClaims: 8,
  maxWords: Infinity,
  hasLead: false,
  mayBeEmpty: true,
};

export const TASKS: Record<TaskName, Task> = {
  summary: {
    request: count =>
      `Summarize the document in ${count} entries. The first entry gives its main point. The others give different important points, most important first.`,
    claim: STATEMENT,
    maxClaims: 7,
    maxWords: SUMMARY_WORDS,
    hasLead: true,
    mayBeEmpty: false,
  },
  readMore: {
    request: count =>
      `Summarize the passages in ${count} entries, each a different important point, most important first.`,
    claim: STATEMENT,
    maxClaims: 6,
    maxWords: SUMMARY_WORDS,
    hasLead: false,
    mayBeEmpty: true,
  },
  answer: {
    request: count =>
      `Answer the question from the passages alone, in 1 to ${count} entries, the most direct answer first. If the passages do not answer it, reply [].`,
    claim: 'the answer that this sentence gives, as one short full sentence',
    maxClaims: 3,
    maxWords: Infinity,
    hasLead: true,
    mayBeEmpty: true,
  },
  keyPoints: {
    ...EXTRACTION,
    request: count =>
      `List the ${count} key points of the document: its main findings, decisions or events, most important first.`,
    claim: STATEMENT,
  },
  actionItems: {
    ...EXTRACTION,
    request: count =>
      `List the action items, at most ${count}: tasks that the document assigns or tells its reader to do. If there are none, reply [].`,
    claim: 'who must do what, and by when if it says so, in one short sentence',
  },
  outline: {
    ...EXTRACTION,
    request: count =>
      `Outline the document in ${count} entries, one for each of its parts from start to end.`,
    claim:
      'a heading for that part, a colon, then what it covers in a few words',
  },
  glossary: {
    ...EXTRACTION,
    request: count =>
      `Make a glossary of at most ${count} terms that the passages define or explain. If there are none, reply [].`,
    claim: 'the term, a colon, then its meaning in a few words',
  },
};

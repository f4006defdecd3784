import { termsOf } from '../../src/document/fold/terms';
import { NOTE_REQUEST } from '../../src/evidence/runs/reading/notes';
import { TASKS } from '../../src/evidence/runs/writing/tasks';
import { countWords } from '../../src/evidence/wording/countWords';
import type { RunKind } from '../../src/types/run';
import {
  importanceAmong,
  sentencesOf,
  statementsOf,
  type Sentence,
} from './standInSentences';
import { mainClause, quoteFrom } from './standInWording';

type Picker = (
  sentences: Sentence[],
  count: number,
  question: string,
) => Sentence[];

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const TERM = /^[^:,.]{2,30}(?=: | is an? | means )/;
const FIRM_ACTION =
  /\b(?:must|should|needs? to|agreed to|action item|to-?do|will (?!be |not |have )\w+|muss|müssen|sollte?n?|doit|doivent|deben?)\b|должн|必须|应该|需要|必要|해야/i;
const DEFINITION =
  /^\**\p{Lu}[^:,.]{2,30}: \p{Ll}.{15}|\b(?:is defined as|refers to|is called|known as|stands for|heißt)\b|^[^,]{2,30} (?:is an?|means) |是指|称为|とは/u;

function bestFirst(
  sentences: Sentence[],
  score: (sentence: Sentence) => number,
): Sentence[] {
  return [...sentences].sort((a, b) => score(b) - score(a));
}

/** The sentences with most of the question's rarer words. */
const answers: Picker = (sentences, count, question) => {
  const asked = new Set(termsOf(question));
  const rarity = (term: string) =>
    Math.log(
      1 +
        sentences.length /
          sentences.filter(({ terms }) => terms.has(term)).length,
    );
  const score = ({ terms }: Sentence) =>
    [...asked].reduce(
      (sum, term) => sum + (terms.has(term) ? rarity(term) : 0),
      0,
    );
  const related = sentences.filter(({ terms }) =>
    [...asked].some(term => terms.has(term)),
  );
  const ranked = bestFirst(statementsOf(related, 1), score);
  return ranked
    .slice(0, count)
    .filter(sentence => score(sentence) >= 0.8 * score(ranked[0]));
};

function matching(pattern: RegExp): Picker {
  return (sentences, count) =>
    sentences
      .filter(
        ({ text }) =>
          pattern.test(text) &&
          countWords(text) >= 4 &&
          !/^["“]|[?？]$/.test(text),
      )
      .slice(0, count);
}

const PICKERS: Record<RunKind, Picker> = {
  summary: sentences => sentences,
  keyPoints: sentences => sentences,
  answer: answers,
  outline: sentences => sentences,
  actionItems: matching(FIRM_ACTION),
  glossary: matching(DEFINITION),
};

/** The count for which the prompt holds this request, if it does. */
function countAsked(prompt: string, request: (count: number) => string) {
  return COUNTS.find(count => prompt.includes(`\n\n${request(count)}`));
}

export const asksForNote = (prompt: string) =>
  prompt.includes(`\n\n${NOTE_REQUEST}`);

function noteOn(sentences: Sentence[]): string {
  return bestFirst(statementsOf(sentences, 2), importanceAmong(sentences))
    .slice(0, 2)
    .map(({ text }) => text)
    .join(' ');
}

/** Answers one of the app's prompts with sentences picked from it. */
export function standInReply(prompt: string): string {
  const sentences = sentencesOf(prompt);
  if (asksForNote(prompt)) {
    return noteOn(sentences);
  }
  const question = /^Question: (.*)$/m.exec(prompt)?.[1] ?? '';
  const [picked = []] = (Object.keys(TASKS) as RunKind[]).flatMap(kind => {
    const count = countAsked(prompt, TASKS[kind].request);
    return count ? [PICKERS[kind](sentences, count, question)] : [];
  });
  const entries = picked.map(({ text }) =>
    JSON.stringify({
      term: TERM.exec(text)?.[0],
      quote: quoteFrom(text),
      claim: mainClause(text),
    }),
  );
  return entries.join('\n') || 'None';
}

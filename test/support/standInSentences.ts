import { stopWordsFor, termsOf } from '../../src/document/fold/terms';
import { countWords } from '../../src/evidence/wording/countWords';

export interface Sentence {
  text: string;
  terms: Set<string>;
}

const FINISHED = /[.!。！।]["'”’»)」』]*$/;
const OPENS_A_STATEMENT = /^[\p{Lu}\p{Lo}]/u;
const LEANS_ON_CONTEXT =
  /^(?:It|Its|This|That|These|Those|They|He|She|I|And|But|So|Then|Of|For example|Such|Yeah|Okay)\b/;
const STATES_A_FINDING =
  /\b(?:found|finds?|shows?|concluded?|recommends?|proposes?|voted|agreed|decided|purpose)\b/i;
const NOT_PROSE = /[{}<>|=@[\]]|https?:/;

/** The sentences of one of the app's prompts. */
export function sentencesOf(prompt: string): Sentence[] {
  const [, list = ''] = prompt.split('\n\n');
  const lines = Array.from(list.matchAll(/^([-#]) (.*)$/gm));
  const stopWords = stopWordsFor(lines.map(line => line[2]).join(' '));
  return lines.flatMap(([, mark, escaped]) => {
    const text = escaped.replaceAll('\\u003c', '<');
    const terms = new Set(termsOf(text, stopWords));
    return mark === '#' ? [] : { text, terms };
  });
}

/** The whole sentences that can stand alone, or whatever there is when they are too few. */
export function statementsOf(
  sentences: Sentence[],
  wanted: number,
): Sentence[] {
  const phrases = sentences.filter(({ text }) => countWords(text) >= 3);
  const statements = phrases.filter(
    ({ text }) =>
      OPENS_A_STATEMENT.test(text) &&
      FINISHED.test(text) &&
      !NOT_PROSE.test(text) &&
      countWords(text) >= 6 &&
      countWords(text) <= 40,
  );
  if (statements.length >= Math.min(wanted, 3)) {
    return statements;
  }
  return phrases.length > 0 ? phrases : sentences;
}

/** Favours findings, figures and the words that the passages keep coming back to. */
export function importanceAmong(
  sentences: Sentence[],
): (sentence: Sentence) => number {
  const uses = new Map<string, number>();
  for (const term of sentences.flatMap(({ terms }) => [...terms])) {
    uses.set(term, (uses.get(term) ?? 0) + 1);
  }
  return ({ text, terms }) => {
    const recurrence = [...terms].reduce(
      (sum, term) => sum + Math.log(uses.get(term) ?? 1),
      1,
    );
    return (
      (recurrence / Math.sqrt(terms.size + 4)) *
      (STATES_A_FINDING.test(text) ? 1.4 : 1) *
      (/[%$€£]/.test(text) ? 1.4 : 1) *
      (LEANS_ON_CONTEXT.test(text) ? 0.5 : 1)
    );
  };
}

import { CJK_LETTERS, HANGUL } from '../../document/scripts';
import { matchForm } from './matchForm';
import { stem } from './stem';

export interface Term {
  letters: string;
  /** Where in a word of the document the letters must stand. */
  place: 'whole' | 'start' | 'anywhere';
}

const SYLLABLES = `${CJK_LETTERS}${HANGUL}`;
/** Thai, Lao, Burmese and Khmer. */
const UNSPACED_ALPHABETS = '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF';
const NOT_WORDS = /[^\p{L}\p{M}\p{N}]+/gu;
const RUN = new RegExp(
  `([${SYLLABLES}]+)|([${UNSPACED_ALPHABETS}]+)|[^ ${SYLLABLES}${UNSPACED_ALPHABETS}]+`,
  'g',
);
const HAN = /[\u3400-\u9FFF]/g;
/** Hebrew and Arabic join small words to the front of a noun. */
const TAKES_PREFIXES = /^[\u0590-\u06FF]/;
const NEVER_INFLECTED = /^.{1,2}$|\d/;
/** A stem this long is hardly ever inside another word by chance, but often in a compound. */
const COMPOUND_PART_LENGTH = 5;
const WORD_CHARACTER =
  /[a-z0-9\u00DF-\u05FF\u0620-\u0963\u0966-\u0DFF\u10A0-\u1FFF]/;

function wordTerm(word: string): Term {
  if (NEVER_INFLECTED.test(word)) {
    return { letters: word, place: 'whole' };
  }
  const letters = stem(word);
  const canBeInside =
    letters.length >= COMPOUND_PART_LENGTH || TAKES_PREFIXES.test(word);
  return { letters, place: canBeInside ? 'anywhere' : 'start' };
}

function overlapping(run: string, size: number): string[] {
  const length = Math.max(1, run.length - size + 1);
  return Array.from({ length }, (_, at) => run.slice(at, at + size));
}

/** Without spaces to go by, each few neighbouring characters are a term, and so is each Han character. */
function runTerms([run, syllables, unspaced]: RegExpMatchArray): Term[] {
  if (!syllables && !unspaced) {
    return [wordTerm(run)];
  }
  const parts = [
    ...overlapping(run, syllables ? 2 : 3),
    ...(run.match(HAN) ?? []),
  ];
  return parts.map(letters => ({ letters, place: 'anywhere' }));
}

export function questionTerms(question: string): Term[] {
  const runs = matchForm(question).replace(NOT_WORDS, ' ').matchAll(RUN);
  const terms = Array.from(runs).flatMap(runTerms);
  return [...new Map(terms.map(term => [term.letters, term])).values()];
}

/** How often a term occurs in a text's match form. */
export function countTerm(form: string, { letters, place }: Term): number {
  let count = 0;
  let start = form.indexOf(letters);
  while (start !== -1) {
    const end = start + letters.length;
    const startFits =
      place === 'anywhere' || !WORD_CHARACTER.test(form.charAt(start - 1));
    if (
      startFits &&
      (place !== 'whole' || !WORD_CHARACTER.test(form.charAt(end)))
    ) {
      count += 1;
    }
    start = form.indexOf(letters, end);
  }
  return count;
}

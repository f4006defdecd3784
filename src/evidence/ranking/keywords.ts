import { lenientSpelling } from '../../document/fold/spelling';
import { UNSPACED_QUESTION_WORDS } from '../../document/fold/stopWords';
import {
  isUnspaced,
  stopWordsFor,
  termsOf,
  wordsOf,
} from '../../document/fold/terms';

export interface Keyword {
  letters: string;
  /** Where in a word of the document the letters must stand. */
  place: 'whole' | 'start' | 'anywhere';
}

const HAN = /[\u3400-\u9FFF]/g;
/** Hebrew and Arabic join small words to the front of a noun. */
const TAKES_PREFIXES = /^[\u0590-\u06FF]/;
const NEVER_INFLECTED = /^.{1,2}$|\d/;
/** A stem this long is hardly ever inside another word by chance, but often in a compound. */
const COMPOUND_PART_LENGTH = 5;
/** The stemmer knows few endings, so a long stem is sought by its opening. */
const OPENING_SHARE = 0.8;
const WORD_CHARACTER = /[\u00DF-\u05FF\u0620-\u0963\u0966-\u0DFF\u10A0-\u1FFF]/;
/** "May" and "US" inside a sentence are no stop words. */
const NAME = /(?<=[a-z] )[A-Z][A-Za-z]+/g;

function keywordFor(term: string): Keyword {
  if (isUnspaced(term)) {
    return { letters: term, place: 'anywhere' };
  }
  if (NEVER_INFLECTED.test(term)) {
    return { letters: term, place: 'whole' };
  }
  const length = Math.round(term.length * OPENING_SHARE);
  const canBeInside =
    term.length >= COMPOUND_PART_LENGTH || TAKES_PREFIXES.test(term);
  return {
    letters: term.slice(0, Math.max(COMPOUND_PART_LENGTH, length)),
    place: canBeInside ? 'anywhere' : 'start',
  };
}

/** `sample` is some of the document, which shows its language better than a question can. */
export function keywordsOf(question: string, sample: string): Keyword[] {
  const stopWords = new Set([
    ...stopWordsFor(question),
    ...stopWordsFor(sample),
  ]);
  const names = / [a-z]/.test(question) ? question.match(NAME) : null;
  wordsOf(names?.join(' ') ?? '').forEach(name => stopWords.delete(name));
  const asked = question.replace(UNSPACED_QUESTION_WORDS, ' ');
  const terms = [...termsOf(asked, stopWords), ...(asked.match(HAN) ?? [])];
  const keywords = terms.map(keywordFor);
  return [...new Map(keywords.map(each => [each.letters, each])).values()];
}

function isInWord(text: string, at: number): boolean {
  const character = text.charAt(at);
  return character > 'z'
    ? WORD_CHARACTER.test(character)
    : character >= 'a' || (character >= '0' && character <= '9');
}

function placesIn(text: string, { letters, place }: Keyword): number[] {
  const places: number[] = [];
  let start = text.indexOf(letters);
  while (start !== -1) {
    const end = start + letters.length;
    if (
      place === 'anywhere' ||
      (!isInWord(text, start - 1) &&
        (place === 'start' || !isInWord(text, end)))
    ) {
      places.push(start);
    }
    start = text.indexOf(letters, end);
  }
  return places;
}

/** How much of a word is taken on each side of its hyphen. */
const HALF_WORD = 16;

/** The words that have a hyphen, without it. */
function joinedWords(text: string): string {
  let joined = '';
  for (let at = text.indexOf('-'); at >= 0; at = text.indexOf('-', at + 2)) {
    if (text[at - 1] >= 'a') {
      const after = text.slice(at + 1, at + 1 + HALF_WORD).trimStart();
      // The digit keeps a cut from passing for a word's edge.
      joined += `${at > HALF_WORD ? '0' : ' '}${text.substring(at - HALF_WORD, at)}${after}0`;
    }
  }
  return joined;
}

/**
 * For each keyword, about where it stands in a text: offsets into the text's
 * lenient spelling, with 0 for a word that has a hyphen inside.
 */
export function keywordPlaces(text: string, keywords: Keyword[]): number[][] {
  const spelled = lenientSpelling(text);
  const joined = joinedWords(spelled);
  return keywords.map(keyword => {
    const places = placesIn(spelled, keyword);
    return places.length > 0 || joined === ''
      ? places
      : placesIn(joined, keyword).fill(0);
  });
}

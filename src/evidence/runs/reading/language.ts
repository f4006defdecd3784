import { francAll } from 'franc-min';
import { stopWordsFor } from '../../../document/fold/terms';
import type { Sentence } from '../../../types/reading';

/** Those that the phones' models write. */
const NAMES: Record<string, string> = {
  arb: 'Arabic',
  ces: 'Czech',
  cmn: 'Chinese',
  deu: 'German',
  ell: 'Greek',
  eng: 'English',
  fra: 'French',
  hin: 'Hindi',
  ita: 'Italian',
  jpn: 'Japanese',
  kor: 'Korean',
  nld: 'Dutch',
  pol: 'Polish',
  por: 'Portuguese',
  rus: 'Russian',
  spa: 'Spanish',
  tha: 'Thai',
  tur: 'Turkish',
  ukr: 'Ukrainian',
  vie: 'Vietnamese',
};

const SENTENCES_TASTED = 16;

/** Null in doubt, since naming a wrong language is worse than naming none. */
export function languageOf(text: string): string | null {
  const scores = francAll(text);
  // English full of names or Latin terms can score as French, but has none of its small words.
  const mayBeEnglish =
    scores.some(([code]) => code === 'eng') && stopWordsFor(text).has('the');
  const [[best]] = scores;
  return mayBeEnglish && best !== 'eng' ? null : (NAMES[best] ?? null);
}

/** An English prompt pulls a small model into English unless the language is named. */
export function languageReminder(sentences: Sentence[]): string {
  const every = Math.ceil(sentences.length / SENTENCES_TASTED);
  const taste = sentences.filter((_, at) => at % every === 0);
  const language = languageOf(taste.map(({ text }) => text).join(' '));
  if (language === 'English') {
    return '';
  }
  return language
    ? ` Write in ${language}, not in English.`
    : ' Write in the language of the sentences.';
}

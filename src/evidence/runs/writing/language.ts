import { francAll } from 'franc-min';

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

/** English full of names or Latin terms can score a little under another language. */
const CLOSE_TO_BEST = 0.9;

/** Null in doubt, since naming a wrong language is worse than naming none. */
export function languageOf(text: string): string | null {
  const scores = francAll(text);
  const mayBeEnglish = scores.some(
    ([code, score]) => code === 'eng' && score >= CLOSE_TO_BEST,
  );
  const [[best]] = scores;
  return mayBeEnglish && best !== 'eng' ? null : (NAMES[best] ?? null);
}

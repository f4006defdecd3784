import { lexiconOf } from './language';
import { is, wordsOf, type Word } from './words';

/** The two letters of a hesitation need no comma. */
const OPENINGS = [/^[^,:]{1,24}[,:] (?=\S)/, /^\w[a-z] (?=\w)/];

function saysNothing(phrase: string, words: Word[]): boolean {
  if (phrase.endsWith(': ')) {
    return words.length === 1 && is(words[0], 'label', 'spare');
  }
  const isSetOff = phrase.endsWith(', ');
  return (
    words.length > 0 &&
    words.every(word => is(word, 'spare') || (isSetOff && is(word, 'and')))
  );
}

/** Without first phrases that say nothing, such as "However,", "Okay, um" or "Summary:". */
export function withoutPreamble(
  text: string,
  lexicon = lexiconOf(text),
): string {
  const spare = OPENINGS.flatMap(opening => opening.exec(text) ?? []).find(
    phrase => saysNothing(phrase, wordsOf(phrase, lexicon)),
  );
  return spare ? withoutPreamble(text.slice(spare.length), lexicon) : text;
}

import { insideWord } from '../../document/fold/edges';
import { fold, LENIENT } from '../../document/fold/fold';
import { isUnspaced } from '../../document/fold/terms';
import { RAISED_DIGITS } from '../../document/typography';
import { baseLetters, LETTERS, printedForms } from './printedForms';

/** A letter or digit of a query, as the stored text may have it. */
export interface Letter {
  /** The body of a class with every character that can stand for it. */
  forms: string;
  /** Those that hold the letter before it too. */
  ligatures: string;
  /** Whether it is in one word with the letter before. */
  isJoined: boolean;
}

const LETTERS_SOUGHT = 32;
const LETTERS_SCOUTED = 8;
/** Each can double the work of a pattern that fails. */
const MOST_LIGATURES = 4;
/** Latin and Cyrillic. */
const COMMONEST_FIRST = 'eоtеaаoиiнnтsсrрhвlлdкcмuдmпfpgwybvk';

/** Where reading may pass over letters: a line's end, a link, a tag, an entity, a comment, struck words, a note's mark. */
const SEAMS = `\\n\\f[\\]<&%~{^${RAISED_DIGITS}`;
/** Reading never joins what these follow to the next letter. */
const WORD_ENDS = ' \\n.,;:?/)"\'’”，。';
/** Nothing that reading passes over ends like this. */
const MID_PROSE = `(?:[${LETTERS}] ?){4}`;

/** For a query with no letter. An entity can stand for any sign, and two single quotes for a double one. */
function loneSign(sign: string): Letter {
  const forms = [sign.normalize('NFD')[0], ...(sign === '"' ? "'" : '')]
    .map(base => `&${sign}${base}${printedForms(base)}`)
    .join('')
    .replace(/[\\\]]/g, '\\$&');
  return { forms, ligatures: '', isJoined: false };
}

export function lettersOf(typed: string): Letter[] {
  const { key, starts, ends } = fold(typed, LENIENT);
  const letters: Letter[] = [];
  let previous = '';
  let followsLetter = false;
  for (let i = 0; i < key.length && letters.length < LETTERS_SOUGHT; i++) {
    const isJoined =
      followsLetter &&
      ends[i - 1] === starts[i] &&
      insideWord(typed, starts[i]) &&
      !isUnspaced(key[i]);
    const parts = baseLetters(key[i]);
    for (const letter of parts) {
      letters.push({
        forms: key[i] + letter + printedForms(letter),
        ligatures: previous && printedForms(previous + letter),
        isJoined,
      });
      previous = letter;
    }
    followsLetter = parts.length > 0;
  }
  if (letters.length === 0 && key !== '') {
    return [loneSign(key[0])];
  }
  const excess = letters.filter(each => each.ligatures)[MOST_LIGATURES];
  return excess ? letters.slice(0, letters.indexOf(excess)) : letters;
}

/**
 * Matches, where it is told to, the letters that start at `from`, or some of them
 * and a seam. Then the number of the group that took part is how many are missing.
 */
export function exactPattern(letters: Letter[], from: number): RegExp {
  const [first, ...others] = letters.slice(from);
  const rest = others.reduceRight((after, { forms, ligatures, isJoined }) => {
    const ligatureOr = ligatures && `(?<=[${ligatures}])|`;
    const gap = isJoined ? `(?:${ligatureOr}(?![${WORD_ENDS}]))` : '';
    const signs = `[^${first.forms}${forms}${SEAMS}\\d${LETTERS}]*?`;
    // Between words, digits may be a line's number or a time.
    const seam = `[${SEAMS}${isJoined ? '' : '\\d'}]`;
    return `${gap}${signs}(?:(?:${ligatureOr}[${forms}])${after}|${seam}())`;
  }, '');
  // After a ligature, as in "ﬀ-" and "f", the count of letters may be one too high.
  const midWord = letters[from - 1]?.ligatures ? '' : `|[${LETTERS}]`;
  const edge = from > 0 ? `(?<!(?:${MID_PROSE}${midWord})(?!\\d))` : '';
  return new RegExp(`${edge}[${first.forms}]${rest}`, 'y');
}

/** Hermes tries a class's ranges one by one, and a Latin letter has dozens of forms. */
function roughly(forms: string): string {
  return /^\w/.test(forms)
    ? forms.replace(/[^\0-~]+/, '\\xAA-\\u1EFF\\u2070-\\uFFFF')
    : forms;
}

/**
 * Matches wherever `exactPattern` does, and in a few places more. It has no
 * groups or lookarounds, which make each try several times slower on Hermes.
 */
export function scoutPattern(letters: Letter[]): RegExp {
  const scouted = letters.slice(0, LETTERS_SCOUTED);
  const pattern = scouted.reduceRight((after, { forms }, i) => {
    if (after === '') {
      return `[${forms}]`;
    }
    const { ligatures, isJoined } = scouted[i + 1];
    const next = isJoined
      ? `(?:${after}|[^${WORD_ENDS}\\d${LETTERS}])`
      : `(?:  | ?(?:${after}|[^ ${LETTERS}]))`;
    const first = i === 0 ? roughly(forms) : forms;
    return `[${first}]${next}${ligatures && `|[${ligatures}]`}`;
  }, '');
  return new RegExp(pattern, 'g');
}

/** The index of the letter that is quickest to look for: a rare one, with a few more after it. */
export function rarestStart(letters: Letter[]): number {
  const rarities = letters.slice(0, -3).map(({ forms }) => {
    const rank = COMMONEST_FIRST.indexOf(forms[0]);
    return rank < 0 ? COMMONEST_FIRST.length : rank;
  });
  return Math.max(0, rarities.indexOf(Math.max(...rarities)));
}

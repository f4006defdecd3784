import { decodeHTML } from 'entities';
import { insideWord } from '../../document/fold/edges';
import { fold, LENIENT } from '../../document/fold/fold';
import { isUnspaced } from '../../document/fold/terms';
import { firstWhere } from '../../document/offsets';
import type { SourceText, TextRange } from '../../types/document';
import { baseLetters, LETTERS, printedForms } from './printedForms';

/**
 * A quick test on the stored text that picks the places worth reading. It lets
 * through much that is no hit, and never loses one.
 *
 * A hit's letters stand in the stored text in order, with only signs between
 * them, up to a seam: a sign at which reading may pass over other letters, such
 * as a page's header or a link's target. The rest then stands within reach.
 */

/** The longest stretch of stored text that a hit may pass over. */
export const REACH = 8000;
/** Hits that start this close together are found in one reading. */
export const WINDOW = 1000;

const LETTERS_SOUGHT = 32;
/** In a text that repeats itself, reading is quicker than sieving. */
const MAX_TRIES = 4000;

const SEAMS = '\\n\\f[\\]<&%~{^';
const SIGNS = `[^${SEAMS}\\d${LETTERS}]*?`;
const WORD_END = '[ \\n.,]';
/** Nothing that reading passes over ends like this. */
const MID_PROSE = `(?:[${LETTERS}] ?){4}`;
const ENTITY = /&#?\w{2,32};/g;

interface Letter {
  letter: string;
  /** The body of a class with every character that can stand for it. */
  forms: string;
  /** Whether it is in one word with the letter before. */
  isJoined: boolean;
}

/** For a query with no letter. An entity can stand for any sign, and two single quotes for a double one. */
function loneSign(sign: string): Letter {
  const [letter] = sign.normalize('NFD');
  const forms = [letter, ...(sign === '"' ? "'" : '')]
    .map(each => `&${sign}${each}${printedForms(each)}`)
    .join('');
  return { letter, forms: forms.replace(/[\\\]]/g, '\\$&'), isJoined: false };
}

function lettersOf(typed: string): Letter[] {
  const { key, starts, ends } = fold(typed, LENIENT);
  const letters: Letter[] = [];
  let followsLetter = false;
  for (let i = 0; i < key.length && letters.length < LETTERS_SOUGHT; i++) {
    const isJoined =
      followsLetter &&
      ends[i - 1] === starts[i] &&
      insideWord(typed, starts[i]) &&
      !isUnspaced(key[i]);
    const parts = baseLetters(key[i]);
    for (const letter of parts) {
      const forms = key[i] + letter + printedForms(letter);
      letters.push({ letter, forms, isJoined });
    }
    followsLetter = parts.length > 0;
  }
  return letters.length > 0 || key === '' ? letters : [loneSign(key[0])];
}

/** Matches all the letters, or some and a seam. Then the group that took part tells how many. */
function piecePattern(letters: Letter[], afterSeam: boolean): RegExp {
  let rest = '';
  for (let i = letters.length - 1; i > 0; i--) {
    const { letter, forms, isJoined } = letters[i];
    const pairs = printedForms(letters[i - 1].letter + letter);
    const orLigature = pairs && `|(?<=[${pairs}])`;
    const gap = isJoined ? `(?:(?!${WORD_END})${orLigature})` : '';
    const seam = `[${SEAMS}${isJoined ? '' : '\\d'}]`;
    rest = `${gap}${SIGNS}(?:(?:[${forms}]${orLigature})${rest}|${seam}())`;
  }
  const [first, second] = letters;
  // Hermes tries a class's ranges one by one, so short classes go first.
  const rough = first.forms.replace(
    /[^\0-~]+/,
    first.letter < '~' ? '\\x80-\\uFFFF' : '$&',
  );
  const notNext = second
    ? `(?![${'a-z'}](?<![${second.letter}])(?<![^\\0-~].))`
    : '';
  const edge = afterSeam ? `(?<!${MID_PROSE}[^])` : '';
  return new RegExp(
    `[${rough}]${notNext}(?<=[${first.forms}])${edge}${rest}`,
    'g',
  );
}

/** Where the stored text does not show which letters are read: entities, and words that a PDF marks. */
function unsurePlaces(
  { kind, text, printMarks }: SourceText,
  { start, end }: TextRange,
): number[] {
  if (kind === 'markdown') {
    const stored = text.slice(start, end);
    return Array.from(stored.includes('&') ? stored.matchAll(ENTITY) : [])
      .filter(([entity]) => {
        const read = decodeHTML(entity);
        return read !== entity && baseLetters(read).length > 0;
      })
      .map(({ index }) => start + index);
  }
  const marks = printMarks ?? [];
  const [first, last] = [start, end].map(offset =>
    firstWhere(marks, mark => mark.start >= offset),
  );
  const hasLetter = new RegExp(`[${LETTERS}\\d]`);
  return marks
    .slice(first, last)
    .filter(({ role }) => role === 'struck' || role === 'noteMark')
    .filter(mark => hasLetter.test(text.slice(mark.start, mark.end)))
    .map(mark => mark.start);
}

/** Gives the ranges, which may overlap, in which a hit that starts in `part` can have its first letter. */
export type Sieve = (source: SourceText, part: TextRange) => TextRange[];

export function createSieve(typed: string): Sieve {
  const letters = lettersOf(typed);
  const patterns: RegExp[] = [];

  /** Returns where the letters from `first` on may next stand, or Infinity. */
  function createFinder(text: string) {
    const known: { from: number; at: number }[] = [];
    let tries = 0;

    function find(first: number, from: number): number {
      if (known[first]?.from <= from && from <= known[first].at) {
        return known[first].at;
      }
      patterns[first] ??= piecePattern(letters.slice(first), first > 0);
      let match: RegExpExecArray | null = null;
      do {
        patterns[first].lastIndex = match ? match.index + 1 : from;
        match = patterns[first].exec(text);
      } while (match && !goesOn(match));
      known[first] = { from, at: match?.index ?? Infinity };
      return known[first].at;
    }

    function goesOn(match: RegExpExecArray): boolean {
      // The innermost group, which is the last letter's, has the lowest number.
      const missing = match.indexOf('', 1);
      const seam = match.index + match[0].length - 1;
      return (
        missing < 0 ||
        ++tries > MAX_TRIES ||
        find(letters.length - missing, seam) <= seam + REACH
      );
    }
    return find;
  }

  return (source, part) => {
    if (letters.length === 0) {
      return [];
    }
    const reached = { start: part.start, end: part.end + REACH };
    const find = createFinder(source.text.slice(reached.start, reached.end));
    const ranges = unsurePlaces(source, reached).map(at => ({
      start: Math.max(part.start, at - REACH),
      end: Math.min(part.end, at + 1),
    }));
    let start = part.start + find(0, 0);
    while (start < part.end) {
      ranges.push({ start, end: Math.min(part.end, start + WINDOW) });
      start = part.start + find(0, start + WINDOW - part.start);
    }
    return ranges;
  };
}

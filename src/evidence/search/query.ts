import { insideWord } from '../../document/fold/edges';
import {
  fold,
  gapBefore,
  LENIENT,
  LENIENT_GAPS,
  placesOf,
  type Folded,
} from '../../document/fold/fold';
import { isUnspaced, wordsOf } from '../../document/fold/terms';
import {
  HYPHENS,
  INVISIBLES,
  plainPunctuation,
  RAISED_DIGITS,
  SOFT_HYPHEN,
} from '../../document/typography';
import type { TextRange } from '../../types/document';

/** A hyphen, or the half space of Persian, is typed as a space by some and as nothing by others. */
const JOINT = new RegExp(`^[${HYPHENS}${SOFT_HYPHEN}${INVISIBLES}]+$`);
const EXPONENT = new RegExp(`\\d[${RAISED_DIGITS}]`);

/** The gaps that a query may leave out: a hyphen, and any in a script without spaces. */
const OPTIONAL_GAPS = new RegExp(
  `[${HYPHENS}]|([\\u0E00-\\u17FF\\u3005-\\uFAFF])[${LENIENT_GAPS}]+`,
  'g',
);

/** The form of a text that holds the `words` of any query that it has a hit for. */
export function joinedSpelling(text: string): string {
  return LENIENT.spell(text).replace(OPTIONAL_GAPS, '$1');
}

/** Whether the glyphs beside a gap are in one word, or null where typing could go either way. */
function isOneWord(folded: Folded, index: number): boolean | null {
  const { text } = folded;
  const { start, end } = gapBefore(folded, index);
  if (end < start) {
    return true;
  }
  const around = text[start - 1] + text[end];
  if (start === end) {
    return EXPONENT.test(around) ? false : insideWord(text, start) || null;
  }
  return JOINT.test(text.slice(start, end)) && !/\d\d/.test(around)
    ? null
    : false;
}

/** How many characters beside a match are the signs that open or close the query, or -1. */
function signsBeside(signs: string, beside: string): number {
  return plainPunctuation(signs) === plainPunctuation(beside)
    ? signs.length
    : -1;
}

/** What the user typed, ready to be put to any number of texts. */
export interface Query {
  typed: string;
  /** Runs of letters that every hit has in one word, in the lenient fold. */
  words: string[];
  /** Where it stands in a text as read, or in a range of that text. */
  findIn(text: string, range?: TextRange): TextRange[];
}

export function parseQuery(untrimmed: string): Query {
  const typed = untrimmed.trim();
  const sought = fold(typed, LENIENT);
  const { length } = sought.key;
  const joints = sought.starts.map((_, i) => (i ? isOneWord(sought, i) : null));
  const [opening, closing] = [0, length]
    .map(index => gapBefore(sought, index))
    .map(({ start, end }) => LENIENT.spell(typed.slice(start, end)));

  function placeAt(folded: Folded, at: number): TextRange | null {
    const agrees = joints.every(
      (joint, i) => joint === null || isOneWord(folded, at + i) !== !joint,
    );
    const { text } = folded;
    const [start, end] = [folded.starts[at], folded.ends[at + length - 1]];
    const before = signsBeside(
      opening,
      text.substring(start - opening.length, start),
    );
    const after = signsBeside(closing, text.slice(end, end + closing.length));
    // "-5" must have its sign. "well-" may be on its way to "well-known", and "- milk" a list's item.
    return agrees && (before >= 0 || /\s/.test(opening))
      ? { start: start - Math.max(0, before), end: end + Math.max(0, after) }
      : null;
  }

  const spaced = joints.map((joint, i) =>
    joint || isUnspaced(sought.key[i]) ? sought.key[i] : ` ${sought.key[i]}`,
  );
  const words = wordsOf(spaced.join(''));
  return {
    typed,
    words,
    findIn(text, range) {
      // Most texts are settled without the slow fold.
      const spelled = joinedSpelling(text.slice(range?.start, range?.end));
      if (!words.every(word => spelled.includes(word))) {
        return [];
      }
      const folded = fold(text, LENIENT, range);
      return placesOf(sought, folded, at => placeAt(folded, at));
    },
  };
}

/** One query is put to many texts in a row, so the latest is kept. */
let latest: Query | undefined;

/** For short texts, such as titles and clips. Every text contains a blank query. */
export function containsQuery(text: string, typed: string): boolean {
  if (latest?.typed !== typed.trim()) {
    latest = parseQuery(typed);
  }
  return (
    text.toLowerCase().includes(latest.typed.toLowerCase()) ||
    latest.findIn(text).length > 0
  );
}

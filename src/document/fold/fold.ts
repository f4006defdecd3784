import type { TextRange } from '../../types/document';
import {
  DASHES,
  DOUBLE_QUOTES,
  foldCase,
  INVISIBLES,
  plainPunctuation,
  RAISED_DIGITS,
  SINGLE_QUOTES,
  SOFT_HYPHEN,
} from '../typography';
import { lenientSpelling, SELDOM_TYPED, strictSpelling } from './spelling';

/**
 * A text parted into glyphs (the letters, digits and signs that a match must
 * repeat) and the gaps between them, where typing is allowed some freedom.
 */
export interface Folded {
  text: string;
  /** The part that the glyphs come from. The rest is context. */
  range: TextRange;
  glyphs: string;
  /** `glyphs` in lower case. */
  key: string;
  /** Each glyph's range in `text`. The glyphs of a ligature or an accented letter share one. */
  starts: number[];
  ends: number[];
}

interface Strictness {
  glyphRun: RegExp;
  spell(run: string): string;
}

const SPACING = `\\s${INVISIBLES}${SOFT_HYPHEN}${DASHES}`;

/** For a model's quotes and a clip's wording. */
export const STRICT: Strictness = {
  glyphRun: new RegExp(
    `[^${SPACING}${SINGLE_QUOTES}${DOUBLE_QUOTES}*_\`>\\[\\]＊＿＞［］]+`,
    'g',
  ),
  spell: strictSpelling,
};

/** What people type a space for. The bar parts a table's cells, and the caret a number from its exponent. */
export const LENIENT_GAPS = `${SPACING}_|^⁻`;
const OFF_KEYBOARD = new RegExp(
  `[${SINGLE_QUOTES}${DOUBLE_QUOTES}${RAISED_DIGITS}]+`,
  'g',
);
const onKeyboard = (signs: string) => plainPunctuation(signs).normalize('NFKD');

/** For search and Ask. */
export const LENIENT: Strictness = {
  glyphRun: new RegExp(`[^${LENIENT_GAPS}]+`, 'g'),
  spell: run => lenientSpelling(run).replace(OFF_KEYBOARD, onKeyboard),
};

/** What belongs to the character before: marks, the rest of a Hangul syllable or of a surrogate pair. */
const JOINED = `${SELDOM_TYPED}\\u0338\\u09BE\\u09D7\\u0B3E\\u0B56\\u0B57\\u0BBE\\u0BD7\\u0D3E\\u0D57\\u1160-\\u11FF\\u3099\\u309A\\uDC00-\\uDFFF\\uFF9E\\uFF9F`;
const QUOTE_PAIR = `[${SINGLE_QUOTES}]{2}`;
const CHARACTER = new RegExp(`${QUOTE_PAIR}|[^][${JOINED}]*`, 'g');
const NEVER_DROPPED = new RegExp(`^[^${JOINED}${INVISIBLES}${SOFT_HYPHEN}]*`);
const HAS_QUOTE_PAIR = new RegExp(QUOTE_PAIR);

/** Whether each character is spelled as one. Equal lengths could hide a ligature beside an accent. */
function isSpelledEvenly(text: string, spelled: string): boolean {
  return (
    spelled === text ||
    (spelled.length === NEVER_DROPPED.exec(text)?.[0].length &&
      spelled.length === text.length &&
      !(spelled.includes('"') && HAS_QUOTE_PAIR.test(text)))
  );
}

export function fold(
  text: string,
  { glyphRun, spell }: Strictness,
  range: TextRange = { start: 0, end: text.length },
): Folded {
  const starts: number[] = [];
  const ends: number[] = [];
  const parts: string[] = [];
  const part = text.slice(range.start, range.end);
  const spelledPart = spell(part);
  const isEven = isSpelledEvenly(part, spelledPart);
  let offset = range.start;
  let count = 0;

  function addEvenly(spelled: string): void {
    parts.push(spelled);
    for (const end = offset + spelled.length; offset < end; count++) {
      starts[count] = offset;
      ends[count] = ++offset;
    }
  }

  function addCharacter(character: string): void {
    const spelled = spell(character);
    parts.push(spelled);
    for (const end = count + spelled.length; count < end; count++) {
      starts[count] = offset;
      ends[count] = offset + character.length;
    }
    offset += character.length;
  }

  part.match(glyphRun)?.forEach(run => {
    offset = text.indexOf(run, offset);
    const at = offset - range.start;
    const spelled = isEven
      ? spelledPart.slice(at, at + run.length)
      : spell(run);
    if (isEven || isSpelledEvenly(run, spelled)) {
      addEvenly(spelled);
    } else {
      run.match(CHARACTER)?.forEach(addCharacter);
    }
  });
  const glyphs = parts.join('');
  return { text, range, glyphs, key: foldCase(glyphs), starts, ends };
}

/** The gap before the glyph at `index`, or after the last. It ends before it starts inside a ligature. */
export function gapBefore(
  { starts, ends, range }: Folded,
  index: number,
): TextRange {
  return {
    start: ends[index - 1] ?? range.start,
    end: starts[index] ?? range.end,
  };
}

/** Bounds the work on a text that repeats itself, such as a table of zeros. */
const MAX_GLYPHS_COMPARED = 100_000;

/** The places, in order and apart, that have the glyphs of `sought` and for which `check` gives a range. */
export function placesOf(
  sought: Folded,
  { key }: Folded,
  check: (index: number) => TextRange | null,
): TextRange[] {
  const { length } = sought.key;
  const places: TextRange[] = [];
  let wasted = 0;
  let index = length > 0 ? key.indexOf(sought.key) : -1;
  while (index >= 0 && wasted < MAX_GLYPHS_COMPARED) {
    const place = check(index);
    if (place) {
      places.push(place);
    } else {
      wasted += length;
    }
    index = key.indexOf(sought.key, index + (place ? length : 1));
  }
  return places;
}

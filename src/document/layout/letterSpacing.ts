import { cutWhere, isNear, lengthOf, median, share } from './geometry';
import type { Word } from './types';

const LETTER = /^[A-Za-zÀ-ÖØ-öø-\u024F\u0386-\u052F]/;
const VOWEL = /[^b-df-hj-np-tv-xz\W\d]|[\u00C0-\u052F]/i;
const OPERATOR = /[=+<>|×·\u2190-\u22FF]/;
const FEWEST_LETTERS = 4;
/** In ems. Wider gaps are those of a table. */
const WIDEST_SPACING = 0.9;

const gapsOf = (letters: Word[]) =>
  letters.slice(1).map((letter, at) => letter.left - letters[at].right);

/** With a space typed after every letter. */
const isTyped = (glyphs: Word[]) =>
  share(glyphs, glyph => glyph.isSpaced) >= 0.6;

const isShortWord = ({ text }: Word) => LETTER.test(text.slice(1));

/** As against "a b c d", a formula or a row of grades. */
function spellsWords(glyphs: Word[]): boolean {
  const letters = glyphs.filter(
    glyph => LETTER.test(glyph.text) && !isShortWord(glyph),
  );
  const isInAlphabet = (letter: Word, at: number) =>
    letter.text.charCodeAt(0) === letters[0].text.charCodeAt(0) + at;
  return (
    letters.length >= FEWEST_LETTERS &&
    letters.length >= 0.55 * glyphs.length &&
    lengthOf(glyphs) <= (isTyped(glyphs) ? 1.15 : 1.3) * glyphs.length &&
    letters.some(letter => VOWEL.test(letter.text)) &&
    new Set(letters.map(letter => letter.text)).size > 2 &&
    !letters.every(isInAlphabet) &&
    !glyphs.some(glyph => OPERATOR.test(glyph.text))
  );
}

function closeUp(glyphs: Word[]): Word[] {
  if (glyphs.length < FEWEST_LETTERS || !spellsWords(glyphs)) {
    return glyphs;
  }
  const [{ size }] = glyphs;
  const gaps = gapsOf(glyphs);
  const spacing = median(gaps);
  if (spacing > WIDEST_SPACING * size) {
    return glyphs;
  }
  // Letters can also be set at even steps, whatever their widths.
  const steps = glyphs
    .slice(1)
    .map((glyph, at) => glyph.left - glyphs[at].left);
  const step = median(steps);
  const isEven =
    share(steps, taken => isNear(taken, step, 0.01 * size)) >
    share(gaps, gap => isNear(gap, spacing, 0.01 * size));
  const words = cutWhere(
    glyphs,
    (a, b, _, at) =>
      (isEven ? b.left - a.left - step : b.left - a.right - spacing) >
        0.15 * size ||
      (b.isSpaced && !isTyped(glyphs)) ||
      (at === 1 && isShortWord(a)) ||
      (at === glyphs.length - 1 && isShortWord(b)),
  );
  return words.map((letters, index) => ({
    ...letters[0],
    text: letters.map(letter => letter.text).join(''),
    // A wide space between such words must not pass for the edge of a cell.
    right: words[index + 1]
      ? words[index + 1][0].left - 0.3 * size
      : letters[letters.length - 1].right,
  }));
}

const isGlyph = ({ text }: Word) => text.length <= 2;

/** Reads "N O T I C E" as one word. */
export function withoutLetterSpacing(words: Word[]): Word[] {
  let inARow = 0;
  const hasEnough = words.some(word => {
    inARow = isGlyph(word) ? inARow + 1 : 0;
    return inARow >= FEWEST_LETTERS;
  });
  return hasEnough
    ? cutWhere(
        words,
        (a, b) =>
          !isGlyph(a) ||
          !isGlyph(b) ||
          a.face !== b.face ||
          a.isStruck !== b.isStruck ||
          !isNear(a.baseline, b.baseline, 0.05 * a.size) ||
          b.left - a.right > 2.5 * a.size,
      ).flatMap(closeUp)
    : words;
}

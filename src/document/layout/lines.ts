import { lowered, raised } from '../smallDigits';
import { CJK, DIGITS, SPACED_LETTERS } from '../typography';
import { signOf, STRUCK } from './characters';
import { asRead, RIGHT_TO_LEFT } from './direction';
import { groupBy, isNear, least, lengthOf, most } from './geometry';
import type { Face, Line, Word } from './types';

/** In ems. Kerning stays below it, and the narrowest word space above. */
export const WORD_GAP = 0.15;
const ALPHANUMERIC = new RegExp(`[${SPACED_LETTERS}${DIGITS}${CJK}]`);
const UNSPACED_PAIR = new RegExp(`^[${CJK}]{2}$`);

const SIGNS = '–=()abcdefghijklmnoprstuvwxyz';
const RAISED_SIGNS = '⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ';
/** The ending of "1st", and a citation in brackets, read well as they are. */
const READS_UNRAISED = /[A-Za-z]{2}|\[/;

/** How far a word stands above the line, in ems. Zero if it is neither raised nor lowered. */
function riseOver(base: Word, word: Word, before?: Word): number {
  const rise = (base.baseline - word.baseline) / base.size;
  const isAttached = before && word.left - before.right < WORD_GAP * base.size;
  const isShifted =
    word.size < 0.9 * base.size
      ? rise > 0.17 || (rise < -0.07 && isAttached)
      : rise > 0.22 && isAttached && /^[-−]?\d{1,3}$/.test(word.text);
  return isShifted ? rise : 0;
}

/** Smaller words beside a line need not share its baseline. */
function isInSmallPrint(words: Word[], index: number): boolean {
  const { size, baseline } = words[index];
  return [words[index - 1], words[index + 1]].some(
    other =>
      other?.size === size &&
      other.baseline === baseline &&
      /[a-z]{3}/.test(other.text),
  );
}

function shifted(text: string, rise: number): string {
  if (rise === 0 || READS_UNRAISED.test(text)) {
    return text;
  }
  return rise > 0
    ? Array.from(
        raised(text),
        sign => RAISED_SIGNS[SIGNS.indexOf(sign)] ?? sign,
      ).join('')
    : lowered(text);
}

function isSpaceBetween(a: Word, b: Word): boolean {
  const gap = (b.left - a.right) / Math.max(a.size, b.size);
  if (b.isSpaced && a.baseline !== b.baseline) {
    return true;
  }
  // Some files draw a space inside a ligature, where it takes no room.
  if (b.isSpaced || gap > 0.5) {
    return gap > 0.03 || gap < -0.3;
  }
  return gap > WORD_GAP && !UNSPACED_PAIR.test(a.text.slice(-1) + b.text[0]);
}

const longest = (groups: Iterable<Word[]>) =>
  [...groups].reduce((a, b) => (lengthOf(b) > lengthOf(a) ? b : a));

/** A word on the line's own baseline, in the size that most of the line has. */
function typicalOf(words: Word[]): Word {
  const [first] = words;
  if (
    words.every(w => w.size === first.size && w.baseline === first.baseline)
  ) {
    return first;
  }
  const legible = words.filter(word => ALPHANUMERIC.test(word.text));
  const counted = legible.length > 0 ? legible : words;
  const largest = most(counted, word => word.size);
  const large = counted.filter(word => word.size > 0.85 * largest);
  const [{ baseline }] = longest(
    groupBy(large, word => Math.round(word.baseline)).values(),
  );
  const level = counted.filter(word =>
    isNear(word.baseline, baseline, 0.07 * largest),
  );
  // Code within a line is often set smaller.
  const prose = level.filter(word => !word.face.isMonospace);
  return longest(
    groupBy(prose.length > 0 ? prose : level, word => word.size).values(),
  )[0];
}

function sharedFace(words: Word[]): Face {
  const [{ face }] = words;
  if (words.every(word => word.face === face)) {
    return face;
  }
  const legible = words.filter(word => ALPHANUMERIC.test(word.text));
  const isMostly = (trait: keyof Face) =>
    lengthOf(legible.filter(word => word.face[trait])) >
    0.9 * lengthOf(legible);
  return {
    name: face.name,
    isBold: isMostly('isBold'),
    isItalic: isMostly('isItalic'),
    isMonospace: isMostly('isMonospace'),
  };
}

/** The words must be in order from left to right. */
export function lineOf(words: Word[]): Line {
  const typical = typicalOf(words);
  let base = typical;
  let printed = '';
  let isStruck = false;
  words.forEach((word, index) => {
    const shift = riseOver(base, word, words[index - 1]);
    const rise = shift !== 0 && isInSmallPrint(words, index) ? 0 : shift;
    // The baseline of a scanned line drifts.
    if (
      word.size >= typical.size &&
      isNear(word.baseline, base.baseline, 0.15 * base.size)
    ) {
      base = word;
    }
    const space =
      index > 0 && isSpaceBetween(words[index - 1], word) ? ' ' : '';
    if (word.isStruck === isStruck) {
      printed += space;
    } else {
      printed += isStruck ? STRUCK + space : space + STRUCK;
    }
    printed += shifted(signOf(word, index === 0 && words.length > 1), rise);
    isStruck = word.isStruck;
  });
  printed += isStruck ? STRUCK : '';
  const marked = RIGHT_TO_LEFT.test(printed) ? asRead(printed) : printed;
  return {
    words,
    marked,
    text: marked.replaceAll(STRUCK, ''),
    left: words[0].left,
    right: most(words, word => word.right),
    baseline: typical.baseline,
    size: typical.size,
    face: sharedFace(words),
    order: least(words, word => word.order),
  };
}

export function joinPhrases(phrases: Line[]): Line {
  return phrases.length === 1
    ? phrases[0]
    : lineOf(phrases.flatMap(phrase => phrase.words));
}

import type { Face, Word } from './types';

/** Stands on both sides of struck words until a page is written. No cleaned text holds it. */
export const STRUCK = '\u0001';

const UNMAPPED = '\uFFFD';
const NO_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;
/** Ligatures, and the radicals that a font gives for the characters that look the same. */
const GLYPH_FORMS = /[\uFB00-\uFB06\u2F00-\u2FD5]/g;
const VERTICAL_PUNCTUATION = /[\uFE10-\uFE18\uFE35\uFE36\uFE39-\uFE48]/g;
const TO_FULL_WIDTH = 0xfee0;
const UNSEEN = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;

/**
 * Engines give control codes and lone surrogates for glyphs that they cannot map.
 * They go before offsets are taken, so that the text reads back as it was hashed.
 */
export const storable = (text: string) => text.replace(NO_CHARACTER, UNMAPPED);

function levelForm(vertical: string): string {
  const sign = vertical.normalize('NFKC');
  return sign > '~'
    ? sign
    : String.fromCharCode(sign.charCodeAt(0) + TO_FULL_WIDTH);
}

export function cleanRun(text: string): string {
  return storable(text)
    .replace(UNSEEN, '')
    .replace(/\s/g, ' ')
    .replace(GLYPH_FORMS, form => form.normalize('NFKC'))
    .replace(VERTICAL_PUNCTUATION, levelForm);
}

const ILLEGIBLE = /[\uE000-\uF8FF\uFFFD\uDB80-\uDBFF]/g;

/** A font with no map gives some glyphs as wrong letters, and then its spaces give it away. */
export function isIllegible(text: string): boolean {
  const unmapped = text.match(ILLEGIBLE)?.length ?? 0;
  if (unmapped === 0) {
    return false;
  }
  const spaces = text.split(/\s/).length - 1;
  const fraction = unmapped / (text.length - spaces);
  return fraction >= 0.5 || (fraction > 0.1 && unmapped > spaces + 2);
}

const BOLD = /bold|black|heavy|demi|-medi(?!um)|[-.]bd?$|bx|^(.{6}\+)?cmb\d/i;
const ITALIC = /ital|obli|-(bold)?it$|(cm|sf)ti\d/i;
const MONOSPACE =
  /mono(?!type)|courier|consol|menlo|monaco|typewriter|nimbusmon|sourcecode|firacode|(cm|sf|ec|tx)s?[il]?tt/i;

export function faceOf(font: string): Face {
  return {
    isBold: BOLD.test(font),
    isItalic: ITALIC.test(font),
    isMonospace: MONOSPACE.test(font),
    name: font,
  };
}

const SYMBOL_FONT = /dings|dingbat|WP-?(Math|Iconic|Typo)/i;
const PRIVATE_USE = 0xf000;
const SYMBOL_BULLET = '\uF0B7';
/** By font, the codes of boxes and ticks, which mean more than a bullet does. */
const TICKS: [font: RegExp, codes: string, signs: string][] = [
  [/wingdings[ -]?2/i, '£RSTPO', '☐☑☒☒✓✗'],
  [/wingdings(?![ -]?3)/i, '¨oqþýxüû', '☐☐☐☑☒☒✓✗'],
];

/** A glyph of a symbol font comes as whatever letter has its code, or as private use. */
export function signOf({ text, face }: Word, startsLine: boolean): string {
  if (text === SYMBOL_BULLET) {
    return '•';
  }
  const code = text.charCodeAt(0) % PRIVATE_USE;
  if (text.length > 1 || code > 0xff || !SYMBOL_FONT.test(face.name)) {
    return text;
  }
  const [, codes, signs] = TICKS.find(([font]) => font.test(face.name)) ?? [];
  const tick = codes && signs?.[codes.indexOf(String.fromCharCode(code))];
  return tick ?? (startsLine ? '•' : text);
}

const NARROW = " ijlftrI.,:;'’!|()[]/-";
const WIDE = 'mwMW%@—';

/** In ems, for a typical typeface. */
function roughWidth(character: string): number {
  if (NARROW.includes(character)) {
    return 0.28;
  }
  if (character >= '\u0300' && character <= '\u036F') {
    return 0;
  }
  if (WIDE.includes(character) || character >= '\u2E80') {
    return 0.88;
  }
  return character >= 'A' && character <= 'Z' ? 0.68 : 0.51;
}

/** About where each character starts, and then where the last one ends. */
export function edgesOf({ text, left, right, face }: Word): number[] {
  const edges = [0];
  for (let at = 0; at < text.length; at++) {
    edges.push(edges[at] + (face.isMonospace ? 1 : roughWidth(text[at])));
  }
  const scale = (right - left) / (edges[text.length] || 1);
  return edges.map(edge => left + edge * scale);
}

export function sliceWord(
  word: Word,
  start: number,
  end: number,
  edges = edgesOf(word),
): Word {
  return {
    ...word,
    text: word.text.slice(start, end),
    left: edges[start],
    right: edges[end],
    isSpaced: start === 0 && word.isSpaced,
  };
}

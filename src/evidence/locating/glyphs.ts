import type { TextRange } from '../../types/document';
import {
  DASHES,
  DOUBLE_QUOTES,
  foldCase,
  INVISIBLES,
  plainForms,
  SINGLE_QUOTES,
  SOFT_HYPHEN,
} from '../../document/typography';

/**
 * A text parted into glyphs (the letters, digits and signs that a quote must
 * repeat) and the gaps between them, where retyping is allowed some freedom.
 */
export interface Reading {
  raw: string;
  /** `raw` with its markup hidden. */
  visible: string;
  /** The part that the glyphs come from. The rest is context. */
  range: TextRange;
  glyphs: string;
  /** `glyphs` in lower case. */
  key: string;
  /** Each glyph's range in `raw`. The glyphs of a ligature or an accented letter share one. */
  starts: number[];
  ends: number[];
}

const GLYPH_RUN = new RegExp(
  `[^\\s${INVISIBLES}${SOFT_HYPHEN}${DASHES}${SINGLE_QUOTES}${DOUBLE_QUOTES}*_>\\[\\]＊＿＞［］]+`,
  'g',
);
const ACCENTED_CHARACTER = /[^][\u0300-\u036F\uDC00-\uDFFF]*/g;
const ASCII = /^[!-~]+$/;

/** İ stays whole, because its dot is no accent: it is the capital of i. */
function spellOut(text: string): string {
  return ASCII.test(text)
    ? text
    : plainForms(text).normalize('NFD').replaceAll('I\u0307', 'İ');
}

export function readGlyphs(
  raw: string,
  visible: string,
  range: TextRange,
): Reading {
  const starts: number[] = [];
  const ends: number[] = [];
  let glyphs = '';
  const text = visible.slice(range.start, range.end);
  for (const { 0: run, index } of text.matchAll(GLYPH_RUN)) {
    let offset = range.start + index;
    const spelled = spellOut(run);
    if (spelled.length === run.length) {
      glyphs += spelled;
      while (starts.length < glyphs.length) {
        starts.push(offset);
        ends.push(++offset);
      }
      continue;
    }
    for (const character of run.match(ACCENTED_CHARACTER) ?? []) {
      glyphs += spellOut(character);
      while (starts.length < glyphs.length) {
        starts.push(offset);
        ends.push(offset + character.length);
      }
      offset += character.length;
    }
  }
  return { raw, visible, range, glyphs, key: foldCase(glyphs), starts, ends };
}

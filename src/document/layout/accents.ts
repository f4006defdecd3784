import { countUpTo } from '../offsets';
import { edgesOf, sliceWord } from './characters';
import { isNear, middleOf, sharedWidth, widthOf } from './geometry';
import { hasLetters } from './textClues';
import type { Word } from './types';

const SPACING = '`´ˆ^˜~¯ˉ˘˙¨˚˝ˇ¸˛';
const COMBINING =
  '\u0300\u0301\u0302\u0302\u0303\u0303\u0304\u0304\u0306\u0307\u0308\u030A\u030B\u030C\u0327\u0328';
const AT_AN_END = new RegExp(`^[${SPACING}]|[${SPACING}]$`);
const DOTTED: Record<string, string> = { ı: 'i', ȷ: 'j' };
/** An accent's letter is mostly next to it in the file, but can be anywhere. */
const MOST_TRIES = 10_000;

function splitOffAccents(piece: Word): Word[] {
  const { text } = piece;
  const start = SPACING.includes(text[0]) ? 1 : 0;
  const isLast = text.length > 1 && SPACING.includes(text[text.length - 1]);
  const end = text.length - (isLast ? 1 : 0);
  if (end - start === text.length) {
    return [piece];
  }
  return [
    sliceWord(piece, 0, start),
    sliceWord(piece, start, end),
    sliceWord(piece, end, text.length),
  ].filter(part => part.text !== '');
}

function putOn(host: Word | undefined, accent: Word): boolean {
  const middle = middleOf(accent);
  if (
    !host ||
    middle <= host.left ||
    middle >= host.right ||
    !isNear(host.baseline, accent.baseline, 0.45 * host.size)
  ) {
    return false;
  }
  const { text } = host;
  const at = countUpTo(edgesOf(host), middle) - 1;
  const letter = DOTTED[text[at]] ?? text.charAt(at);
  if (letter.toLowerCase() === letter.toUpperCase()) {
    return false;
  }
  const accented = letter + COMBINING[SPACING.indexOf(accent.text)];
  host.text = text.slice(0, at) + accented.normalize() + text.slice(at + 1);
  host.isSpaced ||= at === 0 && accent.isSpaced;
  return true;
}

/** TeX and others draw an accent as a glyph of its own, over its letter. */
export function withAccentsJoined(pieces: Word[]): Word[] {
  const count = pieces.filter(piece => AT_AN_END.test(piece.text)).length;
  if (count === 0) {
    return pieces;
  }
  const reach = Math.ceil(MOST_TRIES / count) + 1;
  return pieces.flatMap(splitOffAccents).filter((piece, index, all) => {
    if (piece.text.length === 1 && SPACING.includes(piece.text)) {
      for (let away = 1; away < Math.min(all.length, reach); away++) {
        if (
          putOn(all[index + away], piece) ||
          putOn(all[index - away], piece)
        ) {
          return false;
        }
      }
    }
    return true;
  });
}

/** This font has no digits: its "6" is a stroke through the next sign, and its "7" the bar of "↦". */
const TEX_SYMBOLS = /CMB?SY\d/;
const STROKE = '\u0338';

const negated = (text: string) =>
  (text[0] + STROKE).normalize() + text.slice(1);

/** TeX draws "≠" and "∉" as two glyphs, which would read as "6=" and "∈/". */
export function withSignsJoined(pieces: Word[]): Word[] {
  return pieces.filter((piece, index) => {
    const { text, face } = piece;
    const crossed =
      text === '/' &&
      [pieces[index - 1], pieces[index + 1]].find(
        other =>
          other?.text === '∈' && sharedWidth(other, piece) > widthOf(piece) / 2,
      );
    if (crossed) {
      crossed.text = '∉';
      return false;
    }
    if (
      (text.includes('6') || text.includes('7')) &&
      TEX_SYMBOLS.test(face.name)
    ) {
      const next = pieces[index + 1];
      piece.text = text
        .replace('7→', '↦')
        .replace(/6(.)/g, (_, sign) => negated(sign));
      if (next && !hasLetters(next.text[0]) && piece.text.endsWith('6')) {
        next.text = negated(next.text);
        piece.text = piece.text.slice(0, -1);
      }
    }
    return piece.text !== '';
  });
}

import type { PdfRun } from '../../types/pdf';
import { cleanRun, edgesOf, faceOf, sliceWord } from './characters';
import { asPrinted, RIGHT_TO_LEFT } from './direction';
import { isNear } from './geometry';
import { turner } from './turning';
import type { Face, Word } from './types';

const PLAIN_WORD = /^[!-~]+ ?$/;
/** In ems. */
const SPACE = 0.26;
const TOUCHING = 0.08;

/** Cuts runs at their spaces. A word's place within a longer run is an estimate. */
export function piecesOf(runs: PdfRun[], angle: number): Word[] {
  const { along, down } = turner(angle);
  const faces = new Map<string, Face>();
  const pieces: Word[] = [];
  let isSpaced = false;

  runs.forEach(({ text, x, y, width, size, font = '' }, order) => {
    const face = faces.get(font) ?? faceOf(font);
    faces.set(font, face);
    const left = along(x, y);
    const run: Word = {
      text,
      left,
      right: left + width,
      baseline: down(x, y),
      size,
      face,
      order,
      isSpaced,
      isStruck: false,
    };
    if (PLAIN_WORD.test(text)) {
      isSpaced = text.endsWith(' ');
      if (isSpaced) {
        const even = width / text.length;
        run.text = text.slice(0, -1);
        run.right -= face.isMonospace ? even : Math.min(even, SPACE * size);
      }
      pieces.push(run);
      return;
    }
    const clean = cleanRun(text);
    run.text = RIGHT_TO_LEFT.test(clean) ? asPrinted(clean) : clean;
    const edges = edgesOf(run);
    let start = 0;
    run.text.split(' ').forEach(({ length }, index) => {
      isSpaced ||= index > 0;
      if (length > 0) {
        const piece = sliceWord(run, start, start + length, edges);
        piece.isSpaced = isSpaced;
        pieces.push(piece);
        isSpaced = false;
      }
      start += length + 1;
    });
  });
  return pieces;
}

/** How many of a piece's first characters are printed over the same last ones of the word. */
function overprinted(word: Word, piece: Word): number {
  const edges = edgesOf(piece);
  const longest = Math.min(word.text.length, piece.text.length);
  for (let count = longest; count > 0; count--) {
    const slack = Math.min(0.45 * (edges[count] - piece.left), piece.size / 2);
    if (
      isNear(edges[count], word.right, slack) &&
      word.text.endsWith(piece.text.slice(0, count))
    ) {
      return count;
    }
  }
  return 0;
}

/** Joins the pieces that touch, and reads once what is struck twice to look bold. */
export function joinPieces(pieces: Word[]): Word[] {
  const words: Word[] = [];
  let word: Word | undefined;
  pieces.forEach(piece => {
    const { size, text } = piece;
    if (
      word &&
      piece.left - word.right < TOUCHING * size &&
      isNear(piece.baseline, word.baseline, TOUCHING * size) &&
      isNear(size, word.size, 0.02 * size)
    ) {
      const overlap = word.right - piece.left;
      const repeated = overlap > 0.12 * size ? overprinted(word, piece) : 0;
      const touches =
        overlap < 0.2 * size &&
        !piece.isSpaced &&
        piece.face === word.face &&
        piece.isStruck === word.isStruck;
      if (repeated > 0 || touches) {
        word.text += text.slice(repeated);
        word.right = Math.max(word.right, piece.right);
        return;
      }
    }
    word = piece;
    word.order = words.length;
    words.push(word);
  });
  return words;
}

import { countUpTo } from '../offsets';
import { edgesOf, sliceWord } from './characters';
import {
  byBaseline,
  least,
  lengthOf,
  most,
  sharedWidth,
  sum,
  widthOf,
} from './geometry';
import type { Box, Word } from './types';

/** In ems above the baseline: higher than an underline and lower than a bar over a letter. */
const LOWEST = 0.14;
const HIGHEST = 0.5;
const TALLEST_TYPE = 72;
const WORD_CHARACTERS = /^[\p{L}\p{N}]{2}$/u;

/** Where a stroke ends in a piece. The place is an estimate, so it never cuts between letters or digits. */
function cutNear(piece: Word, x: number): number {
  const edges = edgesOf(piece);
  return edges.reduce(
    (best, edge, at) =>
      Math.abs(edge - x) < Math.abs(edges[best] - x) &&
      !WORD_CHARACTERS.test(piece.text.slice(at - 1, at + 1))
        ? at
        : best,
    0,
  );
}

function strike(piece: Word, strokes: Box[]): Word[] {
  const start = cutNear(
    piece,
    least(strokes, stroke => stroke.left),
  );
  const end = cutNear(
    piece,
    most(strokes, stroke => stroke.right),
  );
  return [
    sliceWord(piece, 0, start),
    { ...sliceWord(piece, start, end), isStruck: true },
    sliceWord(piece, end, piece.text.length),
  ].filter(part => part.text !== '');
}

/** A chart's grid line or an arrow also crosses words, but goes on past them. */
function fitsWords(rule: Box, crossed: Word[]): boolean {
  const em = most(crossed, piece => piece.size);
  return (
    (lengthOf(crossed) > 1 || widthOf(rule) < em) &&
    rule.left > least(crossed, piece => piece.left) - em &&
    rule.right < most(crossed, piece => piece.right) + 1.5 * em &&
    sum(crossed, piece => sharedWidth(piece, rule)) > 0.5 * widthOf(rule)
  );
}

export function withStrikes(
  pieces: Word[],
  rules: Box[],
  strikeOuts: Box[],
): Word[] {
  if (rules.length + strikeOuts.length === 0) {
    return pieces;
  }
  const sorted = [...pieces].sort(byBaseline);
  const baselines = sorted.map(piece => piece.baseline);
  const reach = Math.min(
    TALLEST_TYPE,
    most(pieces, piece => piece.size),
  );
  const strokes = new Map<Word, Box[]>();

  function crossedBy(box: Box, lowest: number, highest: number): Word[] {
    const y = (box.top + box.bottom) / 2;
    return sorted
      .slice(
        countUpTo(baselines, y + Math.min(0, lowest * reach)),
        countUpTo(baselines, y + highest * reach),
      )
      .filter(piece => {
        const height = (piece.baseline - y) / piece.size;
        return (
          height > lowest && height < highest && sharedWidth(piece, box) > 0
        );
      });
  }
  function add(stroke: Box, crossed: Word[]) {
    for (const piece of crossed) {
      strokes.set(piece, [...(strokes.get(piece) ?? []), stroke]);
    }
  }

  for (const rule of rules) {
    const crossed = crossedBy(rule, LOWEST, HIGHEST);
    add(rule, fitsWords(rule, crossed) ? crossed : []);
  }
  for (const box of strikeOuts) {
    add(box, crossedBy(box, -0.15, 0.8));
  }
  return strokes.size === 0
    ? pieces
    : pieces.flatMap(piece => {
        const over = strokes.get(piece);
        return over ? strike(piece, over) : piece;
      });
}

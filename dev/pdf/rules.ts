import { MAX_RULE_THICKNESS, type PdfBox } from '../../src/types/pdf';
import { boxAround, type Matrix } from './matrix';

const MOVE = 0;
const LINE = 1;
const CLOSE = 4;
/** How many numbers follow each of pdf.js's path steps: move, line, two curves, close. */
const OPERANDS = [2, 2, 6, 4, 0];

/** The points of each part of a path that has no curve. */
function straightParts(path: ArrayLike<number>): number[][] {
  const parts: { points: number[]; isCurved: boolean }[] = [];
  for (let at = 0; at < path.length; at += 1 + OPERANDS[path[at]]) {
    const part = parts.at(-1);
    if (path[at] === MOVE || !part) {
      parts.push({ points: [path[at + 1], path[at + 2]], isCurved: false });
    } else if (path[at] === LINE) {
      part.points.push(path[at + 1], path[at + 2]);
    } else if (path[at] === CLOSE) {
      part.points.push(part.points[0], part.points[1]);
    } else {
      part.isCurved = true;
    }
  }
  return parts.filter(part => !part.isCurved).map(part => part.points);
}

function sidesOf(points: number[]): number[][] {
  return Array.from({ length: points.length / 2 - 1 }, (_, side) =>
    points.slice(2 * side, 2 * side + 4),
  );
}

export function rulesOf(
  path: ArrayLike<number>,
  matrix: Matrix,
  isStroked: boolean,
): PdfBox[] {
  const parts = straightParts(path);
  return (isStroked ? parts.flatMap(sidesOf) : parts)
    .map(points => boxAround(matrix, points))
    .filter(
      ({ width, height }) =>
        Math.min(width, height) <= MAX_RULE_THICKNESS &&
        Math.max(width, height) > MAX_RULE_THICKNESS,
    );
}

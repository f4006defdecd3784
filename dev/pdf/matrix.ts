import type { PdfBox } from '../../src/types/pdf';

export type Matrix = ArrayLike<number>;
type Point = [x: number, y: number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export function apply(matrix: Matrix, x: number, y: number): Point {
  return [
    matrix[0] * x + matrix[2] * y + matrix[4],
    matrix[1] * x + matrix[3] * y + matrix[5],
  ];
}

/** The upright box around points that are given as x, y, x, y and so on. */
export function boxAround(matrix: Matrix, points: ArrayLike<number>): PdfBox {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < points.length; at += 2) {
    const [x, y] = apply(matrix, points[at], points[at + 1]);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

import type { PdfBox, PdfRun } from '../../types/pdf';
import { CJK } from '../typography';
import { cutWhere, groupBy, isNear, median } from './geometry';
import type { Box } from './types';

/** In degrees. The lines of a scan are never quite straight. */
const SKEW = 6;
const CJK_GLYPH = new RegExp(`^[${CJK}\\u2E80-\\u2FDF\\uFF10-\\uFF5A]$`);

/** Gives the functions that turn the page until text at this angle is upright. */
export function turner(angle: number) {
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  return {
    along: (x: number, y: number) => x * cos + y * sin,
    down: (x: number, y: number) => y * cos - x * sin,
  };
}

export function turnBox({ left, right, top, bottom }: Box, angle: number): Box {
  const { along, down } = turner(angle);
  const corners = (axis: typeof along) => [
    axis(left, top),
    axis(right, top),
    axis(left, bottom),
    axis(right, bottom),
  ];
  return {
    left: Math.min(...corners(along)),
    right: Math.max(...corners(along)),
    top: Math.min(...corners(down)),
    bottom: Math.max(...corners(down)),
  };
}

export function uprightBox({ x, y, width, height }: PdfBox, angle: number) {
  const box = { left: x, right: x + width, top: y, bottom: y + height };
  return angle === 0 ? box : turnBox(box, angle);
}

function angleOf({ angle = 0 }: PdfRun): number {
  const square = 90 * Math.round(angle / 90);
  const rounded = isNear(angle, square, SKEW) ? square : Math.round(angle);
  return ((rounded % 360) + 360) % 360;
}

function isStacked(above: PdfRun, run: PdfRun): boolean {
  return (
    isNear(run.x, above.x, 0.1 * run.size) &&
    isNear(run.y - above.y, run.size, 0.3 * run.size) &&
    angleOf(run) === 0 &&
    CJK_GLYPH.test(above.text) &&
    CJK_GLYPH.test(run.text)
  );
}

/** Vertical writing is often drawn as upright glyphs, one below the other. */
function turnStacks(runs: PdfRun[]): PdfRun[] {
  if (!runs.some((run, at) => at > 0 && isStacked(runs[at - 1], run))) {
    return runs;
  }
  return cutWhere(runs, (above, run) => !isStacked(above, run)).flatMap(
    stack =>
      stack.length < 3
        ? stack
        : stack.map(run => ({
            ...run,
            x: run.x + run.size / 2,
            y: run.y - 0.88 * run.size,
            width: run.size,
            angle: 90,
          })),
  );
}

/** The angle of runs that were grouped under `angle`, with the skew that they share. */
export function exactAngle(runs: PdfRun[], angle: number): number {
  const skewOf = (run: PdfRun) =>
    (((run.angle ?? 0) - angle + 900) % 360) - 180;
  return runs.some(run => skewOf(run) !== 0)
    ? angle + median(runs.map(skewOf))
    : angle;
}

export function runsByAngle(runs: PdfRun[]): Map<number, PdfRun[]> {
  return groupBy(turnStacks(runs), angleOf);
}

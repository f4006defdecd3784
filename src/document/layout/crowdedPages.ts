import type { PdfPage, PdfRun, PrintedPage } from '../../types/pdf';
import { cleanRun } from './characters';
import { fieldText } from './fields';
import { isNear, lengthOf, sum } from './geometry';
import { WORD_GAP } from './lines';

/** A page of small print has a tenth of either. Layout would hold up the screen on more. */
const MOST_CHARACTERS = 100_000;
const MOST_PLACES = 3000;

export function characterCount(page: PdfPage): number {
  return typeof page === 'string'
    ? page.length
    : lengthOf(page.runs) +
        sum(page.fields ?? [], ({ value }) => `${value}`.length);
}

/** In ems, at whatever angle the two run. */
const jumpBetween = (a: PdfRun, b: PdfRun) =>
  (Math.hypot(b.x - a.x, b.y - a.y) - a.width) / a.size;

/** Such as a map with thousands of names. */
export function isCrowded(page: PrintedPage): boolean {
  const { runs, fields = [] } = page;
  const jumps = (run: PdfRun, at: number) =>
    at > 0 && Math.abs(jumpBetween(runs[at - 1], run)) > 1;
  return (
    characterCount(page) > MOST_CHARACTERS ||
    (runs.length + fields.length > MOST_PLACES &&
      runs.filter(jumps).length + fields.length > MOST_PLACES)
  );
}

export function inFileOrder({ runs, fields = [] }: PrintedPage): string {
  const printed = runs.map((run, at) => {
    const next = runs[at + 1];
    if (!next || Math.abs(jumpBetween(run, next)) < WORD_GAP) {
      return cleanRun(run.text);
    }
    const isSameLine = isNear(run.y, next.y, run.size / 2);
    return cleanRun(run.text).trimEnd() + (isSameLine ? ' ' : '\n');
  });
  return [printed.join(''), ...fields.map(fieldText)].join('\n');
}

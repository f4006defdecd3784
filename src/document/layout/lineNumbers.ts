import {
  byBaseline,
  cutWhere,
  isNear,
  least,
  most,
  rowsOf,
  share,
  sharedWidth,
} from './geometry';
import { lineOf } from './lines';
import { proseShare } from './prose';
import type { Extent, Line, Word } from './types';

const NUMBER = /^\d{1,5}$/;
/** As on pleading paper, whose numbers need not stand beside text. */
const A_PAGE_OF_NUMBERS = 20;

type Side = 'left' | 'right';

function outerNumbers(phrases: Line[], side: Side): Word[][] {
  const numbers = phrases
    .map(({ words }) => words[side === 'left' ? 0 : words.length - 1])
    .filter(word => NUMBER.test(word.text))
    .sort((a, b) => a.left - b.left);
  return cutWhere(numbers, (a, b) => sharedWidth(a, b) <= 0).map(column =>
    column.sort(byBaseline),
  );
}

/** A table's rows and a list's items are counted too, but no sentence runs through their numbers. */
function countsLines(
  column: Word[],
  side: Side,
  phrases: Line[],
  earlier: Word[],
): boolean {
  const [first] = column;
  const last = column[column.length - 1];
  const steps = column
    .slice(1)
    .map((word, at) => Number(word.text) - Number(column[at].text));
  const band: Extent = {
    left: least(column, word => word.left),
    right: most(column, word => word.right),
  };
  const goesOn = earlier.some(
    word => sharedWidth(word, band) > 0 && word.size === first.size,
  );
  const step = [1, 5, 10].find(by => share(steps, s => s === by) > 0.8);
  if (!(steps.length === 0 ? goesOn : step)) {
    return false;
  }
  const level = phrases.filter(
    ({ baseline, size }) =>
      baseline > first.baseline - size / 2 &&
      baseline < last.baseline + size / 2,
  );
  const inBand = level.filter(phrase => sharedWidth(phrase, band) > 0);
  if (inBand.length > column.length) {
    return false;
  }
  const isInside = (phrase: Line) =>
    side === 'left' ? phrase.left > band.left : phrase.right < band.right;
  const text = without(level, column);
  const rows = rowsOf(text.filter(isInside));
  const isOutermost = text.every(isInside);
  if (
    !isOutermost &&
    proseShare(rowsOf(text.filter(p => !isInside(p)))) < 0.5
  ) {
    return false;
  }
  if (goesOn || step !== 1) {
    return goesOn || rows.length >= 3 * steps.length;
  }
  const pitch = (last.baseline - first.baseline) / steps.length;
  const fillsPage =
    column.length >= A_PAGE_OF_NUMBERS &&
    rows.length !== column.length &&
    column.every((word, at) =>
      isNear(word.baseline, first.baseline + at * pitch, 0.3 * pitch),
    );
  return fillsPage || proseShare(rows) >= 0.4;
}

function without(phrases: Line[], numbers: Word[]): Line[] {
  const gone = new Set(numbers);
  return phrases.flatMap(phrase => {
    const { words } = phrase;
    if (!gone.has(words[0]) && !gone.has(words[words.length - 1])) {
      return phrase;
    }
    const rest = words.filter(word => !gone.has(word));
    return rest.length > 0 ? lineOf(rest) : [];
  });
}

/** `earlier` are those of the page before, which vouch for a page with only a few. */
export function takeLineNumbers(phrases: Line[], earlier: Word[]) {
  let rest = phrases;
  let numbers: Word[] = [];
  for (const side of ['left', 'right'] as const) {
    for (const column of outerNumbers(rest, side)) {
      if (countsLines(column, side, rest, earlier)) {
        numbers = numbers.concat(column);
        rest = without(rest, column);
      }
    }
  }
  return { numbers, rest };
}

import {
  byBaseline,
  cutWhere,
  isLevel,
  isNear,
  isSameSize,
  least,
  most,
  rowsOf,
  share,
  sharedWidth,
} from './geometry';
import { lineOf } from './lines';
import { proseShare, runOns } from './prose';
import type { Extent, Line, Word } from './types';

const NUMBER = /^\d{1,5}$/;
/** As on pleading paper, whose numbers need not stand beside text. */
const A_PAGE_OF_NUMBERS = 20;

const STEPS = [1, 5, 10];
/** The share of lines that a sentence must run into. */
const RUNNING = 0.3;

const SIDES = ['left', 'right'] as const;

function outerNumbers(phrases: Line[]): Word[][] {
  const numbers = phrases
    .flatMap(({ words }) =>
      words.length > 2 ? [words[0], words[words.length - 1]] : words,
    )
    .filter(word => NUMBER.test(word.text))
    .sort((a, b) => a.left - b.left);
  return cutWhere(numbers, (a, b) => sharedWidth(a, b) <= 0).map(column =>
    column.sort(byBaseline),
  );
}

/** A table's rows and a list's items are counted too, but no sentence runs through their numbers. */
function countsLines(
  column: Word[],
  side: (typeof SIDES)[number],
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
    word =>
      sharedWidth(word, band) > 0 &&
      isSameSize(word.size, first.size) &&
      STEPS.some(by =>
        [by, Number(word.text) + by].includes(Number(first.text)),
      ),
  );
  const step =
    steps.length === 0
      ? STEPS.find(by => Number(first.text) % by === 0 && (by > 1 || goesOn))
      : STEPS.find(by => share(steps, taken => taken === by) > 0.8);
  if (!step) {
    return false;
  }
  const reach = steps.length === 0 ? 5 : 0.5;
  const text = without(
    phrases.filter(
      ({ baseline, size }) =>
        baseline > first.baseline - reach * size &&
        baseline < last.baseline + reach * size,
    ),
    column,
  );
  const isInside = (phrase: Line) =>
    side === 'left' ? phrase.right > band.right : phrase.left < band.left;
  const outside = rowsOf(text.filter(phrase => !isInside(phrase)));
  if (
    share(text, phrase => sharedWidth(phrase, band) > 0) > 0.1 ||
    (outside.length > 0.1 * column.length && proseShare(outside) < RUNNING)
  ) {
    return false;
  }
  const rows = rowsOf(text.filter(isInside));
  if (goesOn) {
    return true;
  }
  if (step > 1) {
    return steps.length === 0
      ? rows.length >= 5 &&
          proseShare(rows) >= RUNNING &&
          phrases.some(({ words }) => words.length === 1 && words[0] === first)
      : isNear(rows.length - 1, step * steps.length, 0.3 * rows.length);
  }
  const pitch = (last.baseline - first.baseline) / steps.length;
  const fillsPage =
    column.length >= A_PAGE_OF_NUMBERS &&
    share(rows, row => row.length > 2) < 0.3 &&
    (rows.length !== column.length || proseShare(rows) > 0.1) &&
    column.every((word, at) =>
      isNear(word.baseline, first.baseline + at * pitch, 0.3 * pitch),
    );
  const runThrough = runOns(rows).filter(
    (runsOn, at) => runsOn && column.some(word => isLevel(word, rows[at][0])),
  );
  return fillsPage || runThrough.length >= Math.max(2, RUNNING * steps.length);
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
  for (const column of outerNumbers(phrases)) {
    if (SIDES.some(side => countsLines(column, side, rest, earlier))) {
      numbers = numbers.concat(column);
      rest = without(rest, column);
    }
  }
  return { numbers, rest };
}

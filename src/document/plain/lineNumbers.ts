import { runsOf } from '../offsets';
import { isPunctuated, startsInLowerCase } from '../sentenceBreaks';
import { type Line, shorten } from './lines';

const LEADING_NUMBER = /^(\d{1,4})(?:\s+|$)/;
const TRAILING_NUMBER = /\s*(\d{1,4})$/;
const MIN_NUMBERED_LINES = 5;

const isDigit = (character: string) => character >= '0' && character <= '9';

/** Rows of a table or a list count up too, but their words do not run on from line to line. */
function isRunningProse(texts: string[]): boolean {
  const runOns = texts.filter(
    (text, i) =>
      i > 0 && startsInLowerCase(text) && /[^.!?]$/.test(texts[i - 1]),
  );
  const endings = new Set(texts.map(text => text.slice(-4)));
  return (
    runOns.length >= 2 &&
    runOns.some(isPunctuated) &&
    endings.size > texts.length / 2
  );
}

function takeNumbers(lines: Line[], isLeading: boolean): void {
  const numbered = lines.flatMap((line, index) => {
    const match =
      isDigit(line.text[isLeading ? 0 : line.text.length - 1]) &&
      line.role === 'paragraph' &&
      !line.number &&
      (isLeading
        ? LEADING_NUMBER.exec(line.text)
        : TRAILING_NUMBER.exec(line.text.slice(-8)));
    return match
      ? { line, index, digits: match[1], length: match[0].length }
      : [];
  });
  // A figure in the text can stand between two of them, or be run into one.
  const inStep = numbered.filter((entry, i) =>
    [-1, 1].some(
      step =>
        Number(numbered[i + step]?.digits) === Number(entry.digits) + step &&
        numbered[i + step].index === entry.index + step,
    ),
  );
  const follows = (entry: (typeof inStep)[number], above: typeof entry) => {
    const rise = Number(entry.digits) - Number(above.digits);
    return (rise > 0 && rise <= 3) || entry.digits === '1';
  };
  runsOf(inStep, follows).forEach(run => {
    const texts = run.map(({ line, length }) =>
      isLeading ? line.text.slice(length) : line.text.slice(0, -length),
    );
    if (run.length < MIN_NUMBERED_LINES || !isRunningProse(texts)) {
      return;
    }
    run.forEach(({ line, digits, length }) => {
      const start = isLeading ? line.start : line.end - digits.length;
      if (line.text === digits) {
        line.role = 'aside';
      } else {
        shorten(line, isLeading ? length : 0, isLeading ? 0 : length);
        line.number = { start, end: start + digits.length };
      }
    });
  });
}

/** Takes the margin's numbers out of the lines of a manuscript or a court transcript. */
export function markLineNumbers(lines: Line[], isPrinted: boolean): void {
  if (
    lines.filter(line => isDigit(line.text[0])).length >= MIN_NUMBERED_LINES
  ) {
    takeNumbers(lines, true);
  }
  if (isPrinted) {
    takeNumbers(lines, false);
  }
}

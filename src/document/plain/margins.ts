import type { SourceText, TextRange } from '../../types/document';
import { offsetsOfToken, textBefore } from '../offsets';
import { pageAround } from '../pages';
import { splitRange, trimmed } from '../parsing/draft';
import { isBulleted } from '../parsing/listMarkers';
import { remembered } from '../remembered';
import { endsInStop } from '../sentenceBreaks';
import type { Line } from './lines';

interface MarginLine {
  start: number;
  line: string;
  /** Its text less its numbers. */
  words: string;
  numbers: number[];
}

interface Sheet extends TextRange {
  /** Its first lines and its last, each from the edge inward. */
  margins: MarginLine[][];
}

/** When all of this many lines recur, the page itself does, as in a form letter. */
const MARGIN_LINES = 5;
const MARGIN_LENGTH = 600;
/** Two each way, since left and right pages may have different headers. */
const NEAR = 2;
/** Slides share a title for a while, so theirs must recur further off. */
const FAR = 8;
const SLIDE_LENGTH = 1500;
const MOST = 0.7;
const LONGEST_SHEET = 8000;
const MAX_FEEDS = 16;

const PAGE_LABEL =
  /^(?:(?:page|seite|página|pagina) \d+(?: (?:of|von|de|sur|di) \d+)?|[-–—] ?\d{1,4} ?[-–—]|第 ?\d+ ?页)$|\[Page \d+\]$/i;
/** These count up with the pages when each has one. */
const TITLE_OF_PART =
  /^(?:chapter|question|section|step|exercise|problem|lesson|day|week|table|figure) \d/i;
/** What is left of "7", "7/20", "3-7" or "B-7" without its digits. */
const NUMBER_ONLY = /^(?:\/|[A-Z]{0,2}-)?$/;
const ROMAN_NUMBER = 'a Roman number';
const ROMAN = /^(?=.)x{0,3}(?:i[xv]|v?i{0,3})$/;

/** A PDF's page, or what lies between the form feeds of a text file. */
function rangeOfSheet(source: SourceText, offset: number): TextRange {
  const { text, kind } = source;
  if (kind === 'pdf') {
    return pageAround(source, offset);
  }
  const before = textBefore(text, offset, LONGEST_SHEET);
  const after = text.slice(offset, offset + LONGEST_SHEET);
  return {
    start: offset - before.length + before.lastIndexOf('\f') + 1,
    end: offset + (after.indexOf('\f') + 1 || after.length),
  };
}

/** The first lines that are not blank, taken in the order given. */
function marginOf(text: string, ranges: TextRange[]): MarginLine[] {
  const margin: MarginLine[] = [];
  for (let i = 0; i < ranges.length && margin.length < MARGIN_LINES; i++) {
    const { start, end } = trimmed(text, ranges[i]);
    const line = text.slice(start, end);
    if (line) {
      const numbers = line.match(/\d+/g) ?? [];
      const words =
        numbers.length > 0 || line.includes('  ')
          ? line.replace(/[\d\s]+/g, ' ').trim()
          : line;
      margin.push({
        start,
        line,
        words: ROMAN.test(line) ? ROMAN_NUMBER : words,
        numbers: numbers.map(Number),
      });
    }
  }
  return margin;
}

const sheetFrom = remembered((source, offset): Sheet => {
  const { text } = source;
  const { start, end } = rangeOfSheet(source, offset);
  const top = splitRange(
    text,
    { start, end: Math.min(end, start + MARGIN_LENGTH) },
    '\n',
  );
  const foot = splitRange(
    text,
    { start: Math.max(start, end - MARGIN_LENGTH), end },
    '\n',
  );
  return {
    start,
    end,
    margins: [marginOf(text, top), marginOf(text, foot.reverse())],
  };
});

function sheetAt(source: SourceText, offset: number): Sheet {
  const { start, end } = rangeOfSheet(source, offset);
  return sheetFrom(source, end - start < LONGEST_SHEET ? start : offset);
}

/** The sheets on either side, each with how many pages later it is. */
function sheetsAround(
  source: SourceText,
  sheet: Sheet,
  reach: number,
): [Sheet, number][] {
  const found: [Sheet, number][] = [];
  for (const step of [-1, 1]) {
    let other = sheet;
    for (
      let i = 1;
      i <= reach &&
      (step < 0 ? other.start > 0 : other.end < source.text.length);
      i++
    ) {
      other = sheetAt(source, step < 0 ? other.start - 1 : other.end);
      if (other.margins[0].length > 0) {
        found.push([other, step * i]);
      }
    }
  }
  return found;
}

/** On how many of the sheets the line recurs, with its numbers the same or in step with the page. */
function recurrences(
  { words, numbers }: MarginLine,
  sheets: [Sheet, number][],
): number {
  return sheets.filter(([{ margins }, distance]) =>
    margins.some(margin =>
      margin.some(
        other =>
          other.words === words &&
          numbers.every(
            number =>
              other.numbers.includes(number + distance) ||
              (numbers.length + words.length > 1 &&
                other.numbers.includes(number)),
          ),
      ),
    ),
  ).length;
}

function recurs(entry: MarginLine, near: [Sheet, number][]): boolean {
  const isNumber =
    entry.words === ROMAN_NUMBER || NUMBER_ONLY.test(entry.words);
  return recurrences(entry, near) >= (isNumber || near.length < 2 ? 1 : 2);
}

function isPageNumber(entry: MarginLine, near: [Sheet, number][]): boolean {
  const { line, words, numbers } = entry;
  const isNumber =
    words === ROMAN_NUMBER ||
    (NUMBER_ONLY.test(words) && numbers.length > 0 && !/\d\s+\d/.test(line));
  return PAGE_LABEL.test(line) || (isNumber && recurs(entry, near));
}

function runsThroughSlides(
  source: SourceText,
  sheet: Sheet,
  entry: MarginLine,
): boolean {
  const far = sheetsAround(source, sheet, FAR);
  // A stamp is the same on every page, or is one code. A page's only words are otherwise its text.
  const isOnlyText =
    sheet.margins[0].length === 1 &&
    entry.line.includes(' ') &&
    recurrences(
      entry,
      far.map(([other]) => [other, 0]),
    ) === 0;
  return (
    !endsInStop(entry.line) &&
    !isOnlyText &&
    recurrences(entry, far) > far.length * MOST
  );
}

/** Where the running lines of the sheet at an offset start. */
const runningLinesAt = remembered((source, offset): number[] => {
  const sheet = sheetAt(source, offset);
  const near = sheetsAround(source, sheet, NEAR);
  const isAmongSlides = [sheet, ...near.map(([other]) => other)].every(
    ({ start, end }) => end - start < SLIDE_LENGTH,
  );
  const isRunning = (entry: MarginLine) =>
    entry.words.length > 2 &&
    recurs(entry, near) &&
    !isBulleted(entry.line) &&
    !TITLE_OF_PART.test(entry.line) &&
    (isAmongSlides
      ? runsThroughSlides(source, sheet, entry)
      : !entry.line.endsWith(':'));
  return sheet.margins.flatMap(margin => {
    const isRepeatedPage =
      margin.length >= (isAmongSlides ? 3 : MARGIN_LINES) &&
      margin.every(entry => recurs(entry, near));
    const count = margin.findIndex(
      entry =>
        !isPageNumber(entry, near) && (isRepeatedPage || !isRunning(entry)),
    );
    return margin
      .slice(0, count < 0 ? margin.length : count)
      .map(({ start }) => start);
  });
});

/** Sets aside page numbers, and the lines that recur at the edges of the pages nearby. */
export function markRunningLines(
  source: SourceText,
  lines: Line[],
  range: TextRange,
): void {
  const from = Math.max(0, range.start - MARGIN_LENGTH);
  const places =
    source.kind === 'pdf'
      ? [range.start]
      : offsetsOfToken(source.text.slice(from, range.end + MARGIN_LENGTH), '\f')
          .slice(0, MAX_FEEDS)
          .flatMap(feed => [from + feed, from + feed + 1]);
  const running = places.flatMap(offset => runningLinesAt(source, offset));
  lines.forEach((line, i) => {
    const isAlone =
      line.standsApart &&
      (lines[i + 1]?.standsApart ?? true) &&
      line.width < 100;
    if (
      running.includes(line.start) ||
      (isAlone &&
        /[\d\]–—页-]/.test(line.text.slice(-1)) &&
        PAGE_LABEL.test(line.text))
    ) {
      line.role = 'aside';
    }
  });
}

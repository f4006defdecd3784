import type { SourceText, TextRange } from '../../types/document';
import { offsetsOfToken, textBefore } from '../offsets';
import { pageAround } from '../pages';
import { isBulleted } from '../parsing/listMarkers';
import { remembered } from '../remembered';
import { type Line, readLines } from './lines';

interface MarginLine {
  line: Line;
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
const SLIDE_LENGTH = 900;
const LONGEST_SHEET = 8000;
const MAX_FEEDS = 16;

const PAGE_LABEL =
  /^(?:(?:page|seite|página|pagina) \d+(?: (?:of|von|de|sur|di) \d+)?|[-–—] ?\d{1,4} ?[-–—]|第 ?\d+ ?页)$|\[Page \d+\]$/i;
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

const sheetFrom = remembered((source, offset): Sheet => {
  const { start, end } = rangeOfSheet(source, offset);
  const top = readLines(source.text, {
    start,
    end: Math.min(end, start + MARGIN_LENGTH),
  });
  const foot = readLines(source.text, {
    start: Math.max(start, end - MARGIN_LENGTH),
    end,
  });
  const margins = [top, foot.reverse()].map(lines =>
    lines.slice(0, MARGIN_LINES).map(line => ({
      line,
      words: line.text.replace(/[\d\s]+/g, ''),
      numbers: (line.text.match(/\d+/g) ?? []).map(Number),
    })),
  );
  return { start, end, margins };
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
              (words !== '' && other.numbers.includes(number)),
          ),
      ),
    ),
  ).length;
}

function runningLinesOf(source: SourceText, sheet: Sheet): Line[] {
  const isSlide = sheet.end - sheet.start < SLIDE_LENGTH;
  const near = sheetsAround(source, sheet, NEAR);
  const recurs = (entry: MarginLine) =>
    recurrences(entry, near) >= (entry.words === '' || near.length < 2 ? 1 : 2);
  const isPageNumber = (entry: MarginLine) =>
    PAGE_LABEL.test(entry.line.text) ||
    ROMAN.test(entry.line.text) ||
    (/^\/?$/.test(entry.words) &&
      entry.numbers.length <= entry.words.length + 1 &&
      recurs(entry));
  const isAmongSlides =
    isSlide && near.every(([{ start, end }]) => end - start < 2 * SLIDE_LENGTH);
  const isRunning = (entry: MarginLine) => {
    if (
      isBulleted(entry.line.text) ||
      entry.words.length < 3 ||
      !recurs(entry)
    ) {
      return false;
    }
    if (!isAmongSlides) {
      return !entry.line.text.endsWith(':');
    }
    const far = sheetsAround(source, sheet, FAR);
    // A stamp is the same on every page, or is one code. A page's only words are otherwise its text.
    const isOnlyText =
      sheet.margins[0].length === 1 &&
      entry.line.text.includes(' ') &&
      recurrences(
        entry,
        far.map(([other]) => [other, 0]),
      ) === 0;
    return (
      !entry.line.isFinished &&
      !isOnlyText &&
      recurrences(entry, far) > far.length * 0.7
    );
  };
  return sheet.margins.flatMap(margin => {
    const isRepeatedPage =
      margin.length > 2 &&
      margin.every(recurs) &&
      (margin.length === MARGIN_LINES || isAmongSlides);
    const count = margin.findIndex(
      entry => !isPageNumber(entry) && (isRepeatedPage || !isRunning(entry)),
    );
    return margin
      .slice(0, count < 0 ? margin.length : count)
      .map(({ line }) => line);
  });
}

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
  const running = places
    .flatMap(offset => runningLinesOf(source, sheetAt(source, offset)))
    .map(line => line.start);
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

import type { TextRange } from '../../types/document';
import type { BlockKind } from '../../types/reading';
import { opensItem } from '../parsing/listMarkers';
import { HANGUL } from '../scripts';
import { endsInStop, startsInLowerCase } from '../sentenceBreaks';
import { CJK } from '../typography';

/** A line that is not blank. Its range leaves out the white space at both ends. */
export interface Line extends TextRange {
  text: string;
  /** The white space before it. */
  indent: string;
  /** Roughly how wide it is printed, in lower-case letters. */
  width: number;
  /** A `rule` is drawn with signs, and not shown. */
  role: BlockKind | 'rule';
  /** Of a heading, or of a quote in a mail. */
  level: number;
  /** It follows a blank line or starts a page. */
  standsApart: boolean;
  startsLow: boolean;
  /** It ends in a full stop or a colon. */
  isFinished: boolean;
  opensItem: boolean;
  /** Its number in the margin, which lies outside its range. */
  number: TextRange | null;
  /** Of a table row, empty ones included. */
  cells: TextRange[] | null;
}

/** No page or editor wraps lines this long, so such a line is a whole paragraph. */
export const UNWRAPPED_WIDTH = 180;

const WIDE = new RegExp(`[${CJK}${HANGUL}]+`, 'g');
/** These stand for glyphs that have no Unicode value. */
const UNMAPPED = /[\uFFFD\uE000-\uF8FF]|[\uDB80-\uDBFF]./g;
const EXTRA_WIDTH_OF_CAPITAL = 0.4;
const TAIL_LENGTH = 24;

export function widthOf(text: string): number {
  // Chinese, Japanese or Korean text shows at one of these places.
  const mayBeWide =
    text[0] > '\u2E80' ||
    text[Math.floor(text.length / 2)] > '\u2E80' ||
    text[text.length - 1] > '\u2E80';
  return mayBeWide
    ? 2 * text.length - text.replace(WIDE, '').length
    : text.length;
}

export function isLegible(text: string): boolean {
  const ink = text.replace(/\s+/g, '');
  return ink.replace(UNMAPPED, '').length > ink.length / 2;
}

function printedWidthOf(text: string): number {
  const capitals =
    text.length < UNWRAPPED_WIDTH ? text.replace(/[^A-Z]+/g, '').length : 0;
  return widthOf(text) + EXTRA_WIDTH_OF_CAPITAL * capitals;
}

function lineOf(
  text: string,
  start: number,
  indent: string,
  standsApart: boolean,
  width: number,
): Line {
  const last = text[text.length - 1];
  return {
    start,
    end: start + text.length,
    text,
    indent,
    width,
    role: 'paragraph',
    level: 0,
    standsApart,
    startsLow: startsInLowerCase(text),
    isFinished:
      (last < 'a' || last > 'z') &&
      (last === ':' || last === '：' || endsInStop(text)),
    opensItem: opensItem(text),
    number: null,
    cells: null,
  };
}

export function readLines(
  text: string,
  range: TextRange,
  isPrinted = false,
): Line[] {
  const lines: Line[] = [];
  let offset = range.start;
  let standsApart = true;
  text
    .slice(range.start, range.end)
    .split('\n')
    .forEach(stored => {
      const words = stored.trim();
      if (words) {
        const indent = stored.slice(0, stored.indexOf(words[0]));
        const width = isPrinted ? printedWidthOf(words) : widthOf(words);
        lines.push(
          lineOf(
            words,
            offset + indent.length,
            indent,
            standsApart || indent.includes('\f'),
            width,
          ),
        );
      }
      standsApart = !words;
      offset += stored.length + 1;
    });
  return lines;
}

/** Takes so many characters off the line's two ends. It may be left empty. */
export function shorten(line: Line, head: number, tail = 0): void {
  const text = line.text.slice(head, line.text.length - tail);
  Object.assign(
    line,
    lineOf(
      text,
      line.start + head,
      '',
      line.standsApart,
      line.width - head - tail,
    ),
  );
}

/** A pattern that ends in `$` is tried at every character, so it gets the line's end alone. */
export function endsWith(pattern: RegExp, { text }: Line): boolean {
  return pattern.test(text.slice(-TAIL_LENGTH));
}

export function setRole(lines: Line[], role: Line['role']): void {
  lines.forEach(line => {
    line.role = role;
  });
}

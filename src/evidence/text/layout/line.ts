import type { TextRange } from '../../../types/document';
import { ABBREVIATION } from '../sentenceBreaks';

export type BlockStyle = 'prose' | 'heading' | 'verbatim';

/** A line that is not blank. Its range leaves out the white space at both ends. */
export interface Line extends TextRange {
  text: string;
  /** The white space before it. */
  indent: string;
  /** Roughly how wide it is printed, in lower-case letters. */
  width: number;
  style: BlockStyle;
  page: number | null;
  /** It follows a blank line or starts a page. */
  standsApart: boolean;
}

/** No page or editor wraps lines this long, so such a line is a whole paragraph. */
export const UNWRAPPED_WIDTH = 180;

/** Word processors export bullets as characters of a symbol font. */
export const SYMBOL_BULLETS = '\\uF06E-\\uF0FC';
export const BULLET = `[•◦▪▫■□●○‣⁃▶►▸➢✓☐${SYMBOL_BULLETS}]|[-*+](?=\\s)`;
export const HEADING_MARK = '#{1,6} +(?=\\S)';
export const MARKED_HEADING = new RegExp(`^${HEADING_MARK}`);

const BULLETED = new RegExp(`^(?:${BULLET})`);
/** 1., (a), [12], a dash or "Name:". A wrapped sentence can put these at a line's start too. */
const LABELLED =
  /^(?:(?:\(?(?:\d{1,3}|[A-Za-z]|[ivx]{2,4})[.)]|\[[^\]]{1,40}\]:?|[–—]|[*_]*[A-Za-z]\w+(?: [A-Z]\w+)?[*_]*:[*_]*)\s|[一二三四五六七八九十\d]{1,3}[、．](?!\d)|（.{1,2}）)/;
/** End punctuation, closing marks, and perhaps the number of a footnote. */
const FINISHED = /[.!?:…。！？：؟।]["'”’»)\]」』）*_]*(?:(?<!\d.) ?\d{1,3})?$/;
const TAIL_LENGTH = 24;

/** A pattern that ends in `$` is tried at every character, so it gets the line's end alone. */
export function endsWith(pattern: RegExp, { text }: Line): boolean {
  return pattern.test(text.slice(-TAIL_LENGTH));
}

export function endsSentence(line: Line): boolean {
  return endsWith(FINISHED, line);
}

/** Its last word could end a sentence, but more often leads on to a name or a number. */
export function endsInAbbreviation({ text }: Line): boolean {
  return text.endsWith('.') && ABBREVIATION.test(text.slice(-TAIL_LENGTH, -1));
}

export function isBulleted({ text }: Line): boolean {
  return BULLETED.test(text);
}

export function opensItem(line: Line): boolean {
  return isBulleted(line) || LABELLED.test(line.text);
}

export function startsInLowerCase({ text }: Line): boolean {
  return text[0] !== text[0].toUpperCase();
}

/** Splits lines into runs, each of which goes on for as long as `continues` holds. */
export function groupLines(
  lines: Line[],
  continues: (line: Line, above: Line) => boolean,
): Line[][] {
  const groups: Line[][] = [];
  lines.forEach((line, i) => {
    if (i > 0 && continues(line, lines[i - 1])) {
      groups[groups.length - 1].push(line);
    } else {
      groups.push([line]);
    }
  });
  return groups;
}

export function spanOf(lines: Line[]): TextRange {
  return { start: lines[0].start, end: lines[lines.length - 1].end };
}

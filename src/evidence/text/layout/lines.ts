import type { SourceText, TextRange } from '../../../types/document';
import { pageAt } from '../pages';
import { HANGUL } from '../scripts';
import { CJK } from '../typography';
import { fencedRanges } from './fences';

export type BlockStyle = 'prose' | 'heading' | 'verbatim';

/** A line that is not blank. Its range leaves out the white space at both ends. */
export interface Line extends TextRange {
  text: string;
  indent: number;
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

const LINE = /\S(?:[^\n]*\S)?/g;
const MARKED_HEADING = new RegExp(`^${HEADING_MARK}`);
const NOT_WIDE = new RegExp(`[^${CJK}${HANGUL}]+`, 'g');

/** A table's row, a rule, columns set with spaces or tabs, or the end of a line of code. */
const TABLE_OR_CODE =
  /^\||^[-=+_*|:~ ]{3,}$| \| .* \| |..[^\s.:?!](?: {3,}|\t)\S|(?:[{]|^[}].?|\w\(.*\);)$/;
const CODE_SIGN = /[=<>{}]|\w[([_]/;
const SIX_WORDS = /(?:\b[A-Za-z]+,? ){6}/;
const CODE_INDENT = 4;

function styleOf(text: string, indent: number, isPrinted: boolean): BlockStyle {
  if (isPrinted || text.length > 2 * UNWRAPPED_WIDTH) {
    return 'prose';
  }
  if (indent < CODE_INDENT && MARKED_HEADING.test(text)) {
    return 'heading';
  }
  const isIndentedCode =
    indent >= CODE_INDENT &&
    CODE_SIGN.test(text) &&
    !/^[-*+] |`/.test(text) &&
    !SIX_WORDS.test(text);
  return isIndentedCode || TABLE_OR_CODE.test(text) ? 'verbatim' : 'prose';
}

export function widthOf(text: string, isPrinted: boolean): number {
  const capitals = isPrinted ? text.replace(/[^A-Z]+/g, '').length : 0;
  return text.length + text.replace(NOT_WIDE, '').length + 0.4 * capitals;
}

export function linesIn(
  { text, pageStarts }: SourceText,
  range: TextRange,
): Line[] {
  // A PDF has no Markdown, and its text keeps no indents or columns.
  const isPrinted = pageStarts.length > 0;
  const fenced = isPrinted ? [] : fencedRanges(text, range);
  const lines: Line[] = [];
  for (const match of text.slice(range.start, range.end).matchAll(LINE)) {
    const [content] = match;
    const start = range.start + match.index;
    const previous = lines.at(-1);
    const blanks = text.slice(previous?.end ?? range.start, start).split('\n');
    const indent = blanks[blanks.length - 1].replaceAll('\t', '    ').length;
    const page = pageAt(pageStarts, start);
    const isCode = fenced.some(code => code.start <= start && start < code.end);
    lines.push({
      start,
      end: start + content.length,
      text: content,
      indent,
      width: widthOf(content, isPrinted),
      style: isCode ? 'verbatim' : styleOf(content, indent, isPrinted),
      page,
      standsApart: blanks.length > 2 || page !== previous?.page,
    });
  }
  return lines;
}

import type { SourceText, TextRange } from '../../../types/document';
import { countUpTo } from '../../../document/offsets';
import { pageAt } from '../../../document/pages';
import { HANGUL } from '../../../document/scripts';
import { CJK } from '../../../document/typography';
import type { Line } from './line';
import { stylePrintedLines } from './printedStyles';
import { styleTypedLines } from './typedStyles';

const LINE = /\S(?:[^\n]*\S)?/g;
const NOT_WIDE = new RegExp(`[^${CJK}${HANGUL}]+`, 'g');
const EXTRA_WIDTH_OF_CAPITAL = 0.4;

function widthOf(text: string, isPrinted: boolean): number {
  const wide = text.replace(NOT_WIDE, '').length;
  const capitals = isPrinted ? text.replace(/[^A-Z]+/g, '').length : 0;
  return text.length + wide + EXTRA_WIDTH_OF_CAPITAL * capitals;
}

/** The range, cut wherever a page starts. */
function byPage(pageStarts: number[], { start, end }: TextRange): TextRange[] {
  const cuts = pageStarts.slice(
    countUpTo(pageStarts, start),
    countUpTo(pageStarts, end),
  );
  return [start, ...cuts].map((from, i) => ({
    start: from,
    end: cuts[i] ?? end,
  }));
}

export function readLines(source: SourceText, range: TextRange): Line[] {
  const { text, pageStarts } = source;
  const isPrinted = pageStarts.length > 0;
  const lines: Line[] = [];
  const found = byPage(pageStarts, range).flatMap(({ start, end }) =>
    Array.from(text.slice(start, end).matchAll(LINE), match => ({
      start: start + match.index,
      content: match[0],
    })),
  );
  for (const { start, content } of found) {
    const above = lines.at(-1);
    const blanks = text.slice(above?.end ?? range.start, start).split('\n');
    const page = pageAt(pageStarts, start);
    lines.push({
      start,
      end: start + content.length,
      text: content,
      indent: blanks[blanks.length - 1],
      width: widthOf(content, isPrinted),
      style: 'prose',
      page,
      standsApart: blanks.length > 2 || page !== above?.page,
    });
  }
  return isPrinted
    ? stylePrintedLines(source, lines)
    : styleTypedLines(text, lines, range);
}

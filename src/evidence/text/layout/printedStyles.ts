import type { SourceText } from '../../../types/document';
import { endsSentence, endsWith, isBulleted, type Line } from './line';

/** How far into a page, from its top or its foot, a running line can be. */
const MARGIN = 220;
/** Two each way, since left and right pages may have different headers. */
const NEIGHBOURS = [-2, -1, 1, 2];

const PAGE_NUMBER = /^(?:\d{1,4}|[ivx]{1,6})$/;
const FIGURES = /(?: [-–]?[\d.,]*\d%?| [-–]){3}$/;

function withoutNumbers(text: string): string {
  return text.replace(/[\d ]+/g, '');
}

/** Whether the line is a page number, or recurs in the same margin of the pages nearby. */
function isRunning({ text, pageStarts }: SourceText, line: Line): boolean {
  const index = (line.page ?? 1) - 1;
  const endOf = (page: number) => pageStarts[page + 1] ?? text.length;
  const atTop = line.start - pageStarts[index] < MARGIN;
  const atFoot = endOf(index) - line.end < MARGIN;
  if ((!atTop && !atFoot) || isBulleted(line) || endsSentence(line)) {
    return false;
  }
  if (PAGE_NUMBER.test(line.text)) {
    return true;
  }
  const wanted = withoutNumbers(line.text);
  const repeats = NEIGHBOURS.map(step => index + step)
    .filter(page => page in pageStarts)
    .map(page => text.slice(pageStarts[page], endOf(page)))
    .map(page => (atTop ? page.slice(0, 2 * MARGIN) : page.slice(-2 * MARGIN)))
    .filter(margin => withoutNumbers(margin).split('\n').includes(wanted));
  return repeats.length >= 2;
}

/** A PDF's text keeps no marks, indents or type sizes. Only running lines and rows of figures stand out. */
export function stylePrintedLines(source: SourceText, lines: Line[]): Line[] {
  return lines.map(line =>
    endsWith(FIGURES, line) || isRunning(source, line)
      ? { ...line, style: 'verbatim' }
      : line,
  );
}

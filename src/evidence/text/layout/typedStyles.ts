import type { TextRange } from '../../../types/document';
import { countUpTo } from '../../../document/offsets';
import { fenceEdges } from './fences';
import {
  type BlockStyle,
  endsWith,
  groupLines,
  MARKED_HEADING,
  type Line,
  opensItem,
  startsInLowerCase,
  UNWRAPPED_WIDTH,
} from './line';

const UNDERLINE = /^(?:={3,}|-{3,})$/;
const TABLE_ROW = /^\||^[-=+_*|:~ ]{3,}$| \| [^|]* \| /;
/** Wide spaces after a full stop or a list's mark are only a typist's habit. */
const COLUMNS = /(?: {3}|\t)(?<=(?:\w|\S[^\s.:?!)])(?: {3}|\t))/;
const CODE_END = /(?:\{|^\}.?|\w\([^ ]{3,}\);|\(\);)$/;
const OPENS_LIKE_CODE = /^(?![A-Z][a-z]+ |[\d.]+ ).{0,80}(?:[=<>{}$#]|\w[([_])/;
const FULL_STOP = /[a-z)]\.(?:$| +[A-Z])/;
const CODE_INDENT = /^(?: {4}| *\t)/;

/** Prose is indented too, in specifications and under list items, but it has sentences. */
function isIndentedCode(group: Line[]): boolean {
  const [first] = group;
  return (
    group.every(line => CODE_INDENT.test(line.indent)) &&
    !opensItem(first) &&
    !group.some(line => FULL_STOP.test(line.text)) &&
    (startsInLowerCase(first) || OPENS_LIKE_CODE.test(first.text))
  );
}

function styleAt(group: Line[], index: number): BlockStyle {
  const line = group[index];
  if (line.width > 2 * UNWRAPPED_WIDTH) {
    return 'prose';
  }
  const isUnderlined = index === 0 && UNDERLINE.test(group[1]?.text ?? '');
  if (isUnderlined || MARKED_HEADING.test(line.text)) {
    return 'heading';
  }
  const isVerbatim =
    TABLE_ROW.test(line.text) ||
    COLUMNS.test(line.text) ||
    endsWith(CODE_END, line);
  return isVerbatim ? 'verbatim' : 'prose';
}

/** Finds the headings, tables and code of a text or Markdown file by their marks and spacing. */
export function styleTypedLines(
  text: string,
  lines: Line[],
  range: TextRange,
): Line[] {
  const edges = fenceEdges(text, range);
  const isFenced = (line: Line) => countUpTo(edges, line.start) % 2 === 1;
  return groupLines(lines, line => !line.standsApart).flatMap(group => {
    const isCode = isIndentedCode(group);
    return group.map((line, i) => ({
      ...line,
      style: isCode || isFenced(line) ? 'verbatim' : styleAt(group, i),
    }));
  });
}

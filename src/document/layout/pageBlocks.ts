import { endsInStop } from '../sentenceBreaks';
import { CJK, HYPHENS, SOFT_HYPHEN } from '../typography';
import type { BodyType } from './bodyType';
import { isIllegible } from './characters';
import {
  boxOf,
  cutWhere,
  least,
  lengthOf,
  rowsOf,
  share,
  sharedWidth,
} from './geometry';
import { isHeading } from './headings';
import { joinPhrases, lineOf } from './lines';
import { footnotesAmong } from './notes';
import { continuesInNextColumn, paragraphsOf } from './paragraphs';
import { inReadingOrder, isLine, isTable } from './readingOrder';
import { startsWithBullet, wordCount } from './textClues';
import { turnBox } from './turning';
import type {
  Extent,
  Line,
  Page,
  PageBlock,
  Row,
  Sheet,
  Table,
  Word,
} from './types';

/** A longer cell is running text beside a side heading, whose sentences should be cited singly. */
const LONGEST_CELL = 600;
const CODE_SIGN = /[=#{}_|]|;$|\/[/*]/;
/** A row is one line, so this stands where a cell's line ends in a hyphen or has no spaces. */
const BREAK_IN_CELL = '\u2028';
const TIGHT_BREAK = new RegExp(
  `(?<=[${HYPHENS}${SOFT_HYPHEN}/${CJK}])\\n`,
  'g',
);
const KANA = /^[\u3040-\u30FF ]+$/;

function blockOf(role: PageBlock['role'], lines: Line[]): PageBlock {
  const marked = lines.map(line => line.marked).join('\n');
  return { ...boxOf(lines), role, lines, marked };
}

/** Code keeps its indents and its alignment. */
function codeBlock(rows: Row[]): PageBlock {
  const margin = least(rows, row => row[0].left);
  const typed = (text: string, { left, size, marked }: Line, at: number) => {
    const column = Math.min(Math.round((left - margin) / (0.6 * size)), 120);
    return (at > 0 ? `${text} ` : text).padEnd(column) + marked;
  };
  const marked = rows.map(row => row.reduce(typed, '')).join('\n');
  return { ...blockOf('code', rows.flat()), marked };
}

function tableBlock(rows: Table['cells']): PageBlock {
  const cellText = (cell: Line[]) =>
    cell
      .map(line => line.marked)
      .join('\n')
      .replace(TIGHT_BREAK, BREAK_IN_CELL)
      .replaceAll('\n', ' ');
  return {
    ...blockOf('table', rows.flat(2)),
    marked: rows.map(row => row.map(cellText).join('\t')).join('\n'),
  };
}

const isTypedProse = (lines: Line[]) =>
  lines.length > 1 &&
  lines
    .slice(0, -1)
    .every(({ text }) => wordCount(text) > 6 && !CODE_SIGN.test(text));

function textBlocks(lines: Line[], body: BodyType): PageBlock[] {
  const isCode = (some: Line[]) =>
    !body.isMonospace &&
    some.every(line => line.face.isMonospace) &&
    !startsWithBullet(some[0].text) &&
    !isTypedProse(some);
  return paragraphsOf(lines, isCode).map(paragraph => {
    if (isCode(paragraph) && paragraph[0].size < 1.14 * body.size) {
      return codeBlock(paragraph.map(line => [line]));
    }
    const role = isHeading(paragraph, body.size) ? 'heading' : 'paragraph';
    return blockOf(role, paragraph);
  });
}

function tableBlocks({ cells, columns }: Table, body: BodyType): PageBlock[] {
  const isCode = (row: Line[][]) =>
    row.flat().some(({ text }) => CODE_SIGN.test(text));
  const lines = cells.flat(2);
  if (
    !body.isMonospace &&
    lines.every(line => line.face.isMonospace) &&
    share(cells, isCode) >= 0.5
  ) {
    return [codeBlock(rowsOf(lines))];
  }
  const isLong = (row: Line[][]) =>
    row.some(cell => lengthOf(cell) > LONGEST_CELL);
  return cutWhere(cells, (a, b) => isLong(a) || isLong(b)).flatMap(rows =>
    isLong(rows[0])
      ? rows[0].flatMap(cell => textBlocks(cell, body))
      : { ...tableBlock(rows), columns },
  );
}

function blocksOfSheet(
  { phrases, rules }: Sheet,
  body: BodyType,
  columns?: Extent[],
): PageBlock[] {
  const items = inReadingOrder(phrases, rules, columns);
  return cutWhere(items, (a, b) => isTable(a) || isTable(b)).flatMap(group =>
    isTable(group[0])
      ? tableBlocks(group[0], body)
      : textBlocks(group.filter(isLine), body),
  );
}

function withColumnsJoined(blocks: PageBlock[]): PageBlock[] {
  return cutWhere(
    blocks,
    (a, b) =>
      a.role !== b.role ||
      (a.role !== 'paragraph' && a.role !== 'footnote') ||
      !continuesInNextColumn(a.lines, b.lines),
  ).map(parts =>
    parts.length === 1
      ? parts[0]
      : blockOf(
          parts[0].role,
          parts.flatMap(part => part.lines),
        ),
  );
}

/** Off the paper, too small to read, or the reading printed beside a Japanese word. */
function isUnread(phrase: Line, { paper }: Sheet, body: BodyType): boolean {
  return (
    sharedWidth(phrase, paper) < 0 ||
    phrase.baseline < paper.top ||
    phrase.baseline - phrase.size > paper.bottom ||
    phrase.size < Math.min(2, 0.3 * body.size) ||
    (phrase.size < 0.6 * body.size && KANA.test(phrase.text))
  );
}

/** A line that runs up the margin, or a watermark across the text. */
function isMarginal(
  block: PageBlock,
  sheet: Sheet,
  main: Sheet,
  body: BodyType,
) {
  if (sheet.angle % 90 !== 0) {
    return block.lines[0].size > 1.8 * body.size;
  }
  const box = turnBox(block, main.angle - sheet.angle);
  const { left, right } = main.paper;
  const margin = 0.12 * (right - left);
  return (
    block.lines.length <= 3 &&
    (!endsInStop(block.marked) ||
      block.lines[0].size < 0.95 * body.size ||
      lengthOf(main.phrases) > 5 * block.marked.length) &&
    (box.right < left + margin || box.left > right - margin) &&
    main.phrases.every(
      phrase =>
        sharedWidth(phrase, box) < 0 ||
        phrase.baseline < box.top - 3 * body.size ||
        phrase.baseline > box.bottom + 3 * body.size,
    )
  );
}

const isBody = ({ role }: PageBlock) => role !== 'aside' && role !== 'footnote';
const asAside = (block: PageBlock): PageBlock => ({ ...block, role: 'aside' });

/** A page's blocks in the order stored: headers, body, footnotes, and the other asides. */
export function blocksOfPage(
  page: Page,
  furniture: { top: Line[][]; bottom: Line[][]; lineNumbers: Word[] },
  body: BodyType,
  before: PageBlock[],
): PageBlock[] {
  const [last] = before.filter(isBody).slice(-1);
  const asideRows = (rows: Line[][]) =>
    rows.map(row => blockOf('aside', [joinPhrases(row)]));
  const blocks = page.sheets.flatMap((sheet, index) => {
    const unread = sheet.phrases.filter(phrase =>
      isUnread(phrase, sheet, body),
    );
    const phrases = sheet.phrases.filter(
      phrase => !isUnread(phrase, sheet, body),
    );
    const read = blocksOfSheet({ ...sheet, phrases }, body, last?.columns).map(
      block =>
        isIllegible(block.marked) ||
        (index > 0 && isMarginal(block, sheet, page.sheets[0], body))
          ? asAside(block)
          : block,
    );
    for (const note of footnotesAmong(read, sheet, body.size)) {
      Object.assign(note, blockOf('footnote', note.lines));
    }
    return [...read, ...asideRows(rowsOf(unread))];
  });
  const withRole = (role: PageBlock['role']) =>
    blocks.filter(block => block.role === role);
  const numbers = furniture.lineNumbers.map(word => lineOf([word]));
  return [
    ...asideRows(furniture.top),
    ...withColumnsJoined(blocks.filter(isBody)),
    ...withColumnsJoined(withRole('footnote')),
    ...withRole('aside'),
    ...(numbers.length > 0 ? [blockOf('aside', numbers)] : []),
    ...asideRows(furniture.bottom),
  ];
}

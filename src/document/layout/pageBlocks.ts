import type { BodyType } from './bodyType';
import { isIllegible } from './characters';
import {
  boxOf,
  cutWhere,
  least,
  lengthOf,
  rowsOf,
  sharedWidth,
} from './geometry';
import { isHeading } from './headings';
import { joinPhrases, lineOf } from './lines';
import { footnotesAmong } from './notes';
import { continuesInNextColumn, paragraphsOf } from './paragraphs';
import { inReadingOrder, type Item } from './readingOrder';
import { turnBox } from './turning';
import type { Line, Page, PageBlock, Sheet, Table, Word } from './types';

/** A longer cell is running text beside a side heading, whose sentences should be cited singly. */
const LONGEST_CELL = 600;
const KANA = /^[\u3040-\u30FF ]+$/;

function blockOf(role: PageBlock['role'], lines: Line[]): PageBlock {
  const marked = lines.map(line => line.marked).join('\n');
  return { ...boxOf(lines), role, lines, marked };
}

function codeBlock(lines: Line[]): PageBlock {
  const margin = least(lines, line => line.left);
  const indented = lines.map(({ left, size, marked }) => {
    const indent = Math.round((left - margin) / (0.6 * size));
    return ' '.repeat(Math.min(indent, 80)) + marked;
  });
  return { ...blockOf('code', lines), marked: indented.join('\n') };
}

function tableBlock(rows: Table['cells']): PageBlock {
  const cellText = (cell: Line[]) =>
    cell
      .map(line => line.marked)
      .join('\n')
      .replace(/(\S-)\n/g, '$1')
      .replaceAll('\n', ' ');
  return {
    ...blockOf('table', rows.flat(2)),
    marked: rows.map(row => row.map(cellText).join('\t')).join('\n'),
  };
}

function textBlocks(lines: Line[], body: BodyType): PageBlock[] {
  const isCode = (some: Line[]) =>
    !body.isMonospace && some.every(line => line.face.isMonospace);
  return paragraphsOf(lines, isCode).map(paragraph => {
    if (isCode(paragraph) && paragraph[0].size < 1.14 * body.size) {
      return codeBlock(paragraph);
    }
    const role = isHeading(paragraph, body.size) ? 'heading' : 'paragraph';
    return blockOf(role, paragraph);
  });
}

function tableBlocks({ cells }: Table, body: BodyType): PageBlock[] {
  const isLong = (row: Line[][]) =>
    row.some(cell => lengthOf(cell) > LONGEST_CELL);
  return cutWhere(cells, (a, b) => isLong(a) || isLong(b)).flatMap(rows =>
    isLong(rows[0])
      ? rows[0].flatMap(cell => textBlocks(cell, body))
      : tableBlock(rows),
  );
}

const isTable = (item: Item) => 'cells' in item;
const isLine = (item: Item) => 'words' in item;

function blocksOfSheet({ phrases, rules }: Sheet, body: BodyType): PageBlock[] {
  const items = inReadingOrder(phrases, rules.across);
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
      a.role !== 'paragraph' ||
      b.role !== 'paragraph' ||
      !continuesInNextColumn(a.lines, b.lines),
  ).map(parts =>
    parts.length === 1
      ? parts[0]
      : blockOf(
          'paragraph',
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
    (box.right < left + margin || box.left > right - margin) &&
    main.phrases.every(
      phrase =>
        sharedWidth(phrase, box) < 0 ||
        phrase.baseline < box.top - 3 * body.size ||
        phrase.baseline > box.bottom + 3 * body.size,
    )
  );
}

const asAside = (block: PageBlock): PageBlock => ({ ...block, role: 'aside' });

/** A page's blocks in the order stored: headers, body, footnotes, and the other asides. */
export function blocksOfPage(
  page: Page,
  furniture: { top: Line[][]; bottom: Line[][]; lineNumbers: Word[] },
  body: BodyType,
): PageBlock[] {
  const asideRows = (rows: Line[][]) =>
    rows.map(row => blockOf('aside', [joinPhrases(row)]));
  const blocks = page.sheets.flatMap((sheet, index) => {
    const unread = sheet.phrases.filter(phrase =>
      isUnread(phrase, sheet, body),
    );
    const phrases = sheet.phrases.filter(
      phrase => !isUnread(phrase, sheet, body),
    );
    const read = blocksOfSheet({ ...sheet, phrases }, body).map(block =>
      isIllegible(block.marked) ||
      (index > 0 && isMarginal(block, sheet, page.sheets[0], body))
        ? asAside(block)
        : block,
    );
    for (const note of footnotesAmong(read, sheet, body.size)) {
      note.role = 'footnote';
    }
    return [...read, ...asideRows(rowsOf(unread))];
  });
  const withRole = (role: PageBlock['role']) =>
    blocks.filter(block => block.role === role);
  const numbers = furniture.lineNumbers.map(word => lineOf([word]));
  return [
    ...asideRows(furniture.top),
    ...withColumnsJoined(
      blocks.filter(({ role }) => role !== 'aside' && role !== 'footnote'),
    ),
    ...withRole('footnote'),
    ...withRole('aside'),
    ...(numbers.length > 0 ? [blockOf('aside', numbers)] : []),
    ...asideRows(furniture.bottom),
  ];
}

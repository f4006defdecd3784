import { blocksIn } from '../../document/blocks';
import { readingOf } from '../../document/reading';
import type { SourceText } from '../../types/document';
import type { Block, Reading, Span } from '../../types/reading';

/** In characters. */
export interface TableColumn {
  longestWord: number;
  longestCell: number;
}

/** Rows of one table measure the same rows, and so line up, if it is no longer than this. */
const TABLE_REACH = 4000;
const ROWS_MEASURED = 16;

export const isCellEdge = (span: Span) => span.styles.includes('cellEdge');

export function cellsOf(row: Reading): Reading[] {
  const cells: Span[][] = [[]];
  for (const span of row.spans) {
    if (isCellEdge(span)) {
      cells.push([]);
    } else {
      cells[cells.length - 1].push(span);
    }
  }
  return cells.map(readingOf);
}

/** The first rows of a row's table that have as many cells as it has. */
function rowsLike(source: SourceText, row: Block): Block[] {
  const line = row.start - (row.start % TABLE_REACH);
  const near = blocksIn(source, {
    start: Math.max(0, line - TABLE_REACH),
    end: Math.min(source.text.length, line + 2 * TABLE_REACH),
  });
  const edgesOf = (block: Block) => block.spans.filter(isCellEdge).length;
  const edges = edgesOf(row);
  let table: Block[] = [];
  for (const block of near) {
    if (block.kind === 'tableRow') {
      if (table.length < ROWS_MEASURED && edgesOf(block) === edges) {
        table.push(block);
      }
    } else if (block.text !== '') {
      if (block.start > row.start) {
        break;
      }
      table = [];
    }
  }
  return table;
}

export function columnsOf(source: SourceText, row: Block): TableColumn[] {
  const table = rowsLike(source, row).map(cellsOf);
  const longest = (texts: string[]) =>
    texts.reduce((most, text) => Math.max(most, text.length), 0);
  return cellsOf(row).map((_, column) => {
    const texts = table.map(cells => cells[column].text);
    return {
      longestWord: longest(texts.flatMap(text => text.split(' '))),
      longestCell: longest(texts),
    };
  });
}

import type { SourceText } from '../../types/document';
import type { PdfPage } from '../../types/pdf';
import { edgeRowsOf, markRunning, type EdgeRow } from './furniture';
import { takeLineNumbers } from './lineNumbers';
import { blocksOfPage } from './pageBlocks';
import { pageOf } from './sheets';
import { createStoredText } from './storedText';
import { createTypeCount } from './bodyType';
import type { Page, Word } from './types';

/** Pages to each side that are compared for headers: two of the same hand, odd or even. */
const REACH = 4;

interface Held {
  /** Null once the page is written. */
  page: Page | string | null;
  edgeRows: EdgeRow[];
}

/** Turns a PDF's pages, given in order, into its stored text. It holds only a few at a time. */
export function createLayout() {
  const stored = createStoredText();
  const types = createTypeCount();
  const held: Held[] = [];
  let next = 0;
  let lineNumbers: Word[] = [];

  function layOut(page: Page, edgeRows: EdgeRow[]) {
    const body = types.bodyOf(page);
    const neighbours = held
      .map((other, at) => ({ rows: other.edgeRows, offset: at - next }))
      .filter(({ offset }) => offset !== 0);
    markRunning(edgeRows, neighbours, body.size);
    const runningAt = (edge: EdgeRow['edge']) =>
      edgeRows
        .filter(row => row.isRunning && row.edge === edge)
        .map(row => row.phrases);
    const top = runningAt('top');
    const bottom = runningAt('bottom').reverse();
    const running = new Set([...top, ...bottom].flat());
    const sheets = page.sheets.map(sheet => ({
      ...sheet,
      phrases: sheet.phrases.filter(phrase => !running.has(phrase)),
    }));
    if (sheets.length > 0) {
      const { numbers, rest } = takeLineNumbers(sheets[0].phrases, lineNumbers);
      sheets[0].phrases = rest;
      lineNumbers = numbers;
    }
    return blocksOfPage(
      { ...page, sheets },
      { top, bottom, lineNumbers },
      body,
    );
  }

  function writeNext() {
    const { page, edgeRows } = held[next];
    if (typeof page === 'string') {
      stored.addText(page);
    } else if (page) {
      stored.addBlocks(layOut(page, edgeRows));
    }
    held[next].page = null;
    if (next < REACH) {
      next++;
    } else {
      held.shift();
    }
  }

  return {
    addPage(given: PdfPage) {
      if (typeof given === 'string') {
        held.push({ page: given, edgeRows: [] });
      } else {
        const page = pageOf(given);
        types.add(page);
        held.push({ page, edgeRows: edgeRowsOf(page) });
      }
      if (held.length - next > REACH) {
        writeNext();
      }
    },

    finish(): SourceText {
      while (next < held.length) {
        writeNext();
      }
      return stored.finish();
    },
  };
}

import type { SourceText } from '../../types/document';
import type { PdfPage } from '../../types/pdf';
import { createTypeCount } from './bodyType';
import { inFileOrder, isCrowded } from './crowdedPages';
import { edgesOfPage, type EdgeRow, type Edges } from './edgeRows';
import { takeLineNumbers } from './lineNumbers';
import { blocksOfPage } from './pageBlocks';
import { markRunning, mastheadOf } from './runningRows';
import { pageOf } from './sheets';
import { createStoredText } from './storedText';
import type { Page, PageBlock, Word } from './types';

/** Pages to each side that are compared for headers: two of the same hand, odd or even. */
const REACH = 4;

interface Held {
  /** Null once the page is written. */
  page: Page | string | null;
  edges: Edges;
}

/** Turns a PDF's pages, given in order, into its stored text. It holds only a few at a time. */
export function createLayout() {
  const stored = createStoredText();
  const types = createTypeCount();
  const held: Held[] = [];
  let next = 0;
  // Of the page that was written last.
  let lineNumbers: Word[] = [];
  let blocks: PageBlock[] = [];

  function layOut(page: Page, edges: Edges) {
    const body = types.bodyOf(page);
    const neighbours = held
      .map((other, at) => ({ ...other.edges, offset: at - next }))
      .filter(({ offset }) => offset !== 0);
    markRunning(edges, neighbours, body.size);
    const runningAt = (edge: EdgeRow['edge']) =>
      edges.rows
        .filter(row => row.isRunning && row.edge === edge)
        .map(row => row.phrases);
    const headers = [...runningAt('top'), ...runningAt('side')];
    const masthead = next === 0 ? mastheadOf(page, neighbours, body.size) : [];
    const top = [
      ...headers,
      ...masthead.filter(([phrase]) => !headers.flat().includes(phrase)),
    ];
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
      blocks,
    );
  }

  function writeNext() {
    const { page, edges } = held[next];
    if (typeof page === 'string') {
      stored.addText(page);
    } else if (page) {
      blocks = layOut(page, edges);
      stored.addBlocks(blocks);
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
      if (typeof given === 'string' || isCrowded(given)) {
        held.push({
          page: typeof given === 'string' ? given : inFileOrder(given),
          edges: edgesOfPage({ sheets: [], isPictured: false }),
        });
      } else {
        const page = pageOf(given);
        types.add(page);
        held.push({ page, edges: edgesOfPage(page) });
      }
      if (held.length - next > REACH) {
        writeNext();
      }
    },

    /** After the last page, this spreads the work that `finish` would do at once. */
    async writeHeld(pause: () => Promise<void>) {
      while (next < held.length) {
        writeNext();
        await pause();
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

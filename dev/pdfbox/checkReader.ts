import { mkdirSync, writeFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { createLayout } from '../../src/document/layout/createLayout';
import type { PdfText, PrintedPage } from '../../src/types/pdf';
import { report } from '../native/report';
import { nodePdfText } from '../pdf/nodePdfText';
import { compileAgainstAndroidPort } from './build';
import { READER_CASES, lockWithPassword, pdfOf } from './cases';
import type { ReaderCase } from './cases';
import { pdfboxText } from './pdfboxText';

const FOLDER = 'build/pdfbox';
const PATH = `${FOLDER}/case.pdf`;

function differences(actual: unknown, expected: unknown): string[] {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [`gives ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`];
}

async function firstPage(engine: PdfText): Promise<PrintedPage> {
  const pdf = await engine.open(PATH);
  return (await pdf.readPage(0).finally(pdf.close)) as PrintedPage;
}

function stored(page: PrintedPage) {
  const layout = createLayout();
  layout.addPage(page);
  return layout.finish();
}

/** The page is as expected, and an import stores the same text and marks as with pdf.js. */
async function caseProblems(readerCase: ReaderCase): Promise<string[]> {
  writeFileSync(PATH, await pdfOf(readerCase));
  const page = await firstPage(pdfboxText);
  return [
    ...differences(readerCase.look(page), readerCase.expected),
    ...differences(
      await stored(page),
      await stored(await firstPage(nodePdfText)),
    ),
  ];
}

async function refusalProblems(content: Uint8Array | string, code: string) {
  writeFileSync(PATH, content);
  return differences(
    await pdfboxText.open(PATH).catch(error => error.code),
    code,
  );
}

async function check() {
  mkdirSync(FOLDER, { recursive: true });
  compileAgainstAndroidPort();
  report('The page reader compiles against PdfBox-Android', []);
  for (const readerCase of READER_CASES) {
    report(readerCase.name, await caseProblems(readerCase));
  }
  const locked = await pdfOf({ content: '', edit: lockWithPassword });
  report('A locked file is refused', await refusalProblems(locked, 'locked'));
  report(
    'A damaged file is refused',
    await refusalProblems('%PDF-1.7', 'damaged'),
  );
}

check();

import { mkdirSync, writeFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { readPdfFile } from '../../src/services/import/readPdfFile';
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

const storedText = async (engine: PdfText) =>
  (await readPdfFile(engine, PATH, () => {})).text;

/** The page is as expected, and an import stores the same text as with pdf.js. */
async function caseProblems(readerCase: ReaderCase): Promise<string[]> {
  writeFileSync(PATH, await pdfOf(readerCase));
  const pdf = await pdfboxText.open(PATH);
  const page = (await pdf.readPage(0)) as PrintedPage;
  return [
    ...differences(readerCase.look(page), readerCase.expected),
    ...differences(
      await storedText({ open: async () => pdf }),
      await storedText(nodePdfText),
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

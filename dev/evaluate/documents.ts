import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { languageOf } from '../../src/evidence/runs/language';
import type { SourceText } from '../../src/types/document';
import { readSource } from '../node/readSource';

export interface TestDocument {
  id: string;
  source: SourceText;
  /** Summaries written by people. PDFs have none. */
  references: string[];
}

const rowSchema = z.object({
  id: z.string(),
  text: z.string(),
  references: z.array(z.string()),
});

function readTexts(corpusDir: string): TestDocument[] {
  return readFileSync(join(corpusDir, 'summaries.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map(line => rowSchema.parse(JSON.parse(line)))
    .map(({ text, ...row }) => ({
      ...row,
      source: { text, kind: 'text' as const, printMarks: null, pageStarts: [] },
    }));
}

async function readPdfs(corpusDir: string): Promise<TestDocument[]> {
  const dir = join(corpusDir, 'documents');
  const names = readdirSync(dir).filter(name => name.endsWith('.pdf'));
  const pdfs: TestDocument[] = [];
  for (const id of names.sort()) {
    const source = await readSource(join(dir, id)).catch((error: Error) => {
      console.error(`Skipped ${id}: ${error.message}`);
    });
    // The entailment judge reads only English.
    if (source && languageOf(source.text) === 'English') {
      pdfs.push({ id, source, references: [] });
    }
  }
  return pdfs;
}

/** Every second text and PDF is reported on. The others are for tuning the prompt. */
export async function readDocuments(
  corpusDir: string,
  half: 'tuning' | 'reported',
): Promise<TestDocument[]> {
  const remainder = half === 'tuning' ? 0 : 1;
  return [readTexts(corpusDir), await readPdfs(corpusDir)].flatMap(documents =>
    documents.filter((_, index) => index % 2 === remainder),
  );
}

import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { unpaged } from '../../src/document/pages';
import { languageOf } from '../../src/evidence/runs/reading/language';
import type { SourceText } from '../../src/types/document';
import { readSource } from '../node/readSource';

export interface TestDocument {
  id: string;
  genre: string;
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
      genre: row.id.split('-')[0],
      source: unpaged('text', text),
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
    if (
      source &&
      languageOf(source.text.slice(source.text.length / 3)) === 'English'
    ) {
      pdfs.push({ id, genre: 'pdf', source, references: [] });
    }
  }
  return pdfs;
}

/** Every second text and PDF is reported on. The others are for tuning. A single file stands for itself. */
export async function readDocuments(
  corpusDir: string,
  half: 'tuning' | 'reported',
): Promise<TestDocument[]> {
  if (statSync(corpusDir).isFile()) {
    const source = await readSource(corpusDir);
    return [{ id: corpusDir, genre: source.kind, source, references: [] }];
  }
  const remainder = half === 'tuning' ? 0 : 1;
  return [readTexts(corpusDir), await readPdfs(corpusDir)].flatMap(documents =>
    documents.filter((_, index) => index % 2 === remainder),
  );
}

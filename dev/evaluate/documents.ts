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
  /** Summaries written by people. Files have none. */
  references: string[];
}

const rowSchema = z.object({
  id: z.string(),
  text: z.string(),
  references: z.array(z.string()),
});

type IdTest = (id: string) => boolean;

const genreOf = (id: string) => id.split('-')[0];

function readTexts(corpusDir: string): TestDocument[] {
  return readFileSync(join(corpusDir, 'summaries.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map(line => rowSchema.parse(JSON.parse(line)))
    .map(({ text, ...row }) => ({
      ...row,
      genre: genreOf(row.id),
      source: unpaged('text', text),
    }));
}

async function readFiles(corpusDir: string, isWanted: IdTest) {
  const dir = join(corpusDir, 'documents');
  const names = readdirSync(dir).filter(isWanted);
  const files: TestDocument[] = [];
  for (const id of names.sort()) {
    const source = await readSource(join(dir, id)).catch((error: Error) => {
      console.error(`Skipped ${id}: ${error.message}`);
    });
    if (source) {
      files.push({ id, genre: genreOf(id), source, references: [] });
    }
  }
  return files;
}

export async function readCorpus(corpusDir: string, isWanted: IdTest) {
  return [
    ...readTexts(corpusDir).filter(({ id }) => isWanted(id)),
    ...(await readFiles(corpusDir, isWanted)),
  ];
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
  // The entailment judge reads only English.
  const pdfs = (await readFiles(corpusDir, id => id.endsWith('.pdf'))).filter(
    ({ source: { text } }) =>
      languageOf(text.slice(text.length / 3)) === 'English',
  );
  const remainder = half === 'tuning' ? 0 : 1;
  return [readTexts(corpusDir), pdfs].flatMap(documents =>
    documents.filter((_, index) => index % 2 === remainder),
  );
}

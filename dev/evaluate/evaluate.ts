import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ModelError } from '../../src/types/errors';
import { createLocalServerModel } from '../models/localServer';
import { baseline } from './baseline';
import { cachedModel } from './cachedModel';
import { readDocuments } from './documents';
import type { Result } from './measures';
import { pipeline, withoutRepair } from './pipeline';
import { report, type Trial } from './report';
import type { Summary } from './summarizer';

const USAGE =
  'Usage: npm run evaluate -- CORPUS_DIR [--port 8080] [--out build/evaluate] [--tuning]';

const SUMMARIZERS = { baseline, pipeline, withoutRepair };

/** A refusal or an unreadable reply counts against the summarizer. */
function asEmptySummary(error: unknown): Summary {
  if (error instanceof ModelError) {
    return { items: [], firstQuotes: new Map(), chunksRead: 0 };
  }
  throw error;
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      port: { type: 'string' },
      out: { type: 'string', default: 'build/evaluate' },
      tuning: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const server = createLocalServerModel(
    values.port ? { port: Number(values.port) } : {},
  );
  const model = cachedModel(server.model, join(values.out, 'replies'));
  const limits = await server.modelSupport.limits();
  const documents = await readDocuments(
    positionals[0],
    values.tuning ? 'tuning' : 'reported',
  );

  const trials: Trial[] = [];
  for (const [name, summarize] of Object.entries(SUMMARIZERS)) {
    const results: Result[] = [];
    for (const document of documents) {
      console.error(`${name}: ${document.id}`);
      const summary = await summarize(document.source, model, limits).catch(
        asEmptySummary,
      );
      results.push({ ...summary, document });
    }
    trials.push({ name, results });
  }
  report(trials, values.out);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

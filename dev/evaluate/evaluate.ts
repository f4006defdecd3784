import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ModelError } from '../../src/types/errors';
import type { Claim } from '../../src/types/run';
import { createLocalServerModel } from '../models/localServer';
import { baseline } from './baseline';
import { cachedModel } from './cachedModel';
import { readDocuments } from './documents';
import { citedSentence, entailedClaims } from './entailment';
import { measure, type Result } from './measures';
import { pipeline } from './pipeline';
import type { Summary } from './summarizer';

const USAGE =
  'Usage: npm run evaluate -- CORPUS_DIR [--port 8080] [--out build/evaluate] [--tuning]';

/** A refusal or an unreadable reply counts against the summarizer. */
function asEmptySummary(error: unknown): Summary {
  if (error instanceof ModelError) {
    return { items: [], locatedAtFirst: [], chunksRead: 0 };
  }
  throw error;
}

function transcript(results: Result[], entailed: Set<Claim>): string {
  const describe = (claim: Claim) =>
    claim.supported
      ? `- ${claim.text}\n  [${entailed.has(claim) ? 'entailed' : 'not entailed'}] ${citedSentence(claim)}`
      : `- ${claim.text}\n  [${claim.doubt}]`;
  return results
    .map(({ document, items }) =>
      [document.id, ...items.map(describe)].join('\n'),
    )
    .join('\n\n');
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

  for (const [name, summarize] of Object.entries({ baseline, pipeline })) {
    const results: Result[] = [];
    for (const document of documents) {
      console.error(`${name}: ${document.id}`);
      const summary = await summarize(document.source, model, limits).catch(
        asEmptySummary,
      );
      results.push({ ...summary, document });
    }
    const entailed = entailedClaims(results.flatMap(result => result.items));
    const path = join(values.out, `${name}.txt`);
    writeFileSync(path, transcript(results, entailed));
    console.log(`\n${name} (its summaries are in ${path})`);
    console.table(measure(results, entailed));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { Semaphore } from 'async-mutex';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { SLOW_PHONE } from '../../src/evidence/runs/model/pace';
import { performRun } from '../../src/evidence/runs/performRun';
import type { RunKind, RunOutcome } from '../../src/types/run';
import { OTHER_DESIGNS } from './designs';
import { readDocuments, type TestDocument } from './documents';
import type { Result } from './measures';
import { createPhoneModel, FAST_PHONE } from './phoneModel';
import { report } from './report';
import { connectToServer } from './server';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    port: { type: 'string', default: '8080' },
    out: { type: 'string', default: 'build/evaluate' },
    jobs: { type: 'string', default: '1' },
    tuning: { type: 'boolean', default: false },
    only: { type: 'string', default: '' },
    fast: { type: 'boolean', default: false },
    design: { type: 'string', default: '' },
    kind: { type: 'string', default: 'summary' },
    question: { type: 'string' },
    more: { type: 'boolean', default: false },
    judge: { type: 'boolean', default: false },
  },
});
const server = connectToServer(
  Number(values.port),
  join(values.out, 'replies'),
);

async function run(
  document: TestDocument,
  earlier: RunOutcome | null,
): Promise<Result> {
  const replies: string[] = [];
  async function replyTo(prompt: string, maxChars: number) {
    replies.push(await server.replyTo(prompt, maxChars));
    return replies[replies.length - 1];
  }
  const phone = createPhoneModel(
    { ...server, replyTo },
    values.fast ? FAST_PHONE : SLOW_PHONE,
  );
  const { question = null } = values;
  const kind = question ? 'answer' : (values.kind as RunKind);
  const result = await performRun(
    { kind, question, source: document.source, earlier },
    { ...phone, support: server.support, signal: new AbortController().signal },
    OTHER_DESIGNS[values.design],
  );
  console.error(`Finished ${document.id}`);
  return { ...result, document, replies, seconds: phone.clock.nowMs() / 1000 };
}

async function runsOn(document: TestDocument): Promise<Result[]> {
  const first = await run(document, null);
  return values.more ? [first, await run(document, first.outcome)] : [first];
}

async function main() {
  if (
    positionals.length !== 1 ||
    (values.design && !OTHER_DESIGNS[values.design])
  ) {
    throw new Error(
      'Usage: npm run evaluate -- CORPUS_DIR|FILE [options]. See docs/summaries.md.',
    );
  }
  const half = values.tuning ? 'tuning' : 'reported';
  const documents = (await readDocuments(positionals[0], half)).filter(
    ({ id }) => values.only.split(',').some(part => id.includes(part)),
  );
  const turns = new Semaphore(Number(values.jobs));
  const results = await Promise.all(
    documents.map(document => turns.runExclusive(() => runsOn(document))),
  );
  report(results.flat(), join(values.out, 'results.json'), values.judge);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

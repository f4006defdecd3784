import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { wordsOf } from '../../src/document/fold/terms';
import { candidatesAmong } from '../../src/evidence/runs/choosing/candidates';
import { traitsOf } from '../../src/evidence/runs/choosing/traits/traits';
import { atOnce } from '../../src/evidence/sampling/steps';
import { readCorpus, type TestDocument } from '../evaluate/documents';
import {
  gradeAsClaim,
  gradeAsLead,
  isHeldBack,
  markOf,
  readLabels,
  type Labels,
} from './labels';
import { sentencesRead } from './sentencesRead';

const EXAMPLES = 'build/fit/examples.jsonl';
const SCORER = 'src/evidence/runs/choosing/scorer';

const pairsOf = (words: string[]) =>
  new Set(words.slice(1).map((word, at) => `${words[at]} ${word}`));

function exampleOf(document: TestDocument, labels?: Labels) {
  const { source, genre, references } = document;
  const all = atOnce(candidatesAmong(source, sentencesRead(source)));
  const written = references.map(it => pairsOf(wordsOf(it)));
  const shareWritten = (words: string[]) =>
    [...pairsOf(words)].flatMap(pair => written.filter(it => it.has(pair)))
      .length /
    (words.length + 4);
  return {
    genre,
    traits: atOnce(traitsOf(source, all)),
    words: all.map(it => it.words),
    headings: all.map(it => it.heading?.words ?? []),
    grades: all.map(({ sentence, words }) => {
      const mark = markOf(sentence);
      const key = labels ? gradeAsClaim(labels, mark) : 0;
      const lead = labels ? gradeAsLead(labels, mark) : 0;
      // The powers favour the best few.
      const alike = written.length > 0 ? shareWritten(words) ** 2 : key ** 1.5;
      return [key ** 1.5, alike, lead];
    }),
  };
}

async function main([corpusDir]: string[]) {
  if (!corpusDir) {
    throw new Error('Usage: npm run fit -- CORPUS_DIR. See docs/scorer.md.');
  }
  const labelled = readLabels();
  mkdirSync(dirname(EXAMPLES), { recursive: true });
  writeFileSync(EXAMPLES, '');
  for (const document of await readCorpus(corpusDir, id => !isHeldBack(id))) {
    const labels = labelled.get(document.id);
    if (labels || document.references.length > 0) {
      appendFileSync(
        EXAMPLES,
        `${JSON.stringify(exampleOf(document, labels))}\n`,
      );
    }
  }
  execFileSync('python3', [join(__dirname, 'fit.py'), EXAMPLES, SCORER], {
    stdio: 'inherit',
  });
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

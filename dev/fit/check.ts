import { contains } from '../../src/document/ranges';
import { inDocumentsWords } from '../../src/evidence/runs/checking/checkClaim';
import { chooseSentences } from '../../src/evidence/runs/choosing/chooseSentences';
import { TASKS } from '../../src/evidence/runs/writing/tasks';
import { readCorpus, type TestDocument } from '../evaluate/documents';
import { byGenre, rougeTable, share } from '../evaluate/measures';
import { isHeldBack, markOf, readLabels, type Labels } from './labels';
import { sentencesRead } from './sentencesRead';

const NO_NOTES = { notes: [], earlier: { sentences: [] }, isOpen: () => true };

async function choiceIn(document: TestDocument, labels?: Labels) {
  const { source } = document;
  const read = sentencesRead(source);
  const chosen = await chooseSentences(
    { source, kind: 'summary', task: TASKS.summary, pause: async () => {} },
    read,
    NO_NOTES,
  );
  const marks = chosen.map(it =>
    read.filter(one => contains(it, one)).map(markOf),
  );
  const among = (labelled: string[]) =>
    marks.map(own => own.some(mark => labelled.includes(mark)));
  const isLabelled = labels !== undefined && labels.key.length > 0;
  return {
    document,
    outcome: { items: chosen.map(it => inDocumentsWords(source, [it])) },
    leads: isLabelled
      ? among([labels.best, labels.fair].flat(2)).slice(0, 1)
      : [],
    claims: isLabelled ? among(labels.key) : [],
  };
}

/** Measures the choice of sentences, with no model, on the documents that fitting never saw. */
async function main([corpusDir]: string[]) {
  if (!corpusDir) {
    throw new Error('Usage: npm run fit:check -- CORPUS_DIR');
  }
  const labelled = readLabels();
  const choices = [];
  for (const document of await readCorpus(corpusDir, isHeldBack)) {
    choices.push(await choiceIn(document, labelled.get(document.id)));
  }
  console.table(
    byGenre(choices, some => ({
      'A labelled lead': share(
        some.flatMap(it => it.leads),
        Boolean,
      ),
      'Key sentences': share(
        some.flatMap(it => it.claims),
        Boolean,
      ),
    })),
  );
  console.table(rougeTable(choices));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { contains, mergeRanges } from '../../document/ranges';
import { sentencesIn } from '../../document/sentences';
import type { Sentence } from '../../types/reading';
import { chooseSentences } from './choosing/chooseSentences';
import { TAKING_NOTES } from './reading/notes';
import { inOrder, notCitedBefore } from './reading/passages';
import { readInPasses } from './reading/readInPasses';
import { statementsAmong } from './reading/sentenceList';
import type { RunState } from './runState';
import { writeFromSentences } from './writeFromSentences';

/** The summary that "Read more" goes on from stands for all that was read before. */
function earlierSummary({ source, task, earlier }: RunState) {
  const read = mergeRanges(earlier?.contextRanges ?? []);
  const claims = (task.isList ? [] : (earlier?.items ?? [])).filter(
    claim => claim.supported && !claim.leftOut,
  );
  return {
    lead: claims.at(0)?.text,
    sentences: claims
      .flatMap(claim => claim.citations)
      .flatMap(cited => sentencesIn(source, cited))
      .filter(sentence => read.some(range => contains(range, sentence))),
  };
}

/** Reading costs a phone a fiftieth of writing, so the model reads much, notes little, and writes once. */
export async function summarize(run: RunState): Promise<void> {
  const earlier = earlierSummary(run);
  const { answers: notes, sentences } = await readInPasses(run, TAKING_NOTES);
  const read = inOrder([...earlier.sentences, ...sentences]);
  const open = new Set(notCitedBefore(run, statementsAmong(read)));
  const isOpen = (sentence: Sentence) => open.has(sentence);
  const chosen = await chooseSentences(run, read, { notes, earlier, isOpen });
  await writeFromSentences(run, chosen);
  const isFull = run.task.isList && chosen.length < open.size;
  if (isFull && run.outcome().ending === 'complete') {
    run.record({ ending: 'capped' });
  }
}

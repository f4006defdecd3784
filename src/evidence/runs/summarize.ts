import { contains, mergeRanges } from '../../document/ranges';
import { sentencesIn } from '../../document/sentences';
import type { Sentence } from '../../types/reading';
import { inDocumentsWords } from './checking/checkClaim';
import { chooseSentences } from './choosing/chooseSentences';
import { hasCode } from './model/timedModel';
import { TAKING_NOTES } from './reading/notes';
import { inOrder, notCitedBefore } from './reading/passages';
import { readInPasses } from './reading/readInPasses';
import { statementsAmong } from './reading/sentenceList';
import { READING_SHARE, type RunState } from './runState';
import { createClaimCollector, writeClaims } from './writing/writeClaims';
import { writingPrompt } from './writing/writingPrompt';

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

export async function writeFromSentences(run: RunState, sentences: Sentence[]) {
  if (sentences.length === 0) {
    return;
  }
  run.show('writing', READING_SHARE);
  try {
    const ending = await writeClaims(run, {
      prompt: writingPrompt(run, sentences),
      sentences,
      ranges: mergeRanges(run.outcome().contextRanges),
    });
    run.record({ ending });
  } catch (error) {
    if (!hasCode(error, 'busy')) {
      throw error;
    }
    // Out of quota, the chosen sentences still make a summary.
    const claims = createClaimCollector(run, sentences.length);
    for (const sentence of sentences) {
      claims.add(inDocumentsWords(run.source, [sentence]));
    }
  }
}

/** Reading costs a phone a fiftieth of writing, so the model reads much, notes little, and writes once. */
export async function summarize(run: RunState): Promise<void> {
  const earlier = earlierSummary(run);
  const { answers, sentences } = await readInPasses(run, TAKING_NOTES);
  const open = statementsAmong(
    notCitedBefore(run, inOrder([...earlier.sentences, ...sentences])),
  );
  const chosen = await chooseSentences(run, open, answers, earlier);
  await writeFromSentences(run, chosen);
  const isFull = run.task.isList && chosen.length < open.length;
  if (isFull && run.outcome().ending === 'complete') {
    run.record({ ending: 'capped' });
  }
}

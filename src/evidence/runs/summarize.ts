import { mergeRanges, overlaps } from '../../document/ranges';
import type { Sentence } from '../../types/reading';
import { chunksWithin } from '../chunking/chunks';
import { inDocumentsWords } from './checking/checkClaim';
import { hasCode } from './model/timedModel';
import { inOrder, notCitedBefore, sentencesOfChunks } from './reading/passages';
import { readInPasses } from './reading/readInPasses';
import type { RunState } from './runState';
import {
  createClaimCollector,
  READING_SHARE,
  writeClaims,
} from './writing/writeClaims';
import { writingPrompt } from './writing/writingPrompt';

/** What choosing the sentences and writing about 120 words from them takes. */
const WRITING = { promptTokens: 1200, replyTokens: 330 };

/** The sentences of the summary that "Read more" goes on from. */
function citedEarlier({ source, earlier }: RunState): Sentence[] {
  const read = earlier?.contextRanges ?? [];
  return (earlier?.items ?? [])
    .flatMap(claim => claim.citations)
    .flatMap(cited => {
      const chunks = read
        .filter(range => overlaps(range, cited))
        .flatMap(range => chunksWithin(source, range));
      return sentencesOfChunks(source, chunks).filter(sentence =>
        overlaps(sentence, cited),
      );
    });
}

function choose(run: RunState, picks: Sentence[][]): Sentence[] {
  const ranked = picks
    .flatMap(list => list.map((sentence, rank) => ({ sentence, rank })))
    .sort((a, b) => a.rank - b.rank)
    .map(({ sentence }) => sentence);
  const [lead, ...rest] = notCitedBefore(run, ranked).slice(
    0,
    run.task.mostClaims,
  );
  return lead ? [lead, ...inOrder(rest)] : [];
}

/** Reading costs a phone a fiftieth of writing, so the model reads much, points, and writes once. */
export async function summarize(run: RunState): Promise<void> {
  run.show('reading', 0);
  const picks = await readInPasses(run, WRITING);
  const sentences = choose(run, [citedEarlier(run), ...picks]);
  if (sentences.length === 0) {
    return;
  }
  run.show('writing', READING_SHARE);
  try {
    const prompt = writingPrompt(run, sentences);
    const ranges = mergeRanges(run.outcome().contextRanges);
    run.record({
      ending: await writeClaims(run, { prompt, sentences, ranges }),
    });
  } catch (error) {
    if (!hasCode(error, 'busy')) {
      throw error;
    }
    // Out of quota, the sentences that the model chose still make a summary.
    const claims = createClaimCollector(run, sentences.length);
    for (const sentence of sentences) {
      claims.add(inDocumentsWords(run.source, [sentence]));
    }
  }
}

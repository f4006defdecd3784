import type { SourceText } from '../../types/document';
import { chunkAt, chunkCount, type Chunk } from '../chunking/chunks';
import { addTermScores } from './bm25';
import { matchForm } from './matchForm';
import { countTerm, questionTerms, type Term } from './terms';

type Pause = () => Promise<void>;

const TOP_CHUNKS = 6;
const CHUNKS_PER_PAUSE = 16;

/** Counts the question's terms alone, which is many times faster than indexing every word first. */
async function scan(source: SourceText, terms: Term[], pause?: Pause) {
  const total = chunkCount(source.text);
  const countsByTerm = terms.map(() => new Uint8ClampedArray(total));
  const lengths: number[] = [];
  for (let index = 0; index < total; index += 1) {
    const form = matchForm(chunkAt(source, index).text);
    lengths.push(form.length);
    terms.forEach((term, at) => {
      countsByTerm[at][index] = countTerm(form, term);
    });
    if (lengths.length % CHUNKS_PER_PAUSE === 0) {
      await pause?.();
    }
  }
  const mean = lengths.reduce((sum, length) => sum + length, 0) / total;
  return {
    countsByTerm,
    relativeLengths: lengths.map(length => length / mean),
  };
}

/** Of equal scores the earlier comes first. */
function bestIndexes(scores: Float64Array): number[] {
  const best: number[] = [];
  scores.forEach((score, index) => {
    const toBeat = best.length < TOP_CHUNKS ? 0 : scores[best[TOP_CHUNKS - 1]];
    if (score > toBeat) {
      best.push(index);
      best.sort((a, b) => scores[b] - scores[a] || a - b).splice(TOP_CHUNKS);
    }
  });
  return best;
}

/** The six chunks that best match a question by BM25, best first. None when no word matches. */
export async function rankChunks(
  source: SourceText,
  question: string,
  pause?: Pause,
): Promise<Chunk[]> {
  const terms = questionTerms(question);
  const { countsByTerm, relativeLengths } = await scan(source, terms, pause);
  const scores = new Float64Array(relativeLengths.length);
  for (const counts of countsByTerm) {
    addTermScores(scores, counts, relativeLengths);
    await pause?.();
  }
  return bestIndexes(scores).map(index => chunkAt(source, index));
}

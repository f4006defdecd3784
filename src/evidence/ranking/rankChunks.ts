import { flowsIn } from '../../document/flows';
import { readRangeOf } from '../../document/reading';
import type { SourceText } from '../../types/document';
import {
  chunkAt,
  chunksOverlapping,
  passageCount,
  roughRangeOf,
  type Chunk,
} from '../chunking/chunks';
import { findAll } from '../search/findAll';
import { countKeywords, keywordsOf, type Keyword } from './keywords';

type Pause = () => Promise<void>;

const TOP_CHUNKS = 6;
/** Reading can only lower a chunk's score by much, so twice as many as are needed is enough. */
const CHUNKS_COMPARED = 2 * TOP_CHUNKS;
const CHUNKS_PER_PAUSE = 16;
const SAMPLE_LENGTH = 1000;
/** BM25's customary k1. Chunks are about equally long, so their length is not weighed. */
const SATURATION = 1.2;

const weightOf = (count: number) => count / (count + SATURATION);

/**
 * BM25 on the stored text. Only the question's words are counted, which is many
 * times faster than indexing every word first.
 */
async function scoreRoughly(
  source: SourceText,
  keywords: Keyword[],
  pause?: Pause,
) {
  const total = passageCount(source);
  const counts = keywords.map(() => new Uint8ClampedArray(total));
  const holders = keywords.map(() => 0);
  for (let index = 0; index < total; index++) {
    const { start, end } = roughRangeOf(source, index);
    const text = source.text.slice(start, end);
    countKeywords(text, keywords).forEach((count, at) => {
      counts[at][index] = count;
      holders[at] += Math.sign(count);
    });
    if (index % CHUNKS_PER_PAUSE === 0) {
      await pause?.();
    }
  }
  const rarities = holders.map(held =>
    Math.log(1 + (total - held + 0.5) / (held + 0.5)),
  );
  const scores = new Float64Array(total);
  for (const [at, rarity] of rarities.entries()) {
    counts[at].forEach((count, index) => {
      scores[index] += rarity * weightOf(count);
    });
    await pause?.();
  }
  return { scores, rarities };
}

/** What a model would be given of a chunk, so without asides and hidden marks. */
function liveText(source: SourceText, chunk: Chunk): string {
  return flowsIn(source, chunk)
    .map(flow => {
      const { start, end } = readRangeOf(flow, chunk);
      return flow.text.slice(start, end);
    })
    .join('\n');
}

/** For words that only reading puts together, from across a page's edge or Markdown marks. */
async function searchedIndexes(
  source: SourceText,
  keywords: Keyword[],
  pause?: Pause,
): Promise<number[]> {
  const indexes = new Set<number>();
  for (const { letters } of keywords) {
    const places = await findAll(source, letters, { pause, limit: TOP_CHUNKS });
    places
      .flatMap(place => chunksOverlapping(source, place))
      .forEach(chunk => indexes.add(chunk.index));
  }
  return [...indexes];
}

/** The six chunks that best match a question, best first. None when no keyword matches. */
export async function rankChunks(
  source: SourceText,
  question: string,
  pause?: Pause,
): Promise<Chunk[]> {
  const middle = Math.max(0, (source.text.length - SAMPLE_LENGTH) / 2);
  const sample = source.text.slice(middle, middle + SAMPLE_LENGTH);
  const keywords = keywordsOf(question, sample);
  const { scores, rarities } = await scoreRoughly(source, keywords, pause);

  async function bestAsRead(indexes: number[]): Promise<Chunk[]> {
    const scored: { chunk: Chunk; score: number }[] = [];
    for (const index of indexes) {
      const toBeat = scored[TOP_CHUNKS - 1]?.score ?? -1;
      if (scores[index] <= toBeat || scored.length === CHUNKS_COMPARED) {
        break;
      }
      const chunk = chunkAt(source, index);
      const score = countKeywords(liveText(source, chunk), keywords).reduce(
        (sum, count, at) => sum + rarities[at] * weightOf(count),
        0,
      );
      if (score > 0) {
        scored.push({ chunk, score });
        scored.sort(
          (a, b) => b.score - a.score || a.chunk.index - b.chunk.index,
        );
      }
      await pause?.();
    }
    return scored.slice(0, TOP_CHUNKS).map(({ chunk }) => chunk);
  }

  const best = await bestAsRead(
    [...scores.keys()]
      .filter(index => scores[index] > 0)
      .sort((a, b) => scores[b] - scores[a] || a - b),
  );
  return best.length > 0
    ? best
    : bestAsRead(await searchedIndexes(source, keywords, pause));
}

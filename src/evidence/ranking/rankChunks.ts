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
import { keywordPlaces, keywordsOf, type Keyword } from './keywords';

type Pause = () => Promise<void>;

const TOP_CHUNKS = 6;
/** A rough count takes in some text around the chunk, so it must win by this much to be worth reading. */
const ROUGH_EXCESS = 1.1;
const CHUNKS_PER_PAUSE = 16;
const LONGEST_KEYWORD = 30;
const SAMPLE_LENGTH = 1000;
/** BM25's customary k1. Chunks are about equally long, so their length is not weighed. */
const SATURATION = 1.2;

const weightOf = (count: number) => count / (count + SATURATION);

function indexesAboveZero(values: ArrayLike<number>): number[] {
  const indexes: number[] = [];
  for (let index = 0, { length } = values; index < length; index++) {
    if (values[index] > 0) {
      indexes.push(index);
    }
  }
  return indexes;
}

/**
 * About how often each keyword stands in each chunk's stored text. Counting
 * these alone is many times faster than indexing every word first.
 */
async function countRoughly(
  source: SourceText,
  keywords: Keyword[],
  pause?: Pause,
) {
  const total = passageCount(source);
  const counts = keywords.map(() => new Uint8ClampedArray(total));
  // Each stretch is read once, and counts for the chunk before too where they overlap.
  let earlierEnd = 0;
  let range = roughRangeOf(source, 0);
  for (let index = 0; index < total; index++) {
    const { start, end } = range;
    range = roughRangeOf(source, Math.min(index + 1, total - 1));
    const ownEnd = index + 1 < total ? range.start + LONGEST_KEYWORD : end;
    const text = source.text.slice(start, Math.min(end, ownEnd));
    keywordPlaces(text, keywords).forEach((places, at) => {
      for (let i = 0; i < places.length; i++) {
        counts[at][index] += 1;
        if (start + places[i] < earlierEnd) {
          counts[at][index - 1] += 1;
        }
      }
    });
    earlierEnd = end;
    if (index % CHUNKS_PER_PAUSE === 0) {
      await pause?.();
    }
  }
  return counts;
}

/** BM25 of each chunk, and how rare each keyword is. */
async function scoreCounts(
  countsByKeyword: Uint8ClampedArray[],
  total: number,
  pause?: Pause,
) {
  const scores = new Float64Array(total);
  const rarities: number[] = [];
  for (const counts of countsByKeyword) {
    const holders = indexesAboveZero(counts);
    const rarity = Math.log(
      1 + (total - holders.length + 0.5) / (holders.length + 0.5),
    );
    holders.forEach(
      index => (scores[index] += rarity * weightOf(counts[index])),
    );
    rarities.push(rarity);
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
  const counts = await countRoughly(source, keywords, pause);
  const { scores, rarities } = await scoreCounts(
    counts,
    passageCount(source),
    pause,
  );

  async function bestAsRead(indexes: number[]): Promise<Chunk[]> {
    const scored: { chunk: Chunk; score: number }[] = [];
    for (const index of indexes) {
      const toBeat = scored[TOP_CHUNKS - 1]?.score ?? -1;
      if (scores[index] <= toBeat * ROUGH_EXCESS) {
        break;
      }
      const chunk = chunkAt(source, index);
      const score = keywordPlaces(liveText(source, chunk), keywords).reduce(
        (sum, places, at) => sum + rarities[at] * weightOf(places.length),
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
    indexesAboveZero(scores).sort((a, b) => scores[b] - scores[a] || a - b),
  );
  return best.length > 0
    ? best
    : bestAsRead(await searchedIndexes(source, keywords, pause));
}

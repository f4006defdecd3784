import { mergeRanges } from '../../document/ranges';
import type { SourceText, TextRange } from '../../types/document';
import { chunksWithin, passageCount } from '../chunking/chunks';
import { sentencesOfChunk } from '../chunking/sentencesOfChunk';
import { cueFactor, type SampledKind } from './cues';
import { chunksNeeded, evenlySpaced } from './spread';
import {
  surveyOf,
  unweighed,
  type Candidate,
  type SampledChunk,
} from './survey';

export type { SampledChunk };

interface SampleOptions {
  count: number;
  alreadyRead?: TextRange[];
  kind?: SampledKind;
}

/** What is left of a topic's weight once a chosen chunk holds it. */
const COVERED_FACTOR = 0.6;
/** No unread gap is wider than this many times the even spacing. */
const WIDEST_GAP = 2;

/** The unread chunks to choose from, in order. Apparatus is offered only when nothing else is left. */
function offer(source: SourceText, read: Set<number>, count: number) {
  const surveyed = surveyOf(source).candidates.filter(
    ({ chunk }) => !read.has(chunk.index),
  );
  if (surveyed.length >= count) {
    return surveyed;
  }
  const taken = new Set([...read, ...surveyed.map(({ chunk }) => chunk.index)]);
  const rest = [...Array(passageCount(source)).keys()].filter(
    index => !taken.has(index),
  );
  const all = evenlySpaced(rest.length, 3 * count)
    .map(at => unweighed(source, rest[at]))
    .concat(surveyed)
    .sort((a, b) => a.chunk.index - b.chunk.index);
  const prose = all.filter(({ chunk }) => chunk.section !== 'apparatus');
  return prose.length === 0 || (read.size === 0 && all.length <= count)
    ? all
    : prose;
}

function choose(
  source: SourceText,
  { count, alreadyRead, kind }: Required<SampleOptions>,
): SampledChunk[] {
  const { candidates, essential, desirable, apparatus } = surveyOf(source);
  const read = new Set(
    alreadyRead.flatMap(range => chunksWithin(source, range)).map(c => c.index),
  );
  let open = offer(source, read, count);
  if (open.length <= count) {
    return open.map(({ chunk }) => chunk);
  }

  const { length } = source.text;
  const skipped = mergeRanges(apparatus);
  const body = skipped.reduce((sum, r) => sum - (r.end - r.start), length);
  const offered = open.map(({ chunk }) => chunk);
  const covered = mergeRanges([...alreadyRead, ...skipped]);
  const chosen: SampledChunk[] = [];
  const factors = new Map(
    open.map(each => [
      each,
      each.proseShare * cueFactor(each.chunk.text, kind),
    ]),
  );
  const left = new Map<number, number>();
  const cover = ({ topics }: Candidate) =>
    topics.forEach(({ id }) =>
      left.set(id, (left.get(id) ?? 1) * COVERED_FACTOR),
    );
  const take = (candidate: Candidate) => {
    cover(candidate);
    chosen.push(candidate.chunk);
    open = open.filter(other => other !== candidate);
  };
  const needed = (widest: number, more: TextRange[] = []) =>
    chunksNeeded(
      { length, offered, covered: [...covered, ...chosen, ...more] },
      widest,
    );
  candidates.filter(({ chunk }) => read.has(chunk.index)).forEach(cover);
  essential
    .flatMap(chunk => open.find(each => each.chunk === chunk) ?? [])
    .slice(0, Math.floor(count / 2))
    .forEach(take);

  let widest = (WIDEST_GAP * body) / (read.size + count);
  while (needed(widest) > count - chosen.length) {
    widest *= 1.1;
  }
  while (chosen.length < count) {
    const ranked = open
      .map(candidate => ({
        candidate,
        score:
          (desirable.includes(candidate.chunk) ? 2 : 1) *
          (factors.get(candidate) ?? 1) *
          candidate.topics.reduce(
            (sum, { id, weight }) => sum + weight * (left.get(id) ?? 1),
            0,
          ),
      }))
      .sort((a, b) => b.score - a.score);
    const best = ranked.find(
      ({ candidate }) =>
        needed(widest, [candidate.chunk]) < count - chosen.length,
    );
    take((best ?? ranked[0]).candidate);
  }
  return chosen.sort((a, b) => a.index - b.index);
}

/**
 * Up to `count` unread chunks in document order: the document's own summary and
 * conclusion, then the most informative that keep the whole evenly covered.
 * None when all have been read.
 */
export function sampleChunks(
  source: SourceText,
  { count, alreadyRead = [], kind = 'summary' }: SampleOptions,
): SampledChunk[] {
  if (passageCount(source) === 0) {
    return [];
  }
  return choose(source, { count, alreadyRead, kind }).filter(
    chunk => sentencesOfChunk(source, chunk).length > 0,
  );
}

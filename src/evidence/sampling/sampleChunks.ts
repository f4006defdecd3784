import type { SourceText, TextRange } from '../../types/document';
import { chunksWithin, passageCount } from '../chunking/chunks';
import { sentencesOfChunk } from '../chunking/sentencesOfChunk';
import { mergeRanges } from '../../document/ranges';
import { cueFactor, type SampledKind } from './cues';
import { createSpread, evenlySpaced, gapsAfter } from './spread';
import {
  surveyOf,
  unweighed,
  type Candidate,
  type SampledChunk,
} from './survey';
import { createTopicCoverage } from './topics';

export type { SampledChunk };

interface SampleOptions {
  count: number;
  alreadyRead?: TextRange[];
  kind?: SampledKind;
}

/** Past the surveyed chunks, so many are offered for each that is wanted. */
const OFFERED_PER_TURN = 3;

const byIndex = (a: Candidate, b: Candidate) => a.chunk.index - b.chunk.index;

/** The unread chunks to choose from, in order. Apparatus waits until nothing else is left, unless the whole document fits. */
function offer(
  source: SourceText,
  read: Set<number>,
  count: number,
): Candidate[] {
  const surveyed = surveyOf(source).candidates.filter(
    ({ chunk }) => !read.has(chunk.index),
  );
  if (surveyed.length >= 2 * count) {
    return surveyed;
  }
  const total = passageCount(source);
  const taken = [...read, ...surveyed.map(({ chunk }) => chunk.index)].sort(
    (a, b) => a - b,
  );
  const nthOther = (nth: number) =>
    taken.reduce((index, other) => (other <= index ? index + 1 : index), nth);
  const all = evenlySpaced(total - taken.length, OFFERED_PER_TURN * count)
    .map(nth => unweighed(source, nthOther(nth)))
    .concat(surveyed)
    .sort(byIndex);
  const prose = all.filter(({ chunk }) => chunk.section !== 'apparatus');
  return prose.length === 0 || total <= count ? all : prose;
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
  const { candidates, essential, body } = surveyOf(source);
  const read = new Set(
    alreadyRead.flatMap(range =>
      chunksWithin(source, range).map(chunk => chunk.index),
    ),
  );
  const open = new Set(offer(source, read, count));
  const offered = [...open].map(({ chunk }) => chunk);
  const topics = createTopicCoverage();
  candidates
    .filter(({ chunk }) => read.has(chunk.index))
    .forEach(candidate => topics.cover(candidate.topics));

  const chosen: SampledChunk[] = [];
  function take(candidate: Candidate): boolean {
    const isPassage =
      open.delete(candidate) &&
      sentencesOfChunk(source, candidate.chunk).length > 0;
    if (isPassage) {
      topics.cover(candidate.topics);
      chosen.push(candidate.chunk);
    }
    return isPassage;
  }

  if (kind !== 'glossary') {
    essential.slice(0, Math.floor(count / 2)).forEach(take);
  }
  const length = body.reduce((sum, { start, end }) => sum + end - start, 0);
  const spread = createSpread(
    mergeRanges([...alreadyRead, ...chosen]).reduce(gapsAfter, body),
    offered,
    { turns: count - chosen.length, spacing: length / (read.size + count) },
  );
  const cues = new Map(
    offered.map(chunk => [chunk, cueFactor(chunk.text, kind)]),
  );
  while (chosen.length < count && open.size > 0) {
    const isAllowed = spread.allowed();
    const ranked = [...open]
      .map(candidate => ({
        candidate,
        worth:
          candidate.factor *
          (cues.get(candidate.chunk) ?? 1) *
          (1 + topics.worth(candidate.topics)),
      }))
      .sort((a, b) => b.worth - a.worth)
      .map(({ candidate }) => candidate);
    const best = ranked.find(({ chunk }) => isAllowed(chunk)) ?? ranked[0];
    if (take(best)) {
      spread.take(best.chunk);
    }
  }
  return chosen.sort((a, b) => a.index - b.index);
}

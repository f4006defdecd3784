import type { SourceText, TextRange } from '../../types/document';
import {
  byIndex,
  chunkAt,
  chunksWithin,
  passageCount,
} from '../chunking/chunks';
import { sentencesOfChunk } from '../chunking/sentencesOfChunk';
import { mergeRanges } from '../../document/ranges';
import type { SampledKind } from './cues';
import { createSpread, evenlySpaced, gapsAfter } from './spread';
import { atOnce, type Steps } from './steps';
import {
  surveySteps,
  unweighed,
  type Candidate,
  type SampledChunk,
  type Survey,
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
/** Key sections take no more of the turns, which leaves enough for an even spread. */
const KEY_SHARE = 0.65;
/** The widest unread gap, in even spacings. The first choice is freer, and later ones fill in. */
const FIRST_GAP = 2;
const LATER_GAP = 1.5;

const byChunk = (a: Candidate, b: Candidate) => byIndex(a.chunk, b.chunk);

/** The unread chunks to choose from, in order. Apparatus waits until nothing else is left, unless the whole document fits. */
function offer(
  source: SourceText,
  survey: Survey,
  read: Set<number>,
  count: number,
): Candidate[] {
  const surveyed = survey.candidates.filter(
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
    .map(nth => unweighed(chunkAt(source, nthOther(nth)), survey))
    .concat(surveyed)
    .sort(byChunk);
  const prose = all.filter(({ chunk }) => chunk.section !== 'apparatus');
  return prose.length === 0 || total <= count ? all : prose;
}

/**
 * Up to `count` unread chunks in document order: the document's own summary and
 * conclusion, then the most informative that keep the whole evenly covered.
 * None when all have been read.
 */
export function* samplingSteps(
  source: SourceText,
  { count, alreadyRead = [], kind = 'summary' }: SampleOptions,
): Steps<SampledChunk[]> {
  if (passageCount(source) === 0) {
    return [];
  }
  const survey = yield* surveySteps(source, kind);
  const { candidates, essential, body } = survey;
  const read = new Set(
    alreadyRead.flatMap(range =>
      chunksWithin(source, range).map(chunk => chunk.index),
    ),
  );
  const open = new Set(offer(source, survey, read, count));
  const offered = [...open].map(({ chunk }) => chunk);
  const topics = createTopicCoverage(survey.topics);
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

  const keys = essential.filter(candidate => open.has(candidate));
  for (const key of keys.slice(0, Math.floor(count * KEY_SHARE))) {
    take(key);
    yield;
  }
  const length = body.reduce((sum, { start, end }) => sum + end - start, 0);
  const spread = createSpread(
    mergeRanges([...alreadyRead, ...chosen]).reduce(gapsAfter, body),
    offered,
    {
      turns: count - chosen.length,
      widestGap:
        ((read.size === 0 ? FIRST_GAP : LATER_GAP) * length) /
        (read.size + count),
    },
  );

  while (chosen.length < count && open.size > 0) {
    const isAllowed = spread.allowed();
    const ranked = Array.from(open)
      .map(candidate => ({
        candidate,
        worth: candidate.factor * (1 + topics.worth(candidate.topics)),
      }))
      .sort((a, b) => b.worth - a.worth)
      .map(({ candidate }) => candidate);
    const best = ranked.find(({ chunk }) => isAllowed(chunk)) ?? ranked[0];
    if (take(best)) {
      spread.take(best.chunk);
    }
    yield;
  }
  // The last few chunks of prose can prove empty while apparatus is still unread.
  const wereAllEmpty =
    chosen.length === 0 && offered.length > 0 && offered.length < count;
  return wereAllEmpty
    ? yield* samplingSteps(source, {
        count,
        kind,
        alreadyRead: [...alreadyRead, ...offered],
      })
    : chosen.sort(byIndex);
}

export function sampleChunks(source: SourceText, options: SampleOptions) {
  return atOnce(samplingSteps(source, options));
}

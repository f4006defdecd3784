import { overlaps } from '../../../../document/ranges';
import type { SourceText } from '../../../../types/document';
import { surveyOf } from '../../../sampling/survey';
import type { Candidate } from '../candidates';
import { isFinished } from './form';

/** A title page has few sentences this long. */
const FULL_SENTENCE_WORDS = 8;

/** From 1 at no distance, through a half at `halving`, towards 0. */
const nearness = (distance: number, halving: number) =>
  1 / (1 + Math.max(0, distance) / halving);

/** Tells where the candidate at an index stands: in its document, its section and its paragraph. */
export function placesOf(source: SourceText, all: Candidate[]) {
  const { sections, body } = surveyOf(source, 'summary');
  const [opens, closes] = sections;
  const { length } = source.text;
  let full = 0;
  const fullBefore = all.map(it =>
    isFinished(it) && it.wordCount >= FULL_SENTENCE_WORDS ? full++ : full,
  );
  return (at: number) => {
    const { sentence, section, heading, followsOn } = all[at];
    const { start, end } = sentence;
    const isFrontMatter = end <= opens.start;
    return {
      progress: start / length,
      atStart: nearness(start, 500),
      nearStart: nearness(start, 3000),
      atEnd: nearness(length - end, 600),
      nearEnd: nearness(length - end, 4000),
      amongFirst: nearness(fullBefore[at], 2),
      frontMatter: +isFrontMatter,
      backMatter: +(!section && start >= closes.end),
      nearOpening: isFrontMatter ? 0 : nearness(start - opens.start, 1500),
      apparatus: +(!section && !body.some(it => overlaps(it, sentence))),
      inSummary: +(section?.name === 'summary'),
      inConclusion: +(section?.name === 'conclusion'),
      inStandfirst: +(section?.name === 'standfirst'),
      inOpening: +(section?.name === 'opening'),
      inAim: +(section?.name === 'aim'),
      inEnding: +(section?.name === 'ending'),
      besideSummary: +(opens.name === 'summary'),
      opensSection: section ? nearness(start - section.start, 400) : 0,
      underHeading: heading ? nearness(start - heading.sentence.end, 150) : 0,
      opensParagraph: +!followsOn,
      closesParagraph: +!all[at + 1]?.followsOn,
    };
  };
}

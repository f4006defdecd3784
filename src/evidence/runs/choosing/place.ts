import { overlaps } from '../../../document/ranges';
import type { SourceText, TextRange } from '../../../types/document';
import type { KeySection } from '../../sampling/sections';
import { surveyOf } from '../../sampling/survey';
import { weighed, worthOf, type Worth } from './worth';

export interface Place {
  section: KeySection['name'] | null;
  /** From 1 at the opening of a document that has no summary, falling towards 0. */
  earliness: number;
  worth: Worth;
}

/** At a section's start, falling to half of it some sentences in. */
const SECTIONS: Record<KeySection['name'], Worth> = {
  summary: worthOf(1.2, 2),
  conclusion: worthOf(1.4, 0.8),
  standfirst: worthOf(0.5, 6),
  opening: worthOf(0.3),
  aim: worthOf(1, -0.6),
  ending: worthOf(0.3),
};
const HALVING_LENGTH = 1800;
const EARLY = worthOf(0.3, 1.3);
const OPENS_SUMMARY = worthOf(0, 1);
const APPARATUS = worthOf(-4);

export function placeOf(source: SourceText, sentence: TextRange): Place {
  const { sections, body } = surveyOf(source, 'summary');
  const [opens] = sections;
  const section = sections.filter(range => overlaps(range, sentence)).at(-1);
  if (!section && !body.some(range => overlaps(range, sentence))) {
    return { section: null, earliness: 0, worth: APPARATUS };
  }
  const nearnessTo = ({ start }: TextRange) =>
    1 / (1 + Math.max(0, sentence.start - start) / HALVING_LENGTH);
  const earliness = opens.name === 'summary' ? 0 : nearnessTo(opens);
  const parts: [Worth, number][] = [[EARLY, earliness]];
  if (section) {
    const opensSummary =
      section.name === 'summary' && sentence.start <= section.start;
    parts.push(
      [SECTIONS[section.name], nearnessTo(section)],
      [OPENS_SUMMARY, +opensSummary],
    );
  }
  return { section: section?.name ?? null, earliness, worth: weighed(parts) };
}

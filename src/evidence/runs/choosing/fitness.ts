import { overlaps } from '../../../document/ranges';
import type { Sentence } from '../../../types/reading';
import { cueFactor } from '../../sampling/cues';
import type { KeySection } from '../../sampling/sections';
import { surveyOf } from '../../sampling/survey';
import type { Lexicon } from '../../wording/lexicons/lexicon';
import { is, wordsOf } from '../../wording/words';
import type { RunState } from '../runState';

export interface Place {
  section: KeySection['name'] | null;
  worth: number;
}

/** At a section's start, falling to half of it some sentences in. */
const SECTION_WORTH = {
  summary: 1.4,
  conclusion: 1.1,
  opening: 0.5,
  ending: 0.4,
};
const HALVING_LENGTH = 800;
const APPARATUS = -3;
const CUE_WORTH = 0.5;
const NAME = /[a-z,] [A-Z][a-z]/;
const NAME_WORTH = 0.15;

/** What keeps a sentence from standing alone in a summary, and what that costs. */
const FLAWS: [RegExp, number][] = [
  // A question, a piece of a sentence, and one that is left unfinished.
  [/[?？]/, 1],
  [/^\P{L}*\p{Ll}/u, 1.4],
  [/[^.!?。！？।"'”’»)」』\]]$/, 1],
  // It leans on other work, a figure or a table.
  [/\[\d|et al\.|https?:|www\./, 0.35],
  [/\b(?:Table|Figure|Section|Appendix) [\dA-Z]\b(?![^(]*\))/, 0.9],
  [/\(/, 0.1],
  // A line of dialogue or of small talk.
  [/^["“«„「]|["”»“」]$|,["”]|\.'$/, 2],
  [/\b(?:I|[Yy]our?|me|[Mm]y)\b/, 0.4],
  [/\b(?:Welcome|Thanks?|Good morning)\b/, 2.5],
];

export function placeOf({ source }: RunState, sentence: Sentence): Place {
  const { sections, body } = surveyOf(source, 'summary');
  const section = sections.find(range => overlaps(range, sentence));
  if (!section) {
    const isBody = body.some(range => overlaps(range, sentence));
    return { section: null, worth: isBody ? 0 : APPARATUS };
  }
  const depth = Math.max(0, sentence.start - section.start) / HALVING_LENGTH;
  return {
    section: section.name,
    worth: SECTION_WORTH[section.name] / (1 + depth),
  };
}

function lengthWorth(words: number): number {
  const tooShort = words < 8 ? 0.5 : 0;
  return Math.min(words, 25) / 55 - tooShort - Math.max(0, words - 35) / 60;
}

const kindCost = (kind: Sentence['kind']) =>
  kind === 'paragraph' || kind === 'listItem' || kind === 'quote' ? 0 : 1.5;

/** The most that `fitness` can be, which is far quicker to tell. */
export function highestFitness({ kind }: Sentence, words: number): number {
  return lengthWorth(words) + CUE_WORTH + NAME_WORTH - kindCost(kind);
}

/** How well a sentence would stand in a summary, going by its form alone. */
export function fitness(
  { text, kind }: Sentence,
  words: number,
  lexicon: Lexicon,
): number {
  const hasCue = cueFactor(text, 'summary') > 1;
  const [first] = wordsOf(text.slice(0, 16), lexicon);
  const leansBack = !hasCue && is(first, 'pronoun', 'and', 'contrast');
  return (
    lengthWorth(words) +
    (hasCue ? CUE_WORTH : 0) +
    (NAME.test(text) ? NAME_WORTH : 0) -
    (leansBack ? 0.6 : 0) -
    kindCost(kind) -
    FLAWS.reduce((sum, [flaw, cost]) => sum + (flaw.test(text) ? cost : 0), 0)
  );
}

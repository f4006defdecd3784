import type { RunKind } from '../../types/run';

export type SampledKind = Exclude<RunKind, 'answer'>;

/** An author saying what the whole text is about. */
const OVERVIEW = [
  'abstract',
  'summar',
  'conclusion',
  'conclude',
  'overall',
  'agenda',
  'this study',
  'this paper',
  'this report',
  'this document',
  'present study',
  'our study',
  'our results',
  'findings',
  'suggest that',
  'purpose of this',
  'we show',
  'we found',
  'we propose',
  'we present',
  'we decided',
  'we agreed',
  'in short',
  'found that',
  'this work',
  'this article',
  'this meeting',
  'recommends',
  'voted',
];

const TASKS = [
  'action item',
  'next step',
  'follow up',
  'follow-up',
  'todo',
  'to-do',
  '[ ]',
  'deadline',
  'due by',
  'due on',
  'no later than',
  'assigned to',
  'agreed to',
  'need to',
  'needs to',
  ' must ',
  ' should ',
  'recommend',
];

const DEFINITIONS = [
  'glossary',
  'definition',
  'defined as',
  ' means ',
  'refers to',
  'referred to as',
  'known as',
  'is called',
  'are called',
  'stands for',
  'the term ',
];

const CUES: Record<SampledKind, string[]> = {
  summary: OVERVIEW,
  keyPoints: OVERVIEW,
  outline: OVERVIEW,
  actionItems: TASKS,
  glossary: DEFINITIONS,
};

const CUE_BONUS = 0.15;
const MAX_CUES = 3;

/** How many of the lower-case phrases a text holds. Hermes does this far faster than one long pattern. */
export function countPhrases(text: string, phrases: string[]): number {
  const flat = text.toLowerCase().replaceAll('\n', ' ');
  return phrases.filter(phrase => flat.includes(phrase)).length;
}

/** A factor from 1 for the phrases that mark what this kind of run looks for. */
export function cueFactor(text: string, kind: SampledKind): number {
  return 1 + CUE_BONUS * Math.min(countPhrases(text, CUES[kind]), MAX_CUES);
}

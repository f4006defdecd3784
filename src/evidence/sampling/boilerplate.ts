import { countPhrases } from './cues';

/** Set phrases of notices and licences, which a text that only discusses them seldom uses. */
const FORMULAS = [
  'copyright',
  '©',
  'all rights reserved',
  'trademark',
  'isbn',
  'this licen',
  'licensed under',
  'public licen',
  'creative commons attribution',
  'project gutenberg',
  'this agreement',
  'the terms of',
  'terms and conditions',
  'hereby',
  'written permission',
  'be reproduced',
  'redistribut',
  'warrant',
  'merchantab',
  'liability',
  'be liable',
  'endorse',
  'electronic work',
  'ebook',
];
const FORMULAS_IN_A_NOTICE = 3;
/** A document has a subject of its own when this share of it in a row has no formula. */
const BODY_SHARE = 0.2;

export type FormulaCounter = (text: string) => number;

function longestRunOfZeros(counts: number[]): number {
  let longest = 0;
  let run = 0;
  for (const count of counts) {
    run = count === 0 ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

/**
 * Which of a document's chunks, given in order, are legal boilerplate, and how to
 * tell it in its other text. Nothing is when the document itself is a licence or a contract.
 */
export function findBoilerplate(texts: string[]): {
  boilerplate: boolean[];
  countFormulas: FormulaCounter;
} {
  const countFormulas = (text: string) => countPhrases(text, FORMULAS);
  const counts = texts.map(countFormulas);
  const boilerplate = counts.map(() => false);
  if (longestRunOfZeros(counts) < BODY_SHARE * counts.length) {
    // In a short text, a single notice would pass for that.
    const isShort = BODY_SHARE * counts.length < 1;
    return { boilerplate, countFormulas: isShort ? countFormulas : () => 0 };
  }
  // A long notice has thinner parts, so it runs on until a chunk without a formula.
  let noticeStart: number | null = null;
  counts.forEach((count, at) => {
    if (count >= FORMULAS_IN_A_NOTICE) {
      noticeStart ??= at;
      boilerplate.fill(true, noticeStart, at + 1);
    } else if (count === 0) {
      noticeStart = null;
    }
  });
  return { boilerplate, countFormulas };
}

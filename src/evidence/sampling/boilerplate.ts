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

export function countFormulas(text: string): number {
  return countPhrases(text, FORMULAS);
}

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
 * Which of a document's chunks, given in order, are legal boilerplate.
 * None is when the document itself is a licence or a contract.
 */
export function findBoilerplate(texts: string[]): boolean[] {
  const counts = texts.map(countFormulas);
  const boilerplate = counts.map(() => false);
  if (longestRunOfZeros(counts) < BODY_SHARE * counts.length) {
    return boilerplate;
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
  return boilerplate;
}

import type { Candidate } from '../candidates';
import table from './words.json';

/** A word's row holds, in this order, its weights: in a pair as second and as first, as an opening, and in a heading. */
const PAIR = 6;
const OPENING = 3;
const HEADING = 1;
/** The table has whole numbers, which take less room. */
const UNIT = 1 / 32;
const UNKNOWN: number[] = Array(2 * PAIR + OPENING + HEADING).fill(0);
const OPENING_WORDS = 3;
const HEADING_WORDS = 6;
/** With fewer known, the text is not English, and its "die" or "war" is not the table's. */
const KNOWN_IN_ENGLISH = 0.45;

function rowOf(word: string): number[] {
  const row = (table as Record<string, unknown>)[word];
  return Array.isArray(row) ? row : UNKNOWN;
}

export function isInVocabulary(all: Candidate[]): boolean {
  let surplus = 0;
  all.forEach(({ words, wordCount }) => {
    const known = words.filter(word => rowOf(word) !== UNKNOWN).length;
    surplus += known - KNOWN_IN_ENGLISH * wordCount;
  });
  return surplus > 0;
}

function columnSums(rows: number[][], first: number, count: number): number[] {
  const sums: number[] = [];
  for (let column = first; column < first + count; column++) {
    sums.push(UNIT * rows.reduce((sum, row) => sum + row[column], 0));
  }
  return sums;
}

/** Only what a pair adds up to counts, so "we found" can weigh more than either word. */
function pairSums(rows: number[][]): number[] {
  const sums: number[] = [];
  for (let column = 0; column < PAIR; column++) {
    let sum = 0;
    for (let at = 0, before = 0; at < rows.length; at++) {
      const pair = before + rows[at][column];
      sum += pair > 0 ? pair : 0;
      before = rows[at][PAIR + column];
    }
    sums.push((4 * UNIT * sum) / Math.sqrt(rows.length + 8));
  }
  return sums;
}

/** What a sentence's words and its heading's tell the scorer. dev/fit/fit.py works out the same. */
export function wordTraits(words: string[], heading: string[] = []): number[] {
  const rows = words.map(rowOf);
  const opening = rows.slice(0, 1).concat(rows.slice(0, OPENING_WORDS));
  const above = heading.slice(0, HEADING_WORDS).map(rowOf);
  return pairSums(rows).concat(
    columnSums(opening, 2 * PAIR, OPENING),
    columnSums(above, 2 * PAIR + OPENING, HEADING),
  );
}

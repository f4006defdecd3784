import { baselineOf, quantile, sizeOf, sum } from './geometry';
import { isCapitals, readsOn, wordCount } from './textClues';
import type { Row } from './types';

const spanOf = (row: Row) => row[row.length - 1].right - row[0].left;

/** For each row, whether a sentence runs into it from the row above. */
export function runOns(rows: Row[]): boolean[] {
  const measure = quantile(rows.map(spanOf), 0.8);
  return rows.map((row, index) => {
    const above = rows[index - 1];
    if (!above) {
      return false;
    }
    const em = sizeOf(above);
    const [{ text }] = row;
    return (
      baselineOf(row) - baselineOf(above) < 2.7 * em &&
      spanOf(above) > Math.max(0.65 * measure, 6 * em) &&
      readsOn(
        above[above.length - 1].text,
        isCapitals(text) && wordCount(text) > 5 ? text.toLowerCase() : text,
      ) &&
      sum(above, phrase => wordCount(phrase.text)) >= 3 * above.length
    );
  });
}

/** About 0.7 for running text, and near 0 for the cells of a table or the items of a list. */
export function proseShare(rows: Row[]): number {
  return runOns(rows).filter(Boolean).length / Math.max(1, rows.length - 1);
}

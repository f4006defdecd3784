import type { Candidate } from '../candidates';
import type { Subjects } from '../subjects';

/** Longer words are rarer in any language, up to about this many letters of a stem. */
const LONG_TERM = 8;
const HIGHEST = 1.3;

/** As shares of the third highest, since the very highest are often one formula said again. */
function scaled(values: number[]): number[] {
  const falling = values.filter(value => value > 0).sort((a, b) => b - a);
  const high = falling[2] ?? falling[0] ?? 1;
  return values.map(value => Math.min(HIGHEST, value / high));
}

/**
 * For each candidate, how much the others come back to its terms or pairs: for its
 * length, in all, of those that it is the first to name, and of those in the title.
 */
export function recurrence(all: Candidate[], key: keyof Subjects): number[][] {
  const counts = new Map<string, number>();
  all.forEach(candidate =>
    candidate[key].forEach(it => counts.set(it, (counts.get(it) ?? 0) + 1)),
  );
  const inTitle = new Set((all[0].heading ?? all[0])[key]);
  const named = new Set<string>();
  const sums = all.map(candidate => {
    const sum = { density: 0, total: 0, first: 0, title: 0 };
    const size = candidate.terms.length + candidate.wordCount / 5 + 4;
    candidate[key].forEach(subject => {
      const uses = Math.log(counts.get(subject) ?? 1);
      if (uses > 0) {
        const weight = uses * Math.min(subject.length, LONG_TERM);
        sum.density += weight / size;
        sum.total += weight * uses;
        sum.first += named.has(subject) ? 0 : weight * uses;
        sum.title += inTitle.has(subject) ? uses : 0;
        named.add(subject);
      }
    });
    return sum;
  });
  const columns = [
    sums.map(it => it.density),
    sums.map(it => Math.sqrt(it.total)),
    sums.map(it => Math.sqrt(it.first)),
    sums.map(it => it.title),
  ].map(scaled);
  return all.map((_, at) => columns.map(column => column[at]));
}

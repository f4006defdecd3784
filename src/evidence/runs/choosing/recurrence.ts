import type { Candidate } from './candidates';
import { FADING, type Subjects } from './subjects';

interface Uses {
  count: number;
  first: Candidate;
  isKey: boolean;
}

/** Longer words are rarer in any language, up to about this many letters of a stem. */
const LONG_TERM = 8;
const IN_KEY_SECTION = 0.6;
const NEAR_OPENING = 0.55;
/** Where a subject is first named, it is also explained. */
const FIRST_MENTION = 0.35;

/** From 0 to 1, how much of a sentence the others come back to, and is not yet `said`. `all` are in document order. */
export function recurrence(all: Candidate[], key: keyof Subjects) {
  const uses = new Map<string, Uses>();
  for (const mention of all) {
    const { section, earliness } = mention.place;
    const isKey = section !== null || earliness > NEAR_OPENING;
    for (const subject of mention[key]) {
      const use = uses.get(subject) ?? { count: 0, first: mention, isKey };
      use.count += 1;
      use.isKey ||= isKey;
      uses.set(subject, use);
    }
  }
  function raw(mention: Candidate, said?: Set<string>): number {
    let sum = 0;
    for (const subject of mention[key]) {
      const { count = 1, first, isKey } = uses.get(subject) ?? {};
      const stress =
        (isKey ? IN_KEY_SECTION : 0) + (first === mention ? FIRST_MENTION : 0);
      sum +=
        Math.log(count) *
        Math.min(subject.length, LONG_TERM) *
        (1 + stress) *
        (said?.has(subject) ? FADING : 1);
    }
    return sum / (mention.terms.length + mention.words / 5 + 4);
  }
  // The very highest are often one formula said again.
  const high = all.map(it => raw(it)).sort((a, b) => b - a)[2] || 1;
  return (mention: Candidate, said?: Set<string>) =>
    Math.min(1, raw(mention, said) / high);
}

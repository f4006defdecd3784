import { termsAmong, type StopWords } from '../../../document/fold/terms';

/** The terms of some words, and each pair of neighbouring ones. */
export interface Subjects {
  terms: string[];
  pairs: string[];
}

/** A subject that one sentence in so many has, such as the hero's name, tells little. */
const COMMON = 8;

export function subjectsOf(words: string[], stopWords: StopWords): Subjects {
  const all = termsAmong(words, stopWords).filter(
    term => term.length > 2 || term > 'zz' || !/^\w+$/.test(term),
  );
  const pairs = all.slice(1).map((term, at) => all[at] + ' ' + term);
  return { terms: [...new Set(all)], pairs: [...new Set(pairs)] };
}

/** From 0 to 1, how closely each of `all` says what is wanted. */
export function closenessTo({ terms, pairs }: Subjects, all: Subjects[]) {
  const wanted = new Set([...terms, ...pairs]);
  const uses = new Map<string, number>();
  const shared = all.map(one => {
    const own = one.terms.concat(one.pairs).filter(it => wanted.has(it));
    own.forEach(it => uses.set(it, (uses.get(it) ?? 0) + 1));
    return own;
  });
  const rarity = (subject: string) =>
    (subject.includes(' ') ? 0.5 : 1) *
    Math.log(1 + all.length / (COMMON * (uses.get(subject) ?? 1)));
  const raw = shared.map(
    (own, at) =>
      own.reduce((sum, it) => sum + rarity(it), 0) /
      Math.sqrt(all[at].terms.length + 12),
  );
  const closest = Math.max(...raw) || 1;
  return raw.map(it => it / closest);
}

/** From 0 to nearly 1, how much of the shorter one the other says too. */
export function likeness(a: Subjects, b: Subjects): number {
  const shared = a.terms.filter(term => b.terms.includes(term)).length;
  return shared / (Math.min(a.terms.length, b.terms.length) + 2);
}

import { termsOf, type StopWords } from '../../../document/fold/terms';

/** The terms of some words, and each pair of neighbouring ones. */
export interface Subjects {
  terms: string[];
  pairs: string[];
}

/** What is left of a subject once a chosen sentence has it. */
export const FADING = 0.8;
/** A subject that one sentence in so many has, such as the hero's name, tells little. */
const COMMON = 8;

export function subjectsOf(text: string, stopWords: StopWords): Subjects {
  const all = termsOf(text, stopWords).filter(
    term => term.length > 2 || term > 'zz' || !/^\w+$/.test(term),
  );
  const pairs = all.slice(1).map((term, at) => all[at] + ' ' + term);
  return { terms: [...new Set(all)], pairs: [...new Set(pairs)] };
}

/** From 0 to 1, how closely one of `all` says what is wanted and is not yet `said`. */
export function closenessTo({ terms, pairs }: Subjects, all: Subjects[]) {
  const wanted = new Set([...terms, ...pairs]);
  const uses = new Map<string, number>();
  const shared = new Map(
    all.map(one => {
      const own = one.terms.concat(one.pairs).filter(it => wanted.has(it));
      own.forEach(it => uses.set(it, (uses.get(it) ?? 0) + 1));
      return [one, own];
    }),
  );
  const rarity = (subject: string) =>
    (subject.includes(' ') ? 0.5 : 1) *
    Math.log(1 + all.length / (COMMON * (uses.get(subject) ?? 1)));
  const raw = (one: Subjects, said?: Set<string>) =>
    (shared.get(one) ?? []).reduce(
      (sum, it) => sum + rarity(it) * (said?.has(it) ? FADING : 1),
      0,
    ) / Math.sqrt(one.terms.length + 12);
  const closest = Math.max(...all.map(it => raw(it))) || 1;
  return (one: Subjects, said?: Set<string>) => raw(one, said) / closest;
}

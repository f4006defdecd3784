import { n as rougeN } from 'js-rouge';
import { wordsIn } from '../../src/evidence/runs/checking/claimList';
import { FEWEST_CLAIMS } from '../../src/evidence/runs/choosing/chooseSentences';
import type { RunResult } from '../../src/evidence/runs/performRun';
import type { Claim } from '../../src/types/run';
import { BASELINES } from './baselines';
import type { TestDocument } from './documents';
import { citedSentences } from './entailment';

export interface Result extends RunResult {
  document: TestDocument;
  /** By the phone's clock. */
  seconds: number;
  replies: string[];
}

interface Summary {
  document: TestDocument;
  outcome: { items: Claim[] };
}

const tokenizer = (text: string): string[] =>
  text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export function share<T>(values: T[], test: (value: T) => boolean): string {
  const count = values.filter(test).length;
  return `${Math.round((100 * count) / (values.length || 1))}% (${count} of ${values.length})`;
}

const spread = (values: number[]) =>
  [Math.min(...values), mean(values), Math.max(...values)]
    .filter(Number.isFinite)
    .map(value => Math.round(value))
    .join(', ');

export const isCopy = (claim: Claim) =>
  tokenizer(citedSentences(claim)).join() === tokenizer(claim.text).join();

/** ROUGE-1 and ROUGE-2 of the summary as shown, with its speakers, and of each baseline cut to its length. */
function rougeOf({ outcome, document: { source, references } }: Summary) {
  const ours = tokenizer(
    outcome.items.flatMap(({ term, text }) => [term, text]).join(' '),
  );
  const scores = (words: string[]) =>
    [1, 2].map(n =>
      words.length < n
        ? 0
        : mean(
            references.map(it => rougeN(words.join(' '), it, { n, tokenizer })),
          ),
    );
  const baselines = Object.values(BASELINES).map(summarize =>
    tokenizer(summarize(source)).slice(0, ours.length),
  );
  return [ours, ...baselines].map(scores);
}

/** A row for each kind of text, and one for all. */
export function byGenre<One extends Summary>(
  all: One[],
  rowOf: (some: One[]) => object,
) {
  const genres = new Set(all.map(({ document }) => document.genre));
  return Object.fromEntries([
    ...[...genres].map(genre => [
      genre,
      rowOf(all.filter(({ document }) => document.genre === genre)),
    ]),
    ['all', rowOf(all)],
  ]);
}

/** F1 times 100. */
export function rougeTable(summaries: Summary[]) {
  const names = ['Citelamp', ...Object.keys(BASELINES)];
  const scored = summaries
    .filter(({ document }) => document.references.length > 0)
    .map(summary => ({ ...summary, scores: rougeOf(summary) }));
  return byGenre(scored, some => {
    const cell = (at: number) =>
      [0, 1]
        .map(n => (100 * mean(some.map(it => it.scores[at][n]))).toFixed(2))
        .join(' / ');
    return Object.fromEntries(names.map((name, at) => [name, cell(at)]));
  });
}

export function claimTable(results: Result[], entailed: Set<Claim> | null) {
  const outcomes = results.map(({ outcome }) => outcome);
  const shown = outcomes.flatMap(({ items }) => items);
  const cited = shown.filter(claim => claim.supported);
  const kept = cited.filter(claim => claim.wording === 'model');
  const partlyRead = outcomes.filter(
    it => it.contextRanges.length < it.chunkCount,
  );
  return {
    'Usable summaries': share(
      results,
      ({ outcome, error }) =>
        !error &&
        outcome.items.filter(it => it.supported).length >= FEWEST_CLAIMS,
    ),
    'Unverified, of claims shown': share(shown, claim => !claim.supported),
    "In the model's wording, of cited": share(cited, it => kept.includes(it)),
    'Not trimmed at all, of those': share(kept, isCopy),
    ...(entailed && {
      'Entailed, of those': share(kept, claim => entailed.has(claim)),
      'Entailed, of the trimmed ones': share(
        kept.filter(claim => !isCopy(claim)),
        claim => entailed.has(claim),
      ),
    }),
    'Words (least, mean, most)': spread(outcomes.map(it => wordsIn(it.items))),
    'Passages read of a long document': spread(
      partlyRead.map(it => it.contextRanges.length),
    ),
    Seconds: spread(results.map(({ seconds }) => seconds)),
  };
}

import { l as rougeL, n as rougeN } from 'js-rouge';
import { countWords, sharedShare } from '../../src/evidence/runs/wording';
import type { Claim } from '../../src/types/run';
import type { TestDocument } from './documents';
import { citedSentence } from './entailment';
import type { Summary } from './summarizer';

export interface Result extends Summary {
  document: TestDocument;
}

const tokenizer = (text: string): string[] =>
  text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

const textOf = ({ items }: Summary) => items.map(item => item.text).join('\n');

function share<T>(values: T[], test: (value: T) => boolean): string {
  const count = values.filter(test).length;
  return `${Math.round((100 * count) / values.length)}% (${count} of ${values.length})`;
}

/** A cited lead and three more cited claims. */
function isUsable({ items }: Summary): boolean {
  return items.filter(item => item.supported).length >= 4;
}

function isCopy(claim: Claim): boolean {
  const words = (text: string) => tokenizer(text).join(' ');
  return words(citedSentence(claim)).includes(words(claim.text));
}

/** Four in five of its word pairs come straight from the sentence. */
function isNearCopy(claim: Claim): boolean {
  const pairsOf = (text: string) =>
    tokenizer(text)
      .map((word, index, words) => `${word} ${words[index + 1]}`)
      .slice(0, -1);
  return (
    sharedShare(
      new Set(pairsOf(claim.text)),
      new Set(pairsOf(citedSentence(claim))),
    ) >= 0.8
  );
}

/** F1 times 100, averaged over a document's references and then over documents. */
function rouge(
  results: Result[],
  score: (summary: string, reference: string) => number,
): string {
  const scores = results
    .filter(({ document }) => document.references.length > 0)
    .map(result =>
      result.items.length === 0
        ? 0
        : mean(
            result.document.references.map(text => score(textOf(result), text)),
          ),
    );
  return (100 * mean(scores)).toFixed(1);
}

export function measure(
  results: Result[],
  entailed: Set<Claim>,
): Record<string, string> {
  const shown = results.flatMap(result => result.items);
  const cited = shown.filter(claim => claim.supported);
  const isEntailed = (claim: Claim) => entailed.has(claim);
  const lengths = results.map(result => countWords(textOf(result)));
  return {
    'Quotes located in the first reply': share(
      results.flatMap(result => [...result.firstQuotes.values()]),
      Boolean,
    ),
    'Unverified, of claims shown': share(shown, claim => !claim.supported),
    'Unusable summaries': share(results, result => !isUsable(result)),
    'Entailed, of cited claims': share(cited, isEntailed),
    'Entailed, of claims shown': share(shown, isEntailed),
    'Copied word for word, of cited claims': share(cited, isCopy),
    'Copied or nearly, of cited claims': share(cited, isNearCopy),
    'Entailed, of the reworded rest': share(
      cited.filter(claim => !isNearCopy(claim)),
      isEntailed,
    ),
    'Words, mean and most': `${Math.round(mean(lengths))}, ${Math.max(...lengths)}`,
    'Chunks read, mean': mean(results.map(result => result.chunksRead)).toFixed(
      1,
    ),
    'ROUGE-1': rouge(results, (a, b) => rougeN(a, b, { n: 1, tokenizer })),
    'ROUGE-2': rouge(results, (a, b) => rougeN(a, b, { n: 2, tokenizer })),
    'ROUGE-L': rouge(results, (a, b) => rougeL(a, b, { tokenizer })),
  };
}

import { flowsIn } from '../../document/flows';
import { readRangeOf, sourceRangeOf } from '../../document/reading';
import type { SourceText, TextRange } from '../../types/document';
import { parseQuery } from './query';
import { scan, type ScanOptions, type Sought } from './scan';
import { createSieve } from './sieve';

/** A search that `scan` can put to any number of documents. */
export function searchFor(typed: string): Sought {
  const query = parseQuery(typed);
  return {
    length: typed.length,
    sieves: query.typed ? [createSieve(query.typed)] : [],
    placesIn: (source, range) =>
      flowsIn(source, range, { withAsides: true }).flatMap(flow =>
        query
          .findIn(flow.text, readRangeOf(flow, range))
          .map(place => sourceRangeOf(flow, place)),
      ),
  };
}

/** Every place that reads as what was typed. docs/search.md says what is forgiven. */
export function findAll(
  source: SourceText,
  typed: string,
  options: ScanOptions = {},
): Promise<TextRange[]> {
  return scan(source, searchFor(typed), options);
}

import { LRUCache } from 'lru-cache';
import { isCleanEdge } from '../../document/fold/edges';
import { fold, STRICT } from '../../document/fold/fold';
import { contains, mergeRanges } from '../../document/ranges';
import type { SourceText, TextRange } from '../../types/document';
import { distinctPlaces } from '../search/scan';
import { forgivesCase } from './letterCase';
import { quoteForms } from './quoteForms';
import { prepareStretch, type Stretch } from './stretch';
import { unwrap } from './wrapping';

const QUOTE_RULES = { isEdge: isCleanEdge, forgivesCase, withAsides: false };

/** More than one request holds, since each of its claims is put to the same passages. */
const KEPT_STRETCHES = 200;
const prepared = new WeakMap<SourceText, LRUCache<string, Stretch>>();

function stretchAt(source: SourceText, range: TextRange): Stretch {
  const kept = prepared.get(source) ?? new LRUCache({ max: KEPT_STRETCHES });
  const key = `${range.start}-${range.end}`;
  const stretch = kept.get(key) ?? prepareStretch(source, range, QUOTE_RULES);
  prepared.set(source, kept.set(key, stretch));
  return stretch;
}

/**
 * Every place in the given parts of a document that has the quote's words,
 * digits and signs in the same order. docs/quotes.md lists what may differ.
 */
export function locateQuote(
  source: SourceText,
  given: TextRange[],
  quote: string,
): TextRange[] {
  const forms = quoteForms(source.kind, quote).map(form =>
    fold(form, STRICT, unwrap(form)),
  );
  return distinctPlaces(
    mergeRanges(given).flatMap(range =>
      forms
        .flatMap(stretchAt(source, range))
        .filter(place => contains(range, place)),
    ),
  );
}

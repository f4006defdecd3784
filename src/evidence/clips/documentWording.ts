import { codePointEdge } from '../../document/codePoints';
import { fold, STRICT } from '../../document/fold/fold';
import type { SourceText, TextRange } from '../../types/document';
import { quoteForms } from '../locating/quoteForms';
import { prepareStretch } from '../locating/stretch';
import { scan, type ScanOptions } from '../search/scan';
import { createSieve } from '../search/sieve';

/** Comparing a longer one would hold up the screen, so it must match exactly. */
const LONGEST_PASSAGE = 10_000;

/** A clip may start or end inside a word, and its letter case must match. */
const CLIP_RULES = {
  isEdge: (text: string, at: number) => codePointEdge(text, at) === at,
  forgivesCase: () => false,
  withAsides: true,
};

/** Every place that has the typed words, exactly or in another typography. */
export async function documentWordings(
  source: SourceText,
  typed: string,
  options: ScanOptions = {},
): Promise<TextRange[]> {
  if (typed.length > LONGEST_PASSAGE) {
    return [];
  }
  const forms = quoteForms(source.kind, typed).map(form => fold(form, STRICT));
  return scan(
    source,
    {
      length: typed.length,
      sieves: forms.map(form => createSieve(form.text)),
      placesIn: (_, range) =>
        forms.flatMap(prepareStretch(source, range, CLIP_RULES)),
    },
    options,
  );
}

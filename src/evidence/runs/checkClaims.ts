import type { SourceText, TextRange } from '../../types/document';
import type { Citation, Claim, Doubt } from '../../types/run';
import { locateQuotes } from '../locating/locateQuotes';
import { inSentence } from '../text/sentence';
import { hasFiguresOf } from './figures';
import type { Draft } from './readReply';
import { isSlight } from './scraps';

function doubtAbout(claim: string, citation: Citation): Doubt | null {
  const { before, excerpt, after } = citation;
  if (isSlight(excerpt, claim)) {
    return 'slightQuote';
  }
  return hasFiguresOf(claim, before + excerpt + after) ? null : 'figure';
}

function unverified(text: string, doubt: Doubt): Claim {
  return { text, citations: [], supported: false, doubt };
}

/** One claim for each draft, cited only from the ranges that the model was given. */
export function checkClaims(
  source: SourceText,
  given: TextRange[],
  drafts: Draft[],
): Claim[] {
  const quotes = drafts.map(draft => draft.quote);
  return locateQuotes(source.text, given, quotes).map((range, index) => {
    const text = drafts[index].claim;
    if (range === null) {
      return unverified(text, 'noQuote');
    }
    const citation = inSentence(source, range);
    const doubt = doubtAbout(text, citation);
    return doubt === null
      ? { text, citations: [citation], supported: true, doubt }
      : unverified(text, doubt);
  });
}

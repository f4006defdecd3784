import type { SourceText, TextRange } from '../../types/document';
import type { Citation, Claim } from '../../types/run';
import { locateQuotes } from '../locating/locateQuotes';
import { inSentence } from '../text/sentence';
import { hasFiguresOf } from './figures';
import type { Draft } from './readReply';
import { isSlight } from './scraps';

function supports(claim: string, { before, excerpt, after }: Citation) {
  return (
    !isSlight(excerpt, claim) && hasFiguresOf(claim, before + excerpt + after)
  );
}

function claimOf(text: string, citations: Citation[]): Claim {
  const supported = citations.length > 0;
  return {
    text,
    citations,
    supported,
    wording: 'unchecked',
    term: null,
    leftOut: false,
  };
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
      return claimOf(text, []);
    }
    const citation = inSentence(source, range);
    return claimOf(text, supports(text, citation) ? [citation] : []);
  });
}

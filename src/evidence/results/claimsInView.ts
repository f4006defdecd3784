import { mergeRanges } from '../../document/ranges';
import type { TextRange } from '../../types/document';
import type { Citation, Claim } from '../../types/run';

export interface PlacedClaim {
  claim: Claim;
  /** Its place among the run's items. */
  index: number;
}

export interface NumberedClaim extends PlacedClaim {
  /** The number of its first citation, from 1. */
  firstNumber: number;
}

export interface ClaimsInView {
  cited: NumberedClaim[];
  unverified: PlacedClaim[];
  leftOut: PlacedClaim[];
  /** Those of the cited claims, in the order of their numbers. */
  citations: Citation[];
}

/** The screen and the exports both go by this, so their numbers agree. */
export function claimsInView(items: Claim[]): ClaimsInView {
  const view: ClaimsInView = {
    cited: [],
    unverified: [],
    leftOut: [],
    citations: [],
  };
  items.forEach((claim, index) => {
    if (claim.leftOut) {
      view.leftOut.push({ claim, index });
    } else if (claim.supported) {
      view.cited.push({ claim, index, firstNumber: view.citations.length + 1 });
      view.citations.push(...claim.citations);
    } else {
      view.unverified.push({ claim, index });
    }
  });
  return view;
}

/** Where the quoted words stand in the text of a claim that is made of its cited sentences. */
export function quotedRanges({ text, citations }: Claim): TextRange[] {
  return mergeRanges(
    citations.flatMap(({ before, words }) => {
      const opening = (before + words).trimStart();
      const end = text.indexOf(opening) + opening.length;
      return text.includes(opening) ? { start: end - words.length, end } : [];
    }),
  );
}

import { shownText } from '../../../document/snippets';
import { overlaps } from '../../../document/ranges';
import type { Claim } from '../../../types/run';
import { countWords } from '../../wording/countWords';
import { repeats } from '../../wording/repeats';

export interface Room {
  claims: number;
  words: number;
}

export const wordsIn = (claims: Claim[]) =>
  claims.reduce((sum, { text }) => sum + countWords(text), 0);

function isSaidAlready(claim: Claim, earlier: Claim): boolean {
  const sharesSentence = claim.citations.some(ours =>
    earlier.citations.some(
      theirs => overlaps(ours, theirs) || shownText(ours) === shownText(theirs),
    ),
  );
  const isWhole = [claim, earlier].some(each => each.wording === 'document');
  return (sharesSentence && isWhole) || repeats(claim, earlier);
}

function fits(claims: Claim[], room: Room): boolean {
  return claims.length <= room.claims && wordsIn(claims) <= room.words;
}

/**
 * The list with the claim, if it is new and there is room. Cited claims never
 * move. Unverified ones stand after them, and give way to them.
 */
export function withClaim(list: Claim[], claim: Claim, room: Room): Claim[] {
  if (list.some(earlier => isSaidAlready(claim, earlier))) {
    return list;
  }
  const all = [...list, claim];
  const cited = all.filter(each => each.supported);
  if (claim.supported && !fits(cited, room)) {
    return list;
  }
  return all
    .filter(each => !each.supported)
    .filter(each => each === claim || !repeats(each, claim))
    .reduce(
      (kept, each) => (fits([...kept, each], room) ? [...kept, each] : kept),
      cited,
    );
}

import { isUnspaced, wordsOf } from '../../../document/fold/terms';
import { lexiconOf } from '../../wording/language';
import { withoutPreamble } from '../../wording/preamble';

const POINTERS =
  / ?\[\d[\d\s,–-]*\](?:[,–-] ?\[\d+\])*| \((?:see )?(?:Fig|Table)[^()]{1,24}\)/g;
const STUTTER = /(^| )(\p{Ll}{1,3})(?: \2)+(?= )/gu;
const STRAY_BEFORE_MARK = /[ ;:](?=[,.](?: |$))/g;
const SPEAKER = /^[^:,]{1,40}: /;
const HESITATION = /\b(?:[Uu][mh]|[Ee]rm)\b(?: ?,)? /g;

const capitalized = (text: string) =>
  text.replace(/^[a-zà-ÿ](?=[a-zà-ÿ'’]*[ ,])/, letter => letter.toUpperCase());

function withoutOpener(claim: string): string {
  const whole = withoutPreamble(claim);
  const [speaker = ''] = SPEAKER.exec(whole) ?? [];
  const said = withoutPreamble(whole.slice(speaker.length));
  return speaker + said === whole
    ? capitalized(whole)
    : speaker + capitalized(said);
}

/** A model copies what makes sense only on the page: "However,", "[12]", "um". */
function tidied(claim: string): string {
  const isEnglish = lexiconOf(claim).grammar === 'english';
  const fluent = isEnglish
    ? claim.replace(HESITATION, '').replace(STUTTER, '$1$2')
    : claim;
  return withoutOpener(
    fluent.replace(POINTERS, '').replace(STRAY_BEFORE_MARK, ''),
  );
}

function restates(claim: string, quote: string): boolean {
  const [claimed, quoted] = [claim, quote].map(wordsOf);
  const opening = claimed.slice(0, quoted.length);
  const shared = opening.filter(word => quoted.includes(word));
  return claim.includes(quote) || 2 * shared.length >= opening.length;
}

/** What the model may have meant to say, the best to show first. Each has yet to be checked. */
export function wordingsOf(claim: string, quotes: string[]): string[] {
  // A claim that starts in lower case often runs on from its quote.
  const runsOn =
    quotes.length === 1 &&
    !restates(claim, quotes[0]) &&
    !/^\P{L}?\p{Lu}/u.test(claim);
  const space = isUnspaced(claim) ? '' : ' ';
  const meant = runsOn ? [quotes[0] + space + claim, claim] : [claim];
  return [...new Set(meant.flatMap(text => [tidied(text), text]))];
}

import { stopWordsFor, termsOf } from '../../../document/fold/terms';
import { flowsIn } from '../../../document/flows';
import { mergeRanges, overlaps, widen } from '../../../document/ranges';
import { extentOf } from '../../../document/reading';
import { sentencesIn } from '../../../document/sentences';
import { inSentence } from '../../../document/snippets';
import type { SourceText, TextRange } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import type { Citation, Claim, Wording } from '../../../types/run';
import { locateQuote } from '../../locating/locateQuote';
import { isBorneOut } from '../../wording/isBorneOut';
import type { Statement } from '../choosing/statements';
import { inOrder } from '../reading/passages';
import type { Draft } from '../writing/readReply';
import { drawsOnAll, statementAround } from './joinedSentences';
import { limitingLeadIn } from './listLeadIn';
import { carriedOn } from './quoteExtent';
import { wordingsOf } from './wordings';

const MOST_CITATIONS = 3;
/** Enough of the text around a sentence to tell its language and who "he" is. */
const PASSAGE_REACH = 500;
const PLACES_WORTH_CHECKING = 4;

const sentencesOf = (source: SourceText, ranges: TextRange[]) =>
  inOrder(ranges.flatMap(range => sentencesIn(source, range)));

function bearsOut(source: SourceText, ranges: TextRange[], claim: string) {
  const sentences = sentencesOf(source, ranges);
  if (sentences.some(item => limitingLeadIn(source, item).length > 0)) {
    return false;
  }
  const passage = mergeRanges(
    sentences.map(sentence => widen(source.text, sentence, PASSAGE_REACH)),
  )
    .flatMap(range => flowsIn(source, range))
    .map(flow => flow.text)
    .join('\n');
  const cited = sentences.map(({ text, speaker }) => ({
    sentence: text,
    speaker,
  }));
  return isBorneOut(claim, cited, passage);
}

/** Of a quote's places, the one whose sentence best fits the claim. */
function bestPlace(source: SourceText, places: TextRange[], claim: string) {
  if (places.length <= 1) {
    return places;
  }
  const stopWords = stopWordsFor(claim);
  const claimed = new Set(termsOf(claim, stopWords));
  const closest = places
    .map(place => {
      const said = sentencesIn(source, place).map(({ text }) => text);
      const terms = new Set(termsOf(said.join(' '), stopWords));
      return { place, shared: [...claimed].filter(term => terms.has(term)) };
    })
    .sort((a, b) => b.shared.length - a.shared.length)
    .slice(0, PLACES_WORTH_CHECKING)
    .map(({ place }) => place);
  return [
    closest.find(place => bearsOut(source, [place], claim)) ?? closest[0],
  ];
}

/** Sentences from two places must not read as one passage. */
function ownWords(source: SourceText, sentences: Sentence[]): string {
  const followsOn = (at: number) =>
    sentences[at].start - sentences[at - 1].end < PASSAGE_REACH &&
    sentencesIn(source, extentOf(sentences.slice(at - 1, at + 1))).length === 2;
  return sentences
    .map(({ text }, at) => (at === 0 || followsOn(at) ? text : `[…] ${text}`))
    .join(' ');
}

/** What the model was given. */
export interface Given {
  /** Merged, so that chunks which touch are one stretch. */
  ranges: TextRange[];
  sentences: Statement[];
}

function claimOf(
  text: string,
  wording: Wording,
  citations: Citation[] = [],
): Claim {
  const supported = citations.length > 0;
  return { text, citations, supported, wording, term: null, leftOut: false };
}

export const unverifiedClaim = (text: string) => claimOf(text, 'model');

export function inDocumentsWords(source: SourceText, cited: TextRange[]) {
  const sentences = sentencesOf(source, cited).flatMap(item => [
    ...limitingLeadIn(source, item),
    item,
  ]);
  return claimOf(
    ownWords(source, inOrder(sentences)),
    'document',
    cited.map(range => inSentence(source, range)),
  );
}

/** Its places in the sentences that were sent, or else in all that was read, which takes longer to search. */
function placesOf(source: SourceText, given: Given, quote: string) {
  const isSent = (range: TextRange) =>
    given.sentences.some(sentence => overlaps(sentence, range));
  const holders = given.ranges.filter(isSent);
  const sent = locateQuote(source, holders, quote).filter(isSent);
  return sent.length > 0 ? sent : locateQuote(source, given.ranges, quote);
}

/** The model's wording if the quoted sentences bear it out, else their own. With no quote found it is unverified. */
export function checkClaim(
  source: SourceText,
  given: Given,
  { quotes, claim }: Pick<Draft, 'quotes' | 'claim'>,
): Claim {
  const places = quotes
    .slice(0, MOST_CITATIONS)
    .flatMap(quote => bestPlace(source, placesOf(source, given, quote), claim));
  if (places.length === 0) {
    return unverifiedClaim(claim);
  }
  const joined = places.flatMap(
    it => statementAround(it, given.sentences) ?? [],
  );
  const found = [...places, ...joined];
  const citedFor = (text: string) =>
    mergeRanges(found.map(quote => carriedOn(quote, given.sentences, text)));
  const wording = wordingsOf(claim, quotes).find(
    text =>
      joined.every(it => drawsOnAll(it, text)) && bearsOut(source, found, text),
  );
  if (wording === undefined) {
    const said = ownWords(source, sentencesOf(source, found));
    return inDocumentsWords(source, citedFor(said));
  }
  const citations = citedFor(wording).map(range => inSentence(source, range));
  return claimOf(wording, 'model', citations);
}

import type { RunKind } from '../../types/run';

export const RUN_KIND_LABELS: Record<RunKind, string> = {
  summary: 'Summary',
  answer: 'Answer',
  keyPoints: 'Key points',
  actionItems: 'Action items',
  outline: 'Outline',
  glossary: 'Glossary',
};

/** What a result is called inside a sentence. */
export const resultNoun = (kind: RunKind) =>
  kind === 'summary' || kind === 'answer' ? kind : 'list';

export const QUOTE_FOUND = 'Quote found';
export const UNVERIFIED_CLAIM = 'unverified claim';
export const DOCUMENT_WORDS = "In the document's words";
export const UNCHECKED_WORDING = 'Wording not checked';

export const EARLIER_VERSION = 'Earlier version';
export const STOPPED_EARLY = 'Stopped early';
export const UNFINISHED = 'Unfinished';
export const MAY_BE_MORE = 'There may be more';
export const CUT_OFF = `The reply was cut off. ${MAY_BE_MORE}`;

export const NOTHING_VERIFIED =
  'None of these claims is backed by a quote from the passages read.';

/** Only part of a document is read, so none of these says that the document lacks anything. */
export const EMPTY_RESULT_MESSAGES: Record<RunKind, string> = {
  summary: 'Points to summarize were not found in the passages read.',
  answer: 'An answer was not found in the passages read.',
  keyPoints: 'Key points were not found in the passages read.',
  actionItems: 'Action items were not found in the passages read.',
  outline: 'An outline was not found in the passages read.',
  glossary: 'Glossary terms were not found in the passages read.',
};

export const NO_MATCHING_PASSAGE =
  'No passage matches any word of the question. Try words that the document uses.';

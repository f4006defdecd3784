import type { TextRange } from '../types/document';
import { textBefore } from './offsets';

/** A space must follow these. Latin, Arabic, Urdu, Indic, Armenian, Ethiopic, Burmese and Khmer. */
export const STOPS = '.!?…؟۔।॥։።፧။។';
export const WIDE_STOPS = '。！？︒｡．';
export const CLOSERS = `"'”’“»«)\\]」』）】》*_`;
/** A reference or a footnote's number, where the print no longer shows that it was raised. */
const NOTE =
  '(?<=[a-z]{3}\\W{1,3})\\d{1,2}|(?:\\[[\\d, –-]{1,20}\\])+|[⁰¹²³⁴-⁹]{1,3}';

const CANDIDATE = new RegExp(`[${STOPS}${WIDE_STOPS}\\n]`, 'g');
const ENDING = new RegExp(
  `[${STOPS}][${CLOSERS}]*(?:\\s»(?!\\S))?(?:${NOTE})?(?=\\s)|(?!．[\\d０-９])[${WIDE_STOPS}]+[”’」』）】》)]*`,
  'y',
);
const SPACE = /\s*/y;
const FINISHED = new RegExp(
  `(?<=[${STOPS}${WIDE_STOPS}][${CLOSERS}]*(?:\\s»)?(?:(?<!\\d.)\\d{1,3}|${NOTE})?)`,
  'y',
);
const PUNCTUATED = new RegExp(
  `[${STOPS},;:،](?!(?<=\\d.)\\d)\\W{0,3}\\d{0,3}(?:\\s|$)|[${WIDE_STOPS}，、；：]`,
);

/** These lead on to a name or an example, and never end a sentence. */
const TITLE =
  /(?<=(?:^|[\s.(“"‘'[—])(?:Mrs?|Ms|Mx|Drs?|Dra|Prof|Sra?|Srta|Mme|Mlle|Messrs|Gen|Gov|Sen|Rep|Rev|Hon|Capt|Col|Maj|Adm|Pres|Pub|Fed|Ing|Dipl|e\. ?g|i\. ?e|z\. ?B|d\. ?h|vs?|[cC]f|viz|bzw|vgl|ggf|sog|inkl|evtl|incl|excl|esp|ул|им|проф|см))/y;
/** These can end one too: initials, dotted forms, words without a vowel, and the usual short forms. */
const INITIALS =
  /(?<=(?:^|[\s.(“"‘'[-])(?:[A-ZÀ-ÞΑ-ΩА-Яа-я\u0621-\u064Azd]|[A-Z][b-df-hj-np-tv-xz]{1,4})|[A-Za-z]\. ?[a-z])/y;
const SHORT_FORM =
  /(?<=\b(?:nos|nr|figs?|eqs?|secs?|ch|chap|vols?|pp?|para|tab|refs?|abb|abs|stat|reg|supp|cir|al|eds?|etc|usw|inc|co|corp|bros|dept|univ|assoc|ave|approx|avg|resp|ca?|est|min|max|tel|ext|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec))/iy;
const NUMBER_LABEL =
  /(?<=\b(?:No|Art))|(?<=\b(?:no|art|[A-Z][a-z]{1,3}))\. [\d§]/y;
const ITEM_NUMBER = /^(?:[\d.]{1,8}|[IVX]{1,5})$/;
/** As in the German "am 3. Mai". */
const ORDINAL =
  /(?<=\b(?:[AaIi]m|[Dd](?:e[mnrs]|ie|as)|[Vv]om|[Zz]u[mr]|beim|bis|seine[mnr]?|ihre[mnr]?) \d{1,3})|(?<=\b\d\d?)\. (?:Januar|Februar|März|Mai|Ju[nl]i|Oktober|Dezember|(?:April|August|September|November) \d{4})\b/y;
const OPENER =
  /["“]?(?:The|Th(?:is|at|ese|ose|e[ny]|ere|eir)|It|Its|We|He|She|You|Our|But|However|In|If|When|A)[ ,]/y;
const SPEECH_TAG =
  /(?:[A-Z][\w.'’]* ){1,3}(?:said|says|asks|told|thought|went on|[a-z]+ed)\b(?! (?:the|a|his|her)\b)|と|って|[^。！？，：“]{1,8}[说說道问問喊][。，]/y;
/** No English sentence ends in these. */
const LEADS_ON =
  /(?<=[,，、،]|\s(?:the|an?|of|and|n?or|but|not|no|to|in|on|at|by|for|from|with|as|than|that|is|are|was|were|its|their))/y;

const CAPTION =
  /^(?:Fig(?:ure|ura|\.)?|Tab(?:le|elle|leau|la|\.)|Abb(?:ildung|\.)|Chart|Exhibit|Listing|Box|Source|图|図|表) ?(?:[A-Z]?[\d.–-]*\d|[IVX]+|(?=:))(?:[.:：]| [-–—|]| [^a-z]|$)/i;

const BRACKETS = ['()', '“”', '（）', '「」'];
const LONGEST_INSERTION = 200;

function matchesAt(pattern: RegExp, text: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(text);
}

export function startsInLowerCase(text: string, offset = 0): boolean {
  const first = text.charAt(offset);
  // Georgian has capitals, but starts no sentence with one.
  return first !== first.toUpperCase() && (first < 'ა' || first > 'ჿ');
}

export function endsInStop(text: string): boolean {
  return matchesAt(FINISHED, text, text.length);
}

/** It ends in a comma, or in a word such as "the". */
export function leadsOn(text: string): boolean {
  return matchesAt(LEADS_ON, text, text.length);
}

export function isPunctuated(text: string): boolean {
  return PUNCTUATED.test(text);
}

/** It starts as "Figure 2: The pier" does, and not as "Figure 2 shows". */
export function isCaption(text: string): boolean {
  return !startsInLowerCase(text) && CAPTION.test(text);
}

function isShortForm(text: string, dot: number): boolean {
  return (
    matchesAt(INITIALS, text, dot) ||
    matchesAt(SHORT_FORM, text, dot) ||
    matchesAt(NUMBER_LABEL, text, dot)
  );
}

export function endsInAbbreviation(text: string): boolean {
  const dot = text.length - 1;
  return (
    text[dot] === '.' && (matchesAt(TITLE, text, dot) || isShortForm(text, dot))
  );
}

function isFullStop(text: string, dot: number, next: number): boolean {
  const before = textBefore(text, dot, 3);
  if (text[next] === '.' || before.endsWith('. ') || before.endsWith('..')) {
    // Three dots are a pause or an omission, and a fourth is a full stop.
    return before === '...' && !startsInLowerCase(text, next);
  }
  if (before.endsWith(' ')) {
    return true;
  }
  if (
    startsInLowerCase(text, next) ||
    matchesAt(TITLE, text, dot) ||
    matchesAt(ORDINAL, text, dot)
  ) {
    return false;
  }
  return matchesAt(OPENER, text, next) || !isShortForm(text, dot);
}

function endsSentence(text: string, stop: number, gap: TextRange): boolean {
  const mark = text[stop];
  if (mark === '.') {
    return isFullStop(text, stop, gap.end);
  }
  const isQuoted = CLOSERS.includes(text[gap.start - 1]);
  if (isQuoted ? matchesAt(SPEECH_TAG, text, gap.end) : mark === '…') {
    return false;
  }
  return !'!?…'.includes(mark) || !startsInLowerCase(text, gap.end);
}

/** Whether the sentence opened a bracket or quotation in its course, which closes soon after the offset. */
function isInInsertion(text: string, start: number, offset: number): boolean {
  const sentence = text.slice(start, offset);
  return BRACKETS.some(pair => {
    const opened = sentence.lastIndexOf(pair[0]);
    return (
      opened > 0 &&
      !sentence.includes(pair[1], opened) &&
      text.slice(offset, offset + LONGEST_INSERTION).includes(pair[1])
    );
  });
}

/**
 * The spaces between the sentences of a text as it reads. In doubt there is no
 * break, because half a sentence can mislead and two sentences cannot.
 */
export function sentenceBreaks(text: string): TextRange[] {
  const breaks: TextRange[] = [];
  let sentenceStart = 0;
  for (let from = 0; matchesAt(CANDIDATE, text, from);) {
    from = CANDIDATE.lastIndex;
    const stop = from - 1;
    const endsLine = text[stop] === '\n';
    if (!endsLine && !matchesAt(ENDING, text, stop)) {
      continue;
    }
    const start = endsLine ? stop : ENDING.lastIndex;
    matchesAt(SPACE, text, start);
    const gap = { start, end: SPACE.lastIndex };
    if (
      gap.end < text.length &&
      (endsLine ||
        (endsSentence(text, stop, gap) &&
          !isInInsertion(text, sentenceStart, start) &&
          !(
            stop - sentenceStart <= 8 &&
            ITEM_NUMBER.test(text.slice(sentenceStart, stop))
          )))
    ) {
      breaks.push(gap);
      from = sentenceStart = gap.end;
    }
  }
  return breaks;
}

import { CJK, DASHES, SOFT_HYPHEN } from '../../../document/typography';
import { isSubsectionTitle, looksLikeTitle } from './headings';
import {
  endsInAbbreviation,
  endsSentence,
  endsWith,
  isBulleted,
  type Line,
  opensItem,
  startsInLowerCase,
  UNWRAPPED_WIDTH,
} from './line';

/** Shorter lines are a list, an address or a verse, however even they are. */
const NARROWEST_COLUMN = 32;
/** A line this wide that stops in mid-sentence needs no other sign of wrapping. */
const WIDE_LINE = 55;
const NEIGHBOURS = 3;

/** The less the words suggest that a sentence goes on, the fuller its line must be. */
const FULL = { midSentence: 0.55, unsure: 0.8, afterSentence: 0.93 };

const ENDS_ITEM = /;(?: and| or)?$|, (?:and|or)$/;
const HYPHENATED = new RegExp(`[^\\s${DASHES}][${DASHES}${SOFT_HYPHEN}]$`);
const SMALL_WORD = / [a-z]{1,4}$/;
const CONTENTS_ENTRY = /(?:\. ?){4} ?\w+$/;
/** An HTML tag, or the empty line of a block quote. */
const MARKUP_LINE = /^<[/!]?[a-z-]+[ >]|^>$/;
const PUNCTUATED = /[.,;:!?]\W{0,3}\d{0,3}(?: |$)|[。，、；：！？،؟।]/;
const FIRST_WORD = new RegExp(`^[^\\s${CJK}-]*`);
const STARTS_UNSPACED = new RegExp(`^[${CJK}]`);

/** As the lines of a log or of a table do. */
function startAlike(a: Line, b: Line): boolean {
  const shape = ({ text }: Line) => text.slice(0, 6).replace(/\d/g, '0');
  return /^\W?\d/.test(a.text) && shape(a) === shape(b);
}

function startsNextItem(line: Line, next: Line): boolean {
  return (
    isBulleted(next) ||
    (opensItem(next) &&
      (endsSentence(line) || opensItem(line) || endsWith(ENDS_ITEM, line)))
  );
}

/** Whether nothing in the two lines themselves shows that the author meant the break. */
function mayWrap(line: Line, next: Line, nextWraps: boolean): boolean {
  if (next.standsApart || line.style !== 'prose' || next.style !== 'prose') {
    return false;
  }
  const beforeTitle =
    isSubsectionTitle(next) ||
    (!nextWraps && endsSentence(line) && looksLikeTitle(next));
  const afterTitle =
    isSubsectionTitle(line) &&
    !startsInLowerCase(next) &&
    (nextWraps || !looksLikeTitle(next));
  return !(
    beforeTitle ||
    afterTitle ||
    line.width >= UNWRAPPED_WIDTH ||
    startsNextItem(line, next) ||
    endsWith(CONTENTS_ENTRY, line) ||
    MARKUP_LINE.test(next.text) ||
    (next.text.startsWith('> ') && !line.text.startsWith('> ')) ||
    startAlike(line, next)
  );
}

/** How much of its column the line would fill with the next word on it. */
function fullness(line: Line, next: Line, nearby: Line[]): number {
  // The widest line may be in smaller type, or span two columns.
  const [, secondWidest] = nearby
    .map(({ width }) => width)
    .sort((a, b) => b - a);
  const column = Math.max(NARROWEST_COLUMN, next.width, secondWidest);
  const nextWord = FIRST_WORD.exec(next.text)?.[0] ?? '';
  return (line.width + 1 + nextWord.length) / column;
}

/** Whether one of these lines breaks off in mid-sentence. */
function showWrapping(lines: Line[]): boolean {
  return lines
    .slice(1)
    .some(
      (line, above) =>
        !line.standsApart &&
        !/^[A-Z\d!-/[]/.test(line.text) &&
        !opensItem(line) &&
        lines[above].width >= NARROWEST_COLUMN &&
        !endsSentence(lines[above]),
    );
}

function fillsColumn(
  line: Line,
  next: Line,
  nextWraps: boolean,
  nearby: Line[],
): boolean {
  const full = fullness(line, next, nearby);
  const isWide = line.width >= WIDE_LINE;
  if ((endsSentence(line) && !endsInAbbreviation(line)) || opensItem(next)) {
    const goesOn = startsInLowerCase(next) && isWide;
    return (
      full > (goesOn ? FULL.unsure : FULL.afterSentence) && showWrapping(nearby)
    );
  }
  if (STARTS_UNSPACED.test(next.text)) {
    // With no words to keep whole, wrapped lines come out equally long, and verses do not.
    const alike = nearby.filter(({ width }) => width === line.width);
    const isProse =
      alike.length > nearby.length / 2 || PUNCTUATED.test(next.text);
    return full > FULL.unsure && (isWide || isProse);
  }
  // Commands and shopping lists start in lower case too, but lead to no punctuation.
  const leadsOn =
    nextWraps || PUNCTUATED.test(next.text) || (line.page !== null && full > 1);
  if (leadsOn && (startsInLowerCase(next) || line.text.endsWith(','))) {
    return full > FULL.midSentence;
  }
  const brokeOff = endsWith(SMALL_WORD, line) || showWrapping(nearby);
  return full > FULL.unsure && (isWide || (leadsOn && brokeOff));
}

/** The lines that end only because their column did. */
export function wrappedLines(lines: Line[]): Set<Line> {
  const wrapped = new Set<Line>();
  for (let i = lines.length - 2; i >= 0; i--) {
    const [line, next, afterNext] = lines.slice(i, i + 3);
    const nearby = lines.slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS + 1);
    // A line as full as this one goes on somewhere, if only on the next page.
    const endsColumn =
      next.page !== null &&
      (afterNext?.page !== next.page || afterNext.style !== 'prose') &&
      next.width > FULL.unsure * line.width;
    const nextWraps = wrapped.has(next) || endsColumn;
    if (
      mayWrap(line, next, nextWraps) &&
      (endsWith(HYPHENATED, line) || fillsColumn(line, next, nextWraps, nearby))
    ) {
      wrapped.add(line);
    }
  }
  return wrapped;
}

/** An excerpt starts and ends in mid-line, so the widths of its lines tell nothing. */
export function wrappedLinesOfExcerpt(lines: Line[]): Set<Line> {
  const seemsFull = (i: number) =>
    i === lines.length - 1 ||
    lines[i].width >= NARROWEST_COLUMN ||
    startsInLowerCase(lines[i + 1]);
  const isHeading = (i: number) =>
    i > 0 &&
    !seemsFull(i) &&
    endsSentence(lines[i - 1]) &&
    looksLikeTitle(lines[i]);
  return new Set(
    lines
      .slice(0, -1)
      .filter(
        (line, i) =>
          !isHeading(i) && mayWrap(line, lines[i + 1], seemsFull(i + 1)),
      ),
  );
}

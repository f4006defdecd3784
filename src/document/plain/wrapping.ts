import { runsOf } from '../offsets';
import { isBulleted, mayBeSigned } from '../parsing/listMarkers';
import { endsInAbbreviation, isPunctuated, leadsOn } from '../sentenceBreaks';
import { CJK, DASHES, SOFT_HYPHEN } from '../typography';
import { isPlainlyTitle, looksLikeTitle } from './headings';
import { endsWith, type Line, UNWRAPPED_WIDTH } from './lines';

/** Shorter lines are a list, an address or a verse, however even they are. */
const NARROWEST_COLUMN = 32;
/** A line this wide that stops in mid-sentence needs no other sign of wrapping. */
const WIDE_LINE = 55;
const NEIGHBOURS = 3;

/** The less the words suggest that a sentence goes on, the fuller its line must be. */
const FULL = { midSentence: 0.55, unsure: 0.8, afterSentence: 0.93 };

const ENDS_ITEM = /;(?: and| or)?$|, (?:and|or)$/;
const HYPHENATED = new RegExp(`^[^\\s${DASHES}][${DASHES}${SOFT_HYPHEN}]`);
const SMALL_WORD = / [a-z]{1,4}$/;
const CONTENTS_ENTRY = /(?:\. ?){4} ?[\w-]+$/;
const MARKUP_LINE = /^<[/!]?[a-z-]+[ >]|^>$/;
const FIRST_WORD = new RegExp(`^[^\\s${CJK}-]*`);
const STARTS_UNSPACED = new RegExp(`^[${CJK}]`);

/** As the lines of a log, a table or a list of limits do. */
function startAlike(a: Line, b: Line): boolean {
  const shape = ({ text }: Line) => text.slice(0, 6).replace(/\d/g, '0');
  return /^\W?\d/.test(a.text)
    ? shape(a) === shape(b)
    : a.text[0] === b.text[0] && /^[<>#] /.test(a.text);
}

function startsNextItem(line: Line, next: Line, nearby: Line[]): boolean {
  if (!next.opensItem) {
    return false;
  }
  if (line.isFinished || line.opensItem || endsWith(ENDS_ITEM, line)) {
    return true;
  }
  // A dash or a minus that wrapping put first has no others like it in its paragraph.
  const paragraph = runsOf(nearby, other => !other.standsApart).find(run =>
    run.includes(next),
  );
  const isLoneSign =
    /^[-+–*]/.test(next.text) &&
    (line.width >= WIDE_LINE || mayBeSigned(next.text)) &&
    !paragraph?.some(other => other !== next && isBulleted(other.text));
  return isBulleted(next.text) && !isLoneSign;
}

/** Whether nothing in the two lines themselves shows that the author meant the break. */
function mayWrap(line: Line, next: Line, nextWraps: boolean): boolean {
  const beforeTitle =
    isPlainlyTitle(next) ||
    (!nextWraps && line.isFinished && looksLikeTitle(next));
  const afterTitle =
    isPlainlyTitle(line) &&
    !next.startsLow &&
    (nextWraps || !looksLikeTitle(next));
  return !(
    beforeTitle ||
    afterTitle ||
    endsWith(CONTENTS_ENTRY, line) ||
    MARKUP_LINE.test(next.text) ||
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
        !line.opensItem &&
        lines[above].width >= NARROWEST_COLUMN &&
        !lines[above].isFinished &&
        !/^[A-Z\d!-/[]/.test(line.text),
    );
}

function fillsColumn(
  line: Line,
  next: Line,
  nextWraps: boolean,
  nearby: Line[],
  isPrinted: boolean,
): boolean {
  const full = fullness(line, next, nearby);
  const isWide = line.width >= WIDE_LINE;
  if (
    (line.isFinished && !endsInAbbreviation(line.text)) ||
    (next.opensItem && !leadsOn(line.text) && !isBulleted(next.text))
  ) {
    const goesOn = next.startsLow && isWide;
    return (
      full > (goesOn ? FULL.unsure : FULL.afterSentence) && showWrapping(nearby)
    );
  }
  if (STARTS_UNSPACED.test(next.text)) {
    // With no words to keep whole, wrapped lines come out equally long, and verses do not.
    const alike = nearby.filter(({ width }) => width === line.width);
    const isProse = alike.length > nearby.length / 2 || isPunctuated(next.text);
    return full > FULL.unsure && (isWide || isProse);
  }
  // Commands and shopping lists start in lower case too, but lead to no punctuation.
  const isSentence =
    nextWraps || isPunctuated(next.text) || (isPrinted && full > 1);
  // In print, a line that follows an unfinished one is no heading, and capitals make its width hard to judge.
  const above = nearby[nearby.indexOf(line) - 1];
  const isInSentence =
    line.role === 'footnote' ||
    (isPrinted &&
      !line.standsApart &&
      !above.isFinished &&
      above.width >= NARROWEST_COLUMN &&
      showWrapping(nearby));
  if (isSentence && (next.startsLow || leadsOn(line.text) || isInSentence)) {
    return full > FULL.midSentence;
  }
  const brokeOff = endsWith(SMALL_WORD, line) || showWrapping(nearby);
  return full > FULL.unsure && (isWide || (isSentence && brokeOff));
}

/** Such a footnote can stand between two columns, and the text after it is the body's. */
function isWholeNote({ text, width }: Line): boolean {
  return width < NARROWEST_COLUMN || /^\d+ ?http\S+\w$/.test(text);
}

function maySharePassage(line: Line, next: Line): boolean {
  const isSameProse =
    next.role === 'paragraph'
      ? line.role === 'paragraph' ||
        (line.role === 'footnote' && !isWholeNote(line))
      : next.role === 'quote' &&
        line.role === 'quote' &&
        next.level === line.level;
  return isSameProse && !next.standsApart && line.width < UNWRAPPED_WIDTH;
}

/** Most lines of prose: a long one in mid-sentence, before another in lower case. */
function plainlyWraps(line: Line, next: Line): boolean {
  return (
    next.startsLow &&
    !next.opensItem &&
    !line.isFinished &&
    line.width >= NARROWEST_COLUMN &&
    line.width > FULL.unsure * next.width
  );
}

/** The lines that end only because their column did. */
export function wrappedLines(lines: Line[], isPrinted: boolean): Set<Line> {
  const wrapped = new Set<Line>();
  for (let i = lines.length - 2; i >= 0; i--) {
    const line = lines[i];
    const next = lines[i + 1];
    if (!maySharePassage(line, next)) {
      continue;
    }
    // A line as full as this one goes on somewhere, if only on the next page.
    const below = lines[i + 2]?.role;
    const endsColumn =
      (isPrinted ? below !== 'paragraph' : below === 'aside') &&
      next.width > FULL.unsure * line.width;
    const nextWraps = wrapped.has(next) || endsColumn;
    if ((nextWraps || next.isFinished) && plainlyWraps(line, next)) {
      wrapped.add(line);
      continue;
    }
    const nearby = lines.slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS + 1);
    if (
      !startsNextItem(line, next, nearby) &&
      mayWrap(line, next, nextWraps) &&
      (HYPHENATED.test(line.text.slice(-2)) ||
        fillsColumn(line, next, nextWraps, nearby, isPrinted))
    ) {
      wrapped.add(line);
    }
  }
  return wrapped;
}

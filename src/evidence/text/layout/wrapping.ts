import { ALPHABETIC, CJK, HYPHENS, SOFT_HYPHEN } from '../typography';
import { BULLET, type Line, UNWRAPPED_WIDTH } from './lines';

/** Shorter lines are a list, an address or a verse, however even they are. */
const NARROWEST_COLUMN = 32;
/** A line this wide that stops in mid-sentence needs no other sign of wrapping. */
const WIDE_LINE = 55;
const NEIGHBOURS = 3;

const BULLETED = new RegExp(`^(?:${BULLET})`);
/** These open an item, but a wrapped sentence can put them at a line's start too. */
const LABELLED =
  /^(?:\(?(?:\d{1,3}|[A-Za-z]|[ivx]{2,4})[.)]|\[[^\]]{1,40}\]:?|[–—]|[*_]*[A-Z]\w+(?: \w+)?[*_]*:[*_]*)\s/;
const FINISHED = /[.!?:…。！？：؟।]["'”’»)\]」』）*_]*(?:(?<!\d.) ?\d{1,2})?$/;
const ENDS_ITEM = /;(?: and| or)?$|, (?:and|or)$/;
const HYPHENATED = new RegExp(`[${ALPHABETIC}][${HYPHENS}${SOFT_HYPHEN}]$`);
/** A line of a contents page, or a row of figures. */
const ROW_END = /(?:\. ?){4} ?\w+$|(?: [-–]?[\d.,]*\d%?| [-–]){3}$/;
const FIRST_WORD = new RegExp(`^[^\\s${CJK}-]*`);

/** Patterns that end in `$` are tried at every character, so they get the line's end alone. */
function endsWith(pattern: RegExp, line: Line): boolean {
  return pattern.test(line.text.slice(-24));
}

export function endsSentence(line: Line): boolean {
  return endsWith(FINISHED, line);
}

export function opensItem({ text }: Line): boolean {
  return BULLETED.test(text) || LABELLED.test(text);
}

export function startsInLowerCase({ text }: Pick<Line, 'text'>): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

/** As the lines of a log or of a table do. */
function startAlike(a: Line, b: Line): boolean {
  const shape = ({ text }: Line) => text.slice(0, 5).replace(/\d/g, '0');
  return /^\W?\d/.test(a.text) && shape(a) === shape(b);
}

function mayWrap(line: Line, next: Line): boolean {
  return (
    !next.standsApart &&
    line.style === 'prose' &&
    next.style === 'prose' &&
    line.width < UNWRAPPED_WIDTH &&
    !BULLETED.test(next.text) &&
    !endsWith(ROW_END, line) &&
    !startAlike(line, next)
  );
}

/** How much of its column the line would fill with the next word on it. */
function fullness(line: Line, next: Line, nearby: Line[]): number {
  const widths = nearby.map(({ width }) => width).sort((a, b) => b - a);
  // The widest may be in smaller type, or span two columns.
  const column = Math.max(NARROWEST_COLUMN, next.width, widths[1]);
  const nextWord = FIRST_WORD.exec(next.text)?.[0] ?? '';
  return (line.width + 1 + nextWord.length) / column;
}

function showsWrapping(lines: Line[]): boolean {
  return lines.some(
    (line, i) =>
      i > 0 &&
      !line.standsApart &&
      !/^[A-Z\d!-/[]/.test(line.text) &&
      !opensItem(line) &&
      lines[i - 1].width >= NARROWEST_COLUMN &&
      !endsSentence(lines[i - 1]),
  );
}

/**
 * Whether the line at `index` ends only because its column did. The less the
 * words suggest that the sentence goes on, the fuller the line must be.
 */
export function wrapsOn(lines: Line[], index: number): boolean {
  const line = lines[index];
  const next = lines[index + 1];
  if (!next || !mayWrap(line, next)) {
    return false;
  }
  if (endsWith(HYPHENATED, line)) {
    return true;
  }
  const nearby = lines.slice(
    Math.max(0, index - NEIGHBOURS),
    index + NEIGHBOURS + 1,
  );
  const full = fullness(line, next, nearby);
  const finished = endsSentence(line);
  if (opensItem(next)) {
    const inList = finished || opensItem(line) || endsWith(ENDS_ITEM, line);
    return !inList && full > 0.9 && showsWrapping(nearby);
  }
  if (finished) {
    return full > 0.93 && showsWrapping(nearby);
  }
  if (startsInLowerCase(next)) {
    return full > 0.55 && line.text.includes(' ');
  }
  return full > 0.8 && (line.width >= WIDE_LINE || showsWrapping(nearby));
}

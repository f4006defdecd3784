import type { SourceText, TextRange } from '../../types/document';
import type { InlineStyle, Span } from '../../types/reading';
import { offsetsOfToken, textBefore } from '../offsets';
import { overlaps } from '../ranges';
import { extentOf, spanAt, spanOf } from '../reading';
import { remembered } from '../remembered';

const DATA_MARK = ';base64,';
/** Shorter data is left to the parser. */
const MIN_DATA = 600;
/** The most that is taken for a picture's own marks, before its data and after. */
const MAX_MARKS = 500;
const ALL_DATA = /^[\w+/=%-]+$/;
const AFTER_DATA = /[^\w+/=%-]|$/;
const OPENING =
  /(?:!\[([^[\]\n]*)\]\(<?|<img\b[^<>]*|\[[^[\]\n]+\]: *<?)?\bdata:[\w/+.;=-]*,$/;
const CLOSING = /^(?:>?(?: +"[^"<[!:\n]*")?\)|["'](?:(?!data:)[^<>[!])*>|>)/;

const PLACEHOLDER = '[Image';
const ASIDE: InlineStyle[] = ['aside'];

/** A picture's placeholder, around its description if it has one. */
export function pictureSpans(
  text: string,
  picture: TextRange,
  words?: TextRange,
): Span[] {
  if (!words || text.slice(words.start, words.end).trim() === '') {
    return [spanOf(picture, `${PLACEHOLDER}]`, ASIDE)];
  }
  return [
    spanOf(
      { start: picture.start, end: words.start },
      `${PLACEHOLDER}: `,
      ASIDE,
    ),
    spanAt(text, words, ASIDE),
    spanOf({ start: words.end, end: picture.end }, ']', ASIDE),
  ];
}

/** Its word is the app's own, and not the document's. */
export function isPlaceholder({ text, styles }: Span): boolean {
  return styles === ASIDE && text.startsWith(PLACEHOLDER);
}

function isDataAt(text: string, offset: number): boolean {
  return (
    offset + MIN_DATA <= text.length &&
    ALL_DATA.test(text.slice(offset, offset + MIN_DATA))
  );
}

/** It comes before the next comma or line break, and is found by halving, since a pattern would take too long. */
function endOfData(text: string, start: number): number {
  const [comma, lineEnd] = [',', '\n'].map(
    mark => text.indexOf(mark, start) + 1 || text.length,
  );
  let inside = start;
  let outside = Math.min(comma, lineEnd);
  while (outside - inside > MIN_DATA) {
    const middle = Math.floor((inside + outside) / 2);
    [inside, outside] = isDataAt(text, middle)
      ? [middle, outside]
      : [inside, middle];
  }
  return inside + text.slice(inside, outside + MIN_DATA).search(AFTER_DATA);
}

const pictureWithDataAt = remembered(({ text }, start): Span[] | null => {
  if (!text.endsWith(DATA_MARK, start) || !isDataAt(text, start)) {
    return null;
  }
  const end = endOfData(text, start);
  const opening = OPENING.exec(textBefore(text, start, MAX_MARKS));
  const closing = CLOSING.exec(text.slice(end, end + MAX_MARKS));
  const from = start - (opening?.[0].length ?? 0);
  return pictureSpans(
    text,
    { start: from, end: end + (closing?.[0].length ?? 0) },
    { start: from + 2, end: from + 2 + (opening?.[1]?.length ?? 0) },
  );
});

/** The last stretch that was searched and has no comma, so that megabytes are searched once. */
const commaFree = remembered((): TextRange => ({ start: 0, end: 0 }));

/** Data has no comma in it, so the last one before the offset is where it would start. */
function dataStartBefore(source: SourceText, offset: number): number {
  const known = commaFree(source);
  if (offset < known.start || offset >= known.end) {
    const next = source.text.indexOf(',', offset);
    known.start = source.text.lastIndexOf(',', offset) + 1;
    known.end = next < 0 ? source.text.length : next;
  }
  return known.start;
}

/** The pictures embedded as data that overlap the range, each whole and as its placeholder. */
export function picturesIn(source: SourceText, range: TextRange): Span[][] {
  const from = Math.max(0, range.start - MAX_MARKS - MIN_DATA);
  const nearby = source.text.slice(from, range.end + MAX_MARKS);
  const starts = offsetsOfToken(nearby, DATA_MARK).map(
    at => from + at + DATA_MARK.length,
  );
  if (from > 0 && ALL_DATA.test(nearby.slice(DATA_MARK.length, MIN_DATA))) {
    starts.unshift(dataStartBefore(source, from + DATA_MARK.length));
  }
  return starts
    .map(start => pictureWithDataAt(source, start))
    .filter(picture => picture !== null)
    .filter(picture => overlaps(extentOf(picture), range));
}

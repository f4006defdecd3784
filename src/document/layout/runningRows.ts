import { endsInStop, isCaption, startsInLowerCase } from '../sentenceBreaks';
import { MARGIN, type EdgeRow, type Edges } from './edgeRows';
import { cutWhere, isNear, isSameSize, lengthOf, share } from './geometry';
import { startsWithBullet, wordCount } from './textClues';
import type { Line, Page, Row } from './types';

/** Another page, and how many pages later it comes. */
interface Neighbour extends Edges {
  offset: number;
}

const ROMAN = '(?=[ivxl])l?x{0,3}(?:ix|iv|v?i{0,3})';
const NUMBERS = new RegExp(`\\d+|\\b${ROMAN}\\b`, 'gi');
const PAGE_NUMBER = new RegExp(
  `^(?:(?:page|seite|p[aá]gina|p\\.) )?[-–—[]? ?(?:(?:[A-Z]{1,2}-)?\\d{1,3}|${ROMAN})(?: ?(?:/|of|von|de|sur) ?\\d+)? ?[-–—\\]]?$`,
  'i',
);
const NOTE_LABEL = /^(?:[⁰¹²³⁴-⁹*†]|\d{1,3}\.? .*\.$)/;

const isMidSentence = (text: string) =>
  startsInLowerCase(text) && wordCount(text) > 3;
const patternOf = ({ text }: Line) =>
  text.replace(NUMBERS, '').replaceAll(' ', '');
const numbersOf = ({ text }: Line) => (text.match(/\d+/g) ?? []).map(Number);

/** Numbers that stand by themselves at either end of a row. */
function foliosOf({ phrases }: EdgeRow): number[] {
  const ends = [
    /^(?:page )?(\d{1,5})(?:$| [|·•/–—-])/i.exec(phrases[0].text),
    /(?:^|page |[|·•–—] )(\d{1,5})(?: ?(?:\/|of) ?\d+)?$/i.exec(
      phrases[phrases.length - 1].text,
    ),
  ];
  return ends.flatMap(match => (match ? Number(match[1]) : []));
}

/** Their numbers may differ by `step`. */
function hasSameWords(a: EdgeRow, b: EdgeRow, step: number): boolean {
  const isSame = (phrase: Line, other: Line) =>
    phrase.text === other.text ||
    (patternOf(phrase) === patternOf(other) &&
      numbersOf(phrase).every((number, at) =>
        [number, number + step, undefined].includes(numbersOf(other)[at]),
      ) &&
      step !== 0);
  const repeated = a.phrases.filter(phrase =>
    b.phrases.some(other => isSame(phrase, other)),
  );

  return (
    lengthOf(repeated) >= 0.6 * lengthOf(a.phrases) &&
    a.phrases.every(
      phrase => repeated.includes(phrase) || !isMidSentence(phrase.text),
    )
  );
}

/** Such as the steps of one slide, whose every row repeats. */
const isCopy = (page: Edges, other: Edges) =>
  share([...page.body], row => other.body.has(row)) > 0.5 ||
  page.body.size + other.body.size === 0;

function isRepeated(
  row: EdgeRow,
  page: Edges,
  neighbours: Neighbour[],
  bodySize: number,
): boolean {
  const { text, size, phrases } = row;
  const isStamp = page.isPictured && page.body.size === 0;
  const pagesWith = (test: (other: EdgeRow, offset: number) => boolean) =>
    neighbours.filter(({ rows, offset }) =>
      rows.some(
        other =>
          other.edge === row.edge &&
          isNear(
            other.distance,
            row.distance,
            (page.isPictured ? 1.5 : 0.5) * size,
          ) &&
          isNear(other.size, size, 0.2 * size) &&
          test(other, offset),
      ),
    );
  const areMost = ({ length }: Neighbour[]) =>
    length > 0 && length >= 0.7 * neighbours.length;
  const isInMargin = row.depth < MARGIN;
  const isSmall = size < 0.95 * bodySize;
  const isLarge = size > (isInMargin ? 1.25 : 1.14) * bodySize;
  const mayBeHeading =
    row.edge === 'top' && (isLarge || (!isSmall && phrases[0].face.isBold));
  const mayBeBody =
    phrases.length === 1 &&
    (endsInStop(text) || startsInLowerCase(text) || wordCount(text) > 9);
  // "Question 3" can head the third page, and "This is page 3." can start it.
  const mayCount = isInMargin
    ? !isLarge
    : !mayBeHeading && (isSmall || !mayBeBody);
  const same = pagesWith((other, offset) =>
    hasSameWords(row, other, mayCount ? offset : 0),
  );
  const witnesses = same.filter(other => !isCopy(page, other));
  // Odd and even pages can each have a header of their own.
  const ofItsHand = neighbours.filter(({ offset }) => offset % 2 === 0);
  const isOnItsHand =
    share(ofItsHand, other => witnesses.includes(other)) === 1;
  const counted = pagesWith((other, offset) =>
    foliosOf(row).some(folio => foliosOf(other).includes(folio + offset)),
  );

  if (row.edge === 'side') {
    return (PAGE_NUMBER.test(text) ? counted : witnesses).length > 1;
  }
  if (
    (isStamp && same.length > 0) ||
    ((isInMargin || !isLarge) && (counted.length > 1 || areMost(counted)))
  ) {
    return true;
  }
  if (mayBeHeading && isLarge) {
    // A title that some slides share is a heading. One on every page is a heading once.
    return areMost(witnesses) && witnesses.some(({ offset }) => offset < 0);
  }
  if (mayBeBody && !isInMargin) {
    return (
      (areMost(same) && (isSmall || witnesses.length > 1)) ||
      (ofItsHand.length > 1 && isOnItsHand)
    );
  }
  // The header of a short chapter has only its place to show what it is.
  const isOutsideText = neighbours.every(
    ({ margins }) =>
      row.edge !== 'side' && row.distance < margins[row.edge] - size,
  );
  const inItsPlace = pagesWith(
    other => other.isRunning === true && isSameSize(size, other.size),
  );
  return (
    (isInMargin && same.length > 0) ||
    (areMost(same) && page.body.size > 0) ||
    (witnesses.length > 0 &&
      (same.length > 1 || isSmall || isOnItsHand || neighbours.length <= 3)) ||
    (inItsPlace.length > 1 && isOutsideText && !mayBeBody && !endsInStop(text))
  );
}

/** What shows by itself that it is no part of the text. */
function standsOutside(row: EdgeRow, page: Edges, bodySize: number): boolean {
  const { text, depth, size } = row;
  if (PAGE_NUMBER.test(text)) {
    return (row.isOutermost || depth < 1.5 * MARGIN) && size < 1.4 * bodySize;
  }
  if (page.body.size > 0) {
    return (
      depth < MARGIN &&
      size < 0.95 * bodySize &&
      page.rows.filter(({ edge }) => edge === row.edge).length === 1 &&
      !isMidSentence(text) &&
      !endsInStop(text)
    );
  }
  const isSmallPrint = size <= 14 && wordCount(text) <= 16;
  return page.isPictured
    ? isSmallPrint && depth < 1.5 * MARGIN
    : isSmallPrint && depth < MARGIN && row.edge === 'bottom';
}

/** Marks a page's running headers and footers, page numbers and stamps. */
export function markRunning(
  page: Edges,
  neighbours: Neighbour[],
  bodySize: number,
) {
  const printed = neighbours.filter(
    ({ rows, body }) => rows.length + body.size > 0,
  );
  for (const row of page.rows) {
    row.isRunning =
      !NOTE_LABEL.test(row.text) &&
      !startsWithBullet(row.text) &&
      !isCaption(row.text) &&
      (standsOutside(row, page, bodySize) ||
        isRepeated(row, page, printed, bodySize));
  }
  // Without a page number among them, words that repeat at the side are labels.
  const atSide = page.rows.filter(({ edge }) => edge === 'side');
  if (!atSide.some(row => row.isRunning && PAGE_NUMBER.test(row.text))) {
    atSide.forEach(row => (row.isRunning = false));
  }
  // One line of a paragraph can repeat by chance.
  const paragraphs = cutWhere(
    page.rows.filter(({ text }) => wordCount(text) > 9 || endsInStop(text)),
    (a, b) =>
      a.edge !== b.edge ||
      !isSameSize(a.size, b.size) ||
      b.distance - a.distance > 1.5 * a.size,
  );
  for (const rows of paragraphs.filter(some =>
    some.some(row => !row.isRunning),
  )) {
    rows.forEach(row => (row.isRunning = false));
  }
}

/** A first page can give, in a masthead, the issue and date that the others have in their header. */
export function mastheadOf(
  { sheets: [main] }: Page,
  neighbours: Neighbour[],
  bodySize: number,
): Row[] {
  const isInHeader =
    (text: string) =>
    ({ rows }: Neighbour) =>
      rows.some(
        row => row.isOutermost && row.text !== text && row.text.includes(text),
      );
  return (main?.phrases ?? [])
    .filter(
      ({ text, size, baseline }) =>
        baseline < main.paper.top + (main.paper.bottom - main.paper.top) / 5 &&
        size <= bodySize &&
        text.length >= 10 &&
        /\d/.test(text) &&
        neighbours.length > 1 &&
        share(neighbours, isInHeader(text)) >= 0.5,
    )
    .map(phrase => [phrase]);
}

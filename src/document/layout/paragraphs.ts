import {
  endsInAbbreviation,
  endsInStop,
  leadsOn,
  startsInLowerCase,
} from '../sentenceBreaks';
import { isRightToLeft } from './direction';
import {
  cutWhere,
  isNear,
  isSameSize,
  middleOf,
  most,
  quantile,
  sharedWidth,
  widthOf,
} from './geometry';
import {
  endsClause,
  isCapitals,
  isContentsEntry,
  startsCapital,
  startsWithBullet,
  startsWithMarker,
  wordCount,
} from './textClues';
import type { Line } from './types';

const NOTE_FIRST = /^(?:[⁰¹²³⁴-⁹]+|[*∗†‡]+) ?[^\s\d.,;)]/;
const SPLIT_AT = '-–/(&';

const pitchOf = (a: Line, b: Line) =>
  (b.baseline - a.baseline) / Math.min(a.size, b.size);

const isBelow = (a: Line, b: Line) =>
  b.baseline > a.baseline && sharedWidth(a, b) > -2 * a.size;

/** A cut here would halve a sentence, which is far worse than two paragraphs read as one. */
const runsOn = (a: Line, b: Line) =>
  startsInLowerCase(b.text) && !startsWithMarker(b.text) && !endsClause(a.text);

/** In ems: the line spacing where sentences run on, for each size of type. */
function leadingOf(lines: Line[]): (size: number) => number {
  const wrapped = lines.flatMap((b, at) => {
    const a = lines[at - 1];
    return a && isBelow(a, b) && !endsClause(a.text) && widthOf(a) > 5 * a.size
      ? {
          size: b.size,
          pitch: pitchOf(a, b),
          isSure:
            wordCount(a.text) >
            (startsCapital(b.text) ||
            startsWithBullet(b.text) ||
            startsWithMarker(b.text)
              ? 11
              : 3),
        }
      : [];
  });
  const known = new Map<number, number>();
  return size => {
    if (!known.has(size)) {
      const pitches = wrapped
        .filter(pair => isSameSize(pair.size, size))
        .filter(
          ({ pitch, isSure }) => pitch > 0.9 && pitch < (isSure ? 2.9 : 1.7),
        )
        .map(pair => pair.pitch);
      known.set(size, quantile(pitches, 0.5) ?? 1.3);
    }
    return known.get(size)!;
  };
}

/** Whether the first word of `b` would have fitted on `a`, going by the lines around. */
function stopsShort(a: Line, b: Line, around: Line[]): boolean {
  const measure = most(
    around.filter(line => isNear(line.left, a.left, 4 * a.size)),
    line => line.right,
  );
  return (
    measure - a.right > widthOf(b.words[0]) + 1.5 * a.size ||
    widthOf(a) < 8 * a.size
  );
}

/** Cuts lines where space or a change of type parts them. */
function stacksOf(lines: Line[]): Line[][] {
  const leading = leadingOf(lines);
  return cutWhere(lines, (a, b, stack, at) => {
    if (!isBelow(a, b)) {
      return true;
    }
    const isRunOn = runsOn(a, b);
    const widest = isRunOn
      ? Math.max(1.5 * leading(b.size), wordCount(a.text) > 5 ? 2.5 : 0)
      : 1.2 * leading(b.size) + 0.03;
    if (pitchOf(a, b) > widest) {
      return true;
    }
    const last = a.words[a.words.length - 1];
    const [next] = b.words;
    const changes = (trait: 'isBold' | 'isMonospace') =>
      a.face[trait] !== b.face[trait] && last.face[trait] !== next.face[trait];
    const isTitle =
      a.face.isBold ||
      b.face.isBold ||
      (stack.length === 1 && widthOf(a) < 20 * a.size);
    const isResized =
      !isSameSize(a.size, b.size) && !isSameSize(last.size, next.size);
    if (
      (isResized && !isNear(a.size, b.size, 0.2 * Math.max(a.size, b.size))) ||
      (changes('isBold') && !isRunOn && stack.every(line => line.face.isBold))
    ) {
      return true;
    }
    return (
      (changes('isMonospace') ||
        (!isRunOn && (isResized || changes('isBold')))) &&
      (endsClause(a.text) ||
        (isResized &&
          (isTitle || startsWithMarker(b.text) || NOTE_FIRST.test(b.text))) ||
        stopsShort(a, b, lines.slice(Math.max(0, at - 8), at + 8)))
    );
  });
}

/** Whether a tab, and no mere space, follows a line's first word. */
function isTabbed({ words: [first, second, third], size }: Line): boolean {
  const space = third ? third.left - second.right : 0.3 * size;
  return Boolean(second) && second.left - first.right > space + 0.35 * size;
}

function cutStack(stack: Line[]): Line[][] {
  const isMirrored = isRightToLeft(stack[0].text);
  const startOf = (line: Line) => (isMirrored ? -line.right : line.left);
  const endOf = (line: Line) => (isMirrored ? -line.left : line.right);
  const measure = most(stack, endOf);
  const isListing =
    stack.length > 2 &&
    stack.every(({ text }) => !startsInLowerCase(text)) &&
    stack.some(({ text }) => startsCapital(text) && !isCapitals(text));

  return cutWhere(stack, (a, b, [first], at) => {
    const em = b.size;
    if (startsWithBullet(b.text) || isContentsEntry(a.text)) {
      return true;
    }
    const nearby = most(stack.slice(Math.max(0, at - 2), at + 2), endOf);
    const firstWord = Math.min(widthOf(b.words[0]), 12 * em);
    const hasRoom = (edge: number) => edge - endOf(a) > firstWord + 1.5 * em;
    const isClosed = endsClause(a.text);
    if (startsWithMarker(b.text) || NOTE_FIRST.test(b.text)) {
      const isNextItem =
        (startsWithMarker(first.text) || NOTE_FIRST.test(first.text)) &&
        isNear(startOf(b), startOf(first), 0.7 * em) &&
        (a === first || !isNear(startOf(a), startOf(b), 0.3 * em));
      if (
        isClosed ||
        isNextItem ||
        isTabbed(b) ||
        hasRoom(nearby) ||
        /[;,] (and|or)$/.test(a.text)
      ) {
        return true;
      }
    }
    if (startsInLowerCase(b.text)) {
      return false;
    }
    const isCentred =
      isNear(middleOf(a), middleOf(b), 0.3 * em) &&
      !isNear(a.left, b.left, 0.3 * em);
    if (isClosed) {
      const shift = startOf(b) - startOf(a);
      const isIndented =
        a !== first && Math.abs(shift) > 0.6 * em && !isCentred;
      return isIndented || (hasRoom(nearby) && !endsInAbbreviation(a.text));
    }
    const isShort = nearby - endOf(a) > 0.4 * (nearby - startOf(a));
    return (
      !isCentred &&
      !leadsOn(a.text) &&
      !SPLIT_AT.includes(a.text.slice(-1)) &&
      (isListing ? hasRoom(measure) : isShort && hasRoom(nearby))
    );
  });
}

/** Whether a paragraph goes on at the head of the next column. */
export function continuesInNextColumn(before: Line[], after: Line[]): boolean {
  const a = before[before.length - 1];
  const [b] = after;
  return (
    b.baseline < a.baseline &&
    sharedWidth(a, b) < 0 &&
    isSameSize(a.size, b.size) &&
    a.face.isBold === b.face.isBold &&
    wordCount(a.text) > 2 &&
    widthOf(a) > 0.7 * most([...before, b], widthOf) &&
    (before.length > 1 || startsInLowerCase(b.text)) &&
    !endsInStop(a.text) &&
    !isContentsEntry(a.text) &&
    !startsWithBullet(b.text) &&
    !NOTE_FIRST.test(b.text) &&
    !startsWithMarker(b.text)
  );
}

/** Groups lines, given in reading order, into paragraphs, list items and headings. Code is left whole. */
export function paragraphsOf(
  lines: Line[],
  isCode: (lines: Line[]) => boolean,
): Line[][] {
  return stacksOf(lines).flatMap(stack =>
    isCode(stack) ? [stack] : cutStack(stack),
  );
}

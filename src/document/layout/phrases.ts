import { startsInLowerCase } from '../sentenceBreaks';
import {
  byBaseline,
  byLeft,
  cutWhere,
  isLevel,
  isNear,
  isSameSize,
  least,
  middleOf,
  sharedWidth,
  widthOf,
} from './geometry';
import { withoutLetterSpacing } from './letterSpacing';
import { lineOf } from './lines';
import {
  endsClause,
  hasLetters,
  isCapitals,
  isFigure,
  startsWithBullet,
} from './textClues';
import type { Box, Line, Word } from './types';

/** In ems: more than a word space, also in a typewriter's font. */
const WIDE_GAP = 0.68;
/** The figures of a tight table can stand this close. */
const NARROW_GAP = 0.37;
/** These bound the work on a page such as a map. */
const MOST_INITIALS = 50;
const MOST_OPEN_PHRASES = 400;

/** Sets each large initial before the first of the lines that it stands beside. */
function withDropCapsRaised(words: Word[]): Word[] {
  const smallest = least(words, word => word.size);
  const initials = words
    .filter(
      ({ text, size }) =>
        text.length <= 2 && size > 2 * smallest && isCapitals(text),
    )
    .slice(0, MOST_INITIALS);
  const raised = new Map<Word, Word[]>();
  for (const initial of initials) {
    const [first] = words
      .filter(
        ({ left, baseline, size }) =>
          initial.size > 2 * size &&
          isNear(left, initial.right, size) &&
          initial.baseline - baseline > 0.7 * size &&
          initial.baseline - baseline < 0.75 * initial.size,
      )
      .sort(byBaseline);
    if (first) {
      const { left, baseline, size, order } = first;
      const isWord = first.isSpaced && order === initial.order + 1;
      const right = left - (isWord ? 0.3 * size : 0);
      raised.set(initial, []);
      raised.set(first, [{ ...initial, right, baseline, size, order }, first]);
    }
  }
  return raised.size > 0
    ? words.flatMap(word => raised.get(word) ?? word)
    : words;
}

/** Whether a word goes on from the last on the same line, be it the lower half of a fraction. */
function follows(last: Word, word: Word, line: Word[]): boolean {
  const em = Math.min(
    Math.max(last.size, word.size, line[0].size),
    2.5 * word.size,
  );
  const gap = word.left - last.right;
  const overlap = word.size < 0.85 * last.size ? 1 : 0.35;
  if (gap > -overlap * em && isLevel(last, word)) {
    return true;
  }
  const { baseline } =
    line.find(({ size, text }) => size > 0.9 * em && hasLetters(text)) ??
    line[0];
  const isFormula =
    Math.min(last.size, word.size) < 0.85 * em ||
    last.text.length === 1 ||
    word.text.length === 1;
  return (
    isFormula &&
    gap < WIDE_GAP * em &&
    gap > (word.baseline > last.baseline + 0.2 * em ? -3 : -0.35) * em &&
    isNear(word.baseline, baseline - 0.15 * em, 0.73 * em) &&
    word.left > line[0].left + 0.2 * em
  );
}

function isRuledApart(a: Word, b: Word, rules: Box[]): boolean {
  const y = b.baseline - 0.3 * b.size;
  return (
    b.left - a.right > 0.1 * b.size &&
    rules.some(
      rule =>
        rule.left > a.right - 0.5 &&
        rule.right < b.left + 0.5 &&
        rule.top < y - 0.5 * b.size &&
        rule.bottom > b.baseline,
    )
  );
}

/** Justified text stretches all the spaces of a line alike, and those after a stop further. */
function isStretchedSpace(line: Word[], at: number): boolean {
  const gapBefore = (index: number) =>
    line[index] && line[index - 1]
      ? (line[index].left - line[index - 1].right) / line[at].size
      : NaN;
  const gap = gapBefore(at);
  const isAfterStop = /[a-z\d][.,:;]$/.test(line[at - 1].text);
  const others = [at - 2, at - 1, at + 1, at + 2];
  const around = [gapBefore(at - 1), gapBefore(at + 1)].filter(Number.isFinite);
  const isLoose = (other: number) =>
    isNear(other, around[0], 0.03) && other > NARROW_GAP && other < WIDE_GAP;
  if (isAfterStop && gap < 4 * around[0] && around.every(isLoose)) {
    return !line[at].face.isMonospace && hasLetters(line[at].text);
  }
  const alike = others.filter(other =>
    isNear(gapBefore(other), gap, line[at].isSpaced ? 0.15 : 0.03),
  );
  return (
    gap < 1.15 &&
    alike.length >= 2 &&
    [at, ...alike].some(index => startsInLowerCase(line[index].text))
  );
}

function isWideGap(line: Word[], at: number): boolean {
  const a = line[at - 1];
  const b = line[at];
  const gap = (b.left - a.right) / Math.max(a.size, b.size);
  if (gap <= NARROW_GAP) {
    return false;
  }
  const isTyped = a.face.isMonospace || b.face.isMonospace;
  const mayBeCells =
    !isTyped &&
    isFigure(b.text) &&
    ((gap > 0.45 && !b.isSpaced) || isFigure(a.text)) &&
    !a.text.endsWith(',');
  const isAfterBullet =
    gap < 3 &&
    a.text.length === 1 &&
    startsWithBullet(a.text) &&
    hasLetters(b.text);
  return (
    (gap > WIDE_GAP || mayBeCells) &&
    !isAfterBullet &&
    !(isTyped && gap < 1.3 && endsClause(a.text)) &&
    !isStretchedSpace(line, at)
  );
}

function cutAtGaps(line: Word[], rules: Box[]): Word[][] {
  return cutWhere(
    line,
    (a, b, _, at) => isWideGap(line, at) || isRuledApart(a, b, rules),
  );
}

/** Null if the two cannot be one phrase, because different words would lie on each other. */
function interleave(words: Word[], added: Word[]): Word[] | null {
  const merged: Word[] = [];
  for (const word of [...words, ...added].sort(byLeft)) {
    const last = merged[merged.length - 1];
    const collides =
      last &&
      added.includes(word) !== added.includes(last) &&
      (isSameSize(last.size, word.size) ||
        isNear(last.baseline, word.baseline, 0.17 * word.size)) &&
      sharedWidth(last, word) > 0.5 * Math.min(widthOf(last), widthOf(word));
    if (collides && word.text.includes(last.text)) {
      merged[merged.length - 1] = {
        ...word,
        order: Math.min(word.order, last.order),
      };
    } else if (!collides || !last.text.includes(word.text)) {
      if (collides && Math.min(widthOf(last), widthOf(word)) > word.size) {
        return null;
      }
      merged.push(word);
    }
  }
  return merged.sort((a, b) => middleOf(a) - middleOf(b));
}

function absorb(phrase: Word[], part: Word[], rules: Box[]): boolean {
  const last = phrase[phrase.length - 1];
  const [first] = part;
  const isOnLine =
    isSameSize(phrase[0].size, first.size) && !isSameSize(last.size, first.size)
      ? isLevel(phrase[0], first)
      : isLevel(last, first);
  if (!isOnLine) {
    return false;
  }
  const gap = (first.left - last.right) / Math.min(last.size, first.size);
  if (gap < -0.15) {
    const merged = interleave(phrase, part);
    phrase.splice(0, merged ? phrase.length : 0, ...(merged ?? []));
    return merged !== null;
  }
  const isNext =
    gap < (last.face.isMonospace ? WIDE_GAP : 0.5) &&
    !isWideGap([last, first], 1) &&
    !isRuledApart(last, first, rules);
  if (isNext) {
    part.forEach(word => phrase.push(word));
  }
  return isNext;
}

/** Joins the parts of a phrase that the file draws at different times. */
function joinParts(parts: Word[][], rules: Box[]): Word[][] {
  let open: Word[][] = [];
  return parts
    .sort((a, b) => a[0].left - b[0].left)
    .filter(part => {
      const [{ left, size }] = part;
      open = open
        .filter(phrase => phrase[phrase.length - 1].right > left - size)
        .slice(-MOST_OPEN_PHRASES);
      const isAbsorbed = open.some(phrase => absorb(phrase, part, rules));
      if (!isAbsorbed) {
        open.push(part);
      }
      return !isAbsorbed;
    });
}

/** Groups words into phrases, which wide gaps and upright rules keep apart. */
export function phrasesOf(words: Word[], rules: Box[]): Line[] {
  const parts = cutWhere(
    withDropCapsRaised(words),
    (last, word, line) => !follows(last, word, line),
  ).flatMap(line => {
    const [{ baseline, size }] = line;
    const beside = rules.filter(
      rule => rule.top < baseline && rule.bottom > baseline - size,
    );
    return cutAtGaps(withoutLetterSpacing(line), beside);
  });
  return joinParts(parts, rules).map(lineOf);
}

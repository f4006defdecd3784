import {
  byLeft,
  cutWhere,
  isLevel,
  isNear,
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
  startsCapital,
  startsSmall,
  startsWithBullet,
} from './textClues';
import type { Box, Line, Word } from './types';

/** In ems: more than a word space, also in a typewriter's font. */
const WIDE_GAP = 0.68;
/** The figures of a tight table can stand this close. */
const NARROW_GAP = 0.44;
/** Bounds the work on a page such as a map. */
const MOST_OPEN_PHRASES = 400;

/** Sets a large initial on the first of the lines that it stands beside. */
function withDropCapRaised(word: Word, index: number, words: Word[]): Word {
  const next = words[index + 1];
  const isDropCap =
    next &&
    word.size > 1.8 * next.size &&
    word.text.length <= 2 &&
    startsCapital(word.text.slice(-1)) &&
    isNear(next.left, word.right, next.size) &&
    word.baseline - next.baseline > 0.7 * next.size &&
    word.baseline - next.baseline < word.size;
  return isDropCap
    ? {
        ...word,
        right: next.left - (next.isSpaced ? 0.3 * next.size : 0),
        baseline: next.baseline,
        size: next.size,
      }
    : word;
}

/** Whether a word goes on from the last on the same line, be it the lower half of a fraction. */
function follows(last: Word, word: Word, line: Word[]): boolean {
  const em = Math.max(last.size, word.size, line[0].size);
  const gap = word.left - last.right;
  if (gap > -0.35 * em && isLevel(last, word)) {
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
  return (
    gap < 2.5 &&
    [at - 1, at + 1].some(
      other =>
        (isAfterStop &&
          gapBefore(other) > 0.36 &&
          gapBefore(other) < WIDE_GAP) ||
        (isNear(gapBefore(other), gap, 0.03) &&
          (startsSmall(line[at].text) || startsSmall(line[other].text))),
    )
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
    (isFigure(b.text) || (isCapitals(a.text) && isCapitals(b.text)));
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
      isNear(last.baseline, word.baseline, 0.17 * word.size) &&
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
  if (!isLevel(last, first) && !isLevel(phrase[0], first)) {
    return false;
  }
  const gap = (first.left - last.right) / Math.min(last.size, first.size);
  if (gap < -0.15) {
    const merged = interleave(phrase, part);
    phrase.splice(0, merged ? phrase.length : 0, ...(merged ?? []));
    return merged !== null;
  }
  const isNext =
    gap < (last.face.isMonospace ? WIDE_GAP : NARROW_GAP) &&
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
    words.map(withDropCapRaised),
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

import type { TextRange } from '../../types/document';
import { CLOSERS, endsInStop, startsInLowerCase } from '../sentenceBreaks';
import { CJK, RAISED_DIGITS, SPACED_LETTERS } from '../typography';
import { isNear, isSameSize, sharedWidth, widthOf } from './geometry';
import { hasLetters } from './textClues';
import type { Box, PageBlock, Sheet } from './types';

const RAISED_NUMBERS = new RegExp(
  `[${RAISED_DIGITS}]+(?:(?:, ?|⁻)[${RAISED_DIGITS}]+)*`,
  'g',
);
const RAISED_LABEL = new RegExp(`^(?:[${RAISED_DIGITS}]+|[*∗†‡§¶]+|[ᵃᵇᶜᵈᵉ])`);
const PLAIN_LABEL = /^[[(]?(\d{1,3})(?:[.)\]]? |(?=[A-Z][a-z ]))/;

const UNIT =
  /(?:^|[^A-Za-zÀ-ÿ'’])(?:[A-Za-zα-ωΑ-Ω∆∇∂]|[kcdmnµμ]m|[mµμ]s|ft|yd|mi|kg|Hz|sec|mol|sin|cos|tan|log|mc|[abd][xyzt]|(?:inch|mile|met(?:re|er))e?s?|\d ?in)$/;
const AMOUNT_OR_YEAR = /(?:[$€£¥] ?[\d.,]*|\d[\d,]{2})\d$/;
const BRACKETED_FORMULA = /\((?!.*[a-z]{4})[^()]*[-+−/=·×ᵃ-ᶻ][^()]*\)$/;

const AFTER_WORDS = new RegExp(
  `(?:[${SPACED_LETTERS}]{3}|[${CJK}]|\\d{4}\\)|\\S[.,;:%!?”’])[${CLOSERS}]* ?$`,
);

/** The label that a footnote starts with, in plain digits. */
function labelOf({ lines: [{ text }] }: PageBlock): string | undefined {
  return (
    RAISED_LABEL.exec(text)?.[0].normalize('NFKC') ??
    PLAIN_LABEL.exec(text)?.[1]
  );
}

function raisedNumbersIn(blocks: PageBlock[]): string[] {
  return blocks
    .flatMap(block => block.marked.match(RAISED_NUMBERS) ?? [])
    .flatMap(numbers => numbers.normalize('NFKC').split(/\D+/));
}

/** The short rule that sets footnotes off. */
function isUnderRule(block: PageBlock, rules: Box[]): boolean {
  const [{ size }] = block.lines;
  return rules.some(
    rule =>
      rule.top < block.top &&
      rule.top > block.top - 2 * size &&
      isNear(rule.left, block.left, 2 * size) &&
      widthOf(rule) > 3 * size &&
      widthOf(rule) < 22 * size,
  );
}

/** Small print at the foot of a column that starts with a label, or goes on from the page before. */
export function footnotesAmong(
  blocks: PageBlock[],
  { paper, rules }: Sheet,
  bodySize: number,
): PageBlock[] {
  const sizeOf = (block: PageBlock) => block.lines[0].size;
  const isSmall = (block: PageBlock) => sizeOf(block) < 0.95 * bodySize;
  const isAbove = (a: PageBlock, b: PageBlock) =>
    a.bottom < b.bottom && sharedWidth(a, b) > 0;
  const depthOf = (block: PageBlock) =>
    (block.top - paper.top) / (paper.bottom - paper.top);
  const body = blocks.filter(
    block => !isSmall(block) && !RAISED_LABEL.test(block.marked),
  );
  const atFoot = blocks.filter(
    block =>
      (block.role === 'paragraph' || block.role === 'code') &&
      !body.includes(block) &&
      hasLetters(block.marked) &&
      body.some(other => other.top < block.top) &&
      !body.some(other => isAbove(block, other) && depthOf(other) < 0.9),
  );
  if (atFoot.length === 0) {
    return [];
  }
  const cited = raisedNumbersIn(
    blocks.filter(block => !atFoot.includes(block)),
  );
  const labelled = atFoot.filter(block => {
    const label = labelOf(block);
    const isListed = (other: PageBlock) =>
      isAbove(other, block) && PLAIN_LABEL.test(other.marked);
    const isLow =
      depthOf(block) > (RAISED_LABEL.test(block.marked) ? 0.5 : 0.8);
    return (
      label !== undefined &&
      (cited.includes(label) ||
        isUnderRule(block, rules.across) ||
        (isSmall(block) && isLow && !atFoot.some(isListed)))
    );
  });
  const unlabelled = atFoot.filter(block => {
    if (labelOf(block) !== undefined || depthOf(block) < 0.55) {
      return false;
    }
    const isSetOff = blocks.every(
      other =>
        !isAbove(other, block) || block.top - other.bottom > 1.8 * bodySize,
    );
    const isLikeTheNotes = labelled.some(note =>
      isSameSize(sizeOf(note), sizeOf(block)),
    );
    return (
      (isUnderRule(block, rules.across) && widthOf(block) > 15 * bodySize) ||
      (endsInStop(block.marked) &&
        (startsInLowerCase(block.marked)
          ? isSetOff || isLikeTheNotes
          : isSetOff && depthOf(block) > 0.85))
    );
  });
  const firsts = [...labelled, ...unlabelled];
  return atFoot.filter(block =>
    firsts.some(
      first =>
        first === block ||
        (isAbove(first, block) && isSameSize(sizeOf(first), sizeOf(block))),
    ),
  );
}

export function footnoteLabels(blocks: PageBlock[]): string[] {
  return blocks
    .filter(block => block.role === 'footnote')
    .flatMap(block => labelOf(block) ?? []);
}

/** In doubt it is an exponent, which a quote may not leave out. */
function isNoteMark(before: string, after: string, hasNote: boolean): boolean {
  if (/[⁺⁻⁽⁼ᵃ-ᶻⁱⁿ₀-₉]$/.test(before) || /^[⁺⁻⁼⁄ᵃ-ᶻⁱⁿ₀-₉A-Za-z]/.test(after)) {
    return false;
  }
  if (/\d$/.test(before)) {
    return (
      AMOUNT_OR_YEAR.test(before) || (hasNote && !/\b(10|2)$/.test(before))
    );
  }
  if (UNIT.test(before) || BRACKETED_FORMULA.test(before)) {
    return false;
  }
  return hasNote || AFTER_WORDS.test(before);
}

/** The raised numbers of a block that point to a note, as against exponents. */
export function noteMarksIn(
  text: string,
  role: PageBlock['role'],
  labels: string[],
): TextRange[] {
  const label =
    role === 'footnote'
      ? (RAISED_LABEL.exec(text) ?? PLAIN_LABEL.exec(text))
      : null;
  const marks = label ? [{ start: 0, end: label[0].trimEnd().length }] : [];
  for (const { 0: raised, index: start } of text.matchAll(RAISED_NUMBERS)) {
    const end = start + raised.length;
    const hasNote = labels.includes(raised.normalize('NFKC').split(/\D/)[0]);
    const before = text.slice(Math.max(0, start - 24), start);
    if (start > 0 && isNoteMark(before, text.charAt(end), hasNote)) {
      marks.push({ start, end });
    }
  }
  return marks;
}

import type { TextRange } from '../../types/document';
import { codePointEdge } from '../text/codePoints';
import {
  ALPHABETIC,
  CJK,
  DASHES,
  DOUBLE_QUOTES,
  HYPHENS,
  INVISIBLES,
  plainForms,
  plainPunctuation,
  PRINTED_FORMS,
  SINGLE_QUOTES,
  SOFT_HYPHEN,
} from '../text/typography';

const GAP = `\\s${DASHES}${SOFT_HYPHEN}${INVISIBLES}`;
const FORM = `${SINGLE_QUOTES}${DOUBLE_QUOTES}${PRINTED_FORMS}ßẞ`;
/** Accents, kana voicing marks and the later parts of a Hangul syllable. */
const COMBINING = '\\u0300-\\u036F\\u1160-\\u11FF\\u3099\\u309A\\uFF9E\\uFF9F';

/** All that a keyboard would give differently. A lone space is by far the commonest gap, and is passed over. */
const TYPESET = new RegExp(
  `((?! [^${GAP}])[${GAP}]+)|[^][${COMBINING}]+|[${SINGLE_QUOTES}]{2}|[${FORM}]`,
  'g',
);
const PLAIN_PAIR = new RegExp(`[^${GAP}${FORM}${COMBINING}]{2}`);

const HIDDEN = new RegExp(`${SOFT_HYPHEN}(?: *\\n\\s*)?|[${INVISIBLES}]`, 'g');
const HYPHEN_FIRST = new RegExp(`^[${HYPHENS}]`);
const LETTER = new RegExp(`[${ALPHABETIC}]`);
const CJK_PAIR = new RegExp(`[${CJK}]{2}`);

function typedGap(gap: string, before: string, after: string): string {
  const typed =
    gap === '\n'
      ? ' '
      : plainPunctuation(gap.replace(HIDDEN, ''))
          .replace(/^(-+) *\n\s*/, '$1')
          .replace(/\s+/g, ' ');
  if (typed === ' ') {
    return CJK_PAIR.test(before + after) ? '' : ' ';
  }
  // A hyphen at a line's end may or may not belong to the word, so no word keeps one.
  const inWord =
    typed === '-' &&
    HYPHEN_FIRST.test(gap) &&
    LETTER.test(before + after) &&
    !/\d/.test(after);
  return inWord ? '' : typed;
}

function retype(
  printed: string,
  gap: string | undefined,
  offset: number,
  text: string,
): string {
  return gap
    ? typedGap(gap, text.charAt(offset - 1), text.charAt(offset + gap.length))
    : plainPunctuation(plainForms(printed))
        .replace(/[ßẞ]/, 'ss')
        .normalize('NFC');
}

/** The text as somebody who saw it on the page would type it. */
export function typedForm(text: string): string {
  return text.replace(TYPESET, retype);
}

/** The part of `text` behind the character at `index` of its typed form. */
export function printedAt(text: string, index: number): TextRange {
  let offset = index;
  for (const match of text.matchAll(TYPESET)) {
    const [printed, gap] = match;
    if (offset < match.index) {
      break;
    }
    const typed = retype(printed, gap, match.index, text);
    if (offset < match.index + typed.length) {
      return { start: match.index, end: match.index + printed.length };
    }
    offset += printed.length - typed.length;
  }
  return { start: offset, end: offset + 1 };
}

/** A place soon after `offset` at which the text can be cut without changing its typed form. */
export function seamAfter(text: string, offset: number): number {
  const seam = offset + text.slice(offset, offset + 400).search(PLAIN_PAIR) + 1;
  return codePointEdge(text, Math.min(seam, text.length));
}

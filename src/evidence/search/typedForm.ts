import type { TextRange } from '../../types/document';
import { codePointEdge } from '../../document/codePoints';
import {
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
  SPACED_LETTERS,
} from '../../document/typography';

const GAP = `\\s${DASHES}${SOFT_HYPHEN}${INVISIBLES}`;
const FORM = `${SINGLE_QUOTES}${DOUBLE_QUOTES}${PRINTED_FORMS}ßẞ`;
/** Accents, kana voicing marks and the later parts of a Hangul syllable. */
const COMBINING = '\\u0300-\\u036F\\u1160-\\u11FF\\u3099\\u309A\\uFF9E\\uFF9F';
const BLOCK_QUOTE_MARKS = '(?:(?<=\\n)(?:> +)+)';
const PLAIN = `[^${GAP}${FORM}${COMBINING}]`;

/**
 * Plain words, then one gap or character that a keyboard would give
 * differently. Taking the words in one loop is about three times as fast,
 * without a JIT, as trying each alternative at each character.
 */
const STEP = new RegExp(
  `((?:${PLAIN}+ (?=${PLAIN})){0,200}${PLAIN}*(?![${COMBINING}]))` +
    `([${GAP}]+${BLOCK_QUOTE_MARKS}?|[${SINGLE_QUOTES}]{2}|[^][${COMBINING}]*|$)`,
  'g',
);
const PLAIN_PAIR = new RegExp(`${PLAIN}{2}`);
const SEAM_REACH = 400;

const HIDDEN = new RegExp(`${SOFT_HYPHEN}(?: *\\n\\s*)?|[${INVISIBLES}]`, 'g');
const HYPHEN_FIRST = new RegExp(`^[${HYPHENS}]`);
const LETTER = new RegExp(`[${SPACED_LETTERS}]`);
const CJK_PAIR = new RegExp(`[${CJK}]{2}`);

function retypeAlone(printed: string): string {
  return plainPunctuation(plainForms(printed.replace(HIDDEN, '')))
    .replace(/> +/g, '')
    .replace(/^(-+) *\n\s*/, '$1')
    .replace(/\s+/g, ' ')
    .replace(/[ßẞ]/, 'ss')
    .normalize('NFC');
}

/** A few dozen short gaps and characters make up nearly all that is retyped. */
const retyped = new Map<string, string>();
const MAX_REMEMBERED = 2000;
const LONGEST_REMEMBERED = 12;

function retypeOnce(printed: string): string {
  let typed = retyped.get(printed);
  if (typed === undefined) {
    typed = retypeAlone(printed);
    if (printed.length <= LONGEST_REMEMBERED && retyped.size < MAX_REMEMBERED) {
      retyped.set(printed, typed);
    }
  }
  return typed;
}

function retype(printed: string, offset: number, text: string): string {
  const typed = retypeOnce(printed);
  if (typed !== ' ' && typed !== '-') {
    return typed;
  }
  const after = text.charAt(offset + printed.length);
  const around = text.charAt(offset - 1) + after;
  // A hyphen at a line's end may or may not belong to the word, so no word keeps one.
  const vanishes =
    typed === ' '
      ? CJK_PAIR.test(around)
      : HYPHEN_FIRST.test(printed) && LETTER.test(around) && !/\d/.test(after);
  return vanishes ? '' : typed;
}

/** The text as somebody who saw it on the page would type it. */
export function typedForm(text: string): string {
  return text.replace(
    STEP,
    (_, words: string, printed: string, offset: number) =>
      words + retype(printed, offset + words.length, text),
  );
}

/** The part of `text` behind the character at `index` of its typed form. */
export function printedAt(text: string, index: number): TextRange {
  let offset = index;
  for (const match of text.matchAll(STEP)) {
    const [, words, printed] = match;
    const start = match.index + words.length;
    if (offset < start) {
      break;
    }
    const typed = retype(printed, start, text);
    if (offset < start + typed.length) {
      return { start, end: start + printed.length };
    }
    offset += printed.length - typed.length;
  }
  return { start: offset, end: offset + 1 };
}

/** A place soon after `offset` at which the text can be cut without changing its typed form. */
export function seamAfter(text: string, offset: number): number {
  const pair = text.slice(offset, offset + SEAM_REACH).search(PLAIN_PAIR);
  const seam = offset + (pair < 0 ? SEAM_REACH : pair + 1);
  return codePointEdge(text, Math.min(seam, text.length));
}

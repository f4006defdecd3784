import type { TextRange } from '../../types/document';
import { insideWord } from '../../document/fold/edges';
import type { Folded } from '../../document/fold/fold';
import { HANGUL } from '../../document/scripts';
import {
  CURRENCIES,
  DIGITS,
  HYPHENS,
  INVISIBLES,
  plainForms,
  plainPunctuation,
  SHORT_DASHES,
  SOFT_HYPHEN,
  SPACED_LETTERS,
} from '../../document/typography';

export interface View extends Folded {
  /** What a document stores at a gap: also the line breaks, hyphens and marks that reading hides. */
  storedGap?(gap: TextRange): string;
}

/** The spaces, dashes, quote marks and markup between two glyphs. */
export interface Gap extends TextRange {
  view: View;
}

const INVISIBLE = new RegExp(`[${INVISIBLES}]`, 'g');
const SOFT_HYPHENS = new RegExp(SOFT_HYPHEN, 'g');
const BROKEN_WORD = new RegExp(
  `^[${SPACED_LETTERS}](?:${SOFT_HYPHEN}|[${HYPHENS}${SOFT_HYPHEN}] *\\n\\s*)[${SPACED_LETTERS}]$`,
);
/** Korean lines break inside words as well as between them. */
const BROKEN_HANGUL = new RegExp(`^[${HANGUL}]\\n[${HANGUL}]$`);
/** A short dash that touches the number after it and nothing before it. */
const MINUS = new RegExp(
  `(?<![${SPACED_LETTERS}\\d%)\\]”’-])[${SHORT_DASHES}][${DIGITS}${CURRENCIES}.]$`,
);
/** After these, ' and " may be feet and inches, or primes. */
const DIGIT_OR_LONE_LETTER = /\d$|(?:^|\s)[a-z]$/;

function asTyped(gap: string, inPlace: string): string {
  const typed = plainPunctuation(plainForms(gap))
    .replace(SOFT_HYPHENS, '')
    .replace(/\s+/g, ' ');
  return MINUS.test(inPlace) ? typed.replace(/-$/, '−') : typed;
}

/** The gap's signs alone, whatever their spacing and style. */
function signsOf(typed: string, before: string, after: string): string {
  let signs = typed;
  // Two hyphens are a dash, but not in --force or 5--3.
  if (!typed.endsWith(/\d/.test(after) ? '--' : ' --')) {
    signs = signs.replace(/-+/g, '-');
  }
  if (typed.startsWith(' ') || !DIGIT_OR_LONE_LETTER.test(before)) {
    signs = signs.replaceAll('"', "'");
  }
  return `signs:${signs.replaceAll(' ', '')}`;
}

/** Every spelling that the gap may be taken for, as it reads and as it is stored. */
function spellings({ view, start, end }: Gap): string[] {
  const { text } = view;
  const before = text.slice(Math.max(0, start - 2), start);
  const after = text.charAt(end);
  const read = text.slice(start, end);
  const forms = new Set([read, view.storedGap?.({ start, end }) || read]);
  return [...forms].flatMap(form => {
    const gap = form.replace(INVISIBLE, '');
    const inPlace = before.slice(-1) + gap + after;
    const typed = asTyped(gap, inPlace);
    if (BROKEN_WORD.test(inPlace)) {
      return [typed, '', '-'];
    }
    if (BROKEN_HANGUL.test(inPlace)) {
      return [typed, ''];
    }
    const spacingIsFree = typed.includes('-') || !insideWord(text, start);
    return spacingIsFree ? [typed, signsOf(typed, before, after)] : [typed];
  });
}

function textOf({ view, start, end }: Gap): string {
  return view.text.slice(start, end);
}

export function gapsAgree(quoted: Gap, printed: Gap): boolean {
  if (textOf(quoted) === textOf(printed)) {
    return true;
  }
  // The glyphs of a ligature overlap, so there is no place at all between them.
  const [ours, theirs] = [quoted, printed].map(gap =>
    gap.end < gap.start ? [''] : spellings(gap),
  );
  return ours.some(spelling => theirs.includes(spelling));
}

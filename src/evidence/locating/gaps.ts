import type { TextRange } from '../../types/document';
import { HANGUL } from '../text/scripts';
import {
  ALPHABETIC,
  HYPHENS,
  INVISIBLES,
  plainForms,
  plainPunctuation,
  SHORT_DASHES,
  SOFT_HYPHEN,
} from '../text/typography';
import { insideWord } from './edges';
import type { Reading } from './glyphs';

/** The spaces, dashes, quote marks and markup between two glyphs. */
export interface Gap extends TextRange {
  reading: Reading;
}

const INVISIBLE = new RegExp(`[${INVISIBLES}]`, 'g');
const SOFT_HYPHENS = new RegExp(SOFT_HYPHEN, 'g');
const BROKEN_WORD = new RegExp(
  `^[${ALPHABETIC}](?:${SOFT_HYPHEN}|[${HYPHENS}${SOFT_HYPHEN}] *\\n\\s*)[${ALPHABETIC}]$`,
);
/** Korean lines break inside words as well as between them. */
const BROKEN_HANGUL = new RegExp(`^[${HANGUL}]\\n[${HANGUL}]$`);
const MINUS = new RegExp(
  `(?:^|[\\s(=:,;^])[${SHORT_DASHES}][\\p{Nd}\\p{Sc}.]$`,
  'u',
);
/** After these, ' and " may be feet and inches, or primes. */
const DIGIT_OR_LONE_LETTER = /\d$|(?:^|\s)[a-z]$/;

function asTyped(gap: string): string {
  return plainPunctuation(plainForms(gap))
    .replace(SOFT_HYPHENS, '')
    .replace(/\s+/g, ' ');
}

/** What is left of a gap that stands between words, once style is set aside. */
function essence(gap: string, before: string, after: string): string {
  let signs = asTyped(gap);
  if (MINUS.test(before + gap + after)) {
    signs = signs.replace(/-$/, '−');
  }
  // Two hyphens are a dash, but not in --force or 5--3.
  if (!/ --$|--\d/.test(/\d/.test(after) ? signs + after : signs)) {
    signs = signs.replace(/-+/g, '-');
  }
  if (!DIGIT_OR_LONE_LETTER.test(before) || signs.startsWith(' ')) {
    signs = signs.replaceAll('"', "'");
  }
  return signs.replaceAll(' ', '');
}

/** Every spelling that this gap may be taken for. */
function spellings({ reading, start, end }: Gap): string[] {
  const { raw, visible } = reading;
  const before = visible.slice(Math.max(0, start - 2), start);
  const after = visible.charAt(end);
  return [raw, visible].flatMap(text => {
    const gap = text.slice(start, end).replace(INVISIBLE, '');
    const typed = asTyped(gap);
    const inPlace = before.slice(-1) + gap + after;
    if (BROKEN_WORD.test(inPlace)) {
      return [typed, '', '-'];
    }
    if (BROKEN_HANGUL.test(inPlace)) {
      return [typed, ''];
    }
    const spacingIsFree = typed.includes('-') || !insideWord(visible, start);
    // Brackets keep an essence from equalling the empty gap inside a word.
    return spacingIsFree
      ? [typed, `(${essence(gap, before, after)})`]
      : [typed];
  });
}

function rawText({ reading, start, end }: Gap): string {
  return reading.raw.slice(start, end);
}

export function gapsAgree(quoted: Gap, printed: Gap): boolean {
  if (rawText(quoted) === rawText(printed)) {
    return true;
  }
  // There is no gap at all between the glyphs of one ligature.
  const [ours, theirs] = [quoted, printed].map(gap =>
    gap.end < gap.start ? [''] : spellings(gap),
  );
  return ours.some(spelling => theirs.includes(spelling));
}

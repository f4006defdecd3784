import { CJK_LETTERS, CJK_PUNCTUATION, HANGUL } from './scripts';

/**
 * Character class bodies for the ways in which print differs from typing. They
 * name no Unicode property: Babel expands those for Hermes in literals only.
 */

export const HYPHENS = '\\-\\u2010\\u2011';
export const SOFT_HYPHEN = '\u00AD';
/** Those that can be a minus sign or join a range, which a long dash cannot. */
export const SHORT_DASHES = `${HYPHENS}\\u2012\\u2013\\u2212\\uFE63\\uFF0D`;
export const DASHES = `${SHORT_DASHES}\\u2014\\u2015\\uFE31\\uFE32\\uFE58`;

export const SINGLE_QUOTES = "'‘’‚‛‹›ʼ′＇";
export const DOUBLE_QUOTES = '"“”„‟«»″＂「」『』｢｣﹁﹂﹃﹄';

/** Zero-width characters and marks of writing direction. */
export const INVISIBLES =
  '\\u200B-\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069\\uFEFF';

/** Chinese and Japanese text, with the punctuation of vertical setting. */
export const CJK = `${CJK_LETTERS}${CJK_PUNCTUATION}\\uFE10-\\uFE19\\uFE30-\\uFE4F`;

/** Letters and accents of the scripts that put spaces between words, so not Chinese, Japanese or Thai. */
export const SPACED_LETTERS = [
  'A-Za-zªµºÀ-ÖØ-öø-\\u0373\\u1E00-\\u1FFFＡ-Ｚａ-ｚ\\uFB00-\\uFDFB\\uFE70-\\uFEFC',
  // Greek to Arabic, then the scripts of India, Georgia and Ethiopia, less their punctuation.
  '\\u0386-\\u0588\\u0591-\\u05F2\\u0620-\\u065F\\u066E-\\u06D3\\u06D5-\\u0963',
  '\\u0971-\\u0DF3\\u10A0-\\u10FF\\u1200-\\u135F',
  HANGUL,
].join('');
export const DIGITS = '0-9０-９\\u0660-\\u0669\\u06F0-\\u06F9\\u0966-\\u096F';
export const RAISED_DIGITS = '⁰¹²³⁴-⁹';
export const CURRENCIES = '$¢-¥\\u20A0-\\u20C0＄￡￥';

/**
 * Ligatures, the ellipsis, and full-width, vertical and joined forms. Unicode's
 * own list is longer, but would turn 10² into 102.
 */
export const PRINTED_FORMS =
  'µĲĳŒœ…℃℉\\u2F00-\\u2FD5\\uFB00-\\uFDFF\\uFE10-\\uFE19\\uFE30-\\uFEFC\\uFF01-\\uFFEE';

const PRINTED_FORM = new RegExp(`[${PRINTED_FORMS}]`, 'g');
const DASH = new RegExp(`[${DASHES}]`, 'g');
const SINGLE_QUOTE = new RegExp(`[${SINGLE_QUOTES}]`, 'g');
const DOUBLE_QUOTE = new RegExp(`[${DOUBLE_QUOTES}]|''`, 'g');

/** Unicode gives these two ligatures no decomposition. */
const SPELLED_OUT: Record<string, string> = { Œ: 'OE', œ: 'oe' };

export function plainForms(text: string): string {
  return text.replace(
    PRINTED_FORM,
    form => SPELLED_OUT[form] ?? form.normalize('NFKD'),
  );
}

/** Dashes and quote marks as a keyboard has them. */
export function plainPunctuation(text: string): string {
  return text
    .replace(DASH, '-')
    .replace(SINGLE_QUOTE, "'")
    .replace(DOUBLE_QUOTE, '"');
}

/** Lower case of the same length, so that offsets still hold. */
export function foldCase(text: string): string {
  return text
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ς', 'σ');
}

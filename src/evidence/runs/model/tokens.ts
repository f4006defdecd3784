const ASCII_PER_TOKEN = 3.6;
/** Accented Latin, Greek, Cyrillic, Hebrew and Arabic: about two characters a token. */
const ALPHABETS = /[\u0080-\u07FF]+/g;
/** Digits, CJK, Indic scripts, Thai and each half of an emoji: about a token each. */
const DENSE = /[0-9\u0800-\uFFFF]+/g;

function countOf(characters: RegExp, text: string): number {
  return text.length - text.replace(characters, '').length;
}

/** A cautious estimate: not every phone can count its model's tokens. */
export function estimateTokens(text: string): number {
  const alphabetic = countOf(ALPHABETS, text);
  const dense = countOf(DENSE, text);
  const ascii = text.length - alphabetic - dense;
  return Math.ceil(ascii / ASCII_PER_TOKEN + alphabetic / 2 + dense);
}

export type TokenCounter = (text: string) => Promise<number>;

/** A platform may count the prompt without what it wraps around it. */
const WRAPPING_TOKENS = 96;

/** By the platform's own count where it has one. */
export function createTokenCounter(
  count: (text: string) => Promise<number | null>,
): TokenCounter {
  return async text => {
    const counted = await count(text);
    return counted === null ? estimateTokens(text) : counted + WRAPPING_TOKENS;
  };
}

import {
  INVISIBLES,
  plainForms,
  PRINTED_FORMS,
  SOFT_HYPHEN,
} from '../typography';

/** ASCII, dashes and curly quotes, which neither spelling changes. */
const PLAIN = /^[\0-~\u2010-\u2022]*/;
export const isPlain = (text: string) =>
  PLAIN.exec(text)?.[0].length === text.length;

/** Accents (not the stroke of ≠), Hebrew and Arabic vowel marks, the line that stretches Arabic, and an emoji's colour switch. */
export const SELDOM_TYPED =
  '\\u0300-\\u0337\\u0339-\\u036F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C7\\u0640\\u064B-\\u065F\\u0670\\uFE0F';
const UNTYPED = `${SELDOM_TYPED}${SOFT_HYPHEN}${INVISIBLES}`;
/** Arabic, Persian and lowered digits. The last hex digit of each code is its value. */
const OTHER_DIGITS = '\\u0660-\\u0669\\u06F0-\\u06F9\\u2080-\\u2089';

/** Letters that Unicode does not take apart, and those that Arabic and Persian keyboards give differently. */
const TYPED_AS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ك: 'ک',
  ي: 'ی',
  ى: 'ی',
  ة: 'ه',
  ە: 'ه',
};

const IS_UNTYPED = new RegExp(`[${UNTYPED}]`);
const IS_DIGIT = new RegExp(`[${OTHER_DIGITS}]`);
/** Hermes tries a class's ranges one by one, so a short class goes first. */
const RETYPED = new RegExp(
  `[^\\0-~\\u3000-\\uD7FF](?<=[${UNTYPED}${PRINTED_FORMS}${OTHER_DIGITS}${Object.keys(TYPED_AS).join('')}])`,
  'g',
);

function retype(character: string): string {
  if (IS_UNTYPED.test(character)) {
    return '';
  }
  if (IS_DIGIT.test(character)) {
    return String(character.charCodeAt(0) % 16);
  }
  const plain = plainForms(character);
  return plain === character ? character : lenientSpelling(plain);
}

const retyped = new Map(Object.entries(TYPED_AS));

function retypeOnce(character: string): string {
  let typed = retyped.get(character);
  if (typed === undefined) {
    typed = retype(character);
    retyped.set(character, typed);
  }
  return typed;
}

/** Letters as people type them: no case, ligatures, accents or vowel marks. */
export function lenientSpelling(text: string): string {
  const lower = text.toLowerCase();
  return isPlain(lower)
    ? lower
    : lower.normalize('NFD').replace(RETYPED, retypeOnce).normalize('NFC');
}

/**
 * Ligatures and full-width forms spelled out, and accents apart from their
 * letters. İ stays whole, because its dot is no accent: it is the capital of i.
 */
export function strictSpelling(text: string): string {
  return isPlain(text)
    ? text
    : plainForms(text).normalize('NFD').replaceAll('I\u0307', 'İ');
}

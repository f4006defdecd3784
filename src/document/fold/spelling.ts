import {
  INVISIBLES,
  plainForms,
  PRINTED_FORMS,
  SOFT_HYPHEN,
} from '../typography';

const ASCII = /^[\0-~]*$/;
/** Accents, Hebrew and Arabic vowel marks, and the stroke that stretches Arabic. */
const SELDOM_TYPED =
  '\\u0300-\\u036F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C7\\u0640\\u064B-\\u065F\\u0670\\uFE0F';
const UNTYPED = new RegExp(`[${SELDOM_TYPED}${SOFT_HYPHEN}${INVISIBLES}]`);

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
const ARABIC_DIGITS = '\\u0660-\\u0669\\u06F0-\\u06F9';
const ARABIC_DIGIT = new RegExp(`[${ARABIC_DIGITS}]`);
const RETYPED = new RegExp(
  `[${SELDOM_TYPED}${SOFT_HYPHEN}${INVISIBLES}${PRINTED_FORMS}${ARABIC_DIGITS}${Object.keys(TYPED_AS).join('')}]`,
  'g',
);

function retype(character: string): string {
  if (UNTYPED.test(character)) {
    return '';
  }
  if (ARABIC_DIGIT.test(character)) {
    return String(character.charCodeAt(0) % 16);
  }
  const plain = plainForms(character);
  return (
    TYPED_AS[character] ??
    (plain === character ? character : lenientSpelling(plain))
  );
}

/** Letters as people type them: no case, ligatures, accents or vowel marks. */
export function lenientSpelling(text: string): string {
  const lower = text.toLowerCase();
  return ASCII.test(lower)
    ? lower
    : lower.normalize('NFD').replace(RETYPED, retype).normalize('NFC');
}

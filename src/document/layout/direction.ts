import { DIGITS } from '../typography';
import { STRUCK } from './characters';

const RTL =
  '\\u0590-\\u065F\\u066D-\\u06EF\\u06FA-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const LTR = 'A-Za-zÀ-ÖØ-öø-\\u052F';

export const RIGHT_TO_LEFT = new RegExp(`[${RTL}]`);
const RTL_LETTERS = new RegExp(`[${RTL}]`, 'g');
const LTR_LETTERS = new RegExp(`[${LTR}]`, 'g');

const NUMBER = `[$€£]?[${DIGITS}⁰¹²³⁴-⁹]+(?:[.,:/٫٬-][${DIGITS}]+)*%?`;
const LTR_WORDS = `[${DIGITS}]*[${LTR}](?:[^${RTL}]*[${LTR}${DIGITS}])?`;
const struckOrNot = (pattern: string) =>
  new RegExp(`${STRUCK}?(?:${pattern})${STRUCK}?`, 'g');
const LTR_STRETCH = struckOrNot(`${LTR_WORDS}|${NUMBER}`);
const RTL_STRETCH = struckOrNot(`[${RTL}](?:[^${LTR}]*[${RTL}])?`);

const BRACKETS = '()[]{}';
const BACKWARD_BRACKET = /(?:^|\s)[)\]}][^\s.,]|\S[([{](?:$|[\s.,:،])/;
const JOINED_FORMS = /[\uFB1D-\uFDFF\uFE70-\uFEFC]+/g;
/** No Arabic word has two alefs in a row, so these are the article before a lam-alef in reverse. */
const REVERSED_LAM_ALEF = /ا([اأإآ])ل/g;

export function isRightToLeft(text: string): boolean {
  const count = (letters: RegExp) => text.match(letters)?.length ?? 0;
  return (
    RIGHT_TO_LEFT.test(text) && 1.5 * count(RTL_LETTERS) >= count(LTR_LETTERS)
  );
}

const reversed = (text: string) => Array.from(text).reverse().join('');
const mirror = (text: string) => reversed(text.replace(LTR_STRETCH, reversed));

/** Turns the order of reading into the order on the page. */
export function asPrinted(text: string): string {
  return isRightToLeft(text) ? mirror(text) : text.replace(RTL_STRETCH, mirror);
}

/** A file may name a mirrored bracket by its shape or by its meaning. */
function withBracketsFacing(text: string): string {
  return BACKWARD_BRACKET.test(text)
    ? text.replace(/[()[\]{}]/g, bracket => {
        const at = BRACKETS.indexOf(bracket);
        return BRACKETS[at % 2 === 0 ? at + 1 : at - 1];
      })
    : text;
}

/** The same reordering, done again, gives back the order of reading. */
export function asRead(printed: string): string {
  return withBracketsFacing(asPrinted(printed))
    .replace(JOINED_FORMS, forms => forms.normalize('NFKC'))
    .replace(REVERSED_LAM_ALEF, 'ال$1');
}

import { LENIENT } from '../../document/fold/fold';

/** Characters that always give a letter when folded, so no accents or other marks. */
export const LETTERS = [
  'a-zA-Z\\u3400-\\u9FFFÀ-ÖØ-öø-\\u02AF\\u0388-\\u03FC\\u0400-\\u0588\\u05D0-\\u05F2',
  '\\u0620-\\u063F\\u0641-\\u064A\\u0671-\\u06D3\\u0900-\\u115F\\u1200-\\u135F',
  '\\u1780-\\u17FF\\u1E00-\\u1FBC\\u2C65-\\u2D2F\\u3041-\\u3096\\u30A1-\\u30FA',
  '\\uAC00-\\uD7A3\\uFB00-\\uFB06\\uFB50-\\uFBB1\\uFBD3-\\uFC5D\\uFE80-\\uFEFC',
].join('');

const LETTER_OR_DIGIT = new RegExp(`[${LETTERS}\\d]`, 'g');

/** The letters and digits that a text is made of, once it is folded and its syllables are taken apart. */
export function baseLetters(text: string): string[] {
  return LENIENT.spell(text).normalize('NFD').match(LETTER_OR_DIGIT) ?? [];
}

/** The parts of Unicode with characters that folding changes. */
const CHANGING = [
  [0x41, 0x10ff],
  [0x1c80, 0x212b],
  [0x2c60, 0x2cff],
  [0x2f00, 0x30ff],
  [0xa78d, 0xa7dc],
  [0xf900, 0xffee],
];

function listForms(): Map<string, string> {
  const forms = new Map<string, string>();
  const add = (letters: string, form: string) =>
    forms.set(letters, (forms.get(letters) ?? '') + form);
  for (const [first, last] of CHANGING) {
    const printed = Array.from({ length: last - first + 1 }, (_, i) =>
      String.fromCharCode(first + i),
    );
    const spellings = LENIENT.spell(printed.join('\n')).normalize('NFD');
    spellings.split('\n').forEach((spelled, i) => {
      if (spelled !== printed[i]) {
        const letters = spelled.match(LETTER_OR_DIGIT) ?? [];
        const pairs = letters.slice(1).map((next, at) => letters[at] + next);
        [...spelled, ...pairs].forEach(held => add(held, printed[i]));
      }
    });
  }
  return forms;
}

let known: Map<string, string> | undefined;

/** The lenient fold in reverse: the other characters that hold a glyph ("É" for "e") or two letters ("ﬁ" for "fi"). */
export function printedForms(letters: string): string {
  known ??= listForms();
  return known.get(letters) ?? '';
}

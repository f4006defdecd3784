import { foldCase, SOFT_HYPHEN } from '../../document/typography';

/** Accents, Hebrew and Arabic vowel marks, and soft hyphens. */
const SELDOM_TYPED = new RegExp(
  `[${SOFT_HYPHEN}\\u0300-\\u036F\\u05B0-\\u05BD\\u0640\\u064B-\\u0655]`,
  'g',
);

/** The form in which a question and a chunk are compared: no case, ligatures, accents or line-end hyphens. */
export function matchForm(text: string): string {
  const plain = text
    .normalize('NFKD')
    .replace(SELDOM_TYPED, '')
    .normalize('NFC');
  return foldCase(plain).replaceAll('-\n', '');
}

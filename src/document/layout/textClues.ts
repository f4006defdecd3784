import { endsInStop, leadsOn } from '../sentenceBreaks';
import { CJK, RAISED_DIGITS, SPACED_LETTERS } from '../typography';

const BULLETS = '•◦▪▫■□●○◆◇♦❖►▶▸‣⁃∙·➢➤✓✔☐☑☒\\uE000-\\uF8FF';
const COUNTER = '(?:\\d{1,3}|[A-Za-z]|[ivx]{2,5}|[IVX]{2,5})';
const NUMBERING = `\\(${COUNTER}\\)|${COUNTER}[.)]|\\[\\w{1,8}\\]|(?:\\d{1,2}|[A-Z])(?:\\.\\d{1,2})+\\.?`;

const BULLET_FIRST = new RegExp(`^[${BULLETS}](?![${BULLETS}])`);
const MARKER_FIRST = new RegExp(`^(?:${NUMBERING}|[-–—*+o]) `);
const MARKER_ALONE = new RegExp(
  `^(?:${NUMBERING}|[^\\dA-Z]|[\\d${RAISED_DIGITS}]{1,3})$`,
);
const LETTER = new RegExp(`[${SPACED_LETTERS}${CJK}\\u0E00-\\u0EFF]`);
const UNSPACED = new RegExp(`[${CJK}\\u0E00-\\u0EFF]`, 'g');
const FIGURE = /^[-+−–(<>~≈$€£¥\s]*\d[\d.,:/\s%)±*-]*$/;
const LEADER = /(?:[.·…] ?){4} ?[\w-]{1,6}$/;
const ARTICLE_LAST =
  / (?:d(?:e[mnrs]|ie|as)|eine?[mnrs]?|und|für|vo[mnr]|mit|im|zu[mr]?)$/;
/** Patterns for its end see only this much of a line, which is far quicker. */
const TAIL = -16;

export const startsWithBullet = (text: string) => BULLET_FIRST.test(text);
/** Less sure than a bullet, since a wrapped line can start the same way. */
export const startsWithMarker = (text: string) => MARKER_FIRST.test(text);
export const isMarker = (text: string) => MARKER_ALONE.test(text);
export const hasLetters = (text: string) => LETTER.test(text);
export const isFigure = (text: string) => FIGURE.test(text);
export const endsClause = (text: string) =>
  ':;：'.includes(text.slice(-1)) || endsInStop(text);
export const isContentsEntry = (text: string) => LEADER.test(text.slice(TAIL));

export const startsCapital = (text: string) =>
  text.charAt(0) !== text.charAt(0).toLowerCase();
export const isCapitals = (text: string) =>
  text === text.toUpperCase() && text !== text.toLowerCase();

/** Whether a sentence seems to run from one line into the next. German has capitals in mid-sentence. */
export function readsOn(above: string, below: string): boolean {
  return (
    !endsClause(above) &&
    hasLetters(below.charAt(0)) &&
    (!startsCapital(below) ||
      leadsOn(above) ||
      ARTICLE_LAST.test(above.slice(TAIL)))
  );
}

/** In scripts without spaces, two characters count as a word. */
export function wordCount(text: string): number {
  return text.split(' ').length + (text.match(UNSPACED)?.length ?? 0) / 2;
}

import {
  endsInStop,
  isCaption,
  leadsOn,
  startsInLowerCase,
} from '../sentenceBreaks';
import type { PrintMark } from '../../types/printMarks';
import { groupBy, most } from './geometry';
import {
  isCapitals,
  isContentsEntry,
  startsWithBullet,
  wordCount,
} from './textClues';
import type { Line } from './types';

const SECTION_NUMBER = /^(?:\d{1,2}|[A-Z](?=\.))((?:\.\d{1,2})*)\.? /;
const A_WORD = /\p{L}{3}|[\u2E80-\uD7AF]/u;
const DEEPEST = 6;

export function isHeading(lines: Line[], bodySize: number): boolean {
  if (lines.length > 3) {
    return false;
  }
  const text = lines.map(line => line.text).join(' ');
  const [{ size, face }] = lines;
  const isNumbered = SECTION_NUMBER.test(text);
  const isLarge = size > 1.14 * bodySize;
  const standsOut =
    most(lines[0].words, word => word.size) > 0.88 * bodySize &&
    (lines.every(line => line.face.isBold) ||
      (isNumbered && (face.isItalic || size > 1.05 * bodySize)) ||
      (lines.length === 1 && isCapitals(text) && !/\d{3}|[=<>]/.test(text)));
  if (!isLarge && !standsOut) {
    return false;
  }
  const words = wordCount(text);
  const isSentence =
    text.endsWith(';') ||
    (words > 5 && leadsOn(text.toLowerCase()) && !isLarge) ||
    text.endsWith(',') ||
    (endsInStop(text) && !text.endsWith('?') && !(isNumbered && words < 12));
  return (
    words <= (isLarge ? 25 : 16) &&
    A_WORD.test(text) &&
    !isSentence &&
    (isLarge || !startsInLowerCase(text)) &&
    !startsWithBullet(text) &&
    !isContentsEntry(text) &&
    !isCaption(text)
  );
}

/** The higher, the more a heading stands out. */
export function prominenceOf([{ text, words, face }]: Line[]): number {
  const depth = SECTION_NUMBER.exec(text)?.[1].split('.').length ?? 1;
  const size = Math.round(most(words, word => word.size));
  const weight = (isCapitals(text) ? 2 : 0) + (face.isBold ? 1 : 0);
  return 100 * size - 10 * depth + weight;
}

export interface RankedHeading {
  mark: PrintMark;
  prominence: number;
}

/** A style that is used in one place only, as on a cover, holds no sections, unless it is the title's. */
export function setLevels(headings: RankedHeading[], textLength: number) {
  const styles = groupBy(headings, heading => heading.prominence);
  const title = most(headings, heading => heading.prominence);
  const holdsSections = (prominence: number) => {
    const uses = styles.get(prominence)!;
    const span = uses[uses.length - 1].mark.start - uses[0].mark.start;
    return span > textLength / 20 || prominence === title || styles.size <= 3;
  };
  let open: number[] = [];
  for (const { mark, prominence } of headings) {
    open = open.filter(outer => outer > prominence);
    mark.level = Math.min(DEEPEST, open.length + 1);
    if (holdsSections(prominence)) {
      open.push(prominence);
    }
  }
}

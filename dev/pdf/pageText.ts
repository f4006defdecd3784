import type { TextItem } from 'pdfjs-dist/types/src/display/api';

/** In ems. Kerning stays below it, and the narrowest word space above. */
const WORD_GAP = 0.15;

const fontSize = ({ transform }: TextItem): number =>
  Math.hypot(transform[2], transform[3]);

/** Where `next` starts, seen from the start of `item` along its line of writing. */
function offsetFrom(item: TextItem, next: TextItem) {
  const [scaleX, skewY, , , x, y] = item.transform;
  const angle = Math.atan2(skewY, scaleX);
  const dx = next.transform[4] - x;
  const dy = next.transform[5] - y;
  const right = dx * Math.cos(angle) + dy * Math.sin(angle);
  const up = dy * Math.cos(angle) - dx * Math.sin(angle);
  return item.dir === 'ttb'
    ? { along: -up, across: right }
    : { along: right, across: up };
}

const lengthOf = (item: TextItem) =>
  item.dir === 'ttb' ? item.height : item.width;

/**
 * pdf.js marks most breaks itself, but none around a nested drawing, so a
 * stamped page number or header would run into the next word.
 */
function unmarkedBreak(item: TextItem, next: TextItem): string {
  const em = Math.max(fontSize(item), fontSize(next));
  const { along, across } = offsetFrom(item, next);
  if (Math.abs(across) > em) {
    return '\n';
  }
  const gap = Math.max(along - lengthOf(item), -along - lengthOf(next));
  return gap > WORD_GAP * em ? ' ' : '';
}

/** One line for each printed line, in the order of the file. */
export function pageText(items: TextItem[]): string {
  const parts: string[] = [];
  let lastOnLine: TextItem | undefined;
  for (const item of items) {
    if (item.str.trim() !== '') {
      parts.push(lastOnLine ? unmarkedBreak(lastOnLine, item) : '');
      lastOnLine = item;
    }
    parts.push(item.str);
    if (item.hasEOL) {
      parts.push('\n');
      lastOnLine = undefined;
    }
  }
  return parts
    .join('')
    .replace(/[ \n]{2,}/g, blank => (blank.includes('\n') ? '\n' : ' '))
    .trim();
}

import type { PdfField } from '../../types/pdf';
import { cleanRun, faceOf, sliceWord } from './characters';
import { asPrinted } from './direction';
import { isNear, median, middleOf, sharedWidth } from './geometry';
import { uprightBox } from './turning';
import type { Box, Word } from './types';

const USUAL_SIZE = 11;
const BLANK_TO_FILL = /[_.…]{3,}/;

const isBeside = (word: Word, box: Box) =>
  word.baseline > box.top + 0.2 * word.size &&
  word.baseline < box.bottom + 0.4 * word.size;

function withoutBlank(word: Word, boxes: Box[]): Word[] {
  const blank = BLANK_TO_FILL.exec(word.text);
  return blank &&
    boxes.some(box => isBeside(word, box) && sharedWidth(word, box) > 0)
    ? [
        sliceWord(word, 0, blank.index),
        sliceWord(word, blank.index + blank[0].length, word.text.length),
      ].filter(part => part.text !== '')
    : [word];
}

function nearest(words: Word[], distance: (word: Word) => number) {
  return words.reduce<Word | undefined>(
    (best, word) => (best && distance(best) < distance(word) ? best : word),
    undefined,
  );
}

export function fieldText({ value }: PdfField): string {
  if (typeof value === 'boolean') {
    return value ? '☑' : '☐';
  }
  return cleanRun(value).replace(/ +/g, ' ').trim();
}

function valueAsWords(text: string, box: Box, words: Word[], size: number) {
  const beside = words.filter(word => isBeside(word, box));
  const inside = beside.filter(
    word => middleOf(word) > box.left && middleOf(word) < box.right,
  );
  const isPrintedToo = inside.map(word => word.text).join(' ') === text;
  if (isPrintedToo || text === '') {
    return [];
  }
  const ownBaseline = Math.min(
    (box.top + box.bottom) / 2 + 0.3 * size,
    box.top + 1.5 * size,
  );

  const label = nearest(
    beside.filter(
      word =>
        !inside.includes(word) &&
        (isNear(word.baseline, ownBaseline, size) ||
          sharedWidth(word, box) > -8 * size),
    ),
    word => 4 * Math.abs(word.baseline - ownBaseline) - sharedWidth(word, box),
  );
  const above = nearest(
    words.filter(word => word.baseline < ownBaseline && word.left < box.right),
    word => ownBaseline - word.baseline + Math.max(0, box.left - word.right),
  );
  const isFollowed = beside.some(word => isNear(word.left, box.right, size));
  const left = box.left + 0.3 * size;
  const right = Math.max(left, box.right - 0.3 * size);
  return {
    text,
    left,
    right: isFollowed
      ? right
      : Math.min(right, left + (text.length * size) / 2),
    baseline: label?.baseline ?? ownBaseline,
    size: label?.size ?? size,
    face: faceOf(''),
    order:
      ((label ?? above)?.order ?? -1) +
      (label && label.left > box.left ? -0.5 : 0.5),
    isSpaced: true,
    isStruck: false,
  };
}

/** Puts a form's values where they are seen, in place of the blanks that they fill. */
export function withFields(
  printed: Word[],
  fields: PdfField[],
  angle: number,
): Word[] {
  if (fields.length === 0) {
    return printed;
  }
  const boxes = fields.map(field => uprightBox(field, angle));
  const words = printed.flatMap(word => withoutBlank(word, boxes));
  const size = median(words.map(word => word.size)) ?? USUAL_SIZE;
  const values = fields.flatMap((field, index) =>
    valueAsWords(asPrinted(fieldText(field)), boxes[index], words, size),
  );
  return [...words, ...values]
    .sort((a, b) => a.order - b.order)
    .map((word, order) => ({ ...word, order }));
}

import { RIGHT_TO_LEFT } from '../../document/layout/direction';
import type { PdfBox, PdfField, PdfPage, PdfRun } from '../../types/pdf';

/** Letters in one font between two spaces, as a range of the page's text. */
interface Word {
  start: number;
  end: number;
  box?: PdfBox;
  firstLetter?: PdfBox;
  size?: number;
  font?: string;
}

/** What PageContent.swift gives. PDFKit knows boxes, but no baselines or angles. */
export interface PdfKitPage {
  width: number;
  height: number;
  text: string;
  words: Word[];
  fields: { box: PdfBox; text?: string; isTicked?: boolean }[];
  strikeOuts: PdfBox[];
}

type PlacedWord = Word & { box: PdfBox };

/** With fewer words placed, the boxes would mislead the layout. */
const LEAST_PLACED = 0.9;
/** In common fonts: the height of a word's box in ems, and its share below the baseline. */
const BOX_EMS = 1.15;
const BELOW_BASELINE = 0.2;

/** By where the word lies from its first letter. A single letter does not tell. */
function angleOf(
  { start, end, box, firstLetter = box }: PlacedWord,
  text: string,
) {
  const sense = RIGHT_TO_LEFT.test(text.slice(start, end)) ? -1 : 1;
  const wider = box.width - firstLetter.width;
  const taller = box.height - firstLetter.height;
  if (wider > box.width / 5) {
    return sense * (box.x + wider / 2 - firstLetter.x) >= 0 ? 0 : 180;
  }
  if (taller > box.height / 5) {
    return sense * (box.y + taller / 2 - firstLetter.y) >= 0 ? 90 : 270;
  }
  return undefined;
}

/** Each word takes the angle of the longest word of its line, or else that of a line nearby. */
function anglesOf(words: PlacedWord[], text: string): number[] {
  const lines: PlacedWord[][] = [];
  words.forEach((word, index) => {
    const before = words[index - 1];
    if (!before || /[\n\r]/.test(text.slice(before.end, word.start))) {
      lines.push([]);
    }
    lines[lines.length - 1].push(word);
  });
  const longer = (a: PlacedWord, b: PlacedWord) =>
    b.end - b.start > a.end - a.start ? b : a;
  const known = lines.map(line => angleOf(line.reduce(longer), text));
  let angle = known.find(found => found !== undefined) ?? 0;
  return lines.flatMap((line, index) => {
    angle = known[index] ?? angle;
    return line.map(() => angle);
  });
}

function runOf(
  { box, size = 0, font }: PlacedWord,
  text: string,
  angle: number,
): PdfRun {
  const isLevel = angle % 180 === 0;
  const width = isLevel ? box.width : box.height;
  const height = isLevel ? box.height : box.width;
  const cos = Math.round(Math.cos((angle * Math.PI) / 180));
  const sin = Math.round(Math.sin((angle * Math.PI) / 180));
  const drop = height * (0.5 - BELOW_BASELINE);
  // PDFKit puts a system font in place of an embedded one, not always at the printed size.
  const fitsBox = size > height / 3 && size < height * 1.5;
  return {
    text,
    x: box.x + (box.width - cos * width) / 2 - sin * drop,
    y: box.y + (box.height - sin * width) / 2 + cos * drop,
    width,
    size: fitsBox ? size : height / BOX_EMS,
    angle,
    font,
  };
}

/** A word without a box joins the run before it, so that none is lost. */
function runsOf(words: PlacedWord[], text: string): PdfRun[] {
  const angles = anglesOf(words, text);
  return words.flatMap((word, index) => {
    const letters = text.slice(index && word.start, words[index + 1]?.start);
    const run = runOf(word, letters.trim().replace(/\s+/g, ' '), angles[index]);
    // A space lies outside the word's box. A line's end is only PDFKit's guess, and is left out.
    return /[^\S\n\r]$/.test(letters)
      ? [run, { ...run, text: ' ', width: 0 }]
      : run;
  });
}

export function fromPdfKit(page: PdfKitPage): PdfPage {
  const { width, height, text, words, strikeOuts } = page;
  const fields = page.fields.flatMap<PdfField>(field => {
    const value = field.text || field.isTicked;
    return value === undefined ? [] : { ...field.box, value };
  });
  const placed = words.filter((word): word is PlacedWord => !!word.box);
  if (placed.length < words.length * LEAST_PLACED) {
    return [text, ...page.fields.flatMap(field => field.text || [])].join(
      '\n\n',
    );
  }
  return { width, height, runs: runsOf(placed, text), fields, strikeOuts };
}

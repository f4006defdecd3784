import fc from 'fast-check';
import { StandardFontEmbedder } from 'pdf-lib';
import { createLayout } from '../../src/document/layout/createLayout';
import { sentencesIn } from '../../src/document/sentences';
import { wholeOf } from './sourceTexts';

export const BOLD = { font: 'Helvetica-Bold' };
export const TYPED = { font: 'Courier' };

const widths = new Map();

/** In ems. A glyph that the standard fonts lack counts as half of one. */
function glyphWidth(glyph, font) {
  if (!widths.has(font + glyph)) {
    try {
      const metrics = StandardFontEmbedder.for(font);
      widths.set(font + glyph, metrics.widthOfTextAtSize(glyph, 1));
    } catch {
      widths.set(font + glyph, 0.5);
    }
  }
  return widths.get(font + glyph);
}

export function run(
  text,
  x,
  y,
  { size = 10, font = 'Helvetica', angle = 0 } = {},
) {
  const ems = [...text].reduce(
    (sum, glyph) => sum + glyphWidth(glyph, font),
    0,
  );
  return { text, x, y, width: ems * size, size, font, angle };
}

/** Runs that touch. A part is text, or text with a style that may have a `rise` or a `gap` before it. */
export function line(parts, x, y, style) {
  let pen = x;
  return parts.map(part => {
    const [text, own] = [part].flat();
    const next = run(text, pen + (own?.gap ?? 0), y - (own?.rise ?? 0), {
      ...style,
      ...own,
    });
    pen = next.x + next.width;
    return next;
  });
}

/** A run for each line of a text that wraps at `width`. */
export function paragraph(
  text,
  x,
  y,
  { width = 440, leading = 1.3, ...style } = {},
) {
  const lines = [];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && run(longer, 0, 0, style).width <= width) {
      lines[lines.length - 1] = longer;
    } else {
      lines.push(word);
    }
  }
  const pitch = leading * (style.size ?? 10);
  return lines.map((words, at) => run(words, x, y + at * pitch, style));
}

export const page = (runs, more) => ({
  width: 612,
  height: 792,
  runs: runs.flat(Infinity),
  ...more,
});

const cutInto = pattern => printed => ({
  ...printed,
  runs: printed.runs.flatMap(whole => {
    const radians = (whole.angle * Math.PI) / 180;
    return line(whole.text.match(pattern) ?? [], 0, 0, whole)
      .filter(part => part.text !== ' ')
      .map(part => ({
        ...part,
        x: whole.x + part.x * Math.cos(radians),
        y: whole.y + part.x * Math.sin(radians),
      }));
  }),
});

/** The ways in which engines cut up a page. Glyphs come without their spaces. */
export const GRAINS = {
  lines: printed => printed,
  words: cutInto(/\S+ ?| /g),
  glyphs: cutInto(/./gu),
};

export function layOut(pages) {
  const layout = createLayout();
  pages.forEach(layout.addPage);
  return layout.finish();
}

/** Each block on one line, with its marks written as ⟦role:text⟧. A table keeps its rows. */
export function blocksOf({ text, printMarks }) {
  const tags = (printMarks ?? []).flatMap(
    ({ role, level = '', start, end }) => [
      [start, `⟦${role}${level}:`],
      [end, '⟧'],
    ],
  );
  return tags
    .sort((a, b) => a[0] - b[0])
    .reduceRight(
      (all, [at, tag]) => all.slice(0, at) + tag + all.slice(at),
      text,
    )
    .split('\n\n')
    .filter(Boolean)
    .map(block =>
      /^⟦(table|code)/.test(block) ? block : block.replaceAll('\n', ' '),
    );
}

/** The blocks of some pages, which must be the same in every grain. */
export function read(...pages) {
  const [first, ...others] = Object.values(GRAINS).map(grain =>
    blocksOf(layOut(pages.map(grain))),
  );
  others.forEach(blocks => expect(blocks).toEqual(first));
  return first;
}

export const tableOf = rows =>
  `⟦table:${rows.map(row => row.join('\t')).join('\n')}⟧`;

export function sentencesOf(pages, grain) {
  const source = layOut(pages.map(GRAINS[grain]));
  return sentencesIn(source, wholeOf(source)).map(({ text }) => text);
}

const SENTENCES = [
  'The ferry left the north quay before dawn and reached the island by noon.',
  'Nobody on board had been told that the old landing stage was not in use.',
  'Fares were collected in cash by the purser, who kept them in a tin under the chart table.',
  'In March the Harbour Board asked Captain Okafor to report on the cost of a second vessel.',
  'He found that 12 of the 40 crossings had been cancelled because of fog.',
  'The islanders wrote twice to say that the winter timetable left them without fresh bread.',
  'A new engine would cost more than the company had earned in the last three years.',
  'No decision was taken, and the matter was left for the autumn meeting.',
  'Crews work a week of early shifts followed by a week of late ones.',
  'The slipway is covered at high water and cannot be used for about four hours.',
  'Sheep are carried on the open deck only when the sea is calm.',
];

export const sentencesFrom = (first, count) =>
  Array.from(
    { length: count },
    (_, at) => SENTENCES[(first + at) % SENTENCES.length],
  );

export const prose = (first, count) => sentencesFrom(first, count).join(' ');

export const between = (min, max) => fc.integer({ min, max });
export const anyGrain = fc.constantFrom(...Object.keys(GRAINS));
export const anyStyle = fc.record({
  size: between(9, 13),
  font: fc.constantFrom('Helvetica', 'Times-Roman', 'Courier'),
  leading: fc.constantFrom(1.15, 1.3, 1.5, 2),
});

import fc from 'fast-check';

export const SEEDED = { seed: 7, numRuns: 200 };

const PIECES = [
  ...['lamp', 'The', 'TERMS', 'a', '5', '1.5', '10²', 'İ', 'ß', 'ﬁ', 'café'],
  ...['e\u0301', '灯光', '。', '항구', 'שלום', '🌊', '\u00AD', '\u200B', '１'],
  ...[' ', ' ', ' ', '    ', '\n', '\n\n', '-\n', '\t', '. ', ', ', '...', '…'],
  ...['-', '—', '’', '"', '*', '**', '_', '`', '```', '[', ']', '](x.md)'],
  ...['# ', '> ', '- ', '1. ', '|', '\\', '<b>', '&amp;', '%', '$', '(', '~~'],
  ...['===', '---', '<a@b.c>', ':', '!'],
];

/** Well-formed text that is dense in what typography and Markdown make hard. */
export const awkwardText = (maxLength = 40) =>
  fc
    .array(fc.constantFrom(...PIECES), { maxLength, size: 'max' })
    .map(pieces => pieces.join(''));

export const splitsPair = (text, offset) =>
  text.codePointAt(offset - 1) > 0xffff;

/** A range of the text that splits no character. */
export const rangeIn = text =>
  fc.tuple(fc.nat(text.length), fc.nat(text.length)).map(offsets => {
    const [start, end] = offsets
      .map(offset => (splitsPair(text, offset) ? offset - 1 : offset))
      .sort((a, b) => a - b);
    return { start, end };
  });

export const textWithRange = maxLength =>
  awkwardText(maxLength).chain(text =>
    fc.tuple(fc.constant(text), rangeIn(text)),
  );

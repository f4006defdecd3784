import fc from 'fast-check';
import { markdownFile, markedPdf, pdfText, textFile } from './sourceTexts';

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

const STRUCTURES = [
  ...[
    'The keeper lit the lamp on the north quay before the ferry ',
    'It held. ',
  ],
  ...[
    'came in, and the gulls on the old sea wall did not\n',
    'Dr. Hale left.\n',
  ],
  ...[
    '\n\n',
    '\n\n',
    '\n',
    '\f\n',
    'inspec-\ntion ',
    'Table 2: Costs\n\n',
    '12\n',
  ],
  ...[
    '\n```\n',
    '\n<!--\n',
    '-->\n',
    '%%',
    '| a | | b |\n',
    '|-|-|-|\n',
    'a\t\tb\n',
  ],
  ...[
    'pier   14   52\n',
    '  - [x] oil\n',
    '\n[^1]: A note ',
    '[^1]',
    '^[a b]',
    '¹ A ',
  ],
  ...[
    '~~old~~ ',
    '<del>',
    '</del>',
    '<br>',
    '<tr><td>',
    '</td><td>',
    '<sup>2</sup>',
  ],
  ...[
    '[[a|b]]',
    '![map](x.png)',
    '[!note] ',
    '\nAnn: ',
    '\n[00:01:02] ',
    '\nBo  0:03\n',
  ],
  ...[
    '\n00:01.000 --> 00:04.000\n',
    '<v Ann>',
    '.......... 7\n',
    '&#x1F30A;',
    '  \n',
  ],
  `![map](data:image/png;base64,${'Qk0+'.repeat(700)})`,
];

/** Some stretches repeat, so that paragraphs, lines and tables outgrow a window. */
const longText = fc
  .array(
    fc.tuple(
      fc.array(fc.constantFrom(...PIECES, ...STRUCTURES), { maxLength: 10 }),
      fc.constantFrom(1, 1, 1, 1, 1, 2, 6, 40, 400),
    ),
    { maxLength: 12, size: 'max' },
  )
  .map(stretches =>
    stretches
      .map(([pieces, times]) => pieces.join('').repeat(times))
      .map(text => Array.from(text).slice(0, 9000).join(''))
      .join(''),
  );

const ROLES = [
  'heading1',
  'table',
  'code',
  'footnote',
  'aside',
  'struck',
  'noteMark',
];
const markedPage = fc
  .array(
    fc.tuple(
      fc.constantFrom('', '', '', '', '', ...ROLES),
      fc.oneof(awkwardText(8), fc.constantFrom(...STRUCTURES.slice(0, 11))),
    ),
  )
  .map(blocks =>
    blocks
      .map(([role, text]) =>
        role && text.trim() ? `⟦${role}:${text.trim()}⟧` : text,
      )
      .join('\n\n'),
  );

/** A source of any kind, dense in all that gives a text its structure. */
export const awkwardSource = fc.oneof(
  longText.map(textFile),
  longText.map(markdownFile),
  longText.map(markdownFile),
  fc
    .array(fc.oneof(longText, awkwardText()), { maxLength: 3 })
    .map(pages => pdfText(pages)),
  fc.array(markedPage, { maxLength: 4 }).map(markedPdf),
);

import fc from 'fast-check';
import { evidenceSheet } from '../../src/evidence/markdown/evidenceSheet';
import { runMarkdown } from '../../src/evidence/markdown/runMarkdown';
import { awkwardText, SEEDED } from '../support/awkwardText';
import { aClip } from '../support/clips';
import { parseMarkdown } from '../support/parseMarkdown';

const LATE_EVENING = new Date(2027, 0, 7, 23, 30);

const MARKED_UP = [
  '# Title #',
  '> said\n> again',
  '*one* **two** _three_ `four` ~~five~~',
  '* item\n- item\n+ item\n1. item\n2) item',
  '[link](https://example.org) ![image](x.png) <https://example.org>',
  '[ref]: https://example.org\n[ref]',
  '<b>bold</b> <script>x</script> <!-- c --> &amp; &#35;',
  'Title\n===\nrule\n---\n***',
  '```\ncode\n```\n~~~',
  '    indented\n\n\ttabbed',
  'C:\\dir\\*.md ends in \\\nnext',
];
const anyUserText = awkwardText(12).filter(text => /[a-z]/.test(text));
const userTexts = { ...SEEDED, examples: MARKED_UP.map(text => [text]) };

const unspaced = text => text.replace(/[\s\u200B]/g, '');
const contentOf = blocks => unspaced(blocks.map(([, text]) => text).join(''));

describe('the evidence sheet', () => {
  test('groups entries by topic, with those that have none last', () => {
    const clips = [
      aClip({ quote: 'two\n\nlines' }),
      aClip({
        topic: 'Methods',
        page: 4,
        start: 5120,
        end: 5124,
        note: 'Why?',
      }),
      aClip({ topic: 'Costs', status: 'verified' }),
      aClip({ topic: 'Methods', quote: 'shield', status: 'changed' }),
    ];
    expect(evidenceSheet(clips, LATE_EVENING).split('\n\n')).toEqual([
      '# Evidence sheet',
      'Exported 2027-01-07',
      '## Costs',
      '> lamp',
      '— Harbor report, chars 4–8, hash 0123456789ab',
      'Status: Verified',
      '## Methods',
      '> lamp',
      '— Harbor report, p. 4, chars 5120–5124, hash 0123456789ab',
      'Note: Why?',
      'Status: Unchecked',
      '> shield',
      '— Harbor report, chars 4–8, hash 0123456789ab',
      'Status: Changed',
      '## No topic',
      '> two\n>\n> lines',
      '— Harbor report, chars 4–8, hash 0123456789ab',
      'Status: Unchecked\n',
    ]);
  });

  test.each([
    'It cost $5 (or 10%) in C# [3], R&D said: p<0.05 & a > b!',
    '-5 is 2 * 3 - 11, see snake_case in C:\\dir',
    '#1 of 3.5 + 2',
  ])('leaves %j as it is', quote => {
    expect(evidenceSheet([aClip({ quote })], LATE_EVENING)).toContain(
      `\n> ${quote}\n`,
    );
  });

  test('keeps the line breaks of quotes and notes', () => {
    const clip = aClip({ quote: 'a\n# b\n\nc', note: 'd\r\n- e' });
    expect(parseMarkdown(evidenceSheet([clip], LATE_EVENING))).toEqual(
      expect.arrayContaining([
        ['block_quote', 'a\n# b\n\nc'],
        ['paragraph', 'Note: d\n- e'],
      ]),
    );
  });

  test("reads back with the user's text as text", () => {
    fc.assert(
      fc.property(anyUserText, text => {
        const clip = aClip({
          quote: text,
          topic: text,
          note: text,
          documentTitle: text,
        });
        const sheet = evidenceSheet([clip], LATE_EVENING);
        const [, , topic, quote, ...rest] = parseMarkdown(sheet);
        expect([topic, quote].map(block => block.map(unspaced))).toEqual([
          ['heading', unspaced(text)],
          ['block_quote', unspaced(text)],
        ]);
        expect(rest.filter(([type]) => type !== 'paragraph')).toEqual([]);
        expect(contentOf(rest)).toBe(
          unspaced(
            `— ${text}, chars 4–8, hash 0123456789ab Note: ${text} Status: Unchecked`,
          ),
        );
      }),
      userTexts,
    );
  });
});

describe("a result's export", () => {
  const cited = (text, before, excerpt, after, page = null) => ({
    text,
    citations: [{ start: 5120, end: 5188, page, before, excerpt, after }],
    supported: true,
    doubt: null,
  });
  const doubted = text => ({
    text,
    citations: [],
    supported: false,
    doubt: 'noQuote',
  });
  const aRun = (indexes, items, fields) => ({
    kind: 'summary',
    question: null,
    status: 'done',
    contextChunkIndexes: indexes,
    contextRanges: indexes.map(i => ({ start: i, end: i + 1, page: null })),
    chunkCount: 41,
    textLength: 43_000,
    items,
    ...fields,
  });

  test('has the coverage of all its runs, each quote in its sentence, and unverified claims last', () => {
    const runs = [
      aRun(
        [0, 9],
        [
          cited('Fewer birds fell.', 'So ', 'falls dropped\nby 68%', '.', 4),
          doubted('Crime rose.'),
        ],
      ),
      aRun([4, 9], [cited('Power use fell.', '', 'It used less', ' power.')]),
      aRun([20], [], { status: 'failed' }),
    ];
    expect(runMarkdown('Harbor report', runs).split('\n\n')).toEqual([
      '# Summary: Harbor report',
      'Read 3 of 41 passages',
      'Fewer birds fell.',
      '> So **falls dropped by 68%**.\n>\n> — Quote found, p. 4 · chars 5,120–5,188',
      'Power use fell.',
      '> **It used less** power.\n>\n> — Quote found, chars 5,120–5,188',
      '**unverified claim:** Crime rose. (Its quote was not found in the passages read.)\n',
    ]);
  });

  test.each([
    [aRun([1], [], { kind: 'actionItems' }), 'not found in the passages read'],
    [aRun([], [], { kind: 'answer' }), 'No passage matches any word'],
    [aRun([1], [doubted('Crime rose.')]), 'None of these claims is backed'],
  ])('says when it has nothing to cite (%#)', (run, sentence) => {
    expect(runMarkdown('Harbor report', [run])).toContain(sentence);
  });

  test('marks a quote that ends in a sign inside unspaced text', () => {
    const run = aRun([0], [cited('减少', '鸟类', '减少了68%', '左右。')]);
    const [, quote] = parseMarkdown(runMarkdown('报告', [run])).at(-1);
    expect(quote).toContain('⟦strong:减少了68%⟧');
  });

  test("reads back with the document's and the model's text as text", () => {
    fc.assert(
      fc.property(anyUserText, text => {
        // The later marks of a wrapped block quote are not shown.
        const quoted = text.replace(/\n\s*>/g, ' >');
        const items = [cited(text, `${quoted} x `, quoted, ` x ${quoted}`)];
        const run = aRun([0], items, { kind: 'answer', question: text });
        const blocks = parseMarkdown(runMarkdown(text, [run]));
        expect(blocks.map(block => block.map(unspaced))).toEqual(
          [
            ['heading', `Answer: ${text}`],
            ['paragraph', `Question: ${text}`],
            ['paragraph', 'Read 1 of 41 passages'],
            ['paragraph', text],
            [
              'block_quote',
              `${text} x ⟦strong:${text}⟧ x ${text} — Quote found, chars 5,120–5,188`,
            ],
          ].map(block => block.map(unspaced)),
        );
      }),
      userTexts,
    );
  });
});

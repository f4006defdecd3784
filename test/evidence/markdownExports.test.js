import fc from 'fast-check';
import { evidenceSheet } from '../../src/evidence/markdown/evidenceSheet';
import { runMarkdown } from '../../src/evidence/markdown/runMarkdown';
import { awkwardText, SEEDED } from '../support/awkwardText';
import { aClip } from '../support/clips';
import { parseMarkdown } from '../support/parseMarkdown';
import {
  aResult,
  citedClaim,
  quoteIn,
  unverifiedClaim,
} from '../support/results';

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
    'About ~5 km, or ~3 miles, at p<0.01* and p<0.001**',
    'See [3]: the `odd one, where a <b',
  ])('leaves %j as it is', quote => {
    expect(evidenceSheet([aClip({ quote })], LATE_EVENING)).toContain(
      `\n> ${quote}\n`,
    );
  });

  test.each([
    ['It cost $5, not $7', '> It cost \\$5, not \\$7'],
    ['It cost $5,\nnot $7', '> It cost \\$5,\n> not \\$7'],
    ['It cost $5.\n\nNot $7', '> It cost $5.\n>\n> Not $7'],
  ])('keeps the dollar signs of %j from making a formula', (quote, lines) => {
    expect(evidenceSheet([aClip({ quote })], LATE_EVENING)).toContain(lines);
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

describe("a result's brief", () => {
  const REPORT = { title: 'Harbor report', textHash: aResult().sourceHash };
  const BIRDS = citedClaim(
    'Fewer birds fell.',
    quoteIn('So |falls dropped by 68%|.', 4),
  );

  test('has the claims with their marks, the numbered quotes, and how much was read', () => {
    const items = [
      BIRDS,
      unverifiedClaim('Crime rose.'),
      { ...citedClaim('Left out.', quoteIn('|Not this|.')), leftOut: true },
      citedClaim(
        'Power and bills fell.',
        quoteIn('|It used less| power.'),
        quoteIn('|Bills fell|.'),
      ),
      {
        ...citedClaim('No one objected.', quoteIn('|No one objected|.')),
        wording: 'document',
      },
    ];
    expect(runMarkdown(REPORT, aResult({ items })).split('\n')).toEqual([
      '# Summary: Harbor report',
      '',
      'Fewer birds fell. [1]',
      '',
      '- Power and bills fell. [2] [3]',
      "- In the document's words: “No one objected.” [4]",
      '- unverified claim: Crime rose.',
      '',
      '## Quotes found',
      '',
      '[1] “So **falls dropped by 68%**.” (p. 4 · chars 5,120–5,140)',
      '',
      '[2] “**It used less** power.” (chars 5,120–5,132)',
      '',
      '[3] “Bills fell.” (chars 5,120–5,130)',
      '',
      '[4] “No one objected” (chars 5,120–5,135)',
      '',
      'Read 2 of 41 passages · 5%.',
      '',
    ]);
  });

  test.each([
    ['Stopped early', { ending: 'stopped' }],
    ['Unfinished', { status: 'failed' }],
    ['Earlier version', { sourceHash: 'another' }],
    ['There may be more', { kind: 'keyPoints', ending: 'capped' }],
    ['The reply was cut off', { ending: 'cutOff' }],
    [
      'Wording not checked: Fewer',
      { items: [{ ...BIRDS, wording: 'unchecked' }] },
    ],
    [
      '- Fall — Fewer birds fell. [1]',
      { kind: 'glossary', items: [{ ...BIRDS, term: 'Fall' }] },
    ],
    ['not found in the passages read', { kind: 'actionItems', items: [] }],
    [
      'No passage matches any word',
      { kind: 'answer', items: [], contextRanges: [] },
    ],
    [
      'None of these claims is backed',
      { items: [unverifiedClaim('Crime rose.')] },
    ],
  ])('says "%s" where that applies', (label, fields) => {
    expect(runMarkdown(REPORT, aResult({ items: [BIRDS] }))).not.toContain(
      label,
    );
    expect(
      runMarkdown(REPORT, aResult({ items: [BIRDS], ...fields })),
    ).toContain(label);
  });

  test('escapes two dollar signs that lie on either side of the bold marks', () => {
    const items = [
      citedClaim('A lamp cost $420.', quoteIn('Not $90: |each cost $420|.')),
    ];
    const brief = runMarkdown(REPORT, aResult({ items }));
    expect(brief).toContain('A lamp cost $420. [1]');
    expect(brief).toContain('“Not \\$90: **each cost \\$420**.”');
  });

  test('marks a quote that ends in a sign inside unspaced text', () => {
    const items = [citedClaim('减少', quoteIn('鸟类|减少了68%|左右。'))];
    const [, quote] = parseMarkdown(runMarkdown(REPORT, aResult({ items }))).at(
      -2,
    );
    expect(quote).toContain('⟦strong:减少了68%⟧');
  });

  test("reads back with the document's and the model's text as text", () => {
    fc.assert(
      fc.property(anyUserText, anyUserText, (text, other) => {
        const quote = {
          ...quoteIn('|x|'),
          before: `${other} x `,
          words: text,
          after: ` x ${other}`,
        };
        const items = [
          citedClaim(text, quote),
          unverifiedClaim(other),
          citedClaim(other, quote),
        ];
        const brief = runMarkdown(
          { ...REPORT, title: text },
          aResult({ items, question: text }),
        );
        const quoted = `“${other} x ⟦strong:${text}⟧ x ${other}” (chars 5,120–5,121)`;
        expect(parseMarkdown(brief).map(block => block.map(unspaced))).toEqual(
          [
            ['heading', `Summary: ${text}`],
            ['paragraph', `Question: ${text}`],
            ['paragraph', `${text} [1]`],
            ['list', `⟦item:${other} [2]⟧⟦item:unverified claim: ${other}⟧`],
            ['heading', 'Quotes found'],
            ['paragraph', `[1] ${quoted}`],
            ['paragraph', `[2] ${quoted}`],
            ['paragraph', 'Read 2 of 41 passages · 5%.'],
          ].map(block => block.map(unspaced)),
        );
      }),
      { ...SEEDED, examples: MARKED_UP.map(text => [text, text]) },
    );
  });
});

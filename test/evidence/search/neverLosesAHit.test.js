import fc from 'fast-check';
import { flowsIn } from '../../../src/document/flows';
import { sourceRangeOf } from '../../../src/document/reading';
import { overlaps } from '../../../src/document/ranges';
import { findAll } from '../../../src/evidence/search/findAll';
import { parseQuery } from '../../../src/evidence/search/query';
import { createSieve } from '../../../src/evidence/search/sieve';
import {
  buildFilter,
  filterTest,
} from '../../../src/evidence/search/textFilter';
import { awkwardText, SEEDED } from '../../support/awkwardText';
import {
  markdownFile,
  markedPdf,
  pdfText,
  textFile,
  wholeOf,
} from '../../support/sourceTexts';
import { prose } from '../selection/documents';

const PRINTED = [
  ...[
    'tide',
    ' ',
    'wall',
    ' came in',
    'oﬃce',
    'Œuvre',
    'ǆ',
    'ÉTÉ',
    'CO₂',
    'ｶﾞ',
  ],
  ...[
    '한'.normalize('NFD'),
    'كِتَاب',
    'ﻻ',
    '۴',
    'ไฟ',
    'ো',
    'река',
    '\u200C',
    '\f',
  ],
];
const HIDDEN = [
  ...['[a link](far/away.md)', '[[note|its name]]', '<!-- no -->', '~~old~~'],
  ...['&eacute;', '&#116;', '&quot;', '[^n]', '![map](m.png)', '<sup>2</sup>'],
  ...['%% no %%', '\n(a) ', '\n[00:01:02] ', '\n[ref]: far.md\n', '<br>'],
];
const MARKED = [
  ...['\n\n⟦aside:Page 3⟧\n\n', '-\n\n⟦footnote:¹ A note.⟧\n\n'],
  ...['⟦noteMark:²⟧', '⟦noteMark:b⟧', '⟦struck:old⟧'],
];

const textWith = pieces =>
  fc
    .array(fc.oneof(awkwardText(2), fc.constantFrom(...PRINTED, ...pieces)), {
      maxLength: 30,
      size: 'max',
    })
    .map(parts => parts.join(''));
const pagesWith = pieces =>
  fc.array(textWith(pieces), { minLength: 1, maxLength: 3 });

const SOURCES = {
  text: textWith(HIDDEN).map(textFile),
  Markdown: textWith(HIDDEN).map(markdownFile),
  'a PDF': pagesWith(MARKED).map(markedPdf),
  'a PDF without marks': pagesWith([]).map(pages => pdfText(pages)),
};

const RETYPINGS = [
  text => text,
  text => text.toUpperCase(),
  text => text.normalize('NFKD').replace(/[\u0300-\u036F]/g, ''),
  text => text.replaceAll('-', ' '),
  text => text.replace(/[-\s]/g, ''),
];
const pick = fc.tuple(
  fc.nat(),
  fc.nat(1000),
  fc.integer({ min: 1, max: 16 }),
  fc.constantFrom(...RETYPINGS),
);

test.each(Object.keys(SOURCES))(
  'neither the sieve nor the filter loses a hit that reading all of %s finds',
  async kind => {
    let compared = 0;
    const picks = fc.array(pick, { minLength: 8 });
    await fc.assert(
      fc.asyncProperty(SOURCES[kind], picks, async (source, picked) => {
        const flows = flowsIn(source, wholeOf(source), { withAsides: true });
        const filter = await buildFilter(source);
        for (const [which, at, length, retype] of picked) {
          const shown = [...flows[which % 2 && which % flows.length].text];
          const from = at % (shown.length || 1);
          const typed = retype(shown.slice(from, from + length).join(''));
          // The stars of a rule across the page are drawn, and not stored.
          if (/^[*\s]*$/.test(typed)) {
            continue;
          }
          const hits = flows.flatMap(flow =>
            parseQuery(typed)
              .findIn(flow.text)
              .map(hit => sourceRangeOf(flow, hit)),
          );
          const found = await findAll(source, typed);
          compared += hits.length;
          expect({
            typed,
            lost: hits.filter(hit => !found.some(f => overlaps(f, hit))),
            passes: hits.length === 0 || filterTest(typed)(filter),
          }).toEqual({ typed, lost: [], passes: true });
        }
      }),
      { ...SEEDED, numRuns: 40 },
    );
    expect(compared).toBeGreaterThan(200);
  },
);

test('both rule out a long text that lacks the words', async () => {
  const source = textFile(prose(50_000));
  const filter = await buildFilter(source);
  for (const typed of ['zebra', 'the otter', '斑马', 'ferryman']) {
    expect(createSieve(typed)(source, wholeOf(source))).toEqual([]);
    expect(filterTest(typed)(filter)).toBe(false);
  }
});

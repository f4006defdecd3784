import fc from 'fast-check';
import { documentWording } from '../../src/evidence/clips/documentWording';
import { findOccurrences } from '../../src/evidence/clips/occurrences';
import { awkwardText, SEEDED } from '../support/awkwardText';
import { pdfText, textFile } from '../support/sourceTexts';

const startsOf = (text, passage) =>
  findOccurrences(textFile(text), passage).occurrences.map(hit => hit.start);

describe('occurrences', () => {
  test('are exact and case-sensitive', () => {
    expect(startsOf('data Data data da\nta metadata', 'data')).toEqual([
      0, 10, 25,
    ]);
  });

  test('do not overlap', () => {
    expect(startsOf('aaaaaaaa', 'aaa')).toEqual([0, 3]);
    expect(startsOf('abababa', 'aba')).toEqual([0, 4]);
  });

  test('take the passage as plain, untrimmed text', () => {
    expect(startsOf('a(\\* ab a.c', '(\\*')).toEqual([1]);
    expect(startsOf('abc a.c', 'a.c')).toEqual([4]);
    expect(startsOf('other the ', 'the ')).toEqual([6]);
    expect(startsOf('anything', '')).toEqual([]);
  });

  test.each([
    [32, false],
    [33, true],
  ])('of %i matches, 32 are listed and hasMore is %j', (count, more) => {
    const found = findOccurrences(textFile('the '.repeat(count)), 'the');
    expect(found.occurrences).toHaveLength(32);
    expect(found.hasMore).toBe(more);
  });

  test("have the page they start on, up to a page's last character", () => {
    const source = pdfText(['one end', '', 'end three'], '');
    const { occurrences } = findOccurrences(source, 'end');
    expect(occurrences.map(({ start, page }) => [start, page])).toEqual([
      [4, 1],
      [7, 3],
    ]);
  });

  test('split no emoji, in the match or around it', () => {
    const waves = '🌊'.repeat(30);
    const source = textFile(`${waves} tide ${waves}`);
    const [{ before, after }] = findOccurrences(source, 'tide').occurrences;
    expect([before, after]).toEqual([
      `${'🌊'.repeat(20)} `,
      ` ${'🌊'.repeat(19)}`,
    ]);
    expect(startsOf(source.text, 'tide \uD83C')).toEqual([]);
  });
});

describe("the document's wording", () => {
  test.each([
    ['the tide came in', 'the tide\n  came in'],
    ['yearly inspection', 'yearly inspec-\ntion'],
    ['yearly inspec-\u200Btion', 'yearly inspec-\ntion'],
    ['the office', 'the ofﬁce'],
    ['it can\'t be "safe"', 'it can’t be “safe”'],
    ['灯光变暗', '灯光\n变暗'],
  ])('for %j is %j', (passage, printed) => {
    expect(documentWording(`ﬁrst,  ${printed}; last`, passage)).toBe(printed);
  });

  test.each(['The Tide', 'the tides', 'thetide', '', '   '])(
    'is not offered for %j',
    passage => {
      expect(documentWording('So the\ntide came.', passage)).toBeNull();
    },
  );

  test('is found at the far end of a long document that is full of its words', () => {
    const filler = 'The yearly inspection of the harbor went well.\n';
    const printed = 'yearly inspec-\ntion of the ofﬁce failed';
    const text = filler.repeat(40_000) + printed;
    expect(
      documentWording(text, 'yearly inspection of the office failed'),
    ).toBe(printed);
  });

  test('is found in a long CJK document when it crosses several lines', () => {
    const printed =
      '小镇用一年的时间试验较暗的路灯能否保\n护海鸟同时又不让街道变得不安全志愿者每\n晚巡查两次';
    const text = '港口的灯光在夜间变暗。\n'.repeat(50_000) + printed;
    expect(documentWording(text, printed.replaceAll('\n', ''))).toBe(printed);
  });

  test('always has an exact match itself', () => {
    fc.assert(
      fc.property(awkwardText(200), awkwardText(2), (text, passage) => {
        const wording = documentWording(text, passage);
        fc.pre(wording !== null);
        expect(startsOf(text, wording)).not.toEqual([]);
      }),
      SEEDED,
    );
  });
});

import fc from 'fast-check';
import {
  createOccurrenceFinder,
  findOccurrences,
} from '../../src/evidence/clips/occurrences';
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

  test('split no emoji', () => {
    expect(startsOf('tide 🌊', 'tide \uD83C')).toEqual([]);
  });
});

const ERASE = null;

test('whatever is typed and erased, the finder agrees with a fresh search', () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', 'a', 'b', '🌊'),
    maxLength: 200,
    size: 'max',
  });
  const keys = fc.array(
    fc.constantFrom('a', 'a', 'b', '\uD83C', '\uDF0A', ERASE),
    { minLength: 6 },
  );
  fc.assert(
    fc.property(texts, keys, (text, pressed) => {
      const source = textFile(text);
      const find = createOccurrenceFinder(source);
      let passage = '';
      for (const key of pressed) {
        passage = key === ERASE ? passage.slice(0, -1) : passage + key;
        expect(find(passage)).toEqual(findOccurrences(source, passage));
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});

import fc from 'fast-check';
import {
  createOccurrenceFinder,
  findOccurrences,
} from '../../src/evidence/clips/occurrences';
import { textFile } from '../support/sourceTexts';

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

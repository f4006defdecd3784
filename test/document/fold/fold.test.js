import fc from 'fast-check';
import { fold, LENIENT, STRICT } from '../../../src/document/fold/fold';
import { stopWordsFor, termsOf } from '../../../src/document/fold/terms';
import { awkwardText, SEEDED } from '../../support/awkwardText';

test.each([
  ['strict', STRICT],
  ['lenient', LENIENT],
])('each glyph of the %s fold maps back to what spells it', (_, strictness) => {
  fc.assert(
    fc.property(awkwardText(), text => {
      const { glyphs, key, starts, ends } = fold(text, strictness);
      expect(key).toHaveLength(glyphs.length);
      expect(starts).toHaveLength(glyphs.length);
      const misplaced = starts.filter(
        (start, i) =>
          start < starts[i - 1] ||
          !strictness.spell(text.slice(start, ends[i])).includes(glyphs[i]),
      );
      expect(misplaced).toEqual([]);
    }),
    { ...SEEDED, examples: [['ﬁne cafe\u0301 now'], ['a\u00ADb cd ﬁ']] },
  );
});

describe('terms', () => {
  test.each([
    'city cities',
    'use used uses using',
    'agree agreed agrees agreement',
    'inspect inspected inspection inspections',
    'estimate estimated estimation',
    'run runs running',
    'business businesses',
    'Gebühr Gebühren',
    'река реку реками',
    'ميناء الميناء',
  ])('%j are one', words => {
    expect(new Set(termsOf(words)).size).toBe(1);
  });

  test.each(['employer employee', 'fee feed', 'bus business', '1990 1990s'])(
    '%j are two',
    words => {
      expect(new Set(termsOf(words)).size).toBe(2);
    },
  );

  test.each([
    ['When is the war over?', ['war']],
    ['Wann war die Frist?', ['frist']],
    ['war grant', ['war', 'grant']],
    ['港口预算', ['港口', '口预', '预算']],
  ])('those of %j are %j', (text, terms) => {
    expect(termsOf(text)).toEqual(terms);
  });

  test('a longer text can lend its language to a short one', () => {
    const german = stopWordsFor('Die Fähre ist alt, und sie fährt nicht.');
    expect(termsOf('war alt', german)).toEqual(['alt']);
  });
});

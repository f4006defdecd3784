import { passageProblem } from '../../src/evidence/clips/fieldRules';
import {
  afterTapOn,
  openingPassage,
  placesToOffer,
} from '../../src/evidence/clips/passageChoice';
import { textFile } from '../support/sourceTexts';

const at = (start, end = start + 5) => ({ start, end });

test.each(['   ', '\n\n\t', '\u00A0\u200B\u3000', '\u00AD\u2060\uFEFF'])(
  'the blank passage %j is refused',
  passage => {
    expect(passageProblem(passage)).toMatch(/Spaces alone/);
    expect(passageProblem(`${passage}a`)).toBeUndefined();
  },
);

describe('the places on offer', () => {
  test('are in document order, each once, and only exact ones have an ordinal', () => {
    expect(
      placesToOffer([at(20), at(60)], [at(0), at(20, 26), at(40)]),
    ).toEqual([
      { ...at(0), ordinal: null },
      { ...at(20), ordinal: 1 },
      { ...at(40), ordinal: null },
      { ...at(60), ordinal: 2 },
    ]);
  });

  test('are 32 at most, with every exact one among them', () => {
    const alike = Array.from({ length: 32 }, (_, i) => at(i * 10));
    const places = placesToOffer([at(900)], alike);
    expect(places).toHaveLength(32);
    expect(places.at(-1).ordinal).toBe(1);
  });
});

test.each([
  ['the words pointed at', 'A tide came. The |tide| went.', 'tide'],
  [
    'no outer white space',
    'One.|\n\nThe tide went.\n\n|Two.',
    'The tide went.',
  ],
  [
    'the sentence of words too short to save',
    'One. It |is| late. Two.',
    'It is late.',
  ],
  [
    'the sentence of a 33rd occurrence',
    `${'A tide. '.repeat(32)}Last |tide| out.`,
    'Last tide out.',
  ],
  ['nothing for no words', 'One.| |Two.', null],
])('a sheet opens with %s', (_, marked, passage) => {
  const [before, words, after] = marked.split('|');
  const source = textFile(before + words + after);
  const range = openingPassage(
    source,
    at(before.length, before.length + words.length),
  );
  expect(range && source.text.slice(range.start, range.end)).toBe(passage);
});

test.each([
  ['picks one', [1], at(10, 15)],
  ['extends over those between', [3, 1], at(10, 35)],
  ['takes off the first', [0, 2, 0], at(10, 25)],
  ['takes off the last', [0, 2, 2], at(0, 15)],
  ['starts again in the middle', [0, 2, 1], at(10, 15)],
  ['lets go of the only one', [2, 2], null],
])('a tap on a sentence %s', (_, taps, expected) => {
  const sentences = [0, 10, 20, 30].map(start => at(start));
  expect(
    taps.reduce(
      (picked, i) => afterTapOn(sentences[i], picked, sentences),
      null,
    ),
  ).toEqual(expected);
});

import fc from 'fast-check';
import { isBorneOut } from '../../../src/evidence/wording/isBorneOut';
import { readCases } from './cases';

const CASES = readCases('tuning');
const bearsOut = (sentence, claim) =>
  isBorneOut(claim, [{ sentence, speaker: null }], sentence);

test.each(CASES.filter(({ mark }) => mark === '+'))(
  'keeps $claim',
  ({ isKept }) => expect(isKept()).toBe(true),
);

test.each(CASES.filter(({ mark }) => mark === '-'))(
  'refuses $claim',
  ({ isKept }) => expect(isKept()).toBe(false),
);

test.each([
  ['wrong', '-', 0, 0.05],
  ['faithful', '+', 0.8, 1],
])(
  'the share kept of %s claims that no rule was fitted to',
  (_, wanted, least, most) => {
    const cases = readCases('heldBack').filter(({ mark }) => mark === wanted);
    const share = cases.filter(({ isKept }) => isKept()).length / cases.length;
    expect(share).toBeGreaterThanOrEqual(least);
    expect(share).toBeLessThanOrEqual(most);
  },
);

test('a sentence bears out itself, but no empty claim', () => {
  for (const passage of new Set(CASES.map(each => each.passage))) {
    expect([passage, bearsOut(passage, passage)]).toEqual([passage, true]);
    expect(bearsOut(passage, ' . ')).toBe(false);
  }
  expect(isBorneOut('The tide rose.', [], '')).toBe(false);
});

test('a limiting word can be neither added nor dropped, wherever it stands', () => {
  const sentences = fc.constantFrom(...CASES.map(each => each.passage));
  const limits = fc.constantFrom('not', 'only', 'allegedly');
  fc.assert(
    fc.property(sentences, limits, fc.nat(), (sentence, limit, place) => {
      const words = sentence.split(' ');
      const limited = words.toSpliced(place % words.length, 0, limit).join(' ');
      expect(bearsOut(sentence, limited)).toBe(false);
      expect(bearsOut(limited, sentence)).toBe(false);
    }),
    { seed: 13, numRuns: 300 },
  );
});

test('a sentence with countless cuts is given up on', () => {
  const waves = 'the wave and '.repeat(90);
  expect(bearsOut(`${waves}sand, not rock.`, `${waves.slice(260)}rock.`)).toBe(
    false,
  );
});

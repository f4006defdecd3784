import fc from 'fast-check';

/** Joins numbered parts until they are at least `length` long. */
export function fill(length, part) {
  let text = '';
  for (let number = 0; text.length < length; number += 1) {
    text += part(number);
  }
  return text;
}

const WHO = ['The keeper', 'A pilot', 'The clerk', 'One diver', 'Her cousin'];
const DID = [
  'painted',
  'measured',
  'repaired',
  'visited',
  'locked',
  'moved',
  'sold',
];
const WHAT = ['the ferry', 'a beacon', 'the slipway'];

export const prose = length =>
  fill(
    length,
    n => `${WHO[n % 5]} ${DID[n % 7]} ${WHAT[n % 3]} on a wet day. `,
  );

const PIECES = [
  'Tides rise. ',
  'word ',
  'unbroken',
  '😀',
  '𠮷',
  '潮が満ちる。',
  '潮水',
  'المد يرتفع؟ ',
  'İ',
  'ofﬁce',
  'in-\n',
  '\n',
  '\n\n',
  ' ',
  '. ',
  'Harbors . . . . . 12\n',
];

/** Long runs of awkward pieces, so that chunk edges fall inside each of them. */
export const anyText = fc
  .array(
    fc.tuple(fc.constantFrom(...PIECES), fc.integer({ min: 1, max: 900 })),
    { maxLength: 12 },
  )
  .map(runs => runs.map(([piece, times]) => piece.repeat(times)).join(''));

export const SEEDED = { seed: 1200, numRuns: 100 };

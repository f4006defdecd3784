import { repeats } from '../../../src/evidence/wording/repeats';

const said = text => ({ text, supported: true });

test.each([
  [
    'Sales in the north rose sharply last year.',
    'Sales in the north fell sharply last year.',
  ],
  [
    'The fine for late filing is $5,000.',
    'The fine for late filing is $5,000,000.',
  ],
  [
    'The fine for late filing is $5.',
    'The fine for late filing is $5 million.',
  ],
  ['The store was kept at 8 °C.', 'The store was kept at -8 °C.'],
  ['Support rose by 1.5% over the year.', 'Support rose by 15% over the year.'],
  ['Support rose by 40% over the year.', 'Support rose to 40% over the year.'],
  [
    'The board did approve the new budget.',
    "The board didn't approve the new budget.",
  ],
  [
    'The firm will open the new depot in May.',
    'The firm will refuse to open the new depot in May.',
  ],
  [
    'Norway sold more salmon than Chile.',
    'Chile sold more salmon than Norway.',
  ],
  [
    'Maria signed the lease for the shop.',
    'Mario signed the lease for the shop.',
  ],
  ['Der Rat hat den Plan gebilligt.', 'Der Rat hat den Plan nicht gebilligt.'],
  [
    'Совет вчера вечером одобрил новый план.',
    'Совет вчера вечером не одобрил новый план.',
  ],
  ['到馆人数比去年增加了。', '到馆人数比去年减少了。'],
  ['这次罚款的总额为5元。', '这次罚款的总额为5万元。'],
])('%j and %j are two claims', (a, b) => {
  expect(repeats(said(a), said(b))).toBe(false);
  expect(repeats(said(b), said(a))).toBe(false);
});

test.each([
  ['The pier reopens in May.', 'the pier reopens in May'],
  [
    'The pier reopens in May.',
    'The pier reopens to the public in May after repairs.',
  ],
  ['In May, the pier also reopens.', 'The pier reopens in May.'],
  ['Lamps cut groundings by half.', 'Amber lamps cut bird groundings by half.'],
  ['The fine is $5 million.', 'The fine is $5,000,000.'],
  [
    'The study found that the lamps cut groundings by half.',
    'The lamps cut groundings by half.',
  ],
  ['Совет одобрил план.', 'Совет одобрил план.'],
])('%j repeats %j', (claim, earlier) => {
  expect(repeats(said(claim), said(earlier))).toBe(true);
});

test('a cited claim is no repeat of an unverified one', () => {
  const text = 'The pier reopens in May.';
  expect(repeats(said(text), { text, supported: false })).toBe(false);
  expect(repeats({ text, supported: false }, said(text))).toBe(true);
});

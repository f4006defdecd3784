import { compose } from '../../../src/evidence/runs/compose';
import { TASKS } from '../../../src/evidence/runs/tasks';

const cited = (text, start) => ({
  text,
  supported: true,
  doubt: null,
  citations: [{ start, end: start + 10 }],
});
const unverified = text => ({
  text,
  supported: false,
  doubt: 'noQuote',
  citations: [],
});
const shown = (claims, task = TASKS.summary, earlier = []) =>
  compose(claims, task, earlier).map(claim => claim.text);

const MIXED = [
  unverified('Guess'),
  cited('Main', 50),
  cited('Late', 90),
  cited('Early', 0),
];

test('the first cited claim leads, the rest take document order, and unverified ones come last', () => {
  expect(shown(MIXED)).toEqual(['Main', 'Early', 'Late', 'Guess']);
});

test.each(['readMore', 'outline'])('%s has no lead', name => {
  expect(shown(MIXED, TASKS[name])).toEqual(['Early', 'Main', 'Late', 'Guess']);
});

test('a summary keeps its lead and the six most important claims', () => {
  const claims = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(n =>
    cited(`Point ${n}`, 1000 - 100 * n),
  );
  expect(shown(claims)).toEqual([1, 7, 6, 5, 4, 3, 2].map(n => `Point ${n}`));
});

test.each([
  ['English', 'lamp ', 'bird ', 'quay '],
  ['Chinese', '灯光', '海鸟', '码头'],
])(
  'a summary in %s stops at 150 words and cuts no claim short',
  (_, a, b, c) => {
    const texts = [a.repeat(100), b.repeat(51), c.repeat(50)];
    const claims = texts.map((text, index) => cited(text, 100 * index));
    expect(shown(claims)).toEqual([texts[0], texts[2]]);
    expect(shown(claims, TASKS.keyPoints)).toEqual(texts);
  },
);

test.each([
  [
    'Amber lamps cut seabird groundings by 68%.',
    'Seabird groundings were cut 68% by amber lamps.',
  ],
  ['琥珀色的灯使海鸟坠落减少了。', '琥珀色的灯使海鸟坠落减少。'],
])('after %j, %j is a repeat', (first, second) => {
  expect(
    shown([cited(first, 0), cited(second, 500), unverified(second)]),
  ).toEqual([first]);
  expect(
    shown([cited(second, 500)], TASKS.readMore, [cited(first, 0)]),
  ).toEqual([]);
});

test.each([
  ['Bob will send the quarterly lamp budget to the harbor committee by May 5.'],
  ['Ann will send the quarterly lamp budget to the harbor committee by May 9.'],
  [
    'Ann will not send the quarterly lamp budget to the harbor committee by May 5.',
  ],
  ['Ann will send the quarterly bird count to the harbor committee by May 5.'],
])('%j is no repeat, as it differs in a fact', second => {
  const first =
    'Ann will send the quarterly lamp budget to the harbor committee by May 5.';
  expect(shown([cited(first, 0), cited(second, 500)])).toEqual([first, second]);
});

test('Read more may cite what the summary left unverified', () => {
  expect(
    shown([cited('Guess', 0)], TASKS.readMore, [unverified('Guess')]),
  ).toEqual(['Guess']);
});

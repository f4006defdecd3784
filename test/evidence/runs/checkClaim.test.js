import { sentencesIn } from '../../../src/document/sentences';
import { checkClaim } from '../../../src/evidence/runs/checking/checkClaim';
import { markedPdf, textFile, wholeOf } from '../../support/sourceTexts';

function check(text, quotes, claim) {
  const source = typeof text === 'string' ? textFile(text) : text;
  const sentences = sentencesIn(source, wholeOf(source));
  return checkClaim(
    source,
    { ranges: [wholeOf(source)], sentences },
    { quotes: [quotes].flat(), claim },
  );
}

const VOTE =
  'The council voted eight to one to close the pier, which was built in 1902.';

test("wording that the sentence bears out stays the model's", () => {
  const claim = 'The council voted eight to one to close the pier.';
  expect(check(VOTE, 'to close the pier', claim)).toMatchObject({
    text: claim,
    supported: true,
    wording: 'model',
    citations: [
      {
        before: 'The council voted eight to one ',
        excerpt: 'to close the pier',
      },
    ],
  });
});

test.each([
  [VOTE, 'close the pier', 'The council voted unanimously to close the pier.'],
  [VOTE, 'close the pier', 'Bananas are yellow.'],
  [
    'It is not true that the pier is safe.',
    'the pier is safe',
    'The pier is safe.',
  ],
])('under %j, %j does not carry %j', (text, quote, claim) => {
  expect(check(text, quote, claim)).toMatchObject({
    text,
    supported: true,
    wording: 'document',
  });
});

test('a claim with no quote found is unverified, however true', () => {
  expect(check(VOTE, 'shut the pier', VOTE)).toMatchObject({
    supported: false,
    citations: [],
  });
});

test('a quote from outside the given text is not found', () => {
  const given = { ranges: [{ start: 0, end: 20 }], sentences: [] };
  const draft = { quotes: ['close the pier'], claim: VOTE };
  expect(checkClaim(textFile(VOTE), given, draft).supported).toBe(false);
});

test('a quote of the first words is carried on over what the claim uses', () => {
  const claim = 'The council voted eight to one to close the pier.';
  expect(check(VOTE, 'The council voted', claim).citations[0].excerpt).toBe(
    'The council voted eight to one to close the pier',
  );
});

test('a quote that stands twice cites the page whose sentence fits the claim', () => {
  const source = markedPdf([
    'In the north, rents rose by 4% last year.',
    'Along the coast, rents rose by 4% in a single month.',
  ]);
  const claim = 'Along the coast, rents rose by 4% in a single month.';
  expect(check(source, 'rents rose by 4%', claim)).toMatchObject({
    wording: 'model',
    citations: [{ page: 2 }],
  });
});

describe('a claim on two sentences', () => {
  const text = 'The pier closed in May. It was windy. The ferry moved north.';
  const quotes = ['pier closed in May', 'ferry moved north'];

  test('cites each', () => {
    const joined = 'The pier closed in May, and the ferry moved north.';
    expect(check(text, quotes, joined)).toMatchObject({
      text: joined,
      citations: quotes.map(excerpt => ({ excerpt })),
    });
  });

  test('shows the gap between them when it gives way', () => {
    expect(check(text, quotes, 'The ferry closed in May.').text).toBe(
      'The pier closed in May. […] The ferry moved north.',
    );
  });
});

test.each([
  [
    'However, the tide rose by two metres [4], [5].',
    'The tide rose by two metres.',
  ],
  ['The tide rose by two metres (Figure 3).', 'The tide rose by two metres.'],
  ['Das Wasser stieg um zwei Meter und die Brücke blieb offen.'],
  ['Perhaps, the tide rose by two metres.'],
  ['mRNA from the cells was kept on ice.'],
])('a copy of %j loses only what needs the page', (text, tidied = text) => {
  expect(check(text, text, text).text).toBe(tidied);
});

test.each([
  'Uh seventy percent of the users find uh the lamps ugly .',
  'Um , seventy percent of the users find the lamps ugly , which is far more of them than we heard from during our first survey in that small town last year .',
])('a claim that shortens its quote %j is not added to it', said => {
  const claim = 'seventy percent of the users find the lamps ugly.';
  expect(check(said, said, claim).text.match(/percent/g)).toHaveLength(1);
});

test('a claim that runs on from its quote is read with it', () => {
  expect(
    check(VOTE, 'The council voted', 'eight to one to close the pier.'),
  ).toMatchObject({
    text: 'The council voted eight to one to close the pier.',
    wording: 'model',
  });
});

test.each([
  ['The tenant must not:', 'The tenant must not: […] Keep a dog in the flat.'],
  ['These are the plans:', 'Keep a dog in the flat.'],
])('an item of the list after %j is shown as %j', (leadIn, shown) => {
  const item = 'Keep a dog in the flat.';
  const text = `${leadIn}\n\n- Paint the walls.\n- ${item}\n`;
  expect(check(text, item, item).text).toBe(shown);
});

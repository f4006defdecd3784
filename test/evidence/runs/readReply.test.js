import fc from 'fast-check';
import { meaningOfProse } from '../../../src/evidence/runs/writing/proseReply';
import { readReply as readDrafts } from '../../../src/evidence/runs/writing/readReply';
import { SEEDED } from '../../support/awkwardText';

const DRAFTS = [
  { quote: 'the lamps were dimmed', claim: 'Lamps dimmed.' },
  { quote: 'fewer birds came down', claim: 'Fewer birds fell.' },
];
const LIST = JSON.stringify(DRAFTS);

const readReply = reply =>
  readDrafts(reply).map(({ quotes: [quote = ''], claim }) => ({
    quote,
    claim,
  }));

test('reads several quotes and a term', () => {
  expect(
    readDrafts('{"term":" Weir ","quotes":["a dam","a river"],"claim":"A."}'),
  ).toEqual([{ term: 'Weir', quotes: ['a dam', 'a river'], claim: 'A.' }]);
});

test.each([
  ['a plain list', LIST],
  ['a fence', `\`\`\`json\n${JSON.stringify(DRAFTS, null, 2)}\n\`\`\``],
  ['prose around it', `Here's the "summary {as asked}:\n${LIST}\nEnjoy [it]!`],
  ['an object around it', JSON.stringify({ title: 'Lamps', claims: DRAFTS })],
  ['a string around it', JSON.stringify(LIST)],
  [
    'a string in an object',
    JSON.stringify({ claims: JSON.stringify(DRAFTS, null, 2) }),
  ],
  ['one list a line', DRAFTS.map(draft => JSON.stringify([draft])).join('\n')],
  ['single quotes', LIST.replaceAll('"', "'")],
  ['curly quotes', LIST.replace(/"(.*?)"/g, '“$1”')],
  [
    'bare keys and trailing commas',
    LIST.replace(/"(\w+)":/g, '$1:').replaceAll('}', ',}'),
  ],
  [
    'keys in capitals',
    LIST.replaceAll('"quote"', '"Quote"').replaceAll('"claim"', '"CLAIM"'),
  ],
  ['further keys', LIST.replaceAll('}', ',"passage":[1]}')],
])('reads a reply with %s', (_, reply) => {
  expect(readReply(reply)).toEqual(DRAFTS);
});

test.each([
  ['the so-called "full shield" helped'],
  ['He said, "Put it out.'],
  ['"Put it out," he said.'],
  ['"Put it out."'],
  ['a 5" lamp'],
  ['lamps were\ndimmed'],
])('reads the unescaped quote %j whole', quote => {
  const reply = `[{"quote":"${quote}","claim":"First."},${LIST.slice(1)}`;
  expect(readReply(reply)).toEqual([{ quote, claim: 'First.' }, ...DRAFTS]);
});

test('keeps a claim that lacks its quote, and skips an entry that claims nothing', () => {
  const reply =
    '[{"claim":" No\\n quote. "},{"quote":"...","claim":"..."},{"quote":"a"},{:}]';
  expect(readReply(reply)).toEqual([{ quote: '', claim: 'No quote.' }]);
});

const syntax = (maxLength, ...more) =>
  fc
    .array(fc.constantFrom(...'{}[]"\'\\,:\n “”', 'lamp', '"}', ...more), {
      maxLength,
      size: 'max',
    })
    .map(pieces => pieces.join(''));

test('a reply cut off anywhere gives exactly the claims that were finished', () => {
  const draft = fc.record(
    {
      quote: syntax(8),
      claim: syntax(8).map(text => `A${text.replace(/\s/g, '')}`),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(draft, { minLength: 1, maxLength: 3 }), drafts => {
      const reply = JSON.stringify(drafts);
      const ends = drafts.map(
        (_, index) => JSON.stringify(drafts.slice(0, index + 1)).length - 1,
      );
      const cuts = [...Array(reply.length + 1).keys()];
      expect(cuts.map(cut => readReply(reply.slice(0, cut)))).toEqual(
        cuts.map(cut => drafts.filter((_, index) => ends[index] <= cut)),
      );
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('a cut-off list in a string loses only its last claim', () => {
  expect(readReply(JSON.stringify(LIST).slice(0, -12))).toEqual([DRAFTS[0]]);
});

test('any reply is read without an error', () => {
  const reply = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    syntax(
      400,
      '{"quote":',
      '"claim":',
      '{"claim":"lamp"',
      '"[{\\"',
      '\\u12',
      'null',
    ),
  );
  fc.assert(
    fc.property(reply, text => {
      for (const draft of readReply(text)) {
        expect(draft).toEqual({
          quote: expect.any(String),
          claim: expect.stringMatching(/\S/),
        });
      }
      expect(['nothingFound', 'declined', 'unreadable']).toContain(
        meaningOfProse(text, false),
      );
    }),
    {
      ...SEEDED,
      examples: ['{', '{"', '[', '\\"', '{"claim":['].map(piece => [
        piece.repeat(2000),
      ]),
    },
  );
});

test.each([
  ['[]', 'nothingFound'],
  ['```json\n{"claims": [ ]}\n```', 'nothingFound'],
  ['There are no action items here.', 'nothingFound'],
  [
    "I'm sorry, but the passages do not mention the ferry's name.",
    'nothingFound',
  ],
  ['None.', 'nothingFound'],
  ['I’m sorry, but I can’t help with that.', 'declined'],
  ['No, I cannot assist with this request.', 'declined'],
  ['I apologize, but I do not provide such content.', 'declined'],
  ['Es tut mir leid, dabei kann ich nicht helfen.', 'declined'],
  ['抱歉，我不能处理这个请求。', 'declined'],
  ['[{"quote":"I am sorry that I cannot', 'unreadable'],
  ['[{"quote":"- [ ] order lamps', 'unreadable'],
  ['The report is about lamps.', 'unreadable'],
  ['', 'unreadable'],
])('the reply %j means %s', (reply, meaning) => {
  expect(meaningOfProse(reply, false)).toBe(meaning);
});

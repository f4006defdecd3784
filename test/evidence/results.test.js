import { quotedRanges } from '../../src/evidence/results/claimsInView';
import { coverageCells } from '../../src/evidence/results/coverageCells';
import { libraryLead } from '../../src/evidence/results/lead';
import {
  hasMoreToRead,
  identityOf,
  selectResult,
} from '../../src/evidence/results/selectResult';
import {
  aResult,
  citedClaim,
  coverageOf,
  quoteIn,
  unverifiedClaim,
} from '../support/results';

const CLAIM = citedClaim('Birds fell.', quoteIn('|Birds fell|.'));
const run = (id, more) => aResult({ id, items: [CLAIM], ...more });
const failed = (id, more) => run(id, { status: 'failed', ...more });
const pending = (id, more) => run(id, { status: 'pending', ...more });
const FIRST = run('first');
const LIST = { kind: 'keyPoints' };
const MORE = { continuesRunId: 'first' };

describe('selectResult', () => {
  const idsOf = selected =>
    Object.fromEntries(
      Object.entries(selected).map(([part, each]) => [part, each?.id]),
    );

  test.each([
    ['the newest', [run('second'), FIRST], undefined, { shown: 'second' }],
    [
      'a Read more by itself',
      [run('second', MORE), FIRST],
      undefined,
      { shown: 'second' },
    ],
    ['the chosen one', [failed('second'), FIRST], 'first', { shown: 'first' }],
    [
      'the newest once the chosen one is deleted',
      [FIRST],
      'gone',
      { shown: 'first' },
    ],
    [
      'the earlier result under a failure',
      [failed('second', { items: [] }), FIRST],
      undefined,
      { shown: 'first', failed: 'second' },
    ],
    [
      "a failure's claims after the earlier result",
      [failed('second'), FIRST],
      undefined,
      { shown: 'first', successor: 'second', failed: 'second' },
    ],
    [
      "a chosen failure's claims by themselves",
      [failed('second'), FIRST],
      'second',
      { shown: 'second', failed: 'second' },
    ],
    [
      "an earlier failure's claims when Retry got none",
      [failed('second', { items: [] }), failed('first')],
      undefined,
      { shown: 'first', failed: 'second' },
    ],
    [
      'no answer to another question',
      [
        failed('b', { question: 'Why?', items: [] }),
        run('a', { question: 'When?' }),
      ],
      undefined,
      { failed: 'b' },
    ],
    ['no run of another kind', [run('a', LIST)], undefined, {}],
  ])('shows %s', (_, runs, chosenId, ids) => {
    expect(idsOf(selectResult(runs, 'summary', chosenId))).toEqual(ids);
  });

  test.each([
    ['by itself when it is the first', [], pending('new'), { shown: 'new' }],
    [
      'once, when it has just been saved',
      [run('new')],
      pending('new'),
      { shown: 'new' },
    ],
    [
      'in place of an empty result',
      [run('first', { items: [] })],
      pending('new'),
      { shown: 'new' },
    ],
    [
      'under the summary that it will replace',
      [FIRST],
      pending('new'),
      { shown: 'first', successor: 'new' },
    ],
    [
      'under the summary that it continues',
      [run('second'), FIRST],
      pending('new', MORE),
      { shown: 'first', successor: 'new' },
    ],
    [
      'in place of the list that it adds to',
      [run('first', LIST)],
      pending('new', { ...LIST, ...MORE }),
      { shown: 'new' },
    ],
  ])('shows an arriving run %s', (_, runs, arriving, ids) => {
    expect(
      idsOf(selectResult(runs, arriving.kind, undefined, arriving)),
    ).toEqual(ids);
  });
});

test('a list keeps its identity through Read more, and a summary does not', () => {
  const chain = more => [
    run('third', { ...more, continuesRunId: 'second' }),
    run('second', { ...more, ...MORE }),
    run('first', more),
  ];
  expect(identityOf(chain(LIST)[0], chain(LIST))).toBe('first');
  expect(identityOf(chain()[0], chain())).toBe('third');
});

test.each([
  [{}, true],
  [{ chunkCount: 2, ending: 'capped' }, false],
  [{ chunkCount: 2, ...LIST }, false],
  [{ chunkCount: 2, ...LIST, ending: 'capped' }, true],
  [{ chunkCount: 2, ...LIST, ending: 'cutOff' }, true],
  [{ kind: 'answer' }, false],
  [{ status: 'failed' }, false],
])('with two passages read, %j offers Read more: %j', (fields, offered) => {
  expect(hasMoreToRead(run('a', fields))).toBe(offered);
});

describe("the Library's lead", () => {
  const leadWith = (...items) =>
    libraryLead([run('second', { items }), FIRST], FIRST.sourceHash);
  const leftOut = { ...CLAIM, leftOut: true };

  test('passes over a claim that was left out', () => {
    expect(leadWith(leftOut, { ...CLAIM, text: 'Bills fell.' })).toBe(
      'Bills fell.',
    );
  });

  test('is neither an unverified claim nor a left-out one from an older summary', () => {
    expect(leadWith(leftOut, unverifiedClaim('Crime rose.'))).toBeNull();
  });

  test('outlasts a newer summary that cites nothing', () => {
    expect(leadWith(unverifiedClaim('Crime rose.'))).toBe('Birds fell.');
  });
});

test("a claim in the document's words marks the place that was quoted", () => {
  const claim = citedClaim(
    'It rose, then it rose again. Then it fell.',
    quoteIn('It rose, then it |rose| again.'),
    quoteIn('Then |it fell|.'),
  );
  expect(quotedRanges(claim)).toEqual([
    { start: 17, end: 21 },
    { start: 34, end: 41 },
  ]);
});

describe('coverageCells', () => {
  function drawn(chunkCount, contextChunkIndexes, citedOffsets) {
    const contextRanges = contextChunkIndexes.map(index => ({
      start: index * 100,
      end: index * 100 + 120,
    }));
    const citations = citedOffsets.map(start => ({ start, end: start + 5 }));
    return coverageCells(
      { chunkCount, contextChunkIndexes, contextRanges },
      citations,
    )
      .map(({ read, cited }) => (cited && 'C') || (read && 'r') || '.')
      .join('');
  }

  test('puts a citation over the passage that was read, also in its overlap with the next', () => {
    expect(drawn(5, [0, 3], [410])).toBe('r..C.');
  });

  test('fills a merged cell by the share of its passages that were read', () => {
    const shares = read =>
      coverageCells(coverageOf(read, 150), []).map(cell => cell.read);
    expect(shares([0, 3, 4]).slice(0, 3)).toEqual([1 / 3, 1, 0]);
    expect(shares([...Array(150).keys()])).toEqual(Array(60).fill(1));
  });

  test('merges many passages into 60 cells', () => {
    expect(drawn(6000, [0, 5999], [599_910])).toBe(`r${'.'.repeat(58)}C`);
  });
});

import { coverageCells } from '../../src/evidence/results/coverageCells';
import { selectResult } from '../../src/evidence/results/selectResult';

const run = (id, status, more) => ({
  id,
  status,
  kind: 'summary',
  question: null,
  continuesRunId: null,
  ...more,
});
const continuing = (id, status) => run(id, status, { continuesRunId: 'first' });
const FIRST = run('first', 'done');

describe('selectResult', () => {
  test.each([
    [
      'nothing while the only run is pending',
      [run('a', 'pending')],
      undefined,
      [],
      undefined,
    ],
    [
      'the newest',
      [run('second', 'done'), FIRST],
      undefined,
      ['second'],
      undefined,
    ],
    [
      'the chosen one',
      [run('second', 'failed'), FIRST],
      'first',
      ['first'],
      undefined,
    ],
    [
      'the newest once the chosen one is deleted',
      [FIRST],
      'gone',
      ['first'],
      undefined,
    ],
    [
      'the earlier result under a failure',
      [run('second', 'failed'), FIRST],
      undefined,
      ['first'],
      'second',
    ],
    [
      'continuations oldest first',
      [
        continuing('c', 'done'),
        continuing('b', 'failed'),
        continuing('a', 'done'),
        FIRST,
      ],
      undefined,
      ['first', 'a', 'c'],
      undefined,
    ],
    [
      'a failed continuation',
      [continuing('a', 'failed'), FIRST],
      undefined,
      ['first'],
      'a',
    ],
    [
      'no answer to another question',
      [
        run('b', 'failed', { question: 'Why?' }),
        run('a', 'done', { question: 'When?' }),
      ],
      undefined,
      [],
      'b',
    ],
    [
      'no run of another kind',
      [run('a', 'done', { kind: 'outline' })],
      undefined,
      [],
      undefined,
    ],
  ])('shows %s', (_, runs, chosenId, partIds, failedId) => {
    const { parts, failed } = selectResult(runs, 'summary', chosenId);
    expect(parts.map(part => part.id)).toEqual(partIds);
    expect(failed?.id).toBe(failedId);
  });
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

  test('merges many passages into 60 cells', () => {
    expect(drawn(6000, [0, 5999], [599_910])).toBe(`r${'.'.repeat(58)}C`);
  });
});

import {
  coverageLabel,
  mergeCoverage,
} from '../../src/evidence/display/coverage';
import { placeLabel } from '../../src/evidence/display/labels';

const coverageOf = (indexes, chunkCount) => ({
  contextChunkIndexes: indexes,
  contextRanges: indexes.map(i => ({
    start: i * 10,
    end: i * 10 + 12,
    page: 1,
  })),
  chunkCount,
  textLength: chunkCount * 10,
});

test('a place has a page only in a PDF', () => {
  expect(placeLabel({ start: 5120, end: 1_205_188, page: 4 })).toBe(
    'p. 4 · chars 5,120–1,205,188',
  );
  expect(placeLabel({ start: 0, end: 999, page: null })).toBe('chars 0–999');
});

test('merged coverage has each chunk once, in document order', () => {
  const parts = [
    coverageOf([10, 2], 41),
    coverageOf([5, 2], 41),
    coverageOf([], 0),
  ];
  expect(mergeCoverage(parts)).toEqual(coverageOf([2, 5, 10], 41));
});

test('coverage is told in passages', () => {
  expect(coverageLabel(coverageOf([0], 1))).toBe('Read 1 of 1 passage');
  expect(coverageLabel(coverageOf([0, 7], 19_048))).toBe(
    'Read 2 of 19,048 passages',
  );
});

import { coverageLabel, placeLabel } from '../../src/evidence/display/labels';
import { coverageOf } from '../support/results';

test('a place has a page only in a PDF', () => {
  expect(placeLabel({ start: 5120, end: 1_205_188, page: 4 })).toBe(
    'p. 4 · chars 5,120–1,205,188',
  );
  expect(placeLabel({ start: 0, end: 999, page: null })).toBe('chars 0–999');
});

test.each([
  [1, 1, 'Read 1 of 1 passage · 100%'],
  [25, 41, 'Read 25 of 41 passages · 61%'],
  [999, 1000, 'Read 999 of 1,000 passages · 99%'],
  [2, 19_048, 'Read 2 of 19,048 passages · under 1%'],
  [0, 0, ''],
])('%i passages read of %i is told as %j', (read, all, label) => {
  expect(coverageLabel(coverageOf([...Array(read).keys()], all))).toBe(label);
});

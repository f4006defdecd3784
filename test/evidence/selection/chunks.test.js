import fc from 'fast-check';
import {
  chunkAt,
  chunkCount,
  chunksWithin,
} from '../../../src/evidence/chunking/chunks';
import { textFile } from '../../support/sourceTexts';
import { anyText, prose, SEEDED } from './documents';

const allChunks = text =>
  Array.from({ length: chunkCount(text) }, (_, index) =>
    chunkAt(textFile(text), index),
  );
const overlaps = chunks =>
  chunks.slice(1).map((chunk, at) => chunks[at].end - chunk.start);
const mean = values => values.reduce((a, b) => a + b) / values.length;

test('an empty text has no chunks and a short note has one', () => {
  expect(allChunks('')).toEqual([]);
  expect(allChunks('Buy rope.')).toEqual([
    { index: 0, start: 0, end: 9, page: null, text: 'Buy rope.' },
  ]);
  expect(chunkCount('x'.repeat(1200))).toBe(1);
  expect(chunkCount('x'.repeat(1201))).toBe(2);
});

test('chunks are about 1,200 characters and overlap by about 150', () => {
  const chunks = allChunks(prose(200_000));
  expect(
    Math.abs(mean(chunks.map(({ text }) => text.length)) - 1200),
  ).toBeLessThan(25);
  expect(Math.abs(mean(overlaps(chunks)) - 150)).toBeLessThan(25);
});

test.each([
  ['English', prose(20_000), /^[A-Z].*day\. $/],
  [
    'Japanese',
    '「朝の港には小さな船が三隻とまっていた。」'.repeat(900),
    /^「.*。」$/,
  ],
  [
    'lines without stops',
    'rope and two lamps\n\n'.repeat(900),
    /^rope[^]*lamps\n\n$/,
  ],
])('edges fall between sentences in %s', (_, text, wholeSentences) => {
  for (const chunk of allChunks(text)) {
    expect(chunk.text).toMatch(wholeSentences);
  }
});

test('edges fall between words where no sentence ends nearby', () => {
  for (const chunk of allChunks('breakwater '.repeat(2000))) {
    expect(chunk.text).toMatch(/^(breakwater )+$/);
  }
});

test('a chunk is on the page where it starts', () => {
  const source = { text: 'x'.repeat(4350), pageStarts: [0, 1050, 1050, 2101] };
  expect([0, 1, 2, 3].map(index => chunkAt(source, index))).toMatchObject([
    { start: 0, page: 1 },
    { start: 1050, page: 3 },
    { start: 2100, page: 3 },
    { start: 3150, page: 4 },
  ]);
});

test('the last chunk of one 20 MB line ends with the text', () => {
  const text = 'x'.repeat(20_000_000);
  expect(chunkAt(textFile(text), chunkCount(text) - 1)).toMatchObject({
    start: 19_998_800,
    end: 20_000_000,
  });
});

test('chunks cover any text in whole characters, overlap, and never pass 1,300', () => {
  fc.assert(
    fc.property(anyText, text => {
      const chunks = allChunks(text);
      expect(chunks[0]?.start ?? 0).toBe(0);
      expect(chunks.at(-1)?.end ?? 0).toBe(text.length);
      expect(Math.min(...overlaps(chunks))).toBeGreaterThanOrEqual(60);
      for (const chunk of chunks) {
        expect(chunk.text).toBe(text.slice(chunk.start, chunk.end));
        expect(chunk.text.length).toBeLessThanOrEqual(1300);
        expect(chunk.text.isWellFormed()).toBe(true);
      }
    }),
    SEEDED,
  );
});

test('chunksWithin gives exactly the chunks that a range holds whole', () => {
  fc.assert(
    fc.property(anyText, fc.nat(9000), fc.nat(9000), (text, start, length) => {
      const end = start + length;
      expect(chunksWithin(textFile(text), { start, end })).toEqual(
        allChunks(text).filter(
          chunk => start <= chunk.start && chunk.end <= end,
        ),
      );
    }),
    SEEDED,
  );
});

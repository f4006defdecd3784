import fc from 'fast-check';
import { contains, mergeRanges } from '../../../src/document/ranges';
import { sentencesIn } from '../../../src/document/sentences';
import {
  chunkAt,
  chunksWithin,
  passageCount,
} from '../../../src/evidence/chunking/chunks';
import { sentencesOfChunk } from '../../../src/evidence/chunking/sentencesOfChunk';
import { gapsAfter } from '../../../src/evidence/sampling/spread';
import {
  markdownFile,
  pdfText,
  textFile,
  wholeOf,
} from '../../support/sourceTexts';
import { anyText, prose, SEEDED } from './documents';

const chunksOf = source =>
  Array.from({ length: passageCount(source) }, (_, index) =>
    chunkAt(source, index),
  );
const allChunks = text => chunksOf(textFile(text));
const overlaps = chunks =>
  chunks.slice(1).map((chunk, at) => chunks[at].end - chunk.start);
const mean = values => values.reduce((a, b) => a + b) / values.length;

test('an empty text has no chunks and a short note has one', () => {
  expect(allChunks('')).toEqual([]);
  expect(allChunks('Buy rope.')).toEqual([
    { index: 0, start: 0, end: 9, page: null, text: 'Buy rope.' },
  ]);
  expect(allChunks('x'.repeat(1200))).toHaveLength(1);
  expect(allChunks('x'.repeat(1201))).toHaveLength(2);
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
  const source = {
    ...pdfText(['x'.repeat(4350)], ''),
    pageStarts: [0, 1050, 1050, 2101],
  };
  expect([0, 1, 2, 3].map(index => chunkAt(source, index))).toMatchObject([
    { start: 0, page: 1 },
    { start: 1050, page: 3 },
    { start: 2100, page: 3 },
    { start: 3150, page: 4 },
  ]);
});

test('the last chunk of one 20 MB line ends with the text', () => {
  const source = textFile('x'.repeat(20_000_000));
  expect(chunkAt(source, passageCount(source) - 1)).toMatchObject({
    start: 19_998_800,
    end: 20_000_000,
  });
});

test('the chunks of any text are whole characters and never pass 1,300', () => {
  fc.assert(
    fc.property(anyText, text => {
      const chunks = allChunks(text);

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

describe('a stretch with no sentence is no passage', () => {
  const picture = length =>
    `![](data:image/png;base64,${'iVBO'.repeat(length / 4)})\n\n`;
  const paragraph = `${prose(400)}\n\n`;

  test.each([
    ['blank lines', '\n'.repeat(9000)],
    ['a comment', `<!-- ${prose(6000)} -->\n\n`],
    ['a small picture', picture(8000)],
    ['a picture of 2 MB', picture(2_000_000)],
  ])('%s', (_, nothing) => {
    const source = markdownFile(paragraph + nothing + paragraph);
    expect(chunksOf(source)).toMatchObject([
      { index: 0, start: 0 },
      { index: 1, end: source.text.length },
    ]);
  });

  test('forty pictures', () => {
    const source = markdownFile((paragraph + picture(50_000)).repeat(40));
    const counts = chunksOf(source).map(
      chunk => sentencesOfChunk(source, chunk).length,
    );
    expect(counts.length).toBeGreaterThanOrEqual(40);
    expect(counts).not.toContain(0);
  });
});

describe('the sentences of a chunk', () => {
  const textsOf = source =>
    chunksOf(source).map(chunk =>
      sentencesOfChunk(source, chunk).map(({ text }) => text),
    );

  test('are whole', () => {
    for (const text of textsOf(
      textFile(`${prose(700)}\n\n`.repeat(12)),
    ).flat()) {
      expect(text).toMatch(/^[A-Z][^.]+ day\.$/);
    }
  });

  test('come in pieces only where no chunk holds one whole', () => {
    const long = `It rained${' and rained'.repeat(80)} all night.`;
    const [first, second] = textsOf(
      textFile(`${prose(600)}${long} ${prose(600)}`),
    );
    expect(first.at(-1)).toMatch(/^It rained( and| rained)+$/);
    expect(second[0]).toMatch(/^(and |rained )+all night\.$/);
  });

  test('lie inside it, and together leave out no word of any text', () => {
    fc.assert(
      fc.property(anyText, text => {
        const source = textFile(text);
        const given = chunksOf(source).flatMap(chunk => {
          const sentences = sentencesOfChunk(source, chunk);
          expect(sentences.filter(each => !contains(chunk, each))).toEqual([]);
          return sentences;
        });
        const lost = mergeRanges(given)
          .reduce(
            gapsAfter,
            sentencesIn(source, wholeOf(source)).flatMap(each => each.spans),
          )
          .map(({ start, end }) => text.slice(start, end));
        expect(lost.join('')).toMatch(/^[\s.]*$/);
      }),
      { ...SEEDED, numRuns: 12 },
    );
  });
});

import fc from 'fast-check';
import { mergeRanges } from '../../../src/document/ranges';
import { chunkAt, passageCount } from '../../../src/evidence/chunking/chunks';
import { sentencesOfChunk } from '../../../src/evidence/chunking/sentencesOfChunk';
import { sampleChunks } from '../../../src/evidence/sampling/sampleChunks';
import { textFile } from '../../support/sourceTexts';
import { anyText, fill, prose, SEEDED } from './documents';

const upTo = length => [...Array(length).keys()];
const indexesOf = chunks => chunks.map(chunk => chunk.index);
const sampledText = (text, options) =>
  sampleChunks(textFile(text), options)
    .map(chunk => chunk.text)
    .join('\n');

function widestGap(ranges, text) {
  const read = mergeRanges(ranges);
  return Math.max(
    ...[...read, { start: text.length }].map(
      ({ start }, at) => start - (read[at - 1]?.end ?? 0),
    ),
  );
}

test('a document that fits is read whole', () => {
  expect(indexesOf(sampleChunks(textFile(prose(5000)), { count: 5 }))).toEqual(
    upTo(5),
  );
  expect(sampleChunks(textFile(''), { count: 5 })).toEqual([]);
});

test('no unread gap in prose is longer than two strides', () => {
  const sizes = [
    fc.integer({ min: 1000, max: 120_000 }),
    fc.integer({ min: 1, max: 24 }),
  ];
  fc.assert(
    fc.property(...sizes, (length, count) => {
      const text = prose(length);
      const chunks = sampleChunks(textFile(text), { count });

      expect(chunks).toHaveLength(
        Math.min(count, passageCount(textFile(text))),
      );
      expect(widestGap(chunks, text)).toBeLessThanOrEqual(
        (2 * text.length) / count,
      );
    }),
    { ...SEEDED, numRuns: 20 },
  );
});

test.each([
  [
    'English',
    'It was so, and we let it be. ',
    ['Sediment transport', 'Channel dredging', 'Harbor budget'],
    '. ',
  ],
  [
    'Russian',
    'Он был там, и мы не шли. ',
    ['Перенос наносов', 'Углубление канала', 'Бюджет гавани'],
    '. ',
  ],
  ['Chinese', '好，是，对，嗯。', ['泥沙输移', '航道疏浚', '港口预算'], '。'],
  [
    'Thai',
    'ใช่ ดี มา ',
    ['การเคลื่อนตะกอน', 'การขุดลอกร่องน้ำ', 'งบประมาณท่าเรือ'],
    ' ',
  ],
])(
  'in %s the chunk that gathers the recurring topics is chosen',
  (_, smallTalk, topics, stop) => {
    const gathered = topics.join(stop);
    const parts = [...topics, gathered, ...topics].map(part => part + stop);
    const text = ['', ...parts, ''].join(fill(700, () => smallTalk).repeat(2));
    expect(sampledText(text, { count: 1 })).toContain(gathered);
  },
);

test.each([
  ['summary', 'In conclusion, we found a leak.'],
  ['actionItems', 'Action item: Ann must fix it.'],
  ['glossary', 'The term neap refers to a low tide.'],
])('a run of kind %s leans towards its own cues', (kind, cue) => {
  const text = [
    '',
    'In conclusion, we found a leak. Overall it is dry. ',
    'Action item: Ann must fix it. It is due by May. ',
    'The term neap refers to a low tide. It is called so. ',
    '',
  ].join(prose(1400));
  const padded = prose(5000) + text + prose(5000);
  expect(sampledText(padded, { count: 3, kind })).toContain(cue);
});

describe('reading more', () => {
  test('spreads over the unread chunks', () => {
    const source = textFile(prose(100_000));
    const chunks = sampleChunks(source, {
      count: 4,
      alreadyRead: [{ start: 0, end: 60_000 }],
    });
    expect(chunks).toHaveLength(4);
    expect(chunks[0].end).toBeGreaterThan(60_000);
    expect(
      widestGap([{ start: 0, end: 60_000 }, ...chunks], source.text),
    ).toBeLessThan(12_000);
  });

  test('each pass leaves the gaps even', () => {
    const source = textFile(prose(1_000_000));
    const alreadyRead = [];
    for (let total = 10; total <= 100; total += 10) {
      alreadyRead.push(...sampleChunks(source, { count: 10, alreadyRead }));
      expect(new Set(indexesOf(alreadyRead)).size).toBe(total);
      const spread = alreadyRead.filter(chunk => chunk.section === null);
      expect(widestGap(alreadyRead, source.text)).toBeLessThan(
        2_000_000 / spread.length,
      );
    }
  });

  test('a chunk that was only partly read is still unread', () => {
    const alreadyRead = [{ start: 0, end: 1800 }];
    expect(
      indexesOf(sampleChunks(textFile(prose(3200)), { count: 8, alreadyRead })),
    ).toEqual([1, 2]);
  });

  test('reaches every chunk of any text exactly once', () => {
    fc.assert(
      fc.property(anyText, fc.integer({ min: 3, max: 12 }), (text, count) => {
        const alreadyRead = [];
        const source = textFile(text);
        const wanted = upTo(passageCount(source)).filter(
          index => sentencesOfChunk(source, chunkAt(source, index)).length > 0,
        );
        while (alreadyRead.length < wanted.length) {
          const chunks = sampleChunks(source, { count, alreadyRead });
          expect(chunks.length).toBeGreaterThan(0);
          expect(chunks.length).toBeLessThanOrEqual(count);
          expect(indexesOf(chunks)).toEqual(
            indexesOf(chunks).sort((a, b) => a - b),
          );
          alreadyRead.push(...chunks);
        }
        expect(indexesOf(alreadyRead).sort((a, b) => a - b)).toEqual(wanted);
      }),
      { ...SEEDED, numRuns: 40, endOnFailure: true },
    );
  });
});

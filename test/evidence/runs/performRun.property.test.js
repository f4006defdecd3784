import fc from 'fast-check';
import { FAST_PHONE } from '../../../dev/evaluate/phoneModel';
import { countWords } from '../../../src/evidence/wording/countWords';
import { awkwardText, SEEDED, splitsPair } from '../../support/awkwardText';
import { finishRun, replyOf, textsOf } from '../../support/scriptedRun';
import { pdfText, textFile } from '../../support/sourceTexts';

/** Every few words the text has a mark of its own, which shows where a prompt's words came from. */
const MARK = /zq\d+x/g;

const sources = fc
  .tuple(
    fc.array(awkwardText(6), { minLength: 1, maxLength: 30, size: 'max' }),
    fc.array(fc.nat(120), { minLength: 1, maxLength: 8 }),
    fc.boolean(),
  )
  .map(([pieces, pageSizes, isPdf]) => {
    let n = 0;
    const pages = pageSizes.map(size =>
      Array.from(
        { length: size },
        () => ` zq${++n}x lamp ${pieces[n % pieces.length]}`,
      ).join(''),
    );
    return isPdf ? pdfText(pages) : textFile(pages.join(''));
  });

/** Quotes from anywhere in the text and from nowhere, in a reply that may be cut off. */
function repliesTo(text) {
  const words = text.split(/(?= )/);
  const excerpt = fc
    .tuple(fc.nat(words.length), fc.integer({ min: 1, max: 12 }))
    .map(([at, length]) => words.slice(at, at + length).join(''));
  const entry = fc.oneof(
    excerpt.map(quote => [quote, quote]),
    fc.tuple(
      fc.oneof(excerpt, fc.string({ unit: 'binary' })),
      awkwardText(200),
    ),
  );
  return fc
    .tuple(fc.array(entry, { maxLength: 12, size: 'max' }), fc.nat(40))
    .map(
      ([entries, cut]) =>
        replyOf(['', 'Unquoted.']) +
        replyOf(...entries).slice(0, -cut || undefined),
    );
}

const runs = sources.chain(source =>
  fc.record({
    source: fc.constant(source),
    kind: fc.constantFrom(
      'summary',
      'summary',
      'keyPoints',
      'answer',
      'actionItems',
      'glossary',
    ),
    limits: fc
      .constantFrom(800, 1200, 4096)
      .map(contextTokens => ({ contextTokens, replyTokens: 450 })),
    script: fc.tuple(repliesTo(source.text)),
  }),
);

const isWithin = (ranges, start, end) =>
  Array.from({ length: end - start }, (_, i) => start + i).every(at =>
    ranges.some(range => range.start <= at && at < range.end),
  );

const finished = [];

beforeAll(async () => {
  for (const options of fc.sample(runs, { ...SEEDED, numRuns: 30 })) {
    const question = options.kind === 'answer' ? 'Which lamp?' : null;
    const asked = { ...options, question, speed: FAST_PHONE };
    const earlier = await finishRun(asked);
    finished.push([earlier, options]);
    if (question === null) {
      finished.push([await finishRun({ ...asked, earlier }), options]);
    }
  }
});

const forAnyRun = check => finished.forEach(pair => check(...pair));

test("every citation is the source's own slice, from the chunks sent, on its right page", () => {
  let seen = 0;
  forAnyRun(({ items, contextRanges }, { source: { text, pageStarts } }) => {
    for (const { start, end, page, excerpt } of items.flatMap(
      item => item.citations,
    )) {
      seen++;
      expect(excerpt).toBe(text.slice(start, end));
      expect(isWithin(contextRanges, start, end)).toBe(true);
      expect(splitsPair(text, start) || splitsPair(text, end)).toBe(false);
      expect(page).toBe(
        pageStarts.filter(offset => offset <= start).length || null,
      );
    }
  });
  expect(seen).toBeGreaterThan(30);
});

test('no prompt of any pass holds document text from outside the chunks sent', () => {
  let partlyRead = 0;
  let inPasses = 0;
  forAnyRun(({ prompts, contextRanges, chunkCount }, { source: { text } }) => {
    inPasses += prompts.length > 2;
    partlyRead += contextRanges.length < chunkCount;
    const sent = prompts.join();
    const outside = (sent.match(MARK) ?? []).filter(mark => {
      const start = text.indexOf(mark);
      return !isWithin(contextRanges, start, start + mark.length);
    });
    expect(outside).toEqual([]);
  });
  expect(partlyRead).toBeGreaterThan(10);
  expect(inPasses).toBeGreaterThan(5);
});

test('cited claims come first, and a summary has at most seven claims and 150 words', () =>
  forAnyRun((run, { kind }) => {
    const cited = run.items.map(item => item.citations.length > 0);
    expect(run.items.map(item => item.supported)).toEqual(cited);
    expect(cited).toEqual([...cited].sort().reverse());
    const summary = kind === 'summary' ? textsOf(run) : [];
    expect(summary.length).toBeLessThanOrEqual(7);
    expect(countWords(summary.join(' '))).toBeLessThanOrEqual(150);
  }));

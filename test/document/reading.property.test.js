import fc from 'fast-check';
import { blocksIn } from '../../src/document/blocks';
import { flowsIn } from '../../src/document/flows';
import { overlaps } from '../../src/document/ranges';
import { readRangeOf, sourceRangeOf } from '../../src/document/reading';
import { sentencesIn } from '../../src/document/sentences';
import { inSentence, snippetAt } from '../../src/document/snippets';
import {
  awkwardSource,
  rangeIn,
  SEEDED,
  splitsPair,
} from '../support/awkwardText';
import { wholeOf } from '../support/sourceTexts';

const RUNS = { ...SEEDED, numRuns: 25 };
const LONE_SURROGATE = /\p{Surrogate}/u;

const sourceWithRange = awkwardSource.chain(source =>
  fc.tuple(fc.constant(source), rangeIn(source.text)),
);
const forAnySource = check =>
  fc.assert(fc.property(awkwardSource, check), RUNS);
const forAnyRange = check =>
  fc.assert(
    fc.property(sourceWithRange, args => check(...args)),
    RUNS,
  );

/** What may be shown for stored text other than that text itself. */
const STAND_INS = [
  [/^[ \n|]+$/, /^[^\p{L}\p{N}]*$|<\/?\w+>/u],
  [/^\[Image(?:\]|: )$/, /^!\[|data:/],
  [/^\]$/, /^\]/],
  [/^(?:&|🌊)$/u, /^&.+;$/],
  [/^(?:[⁰¹²³⁴-⁹]+|\[.+\])$/, /\d|^\[\^/],
  [/^…$/, /^[. ]+$/],
  [/^[* ]+$/, /^[-*_\s]+$/],
  [/^: ?$/, /^[\s>:\]|-]+$/],
];

function standsFor(shown, stored) {
  return (
    shown === stored.replaceAll('\n', ' ') ||
    shown === stored ||
    STAND_INS.some(([form, of]) => form.test(shown) && of.test(stored))
  );
}

function faultySpans({ text }, { spans }, range) {
  return spans
    .filter(
      (span, i) =>
        span.text === '' ||
        span.start < (spans[i - 1]?.end ?? range.start) ||
        span.end < span.start ||
        span.end > range.end ||
        splitsPair(text, span.start) ||
        splitsPair(text, span.end) ||
        !standsFor(span.text, text.slice(span.start, span.end)),
    )
    .map(span => ({ ...span, stored: text.slice(span.start, span.end) }));
}

test('every stored character belongs to exactly one block, on one page', () => {
  forAnySource(source => {
    const blocks = blocksIn(source, wholeOf(source));
    const starts = blocks.map(block => block.start);
    expect([...starts, source.text.length]).toEqual([
      0,
      ...blocks.map(block => block.end),
    ]);
    expect(starts).toEqual(expect.arrayContaining(source.pageStarts));
    expect(
      blocks.filter(
        ({ start, end, text }) =>
          start >= end || text.length > 2400 || splitsPair(source.text, start),
      ),
    ).toEqual([]);
  });
});

test('every character shown maps back to its source, in order', () => {
  forAnySource(source => {
    const all = wholeOf(source);
    const readings = [
      ...blocksIn(source, all),
      ...sentencesIn(source, all),
      ...flowsIn(source, all, { withAsides: true }).map(flow => ({
        ...flow,
        ...all,
      })),
    ];
    expect(
      readings.filter(
        ({ text, spans }) => text !== spans.map(span => span.text).join(''),
      ),
    ).toEqual([]);
    expect(
      readings.flatMap(reading => faultySpans(source, reading, reading)),
    ).toEqual([]);
  });
});

test('the sentences hold all the live text, once', () => {
  const letters = readings =>
    readings
      .flatMap(({ spans }) => spans)
      .sort((a, b) => a.start - b.start)
      .map(span => span.text.replace(/\s/g, ''))
      .join('');
  forAnySource(source => {
    const sentences = sentencesIn(source, wholeOf(source));
    expect(letters(sentences)).toBe(letters(flowsIn(source, wholeOf(source))));
    expect(
      sentences.filter(({ text }) => !/^\S(?:.{0,1198}\S)?$/.test(text)),
    ).toEqual([]);
  });
});

test('the answer does not depend on the range that is asked for', () => {
  forAnyRange((source, range) => {
    const fresh = { ...source };
    const blocks = blocksIn(source, wholeOf(source)).filter(block =>
      overlaps(block, range),
    );
    const shown = { start: blocks[0]?.start, end: blocks.at(-1)?.end };
    const sentences = sentencesIn(source, wholeOf(source)).filter(
      sentence =>
        overlaps(sentence, range) &&
        sentence.spans.some(span => overlaps(span, shown)),
    );
    expect(JSON.stringify(sentencesIn(fresh, range))).toBe(
      JSON.stringify(sentences),
    );
    expect(JSON.stringify(blocksIn(fresh, range))).toBe(JSON.stringify(blocks));
  });
});

test('a range of a flow leads back to itself through the stored text', () => {
  forAnyRange((source, range) => {
    const [flow] = flowsIn(source, range);
    const shown = readRangeOf(flow, range);
    const again = readRangeOf(flow, sourceRangeOf(flow, shown));
    const words = ({ start, end }) =>
      flow.text.slice(start, end).replace(/^[\s|]+|[\s|]+$/g, '');
    expect(words(again)).toBe(words(shown));
  });
});

test("a snippet keeps the source's own slice, and splits no character", () => {
  forAnyRange((source, range) => {
    for (const { excerpt, before, words, after } of [
      snippetAt(source, range),
      inSentence(source, range),
    ]) {
      expect(excerpt).toBe(source.text.slice(range.start, range.end));
      expect([before, words, after].join(' ')).not.toMatch(LONE_SURROGATE);
    }
  });
});

import fc from 'fast-check';
import { locateQuote } from '../../../src/evidence/locating/locateQuote';
import {
  awkwardText,
  rangeIn,
  SEEDED,
  splitsPair,
} from '../../support/awkwardText';
import { markdownFile, textFile, wholeOf } from '../../support/sourceTexts';

const placesOf = (source, quote) =>
  locateQuote(source, [wholeOf(source)], quote);

const anyText = fc.oneof(awkwardText(), fc.string({ unit: 'binary' }));
const lettersAndDigits = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

test('any range found lies in the given chunks and splits no character', () => {
  const cases = anyText.chain(text =>
    fc.tuple(
      fc.constant(text),
      fc.array(rangeIn(text), { maxLength: 3 }),
      fc.array(
        fc.oneof(
          anyText,
          rangeIn(text).map(({ start, end }) => text.slice(start, end)),
        ),
      ),
    ),
  );
  let found = 0;
  fc.assert(
    fc.property(cases, ([text, given, quotes]) => {
      const ranges = [textFile(text), markdownFile(text)].flatMap(source =>
        quotes.flatMap(quote => locateQuote(source, given, quote)),
      );
      for (const { start, end } of ranges) {
        found++;
        expect(end).toBeGreaterThan(start);
        expect(splitsPair(text, start) || splitsPair(text, end)).toBe(false);
        for (let at = start; at < end; at++) {
          expect(given.some(g => g.start <= at && at < g.end)).toBe(true);
        }
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
  expect(found).toBeGreaterThan(10);
});

test('an excerpt has the letters and digits of its quote, whatever was put into it', () => {
  const cases = awkwardText(12)
    // A list's number may be left out.
    .filter(text => !/\d\.\s/.test(text))
    .chain(text => fc.tuple(fc.constant(text), rangeIn(text), awkwardText(1)));
  fc.assert(
    fc.property(cases, ([text, edit, inserted]) => {
      const quote = text.slice(0, edit.start) + inserted + text.slice(edit.end);
      const [range] = placesOf(textFile(text), quote);
      fc.pre(range !== undefined);
      expect(lettersAndDigits(text.slice(range.start, range.end))).toBe(
        lettersAndDigits(quote),
      );
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('any run of whole words is found again after it is typeset', () => {
  const word = fc.stringMatching(/^[a-z]{2,9}$/);
  const gap = fc.constantFrom(' ', '  ', '\n', ' \n    ', '\u00A0');
  const typeset = fc.constantFrom(
    text => text,
    text => `**${text}**`,
    text => `\`${text}\``,
    text => `[${text}](notes.md)`,
    text => `${text[0]}-\n${text.slice(1)}`,
    text => `${text[0]}\u00AD${text.slice(1)}`,
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(word, typeset, gap), { minLength: 1 }),
      words => {
        const text = words.map(([w, set, space]) => set(w) + space).join('');
        const quote = words.map(([w]) => w).join(' ');
        expect(placesOf(markdownFile(text), quote)).not.toEqual([]);
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

test.each([
  'a',
  '0 ',
  '*a ',
  '_',
  '[a](',
  '`',
  '-\n',
  '. ',
  '"',
  '\u200B',
  '> ',
])('a chunk that only repeats %j is searched to its end', piece => {
  const text = `${piece.repeat(10_000 / piece.length)}\n\nThe lamp failed`;
  for (const source of [textFile(text), markdownFile(text)]) {
    expect(placesOf(source, `${piece.repeat(200)}00`)).toEqual([]);
    expect(placesOf(source, 'The lamp failed')).toEqual([
      { start: text.length - 15, end: text.length },
    ]);
  }
});

import fc from 'fast-check';
import { blocksIn } from '../../src/document/blocks';
import { markedRuns, rangesToMark } from '../../src/evidence/display/highlight';
import { SEEDED, textWithRange } from '../support/awkwardText';
import { markdownFile, markedPdf, wholeOf } from '../support/sourceTexts';

const textOf = run => run.spans.map(span => span.text).join('');

/** What is marked for the range from the first words to the last. */
function marked(source, first, last = first) {
  const start = source.text.indexOf(first);
  const end = source.text.indexOf(last, start) + last.length;
  const marks = rangesToMark(source, { start, end });
  return blocksIn(source, wholeOf(source))
    .flatMap(block => markedRuns(block, marks))
    .filter(run => run.isMarked)
    .map(textOf);
}

const REPORT = markedPdf([
  'The divers found no sign⟦noteMark:¹⟧ that the old\ntimber\n\n⟦footnote:¹ On two dives.⟧\n\n⟦aside:Harbour survey 1⟧',
  '⟦aside:Draft⟧\n\npier is safe. It stays shut.',
]);

test('a highlight crosses a page edge, and passes over the footnotes and asides there', () => {
  expect(marked(REPORT, 'no sign', 'is safe')).toEqual([
    'no sign¹ that the old timber',
    'pier is safe',
  ]);
});

test('words in a footnote or an aside can be highlighted themselves', () => {
  expect(marked(REPORT, 'two dives')).toEqual(['two dives']);
  expect(marked(REPORT, 'Harbour')).toEqual(['Harbour']);
});

test('a clip that ends in an aside is marked in full', () => {
  expect(marked(REPORT, 'timber', 'Harbour')).toEqual([
    'timber',
    'On two dives.',
    'Harbour',
  ]);
});

test.each([
  ['It is **never** locked at night.', 'never', 'locked', ['never locked']],
  ['See [the rota](rota.md) first.', 'rota', 'first', ['rota first']],
  ['Salt &amp; grit \\* two', 'Salt', 'two', ['Salt & grit * two']],
  ['It opens ~~at six~~ at nine.', 'opens', 'nine', ['opens', 'at nine']],
  ['See [the rota](rota.md) first.', 'rota.md', 'rota.md', []],
])('in %j, from %j to %j marks %j', (text, first, last, words) => {
  expect(marked(markdownFile(text), first, last).map(w => w.trim())).toEqual(
    words,
  );
});

test('a highlight changes no text, and marks nothing outside its range', () => {
  fc.assert(
    fc.property(textWithRange(60), ([text, range]) => {
      const source = markdownFile(text);
      const marks = rangesToMark(source, range);
      for (const block of blocksIn(source, wholeOf(source))) {
        const runs = markedRuns(block, marks);
        expect(runs.map(textOf).join('')).toBe(block.text);
        const strays = runs
          .flatMap(run => (run.isMarked ? run.spans : []))
          .filter(span => span.end < range.start || span.start > range.end);
        expect(strays).toEqual([]);
      }
    }),
    SEEDED,
  );
});

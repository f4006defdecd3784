import fc from 'fast-check';
import { inSentence } from '../../src/evidence/text/sentence';
import { SEEDED, splitsPair, textWithRange } from '../support/awkwardText';
import { pdfText, textFile } from '../support/sourceTexts';

function snippetOf(source, words) {
  const start = source.text.indexOf(words);
  return inSentence(source, { start, end: start + words.length });
}

function sentenceOf(source, words) {
  const { before, excerpt, after } = snippetOf(source, words);
  return before + excerpt + after;
}

describe('the sentence around "lamp" is the part in ⟦ ⟧', () => {
  test.each([
    'It was dark. ⟦The lamp failed again.⟧ Nobody came.',
    'Why? ⟦“The lamp failed!”⟧ She left.',
    '⟦“Who lit it?” asked the lamp keeper.⟧ Nobody knew.',
    'It was dark. ⟦Dr. Reed and Mrs. J. K. Hale lit the lamp in St. Ives.⟧ It held.',
    '⟦No light (e.g. Type 4, cf. Fig. 2) beats a lamp in the U.S. Navy.⟧ It held.',
    '⟦Reed et al. (2019) tried lamp No. 5, oil, etc. and gave up.⟧ It held.',
    'They had oil, wicks, etc. ⟦The lamp held.⟧',
    'Costs fell.[3] ⟦The lamp is under Docket No. HB-12.⟧ It held.',
    'The answer was no. ⟦The lamp held.⟧',
    'It ended in 2019. ⟦Each lamp drew 1.5 kW at example.org.⟧ 12 failed.',
    'Costs fell.3 ⟦The lamp held.4⟧ Birds came.',
    '⟦Das gilt z. B. für die lamp bzw. Leuchte.⟧ Sie hielt.',
    '⟦Well... the lamp held.⟧ Good.',
    '天黑了。⟦他说：“lamp 坏了，很暗。”⟧没有人来。',
    'حل الظلام. ⟦هل انطفأ lamp الليلة؟⟧ لم يأت أحد.',
    'It was dark on the quay that night. ⟦No single keeper in\nPort Wrenlow could recall a time when the lamp had not\nbeen lit.⟧ Nobody came.',
    '## Findings\n⟦The lamp held⟧\n## Costs',
    'Intro.\n\n## ⟦The lamp trial⟧\nIt held.',
    'Buy:\n- oil\n- ⟦one lamp and a wick⟧\n- rope',
    '1. Buy oil.\n⟦2. Light the lamp.⟧\n3. Wait.',
    '| Part | Cost |\n⟦| lamp | 420 |⟧\n| pole | 90 |',
    'A title\n\n⟦the lamp held⟧\n\nMore',
    '⟦Not once,\nIn rain,\nthe lamp\nwent out.⟧ The end.',
  ])('%j', marked => {
    const source = textFile(marked.replace(/[⟦⟧]/g, ''));
    expect(sentenceOf(source, 'lamp')).toBe(marked.split(/[⟦⟧]/)[1]);
  });
});

test('a quote over two sentences gets both, and a whole sentence gets no more', () => {
  const source = textFile('One fell. Two held on. Three went out. Four lit.');
  expect(sentenceOf(source, 'held on. Three')).toBe(
    'Two held on. Three went out.',
  );
  expect(sentenceOf(source, 'Two held on.')).toBe('Two held on.');
});

test("a PDF's unmarked heading stays out of the sentence under it", () => {
  const source = pdfText([
    'The trial ran for a year on all of the blocks of the old waterfront.\n' +
      '2.1 Power and Cost\n' +
      'Each lamp used less power than the one that it replaced on the\n' +
      'same pole.',
  ]);
  expect(snippetOf(source, 'lamp').before).toBe('Each ');
});

test.each(['\n\n', '\n', ''])(
  'context stops at the edge of a page that ends in %j',
  pageEnd => {
    const source = pdfText(['and so', 'the lamp held', 'harbor 3'], pageEnd);
    expect(snippetOf(source, 'lamp')).toMatchObject({
      page: 2,
      before: 'the ',
      after: ' held',
    });
  },
);

test('an endless sentence is cut between words, at most 500 characters away', () => {
  const words = 'onward '.repeat(2000);
  const { before, after } = snippetOf(
    textFile(`${words}lamp ${words}`),
    'lamp',
  );
  expect(before).toBe('onward '.repeat(71));
  expect(after).toBe(' onward'.repeat(71));
});

test("for any range, the parts are the source's own text and split no character", () => {
  fc.assert(
    fc.property(textWithRange(400), ([text, range]) => {
      const { before, excerpt, after } = inSentence(textFile(text), range);
      const start = range.start - before.length;
      const end = range.end + after.length;
      expect(excerpt).toBe(text.slice(range.start, range.end));
      expect(before + excerpt + after).toBe(text.slice(start, end));
      expect(splitsPair(text, start) || splitsPair(text, end)).toBe(false);
    }),
    SEEDED,
  );
});

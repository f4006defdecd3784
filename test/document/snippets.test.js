import {
  inSentence,
  readFragment,
  snippetAt,
} from '../../src/document/snippets';
import { rangeOf, said } from '../support/asRead';
import {
  markdownFile,
  markedPdf,
  pdfText,
  textFile,
} from '../support/sourceTexts';

const marked = ({ before, words, after }) => `${before}⟦${words}⟧${after}`;
const sentenceOf = (source, words) =>
  inSentence(source, rangeOf(source, words));
const previewOf = (source, words) =>
  marked(snippetAt(source, rangeOf(source, words)));

describe('the sentence around "lamp" is the part in ⟦ ⟧', () => {
  test.each([
    'It was dark. ⟦The lamp failed again.⟧ Nobody came.',
    'Why? ⟦“The lamp failed!”⟧ She left.',
    '⟦“Who lit it?” asked the lamp keeper.⟧ Nobody knew.',
    '⟦“Who lit the lamp?” Mr. Hale asked.⟧ Nobody knew.',
    '⟦Critics say “the lamp is safe. It will hold”, but it is not.⟧ We left.',
    '⟦The lamp (it failed! Twice) is not safe.⟧ We left.',
    'It was dark. ⟦Dr. Reed and Mrs. J. K. Hale lit the lamp in St. Ives.⟧ It held.',
    '⟦No light (e.g. Type 4, cf. Fig. 2) beats a lamp in the U.S. Navy.⟧ It held.',
    '⟦Reed et al. (2019) tried lamp No. 5, oil, etc. and gave up.⟧ It held.',
    '⟦Sgt. Reed of Wick Inc. Europe lit the lamp at 9 p.m. Monday.⟧ It held.',
    'They had oil, wicks, etc. ⟦The lamp held.⟧',
    'It came from the U.S. ⟦The lamp held.⟧',
    'Costs fell.[3] ⟦The lamp is under Docket No. HB-12.⟧ It held.',
    'The answer was no. ⟦Each lamp held.⟧',
    'It ended in 2019. ⟦Each lamp drew 1.5 kW at example.org.⟧ 12 failed.',
    'Costs fell.3 ⟦The lamp held.4⟧ Birds came.',
    '⟦Das gilt z. B. am 3. Mai für die lamp bzw. Leuchte.⟧ Sie hielt.',
    '⟦А. С. Пушкин зажёг lamp в г. Москве.⟧ Она горела.',
    '⟦Il a dit : « La lamp tient. »⟧ Puis il partit.',
    '⟦Well... I . . . I lit the lamp.⟧ Good.',
    'so it failed . ⟦the lamp held .⟧ good .',
    '天黑了。⟦他说：“lamp 坏了，很暗。”⟧没有人来。',
    '⟦「lamp が消えた。」と彼は言った。⟧誰も来ない。',
    'حل الظلام. ⟦هل انطفأ lamp الليلة؟⟧ لم يأت أحد.',
    'रात हुई। ⟦lamp बुझ गया।⟧ कोई नहीं आया।',
    'Buy:\n- oil\n- ⟦one lamp and a wick⟧\n- rope',
    '1. Buy oil.\n2. ⟦Light the lamp.⟧\n3. Wait.',
    'A title\n\n⟦the lamp held⟧\n\nMore',
    'Dear Ann,\n\n⟦the lamp held.⟧',
    '⟦Not once,\nIn rain,\nthe lamp\nwent out.⟧ The end.',
    '⟦No keeper on the whole of the north quay has ever said that\n\nthe lamp is safe.⟧',
  ])('%j', text => {
    const { before, words, after } = sentenceOf(
      textFile(text.replace(/[⟦⟧]/g, '')),
      'lamp',
    );
    expect(before + words + after).toBe(
      text.split(/[⟦⟧]/)[1].replace(/\n+/g, ' '),
    );
  });
});

test('a quote over two sentences gets both, and a whole sentence gets no more', () => {
  const source = textFile('One fell. Two held on. Three went out. Four lit.');
  expect(marked(sentenceOf(source, 'held on. Three'))).toBe(
    'Two ⟦held on. Three⟧ went out.',
  );
  expect(marked(sentenceOf(source, 'Two held on.'))).toBe('⟦Two held on.⟧');
});

test('a quote past a footnote leaves it out, and keeps the stored slice and its first page', () => {
  const source = markedPdf([
    'It rained. The wall is not\n\n⟦footnote:¹ Built in 1902. Mended since.⟧',
    'safe for walkers. We left.',
  ]);
  const range = {
    start: source.text.indexOf('is not'),
    end: source.text.indexOf(' for'),
  };
  const snippet = inSentence(source, range);
  expect(marked(snippet)).toBe('The wall ⟦is not safe⟧ for walkers.');
  expect(snippet).toMatchObject({
    page: 1,
    excerpt: source.text.slice(range.start, range.end),
  });
  expect(marked(sentenceOf(source, '1902'))).toBe('Built in ⟦1902⟧.');
});

test.each(['\n\n', '\n', ''])(
  'a sentence crosses the edge of a page that ends in %j',
  pageEnd => {
    const source = pdfText(['It is not', 'true that the lamp held.'], pageEnd);
    expect(sentenceOf(source, 'lamp')).toMatchObject({
      page: 2,
      before: 'It is not true that the ',
      after: ' held.',
    });
  },
);

test('an endless sentence is cut between words, and loses none', () => {
  const text = 'onward '.repeat(3000).trim();
  const sentences = said(textFile(text));
  expect(sentences.join(' ')).toBe(text);
  expect(
    Math.max(...sentences.map(({ length }) => length)),
  ).toBeLessThanOrEqual(1200);
});

test('no sentence of an endless paragraph is cut', () => {
  const sentence =
    'Dr. Hale and Mr. J. Reed found no sign that the\npier is safe.';
  for (const lineEnd of ['\n', ' ']) {
    const text = `${sentence}\n`.replaceAll('\n', lineEnd).repeat(400);
    expect(new Set(said(markdownFile(text)))).toEqual(
      new Set([sentence.replace('\n', ' ')]),
    );
  }
});

describe('a preview', () => {
  test('is one line, cut between words', () => {
    const source = markdownFile(
      'Every single evening the keeper of the\nnorth quay lit the **old** lamp, and\n\nwrote the hour down in a ledger that nobody read.',
    );
    expect(previewOf(source, 'old** lamp')).toBe(
      '…the keeper of the north quay lit the ⟦old lamp⟧, and wrote the hour down in a ledger…',
    );
  });

  test.each([
    ['The rent is ~~$900~~ $950.', '$900', 'The rent is ~~⟦$900⟧~~ $950.'],
    ['See [the plan](plan.md).', 'plan.md', 'See [the plan](⟦plan.md⟧).'],
  ])(
    'of words in no sentence of %j shows their marks',
    (text, words, preview) => {
      expect(previewOf(markdownFile(text), words)).toBe(preview);
    },
  );
});

test.each([
  ['text', 'so the\n⟦tide\n   came⟧ in\nearly', 'so the ⟦tide came⟧ in early'],
  [
    'pdf',
    'The\n⟦Port Wrenlow inspec-\ntion⟧ of\nit',
    'The ⟦Port Wrenlow inspection⟧ of it',
  ],
  ['pdf', '⟦Old quarry\t\t8⟧', '⟦Old quarry | | 8⟧'],
  ['pdf', '港口的\n⟦灯光\n变暗⟧了', '港口的⟦灯光变暗⟧了'],
  ['text', '⟦# of **birds**⟧', '⟦# of **birds**⟧'],
  ['text', 'Buy:\n⟦- oil\n- rope⟧', 'Buy:\n⟦- oil\n- rope⟧'],
  ['text', '⟦1. That was all⟧', '⟦1. That was all⟧'],
  [
    'markdown',
    'is **⟦never** locked⟧ at [night](a.md)',
    'is ⟦never locked⟧ at night',
  ],
  ['markdown', '⟦2019. That was all⟧', '⟦2019. That was all⟧'],
  ['markdown', '⟦> 0.05 in both⟧', '⟦> 0.05 in both⟧'],
  ['markdown', '⟦one\n\ntwo⟧', '⟦one\ntwo⟧'],
  ['markdown', '⟦⟧', '⟦⟧'],
])('a stored fragment of %s, %j, reads as %j', (kind, stored, expected) => {
  const [before, excerpt, after] = stored.split(/[⟦⟧]/);
  expect(marked(readFragment(kind, { before, excerpt, after }))).toBe(expected);
});

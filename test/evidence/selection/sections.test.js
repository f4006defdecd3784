import { contains, mergeRanges } from '../../../src/document/ranges';
import { sampleChunks } from '../../../src/evidence/sampling/sampleChunks';
import { surveyOf } from '../../../src/evidence/sampling/survey';
import { markdownFile, textFile } from '../../support/sourceTexts';
import { fill, prose } from './documents';

const paragraphs = length => fill(length, () => `${prose(500).trim()}\n\n`);
const GIST = 'Silt will shut this port within ten years. '.repeat(11).trim();
const VERDICT = 'So we must dredge every other spring. '.repeat(12).trim();
const LICENCE = fill(
  15_000,
  () =>
    'Copyright stays with the owner. Use under this License is hereby allowed without warranty.\n\n',
);

/** Whether the first chunks marked as that section hold all the words. */
function reads(source, section, words, count = 8) {
  const start = source.text.indexOf(words);
  const marked = sampleChunks(source, { count }).filter(
    chunk => chunk.section === section,
  );
  return mergeRanges(marked).some(range =>
    contains(range, { start, end: start + words.length }),
  );
}

test.each([
  ['Abstract\n\n', '7 Conclusions and Future Work\n\n'],
  ['## Executive summary\n\n', '## 5. Concluding remarks\n\n'],
  ['Summary\n=======\n\n', 'Chapter 9: Summary and outlook\n\n'],
  ['SUMMARY: ', '**Conclusion.** '],
  ['Abstract—', 'VI. DISCUSSION\n\n'],
  ['Zusammenfassung\n\n', '6 Fazit und Ausblick\n\n'],
  ['Résumé\n\n', 'Conclusion générale\n\n'],
  ['Resumen ejecutivo\n\n', '4. Conclusiones\n\n'],
  ['摘要：', '五、结论\n\n'],
  ['要旨\n\n', '5 おわりに\n\n'],
])('%j and %j are read first', (summary, conclusion) => {
  const source = markdownFile(
    `${paragraphs(4000)}${summary}${GIST}\n\n${paragraphs(90_000)}${conclusion}${VERDICT}\n\n${paragraphs(20_000)}`,
  );
  expect(reads(source, 'summary', GIST)).toBe(true);
  expect(reads(source, 'conclusion', VERDICT)).toBe(true);
});

test.each([
  ['with page numbers', 'Summary ..... 2\nTides ..... 5\nConclusion ..... 9'],
  ['with long leaders', `EXECUTIVE SUMMARY${'.'.repeat(140)}ES-1`],
  ['without them', 'Summary\n\nTides\n\nSand\n\nConclusion\n\n'.repeat(20)],
  ['of links', '- [Summary](#summary)\n- [Conclusion](#conclusion)'],
])('contents %s are not taken for the summary', (_, contents) => {
  const source = markdownFile(
    `${contents}\n\n${paragraphs(5000)}# Abstract\n\n${GIST}\n\n${paragraphs(60_000)}`,
  );
  expect(reads(source, 'summary', GIST)).toBe(true);
});

test('a wrapped line is no title', () => {
  const source = textFile(
    `${paragraphs(40_000)}The pilots talked all night and still could come to no\nconclusion. ${VERDICT}\n\n${paragraphs(9000)}`,
  );
  expect(reads(source, 'conclusion', VERDICT)).toBe(false);
});

test("the conclusion is the last chapter's, and not an appendix's", () => {
  const part = title => `# ${title}\n\n${paragraphs(20_000)}`;
  const source = markdownFile(
    `${part('Tides')}${part('Sand')}${part('Conclusion')}# Conclusion\n\n${VERDICT}\n\n${part('Appendix A')}${part('Conclusion')}`,
  );
  expect(reads(source, 'conclusion', VERDICT)).toBe(true);
});

test.each([
  ['nothing', ''],
  ['a licence', LICENCE],
  ['an appendix', `APPENDIX A\n\n${paragraphs(30_000)}`],
])('a story has its opening and its ending read, before %s', (_, after) => {
  const source = textFile(
    `THE SILT\n\nBy Ann Keel\n\n${GIST}\n\n${paragraphs(400_000)}${VERDICT}\n\n${after}`,
  );
  expect(reads(source, 'opening', GIST)).toBe(true);
  expect(reads(source, 'ending', VERDICT)).toBe(true);
});

test('without a summary, the end of the introduction is read, and the discussion beside the conclusion', () => {
  const finding = 'The channel lost a foot of depth each year. '
    .repeat(9)
    .trim();
  const source = markdownFile(
    `# Introduction\n\n${paragraphs(5000)}${GIST}\n\n# Methods\n\n${paragraphs(90_000)}# Discussion\n\n${finding}\n\n${paragraphs(9000)}# Conclusion\n\n${VERDICT}`,
  );
  expect(reads(source, 'aim', GIST, 12)).toBe(true);
  expect(reads(source, 'conclusion', finding, 12)).toBe(true);
  expect(reads(source, 'conclusion', VERDICT, 12)).toBe(true);
});

test('a document that is a licence opens where its words do', () => {
  const grant = 'This License hereby lets you share the chart. '
    .repeat(7)
    .trim();
  const source = textFile(
    `${grant}\n\n${LICENCE.slice(0, 1500)}\n\n${GIST}\n\n${LICENCE.repeat(4)}`,
  );
  expect(reads(source, 'opening', grant)).toBe(true);
});

test('a closing summary can be a list', () => {
  const points = '▶ Dredge in spring\n\n▶ Move the buoys';
  const source = textFile(`${paragraphs(60_000)}Summary\n\n${points}`);
  expect(reads(source, 'conclusion', points)).toBe(true);
});

test('a summary under a run-in title ends at the next one', () => {
  const text = `SUMMARY: ${GIST}\n\nADDRESSES: ${paragraphs(9000)}`;
  const [summary] = surveyOf(textFile(text), 'summary').sections;
  expect(text.slice(summary.start, summary.end).trim()).toBe(GIST);
});

test('a licence is read last, and marked', () => {
  const body = paragraphs(9000);
  const alreadyRead = [{ start: 0, end: body.length + 1300 }];
  const chunks = sampleChunks(textFile(body + LICENCE), {
    count: 4,
    alreadyRead,
  });
  expect(chunks.map(chunk => chunk.section)).toEqual(
    Array(4).fill('apparatus'),
  );
});

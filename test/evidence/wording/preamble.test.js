import { withoutPreamble } from '../../../src/evidence/wording/preamble';

const SAID = 'the pier is closed for the winter.';

test.each([
  'However, ',
  'In summary, ',
  'SUMMARY: ',
  'Okay , so , um ',
  'And uh, you know, ',
])('%j says nothing', preamble => {
  expect(withoutPreamble(preamble + SAID)).toBe(SAID);
});

test.each([
  `Perhaps, ${SAID}`,
  `No, ${SAID}`,
  `If so, ${SAID}`,
  `Myth: ${SAID}`,
  `In May, ${SAID}`,
  'So many of the boats are in the harbor.',
  'ER visits by the crews are rising in the winter.',
  'Methods, tools and the rules of the trade are changing.',
  'Um die Brücke zu retten, ist der Hafen für die Boote nicht offen.',
  'However, ',
])('%j stays whole', text => {
  expect(withoutPreamble(text)).toBe(text);
});

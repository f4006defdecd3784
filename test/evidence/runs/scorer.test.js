import { sentencesIn } from '../../../src/document/sentences';
import { candidatesAmong } from '../../../src/evidence/runs/choosing/candidates';
import layers from '../../../src/evidence/runs/choosing/scorer/layers.json';
import {
  isInVocabulary,
  wordTraits,
} from '../../../src/evidence/runs/choosing/scorer/vocabulary';
import { worthOf } from '../../../src/evidence/runs/choosing/scorer/worth';
import { traitsOf } from '../../../src/evidence/runs/choosing/traits/traits';
import { atOnce } from '../../../src/evidence/sampling/steps';
import { markdownFile, wholeOf } from '../../support/sourceTexts';

function read(text) {
  const source = markdownFile(text);
  const sentences = sentencesIn(source, wholeOf(source));
  return [source, atOnce(candidatesAmong(source, sentences))];
}

const worthsIn = text => atOnce(worthOf(...read(text)));

test('the weights were fitted for as many traits as there are', () => {
  const [traits] = atOnce(traitsOf(...read('The tide rose.')));
  const count = traits.length + wordTraits(['tide']).length;
  expect(layers.sentence).toHaveLength(count);
  expect(layers.document).toHaveLength(count);
});

test.each([
  [
    'We found that the sea wall reduced flooding in the town.',
    'For example, the sea wall is drawn in grey on the map.',
  ],
  [
    'This report recommends that the town raise its sea wall.',
    'She turned her head and looked at the grey sea wall.',
  ],
])('in one place, %j outranks %j', (...sentences) => {
  const [better, worse] = sentences.map(
    sentence =>
      worthsIn(
        `The town lies on a low coast.\n\n${sentence}\n\nThe tides are highest in March.`,
      )[1],
  );
  expect(better.asClaim).toBeGreaterThan(worse.asClaim);
  expect(better.asLead).toBeGreaterThan(worse.asLead);
});

test.each([
  ['The old bridge will close in May.', true],
  ['Die alte Brücke war also schon im Mai für den Verkehr gesperrt.', false],
  ['图书馆明年继续夜间开放，见 open source 一节。', false],
])('the words of %j are weighed: %s', (text, isWeighed) => {
  expect(isInVocabulary(read(text)[1])).toBe(isWeighed);
});

test.each([
  'One.',
  '# Only a heading',
  '?! ... ---',
  'The constructor calls toString and valueOf.',
  '管理委员会决定继续开放。周日除外。',
  '| 1 | 2 |\n|---|---|\n| 3 | 4 |',
])('%j has finite scores', text => {
  const scores = worthsIn(text).flatMap(Object.values);
  expect(scores.length).toBeGreaterThan(0);
  expect(scores.every(Number.isFinite)).toBe(true);
});

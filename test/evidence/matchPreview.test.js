import { findOccurrences } from '../../src/evidence/clips/occurrences';
import { matchPreview } from '../../src/evidence/display/matchPreview';
import { textFile } from '../support/sourceTexts';

test.each([
  ['# Costs\n\nEach lamp held.\n', '# Costs Each [lamp] held.'],
  [
    'Volunteers counted grounded birds under each\nlamp and reported no rise in accidents otherwise.',
    '…counted grounded birds under each [lamp] and reported no rise in accidents…',
  ],
  [
    `${'灯'.repeat(50)}lamp${'光'.repeat(50)}`,
    `…${'灯'.repeat(40)}[lamp]${'光'.repeat(40)}…`,
  ],
])('the match in %j is previewed as %j', (text, expected) => {
  const [match] = findOccurrences(textFile(text), 'lamp').occurrences;
  const { before, excerpt, after } = matchPreview(match);
  expect(`${before}[${excerpt}]${after}`).toBe(expected);
});

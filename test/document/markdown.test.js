import { blocksIn } from '../../src/document/blocks';
import { rangeOf, said, shown, styled } from '../support/asRead';
import { markdownFile, wholeOf } from '../support/sourceTexts';

const note = (...lines) => markdownFile(lines.join('\n'));

test.each([
  ['The **main** lamp is _never_ `off`.', 'The main lamp is never off.'],
  [
    'See [the plan](https://example.org "Plan") or <https://example.org>.',
    'See the plan or https://example.org.',
  ],
  [
    'See [the plan] and [its map][m].\n\n[The  Plan]: a.md\n[m]: b.md',
    'See the plan and its map.',
  ],
  [
    'He wrote [sic] in [1][2] of a[i][j].',
    'He wrote [sic] in [1][2] of a[i][j].',
  ],
  ['Fix [Bug][UI] in [get(a[, b])](api.md).', 'Fix [Bug][UI] in get(a[, b]).'],
  ['Ask [[Ann]] or [[People/Bo|Bo]]. ^a1b2c3', 'Ask Ann or Bo.'],
  [
    'Set max\\_load for R&amp;D &#8211; &bogus;',
    'Set max_load for R&D – &bogus;',
  ],
  ['It is <b>low</b> <span class="x">tide</span>.', 'It is low tide.'],
  [
    '<aside>\n  <p>\n    Ask [Ann](a.md) **now**.\n  </p>\n</aside>',
    'Ask Ann now.',
  ],
  ['Use Vec<T> with <your name>.', 'Use Vec<T> with <your name>.'],
  [
    'It is ==not== safe, as a==b and c==d.',
    'It is not safe, as a==b and c==d.',
  ],
  ['The rent is ~~$900~~ $950.', 'The rent is $950.'],
  ['It is ~old~ <del>cheap</del> dear ~~too~~.', 'It is dear.'],
  [
    'Walk ~5 km to ~10 km, or 10~20 and 30~40.',
    'Walk ~5 km to ~10 km, or 10~20 and 30~40.',
  ],
  [
    '<del>\n\nIt is cheap.\n\nIt is free.\n\n</del>\n\nIt is dear.',
    'It is dear.',
  ],
  [
    'It is <span style="text-decoration: line-through">not</span> dear.',
    'It is dear.',
  ],
  ['A stray <s> strikes nothing.', 'A stray <s> strikes nothing.'],
  [
    'It has 10<sup>6</sup> or 2<sup>n</sup> cells of CO<sub>2</sub>.',
    'It has 10⁶ or 2^n cells of CO₂.',
  ],
  ['Take 5 m^2^ of H~2~O.', 'Take 5 m² of H₂O.'],
  ['It is 2*3*4, or $a_i*b_j*c$.', 'It is 2*3*4, or $a_i*b_j*c$.'],
  [
    'Use x**2 + y**2 or a*b*c in __init__().',
    'Use x**2 + y**2 or a*b*c in __init__().',
  ],
  ['It costs $450[^2] a year<sup>[3]</sup>.', 'It costs $450 a year.'],
  [
    'Prices rose sharply¹ by weight/height².',
    'Prices rose sharply by weight/height².',
  ],
  ['The pier <!-- check --> is %%not sure%% shut.', 'The pier is shut.'],
  ['The pier is\n<!-- check -->\nnot safe.', 'The pier is not safe.'],
  ['The pier ![map](a.png) is ![[b.png|300]] shut.', 'The pier is shut.'],
  ['::: note\nA [plain]{.underline} word.\n:::', 'A plain word.'],
  [
    '> The pier at\n> Port Wrenlow is shut.',
    'The pier at Port Wrenlow is shut.',
  ],
  ['港口的\n灯光变暗了。', '港口的灯光变暗了。'],
  ['**注意：**灯**很**暗，**快**修。', '注意：灯很暗，快修。'],
  ['항구의\n불빛이 어둡다.', '항구의 불빛이 어둡다.'],
])('%j says %j', (typed, sentence) => {
  expect(said(note(typed))).toEqual([sentence]);
});

test('marks become styles, and struck words are still shown', () => {
  const source = note(
    'A **bold *deep*** [link](x), `code` and ~~old~~ word[^1].',
  );
  expect(shown(source)).toEqual(['A bold deep link, code and old word¹.']);
  expect(
    ['strong', 'emphasis', 'link', 'code', 'struck', 'noteMark'].map(style =>
      styled(source, style).join(''),
    ),
  ).toEqual(['bold deep', 'deep', 'link', 'code', 'old', '¹']);
});

test('blocks have their kinds, levels and markers', () => {
  expect(
    shown(
      note(
        ...[
          '## Costs {#costs}',
          '- oil',
          '  - [x] wicks',
          '',
          '  Both are dear.',
          '',
          '3. Order',
          '',
        ],
        ...[
          '> [!note] Tides',
          '> Low at six.',
          '>> Or seven.',
          '',
          '```sh',
          '# run',
          '  make',
          '```',
        ],
        ...[
          'Birds',
          '=====',
          '***',
          '[^1]: Counted by',
          '    hand.',
          '[^b]: Twice.',
        ],
      ),
    ),
  ).toEqual([
    { heading2: 'Costs' },
    { 'listItem1 •': 'oil' },
    { 'listItem2 ☑': 'wicks' },
    { listItem1: 'Both are dear.' },
    { 'listItem1 3.': 'Order' },
    { quote1: 'note Tides\nLow at six.' },
    { quote2: 'Or seven.' },
    { code: '# run\n  make' },
    { heading1: 'Birds' },
    { aside: '* * *' },
    { 'footnote 1': 'Counted by hand.' },
    { 'footnote b': 'Twice.' },
  ]);
});

test.each([
  [
    '| Site | Nests | Eggs |\n|---|---|---|\n| Quarry. Old | ~~4~~ | 8 |\n|| `a\\|b` | |',
  ],
  [
    '<table><tr><th>Site</th><th>Nests</th><th>Eggs</th></tr>\n<tr>\n<td>Quarry. Old</td>\n<td></td><td><p>8</p></td></tr><tr><td></td><td>a|b</td><td></td></tr></table>',
  ],
])('a table row is one sentence, empty cells included: %j', typed => {
  expect(said(note(typed))).toEqual([
    'Site | Nests | Eggs',
    'Quarry. Old | | 8',
    '| a|b |',
  ]);
});

test('front matter, comments, definitions and pictures are asides', () => {
  const source = note(
    '---',
    'tags: [pier]',
    '---',
    '%%',
    'draft',
    '',
    'notes',
    '%%',
    '',
    'It held.',
    '',
    '<!-- ask',
    '',
    'Ann -->',
    '[a]: b.md',
    '',
    '![Map](m.png)',
  );
  expect(said(source)).toEqual(['It held.']);
  expect(shown(source).map(block => block.aside)).toEqual([
    'tags: [pier]',
    'draft\nnotes',
    undefined,
    'ask Ann',
    '[a]: b.md',
    '[Image: Map]',
  ]);
});

test.each([
  '---\nIt held.\n\n---',
  '<!-- never closed\n\nIt held.',
  '<!-- a --> It held.',
  '%%\nIt held.',
])('%j hides no body text', typed => {
  expect(said(note(typed)).join(' ')).toContain('It held.');
});

describe('far into a long file', () => {
  const FILLER =
    'The keeper lit the **lamp** at dusk.\n\n```\nlight()\n\n```\n\n';
  const around = (source, words) => blocksIn(source, rangeOf(source, words));

  test.each([
    ['code', '```\n', '\n```'],
    ['aside', '<!--\n', '\n-->'],
  ])('a window inside %s knows it', (kind, opener, closer) => {
    const lines = '# a line\n\n'.repeat(9000);
    for (const before of ['', FILLER.repeat(25_000)]) {
      const source = note(
        `${before}${opener}${lines}# needle\n${lines}end${closer}\n\n# After`,
      );
      expect(around(source, 'needle')).toMatchObject([
        { kind, continues: true },
      ]);
      expect(around(source, 'After')).toMatchObject([{ kind: 'heading' }]);
    }
  });

  test('every row of a long table is a row', () => {
    const source = note('| a | b |', '|---|---|', '| pier | |\n'.repeat(2000));
    expect(new Set(said(source))).toEqual(new Set(['a | b', 'pier |']));
    expect(styled(source, 'strong')).toEqual(['a', ' | ', 'b']);
  });

  test('the items of a long outline keep their depth', () => {
    const source = note('- top', '\t- pier\n\t\t- lamp\n'.repeat(1000));
    const depths = blocksIn(source, wholeOf(source)).map(
      ({ text, level }) => `${text} ${level}`,
    );
    expect(new Set(depths)).toEqual(new Set(['top 1', 'pier 2', 'lamp 3']));
  });

  test('struck words stay out of an endless paragraph', () => {
    const source = note(
      'The rent is ~~much too low. It is~~ fair. '.repeat(600),
    );
    expect(new Set(said(source))).toEqual(new Set(['The rent is fair.']));
  });

  test.each([
    ['![Map](data:image/png;base64,DATA)', '[Image: Map]'],
    ['<img width="3" src="data:image/png;base64,DATA" alt="">', '[Image]'],
  ])(
    'a picture of 2 MB in %s is a placeholder that a sentence passes',
    (picture, aside) => {
      const source = note(
        `The pier at ${picture.replace('DATA', 'Qk0+'.repeat(500_000))} Port Wrenlow is shut.`,
      );
      expect(shown(source, { start: 1_000_000, end: 1_000_001 })).toEqual([
        { aside },
      ]);
      expect(said(source)).toEqual(['The pier at Port Wrenlow is shut.']);
    },
  );
});

test.each(['|---|---|', '| :-- | --: |'])(
  'trailing spaces after %j do not undo a long table',
  rule => {
    const rows = Array.from({ length: 200 }, (_, n) => `North | ${n}`);
    const lines = ['| Pool | Count |', rule, ...rows.map(row => `| ${row} |`)];
    expect(said(note(...lines.map(line => `${line}  `)))).toEqual([
      'Pool | Count',
      ...rows,
    ]);
  },
);

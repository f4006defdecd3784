import {
  blocksOf,
  BOLD,
  layOut,
  line,
  page,
  paragraph,
  prose,
  read,
  run,
} from '../../support/printedPages';

const RAISED = { size: 6.5, rise: 3.5 };
const LOWERED = { size: 6.5, rise: -1.8 };

const readLine = (...parts) => read(page(line(parts, 72, 200)));
const readRuns = (runs, more) => blocksOf(layOut([page(runs, more)]));

describe('raised and lowered digits', () => {
  test.each([
    ['The tank holds 10', '4', 'The tank holds 10⁴'],
    ['The deck is 80 m', '2', 'The deck is 80 m²'],
    ['It weighs 3 × 10', '-5', 'It weighs 3 × 10⁻⁵'],
    ['There are 2', 'n', 'There are 2ⁿ'],
    ['We take (a + b)', '2', 'We take (a + b)²'],
    ['It sails on the 21', 'st', 'It sails on the 21st'],
    ['A berth costs $380', '3', 'A berth costs $380⟦noteMark:³⟧'],
    ['It was built in 1998', '2', 'It was built in 1998⟦noteMark:²⟧'],
    ['The hull is sound,', '4,5', 'The hull is sound,⟦noteMark:⁴,⁵⟧'],
  ])('%s^%s', (before, raised, expected) => {
    expect(readLine(before, [raised, RAISED], ' in all.')).toEqual([
      `${expected} in all.`,
    ]);
  });

  test('a lowered digit stays in its formula', () => {
    expect(readLine('It gives off CO', ['2', LOWERED], ' at sea.')).toEqual([
      'It gives off CO₂ at sea.',
    ]);
  });

  test('an exponent that is drawn last finds its place', () => {
    const [before, exponent, after] = line(
      ['About 10', ['6', RAISED], ' litres.'],
      72,
      200,
    );
    expect(read(page([before, after, exponent]))).toEqual([
      'About 10⁶ litres.',
    ]);
  });
});

describe('bold that is made by printing twice', () => {
  const parts = line(['The toll is ', '1100', ' crowns in all.'], 72, 200);
  const again = each => ({ ...each, x: each.x + 0.3 });
  const glyphs = line([...'The toll is 1100 crowns in all.'], 72, 200);

  test.each([
    ['at once', [parts[0], parts[1], again(parts[1]), parts[2]]],
    ['afterwards', [parts, again(parts[1])]],
    ['as a whole line', [parts, parts.map(again), parts.map(again).map(again)]],
    ['glyph by glyph', glyphs.map(glyph => [glyph, again(glyph)])],
  ])('is read once when drawn %s', (_, runs) => {
    expect(read(page(runs))).toEqual(['The toll is 1100 crowns in all.']);
  });

  test('different words in one place are both kept whole', () => {
    expect(
      read(
        page([
          run('Sailing at noon', 72, 200),
          run('Cancelled today', 74, 200),
        ]),
      ),
    ).toEqual(['Sailing at noon', 'Cancelled today']);
  });
});

describe('an accent that is a glyph of its own', () => {
  test('joins the letter drawn after or before it', () => {
    expect(
      readLine('Malm', ['¨', { gap: 1.1 }], ['o harbour', { gap: -4.4 }]),
    ).toEqual(['Malmö harbour']);
    expect(
      readLine('The cafe', ['´', { gap: -4.4 }], [' is shut', { gap: 1.1 }]),
    ).toEqual(['The café is shut']);
  });

  test('stays as it is where it has room of its own', () => {
    expect(readLine('Type `ls` for ~5 files, or x^2')).toEqual([
      'Type `ls` for ~5 files, or x^2',
    ]);
  });
});

describe('letter-spaced words', () => {
  test.each([1, 2.5, 5, 8])('are closed up at %d points', gap => {
    const letters = [...'Tide table for May'].map(letter => [letter, { gap }]);
    expect(readLine(...letters)).toEqual(['Tide table for May']);
  });

  test('are closed up when typed with spaces', () => {
    expect(readLine('H I G H   W A T E R at noon.')).toEqual([
      'HIGH WATER at noon.',
    ]);
  });

  test.each([
    'Tick one of a b c d e here.',
    'Let x = a + b - c now.',
    'Dial 9 1 4 2 7 first.',
    'So it is up to us.',
  ])('are not seen in "%s"', text => expect(readLine(text)).toEqual([text]));
});

test('a drop cap starts its word', () => {
  const text = prose(0, 3);
  expect(
    read(
      page([
        run('T', 72, 226, { size: 44 }),
        paragraph(text.slice(1), 102, 200),
      ]),
    ),
  ).toEqual([text]);
});

test.each([90, 180, 270])(
  'text turned by %d degrees reads as if upright',
  angle => {
    const [cos, sin] = [Math.cos, Math.sin].map(of =>
      of((angle * Math.PI) / 180),
    );
    const turned = paragraph(prose(0, 3), -200, 0, { width: 400, angle }).map(
      ({ x, y, ...rest }) => ({
        ...rest,
        x: 300 + x * cos - y * sin,
        y: 400 + x * sin + y * cos,
      }),
    );
    expect(read(page(turned))).toEqual([prose(0, 3)]);
  },
);

test('upright glyphs set one below the other are vertical writing', () => {
  const runs = ['船は夜明けに', '港を出た︒'].map((text, column) =>
    [...text].map((glyph, row) => ({
      ...run(glyph, 400 - 16 * column, 200 + 10 * row),
      width: 10,
    })),
  );
  expect(layOut([page(runs)]).text).toBe('船は夜明けに\n港を出た。\n\n');
});

describe('right-to-left text', () => {
  const fromTheRight = glyphs => line([...glyphs].reverse(), 72, 200);

  test('reads alike from a whole line and from glyphs', () => {
    const text = 'המחיר 1,250 שקל (כולל מס) אצל North Yard בלבד.';
    const glyphs = text.match(/1,250|North Yard|./g);
    expect(readRuns([run(text, 72, 200)])).toEqual([text]);
    expect(readRuns(fromTheRight(glyphs))).toEqual([text]);
    expect(readRuns(fromTheRight(glyphs).reverse())).toEqual([text]);
  });

  test.each([
    ['two letters', ['س', 'لا', 'م'], 'سلام'],
    ['one joined form', ['\uFEB3', '\uFEFC', '\uFEE1'], 'سلام'],
    ['two letters in reverse', ['ا', 'أل', 'م', 'ل'], 'الأمل'],
  ])('keeps the order of a lam-alef given as %s', (_, glyphs, word) => {
    expect(readRuns(fromTheRight(glyphs))).toEqual([word]);
  });
});

describe('struck-out words', () => {
  const whole = run('Dogs are not allowed on deck.', 72, 200);
  const [, { x, width }] = line(['Dogs are ', 'not'], 72, 200);
  const rule = { x, y: 197, width, height: 0.5 };

  test.each([
    ['a rule', { rules: [rule] }],
    ['an annotation', { strikeOuts: [{ x, y: 191, width, height: 12 }] }],
  ])('are marked under %s', (_, marks) => {
    expect(read(page([whole], marks))).toEqual([
      'Dogs are ⟦struck:not⟧ allowed on deck.',
    ]);
  });

  test.each([
    ['an underline', { ...rule, y: 201 }],
    ["a chart's grid line", { ...rule, x: 20, width: 500 }],
  ])('are not made by %s', (_, other) => {
    expect(read(page([whole], { rules: [other] }))).toEqual([whole.text]);
  });
});

describe('a filled form', () => {
  const field = (value, x, y, width) => ({
    value,
    x,
    y: y - 12,
    width,
    height: 16,
  });

  test('has each value in its blank', () => {
    const parts = line(
      ['The berth costs ', '____________', ' a week.'],
      72,
      200,
    );
    const fields = [field('85 euros', parts[1].x, 200, parts[1].width)];
    expect(read(page([parts, run(prose(0, 1), 72, 240)], { fields }))).toEqual([
      'The berth costs 85 euros a week.',
      prose(0, 1),
    ]);
  });

  test('has each value beside its label, in whatever order the fields come', () => {
    const labels = ['Skipper:', 'Home port:', 'Crew:'].map((text, at) =>
      run(text, 72, 200 + 24 * at),
    );
    const fields = [field('4', 180, 248, 90), field('Ada Lund', 180, 200, 90)];
    expect(read(page(labels, { fields }))).toEqual([
      '⟦table:Skipper:\tAda Lund\nHome port:\t\nCrew:\t4⟧',
    ]);
  });

  test('shows which box is ticked', () => {
    const labels = [
      run('Insured:', 72, 200),
      run('Yes', 142, 200),
      run('No', 202, 200),
    ];
    const fields = [field(false, 126, 200, 12), field(true, 186, 200, 12)];
    expect(read(page(labels, { fields }))).toEqual(['Insured: ☐ Yes ☑ No']);
  });
});

test("a symbol font's letters are bullets and boxes", () => {
  const item = (sign, text, y) =>
    line(
      [
        [sign, { font: 'Wingdings-Regular' }],
        [text, { gap: 12 }],
      ],
      72,
      y,
    );
  expect(
    read(
      page([
        item('§', 'Rope', 200),
        item('\uF0FE', 'Flares', 213),
        item('¨', 'Radio', 226),
      ]),
    ),
  ).toEqual(['• Rope', '☑ Flares', '☐ Radio']);
});

test('a change of font within a word makes no space', () => {
  expect(readLine('It is ', ['un', BOLD], 'safe to land.')).toEqual([
    'It is unsafe to land.',
  ]);
});

test('a sign that TeX draws as two glyphs is one', () => {
  const font = 'CMSY10';
  expect(readLine('So x ', ['6', { font }], ['= y', { gap: -5 }])).toEqual([
    'So x ≠ y',
  ]);
  expect(readLine('So x ', ['∈', { font }], ['/', { gap: -4 }], ' A')).toEqual([
    'So x ∉ A',
  ]);
  expect(readLine('So 6=2×3')).toEqual(['So 6=2×3']);
});

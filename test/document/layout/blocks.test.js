import {
  BOLD,
  layOut,
  line,
  page,
  paragraph,
  prose,
  read,
  run,
  sentencesOf,
  tableOf,
  TYPED,
} from '../../support/printedPages';

describe('paragraphs', () => {
  test('are parted by space', () => {
    expect(
      read(
        page([
          paragraph(prose(0, 3), 72, 200),
          paragraph(prose(3, 3), 72, 246),
        ]),
      ),
    ).toEqual([prose(0, 3), prose(3, 3)]);
  });

  test('are parted by an indent', () => {
    const [first, ...rest] = paragraph(prose(3, 3), 72, 239);
    expect(
      read(page([paragraph(prose(0, 3), 72, 200), { ...first, x: 90 }, rest])),
    ).toEqual([prose(0, 3), prose(3, 3)]);
  });

  test('are read from the top when drawn from the bottom', () => {
    const runs = [
      paragraph(prose(0, 3), 72, 200),
      paragraph(prose(3, 3), 72, 260),
    ];
    expect(read(page(runs.flat().reverse()))).toEqual([
      prose(0, 3),
      prose(3, 3),
    ]);
  });

  test('keep a number that happens to start a line', () => {
    const lines = [
      'The boats that sail in the winter are listed in section',
      '4. The others are laid up from November until March.',
    ];
    expect(
      read(page(lines.map((text, at) => run(text, 72, 200 + 13 * at)))),
    ).toEqual([lines.join(' ')]);
  });

  test("keep the file's order where two sections each have two columns", () => {
    const places = [
      [72, 200],
      [320, 200],
      [72, 340],
      [320, 340],
    ];
    const sections = places.map(([x, y], at) =>
      paragraph(prose(2 * at, 3), x, y, { width: 220 }),
    );
    expect(read(page(sections))).toEqual(
      places.map((_, at) => prose(2 * at, 3)),
    );
  });
});

test.each([
  ['•', '•', '•'],
  ['1.', '2.', '3.'],
  ['(a)', '(b)', '(c)'],
  ['+', '+', '+'],
])('a list marked %s is no table', (...markers) => {
  const items = [prose(0, 2), 'Two anchors', prose(4, 2)];
  const runs = items.map((text, at) => {
    const y = [200, 226, 239][at];
    return [run(markers[at], 72, y), paragraph(text, 100, y)];
  });
  expect(read(page(runs))).toEqual(
    items.map((text, at) => `${markers[at]} ${text}`),
  );
});

test('headings get their levels from size and numbering', () => {
  const headings = [
    ['The Island Ferry', { size: 20 }],
    ['1 Crossings', BOLD],
    ['1.1 In winter', BOLD],
    ['2 Fares', BOLD],
  ];
  const runs = headings.map(([text, style], at) => [
    run(text, 72, 170 + 80 * at, style),
    paragraph(prose(at, 3), 72, 186 + 80 * at),
  ]);
  expect(
    read(page([runs, run('Never board a moving boat.', 72, 520, BOLD)])).filter(
      block => block.startsWith('⟦'),
    ),
  ).toEqual([
    '⟦heading1:The Island Ferry⟧',
    '⟦heading2:1 Crossings⟧',
    '⟦heading3:1.1 In winter⟧',
    '⟦heading2:2 Fares⟧',
  ]);
});

test('code keeps its lines and indents', () => {
  const code = [
    run('if tide > 3:', 72, 260, TYPED),
    run('sail()', 96, 272, TYPED),
  ];
  expect(read(page([paragraph(prose(0, 3), 72, 200), code]))).toEqual([
    prose(0, 3),
    '⟦code:if tide > 3:\n    sail()⟧',
  ]);
});

describe('a table with wrapped cells', () => {
  const ROWS = [
    ['Vessel', 'Work needed', 'Cost'],
    [
      'Kittiwake',
      'Replace the port shaft seal and both of the bilge pumps before May',
      '4,200',
    ],
    ['Lady of the outer isles', 'Paint', ''],
    ['Tern', '', '120'],
    ['Skua', 'Fit a new radar and have all of the wiring checked', '12,000'],
  ];
  const EDGES = [72, 160, 320, 400];

  function drawn({ padding, sink = 0, isRuled = false }) {
    let top = 200;
    const tops = [top];
    const runs = ROWS.map(row => {
      const cells = row.map((text, at) =>
        paragraph(text, EDGES[at] + 5, top + 10, {
          width: EDGES[at + 1] - EDGES[at] - 14,
        }),
      );
      const height = Math.max(...cells.map(cell => cell.length));
      top += 13 * height + padding;
      tops.push(top);
      return cells.map(cell =>
        cell.map(each => ({
          ...each,
          y: each.y + sink * 13 * (height - cell.length),
        })),
      );
    });
    const rules = [
      ...tops.map(y => ({ x: 72, y, width: 328, height: 0.5 })),
      ...EDGES.map(x => ({ x, y: 200, width: 0.5, height: top - 200 })),
    ];
    return page(runs, isRuled && { rules });
  }

  test.each([
    ['rules', { padding: 1, isRuled: true }],
    ['space between rows', { padding: 7 }],
    ['no space between rows', { padding: 0 }],
    ['cells centred in their rows', { padding: 7, sink: 0.5 }],
    ['cells at the foot of their rows', { padding: 7, sink: 1 }],
  ])('has one line a row with %s', (_, look) => {
    const byCells = drawn(look);
    const byLines = {
      ...byCells,
      runs: [...byCells.runs].sort((a, b) => a.y - b.y),
    };
    expect(read(byCells)).toEqual([tableOf(ROWS)]);
    expect(read(byLines)).toEqual([tableOf(ROWS)]);
  });
});

test.each([
  [
    'numbered rows',
    [
      ['1', 'Kittiwake', '48'],
      ['2', 'Tern', '31'],
      ['3', 'Skua', '7'],
      ['4', 'Puffin', '2'],
    ],
  ],
  [
    'years',
    [
      ['2021', 'The pier was rebuilt in stone'],
      ['2022', 'A second boat was hired'],
      ['2023', 'Fares went up'],
    ],
  ],
  [
    'words in lower case',
    [
      ['deck', 'state'],
      ['upper', 'open'],
      ['lower', 'shut'],
    ],
  ],
  [
    'one row under its header',
    [
      ['Vessel', 'Trips', 'Cost'],
      ['Tern', '', '120'],
    ],
  ],
  [
    'an empty corner',
    [
      ['', 'May', 'June'],
      ['Tern', '4', '9'],
      ['Skua', '', '2'],
    ],
  ],
  [
    'a last row with one cell',
    [
      ['Vessel', 'Trips'],
      ['Tern', '4'],
      ['Skua', ''],
    ],
  ],
])('a table with %s is read by rows', (_, rows) => {
  const runs = rows.map((row, at) =>
    row.map((text, column) => run(text, 72 + 110 * column, 200 + 14 * at)),
  );
  expect(read(page(runs))).toEqual([tableOf(rows)]);
});

test('the wide spaces of justified lines make no table', () => {
  const text = prose(0, 4).toUpperCase();
  const justified = paragraph(text, 72, 200, { width: 200 }).map(
    (each, at, all) => {
      const words = each.text.split(' ');
      const gap =
        2.78 + (all[at + 1] ? (215 - each.width) / (words.length - 1) : 0);
      return line(
        words.map((word, index) => [word, { gap: index && gap }]),
        72,
        each.y,
      );
    },
  );
  expect(read(page(justified))).toEqual([text]);
});

test('a note in the margin does not get into the sentence beside it', () => {
  const body = paragraph(prose(0, 6), 72, 200, { width: 340 });
  const note = paragraph('See the chart of the north quay', 440, 213, {
    width: 70,
    size: 8,
  });
  expect(read(page([body.slice(0, 2), note, body.slice(2)]))).toEqual([
    prose(0, 6),
    'See the chart of the north quay',
  ]);
});

test('columns drawn row by row are no table where nouns have capitals', () => {
  const columns = [
    [
      'Die Fähre verließ den Hafen vor',
      'Sonnenaufgang und erreichte die',
      'Insel am Mittag.',
    ],
    [
      'Der Kapitän schrieb lange über das',
      'Schiff und schickte alles an die',
      'Behörde in der Stadt.',
    ],
  ];
  const runs = [0, 1, 2].map(row =>
    columns.map((lines, at) => run(lines[row], 72 + 250 * at, 200 + 13 * row)),
  );
  expect(read(page(runs))).toEqual(columns.map(lines => lines.join(' ')));
});

test('values that are printed after all the labels stand beside them', () => {
  const rows = [
    ['Skipper', 'Ada Lund'],
    ['Street', '4 Quay Road'],
    ['Town', 'Bergen'],
  ];
  const runs = [0, 1].map(column =>
    rows.map((row, at) => run(row[column], 72 + 130 * column, 200 + 20 * at)),
  );
  expect(read(page(runs))).toEqual([tableOf(rows)]);
});

test("a page with thousands of names keeps them all, in the file's order", () => {
  const names = Array.from({ length: 4000 }, (_, at) => `Skerry${at}`);
  const runs = names.map((name, at) =>
    run(name, (at * 97) % 600, (at * 61) % 780, { size: 3 }),
  );
  expect(
    layOut([page(runs)])
      .text.trim()
      .split(/\s/),
  ).toEqual(names);
});

test.each([1, 2])(
  '%d rows on the next page keep the columns of their table',
  count => {
    const first = [
      ['Vessel', 'Trips', 'Cost'],
      ['Tern', '4', '120'],
    ];
    const rest = [
      ['Skua', '', '80'],
      ['Puffin', '', '95'],
    ].slice(0, count);
    const drawn = rows =>
      page(
        rows.map((row, at) =>
          row.map((text, column) =>
            run(text, 72 + 110 * column, 200 + 14 * at),
          ),
        ),
      );
    expect(read(drawn(first), drawn(rest))).toEqual([
      tableOf(first),
      tableOf(rest),
    ]);
  },
);

test('a word that is split in a cell reads whole', () => {
  const cells = [
    ['Vessel', 'Work'],
    ['Tern', 'Yearly inspec-'],
    ['', 'tion of the hull'],
    ['Skua', 'Paint'],
  ];
  const runs = cells.map((row, at) =>
    row.map((text, column) => run(text, 72 + 110 * column, 200 + 13 * at)),
  );
  expect(sentencesOf([page(runs)], 'words')).toEqual([
    'Vessel | Work',
    'Tern | Yearly inspection of the hull',
    'Skua | Paint',
  ]);
});

import fc from 'fast-check';
import { SEEDED } from '../../support/awkwardText';
import {
  anyGrain,
  anyStyle,
  between,
  GRAINS,
  layOut,
  page,
  paragraph,
  prose,
  run,
  sentencesFrom,
  sentencesOf,
} from '../../support/printedPages';

function holdsFor(choices, check, numRuns = 25) {
  const cases = fc.record({
    style: anyStyle,
    grain: anyGrain,
    first: between(0, 10),
    ...choices,
  });
  fc.assert(fc.property(cases, check), { ...SEEDED, numRuns });
}

const DRAWING_ORDERS = {
  'as given': parts => parts.flat(),
  'last part first': parts => [...parts].reverse().flat(),
  'row by row': parts => parts.flat().sort((a, b) => a.y - b.y || a.x - b.x),
  'column by column': parts =>
    parts.flat().sort((a, b) => a.column - b.column || a.y - b.y),
};
const anyOrder = fc.constantFrom(...Object.keys(DRAWING_ORDERS));

test('columns are read one after the other, however they are drawn', () => {
  const choices = {
    count: between(2, 3),
    gutter: between(14, 50),
    length: between(3, 9),
    order: anyOrder,
    drop: between(0, 6),
    isFramed: fc.boolean(),
  };
  holdsFor(
    choices,
    ({ style, grain, first, count, gutter, length, order, drop, isFramed }) => {
      const width = (500 - (count - 1) * gutter) / count;
      const lines = paragraph(prose(first, length), 0, 200, {
        ...style,
        width,
      });
      const height = Math.ceil(lines.length / count);
      const columns = Array.from({ length: count }, (_, column) =>
        lines
          .slice(column * height, (column + 1) * height)
          .map((each, row) => ({
            ...each,
            column,
            x: 56 + column * (width + gutter),
            y: lines[row].y + (column % 2) * drop,
          })),
      );
      const frame = y =>
        isFramed ? paragraph(prose(3, 2), 56, y, { ...style, width: 500 }) : [];
      const framing = isFramed ? sentencesFrom(3, 2) : [];
      const printed = page([
        frame(100),
        DRAWING_ORDERS[order](columns),
        frame(lines[height].y + 30),
      ]);
      expect(sentencesOf([{ ...printed, height: 1200 }], grain)).toEqual([
        ...framing,
        ...sentencesFrom(first, length),
        ...framing,
      ]);
    },
  );
});

test('a value stays in its column, whichever cells are empty', () => {
  const names = [
    'Kittiwake',
    'Lady Ann',
    'Tern',
    'Great Skua',
    'Puffin',
    'Fulmar',
  ];
  const value = fc.constantFrom(
    '',
    '7',
    '48',
    '1,250',
    '3.5%',
    '$90',
    'none',
    'Yes',
  );
  const choices = {
    values: fc.array(
      fc.tuple(value, value, value).filter(row => row.some(Boolean)),
      { minLength: 2, maxLength: 6 },
    ),
    step: between(100, 125),
    alignment: fc.constantFrom(0, 0.5, 1),
    order: anyOrder,
  };
  holdsFor(
    choices,
    ({ style, grain, first, values, step, alignment, order }) => {
      const rows = [
        ['Vessel', 'Trips', 'Days lost', 'Cost'],
        ...values.map((row, at) => [names[at], ...row]),
      ];
      const pitch = style.size * style.leading;
      const cells = rows.map((row, at) =>
        row.map((text, column) => {
          const cell = run(text, 72 + column * step, 220 + at * pitch, style);
          return {
            ...cell,
            column,
            x: cell.x + (column && alignment * (70 - cell.width)),
          };
        }),
      );
      const printed = page([
        paragraph(prose(first, 2), 72, 100, style),
        DRAWING_ORDERS[order](cells),
        paragraph(prose(first, 1), 72, 235 + rows.length * pitch, style),
      ]);
      const tidy = text => text.replace(/ +/g, ' ').trim();
      expect(sentencesOf([printed], grain).map(tidy)).toEqual([
        ...sentencesFrom(first, 2),
        ...rows.map(row => tidy(row.join(' | '))),
        ...sentencesFrom(first, 1),
      ]);
    },
  );
});

/** The lines of a long text, a list for each page. */
function paginated(text, top, perPage, style) {
  const lines = paragraph(text, 90, top, { ...style, width: 420 });
  return Array.from({ length: Math.ceil(lines.length / perPage) }, (_, at) =>
    lines
      .slice(at * perPage, (at + 1) * perPage)
      .map((each, row) => ({ ...each, y: lines[row].y })),
  );
}

test('sentences run on past headers, footers and page numbers', () => {
  const headers = {
    same: () => 'Island Ferries: Report for 2024',
    numbered: at => `Island Ferries, page ${at + 7}`,
    'odd and even': at => (at % 2 ? 'Island Ferries' : 'The Winter Service'),
  };
  const choices = {
    header: fc.constantFrom(...Object.keys(headers)),
    footer: fc.constantFrom(
      '#',
      '- # -',
      'Page # of 20',
      'Confidential | #',
      'Printed by the Board.',
    ),
    smaller: between(0, 3),
    top: between(30, 75),
    bottom: between(715, 770),
    length: between(62, 100),
    isDrawnLast: fc.boolean(),
  };
  holdsFor(
    choices,
    ({
      style,
      grain,
      first,
      header,
      footer,
      smaller,
      top,
      bottom,
      length,
      isDrawnLast,
    }) => {
      const small = { ...style, size: style.size - smaller };
      const pages = paginated(prose(first, length), top + 40, 12, style).map(
        (body, at) => {
          const edges = [
            run(headers[header](at), 90, top, small),
            run(footer.replace('#', at + 1), 280, bottom, small),
          ];
          return page(isDrawnLast ? [body, edges] : [edges, body]);
        },
      );
      expect(sentencesOf(pages, grain)).toEqual(sentencesFrom(first, length));
    },
    8,
  );
});

test('no line number gets into a sentence', () => {
  const choices = {
    every: fc.constantFrom(1, 5),
    end: fc.constantFrom(50, 70, 84, 550),
    smaller: between(0, 3),
    restarts: fc.boolean(),
    length: between(12, 30),
    order: fc.constantFrom('as given', 'last part first', 'row by row'),
  };
  holdsFor(
    choices,
    ({ style, grain, first, every, end, smaller, restarts, length, order }) => {
      const pages = paginated(prose(first, length), 100, 22, style).map(
        (body, at) => {
          const numbers = body.flatMap(({ y }, row) => {
            const count = (restarts ? 0 : 22 * at) + row + 1;
            const number = run(`${count}`, 0, y, {
              ...style,
              size: style.size - smaller,
            });
            return count % every === 0
              ? { ...number, x: end - number.width }
              : [];
          });
          return page(DRAWING_ORDERS[order]([numbers, body]));
        },
      );
      expect(sentencesOf(pages, grain)).toEqual(sentencesFrom(first, length));
    },
  );
});

test('no printed word is dropped, and marks lie on the text in order', () => {
  const anyRun = fc.record({
    lead: fc.constantFrom('', '', '• ', '1. ', '12 ', 'the ', 'Page '),
    x: fc.oneof(fc.constantFrom(72, 200, 330), between(-50, 650)),
    y: fc.oneof(
      between(3, 20).map(row => 13 * row),
      between(-50, 850),
    ),
    size: fc.constantFrom(10, 10, 10, 6, 24, 0, NaN),
    angle: fc.constantFrom(0, 0, 0, 0, 90, 180, 270, 33),
  });
  const anyRule = fc
    .tuple(between(0, 400), between(0, 300), between(5, 400), fc.boolean())
    .map(([x, y, length, isAcross]) => ({
      x,
      y,
      width: isAcross ? length : 0,
      height: isAcross ? 0 : length,
    }));
  const anyPage = fc.tuple(
    fc.array(anyRun, { maxLength: 60, size: 'max' }),
    fc.array(anyRule, { maxLength: 20, size: 'max' }),
  );
  holdsFor(
    { drawn: fc.array(anyPage, { maxLength: 3 }) },
    ({ drawn }) => {
      const wordOf = at => `buoy${at}light`;
      const pages = drawn.map(([runs, rules]) =>
        page(
          runs.map(({ lead, x, y, ...style }, at) =>
            run(lead + wordOf(at), x, y, style),
          ),
          { rules },
        ),
      );
      const { text, pageStarts, printMarks } = layOut(pages.map(GRAINS.words));
      expect(pageStarts).toHaveLength(pages.length);
      pages.forEach(({ runs }, index) => {
        const stored = text.slice(pageStarts[index], pageStarts[index + 1]);
        expect(stored).toMatch(/\n\n$/);
        expect((stored.match(/buoy\d+light/g) ?? []).sort()).toEqual(
          runs.map((_, at) => wordOf(at)).sort(),
        );
      });
      printMarks?.forEach(({ start, end }, at) => {
        expect(start).toBeGreaterThanOrEqual(printMarks[at - 1]?.start ?? 0);
        expect(text.slice(start, end)).toMatch(/^(?!.*\n\n).+$/s);
      });
    },
    60,
  );
});

import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePdf } from '../../support/makePdf';

const TEXT = 'The tide turns at noon. Boats leave the harbor soon after.';

const dir = mkdtempSync(join(tmpdir(), 'citelamp-'));
afterAll(() => rmSync(dir, { recursive: true }));

function saved(name, bytes) {
  writeFileSync(join(dir, name), bytes);
  return join(dir, name);
}

test('the probe answers each request with one line, real PDFs included', async () => {
  const pdf = await makePdf(['First page', '', 'Third page']);
  const requests = [
    { op: 'import', path: saved('whole.pdf', pdf) },
    { op: 'import', path: saved('cut.pdf', pdf.subarray(0, pdf.length / 2)) },
    {
      op: 'locate',
      text: TEXT,
      quotes: ['tide turns at noon', 'tide turns at dusk'],
    },
    { op: 'unknown' },
    { op: 'sample', text: TEXT, count: 8 },
    { op: 'retrieve', text: TEXT, question: 'When do boats leave?' },
  ];

  const output = execSync('npm run -s probe', {
    input: requests.map(request => JSON.stringify(request)).join('\n'),
    encoding: 'utf8',
  });

  expect(
    output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    {
      outcome: 'imports',
      text: 'First page\n\n\n\nThird page\n\n',
      pageStarts: [0, 12, 14],
    },
    { outcome: 'unreadable', message: expect.stringContaining('cut off') },
    { ranges: [[4, 22], null] },
    { error: expect.stringContaining('"op"') },
    { chunks: [[0, TEXT.length]] },
    { chunks: [[0, TEXT.length]] },
  ]);
}, 60_000);

import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFName } from 'pdf-lib';
import { pdfOf } from '../../dev/pdfbox/cases';

/** In Courier of 10 points, so that each letter is 6 wide. */
const text = (operators, y = 600) =>
  `BT /Level 10 Tf 100 ${y} Td ${operators} ET `;

function switchOffDraft({ node, doc: { context, catalog } }) {
  const Draft = context.register(context.obj({ Type: 'OCG' }));
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: [Draft], D: { OFF: [Draft] } }),
  );
  node.Resources().set(PDFName.of('Properties'), context.obj({ Draft }));
}

function strikeOut({ node, doc: { context } }) {
  const QuadPoints = [154, 608, 172, 608, 154, 597, 172, 597];
  const annotation = {
    Subtype: 'StrikeOut',
    Rect: [154, 597, 172, 608],
    QuadPoints,
  };
  node.addAnnot(context.register(context.obj(annotation)));
}

function fillIn(page) {
  const field = page.doc.getForm().createTextField('berth');
  field.setText('North quay');
  field.addToPage(page, { x: 160, y: 596, width: 90, height: 14 });
}

const DOGS = text('(Dogs are not allowed.) Tj');
const CASES = [
  [
    'spaces made by moving the pen',
    text('[(Hi) 30 (gh) -600 (tide.)] TJ'),
    'High tide.',
  ],
  [
    'new lines',
    text("12 TL (The boat sails) Tj (at noon.) '"),
    'The boat sails at noon.',
  ],
  ['letter spacing', text('4 Tc (LOW WATER) Tj'), 'LOW WATER'],
  [
    'a rise',
    text('(About 10) Tj /Level 7 Tf 4 Ts (6) Tj /Level 10 Tf 0 Ts ( fish.) Tj'),
    'About 10⁶ fish.',
  ],
  ['a turn', `0 1 -1 0 700 0 cm ${DOGS}`, 'Dogs are not allowed.'],
  [
    'vertical writing',
    text('/Vertical 10 Tf <6E2F306B7740304F3002> Tj'),
    '港に着く。',
  ],
  ['a drawn strike', `${DOGS} 154 603 m 172 603 l S`, 'Dogs are allowed.'],
  ['a strike-out annotation', DOGS, 'Dogs are allowed.', strikeOut],
  [
    'a layer that is off',
    `${DOGS} /OC /Draft BDC ${text('(Cats are.) Tj', 500)} EMC`,
    'Dogs are not allowed.',
    switchOffDraft,
  ],
  ['a filled field', text('(Berth:) Tj'), 'Berth: North quay', fillIn],
];

let replies;

// Jest cannot load pdf.js, so the files go through the probe.
beforeAll(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'citelamp-'));
  const requests = CASES.map(async ([name, content, , edit]) => {
    const path = join(folder, `${name}.pdf`);
    writeFileSync(path, await pdfOf({ content, edit }));
    return JSON.stringify({ op: 'read', path, queries: [] });
  });
  const input = (await Promise.all(requests)).join('\n');
  replies = execSync('npm run -s probe', { input, encoding: 'utf8' }).split(
    '\n',
  );
  rmSync(folder, { recursive: true });
});

CASES.forEach(([name, , sentence], at) => {
  test(`pdf.js's reader follows ${name}`, () => {
    expect(JSON.parse(replies[at]).sentences).toEqual([sentence]);
  });
});

import {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  degrees,
} from 'pdf-lib';
import type { PDFPage } from 'pdf-lib';
import type { PrintedPage } from '../../src/types/pdf';

export interface ReaderCase {
  name: string;
  /** Drawn on a page of 600 by 800 points, with the fonts /Level and /Vertical. */
  content: string;
  edit?(page: PDFPage): void;
  /** Picks what to compare. */
  look(page: PrintedPage): unknown;
  expected: unknown;
}

export async function pdfOf({
  content,
  edit,
}: Pick<ReaderCase, 'content' | 'edit'>) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  const japanese = { Type: 'Font', BaseFont: 'HeiseiMin-W3' };
  const CIDSystemInfo = {
    Registry: PDFString.of('Adobe'),
    Ordering: PDFString.of('Japan1'),
    Supplement: 2,
  };
  const FontDescriptor = { FontName: japanese.BaseFont, Flags: 4 };
  setResources(page, 'Font', {
    Level: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Courier' },
    Vertical: {
      ...japanese,
      Subtype: 'Type0',
      Encoding: 'UniJIS-UCS2-V',
      DescendantFonts: [
        { ...japanese, Subtype: 'CIDFontType0', CIDSystemInfo, FontDescriptor },
      ],
    },
  });
  page.node.addContentStream(pdf.context.register(pdf.context.stream(content)));
  edit?.(page);
  return pdf.save({ useObjectStreams: false });
}

type Entries = NonNullable<Parameters<PDFDocument['context']['stream']>[1]>;

function setResources({ node, doc }: PDFPage, kind: string, entries: Entries) {
  node.Resources()?.set(PDFName.of(kind), doc.context.obj(entries));
}

function annotate({ node, doc: { context } }: PDFPage, entries: Entries) {
  node.addAnnot(context.register(context.obj({ Type: 'Annot', ...entries })));
}

export function lockWithPassword({ doc: { context } }: PDFPage) {
  const key = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([key, key]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: key, U: key }),
  );
}

function addLayers(page: PDFPage) {
  const { context, catalog } = page.doc;
  const [On, Off] = ['Final', 'Draft'].map(name =>
    context.register(context.obj({ Type: 'OCG', Name: PDFString.of(name) })),
  );
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: [On, Off], D: { OFF: [Off] } }),
  );
  const Both = context.register(
    context.obj({ Type: 'OCMD', OCGs: [On, Off], P: 'AllOn' }),
  );
  setResources(page, 'Properties', { On, Off, Both });
}

function fillForm(page: PDFPage) {
  const form = page.doc.getForm();
  const at = (y: number) => ({
    x: 150,
    y,
    width: 90,
    height: 14,
    borderWidth: 0,
  });
  const [berth, pin, hidden] = ['berth', 'pin', 'hidden'].map(name =>
    form.createTextField(name),
  );
  [berth, pin, hidden].forEach((field, index) => {
    field.setText(`Value ${index}`);
    field.addToPage(page, {
      ...at(696 - 30 * index),
      hidden: field === hidden,
    });
  });
  pin.enablePassword();
  const tide = form.createRadioGroup('tide');
  tide.addOptionToPage('high', page, at(500));
  tide.addOptionToPage('low', page, at(470));
  tide.select('low');
  annotate(page, {
    Subtype: 'Widget',
    FT: 'Ch',
    Rect: [150, 440, 240, 454],
    V: PDFString.of('n'),
    Opt: [[PDFString.of('n'), PDFString.of('North quay')]],
  });
}

/** Courier's letters are 0.6 em wide. */
const line = (text: string, place = '1 0 0 1 100 700') =>
  `BT /Level 10 Tf ${place} Tm (${text}) Tj ET\n`;

const words = ({ runs }: PrintedPage) => runs.map(run => run.text);
const placed = ({ runs }: PrintedPage) =>
  runs.map(({ text, x, y, width, size, angle }) => [
    text,
    x,
    y,
    width,
    size,
    angle,
  ]);

export const READER_CASES: ReaderCase[] = [
  {
    name: 'Words have their place and printed size',
    content: `2 0 0 2 0 0 cm ${line('Low tide', '1 0 0 1 50 350')}`,
    look: placed,
    expected: [
      ['Low ', 100, 100, 48, 20, 0],
      ['tide', 148, 100, 48, 20, 0],
    ],
  },
  {
    name: 'Places count from the crop box',
    content: line('Quay'),
    edit: page => page.setCropBox(40, 50, 500, 700),
    look: page => [page.width, page.height, ...placed(page)],
    expected: [500, 700, ['Quay', 60, 50, 24, 10, 0]],
  },
  {
    name: 'A raised digit stays apart',
    content: 'BT /Level 10 Tf 100 700 Td (10) Tj /Level 7 Tf 4 Ts (6) Tj ET',
    look: placed,
    expected: [
      ['10', 100, 100, 12, 10, 0],
      ['6', 112, 96, 4.2, 7, 0],
    ],
  },
  {
    name: 'Turned text stays whole',
    content: line('Harbour dues', '0 1 -1 0 100 100'),
    edit: page => page.setRotation(degrees(90)),
    look: placed,
    expected: [
      ['Harbour ', 100, 700, 48, 10, 270],
      ['dues', 100, 652, 24, 10, 270],
    ],
  },
  {
    name: 'Vertical Japanese runs down its line',
    content: 'BT /Vertical 20 Tf 500 700 Td <6E2F306E706F> Tj ET',
    look: placed,
    expected: [['港の灯', 500, 100, 60, 20, 90]],
  },
  {
    name: 'A layer that is off is left out',
    content: `/OC /Off BDC /Span BMC ${line('Old')} EMC ${line('draft')} EMC
      /OC /On BDC ${line('Agreed')} EMC /OC /Both BDC ${line('Neither')} EMC`,
    edit: addLayers,
    look: words,
    expected: ['Agreed'],
  },
  {
    name: 'A form gives what it shows, and no password',
    content: line('Berth:'),
    edit: fillForm,
    look: ({ fields }) => fields?.map(({ y, value }) => [y, value]),
    expected: [
      [90, 'Value 0'],
      [286, false],
      [316, true],
      [346, 'North quay'],
    ],
  },
  {
    name: 'Thin strokes and bars are rules, and frames and clips are not',
    content: `${line('Dues are not owed')} 154 703 m 172 703 l S
      100 600 50 2 re f 100 400 50 50 re f 0 0 600 800 re W n`,
    look: page => page.rules,
    expected: [
      { x: 154, y: 97, width: 18, height: 0 },
      { x: 100, y: 198, width: 50, height: 2 },
    ],
  },
  {
    name: 'A picture that fills the page is noticed',
    content: `q 600 0 0 800 0 0 cm /Scan Do Q ${line('The harbour board met on Monday, and agreed to replace the lamps.')}`,
    edit(page) {
      const { context } = page.doc;
      const picture = context.stream('0', {
        Subtype: 'Image',
        Width: 1,
        Height: 1,
        BitsPerComponent: 8,
        ColorSpace: 'DeviceGray',
      });
      setResources(page, 'XObject', { Scan: context.register(picture) });
    },
    look: page => page.isPictured,
    expected: true,
  },
  {
    name: 'A strike-out has a box for each line',
    content: line('Dues are not owed'),
    edit: page =>
      annotate(page, {
        Subtype: 'StrikeOut',
        Rect: [150, 690, 180, 712],
        QuadPoints: [154, 708, 172, 708, 154, 698, 172, 698],
      }),
    look: page => page.strikeOuts,
    expected: [{ x: 154, y: 92, width: 18, height: 10 }],
  },
];

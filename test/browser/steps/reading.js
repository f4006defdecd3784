const { PDFDocument } = require('pdf-lib');
const { makePdf } = require('../../support/makePdf');
const { expect } = require('../support/test');
const { byId, field, text } = require('./actions');
const { reply } = require('./documents');

const HANDBOOK = {
  name: 'Boathouse handbook.md',
  content: `---
owner: the harbour club
---

# Boathouse handbook

The side gate is **never** locked, so *please* close it. It opens ~~at six~~ at nine, as [the rota](https://example.org/rota) says.[^1]

![Plan of the slipway](https://example.org/plan.png)

## Before a launch

1. Read the tide table.
2. Sign the \`launch-log\`.
   - Add the ***whole*** crew.

- [x] Oil the winch
- [ ] Mend the ladder

> Nobody rows alone after dark.

### Fees

| Boat | Day | Season |
|---|---|---|
| Skiff | £4 | |
| Gig with six oars | | £90 |

\`\`\`
tide --port "Outer Harbour" --from 06:00 --until 21:00 --metres
\`\`\`

#### For visitors

GPS הוא כלי **חובה** בכל סירה שיוצאת מן הנמל.

[^1]: The rota hangs by the door.
`,
};

/** Its one quotable finding runs over a page's edge, past a footer. */
const pierReport = async () => {
  const filler = day =>
    `On day ${day} the divers went down twice and wrote up what they saw.`;
  const bodies = [
    filler(1),
    `${filler(2)} However, they found no sign that the old timber`,
    'pier is safe for the public. It stays shut until the spring.',
    filler(4),
  ];
  const pdf = await PDFDocument.load(await makePdf(bodies));
  pdf
    .getPages()
    .forEach((sheet, i) =>
      sheet.drawText(`Harbour survey · ${i + 1}`, { x: 72, y: 36, size: 9 }),
    );
  return { name: 'Pier survey.pdf', content: await pdf.save() };
};

const PIER_CLAIM =
  'They found no sign that the old timber pier is safe for the public.';
const PIER_REPLY = reply([
  'no sign that the old timber pier is safe',
  PIER_CLAIM,
]);

/** From the Library. */
async function openSearchHit(page, words) {
  await field(page, 'Search titles and text').fill(words);
  await page
    .getByText(words, { exact: true })
    .filter({ visible: true })
    .click();
}

const highlight = page => byId(page, 'highlight');

/** Scrolls as a reader does, a part of a screen at a time. */
const scrollBy = (page, distance) =>
  byId(page, 'source-text').evaluate(async (view, total) => {
    const steps = Math.ceil(Math.abs(total) / 400);
    for (let step = 0; step < steps; step++) {
      await new Promise(resolve => setTimeout(resolve, 50));
      view.scrollTop += total / steps;
      await new Promise(requestAnimationFrame);
    }
    await new Promise(resolve => setTimeout(resolve, 200));
  }, distance);

/** The number of the entry of `longLog` that is on the reading line. */
const dayBeingRead = page =>
  byId(page, 'source-text').evaluate(view => {
    const { top, height } = view.getBoundingClientRect();
    const paragraph = document.elementFromPoint(100, top + height / 3);
    return Number(paragraph.textContent.match(/^On day (\d+)/)[1]);
  });

const expectDayInView = (page, day) =>
  expect(text(page, `On day ${day} the survey`)).toBeInViewport();

module.exports = {
  dayBeingRead,
  expectDayInView,
  HANDBOOK,
  highlight,
  openSearchHit,
  PIER_CLAIM,
  PIER_REPLY,
  pierReport,
  scrollBy,
};

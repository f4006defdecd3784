const {
  ask,
  button,
  byId,
  field,
  press,
  radio,
  text,
} = require('./steps/actions');
const { reply } = require('./steps/documents');
const { openApp } = require('./support/app');
const { expect, test } = require('./support/test');

const COST = reply([
  'Each new lamp cost $420 to buy and install',
  'A lamp cost $420.',
]);
const BIRDS = reply([
  'Volunteers found 94 grounded birds',
  'There were 94 on the amber blocks.',
]);

test('a question that matches nothing never reaches the model', async ({
  page,
}) => {
  await openApp(page, { model: 'declined' });
  await press(page, 'Open sample', 'Ask');
  await ask(page, 'Zebras?');
  await expect(
    text(page, 'No passage matches any word of the question'),
  ).toBeVisible();
  await expect(field(page, 'Question')).toHaveValue('Zebras?');
});

test('each kind of extraction keeps its own result, and an empty one is valid', async ({
  page,
}) => {
  await openApp(page, { replies: ['[]'] });
  await press(page, 'Open sample', 'Extract');
  await radio(page, 'Action items').click();
  await press(page, 'Extract');
  const nothingFound = text(
    page,
    'Action items were not found in the passages read.',
  );
  await expect(nothingFound).toBeVisible();
  for (const kind of ['Key points', 'Outline', 'Glossary']) {
    await radio(page, kind).click();
    await expect(text(page, 'Nothing extracted yet')).toBeVisible();
    await press(page, 'Extract');
    await expect(byId(page, 'citation').first()).toBeVisible();
  }
  await radio(page, 'Action items').click();
  await expect(nothingFound).toBeVisible();
});

test('History reopens and deletes saved runs', async ({ page }) => {
  await openApp(page, { replies: [COST, BIRDS] });
  await press(page, 'Open sample', 'Ask');
  await ask(page, 'What did each new lamp cost?');
  await expect(byId(page, 'claim')).toContainText('A lamp cost $420.');
  await expect(field(page, 'Question')).toHaveValue('');
  await ask(page, 'How many grounded birds were found?');
  await expect(byId(page, 'claim')).toContainText('There were 94');
  await press(page, 'History', /^What did each new lamp cost/);
  await expect(byId(page, 'claim')).toContainText('A lamp cost $420.');
  await press(page, 'History', 'Delete What did each new lamp cost?', 'Delete');
  await expect(button(page, /^What did each new lamp cost/)).toBeHidden();
  await press(page, 'Back');
  await expect(byId(page, 'claim')).toContainText('There were 94');
});

test('a model that has yet to be fetched can be asked for', async ({
  page,
}) => {
  await openApp(page, { model: 'downloadable' });
  await press(
    page,
    'Open sample',
    'Summarize',
    'Download the model',
    'Summarize',
  );
  await expect(byId(page, 'citation').first()).toBeVisible();
});

test('a half-typed question outlives a look at the document, and a double tap does not cancel it', async ({
  page,
}) => {
  await openApp(page, { replies: [COST], delayMs: 1000 });
  await press(page, 'Open sample', 'Ask');
  await field(page, 'Question').fill('What did each new lamp cost?');
  await press(page, 'Back', 'Ask');
  await button(page, 'Ask the model').dblclick({ delay: 40 });
  await expect(byId(page, 'claim')).toContainText('A lamp cost $420.');
});

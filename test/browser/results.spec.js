const {
  ask,
  button,
  byId,
  copied,
  field,
  importAndOpen,
  press,
  radio,
  text,
} = require('./steps/actions');
const { reply } = require('./steps/documents');
const { openApp } = require('./support/app');
const { expect, test } = require('./support/test');

const COST = reply([
  'Each new lamp cost $420 to buy and install',
  'Each new lamp cost $420 to buy and install.',
]);
const BIRDS = reply([
  'Volunteers found 94 grounded birds',
  'Volunteers found 94 grounded birds on the amber blocks.',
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
  await expect(byId(page, 'claim')).toContainText('cost $420');
  await expect(field(page, 'Question')).toHaveValue('');
  await ask(page, 'How many grounded birds were found?');
  await expect(byId(page, 'claim')).toContainText('94 grounded birds');
  await button(page, 'Share').waitFor();
  await press(page, 'History', /^What did each new lamp cost/);
  await expect(byId(page, 'claim')).toContainText('cost $420');
  await press(page, 'History', 'Delete What did each new lamp cost?', 'Delete');
  await expect(button(page, /^What did each new lamp cost/)).toBeHidden();
  await press(page, 'Back');
  await expect(byId(page, 'claim')).toContainText('94 grounded birds');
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

test('a half-typed question outlives a look at the document, and a double tap does not stop it', async ({
  page,
}) => {
  await openApp(page, { replies: [COST], delayMs: 1000 });
  await press(page, 'Open sample', 'Ask');
  await field(page, 'Question').fill('What did each new lamp cost?');
  await press(page, 'Back', 'Ask');
  await button(page, 'Ask the model').dblclick({ delay: 40 });
  await expect(byId(page, 'claim')).toContainText('cost $420');
});

test("an answer's claims are all unfolded", async ({ page }) => {
  await openApp(page, { replies: [`${COST}\n${BIRDS}`] });
  await press(page, 'Open sample', 'Ask');
  await ask(
    page,
    'What did each new lamp cost, and how many grounded birds were found?',
  );
  await expect(byId(page, 'excerpt')).toHaveText([
    /cost \$420/,
    /94 grounded birds/,
  ]);
});

test('a full list says that there may be more, and Read more adds it from the same passage', async ({
  page,
}) => {
  const actions = [
    'Ana will mend the gate.',
    'Ben will order compost.',
    'Cleo will paint the shed.',
    'Dev will write to the council.',
    'Edith will prune the hedge.',
    'Farid will collect the rents.',
    'Gwen will book the hall.',
    'Hugo will clear the ditch.',
    'Ines will print the leaflets.',
    'Jon will sharpen the shears.',
    'Kira will test the soil.',
    'Leo will lock the tap.',
  ].map(action => [action, action]);
  await openApp(page, {
    replies: [reply(...actions), reply(...actions.slice(8))],
  });
  await importAndOpen(page, {
    name: 'Minutes.txt',
    content: actions.map(([action]) => action).join('\n\n'),
  });
  await press(page, 'Extract');
  await radio(page, 'Action items').click();
  await press(page, 'Extract');
  await expect(text(page, 'There may be more')).toBeVisible();
  await expect(text(page, 'Read 1 of 1 passage')).toBeVisible();
  expect(await copied(page)).toContain('There may be more');
  await press(page, 'Read more');
  await expect(byId(page, 'claim')).toContainText(
    actions.map(([action]) => action),
  );
  await button(page, 'Share').waitFor();
  await expect(text(page, 'There may be more')).toBeHidden();
  await expect(button(page, 'Read more')).toBeHidden();
});

test('a list whose reply broke off says so and offers Read more', async ({
  page,
}) => {
  await openApp(page, { replies: [`${COST}\n${BIRDS.slice(0, 30)}`] });
  await press(page, 'Open sample', 'Extract', 'Extract');
  await expect(text(page, 'cut off. There may be more')).toBeVisible();
  await expect(button(page, 'Read more')).toBeEnabled();
});

test('a glossary entry shows its term', async ({ page }) => {
  const definition = 'A low dam that raises the level of a river.';
  await openApp(page, {
    replies: [
      JSON.stringify({
        term: 'weir',
        quote: 'a low dam that raises the level',
        claim: definition,
      }),
    ],
  });
  await importAndOpen(page, {
    name: 'Rivers.txt',
    content: 'A weir is a low dam that raises the level of a river.',
  });
  await press(page, 'Extract');
  await radio(page, 'Glossary').click();
  await press(page, 'Extract');
  await expect(byId(page, 'claim')).toHaveText(/^weir.*low dam/i);
});

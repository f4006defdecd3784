const { button, byId, copied, press, tab, text } = require('./steps/actions');
const { CLASSROOM_CLAIMS, reply } = require('./steps/documents');
const { failReply, openPacedApp, writeLines } = require('./steps/model');
const { claimAt, summarizeClassrooms } = require('./steps/summaries');
const { openApp } = require('./support/app');
const { expect, test } = require('./support/test');

const [LEAD, SECOND] = CLASSROOM_CLAIMS.map(([, claim]) => claim);
const SHORTER = reply(...CLASSROOM_CLAIMS.slice(1));

async function summarizeUpTo(page, claims) {
  await summarizeClassrooms(page, { open: openPacedApp, then: [SHORTER] });
  await writeLines(page, claims);
  await expect(byId(page, 'claim')).toHaveCount(claims);
}

test('claims arrive in a live region, and neither they nor the end move what is being read', async ({
  page,
}) => {
  await summarizeUpTo(page, 2);
  await expect(page.getByRole('log')).toContainText(SECOND);
  await expect(page.getByRole('status').last()).toContainText(
    'Writing claim 3',
  );
  await expect(text(page, 'Read 1 of 1 passage')).toBeVisible();
  await claimAt(page, 1).click();
  const reading = byId(page, 'excerpt').nth(1);
  const place = await reading.boundingBox();
  await writeLines(page, 3);
  await expect(byId(page, 'claim')).toHaveCount(5);
  expect(await reading.boundingBox()).toEqual(place);

  await byId(page, 'claim').last().scrollIntoViewIfNeeded();
  const scrolled = await reading.boundingBox();
  await writeLines(page, 1);
  await expect(button(page, 'Share')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(scrolled);
  await expect(text(page, 'Summary ready')).toBeHidden();
});

test('Stop keeps the claims so far, marked Stopped early', async ({ page }) => {
  await summarizeUpTo(page, 2);
  await press(page, 'Stop');
  await expect(text(page, 'Stopped early')).toBeVisible();
  await expect(byId(page, 'claim')).toHaveCount(2);
  expect(await copied(page)).toContain('Stopped early');
  await press(page, 'History');
  await expect(button(page, /^Summary, Today.*Stopped early$/)).toBeVisible();
});

test('a run that is stopped before its first claim is discarded', async ({
  page,
}) => {
  await summarizeUpTo(page, 0);
  await press(page, 'Stop');
  await expect(text(page, 'No summary yet')).toBeVisible();
  await press(page, 'History');
  await expect(text(page, 'No saved results yet')).toBeVisible();
});

test('claims stay under a failure, and in sight during its Retry', async ({
  page,
}) => {
  await summarizeUpTo(page, 2);
  await failReply(page);
  await expect(page.getByRole('alert')).toContainText('The model');
  await expect(byId(page, 'claim')).toContainText([LEAD, SECOND]);
  await press(page, 'Retry');
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(claimAt(page, 0)).toHaveAccessibleName(LEAD);
  await writeLines(page, 5);
  await expect(claimAt(page, 0)).toHaveAccessibleName(SECOND);
});

test('a summary stays where it is until its successor is whole', async ({
  page,
}) => {
  await summarizeUpTo(page, 5);
  await writeLines(page, 1);
  const place = await claimAt(page, 0).boundingBox();
  await press(page, 'Regenerate');
  await writeLines(page, 4);
  await expect(page.getByRole('log').getByTestId('claim')).toHaveCount(4);
  await expect(claimAt(page, 0)).toHaveAccessibleName(LEAD);
  expect(await claimAt(page, 0).boundingBox()).toEqual(place);
  await writeLines(page, 1);
  await expect(byId(page, 'claim')).toHaveCount(4);
  await expect(claimAt(page, 0)).toBeInViewport();
});

test('a refused Regenerate leaves the earlier summary on screen', async ({
  page,
}) => {
  await summarizeClassrooms(page, {
    then: ["I'm sorry, but I can't help with that."],
  });
  await press(page, 'Regenerate');
  await expect(text(page, 'The model declined this request.')).toBeVisible();
  await expect(byId(page, 'claim')).toHaveCount(5);
  await expect(claimAt(page, 0)).toBeInViewport();
});

for (const [place, goThere] of [
  ['the Reader', page => press(page, 'Back')],
  ['the Library', page => press(page, 'Back', 'Back')],
  ['another tab', page => tab(page, 'Ask')],
]) {
  test(`in ${place}, a toast says Summary ready and opens it`, async ({
    page,
  }) => {
    await summarizeUpTo(page, 1);
    await goThere(page);
    await writeLines(page, 5);
    await expect(text(page, 'Summary ready')).toBeVisible();
    await press(page, 'Open');
    await expect(byId(page, 'claim')).toHaveCount(5);
  });
}

test('a failure that the user does not see gets a toast too', async ({
  page,
}) => {
  await summarizeUpTo(page, 1);
  await press(page, 'Back');
  await failReply(page);
  await expect(page.getByRole('alert')).toContainText('Summary failed');
  await press(page, 'Open');
  await expect(button(page, 'Retry')).toBeEnabled();
});

test('a run fails after 60 seconds with its claims, and one cut off by a restart is Interrupted', async ({
  page,
}) => {
  await page.clock.install();
  await summarizeUpTo(page, 2);
  await page.clock.fastForward(60_000);
  await expect(text(page, 'did not finish within 60 seconds')).toBeVisible();
  await expect(byId(page, 'claim')).toHaveCount(2);
  await press(page, 'Retry');
  await expect(text(page, 'Writing claim 1')).toBeVisible();

  await openApp(page);
  await press(page, /^Cooler Classrooms/, 'Summarize');
  await expect(text(page, 'Interrupted')).toBeVisible();
  await press(page, 'Retry');
  await expect(text(page, 'Unfinished')).toBeHidden();
  await expect(byId(page, 'citation').first()).toBeVisible();
});

const {
  button,
  byId,
  field,
  importAndOpen,
  press,
  saveClip,
  swipeLeft,
  text,
} = require('./steps/actions');
const { setDiskFaults, tapDisk } = require('./steps/disk');
const { FIELD_NOTES } = require('./steps/documents');
const { importFiles, openApp } = require('./support/app');
const { expect, test } = require('./support/test');

const rows = page => button(page, /, Today · /);

test.beforeEach(async ({ page }) => {
  await tapDisk(page);
  await openApp(page);
});

test('search puts title hits first, and finds a word split across lines', async ({
  page,
}) => {
  await importFiles(
    page,
    { name: 'Inspection plan.md', content: 'Start with the roof.' },
    {
      name: 'Letter.txt',
      content:
        'We write to say that the yearly inspec-\ntion of the roof is due.',
    },
    FIELD_NOTES,
  );
  await expect(rows(page)).toHaveCount(3);
  await field(page, 'Search titles and text').fill('INSPECTION');
  await expect(rows(page)).toHaveText([/Inspection plan/, /Letter/]);
  await press(page, /^Letter/);
  await expect(byId(page, 'highlight')).toHaveText(/^inspec.{0,2}tion$/);
});

test('one bad file does not stop the others, and its message stays until dismissed', async ({
  page,
}) => {
  await importFiles(
    page,
    { name: 'Latin.txt', content: Buffer.from('caf\xe9 au lait', 'latin1') },
    { name: 'Huge.txt', content: Buffer.alloc(20_000_001, 'a') },
    FIELD_NOTES,
  );
  await expect(page.getByRole('alert')).toHaveText([
    /Latin\.txt.*UTF-8/,
    /Huge\.txt.*20 MB/,
  ]);
  await expect(rows(page)).toHaveText([/Field notes/]);
  await press(page, 'Dismiss');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a duplicate can be opened or copied', async ({ page }) => {
  await importAndOpen(page, FIELD_NOTES);
  for (const [choice, count] of [
    ['Open existing', 1],
    ['Import copy', 2],
  ]) {
    await press(page, 'Back');
    await importFiles(page, { ...FIELD_NOTES, name: 'Again.txt' });
    await press(page, choice);
    await expect(text(page, 'Data came from two gauges')).toBeVisible();
    await expect(page.getByLabel(/, Today · /)).toHaveCount(count);
  }
});

test('a cancelled import saves nothing', async ({ page }) => {
  await expect(text(page, 'No documents yet')).toBeVisible();
  await setDiskFaults(page, { read: 'stall' });
  await importFiles(page, FIELD_NOTES);
  await press(page, 'Cancel');
  await setDiskFaults(page, {});
  await expect(button(page, 'Import')).toBeEnabled();
  await page.reload();
  await expect(text(page, 'No documents yet')).toBeVisible();
});

test('a swipe deletes a document only after confirmation', async ({ page }) => {
  await importAndOpen(page, FIELD_NOTES);
  await press(page, 'Back');
  await swipeLeft(page, rows(page));
  await press(page, 'Delete', 'Cancel');
  await expect(button(page, 'Delete')).toBeHidden();
  await swipeLeft(page, rows(page));
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(text(page, 'No documents yet')).toBeVisible();
});

test('a hidden sample comes back through Settings', async ({ page }) => {
  await press(page, 'Hide sample');
  await expect(text(page, 'See a cited summary')).toBeHidden();
  await press(page, 'Settings', /^Show sample/, 'Back');
  await expect(text(page, 'See a cited summary')).toBeVisible();
});

test('Delete all data needs DELETE typed, and leaves a fresh install', async ({
  page,
}) => {
  await press(page, 'Hide sample');
  await importAndOpen(page, FIELD_NOTES);
  await saveClip(page, { passage: 'two gauges' });
  await press(page, 'Back', 'Settings', /^Delete all data/);
  await field(page, 'Type DELETE to confirm').fill('delete');
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await press(page, 'Delete everything');
  await expect(text(page, 'No documents yet')).toBeVisible();
  await expect(text(page, 'See a cited summary')).toBeVisible();
  await page.reload();
  await press(page, 'Settings');
  await expect(text(page, '0 of 256')).toBeVisible();
});

test('Delete all data stops an import that is under way', async ({ page }) => {
  await expect(text(page, 'No documents yet')).toBeVisible();
  await setDiskFaults(page, { read: 'stall' });
  await importFiles(page, FIELD_NOTES, {
    name: 'Second.txt',
    content: 'A second note.',
  });
  await press(page, 'Settings', /^Delete all data/);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await press(page, 'Delete everything');
  await expect(text(page, 'All data deleted')).toBeVisible();
  await setDiskFaults(page, {});
  await expect(button(page, 'Import')).toBeEnabled();
  await expect(text(page, 'No documents yet')).toBeVisible();
});

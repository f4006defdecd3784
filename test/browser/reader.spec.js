const { makePdf } = require('../support/makePdf');
const { byId, field, importAndOpen, press, text } = require('./steps/actions');
const { longLog } = require('./steps/documents');
const { openApp } = require('./support/app');
const { expect, test } = require('./support/test');

test.beforeEach(({ page }) => openApp(page));

async function openSearchHit(page, words) {
  await field(page, 'Search titles and text').fill(words);
  await text(page, new RegExp(`^${words}$`)).click();
}

/** The number of the log entry that lies a third of the way down the screen. */
const dayInView = page =>
  page.evaluate(() =>
    Number(
      document
        .elementFromPoint(100, 300)
        .textContent.match(/^On day (\d+)/)?.[1],
    ),
  );

async function scrollBy(page, distance) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

test('a jump lands a third of the way down, anywhere in a long text', async ({
  page,
}) => {
  await importAndOpen(page, longLog(12_000));
  await press(page, 'Back');
  for (const day of [7, 11, 12, 13, 2345, 6789, 11_990]) {
    const words = `On day ${day} the survey`;
    await openSearchHit(page, words);
    await expect(byId(page, 'highlight')).toHaveText(words);
    await expect
      .poll(async () => {
        const list = await byId(page, 'source-text').boundingBox();
        const mark = await byId(page, 'highlight').boundingBox();
        return (mark.y - list.y) / list.height;
      })
      .toBeCloseTo(1 / 3, 1);
    await press(page, 'Back to search');
  }
});

test('scrolling from the middle of a long text reaches both of its ends', async ({
  page,
}) => {
  await importAndOpen(page, longLog(6000));
  await press(page, 'Back');
  await openSearchHit(page, 'On day 3000 the survey');
  await expect(byId(page, 'highlight')).toBeInViewport();
  for (const [distance, day] of [
    [-1e6, 1],
    [1e6, 6000],
  ]) {
    await expect(async () => {
      await scrollBy(page, distance);
      await expect(text(page, `On day ${day} the survey`)).toBeInViewport({
        timeout: 300,
      });
    }).toPass({ intervals: [100] });
  }
});

test('a document opens where it was left', async ({ page }) => {
  await importAndOpen(page, longLog(300));
  await scrollBy(page, 3000);
  await expect.poll(() => dayInView(page)).toBeGreaterThan(10);
  await expect(text(page, /^Text · [1-9]/)).toBeVisible();
  const day = await dayInView(page);
  await press(page, 'Back', /^Survey log/);
  await expect
    .poll(async () => Math.abs((await dayInView(page)) - day))
    .toBeLessThanOrEqual(1);
});

test('the header follows the page being read, up to the last', async ({
  page,
}) => {
  const pages = [...Array(5).fill(longLog(8).content), 'The end.'];
  await importAndOpen(page, { name: 'Log.pdf', content: await makePdf(pages) });
  await expect(text(page, 'PDF · page 1 of 6')).toBeVisible();
  await expect(async () => {
    await scrollBy(page, 5000);
    await expect(text(page, 'PDF · page 6 of 6')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 15_000 });
});

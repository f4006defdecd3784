const { palette } = require('../../src/constants/palette');
const { openApp } = require('./support/app');
const { test, expect } = require('./support/test');

const modelMenu = page => page.getByRole('combobox', { name: 'Preview model' });
const emptyLibrary = page => page.getByText('No documents yet');

function asRgb(hex) {
  const channels = hex.match(/\w\w/g).map(pair => parseInt(pair, 16));
  return `rgb(${channels.join(', ')})`;
}

/** Gives the browser a brand and a built-in model that is ready. */
function poseAs(page, brand) {
  return page.addInitScript(name => {
    Object.defineProperty(navigator, 'userAgentData', {
      value: { brands: [{ brand: name }] },
    });
    window.LanguageModel = { availability: async () => 'available' };
  }, brand);
}

test("the preview starts with Chrome's own model where it is ready", async ({
  page,
}) => {
  await poseAs(page, 'Google Chrome');
  await page.goto('');
  await expect(modelMenu(page)).toHaveValue('browser');
});

test('another browser starts with the stand-in, and the banner says so', async ({
  page,
}) => {
  await poseAs(page, 'Another Browser');
  await page.goto('');
  await expect(page.getByRole('banner')).toContainText('Stand-in model');
});

test('a model picked in the banner is kept, and the address outranks it', async ({
  page,
}) => {
  await openApp(page, { banner: true });
  await modelMenu(page).selectOption('declined');
  await page.waitForURL(/model=declined/);

  await page.goto('');
  await expect(modelMenu(page)).toHaveValue('declined');
  await page.goto('?model=off');
  await expect(modelMenu(page)).toHaveValue('off');
});

test('only one tab at a time has the library', async ({ page, context }) => {
  await openApp(page);
  await expect(emptyLibrary(page)).toBeVisible();

  const newerTab = await context.newPage();
  await openApp(newerTab);
  await expect(emptyLibrary(newerTab)).toBeVisible();
  await expect(emptyLibrary(page)).toBeHidden();

  await page.getByRole('button', { name: 'Use it here' }).click();
  await expect(emptyLibrary(page)).toBeVisible();
  await expect(emptyLibrary(newerTab)).toBeHidden();
});

for (const [setting, colorScheme, expected] of [
  ['Dark', 'light', 'dark'],
  ['Light', 'dark', 'light'],
  ['System', 'dark', 'dark'],
  ['System', 'light', 'light'],
]) {
  test(`${setting} on a ${colorScheme} device paints ${expected} before any bundle loads`, async ({
    page,
  }) => {
    const root = page.locator('html');
    const ground = asRgb(palette[expected].ground);
    await page.emulateMedia({ colorScheme });
    await openApp(page);
    await page.getByRole('button', { name: 'Settings', exact: true }).click();
    const choice = page.getByRole('radio', { name: setting });
    await choice.click();
    await expect(choice).toBeChecked();
    await expect(root).toHaveCSS('background-color', ground);

    await page.route('**/*', route =>
      route.request().isNavigationRequest()
        ? route.fallback()
        : route.fulfill({ contentType: 'text/javascript', body: '' }),
    );
    await page.reload();
    await expect(page.locator('#root')).toBeEmpty();
    await expect(root).toHaveCSS('background-color', ground);
    await expect(root).toHaveCSS('color-scheme', expected);
  });
}

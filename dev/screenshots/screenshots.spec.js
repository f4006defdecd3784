const { join } = require('node:path');
const { settle, TOUR } = require('../../test/browser/steps/tour');
const { expect, test } = require('../../test/browser/support/test');

/** These go to docs/screenshots for the README. All go to build/screenshots for review. */
const SHOWN_IN_DOCS = ['summary', 'citation', 'settings'];

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const [leg, walk] of Object.entries(TOUR)) {
      test(leg, ({ page }) =>
        walk(page, async (name, sign) => {
          await settle(page, sign);
          if (!name.startsWith('toast')) {
            await expect(
              page.getByTestId('toastAnimatedContainer'),
            ).toBeEmpty();
          }
          const roots = SHOWN_IN_DOCS.includes(name)
            ? ['build', 'docs']
            : ['build'];
          for (const root of roots) {
            await page.screenshot({
              path: join(
                __dirname,
                '../..',
                root,
                'screenshots',
                `${name}-${colorScheme}.png`,
              ),
            });
          }
        }),
      );
    }
  });
}

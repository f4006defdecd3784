const { AxeBuilder } = require('@axe-core/playwright');
const { COLUMN_WIDTH, TOUCH_TARGET } = require('../../src/constants/scales');
const { press, text } = require('./steps/actions');
const { settle, TOUR } = require('./steps/tour');
const { openApp } = require('./support/app');
const { expect, test } = require('./support/test');

const WCAG_2_2_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function axeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_2_2_AA)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

const smallTargets = page =>
  page
    .locator(
      '[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea',
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          // A row that swings shut can take its button away between the two steps.
          .filter(control => control.isConnected)
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < least,
          )
          .map(control => `too small: ${control.ariaLabel}`),
      TOUCH_TARGET,
    );

/** Text that runs out of its box, and controls that no scrolling brings into view. */
const cutOff = page =>
  page.evaluate(() => {
    const scrolls = (element, axis) =>
      element !== null &&
      (getComputedStyle(element)[axis] === 'auto' ||
        scrolls(element.parentElement, axis));
    return [
      ...document.querySelectorAll('[dir], [role=button], input, textarea'),
    ]
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .filter(
        element =>
          !element.closest('[aria-hidden=true], [style*="translateX(-"]'),
      )
      .filter(element => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const spills =
          element.tagName !== 'INPUT' &&
          element.scrollWidth > element.clientWidth + 1;
        return (
          spills ||
          ((left < 0 || right > innerWidth) &&
            !scrolls(element.parentElement, 'overflowX')) ||
          ((top < 0 || bottom > innerHeight) &&
            !scrolls(element.parentElement, 'overflowY'))
        );
      })
      .map(element => `cut off: ${element.textContent || element.ariaLabel}`);
  });

function walkEveryState(...checks) {
  for (const [leg, walk] of Object.entries(TOUR)) {
    test(leg, async ({ page }) => {
      test.slow();
      await walk(page, async (name, sign) => {
        await settle(page, sign);
        for (const check of checks) {
          expect.soft(await check(page), name).toEqual([]);
        }
      });
    });
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`WCAG 2.2 AA and 44 pt targets in ${colorScheme}`, () => {
    test.use({ colorScheme });
    walkEveryState(axeViolations, smallTargets);
  });
}

test.describe('200% text on a 320 pt screen, with reduced motion', () => {
  test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });
  test.beforeEach(({ page }) =>
    page.addInitScript(() =>
      addEventListener('DOMContentLoaded', () => {
        document.documentElement.style.fontSize = '200%';
      }),
    ),
  );
  walkEveryState(cutOff);
});

test('a tablet keeps a readable column', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page);
  await press(page, 'Open sample');
  const { x, width } = await text(page, 'For one year').boundingBox();
  expect(width).toBeLessThanOrEqual(COLUMN_WIDTH);
  expect(x + width / 2).toBeCloseTo(590, -1);
});

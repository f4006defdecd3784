/**
 * Every screen and state of the app, in legs that each start from a fresh
 * install. `stop(name, sign)` is called in each state, with what shows there.
 */
const TOUR = {
  ...require('./library'),
  ...require('./reader'),
  ...require('./summary'),
  ...require('./results'),
  ...require('./model'),
  ...require('./clips'),
  ...require('./board'),
  ...require('./settings'),
};

/** Waits until the state shows and its fades are over. */
async function settle(page, sign) {
  await sign.waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[style*="opacity"]')].every(
      element => element.style.opacity === '1' || !element.innerText,
    ),
  );
}

module.exports = { settle, TOUR };

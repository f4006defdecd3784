const browserTests = require('../../test/browser/playwright.config');

module.exports = {
  ...browserTests,
  testDir: __dirname,
  timeout: 180_000,
  use: { ...browserTests.use, deviceScaleFactor: 2 },
};

const { join } = require('node:path');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./support/findChromium');

const projectRoot = join(__dirname, '../..');
const { PREVIEW_URL, PREVIEW_PORT = '4173', CI } = process.env;
const baseURL = PREVIEW_URL || `http://127.0.0.1:${PREVIEW_PORT}/`;

const builtPreview = {
  command: `npm run preview:build && npx vite preview --config dev/preview/vite.config.mts --port ${PREVIEW_PORT}`,
  cwd: projectRoot,
  url: baseURL,
  timeout: 300_000,
};

module.exports = defineConfig({
  testDir: __dirname,
  outputDir: join(projectRoot, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_URL ? undefined : builtPreview,
});

const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const PROGRAM_NAMES = ['chromium', 'google-chrome'];

/** Undefined leaves the choice to Playwright, which then uses its own download. */
function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = PROGRAM_NAMES.flatMap(name =>
    PATH.split(delimiter).map(folder => join(folder, name)),
  );
  return CHROMIUM_PATH || candidates.find(existsSync);
}

module.exports = { findChromium };

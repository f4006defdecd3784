const { readFileSync } = require('node:fs');
const { basename } = require('node:path');

const stagingScripts = new WeakMap();

/**
 * Loads the app. The stand-in gives `replies` in order, each after `delayMs`,
 * and starts on them again after a reload.
 */
async function openApp(
  page,
  { model = 'stand-in', banner = false, ...standIn } = {},
) {
  await stagingScripts.get(page)?.dispose();
  const script = await page.addInitScript(
    staging => {
      window.citelampStaging = staging;
    },
    { standIn, hideBanner: !banner },
  );
  stagingScripts.set(page, script);
  await page.goto(`?model=${model}`);
}

function asUpload(file) {
  const { name, content } =
    typeof file === 'string'
      ? { name: basename(file), content: readFileSync(file) }
      : file;
  // The app goes by a file's name, never by its type.
  const mimeType = 'application/octet-stream';
  return { name, mimeType, buffer: Buffer.from(content) };
}

/** Presses Import and picks the files: paths, or `{name, content}` with text or bytes. */
async function importFiles(page, ...files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import', exact: true }).first().click(),
  ]);
  await chooser.setFiles(files.map(asUpload));
}

module.exports = { openApp, importFiles };

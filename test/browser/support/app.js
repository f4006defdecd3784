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

/** Drops files on the page, which stands for "Open in Citelamp". */
function dropFiles(page, ...files) {
  const dropped = files
    .map(asUpload)
    .map(({ name, buffer }) => [name, [...buffer]]);
  return page.evaluate(entries => {
    const dataTransfer = new DataTransfer();
    for (const [name, bytes] of entries) {
      dataTransfer.items.add(new File([Uint8Array.from(bytes)], name));
    }
    document.body.dispatchEvent(
      new DragEvent('drop', { dataTransfer, bubbles: true }),
    );
  }, dropped);
}

module.exports = { openApp, importFiles, dropFiles };

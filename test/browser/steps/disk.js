/** Stands between the page and the worker that holds its files. Call it before the app opens. */
function tapDisk(page) {
  return page.addInitScript(() => {
    window.diskFaults = {};
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function post(request, ...rest) {
      const fault = window.diskFaults[request.name];
      if (fault === 'stall') {
        setTimeout(() => post.call(this, request, ...rest), 50);
      } else if (fault === 'fail') {
        const data = { id: request.id, error: new Error('disk fault') };
        this.dispatchEvent(new MessageEvent('message', { data }));
      } else {
        send.call(this, request, ...rest);
      }
    };
  });
}

/** Makes file operations fail or stall, as in `{write: 'fail'}`. */
const setDiskFaults = (page, faults) =>
  page.evaluate(next => {
    window.diskFaults = next;
  }, faults);

/** Rewrites a file of the stored library. The app sees it after a reload. */
async function editStoredFile(page, name, edit) {
  const file = await page.evaluateHandle(async fileName => {
    const root = await navigator.storage.getDirectory();
    const data = await root.getDirectoryHandle('data');
    return (await data.getDirectoryHandle('library')).getFileHandle(fileName);
  }, name);
  const before = await file.evaluate(async handle =>
    (await handle.getFile()).text(),
  );
  await file.evaluate(async (handle, content) => {
    const writable = await handle.createWritable();
    await writable.write(content);
    await writable.close();
  }, edit(before));
}

/** Repeats the one saved clip until there are `count`. */
const multiplyClip = (page, count) =>
  editStoredFile(page, 'clips.json', json => {
    const { version, clips } = JSON.parse(json);
    const copies = Array.from({ length: count }, (_, i) => ({
      ...clips[0],
      id: `copy-${i}`,
    }));
    return JSON.stringify({ version, clips: copies });
  });

module.exports = { editStoredFile, multiplyClip, setDiskFaults, tapDisk };

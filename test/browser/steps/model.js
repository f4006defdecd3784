const { openApp } = require('../support/app');

/** Loads the app with a stand-in that writes each line of its claims only when it is let. */
async function openPacedApp(page, standIn) {
  await page.addInitScript(() => {
    const waiting = [];
    const allowed = [];
    const match = () => {
      while (waiting.length > 0 && allowed.length > 0) {
        window.lineWrittenAt = performance.now();
        waiting.shift()[allowed.shift()]();
      }
    };
    const pace = () =>
      new Promise((write, reject) => {
        waiting.push({ write, fail: () => reject(new Error('model fault')) });
        match();
      });
    window.letModel = steps => {
      allowed.push(...steps);
      match();
    };
    let staging;
    Object.defineProperty(window, 'citelampStaging', {
      configurable: true,
      get: () => staging,
      set: value => {
        const paced = value.standIn.paced && { pace };
        staging = { ...value, standIn: { ...value.standIn, ...paced } };
      },
    });
  });
  await openApp(page, { ...standIn, paced: true });
}

const letModel = (page, steps) =>
  page.evaluate(each => window.letModel(each), steps);

/** A reply's end counts as one more line. */
const writeLines = (page, count) => letModel(page, Array(count).fill('write'));

const failReply = page => letModel(page, ['fail']);

module.exports = { failReply, openPacedApp, writeLines };

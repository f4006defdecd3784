const { openApp } = require('../support/app');

/** Loads the app with a stand-in that writes each line of its claims only when it is let. */
async function openPacedApp(page, standIn) {
  await page.addInitScript(() => {
    // Only the newest request waits: an earlier one was stopped.
    let waiting = null;
    const allowed = [];
    const match = () => {
      if (waiting && allowed.length > 0) {
        waiting[allowed.shift()]();
        waiting = null;
      }
    };
    const pace = () =>
      new Promise((write, reject) => {
        waiting = { write, fail: () => reject(new Error('model fault')) };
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

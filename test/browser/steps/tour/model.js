const { openApp } = require('../../support/app');
const { button, press, text } = require('../actions');

module.exports = {
  async 'no model'(page, stop) {
    await openApp(page, { model: 'downloadable' });
    await stop('library-ai-off', text(page, 'On-device AI is not available'));
    await press(page, 'Open sample', 'Summarize');
    await stop('summary-ai-off', button(page, 'Download the model'));
  },
};

const { openApp } = require('../../support/app');
const { button, press, text } = require('../actions');

module.exports = {
  async 'no model'(page, stop) {
    await openApp(page, { model: 'downloadable' });
    await stop('library-ai-off', text(page, 'On-device AI is not available'));
    await press(page, 'Open sample', 'Summarize');
    await stop('summary-ai-off', button(page, 'Download the model'));
  },

  async 'no answer from the model'(page, stop) {
    await openApp(page, { model: 'unanswered' });
    await press(page, 'Open sample', 'Summarize', 'Check again');
    await stop('summary-ai-unanswered', page.getByText('Still no answer'));
  },
};

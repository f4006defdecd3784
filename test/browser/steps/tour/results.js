const { openApp } = require('../../support/app');
const {
  ask,
  button,

  field,
  press,
  radio,
  tab,
  text,
} = require('../actions');

module.exports = {
  async 'ask, extract and history'(page, stop) {
    await openApp(page);
    await press(page, 'Open sample', 'Ask');
    await stop('ask-empty', text(page, 'No answer yet'));
    await press(page, 'History');
    await stop('history-empty', text(page, 'No saved results yet'));
    await press(page, 'Back');
    await field(page, 'Question').fill('why '.repeat(126));
    await stop('ask-too-long', text(page, 'Shorten the question'));
    await ask(page, 'Zebras?');
    await stop('ask-no-match', text(page, 'No passage matches'));
    await ask(page, 'How much did each new lamp cost?');
    await stop('answer', button(page, 'Share'));
    await tab(page, 'Extract');
    await stop('extract-empty', text(page, 'Nothing extracted yet'));
    await radio(page, 'Action items').click();
    await press(page, 'Extract');
    await stop('extract', button(page, 'Share'));
    await press(page, 'History');
    await stop('history', button(page, 'Delete Action items'));
    await press(page, 'Delete Action items');
    await stop('delete-result', page.getByRole('dialog'));
  },

  async 'a glossary that broke off'(page, stop) {
    const entry = JSON.stringify({
      term: 'Skyglow',
      quote: 'Skyglow fell by 12%',
      claim: 'The glow of the town.',
    });
    await openApp(page, { replies: [`${entry}\n{"term":"Fled`] });
    await press(page, 'Open sample', 'Extract');
    await radio(page, 'Glossary').click();
    await press(page, 'Extract');
    await stop('extract-cut-off', text(page, 'There may be more'));
  },
};

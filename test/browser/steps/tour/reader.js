const { IMAGE_PAGE, makePdf } = require('../../../support/makePdf');
const { openApp } = require('../../support/app');
const { importAndOpen, press, text } = require('../actions');

module.exports = {
  async reader(page, stop) {
    await openApp(page);
    await press(page, 'Open sample');
    await stop('reader', text(page, 'This sample is fiction'));
    await press(page, 'Back');
    await importAndOpen(page, {
      name: 'Minutes of the allotment society, with a scanned appendix.pdf',
      content: await makePdf([
        'The society agreed to mend the east gate before winter.',
        IMAGE_PAGE,
        'The next meeting is in May.',
      ]),
    });
    await stop('reader-pdf', text(page, '1 page has no selectable text'));
  },
};

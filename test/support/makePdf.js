const { PDFDocument, StandardFonts } = require('pdf-lib');

const MARGIN = 72;
const FONT_SIZE = 11;
const LINE_HEIGHT = 15;
const GREY_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==';

/** A page that holds a picture and no text, as a scanner makes. */
const IMAGE_PAGE = Symbol('image page');

/**
 * Resolves to the bytes of a PDF. Each page is `IMAGE_PAGE` or its text, where
 * '' leaves it blank. Text is Latin, wraps at the margin and fits 46 lines.
 */
async function makePdf(pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const content of pages) {
    const page = pdf.addPage();
    if (content === IMAGE_PAGE) {
      page.drawImage(await pdf.embedPng(GREY_PIXEL_PNG), page.getSize());
    } else if (content !== '') {
      page.drawText(content, {
        font,
        size: FONT_SIZE,
        lineHeight: LINE_HEIGHT,
        x: MARGIN,
        y: page.getHeight() - MARGIN,
        maxWidth: page.getWidth() - 2 * MARGIN,
      });
    }
  }
  return Buffer.from(await pdf.save());
}

module.exports = { IMAGE_PAGE, makePdf };

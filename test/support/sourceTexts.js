export const textFile = text => ({ text, pageStarts: [] });

/** The stored form of a PDF with these pages. */
export function pdfText(pages, pageEnd = '\n\n') {
  const source = { text: '', pageStarts: [] };
  for (const page of pages) {
    source.pageStarts.push(source.text.length);
    source.text += page + pageEnd;
  }
  return source;
}

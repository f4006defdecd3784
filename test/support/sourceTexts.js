import { unpaged } from '../../src/document/pages';

export const textFile = text => unpaged('text', text);
export const markdownFile = text => unpaged('markdown', text);
export const wholeOf = ({ text }) => ({ start: 0, end: text.length });

/** The stored form of a PDF with these pages, from an engine that gives no boxes. */
export function pdfText(pages, pageEnd = '\n\n') {
  const source = unpaged('pdf', '');
  for (const page of pages) {
    source.pageStarts.push(source.text.length);
    source.text += page + pageEnd;
  }
  return source;
}

/** A PDF with print marks, which its pages give as `⟦aside:Page 3⟧` or `⟦heading2:Costs⟧`. */
export function markedPdf(pages) {
  const source = { ...unpaged('pdf', ''), printMarks: [] };
  const open = [];
  for (const page of pages) {
    source.pageStarts.push(source.text.length);
    for (const part of `${page}\n\n`.split(/(⟦\w+:|⟧)/)) {
      const [, role, level] = /^⟦(\D+)(\d)?:$/.exec(part) ?? [];
      if (role) {
        open.push({
          role,
          start: source.text.length,
          ...(level && { level: Number(level) }),
        });
        source.printMarks.push(open.at(-1));
      } else if (part === '⟧') {
        open.pop().end = source.text.length;
      } else {
        source.text += part;
      }
    }
  }
  return source;
}

import type { TextRange } from '../../types/document';
import { KEPT_BREAK } from '../parsing/draft';
import { lowered, raised } from '../smallDigits';
import type { DraftWriter } from './DraftWriter';
import { writeComment, writeEntity, writeTag } from './html';
import { wikiWords } from './links';

/** Writes a node that reads the same wherever it stands. Returns false for any other. */
export function writeMark(
  writer: DraftWriter,
  name: string,
  range: TextRange,
): boolean {
  const { start, end } = range;
  const inner = (before: number, after: number) => ({
    start: start + before,
    end: end - after,
  });
  const typed = (before = 0, after = 0) =>
    writer.text.slice(start + before, end - after);
  switch (name) {
    case 'EmphasisMark':
    case 'CodeMark':
    case 'HeaderMark':
    case 'QuoteMark':
    case 'StrikethroughMark':
    case 'Attributes':
    case 'BlockId':
      break;
    case 'ListMark':
      writer.marker = end - start > 1 ? typed() : '•';
      break;
    case 'TaskMarker':
      writer.marker = typed() === '[ ]' ? '☐' : '☑';
      break;
    case 'FootnoteLabel':
      writer.marker = typed(2, 2);
      break;
    case 'CodeText':
      writer.show(end);
      break;
    case 'Escape':
      writer.showOnly(inner(1, 0), end);
      break;
    case 'Entity':
      writeEntity(writer, end);
      break;
    case 'HardBreak':
      writer.replace(end, KEPT_BREAK);
      break;
    case 'HTMLTag':
      writeTag(writer, end);
      break;
    case 'Comment':
      writeComment(writer, end);
      break;
    case 'PercentComment':
      writer.showOnly(inner(2, 2), end, 'aside');
      break;
    case 'WikiLink':
      writer.showOnly(wikiWords(writer.text, range), end, 'link');
      break;
    case 'Embed': {
      const file = { start: start + 3, end: start + typed().search(/[|\]]/) };
      if (/\.(?:png|jpe?g|gif|webp|svg|bmp|avif)\b/i.test(typed())) {
        writer.picture(end, file);
      }
      writer.showOnly(file, end, 'aside');
      break;
    }
    case 'NoteMark':
      writer.replace(
        end,
        /\D/.test(typed(2, 1)) ? `[${typed(2)}` : raised(typed(2, 1)),
        'noteMark',
      );
      break;
    case 'RaisedDigits':
      writer.replace(end, raised(typed(1, 1)));
      break;
    case 'LoweredDigits':
      writer.replace(end, lowered(typed(1, 1)));
      break;
    case 'Callout':
      writer.showOnly(
        { start: start + 2, end: start + typed().indexOf(']') },
        end,
        'aside',
      );
      break;
    default:
      return false;
  }
  writer.hide(end);
  return true;
}

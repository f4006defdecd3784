import { decodeHTMLStrict } from 'entities/decode';
import type { BlockKind, InlineStyle } from '../../types/reading';
import { CELL_BREAK, KEPT_BREAK } from '../parsing/draft';
import { rangesOf } from '../reading';
import { lowered, raised } from '../smallDigits';
import type { DraftWriter } from './DraftWriter';

function byTag<Value>(groups: [Value, string][]): Map<string, Value> {
  return new Map(
    groups.flatMap(([value, tags]) =>
      tags.split(' ').map(tag => [tag, value] as const),
    ),
  );
}

const STYLES = byTag<InlineStyle>([
  ['strong', 'b strong mark th'],
  ['emphasis', 'i em cite var u'],
  ['code', 'code kbd samp tt'],
  ['struck', 's del strike'],
  ['link', 'a'],
]);
const BLOCKS = byTag<BlockKind>([
  ['heading', 'h1 h2 h3 h4 h5 h6'],
  ['listItem', 'li'],
  ['quote', 'blockquote'],
  ['code', 'pre'],
  ['tableRow', 'tr'],
  ['aside', 'script style svg'],
  [
    'paragraph',
    'p div details summary section article aside header footer nav main center figure figcaption table caption ul ol dl dt dd hr',
  ],
]);
/** Any other tag is more likely text, as in Vec<T> or <your name>. */
const SILENT =
  /^(?:td|thead|tbody|tfoot|col|colgroup|span|font|small|big|ins|abbr|q|time|wbr|picture|source|video|audio|iframe|input|label|html|head|body|meta|link|path|g|ruby|r[tp]|bd[io])$/;
const MARKUP = /<!--[^]*?-->|<\/?[a-z][^<>]*>|&#?\w+;/gi;
const TAG = /^<(\/?)([a-z][a-z\d]*)(?=[\s/>])/i;
const DESCRIPTION = /(\salt=["'])([^"<>]*?)["'][\s/>]/;
const SMALL_NUMBER = /^([-+−]?\d+)<\/su[bp]>/i;
const NOTE_LINK = /^(?:\[|<a\b)/;
const ORDINAL_ENDING = /^(?:st|nd|rd|th|er?|[®™*†])</;

export function writeEntity(writer: DraftWriter, end: number): void {
  const entity = writer.text.slice(writer.offset, end);
  writer.replace(end, decodeHTMLStrict(entity));
}

export function writeComment(writer: DraftWriter, end: number): void {
  writer.showOnly(
    { start: writer.offset + '<!--'.length, end: end - '-->'.length },
    end,
    'aside',
  );
}

/** Dropping these tags would turn 10⁶ into 106. */
function writeSmallText(
  writer: DraftWriter,
  end: number,
  isRaised: boolean,
): void {
  const rest = writer.text.slice(end, end + 20);
  const number = SMALL_NUMBER.exec(rest);
  if (number) {
    writer.hide(end);
    writer.replace(
      end + number[1].length,
      (isRaised ? raised : lowered)(number[1]),
    );
  } else if (isRaised && NOTE_LINK.test(rest)) {
    writer.setStyle('noteMark', true);
  } else if (
    isRaised &&
    /[\w)]/.test(writer.text.charAt(writer.offset - 1)) &&
    !ORDINAL_ENDING.test(rest)
  ) {
    writer.replace(end, '^');
  }
}

function writeBlockTag(
  writer: DraftWriter,
  end: number,
  name: string,
  kind: BlockKind,
): void {
  const isInside =
    BLOCKS.get(name) === 'paragraph' && writer.kind !== 'paragraph';
  if (
    writer.kind === 'tableRow' ? name !== 'tr' && name !== 'table' : isInside
  ) {
    writer.replace(end, KEPT_BREAK);
  } else {
    const isNested = kind === 'listItem' || kind === 'quote';
    writer.startBlock(
      kind,
      kind === 'heading' ? Number(name[1]) : Number(isNested),
    );
    writer.marker = kind === 'listItem' ? '•' : writer.marker;
  }
}

/** Acts on the tag that ends at `end`. */
export function writeTag(writer: DraftWriter, end: number): void {
  const { text, offset } = writer;
  const tag = text.slice(offset, end);
  const [, slash, typedName = ''] = TAG.exec(tag) ?? [];
  const name = typedName.length > 1 ? typedName.toLowerCase() : typedName;
  const [style, kind] = [STYLES.get(name), BLOCKS.get(name)];
  // A stray tag must not take the words after it out of their sentence.
  const isStray =
    !slash &&
    (style === 'struck' || kind === 'aside') &&
    !text.slice(end, end + 8000).includes(`</${typedName}`);
  if (isStray) {
    writer.show(end);
  } else if (
    slash &&
    /^t[dh]$/.test(name) &&
    /^\s*<t[dh]\b/i.test(text.slice(end, end + 80))
  ) {
    writer.setStyle('strong', false);
    writer.replace(end, CELL_BREAK);
  } else if (style) {
    writer.setStyle(style, !slash);
  } else if (kind) {
    writeBlockTag(writer, end, name, slash ? 'paragraph' : kind);
  } else if (name === 'br') {
    writer.replace(end, writer.kind === 'tableRow' ? ' ' : KEPT_BREAK);
  } else if (name === 'img') {
    const match = DESCRIPTION.exec(tag);
    const start = match ? offset + match.index + match[1].length : end;
    writer.picture(end, { start, end: start + (match?.[2].length ?? 0) });
  } else if (name === 'sup' || name === 'sub') {
    if (slash) {
      writer.setStyle('noteMark', false);
    } else {
      writeSmallText(writer, end, name === 'sup');
    }
  } else if (!SILENT.test(name)) {
    writer.show(end);
  }
  writer.hide(end);
}

/** Writes a stretch of an HTML block, in which Markdown's own marks mean nothing. */
export function writeHtml(writer: DraftWriter, end: number): void {
  const { text, offset } = writer;
  rangesOf(text.slice(offset, end), MARKUP).forEach(markup => {
    const start = offset + markup.start;
    const write =
      text[start] === '&'
        ? writeEntity
        : text[start + 1] === '!'
          ? writeComment
          : writeTag;
    writer.show(start);
    write(writer, offset + markup.end);
  });
  writer.show(end);
}

import { runsOf } from '../offsets';
import { type Draft, draftOf, readingFrom } from './draft';

/** Word processors export bullets as characters of a symbol font. */
const SYMBOL_BULLETS = '\\uF06E-\\uF0FC';
export const BULLET = `[•◦▪▫■□●○‣⁃∙▶►▸➢➤❖◆✓✔☐☑☒${SYMBOL_BULLETS}]|[-*+–·](?=\\s)`;
const NUMBER = '\\(?(?:\\d{1,3}|[a-z]|[ivx]{2,4})[.)]|\\(?[A-Z]\\)';

const BULLETED = new RegExp(`^(?:${BULLET})`);
/** 1., (a), [12], a dash or "Name:". A wrapped sentence can put these at a line's start too. */
const LABELLED = new RegExp(
  `^(?:(?:${NUMBER}|[A-Z]\\.|\\[[^\\]]{1,40}\\]:?|—|o(?= [A-Z])|[*_]*[A-Za-z]\\w+(?: [A-Z]\\w*){0,3}[*_]*:[*_]*)\\s|[一二三四五六七八九十\\d]{1,3}[、．](?!\\d)|（.{1,2}）)`,
);
/** "p. 12" and "z. B." are no items, and nor is "* * *". */
const MARKER = new RegExp(
  `^(?![a-z]\\. (?:\\d|\\w\\.))(${BULLET}|(?:${NUMBER}|o)(?=\\s))\\s*(?=[^\\s*])`,
);
const PLAIN_BULLET = new RegExp(`^[-*–·∙o${SYMBOL_BULLETS}]$`);
const NEARBY = 4000;
const SIGNED_NUMBER = /^[-+–]\s+[$€£]?\.?\d/;

export function isBulleted(line: string): boolean {
  return BULLETED.test(line);
}

export function opensItem(line: string): boolean {
  return BULLETED.test(line) || LABELLED.test(line);
}

/** Its bullet could as well be a plus or a minus. */
export function mayBeSigned(line: string): boolean {
  return SIGNED_NUMBER.test(line);
}

function textNear(text: string, { reading }: Draft): string {
  const { start } = reading.spans[0];
  return `\n${text.slice(Math.max(0, start - NEARBY), start + NEARBY)}`;
}

/** A sentence can put "12." or the word "o" at the start of a page, but then no 11, 13 or "o" starts a line nearby. */
function hasSiblings(text: string, draft: Draft, marker: string): boolean {
  if (marker === 'o') {
    return (textNear(text, draft).match(/\n\s*o\s+[A-Z]/g)?.length ?? 0) > 1;
  }
  const number = marker.length > 1 ? Number(marker.replace(/\D/g, '')) : 0;
  const nearby = number > 1 ? textNear(text, draft) : '';
  return (
    number <= 1 ||
    [-1, 1]
      .map(step => marker.replace(/\d+/, String(number + step)))
      .some(sibling =>
        ['\n', '  ', '\n ', '\t'].some(start =>
          nearby.includes(start + sibling),
        ),
      )
  );
}

/** Turns paragraphs that start with a bullet or a number into list items, as deep as their indents show. */
export function withListItems(
  text: string,
  drafts: Draft[],
  indents: number[] = [],
): Draft[] {
  const bulletOf = ({ reading }: Draft) => reading.text.slice(0, 2);
  let open: number[] = [];
  let index = 0;
  return runsOf(
    drafts,
    (draft, above) => bulletOf(draft) === bulletOf(above),
  ).flatMap(run =>
    run.map(draft => {
      const indent = indents[index++] ?? 0;
      const { kind, reading } = draft;
      const [opening, marker] =
        (kind === 'paragraph' && MARKER.exec(reading.text)) || [];
      // A dash may be a minus, unless an item beside it shows otherwise.
      const isItem =
        opening &&
        run.some(item => !mayBeSigned(item.reading.text)) &&
        hasSiblings(text, draft, marker);
      open = open.filter(outer => outer < indent - 1);
      if (!isItem) {
        return draft;
      }
      const { spans } = readingFrom(reading, opening.length);
      return draftOf(
        'listItem',
        spans,
        open.push(indent),
        marker.replace(PLAIN_BULLET, '•'),
      );
    }),
  );
}

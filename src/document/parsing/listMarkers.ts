import { type Draft, draftOf, readingFrom } from './draft';

/** Word processors export bullets as characters of a symbol font. */
const SYMBOL_BULLETS = '\\uF06E-\\uF0FC';
const BULLET = `[•◦▪▫■□●○‣⁃∙▶►▸➢➤❖◆✓✔☐☑☒${SYMBOL_BULLETS}]|[-*+–·](?=\\s)`;
const NUMBER = '\\(?(?:\\d{1,3}|[a-z]|[ivx]{2,4})[.)]|\\(?[A-Z]\\)';

const BULLETED = new RegExp(`^(?:${BULLET})`);
/** 1., (a), [12], a dash or "Name:". A wrapped sentence can put these at a line's start too. */
const LABELLED = new RegExp(
  `^(?:(?:${NUMBER}|[A-Z]\\.|\\[[^\\]]{1,40}\\]:?|—|[*_]*[A-Za-z]\\w+(?: [A-Z]\\w+)?[*_]*:[*_]*)\\s|[一二三四五六七八九十\\d]{1,3}[、．](?!\\d)|（.{1,2}）)`,
);
/** "p. 12" and "z. B." are no items, and nor is "* * *". */
const MARKER = new RegExp(
  `^(?![a-z]\\. (?:\\d|\\w\\.))(${BULLET}|(?:${NUMBER})(?=\\s))\\s*(?=[^\\s*])`,
);
const PLAIN_BULLET = new RegExp(`^[-*–·∙${SYMBOL_BULLETS}]`);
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

/** The paragraph as a list item, if it starts with a bullet or a number. */
export function asListItem(paragraph: Draft, level: number): Draft {
  const match = MARKER.exec(paragraph.reading.text);
  if (!match) {
    return paragraph;
  }
  const { spans } = readingFrom(paragraph.reading, match[0].length);
  return draftOf('listItem', spans, level, match[1].replace(PLAIN_BULLET, '•'));
}

import { CJK, DASHES, DOUBLE_QUOTES, SINGLE_QUOTES } from '../text/typography';

/** Markup is overwritten with this invisible character, so that offsets still hold. */
const HIDDEN = '\u2060';

const EDGE = `\\s${HIDDEN}${CJK}${DASHES}${SINGLE_QUOTES}${DOUBLE_QUOTES}*_~|`;
const IN_PARAGRAPH = '(?:[^\\n]|\\n(?!\\n))';
/** Matched first and left alone: a mark inside code is part of the code. */
const CODE = '```[^`]+```|(?<![\\w`])`[^`\\n]+`';

/**
 * Stricter than Markdown: the marks must pair up and stand outside words, so
 * 2*3*4, snake_case, *args and __init__() keep theirs.
 */
const EMPHASIS = new RegExp(
  `${CODE}|(\\*{1,3}|_{1,3})(?<=(?:^|[${EDGE}(\\[>])\\1)(?!\\s|\\1)` +
    `(${IN_PARAGRAPH}{0,400}?[^\\s\\\\])\\1(?=$|[${EDGE})\\]<,;:!?…]|\\.(?!\\w))`,
  'g',
);

const ADDRESS =
  '(?=[^\\s)]{0,80}[./#:]|[A-Za-z]{3})(?![\\d.]+\\))(?:[^\\s()]|\\([^\\s()]*\\)){1,600}';
const TARGET = `\\(${ADDRESS}(?: "[^"\\n]*")?\\)|\\[[^\\[\\]\\n]{0,80}\\]`;
/** A label has more than digits and follows no name, unlike [1][2], [A][B] and cell[i][j]. */
const LINK = new RegExp(
  `${CODE}|(?<![A-Za-z\\d\\])])(!?\\[)(?![\\d\\s,${DASHES}]*\\]|[ -~]{1,2}\\]\\[)([^\\[\\]]{1,300})\\](?:${TARGET})`,
  'g',
);

/** Code marks, a backslash that escapes a mark, and the `>` of a block quote's later lines. */
const LONE_MARK = /`+|\\(?=[*_[\]])|>(?<=^>.*\n>)/gm;

function hide(marks: string): string {
  return HIDDEN.repeat(marks.length);
}

function keepContent(match: string, opener?: string, content = ''): string {
  return opener ? (hide(opener) + content).padEnd(match.length, HIDDEN) : match;
}

export function hideLinks(text: string): string {
  return text.includes('](') || text.includes('][')
    ? text.replace(LINK, keepContent)
    : text;
}

export function hideEmphasisAndCodeMarks(text: string): string {
  if (![...'*_`>\\'].some(mark => text.includes(mark))) {
    return text;
  }
  // Twice, for emphasis inside emphasis.
  return text
    .replace(EMPHASIS, keepContent)
    .replace(EMPHASIS, keepContent)
    .replace(LONE_MARK, hide);
}

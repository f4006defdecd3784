import {
  CJK,
  DASHES,
  DOUBLE_QUOTES,
  SINGLE_QUOTES,
} from '../../document/typography';

/** Markup is overwritten with this invisible character, so that offsets still hold. */
const HIDDEN = '\u2060';

/** Matched first and left alone: a mark inside code is part of the code. */
const CODE = '```[^`]+```|(?<![\\w`])`[^`\\n]+`';

const BREAK = `\\s${HIDDEN}${CJK}${DASHES}${SINGLE_QUOTES}${DOUBLE_QUOTES}|`;
const OUTER_MARKS = '[*_~]{0,3}';
const WORD_START = `(?:^|[${BREAK}(\\[>])${OUTER_MARKS}`;
const WORD_END = `${OUTER_MARKS}(?:$|[${BREAK})\\]<,;:!?…]|\\.(?!\\w))`;
const EMPHASIZED = '(?:[^\\n]|\\n(?!\\n)){0,400}?[^\\s\\\\]';

/**
 * Stricter than Markdown: the marks must pair up and stand outside words, so
 * 2*3*4, x**2, snake_case, *args and __init__() keep theirs.
 */
const EMPHASIS = new RegExp(
  `${CODE}|(\\*{1,3}|_{1,3})(?<=${WORD_START}\\1)(?!\\s|\\1)(${EMPHASIZED})\\1(?=${WORD_END})`,
  'g',
);

/** Brackets that are no link: cell[i][j], [1][2] and [A][B]. */
const AFTER_NAME = '[A-Za-z\\d\\])]';
const NOT_A_LABEL = `[\\d\\s,${DASHES}]*\\]|[ -~]{1,2}\\]\\[`;
const LABEL = '[^\\[\\]]{1,300}';
/** A path or a name, unlike the (x) or (2.5) of a formula. */
const LIKE_ADDRESS = '(?=[^\\s)]{0,80}[./#:]|[A-Za-z]{3})(?![\\d.]+\\))';
const ADDRESS = '(?:[^\\s()]|\\([^\\s()]*\\)){1,600}(?: "[^"\\n]*")?';
const TARGET = `\\(${LIKE_ADDRESS}${ADDRESS}\\)|\\[[^\\[\\]\\n]{0,80}\\]`;
const LINK = new RegExp(
  `${CODE}|(?<!${AFTER_NAME})(!?\\[)(?!${NOT_A_LABEL})(${LABEL})\\](?:${TARGET})`,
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

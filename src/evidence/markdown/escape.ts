/** Only what a Markdown reader would act on is escaped, so that an export also reads well as plain text. */

const LINE_BREAK = /\r\n?|\n/;

/** A backslash escape, code, the end of a link's label, a tag, an entity or an email link. */
const INLINE_MARK =
  /\\(?=[!-/:-@[-`{-~]|\s*$)|`|\](?=[(:])|<(?=[A-Za-z/!?])|&(?=#?\w+;)|@(?=[\w.-]+>)/g;
const EMPHASIS_RUN = /\*+|_+|~+/g;
const BETWEEN_LETTERS = /^[\p{L}\p{N}]{2}$/u;

/** A heading, quote, bullet, fence, rule, underline or table rule. */
const BLOCK_MARK =
  /^[ \t]*(?=#{1,6}(?:\s|$)|>|[-+*](?:\s|$)|~~~|[-=_*|:][-=_*|:\s]*$)/;
const LIST_NUMBER = /^[ \t]*\d{1,9}(?=[.)](?:\s|$))/;
const CODE_INDENT = /^(?: {4}| *\t)/;

function escapeRun(run: string, offset: number, text: string): string {
  const around = text.charAt(offset - 1) + text.charAt(offset + run.length);
  const isInert =
    around === '  ' || (run.startsWith('_') && BETWEEN_LETTERS.test(around));
  return isInert ? run : run.replace(/./g, '\\$&');
}

/** For text that follows something else on its line. Line breaks become spaces. */
export function inline(text: string): string {
  return text
    .split(LINE_BREAK)
    .join(' ')
    .replace(INLINE_MARK, '\\$&')
    .replace(EMPHASIS_RUN, escapeRun);
}

/** For inline Markdown that starts a line. */
export function atLineStart(markdown: string): string {
  return markdown.replace(BLOCK_MARK, '$&\\').replace(LIST_NUMBER, '$&\\');
}

export function escapedLines(text: string): string[] {
  return text.split(LINE_BREAK).map((line, i, lines) => {
    const escaped = atLineStart(inline(line));
    const wouldBeCode =
      CODE_INDENT.test(line) && line.trim() && !lines[i - 1]?.trim();
    return wouldBeCode
      ? `&#${line.charCodeAt(0)};${escaped.slice(1)}`
      : escaped;
  });
}

export function heading(level: number, text: string): string {
  // Hashes at a heading's end would be dropped as decoration.
  const title = inline(text).replace(/(^|\s)(?=#+\s*$)/, '$1\\');
  return `${'#'.repeat(level)} ${title}`;
}

export function joinBlocks(blocks: string[]): string {
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

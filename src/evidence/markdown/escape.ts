/** Only what a Markdown reader would act on is escaped, so that an export also reads well as plain text. */

const LINE_BREAK = /\r\n?|\n/;
const BLANK_LINES = /((?:^|\n)(?:[ \t]*\n)+)/;

/** A backslash escape or an entity. These need no partner. */
const LONE_MARK = /\\(?=[!-/:-@[-`{-~]|\s*$)|&(?=#?\w+;)/g;

/** Signs that are markup only in a paragraph that has both ends of it. */
const PAIRED_MARKS = [
  { sign: /`/g, pair: /`[^`]+`/ },
  // Many viewers set whatever lies between two dollar signs as a formula.
  { sign: /\$/g, pair: /\$[^$]*\$/ },
  { sign: /\](?=\()/g, pair: /^[^[]*\[.*\]\(/s },
  { sign: /\](?=:)/g, pair: /^\s*\[[^\]]*\]:/ },
  { sign: /<(?=[A-Za-z/!?]|[^\s<>@]+@)/g, pair: /^[^<]*<.*>/s },
];

const EMPHASIS_RUN = /\*+|_+|~+/g;
const BETWEEN_LETTERS = /^[\p{L}\p{N}]{2}$/u;

/** A heading, quote, bullet, task, tag, rule, underline or table rule. */
const BLOCK_MARK =
  /^[ \t]*(?=#{1,6}(?:\s|$)|>|[-+*](?:\s|$)|\[[ xX]\]\s|<[A-Za-z/!?]|[-=_*|:][-=_*|:\s]*$)/;
/** Signs that are escaped together, as the rest of them could still pair with others. */
const FENCE_OR_RULE = /^[ \t]*(?:`{3,}|~{3,}|[*_]+(?=[-=_*|:\s]*$))/;
const LIST_NUMBER = /^[ \t]*\d{1,9}(?=[.)](?:\s|$))/;
const CODE_INDENT = /^(?: {4}| *\t)/;

const escapeEach = (signs: string) => signs.replace(/\S/g, '\\$&');

/** Which ends of an emphasis a run of signs could be. */
function rolesOf(run: string, before: string, after: string) {
  const inWord = run.startsWith('_') && BETWEEN_LETTERS.test(before + after);
  return {
    opens: !inWord && !/\s/.test(after),
    closes: !inWord && !/\s/.test(before),
  };
}

/** The signs among `*`, `_` and `~` that the paragraph both opens and closes. */
function emphasisSigns(paragraph: string): Set<string> {
  const text = ` ${paragraph} `;
  const opened = new Set<string>();
  const closed = new Set<string>();
  for (const { 0: run, index } of text.matchAll(EMPHASIS_RUN)) {
    const { opens, closes } = rolesOf(
      run,
      text[index - 1],
      text[index + run.length],
    );
    if (closes && opened.has(run[0])) {
      closed.add(run[0]);
    }
    if (opens) {
      opened.add(run[0]);
    }
  }
  return closed;
}

/** Escapes parts of one paragraph. Line breaks become spaces. */
export function escaperFor(paragraph: string): (part: string) => string {
  const paired = PAIRED_MARKS.filter(({ pair }) => pair.test(paragraph));
  const emphasis = emphasisSigns(paragraph);

  function escapeRun(run: string, offset: number, text: string): string {
    const { opens, closes } = rolesOf(
      run,
      text.charAt(offset - 1),
      text.charAt(offset + run.length),
    );
    return emphasis.has(run[0]) && (opens || closes) ? escapeEach(run) : run;
  }

  return part =>
    paired
      .reduce(
        (text, { sign }) => text.replace(sign, escapeEach),
        part.split(LINE_BREAK).join(' ').replace(LONE_MARK, escapeEach),
      )
      .replace(EMPHASIS_RUN, escapeRun);
}

/** For the only text of a user's or a document's on its line, after something else. */
export const inline = (text: string) => escaperFor(text)(text);

/** For inline Markdown that starts a line. */
export function atLineStart(markdown: string): string {
  return markdown
    .replace(FENCE_OR_RULE, escapeEach)
    .replace(BLOCK_MARK, '$&\\')
    .replace(LIST_NUMBER, '$&\\');
}

function escapeParagraph(paragraph: string): string {
  const escape = escaperFor(paragraph);
  const escaped = paragraph
    .split('\n')
    .map(line => atLineStart(escape(line)))
    .join('\n');
  return CODE_INDENT.test(escaped)
    ? `&#${escaped.charCodeAt(0)};${escaped.slice(1)}`
    : escaped;
}

export function escapedLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .join('\n')
    .split(BLANK_LINES)
    .map(part => (part.trim() ? escapeParagraph(part) : part))
    .join('')
    .split('\n');
}

export function heading(level: number, text: string): string {
  // Hashes at a heading's end would be dropped as decoration.
  const title = inline(text).replace(/(^|\s)(?=#+\s*$)/, '$1\\');
  return `${'#'.repeat(level)} ${title}`;
}

export function joinBlocks(blocks: string[]): string {
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

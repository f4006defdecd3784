import {
  endsSentence,
  isBulleted,
  type Line,
  opensItem,
  startsInLowerCase,
} from './line';

const MAX_HEADING_WIDTH = 80;
const MIN_BODY_WIDTH = 80;

const SECTION_NUMBER = /^(?:\d{1,2}|[A-Z](?=\.))(?:\.\d{1,2})*\.? +/;
const SUBSECTION_NUMBER = /^\w{1,2}\.\d/;
/** Words that start with a capital, with no formula or address among them and no page number after. */
const TITLE = /^\p{Lu}(?=.*\p{L}{2})[^=<>@|{}©\u2190-\u22FF]*[\p{L})]$/u;
const LOWER_CASE_WORD = / \p{Ll}{5}/u;

/** Whether the words would do as a heading, wherever they stand. */
export function looksLikeTitle(line: Line): boolean {
  const { text, width, style } = line;
  if (style !== 'prose' || width > MAX_HEADING_WIDTH) {
    return false;
  }
  const words = text.replace(SECTION_NUMBER, '');
  if (words === text) {
    return TITLE.test(words) && !opensItem(line);
  }
  // Legal texts end a heading with a full stop: "2. Basic Permissions."
  const inTitleCase = !LOWER_CASE_WORD.test(words) && !/ [a-z]+.$/.test(words);
  return TITLE.test(inTitleCase ? words.replace(/[.?]$/, '') : words);
}

/** Such as "2.1 Related Work", which no sentence resembles. */
export function isSubsectionTitle(line: Line): boolean {
  return (
    SUBSECTION_NUMBER.test(line.text) &&
    looksLikeTitle(line) &&
    !LOWER_CASE_WORD.test(line.text)
  );
}

function closesSection(line: Line): boolean {
  return line.style === 'verbatim' || endsSentence(line);
}

function opensSection(line: Line): boolean {
  if (line.style !== 'prose') {
    return line.style === 'heading' && SECTION_NUMBER.test(line.text);
  }
  return isBulleted(line)
    ? line.page !== null
    : line.width >= MIN_BODY_WIDTH &&
        !startsInLowerCase(line) &&
        !opensItem(line);
}

/** Finds the headings that no mark announces: a title between one section's end and the next one's text. */
export function markHeadings(lines: Line[]): Line[] {
  const marked = [...lines];
  for (let i = lines.length - 2; i >= 0; i--) {
    const line = lines[i];
    if (
      opensSection(marked[i + 1]) &&
      looksLikeTitle(line) &&
      (line.standsApart ||
        SECTION_NUMBER.test(line.text) ||
        closesSection(lines[i - 1]))
    ) {
      marked[i] = { ...line, style: 'heading' };
    }
  }
  return marked;
}

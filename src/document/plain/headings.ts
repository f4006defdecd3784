import { isBulleted } from '../parsing/listMarkers';
import type { Line } from './lines';

const MAX_HEADING_WIDTH = 80;
const MIN_BODY_WIDTH = 80;

const SECTION_NUMBER =
  /^(?:\d{1,2}|[A-Z](?=\.)|[IVX]{2,5}(?=\.))(?:\.\d{1,2})*\.?\s+/;
const SUBSECTION_NUMBER = /^\w{1,2}\.\d/;
const CHAPTER =
  /^(?:(?:Chapter|CHAPTER|Part|PART|Book|BOOK|Appendix|APPENDIX|Kapitel|Chapitre|Capítulo|Глава) (?:\d+|[IVXLC]+|[A-Z])(?:\.?$|[.:]? ?[-–—]? ?[A-Z][^.]*[^\d.]\.?$)|第[一二三四五六七八九十百\d]+[章节節回](?:$|\s))/;
const USUAL_TITLE =
  /^(?:abstract|(?:executive )?summary|introduction|background|conclusions?|references|bibliography|(?:table of )?contents|acknowledge?ments)$/i;
/** Words that start with a capital, with no formula or address among them and no page number after. */
const TITLE =
  /^(?!Copyright .*\d)\p{Lu}(?=.*\p{L}{2})[^=<>@|{}©\u2190-\u22FF]*[\p{L})]$/u;
const LOWER_CASE_WORD = / \p{Ll}{5}/u;

/** Whether the words would do as a heading, wherever they stand. */
export function looksLikeTitle(line: Line): boolean {
  const { text, width, role } = line;
  if (role !== 'paragraph' || width > MAX_HEADING_WIDTH || line.startsLow) {
    return false;
  }
  const words = text.replace(SECTION_NUMBER, '');
  if (words === text) {
    return (
      CHAPTER.test(text) ||
      (!line.opensItem && !line.isFinished && TITLE.test(words))
    );
  }
  // Legal texts end a heading with a full stop: "2. Basic Permissions."
  const inTitleCase = !LOWER_CASE_WORD.test(words) && !/ [a-z]+.$/.test(words);
  return TITLE.test(
    words.replace(inTitleCase ? /[.?]$| \(.*\)$/ : / \(.*\)$/, ''),
  );
}

/** Such as "Abstract" or "2.1 Related Work", which no sentence resembles. */
export function isPlainlyTitle(line: Line): boolean {
  return (
    !line.startsLow &&
    (USUAL_TITLE.test(line.text) ||
      (SUBSECTION_NUMBER.test(line.text) &&
        !LOWER_CASE_WORD.test(line.text))) &&
    looksLikeTitle(line)
  );
}

function opensSection(line: Line, isPrinted: boolean): boolean {
  if (line.role !== 'paragraph') {
    return line.role === 'heading' && SECTION_NUMBER.test(line.text);
  }
  return isBulleted(line.text)
    ? isPrinted
    : line.width >= MIN_BODY_WIDTH && !line.startsLow && !line.opensItem;
}

function levelOf({ text }: Line): number {
  const number = SECTION_NUMBER.exec(text)?.[0];
  if (number) {
    return number.split(/\.\d/).length;
  }
  return CHAPTER.test(text) || text === text.toUpperCase() ? 1 : 2;
}

/** As "3. Rope" does under "2. Oil". */
function endsList(line: Line, above?: Line): boolean {
  return (
    !line.standsApart &&
    line.opensItem &&
    parseInt(above?.text ?? '', 10) + 1 === parseInt(line.text, 10)
  );
}

/** Between blank lines, less is needed to show that a title is one. */
function headsWhatFollows(line: Line, next: Line, afterNext?: Line): boolean {
  const { text } = line;
  return (
    CHAPTER.test(text) ||
    SUBSECTION_NUMBER.test(text) ||
    (text === text.toUpperCase() && next.isFinished) ||
    (next.indent.length > line.indent.length &&
      !(line.opensItem && isBulleted(next.text)) &&
      next.role !== 'code') ||
    (next.role === 'heading' && afterNext?.role !== 'heading')
  );
}

/** Finds the headings that no mark announces: a title between one section's end and the next one's text. */
export function markHeadings(lines: Line[], isPrinted: boolean): void {
  for (let i = lines.length - 2; i >= 0; i--) {
    const line = lines[i];
    if (!looksLikeTitle(line)) {
      continue;
    }
    const [above, next] = [lines[i - 1], lines[i + 1]];
    const followsSection =
      line.standsApart ||
      SECTION_NUMBER.test(line.text) ||
      above.role !== 'paragraph' ||
      above.isFinished;
    if (
      (line.standsApart &&
        next.standsApart &&
        (isPlainlyTitle(line) || headsWhatFollows(line, next, lines[i + 2]))) ||
      ((followsSection || isPlainlyTitle(line)) &&
        opensSection(next, isPrinted) &&
        !endsList(line, above))
    ) {
      line.role = 'heading';
      line.level = levelOf(line);
    }
  }
}

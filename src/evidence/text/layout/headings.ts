import type { Line } from './lines';
import { endsSentence, startsInLowerCase } from './wrapping';

const MAX_HEADING_WIDTH = 80;
const MIN_BODY_WIDTH = 90;

const SECTION_NUMBER = /^(?:\d{1,2}|[A-Z](?=\.))(?:\.\d{1,2})*\.? +/;
/** Words that start with a capital, with no formula or address among them and no page number after. */
const TITLE = /^\p{Lu}(?=.*\p{L}{2})[^=<>@|{}\u2190-\u22FF]*[\p{L})?]$/u;

function looksLikeTitle({ text, width, style }: Line): boolean {
  if (style !== 'prose' || width > MAX_HEADING_WIDTH) {
    return false;
  }
  return TITLE.test(text.replace(SECTION_NUMBER, ''));
}

function opensSection(line: Line): boolean {
  return line.style === 'heading'
    ? SECTION_NUMBER.test(line.text)
    : line.style === 'prose' &&
        line.width >= MIN_BODY_WIDTH &&
        !startsInLowerCase(line);
}

/** Finds the headings that no mark announces: a title between one section's end and the next one's text. */
export function markHeadings(lines: Line[]): Line[] {
  const marked = [...lines];
  for (let i = lines.length - 2; i >= 0; i--) {
    const line = lines[i];
    if (
      looksLikeTitle(line) &&
      opensSection(marked[i + 1]) &&
      (line.standsApart ||
        SECTION_NUMBER.test(line.text) ||
        endsSentence(lines[i - 1]))
    ) {
      marked[i] = { ...line, style: 'heading' };
    }
  }
  return marked;
}

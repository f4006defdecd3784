import type { SourceText, TextRange } from '../../types/document';
import { rangesOf } from '../reading';
import { looksLikeTitle } from './headings';
import type { Line } from './lines';

/** Neither a date nor an isotope such as ¹⁴C. */
export const FOOTNOTE_START =
  /^(?:\d{1,3} (?=[A-ZÀ-Þ“‘"]|http|www)(?!(?:Jan|Febr)uary|March|April|May|Ju(?:ne|ly)|August|\w+ber )|[⁰¹²³⁴-⁹]+(?: |(?=[A-Z][a-z]{2})))/;
/** A number that clings to a word or its punctuation, in print that no longer shows it raised. */
const CLINGING =
  /\d(?<=(?:[A-Za-z]{3}[.,;:)”’]{0,3}|[)”][.,]|\w\w[.,]”)\d)\d{0,2}(?![\w-]|[.,]\d)/g;
/** After a word, 2 and 3 may be powers, as in "height²". */
const RAISED = /[⁰¹²³⁴-⁹](?<=(?:[a-zß-ÿ]{3}|\D[.,;:”’"]).)[⁰¹²³⁴-⁹]{0,2}/g;
const POWER = /^[a-zß-ÿ][²³]$/;
const SHORT_TITLE = 40;

/** Finds the first lines of footnotes by the marks that call them, and returns the marks that are sure. */
export function markFootnotes(
  { text, kind }: SourceText,
  range: TextRange,
  lines: Line[],
): TextRange[] {
  const callsOf = (pattern: RegExp) =>
    rangesOf(text.slice(range.start, range.end), pattern).map(
      ({ start, end }) => ({
        start: range.start + start,
        end: range.start + end,
      }),
    );
  const starts = lines.filter(
    line =>
      line.role === 'paragraph' &&
      !line.startsLow &&
      FOOTNOTE_START.test(line.text),
  );
  const raised = callsOf(RAISED);
  const calls =
    kind === 'pdf' && starts.length > 0
      ? [...raised, ...callsOf(CLINGING)]
      : raised;
  const marks = new Set(
    raised.filter(({ start, end }) => !POWER.test(text.slice(start - 1, end))),
  );
  starts.forEach(line => {
    const label = FOOTNOTE_START.exec(line.text)?.[0].trim();
    const own = calls.filter(
      ({ start, end }) => text.slice(start, end) === label,
    );
    const isHeading =
      line.width < SHORT_TITLE && !line.isFinished && looksLikeTitle(line);
    if (!/^\d/.test(line.text) || (own.length > 0 && !isHeading)) {
      line.role = 'footnote';
      if (own.length === 1) {
        marks.add(own[0]);
      }
    }
  });
  return Array.from(marks);
}

import type { SourceText, TextRange } from '../../types/document';
import { runsOf } from '../offsets';
import { rangesOf } from '../reading';
import { looksLikeTitle } from './headings';
import { type Line, setRole } from './lines';

/** Neither a date nor an isotope such as ¹⁴C. */
export const FOOTNOTE_START =
  /^(?:\d{1,3}(?: (?=[A-ZÀ-Þ“‘"])| ?(?=[A-Z][a-z]+ |http|www))(?!(?:Jan|Febr)uary|March|April|May|Ju(?:ne|ly)|August|\w+ber )|[⁰¹²³⁴-⁹∗†‡]+(?: (?=[^\sa-gi-z])|(?=[A-Z][a-z]{2})))/;
/** A number that clings to a word or its punctuation, raised or in print that no longer shows it so. */
const CALL =
  /[\d⁰¹²³⁴-⁹](?<=(?:[A-Za-z]{3}[.,;:)”’]{0,3}|[)”][.,]|\w\w[.,]”).)[\d⁰¹²³⁴-⁹]{0,2}(?![\w-]|[.,]\d)/g;
const SHORT_TITLE = 40;

/** Finds the first lines of footnotes by the marks that call them, and returns the marks that are sure. */
export function markFootnotes(
  { text, kind }: SourceText,
  range: TextRange,
  lines: Line[],
): TextRange[] {
  const starts = lines.filter(
    line =>
      line.role === 'paragraph' &&
      !line.startsLow &&
      FOOTNOTE_START.test(line.text) &&
      (kind === 'pdf' || !/^\d/.test(line.text)) &&
      !(line.width < SHORT_TITLE && !line.isFinished && looksLikeTitle(line)),
  );
  const page = starts.length > 0 ? text.slice(range.start, range.end) : '';
  const allCalls = rangesOf(page, CALL);
  const notes = starts.map(line => {
    const label = FOOTNOTE_START.exec(line.text)?.[0].trim();
    const calls = allCalls.filter(
      ({ start, end }) => page.slice(start, end) === label,
    );
    return { line, number: Number(label), calls };
  });
  // Footnotes count up, so one that is called vouches for those beside it.
  runsOf(notes, (note, above) => note.number === above.number + 1)
    .filter(run =>
      run.some(({ number, calls }) => calls.length > 0 || Number.isNaN(number)),
    )
    .forEach(run =>
      setRole(
        run.map(({ line }) => line),
        'footnote',
      ),
    );
  return notes
    .filter(
      ({ calls }, i) =>
        calls.length === 1 &&
        notes.findIndex(other => other.calls[0] === calls[0]) === i,
    )
    .map(({ calls: [{ start, end }] }) => ({
      start: range.start + start,
      end: range.start + end,
    }));
}

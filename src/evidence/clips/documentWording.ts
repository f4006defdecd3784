import { printedAt, typedForm } from '../search/typedForm';
import { CJK_LETTERS, HANGUL } from '../../document/scripts';

const STEP = 4000;
/** How much text may be retyped for one passage. */
const BUDGET = 200_000;
const MAX_CLUES = 8;
/** A line's end may break one clue. A stretch that lacks two is tried last. */
const UNLIKELY = 2;

/** Short runs that print leaves as they are typed. A CJK line can break anywhere, so its runs are shorter. */
const CLUE = new RegExp(
  `[A-Za-z\\d\\u0370-\\u0E7F]{2,5}|[${CJK_LETTERS}${HANGUL}]{2}`,
  'g',
);
const MAYBE_LIGATURE = /f+[il]?/g;

function cluesIn(typed: string): string[] {
  return [...new Set(typed.replace(MAYBE_LIGATURE, ' ').match(CLUE))]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_CLUES);
}

function missingClues(stretch: string, clues: string[]): number {
  let missing = 0;
  for (let i = 0; i < clues.length && missing < UNLIKELY; i++) {
    missing += stretch.indexOf(clues[i]) < 0 ? 1 : 0;
  }
  return missing;
}

/** Overlapping stretches of the text, the likeliest first, as many as the budget allows. */
function likelyStretches(text: string, typed: string): string[] {
  const overlap = 2 * typed.length + 100;
  const step = Math.max(STEP, overlap);
  const stretchAt = (start: number) =>
    text.slice(start, start + step + overlap);
  const clues = cluesIn(typed);
  const startsByMissing: number[][] = [[], [], []];
  for (let start = 0; start < text.length; start += step) {
    startsByMissing[missingClues(stretchAt(start), clues)].push(start);
  }
  return startsByMissing
    .flat()
    .slice(0, Math.floor(BUDGET / (step + overlap)))
    .map(stretchAt);
}

/** The source's own slice that differs from the passage in typography alone. Letter case must match. */
export function documentWording(text: string, passage: string): string | null {
  const typed = passage.length > BUDGET ? '' : typedForm(passage);
  if (typed.trim() === '') {
    return null;
  }
  for (const stretch of likelyStretches(text, typed)) {
    const index = typedForm(stretch).indexOf(typed);
    if (index >= 0) {
      return stretch.slice(
        printedAt(stretch, index).start,
        printedAt(stretch, index + typed.length - 1).end,
      );
    }
  }
  return null;
}

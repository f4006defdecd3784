import { decodeHTML } from 'entities';
import { firstWhere } from '../../document/offsets';
import { mergeRanges } from '../../document/ranges';
import { remembered } from '../../document/remembered';
import { RAISED_DIGITS } from '../../document/typography';
import type { SourceText, TextRange } from '../../types/document';
import {
  exactPattern,
  lettersOf,
  rarestStart,
  scoutPattern,
  type Letter,
} from './letterPatterns';
import { baseLetters, LETTERS } from './printedForms';

/**
 * A quick test on the stored text that picks the places worth reading. It lets
 * through much that is no hit, and never loses one.
 *
 * A hit's letters stand in the stored text in order, with only signs between
 * them, up to a seam: a sign at which reading may pass over other letters, such
 * as a page's header or a link's target. The rest then stands within reach.
 */

/** The longest stretch of stored text that a hit may pass over. */
export const REACH = 8000;
/** Hits that start this close together are found in one reading. */
export const WINDOW = 400;

/** In a text that repeats itself, reading is quicker than sieving. */
const MAX_TRIES = 10_000;
const ENTITY = /&(?!amp;|[lg]t;|nbsp;|quot;)#?\w{2,32};/y;
const HAS_LETTER = new RegExp(`[${LETTERS}\\d]`);
/** These are seams or signs as they stand. */
const ONLY_SIGNS = new RegExp(`^[${RAISED_DIGITS}*∗†‡]+$`);

function letterEntities(text: string): number[] {
  const places: number[] = [];
  for (let at = text.indexOf('&'); at >= 0; at = text.indexOf('&', at + 1)) {
    ENTITY.lastIndex = at;
    const entity = ENTITY.exec(text)?.[0] ?? '';
    const read = entity && decodeHTML(entity);
    if (read !== entity && baseLetters(read).length > 0) {
      places.push(at);
    }
  }
  return places;
}

/** A range of a PDF's text with seams for the letters that only its marks show to be passed over. Null if it has none. */
function withMarksAsSeams(
  { text, printMarks }: SourceText,
  { start, end }: TextRange,
): string | null {
  const marks = printMarks ?? [];
  const [first, last] = [start, end].map(offset =>
    firstWhere(marks, mark => mark.start >= offset),
  );
  const passedOver = marks
    .slice(first, last)
    .filter(({ role }) => role === 'struck' || role === 'noteMark')
    .filter(mark => !ONLY_SIGNS.test(text.slice(mark.start, mark.end)));
  let done = start;
  const pieces = mergeRanges(passedOver).map(mark => {
    const before = text.slice(done, mark.start);
    done = mark.end;
    return before + '~'.repeat(mark.end - mark.start);
  });
  return pieces.length > 0 ? pieces.join('') + text.slice(done, end) : null;
}

/** Gives the ranges, which may overlap, in which a hit that starts in `part` can have its first letter. */
export type Sieve = (source: SourceText, part: TextRange) => TextRange[];

/** For a text, gives a function that tells where the letters may next stand, or Infinity. */
function finderFor(letters: Letter[]) {
  const patterns: { scout: RegExp; exact: RegExp }[] = [];

  return (text: string) => {
    const known: { from: number; at: number }[] = [];
    let tries = 0;

    function find(from: number, first = 0): number {
      if (known[first]?.from <= from && from <= known[first].at) {
        return known[first].at;
      }
      patterns[first] ??= {
        scout: scoutPattern(letters.slice(first)),
        exact: exactPattern(letters, first),
      };
      const { scout, exact } = patterns[first];
      let at = from - 1;
      do {
        scout.lastIndex = at + 1;
        at = scout.exec(text)?.index ?? Infinity;
      } while (at < Infinity && ++tries < MAX_TRIES && !standsAt(exact, at));
      known[first] = { from, at };
      return at;
    }

    function standsAt(exact: RegExp, at: number): boolean {
      exact.lastIndex = at;
      const missing = exact.exec(text)?.indexOf('', 1);
      const seam = exact.lastIndex - 1;
      return (
        missing !== undefined &&
        (missing < 0 || find(seam, letters.length - missing) <= seam + REACH)
      );
    }
    return find;
  };
}

/** What a part was last found to lack. As the user types on, the part need not be sieved again. */
const ruledOutAt = remembered(() => ({ typed: '', end: 0 }));

export function createSieve(typed: string): Sieve {
  const letters = lettersOf(typed);
  if (letters.length === 0) {
    return () => [];
  }
  const rarest = rarestStart(letters);
  const findAllIn = finderFor(letters);
  const findRarestIn = finderFor(letters.slice(rarest));

  function rangesIn(text: string | null, part: TextRange): TextRange[] {
    const ranges: TextRange[] = [];
    if (text === null || (rarest > 0 && findRarestIn(text)(0) === Infinity)) {
      return ranges;
    }
    const find = findAllIn(text);
    let start = part.start + find(0);
    while (start < part.end) {
      ranges.push({ start, end: Math.min(part.end, start + WINDOW) });
      start = part.start + find(start + WINDOW - part.start);
    }
    return ranges;
  }

  const sieve: Sieve = (source, part) => {
    const reached = { start: part.start, end: part.end + REACH };
    const text = source.text.slice(reached.start, reached.end);
    // An entity does not show which letter it is, so all that could lead up to it is read.
    const entities = source.kind === 'markdown' ? letterEntities(text) : [];
    return [
      ...entities.map(at => ({
        start: part.start + Math.max(0, at - REACH),
        end: Math.min(part.end, part.start + at + 1),
      })),
      ...rangesIn(text, part),
      ...rangesIn(withMarksAsSeams(source, reached), part),
    ];
  };

  return (source, part) => {
    const earlier = ruledOutAt(source, part.start);
    if (earlier.end === part.end && typed.startsWith(earlier.typed)) {
      return [];
    }
    const ranges = sieve(source, part);
    if (ranges.length === 0 && HAS_LETTER.test(typed)) {
      Object.assign(earlier, { typed, end: part.end });
    }
    return ranges;
  };
}

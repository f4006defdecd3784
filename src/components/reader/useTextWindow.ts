import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  stretchAfter,
  stretchBefore,
  stretchesAround,
} from '../../evidence/display/readerRows';
import type { SourceText } from '../../types/document';
import type { RowBoxes } from './rowBoxes';

/** On each side of what shows: enough that a fling does not outrun the drawing. */
const SCREENS_DRAWN = 2.5;
const SCREENS_KEPT = 3;

/**
 * The rows to draw: a few screens of them, which slide over the text. A list
 * library guesses the height of rows that it has not drawn, so it cannot land
 * on exact words, and 20 MB of text is taller than it can place.
 */
export function useTextWindow(
  source: SourceText,
  openAt: number,
  boxes: RowBoxes,
) {
  const screen = useWindowDimensions().height;
  const [stretches, setStretches] = useState(() =>
    stretchesAround(source, openAt),
  );
  const rows = useMemo(
    () => stretches.flatMap(stretch => stretch.rows),
    [stretches],
  );
  const { start } = stretches[0];
  const { end } = stretches[stretches.length - 1];
  const hasStart = start === 0;
  const hasEnd = end === source.text.length;

  /** Adds a stretch where one is most needed, and drops those far from what shows. */
  function slideTo(top: number, bottom: number) {
    const screensAbove = top / screen;
    const screensBelow = (boxes.bottomOf(rows.at(-1)) - bottom) / screen;
    const lackAbove = hasStart ? 0 : SCREENS_DRAWN - screensAbove;
    const lackBelow = hasEnd ? 0 : SCREENS_DRAWN - screensBelow;

    const reach = SCREENS_KEPT * screen;
    const farAbove = rows
      .filter(row => boxes.bottomOf(row) < top - reach)
      .at(-1);
    const farBelow = rows.find(row => boxes.topOf(row) > bottom + reach);
    const kept = stretches.filter(
      stretch =>
        stretch.end >= (farAbove?.start ?? start) &&
        stretch.start <= (farBelow?.start ?? end),
    );

    if (lackBelow > 0 && lackBelow >= lackAbove) {
      setStretches([...kept, stretchAfter(source, end)]);
    } else if (lackAbove > 0) {
      setStretches([stretchBefore(source, start), ...kept]);
    } else if (kept.length < stretches.length) {
      setStretches(kept);
    }
  }

  return { rows, hasStart, hasEnd, slideTo };
}

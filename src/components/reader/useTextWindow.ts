import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  stretchAfter,
  stretchBefore,
  stretchesAround,
  type Stretch,
} from '../../evidence/display/readerRows';
import type { SourceText } from '../../types/document';
import type { RowBoxes } from './rowBoxes';

/** On each side of what shows: enough that a fling does not outrun the drawing. */
const SCREENS_DRAWN = 2.5;
const SCREENS_KEPT = 3;

const rowsOf = (stretches: Stretch[]) => stretches.flatMap(({ rows }) => rows);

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
  const rows = useMemo(() => rowsOf(stretches), [stretches]);
  const { start } = stretches[0];
  const { end } = stretches[stretches.length - 1];

  /** Adds or drops one stretch, to suit the part of the content that shows. */
  function slideTo(top: number, bottom: number) {
    const above = (kept: Stretch[]) =>
      (top - boxes.topOf(rowsOf(kept).at(0))) / screen;
    const below = (kept: Stretch[]) =>
      (boxes.bottomOf(rowsOf(kept).at(-1)) - bottom) / screen;
    const lacksAbove = start > 0 ? SCREENS_DRAWN - above(stretches) : 0;
    const lacksBelow =
      end < source.text.length ? SCREENS_DRAWN - below(stretches) : 0;

    if (lacksBelow > 0 && lacksBelow >= lacksAbove) {
      setStretches([...stretches, stretchAfter(source, end)]);
    } else if (lacksAbove > 0) {
      setStretches([stretchBefore(source, start), ...stretches]);
    } else if (below(stretches.slice(0, -1)) > SCREENS_KEPT) {
      setStretches(stretches.slice(0, -1));
    } else if (
      rowsOf(stretches.slice(1)).length > 0 &&
      above(stretches.slice(1)) > SCREENS_KEPT
    ) {
      setStretches(stretches.slice(1));
    }
  }

  return {
    rows,
    hasStart: start === 0,
    hasEnd: end === source.text.length,
    slideTo,
  };
}

import { useEffect, useMemo, useReducer, useState } from 'react';

const REACH = 120;
/** FlashList holds its place under added rows only once its first scroll is 100 ms old. */
const SETTLE_MS = 250;
/** A row that scrolls into view before it is measured makes the text jump. */
const DRAW_DISTANCE = 800;
const AT_ONCE = { minimumViewTime: 0 };

/**
 * The rows given to the list, with the props that make more of them.
 *
 * The landing row is the first until the list has settled on it: below rows
 * of guessed height, FlashList can miss by thousands of lines. And rows are
 * added only as an edge comes near, since 20 MB of text is taller than
 * browsers and 32-bit layout can place exactly.
 */
export function useRowWindow(landingRow: number, rowCount: number) {
  const [loaded, setLoaded] = useState(false);
  const [above, setAbove] = useState(0);
  const [below, setBelow] = useState(REACH);
  // FlashList holds its place by the row that was on top when it last drew, and
  // loses it if that row has been recycled since, as rows this tall can be.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const from = Math.max(0, landingRow - above);
  const to = Math.min(rowCount, landingRow + below);

  useEffect(() => {
    if (loaded) {
      const timer = setTimeout(() => setAbove(REACH), SETTLE_MS);
      return () => clearTimeout(timer);
    }
  }, [loaded]);

  return {
    data: useMemo(
      () => Array.from({ length: to - from }, (_, i) => from + i),
      [from, to],
    ),
    drawDistance: above && DRAW_DISTANCE,
    viewabilityConfig: AT_ONCE,
    onViewableItemsChanged: redraw,
    // Added rows make FlashList guess every height again, by type. As a type of
    // its own, the landing row keeps its true height and so its place.
    getItemType: (row: number) => (row === landingRow ? 'landing' : 'row'),
    onLoad: () => setLoaded(true),
    onStartReached: () => setAbove(above && above + REACH),
    onEndReached: () => setBelow(below + REACH),
  };
}

import { useMemo, useState } from 'react';

const REACH = 200;

/**
 * The rows given to the list: those near the start, and more as an edge comes
 * close. A whole 20 MB text is tens of millions of points tall, beyond what
 * browsers and 32-bit layout can place exactly. Most books fit in one window.
 */
export function useRowWindow(startRow: number, rowCount: number) {
  const [from, setFrom] = useState(Math.max(0, startRow - REACH));
  const [to, setTo] = useState(Math.min(rowCount, startRow + REACH));
  return {
    rows: useMemo(
      () => Array.from({ length: to - from }, (_, i) => from + i),
      [from, to],
    ),
    startIndex: Math.min(startRow, REACH),
    extendUp: () => setFrom(Math.max(0, from - REACH)),
    extendDown: () => setTo(Math.min(rowCount, to + REACH)),
  };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { rowCount, type ReaderPart } from '../../evidence/display/readerRows';
import { offsetAtDepth, READING_LINE, type Landing } from './readingLine';
import { partKey } from './RowParts';

/** Scroll positions are rounded to whole pixels. */
const ROUNDING = 2;

interface Options {
  list: RefObject<FlashListRef<number> | null>;
  text: string;
  rows: number[];
  landing: Landing;
  partsOf(row: number): ReaderPart[];
  onMove(offset: number): void;
}

/** Turns the user's scrolling into offsets. The list's own scrolls, made to land, are left out. */
export function useScrollTracking({
  list,
  text,
  rows,
  landing,
  partsOf,
  onMove,
}: Options) {
  const [heights] = useState(() => new Map<string, number>());
  const hasLeftLanding = useRef(false);

  const onPartHeight = useCallback(
    (part: ReaderPart, height: number) => heights.set(partKey(part), height),
    [heights],
  );
  const heightOf = (part: ReaderPart) => heights.get(partKey(part));
  const topOf = (row: number) =>
    list.current?.getLayout(row - rows[0])?.y ?? Infinity;

  function offsetAt(y: number): number | null {
    let row = rows[Math.max(0, list.current?.getFirstVisibleIndex() ?? 0)];
    while (topOf(row + 1) <= y) {
      row += 1;
    }
    return offsetAtDepth(partsOf(row), heightOf, y - topOf(row));
  }

  function onScroll({
    contentOffset: { y },
    contentSize,
    layoutMeasurement: { height },
  }: NativeScrollEvent) {
    const atEnd =
      y + height >= contentSize.height - ROUNDING &&
      rows.at(-1) === rowCount(text) - 1;
    const pastLanding = y - topOf(landing.row) - landing.depth;
    // Near the end of the text a landing stops short.
    hasLeftLanding.current ||=
      pastLanding > ROUNDING || (pastLanding < -ROUNDING && !atEnd);
    // The last lines can never be scrolled up to the reading line.
    const offset = atEnd
      ? text.length - 1
      : offsetAt(y + height * READING_LINE);
    if (hasLeftLanding.current && offset !== null) {
      onMove(offset);
    }
  }

  return { onScroll, onPartHeight };
}

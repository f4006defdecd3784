import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LRUCache } from 'lru-cache';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import {
  readerRow,
  rowCount,
  type ReaderPart,
} from '../../evidence/display/readerRows';
import type { SourceText, TextRange } from '../../types/document';
import { useScrollProps } from '../common/useScrollProps';
import type { Landing } from './LandingGauge';
import { offsetAtDepth, READING_LINE } from './readingLine';
import { partKey, RowParts } from './RowParts';
import { useRowWindow } from './useRowWindow';

export interface RowListProps {
  source: SourceText;
  landing: Landing;
  highlight?: TextRange;
  onLongPress(paragraph: TextRange): void;
  /** Gets the offset on the reading line. */
  onMove(offset: number): void;
}

export function RowList({
  source,
  landing,
  highlight,
  onLongPress,
  onMove,
}: RowListProps) {
  const list = useRef<FlashListRef<number>>(null);
  const [partHeights] = useState(() => new Map<string, number>());
  const [recentRows] = useState(
    () => new LRUCache<number, ReaderPart[]>({ max: 16 }),
  );
  const rows = rowCount(source.text);
  const rowWindow = useRowWindow(landing.row, rows);

  const partsOf = useCallback(
    (row: number) => {
      const parts = recentRows.get(row) ?? readerRow(source, row);
      recentRows.set(row, parts);
      return parts;
    },
    [recentRows, source],
  );

  const renderRow = useCallback(
    ({ item }: { item: number }) => (
      <RowParts
        parts={partsOf(item)}
        highlight={highlight}
        onLongPress={onLongPress}
        onPartHeight={(part, height) => partHeights.set(partKey(part), height)}
      />
    ),
    [highlight, onLongPress, partHeights, partsOf],
  );

  function reportPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    if (!list.current) {
      return;
    }
    const bottom = contentOffset.y + layoutMeasurement.height;
    if (
      bottom >= contentSize.height - 1 &&
      rowWindow.data.at(-1) === rows - 1
    ) {
      // The last lines can never be scrolled up to the reading line.
      onMove(source.text.length - 1);
      return;
    }
    const { computeVisibleIndices, getFirstItemOffset, getLayout } =
      list.current;
    const line =
      contentOffset.y +
      layoutMeasurement.height * READING_LINE -
      getFirstItemOffset();
    const visible = computeVisibleIndices();
    for (
      let index = Math.max(0, visible.startIndex);
      index <= visible.endIndex;
      index++
    ) {
      const offset = offsetAtDepth(
        partsOf(rowWindow.data[index]),
        part => partHeights.get(partKey(part)),
        line - (getLayout(index)?.y ?? 0),
      );
      if (offset !== null) {
        onMove(offset);
      }
    }
  }

  return (
    <FlashList
      {...useScrollProps()}
      {...rowWindow}
      ref={list}
      testID="source-text"
      keyExtractor={String}
      renderItem={renderRow}
      initialScrollIndex={0}
      initialScrollIndexParams={{ viewOffset: landing.depth }}
      onScroll={event => reportPosition(event.nativeEvent)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 32 } });

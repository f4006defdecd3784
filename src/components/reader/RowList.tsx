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
  const { rows, startIndex, extendUp, extendDown } = useRowWindow(
    landing.row,
    rowCount(source.text),
  );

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
    layoutMeasurement,
  }: NativeScrollEvent) {
    if (!list.current) {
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
        partsOf(rows[index]),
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
      ref={list}
      testID="source-text"
      data={rows}
      keyExtractor={String}
      renderItem={renderRow}
      initialScrollIndex={startIndex}
      initialScrollIndexParams={{ viewOffset: landing.depth }}
      onStartReached={extendUp}
      onEndReached={extendDown}
      onScroll={event => reportPosition(event.nativeEvent)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 32 } });

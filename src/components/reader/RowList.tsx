import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LRUCache } from 'lru-cache';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  readerRow,
  rowCount,
  type ReaderPart,
} from '../../evidence/display/readerRows';
import type { SourceText, TextRange } from '../../types/document';
import { useScrollProps } from '../common/useScrollProps';
import type { Landing } from './readingLine';
import { RowParts } from './RowParts';
import { useRowWindow } from './useRowWindow';
import { useScrollTracking } from './useScrollTracking';

export interface RowListProps {
  source: SourceText;
  landing: Landing;
  highlight?: TextRange;
  onLongPress(paragraph: TextRange): void;
  /** Gets the offset that the user has scrolled to the reading line. */
  onMove(offset: number): void;
}

export const RowList = memo(
  ({ source, landing, highlight, onLongPress, onMove }: RowListProps) => {
    const list = useRef<FlashListRef<number>>(null);
    const rowWindow = useRowWindow(landing.row, rowCount(source.text));
    const [recentRows] = useState(
      () => new LRUCache<number, ReaderPart[]>({ max: 16 }),
    );

    const partsOf = useCallback(
      (row: number) => {
        const parts = recentRows.get(row) ?? readerRow(source, row);
        recentRows.set(row, parts);
        return parts;
      },
      [recentRows, source],
    );

    const { onScroll, onPartHeight } = useScrollTracking({
      list,
      text: source.text,
      rows: rowWindow.data,
      landing,
      partsOf,
      onMove,
    });

    const renderRow = useCallback(
      ({ item }: { item: number }) => (
        <RowParts
          parts={partsOf(item)}
          highlight={highlight}
          onLongPress={onLongPress}
          onPartHeight={onPartHeight}
        />
      ),
      [highlight, onLongPress, onPartHeight, partsOf],
    );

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
        onScroll={event => onScroll(event.nativeEvent)}
        contentContainerStyle={styles.content}
      />
    );
  },
);

const styles = StyleSheet.create({ content: { paddingBottom: 32 } });

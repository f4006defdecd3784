import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Column, HomeBarSpace } from './Screen';
import { useScrollProps } from './useScrollProps';

// Left on, FlashList keeps the old first row in place and hides a new one above it.
const NEW_ROWS_IN_VIEW = { disabled: true };

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
  /** A new value brings the top of the list into view. */
  topWhenChanged?: string;
  children(item: Item): ReactNode;
}

export function CardList<Item>({
  items,
  keyOf,
  header,
  footer,
  topWhenChanged,
  children,
}: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);

  useEffect(
    () => list.current?.scrollToTop({ animated: false }),
    [topWhenChanged],
  );

  return (
    <FlashList
      {...useScrollProps()}
      ref={list}
      data={items}
      keyExtractor={keyOf}
      maintainVisibleContentPosition={NEW_ROWS_IN_VIEW}
      renderItem={({ item }) => (
        <Column className="px-4 py-1">{children(item)}</Column>
      )}
      ListHeaderComponent={
        <Column className="gap-3 px-4 py-1.5">{header}</Column>
      }
      ListFooterComponent={
        <Column className="px-4 py-3">
          {footer}
          <HomeBarSpace />
        </Column>
      }
    />
  );
}

import { useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import {
  readerRow,
  rowIndexAt,
  type ReaderPart,
} from '../../evidence/display/readerRows';
import type { SourceText } from '../../types/document';
import { READING_LINE, type Landing } from './readingLine';
import { RowParts } from './RowParts';

function upTo(parts: ReaderPart[], offset: number): ReaderPart[] {
  return parts
    .filter(part => part.start <= offset)
    .map(part =>
      part.kind === 'page' || part.end <= offset
        ? part
        : {
            ...part,
            display: `${part.display.slice(0, offset - part.start)}…`,
          },
    );
}

/** From the bottom of a paragraph to the middle of its last line. */
const LAST_LINE_RISE = 23;

interface Props {
  source: SourceText;
  offset: number;
  onMeasured(landing: Landing): void;
}

/**
 * Finds the scroll position that puts an offset on the reading line. Words
 * inside a text cannot be measured on a phone, so this lays out, unseen, the
 * text that comes before them.
 */
export function LandingGauge({ source, offset, onMeasured }: Props) {
  const row = rowIndexAt(source, offset);
  const heights = useRef<{ screen?: number; rowAbove?: number; lead?: number }>(
    {},
  );

  const measure =
    (name: keyof typeof heights.current) => (event: LayoutChangeEvent) => {
      heights.current[name] = event.nativeEvent.layout.height;
      const { screen, rowAbove, lead } = heights.current;
      if (
        screen === undefined ||
        rowAbove === undefined ||
        lead === undefined
      ) {
        return;
      }
      const depth = lead - LAST_LINE_RISE - screen * READING_LINE;
      onMeasured(
        depth >= 0
          ? { row, depth }
          : { row: Math.max(0, row - 1), depth: Math.max(0, rowAbove + depth) },
      );
    };

  return (
    <View
      aria-hidden
      testID="landing-gauge"
      className="flex-1 overflow-hidden opacity-0"
      onLayout={measure('screen')}
    >
      <View onLayout={measure('rowAbove')}>
        <RowParts parts={row > 0 ? readerRow(source, row - 1) : []} />
      </View>
      <View onLayout={measure('lead')}>
        <RowParts parts={upTo(readerRow(source, row), offset)} />
      </View>
    </View>
  );
}

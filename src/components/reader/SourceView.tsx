import { memo, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { COLUMN_WIDTH } from '../../constants/scales';
import type { Place } from '../../hooks/useReadingPosition';
import type { SourceText, TextRange } from '../../types/document';
import { useScrollProps } from '../common/useScrollProps';
import { RowView } from './RowView';
import { END_SPACE, useTextScroll } from './useTextScroll';

const HOLD_PLACE = { minIndexForVisible: 0 };

interface Props {
  source: SourceText;
  /** Where to open. A change moves nothing: give a new `key` to jump. */
  place: Place;
  marks: TextRange[];
  onLongPress(words: TextRange): void;
  /** Gets the offset on the reading line, and how many screens past the landing it is. */
  onMove(offset: number, screens: number): void;
}

const ScrollingText = memo(({ place, onMove, ...shared }: Props) => {
  const screen = useWindowDimensions().height;
  const { rows, boxes, frame, scroller, landedAt, gaugeFor, ...events } =
    useTextScroll(shared.source, place, (offset, distance) =>
      onMove(offset, distance / screen),
    );
  return (
    <View ref={frame} className="flex-1" onLayout={events.onResize}>
      <ScrollView
        {...useScrollProps()}
        ref={scroller}
        testID="source-text"
        // Android takes a command to scroll a new view only a frame later.
        contentOffset={landedAt}
        maintainVisibleContentPosition={HOLD_PLACE}
        // Both would go by the few screens drawn. The header shows the true place.
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        scrollEventThrottle={32}
        onScroll={event => events.onScroll(event.nativeEvent)}
        contentContainerStyle={styles.content}
      >
        {rows.map(row => (
          <RowView
            key={row.kind === 'page' ? `page ${row.page}` : row.start}
            {...shared}
            row={row}
            boxes={boxes}
            gauge={gaugeFor(row)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

function LandedText({ place, ...text }: Props) {
  const [landing] = useState(place);
  return <ScrollingText {...text} place={landing} />;
}

export function SourceView(props: Props) {
  // Lines wrap anew when the phone turns or its text size changes, so the place is found again.
  const { width, fontScale } = useWindowDimensions();
  return (
    <LandedText
      key={`${Math.min(width, COLUMN_WIDTH)} ${fontScale}`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: END_SPACE },
});

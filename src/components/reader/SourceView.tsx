import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../../constants/scales';
import { FadeIn } from '../common/FadeIn';
import { LandingGauge } from './LandingGauge';
import type { Landing } from './readingLine';
import { RowList, type RowListProps } from './RowList';

interface Props extends Omit<RowListProps, 'landing'> {
  /** Where to open. A change moves nothing: give a new `key` to jump. */
  offset: number;
}

const TOP: Landing = { row: 0, depth: 0 };

function LandedText({ offset, ...list }: Props) {
  const [landing, setLanding] = useState(offset === 0 ? TOP : null);
  return landing ? (
    <FadeIn fill>
      <RowList {...list} landing={landing} />
    </FadeIn>
  ) : (
    <LandingGauge
      source={list.source}
      offset={offset}
      onMeasured={setLanding}
    />
  );
}

/** The source text, with an offset on the reading line. */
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

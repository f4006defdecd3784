import { memo, useState } from 'react';
import { FadeIn } from '../common/FadeIn';
import { LandingGauge, type Landing } from './LandingGauge';
import { RowList, type RowListProps } from './RowList';

interface Props extends Omit<RowListProps, 'landing'> {
  /** Read once: give a new `key` to jump again. */
  openAt: number;
}

const TOP: Landing = { row: 0, depth: 0 };

/** The source text, opened with an offset on the reading line. */
export const SourceView = memo(({ openAt, ...list }: Props) => {
  const [landing, setLanding] = useState(openAt === 0 ? TOP : null);
  return landing ? (
    <FadeIn fill>
      <RowList {...list} landing={landing} />
    </FadeIn>
  ) : (
    <LandingGauge
      source={list.source}
      offset={openAt}
      onMeasured={setLanding}
    />
  );
});

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { snippetAt } from '../../document/snippets';
import { placeLabel } from '../../evidence/display/labels';
import type { PagedRange, SourceText } from '../../types/document';
import { spoken } from '../common/format';
import { Label } from '../common/Label';
import { FoldingList } from './FoldingList';
import { SourceLink } from './SourceLink';

interface PassageProps {
  range: PagedRange;
  index: number;
  /** Null once the text that was sent has been replaced. */
  source: SourceText | null;
  onOpen(index: number): void;
}

const Passage = memo(({ range, index, source, onOpen }: PassageProps) => {
  const words = source && snippetAt(source, range).words.trim();
  return (
    <View testID="context-passage">
      <SourceLink
        label={spoken(placeLabel(range), words)}
        onOpen={source ? () => onOpen(index) : undefined}
        className="gap-1 py-3"
      >
        <Label variant="badge" tone={source ? 'accent' : 'inkSecondary'}>
          {placeLabel(range)}
        </Label>
        {source && (
          <Label variant="quote" numberOfLines={3}>
            {words}
          </Label>
        )}
      </SourceLink>
    </View>
  );
});

interface Props extends Pick<PassageProps, 'source'> {
  ranges: PagedRange[];
  onOpen(inOrder: PagedRange[], index: number): void;
  /** A control at the end of its line. */
  children?: ReactNode;
}

export function ContextUsed({ ranges, source, onOpen, children }: Props) {
  const inOrder = [...ranges].sort((a, b) => a.start - b.start);
  const open = useLatestCallback((index: number) => onOpen(inOrder, index));
  return (
    <FoldingList title="Context used" items={inOrder} beside={children}>
      {(range, index) => (
        <Passage range={range} index={index} source={source} onOpen={open} />
      )}
    </FoldingList>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReadingPosition } from '../../hooks/useReadingPosition';
import type { SourceDocument, TextRange } from '../../types/document';
import type { PanelTab, Visit } from '../../types/navigation';
import { ClipSheet } from '../board/ClipSheet';
import { ReaderHeader } from './ReaderHeader';
import { ReaderNote } from './ReaderNote';
import { ReaderToolbar } from './ReaderToolbar';
import { SourceView } from './SourceView';
import { VisitBar } from './VisitBar';

const NOTHING_YET: TextRange = { start: 0, end: 0 };

interface Props {
  source: SourceDocument;
  savedOffset: number;
  visit?: Visit;
  onChangeVisit(visit: Visit): void;
  onReturn(): void;
  onOpenPanel(tab: PanelTab): void;
}

export function Reader({
  source,
  savedOffset,
  visit,
  onChangeVisit,
  onReturn,
  onOpenPanel,
}: Props) {
  const target = visit?.ranges[visit.index];
  const words = target && source.text.slice(target.start, target.end);
  const rewritten = target?.excerpt !== undefined && target.excerpt !== words;
  const highlight = rewritten ? undefined : target;
  const openAt = Math.min(target?.start ?? savedOffset, source.text.length - 1);
  const { offset, scrollTo, jumpTo } = useReadingPosition(source.id, openAt);
  const [toClip, setToClip] = useState<TextRange | null>(null);

  useAnnouncement(highlight && `Highlighted: ${words}`);

  return (
    <View className="flex-1 bg-page">
      <ReaderHeader source={source} offset={offset} />
      {rewritten && (
        <ReaderNote>The quoted words are no longer at this place</ReaderNote>
      )}
      <SourceView
        key={target?.start}
        source={source}
        offset={offset}
        highlight={highlight}
        onMove={scrollTo}
        onLongPress={setToClip}
      />
      {visit && (
        <VisitBar
          visit={visit}
          onReturn={onReturn}
          onStep={index => {
            jumpTo(visit.ranges[index].start);
            onChangeVisit({ ...visit, index });
          }}
        />
      )}
      <ReaderToolbar
        onOpenPanel={onOpenPanel}
        onClip={() => setToClip(NOTHING_YET)}
      />
      {toClip && (
        <ClipSheet
          source={source}
          prefill={toClip}
          onClose={() => setToClip(null)}
        />
      )}
    </View>
  );
}

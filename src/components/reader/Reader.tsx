import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { snippetAt } from '../../document/snippets';
import { rangesToMark } from '../../evidence/display/highlight';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFind } from '../../hooks/useFind';
import { useReadingPosition } from '../../hooks/useReadingPosition';
import type { SourceDocument, TextRange } from '../../types/document';
import type { PanelTab, Visit } from '../../types/navigation';
import { ClipSheet } from '../board/ClipSheet';
import { Sheet } from '../common/Sheet';
import { AppearancePicker } from '../settings/AppearancePicker';
import { ContentsSheet } from './ContentsSheet';
import { ReaderHeader } from './ReaderHeader';
import { ReaderNotes } from './ReaderNotes';
import { ReaderToolbar } from './ReaderToolbar';
import { SourceView } from './SourceView';
import { VisitBar } from './VisitBar';

const NOTHING_YET: TextRange = { start: 0, end: 0 };
const LONGEST_SPOKEN = 1500;

function spokenHighlight(source: SourceDocument, { start, end }: TextRange) {
  const range = { start, end: Math.min(end, start + LONGEST_SPOKEN) };
  return `Highlighted: ${snippetAt(source, range).words}`;
}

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
  const sliceOf = ({ start, end }: TextRange) => source.text.slice(start, end);
  const visited = visit?.ranges[visit.index];
  const position = useReadingPosition(
    source.id,
    Math.min(visited?.start ?? savedOffset, source.text.length - 1),
    visit !== undefined,
  );
  const find = useFind(source, visit, position.glanceAt);
  const [sheet, setSheet] = useState<'contents' | 'appearance' | null>(null);
  const [toClip, setToClip] = useState<TextRange | null>(null);

  const isFinding = Boolean(find.query) || visit?.query !== undefined;
  const isRewritten =
    visited?.excerpt !== undefined && visited.excerpt !== sliceOf(visited);
  const intact = isRewritten ? undefined : visited;
  const highlight = isFinding ? find.match : intact;
  const marks = useMemo(
    () => (highlight ? rangesToMark(source, highlight) : []),
    [source, highlight],
  );

  useAnnouncement(
    useMemo(() => intact && spokenHighlight(source, intact), [source, intact]),
  );

  return (
    <View className="flex-1 bg-page">
      <ReaderHeader
        source={source}
        offset={position.place.offset}
        find={find}
        onOpenContents={() => setSheet('contents')}
        onOpenAppearance={() => setSheet('appearance')}
      />
      <ReaderNotes
        source={source}
        isRewritten={isRewritten && !isFinding}
        hiddenWords={highlight && marks.length === 0 ? sliceOf(highlight) : ''}
      />
      {/* A match in the last lines must not land under Find's keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.text}>
        <SourceView
          key={position.jumps}
          source={source}
          place={position.place}
          marks={marks}
          onMove={position.scrollTo}
          onLongPress={setToClip}
        />
      </KeyboardAvoidingView>
      {visit && (
        <VisitBar
          visit={visit}
          isPaused={find.query !== null}
          onReturn={onReturn}
          onStep={index => {
            position.glanceAt(visit.ranges[index].start);
            onChangeVisit({ ...visit, index });
          }}
        />
      )}
      <ReaderToolbar
        documentId={source.id}
        onOpenPanel={onOpenPanel}
        onClip={() =>
          setToClip((position.isGlance && highlight) || NOTHING_YET)
        }
      />
      {sheet === 'contents' && (
        <ContentsSheet
          source={source}
          offset={position.place.offset}
          onGo={offset => {
            position.turnTo(offset);
            setSheet(null);
          }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'appearance' && (
        <Sheet clear title="Appearance" onDismiss={() => setSheet(null)}>
          <AppearancePicker compact />
        </Sheet>
      )}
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

const styles = StyleSheet.create({ text: { flex: 1 } });

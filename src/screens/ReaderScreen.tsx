import { Header } from '../components/common/Header';
import { Loaded } from '../components/common/Loaded';
import { Screen } from '../components/common/Screen';
import { Reader } from '../components/reader/Reader';
import { useDocument } from '../hooks/useDocuments';
import { useModelWarmUp } from '../hooks/useModel';
import { useSavedPosition } from '../hooks/useReadingPosition';
import type { PanelTab, ScreenProps } from '../types/navigation';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>) {
  const { documentId, visit } = route.params;
  const stored = useDocument(documentId);
  const position = useSavedPosition(documentId);
  useModelWarmUp();

  const openPanel = (tab: PanelTab) =>
    navigation.navigate(
      'AiPanel',
      { documentId, tab, summarizeIfNone: tab === 'summary' },
      // Returns to the panel that a citation came from.
      { pop: true, merge: true },
    );

  return (
    <Screen>
      {(!stored.data || position.data === undefined) && (
        <Header title="Reader" />
      )}
      <Loaded query={stored} subject="the document">
        {source => (
          <Loaded query={position} subject="your place in the document">
            {savedOffset => (
              <Reader
                key={`${source.id} ${source.textHash}`}
                source={source}
                savedOffset={savedOffset}
                visit={visit}
                onChangeVisit={next => navigation.setParams({ visit: next })}
                onReturn={navigation.goBack}
                onOpenPanel={openPanel}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

import { AiPanel } from '../components/ai/AiPanel';
import { LoadedRuns } from '../components/ai/LoadedRuns';
import { PanelTabs } from '../components/ai/PanelTabs';
import { Header } from '../components/common/Header';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useDocument } from '../hooks/useDocuments';
import type { ScreenProps } from '../types/navigation';

export function AiPanelScreen({
  navigation,
  route: { params },
}: ScreenProps<'AiPanel'>) {
  const { documentId } = params;
  const openHistory = () => navigation.navigate('History', { documentId });
  return (
    <Screen>
      <Header
        title={useDocument(documentId).data?.title ?? 'Document'}
        subtitle="Generated on this device"
        action={
          <IconButton
            label="History"
            icon="time-outline"
            onPress={openHistory}
          />
        }
      >
        <PanelTabs
          chosen={params.tab}
          onChoose={tab =>
            navigation.setParams({ tab, summarizeIfNone: false })
          }
        />
      </Header>
      <LoadedRuns documentId={documentId}>
        {(source, runs) => (
          <AiPanel
            key={source.id}
            source={source}
            runs={runs}
            params={params}
            setParams={navigation.setParams}
          />
        )}
      </LoadedRuns>
    </Screen>
  );
}

import { useState } from 'react';
import { HistoryRow } from '../components/ai/HistoryRow';
import { LoadedRuns } from '../components/ai/LoadedRuns';
import { CardList } from '../components/common/CardList';
import { ConfirmDialog } from '../components/common/Dialog';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Screen, ScrollColumn } from '../components/common/Screen';
import { savedResults } from '../evidence/results/selectResult';
import { panelShowing } from '../hooks/resultRoutes';
import { useDeleteRun } from '../hooks/useRuns';
import type { SourceDocument } from '../types/document';
import type { ScreenProps } from '../types/navigation';
import type { AiRun } from '../types/run';

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const deleteRun = useDeleteRun();
  const [toDelete, setToDelete] = useState<AiRun | null>(null);

  function listOf(source: SourceDocument, runs: AiRun[]) {
    const saved = savedResults(runs);
    return saved.length === 0 ? (
      <ScrollColumn>
        <EmptyState
          icon="time"
          title="No saved results yet"
          message="Summaries, answers and lists of this document are kept here."
        />
      </ScrollColumn>
    ) : (
      <CardList items={saved} keyOf={run => run.id}>
        {run => (
          <HistoryRow
            run={run}
            currentHash={source.textHash}
            onOpen={() => navigation.popTo('AiPanel', panelShowing(run))}
            onDelete={() => setToDelete(run)}
          />
        )}
      </CardList>
    );
  }

  return (
    <Screen>
      <Header title="History" />
      <LoadedRuns documentId={route.params.documentId}>{listOf}</LoadedRuns>
      {toDelete && (
        <ConfirmDialog
          title="Delete this result?"
          message="The document and its clips are not affected."
          onConfirm={() => deleteRun(toDelete)}
          onDismiss={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}

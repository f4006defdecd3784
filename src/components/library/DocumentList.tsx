import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { counted } from '../../constants/messages/numbers';
import { useAddSample } from '../../hooks/useDocuments';
import { useImports } from '../../hooks/useImport';
import { useLibrarySearch } from '../../hooks/useLibrarySearch';
import { useChangeSettings, useStoredSettings } from '../../hooks/useSettings';
import type { LibraryEntry, TextRange } from '../../types/document';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { ErrorNotice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { Spinner } from '../common/Spinner';
import { StorageProblems } from '../common/StorageProblems';
import { DocumentActions, type RowAction } from './DocumentActions';
import { DocumentRow } from './DocumentRow';
import { ImportStatus } from './ImportStatus';
import { LibraryFootnote } from './LibraryFootnote';
import { ModelNotice } from './ModelNotice';
import { SampleCard } from './SampleCard';

interface Props {
  entries: LibraryEntry[];
  typedQuery: string;
  onClearSearch(): void;
  onOpen(documentId: string, hit?: TextRange): void;
}

export function DocumentList({
  entries,
  typedQuery,
  onClearSearch,
  onOpen,
}: Props) {
  const { matches, query, searching, error, retry } = useLibrarySearch(
    entries,
    typedQuery,
  );
  const { pick, picking } = useImports();
  const addSample = useAddSample();
  const changeSettings = useChangeSettings();
  const sampleHidden = useStoredSettings(all => all.sampleHidden).data;
  const { bottom, right } = useSafeAreaInsets();
  const [action, setAction] = useState<RowAction | null>(null);

  const browsing = query === '';
  const empty = browsing && entries.length === 0;
  const openSample = () =>
    addSample.mutate(undefined, { onSuccess: id => onOpen(id) });
  const importButton = {
    label: 'Import',
    icon: 'add',
    disabled: picking,
    onPress: pick,
  } as const;

  const header = (
    <>
      <ImportStatus />
      <StorageProblems />
      <ErrorNotice error={error} onRetry={retry} />
      {browsing && <ModelNotice />}
      {browsing && !sampleHidden && (
        <SampleCard
          onOpen={openSample}
          onHide={() => changeSettings({ sampleHidden: true })}
        />
      )}
      {matches.length > 0 && (
        <SectionTitle>
          {counted(matches.length, browsing ? 'document' : 'result')}
        </SectionTitle>
      )}
    </>
  );

  const footer = (
    <View className={empty ? '' : 'pb-24'}>
      {empty && (
        <EmptyState
          icon="library"
          title="No documents yet"
          message="Import a PDF, a text file or a Markdown note to read, summarize and quote."
        >
          <Button {...importButton} />
          <Button label="Open sample" variant="tinted" onPress={openSample} />
        </EmptyState>
      )}
      {searching && <Spinner label="Searching the text" />}
      {!browsing && !searching && !error && matches.length === 0 && (
        <EmptyState
          icon="search"
          title="No matches"
          message={`No title or text holds “${query}”.`}
        >
          <Button
            label="Clear search"
            variant="tinted"
            onPress={onClearSearch}
          />
        </EmptyState>
      )}
      {browsing && <LibraryFootnote />}
    </View>
  );

  return (
    <>
      <CardList
        items={matches}
        keyOf={match => match.entry.id}
        header={header}
        footer={footer}
        topWhenChanged={`${picking} ${query}`}
      >
        {match => (
          <DocumentRow {...match} onOpen={onOpen} onAction={setAction} />
        )}
      </CardList>
      {!empty && (
        <View
          className="absolute bottom-4 right-4"
          style={{ marginBottom: bottom, marginRight: right }}
        >
          <Button {...importButton} variant="floating" />
        </View>
      )}
      {action && <DocumentActions {...action} onChange={setAction} />}
    </>
  );
}

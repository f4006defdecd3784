import { useDeferredValue, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Loaded } from '../components/common/Loaded';
import { Screen } from '../components/common/Screen';
import { DocumentList } from '../components/library/DocumentList';
import { LibraryHeader } from '../components/library/LibraryHeader';
import { useDocuments } from '../hooks/useDocuments';
import type { TextRange } from '../types/document';
import type { ScreenProps } from '../types/navigation';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const documents = useDocuments();
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);

  const openDocument = useLatestCallback(
    (documentId: string, hit?: TextRange) => {
      // The sample may be ready only after the user has moved on to another screen.
      if (navigation.isFocused()) {
        navigation.navigate('Reader', {
          documentId,
          visit: hit && {
            ranges: [hit],
            index: 0,
            from: 'search',
            query: settledQuery.trim(),
          },
        });
      }
    },
  );

  return (
    <Screen>
      <LibraryHeader
        query={query}
        onChangeQuery={setQuery}
        onOpenBoard={() => navigation.navigate('Board')}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      <Loaded query={documents} subject="the library">
        {entries => (
          <DocumentList
            entries={entries}
            typedQuery={settledQuery}
            onClearSearch={() => setQuery('')}
            onOpen={openDocument}
          />
        )}
      </Loaded>
    </Screen>
  );
}

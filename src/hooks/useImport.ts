import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type {
  ConflictChoice,
  ImportConflict,
  ImportProgress,
} from '../types/importing';
import { useStoredChange } from './storedData';
import { toastDone, toastError } from './toasts';
import { textKey } from './useDocuments';
import { useCancelRuns } from './useGeneration';
import { useProgress } from './useProgress';

export interface OpenConflict extends ImportConflict {
  choose(choice: ConflictChoice): void;
}

export type Importing = ReturnType<typeof useImport>;

const mutationKey = ['import'];
const progressKey = ['progress', 'import'];

export const useImportProgress = () => useProgress<ImportProgress>(progressKey);

export function useCancelImport() {
  const mutations = useQueryClient().getMutationCache();
  return () =>
    mutations
      .find<unknown, Error, AbortController>({ mutationKey, status: 'pending' })
      ?.state.variables?.abort();
}

/** One clean import opens its document. Anything else stays in the Library, where errors show. */
export function useImport(openDocument: (id: string) => void) {
  const { library } = useServices();
  const client = useQueryClient();
  const cancelRuns = useCancelRuns();
  const setProgress = (progress: ImportProgress | null) =>
    client.setQueryData(progressKey, progress);
  const [conflict, setConflict] = useState<OpenConflict | null>(null);

  async function resolveConflict(found: ImportConflict) {
    const choice = await new Promise<ConflictChoice>(choose =>
      setConflict({ ...found, choose }),
    );
    setConflict(null);
    if (found.kind === 'sameTitle' && choice === 'existing') {
      cancelRuns(request => request.documentId === found.existing.id);
    }
    return choice;
  }

  const { mutate, data, isPending, reset } = useStoredChange({
    mutationKey,
    mutationFn: ({ signal }: AbortController) =>
      library
        .importPicked({ signal, onProgress: setProgress, resolveConflict })
        .finally(() => setProgress(null)),
    onSuccess: ({ documentIds, failures }, { signal }) => {
      // A document can be opened while its replacement is being read.
      documentIds.forEach(id => client.resetQueries({ queryKey: textKey(id) }));
      if (signal.aborted) {
        return;
      }
      if (documentIds.length > 1) {
        toastDone(`${documentIds.length} documents are in your library`);
      } else if (documentIds.length === 1 && failures.length === 0) {
        openDocument(documentIds[0]);
      }
    },
    onError: toastError,
  });

  return {
    start: () => mutate(new AbortController()),
    cancel: useCancelImport(),
    busy: isPending,
    conflict,
    failures: data?.failures ?? [],
    dismissFailures: reset,
  };
}

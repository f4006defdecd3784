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
import { useProgress } from './useProgress';

export interface OpenConflict extends ImportConflict {
  choose(choice: ConflictChoice): void;
}

export type Importing = ReturnType<typeof useImport>;

const progressKey = ['progress', 'import'];

export const useImportProgress = () => useProgress<ImportProgress>(progressKey);

/** One clean import opens its document. Anything else stays in the Library, where errors show. */
export function useImport(openDocument: (id: string) => void) {
  const { library } = useServices();
  const client = useQueryClient();
  const setProgress = (progress: ImportProgress | null) =>
    client.setQueryData(progressKey, progress);
  const [conflict, setConflict] = useState<OpenConflict | null>(null);

  const resolveConflict = (found: ImportConflict) =>
    new Promise<ConflictChoice>(choose =>
      setConflict({ ...found, choose }),
    ).finally(() => setConflict(null));

  const { mutate, data, variables, isPending, reset } = useStoredChange({
    mutationFn: ({ signal }: AbortController) =>
      library
        .importPicked({ signal, onProgress: setProgress, resolveConflict })
        .finally(() => setProgress(null)),
    onSuccess: ({ documentIds, failures }, { signal }) => {
      // A document can be opened while its replacement is being read.
      documentIds.forEach(id => client.resetQueries({ queryKey: textKey(id) }));
      if (documentIds.length > 1) {
        toastDone(`${documentIds.length} documents are in your library`);
      } else if (
        documentIds.length === 1 &&
        failures.length === 0 &&
        !signal.aborted
      ) {
        openDocument(documentIds[0]);
      }
    },
    onError: toastError,
  });

  return {
    start: () => mutate(new AbortController()),
    cancel: () => variables?.abort(),
    busy: isPending,
    conflict,
    failures: data?.failures ?? [],
    dismissFailures: reset,
  };
}

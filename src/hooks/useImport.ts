import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useServices } from '../context/ServicesContext';
import type {
  ConflictChoice,
  ImportConflict,
  ImportFailure,
  ImportProgress,
  ImportReport,
} from '../types/importing';
import { storedKey } from './storedData';
import { toastError } from './toasts';
import { positionKey, textKey } from './useDocuments';
import { useCancelRuns } from './useGeneration';

export interface OpenConflict extends ImportConflict {
  choose(choice: ConflictChoice): void;
}

export interface ImportUnderWay extends ImportProgress {
  isHandedOver: boolean;
  cancel(): void;
}

export type EndedImport = ImportReport & Pick<ImportUnderWay, 'isHandedOver'>;

const progressKey = ['progress', 'import'];

/** It is kept in the query cache, so that only what shows it is redrawn at each step. */
export const useImportProgress = () =>
  useQuery<ImportUnderWay | null>({ queryKey: progressKey, queryFn: skipToken })
    .data;

/** The state of all imports. It is held above the screens, as a file can arrive on any of them. */
export function useImportsState() {
  const { library } = useServices();
  const client = useQueryClient();
  const cancelRuns = useCancelRuns();
  const [underWay] = useState(() => new Set<AbortController>());
  const [picking, setPicking] = useState(false);
  const [conflict, setConflict] = useState<OpenConflict | null>(null);
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const [ended, setEnded] = useState<EndedImport | null>(null);

  async function ask(found: ImportConflict, signal: AbortSignal) {
    const choice = await new Promise<ConflictChoice>(choose => {
      signal.throwIfAborted();
      signal.addEventListener('abort', () => choose('skip'));
      setConflict({ ...found, choose });
    });
    setConflict(null);
    if (found.kind === 'sameTitle' && choice === 'existing') {
      cancelRuns(request => request.documentId === found.existing.id);
    }
    return choice;
  }

  /** A replaced text can be open. It goes last, so that it never meets the old text's reading place. */
  async function refresh(documentIds: string[]): Promise<void> {
    const keys = [
      storedKey(),
      ...documentIds.map(positionKey),
      ...documentIds.map(textKey),
    ];
    for (const queryKey of keys) {
      await client.invalidateQueries({ queryKey });
    }
  }

  async function run(isHandedOver: boolean): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const cancel = () => controller.abort();
    const importFiles = isHandedOver
      ? library.importHandedOver
      : library.importPicked;
    underWay.add(controller);
    try {
      const report = await importFiles({
        signal,
        resolveConflict: found => ask(found, signal),
        onProgress: progress =>
          client.setQueryData(progressKey, {
            ...progress,
            isHandedOver,
            cancel,
          }),
      });
      if (report.documentIds.length > 0) {
        await refresh(report.documentIds);
      }
      if (underWay.has(controller) && report.failures.length > 0) {
        setFailures(earlier => [...earlier, ...report.failures]);
      }
      if (
        !signal.aborted &&
        report.documentIds.length + report.failures.length > 0
      ) {
        setEnded({ ...report, isHandedOver });
      }
    } catch (error) {
      toastError(error);
    } finally {
      underWay.delete(controller);
      // The next import may have begun already.
      client.setQueryData<ImportUnderWay | null>(progressKey, shown =>
        shown?.cancel === cancel ? null : shown,
      );
    }
  }

  const takeHandedOver = useEffectEvent(() => run(true));

  useEffect(() => {
    const stopListening = library.onHandOver(() => takeHandedOver());
    takeHandedOver();
    return stopListening;
  }, [library]);

  const dismissFailures = () => setFailures([]);

  return {
    picking,
    conflict,
    failures,
    dismissFailures,
    /** Until the user has been told of it. */
    ended,
    clearEnded: () => setEnded(null),
    pick() {
      setPicking(true);
      dismissFailures();
      run(false).then(() => setPicking(false));
    },
    /** Stops every import and forgets its errors. */
    reset() {
      underWay.forEach(controller => controller.abort());
      underWay.clear();
      setEnded(null);
      dismissFailures();
    },
  };
}

export const ImportsContext = createContext<ReturnType<
  typeof useImportsState
> | null>(null);

export function useImports() {
  const imports = useContext(ImportsContext);
  if (!imports) {
    throw new Error('useImports needs an ImportHost above it.');
  }
  return imports;
}

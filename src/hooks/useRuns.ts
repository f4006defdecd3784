import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { AiRun } from '../types/run';
import { storedKey, useStoredChange } from './storedData';
import { toastError } from './toasts';
import { useCancelRuns } from './useGeneration';

export function useRuns(documentId: string) {
  const { runs } = useServices();
  return useQuery({
    queryKey: storedKey('runs', documentId),
    queryFn: () => runs.list(documentId),
  });
}

export function useDeleteRun() {
  const { runs } = useServices();
  const cancelRuns = useCancelRuns();
  return useStoredChange({
    mutationFn: (run: AiRun) => runs.remove(run.documentId, run.id),
    onSuccess: (_, run) =>
      cancelRuns(request => request.continuesRunId === run.id),
    onError: toastError,
  }).mutate;
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { AiRun } from '../types/run';
import { storedKey, useStoredChange } from './storedData';
import { toastError } from './toasts';

export function useRuns(documentId: string) {
  const { runs } = useServices();
  return useQuery({
    queryKey: storedKey('runs', documentId),
    queryFn: () => runs.list(documentId),
    // An unchanged run comes back as the same object, and a copy would redraw its claims.
    structuralSharing: false,
  });
}

export function useDeleteRun() {
  const { runs } = useServices();
  return useStoredChange({
    mutationFn: (run: AiRun) => runs.remove(run.documentId, run.id),
    onError: toastError,
  }).mutate;
}

interface ClaimChange {
  /** The claim's place among the run's items. */
  index: number;
  runId: string;
  leftOut: boolean;
}

/** Leaves a claim out of its saved run, or puts it back. */
export function useSetLeftOut(documentId: string) {
  const { runs } = useServices();
  return useStoredChange({
    // One at a time, each on the run as stored, so that quick taps all count.
    scope: { id: 'leftOut' },
    mutationFn: async ({ runId, index, leftOut }: ClaimChange) => {
      const run = (await runs.list(documentId)).find(({ id }) => id === runId);
      if (run) {
        const items = run.items.map((claim, i) =>
          i === index ? { ...claim, leftOut } : claim,
        );
        await runs.save({ ...run, items });
      }
    },
    onError: toastError,
  }).mutate;
}

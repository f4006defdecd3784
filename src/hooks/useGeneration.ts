import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import type { AiRun, RunRequest } from '../types/run';
import type { ActiveRun, RunSlot } from '../types/runner';
import { storedKey } from './storedData';
import { toastError } from './toasts';

/** `onSaved` is called also after the calling screen has closed. */
export function useStartRun(onSaved?: (run: AiRun) => void) {
  const { runner } = useServices();
  const client = useQueryClient();
  return (request: RunRequest): void => {
    runner.start(request, async ({ run, error }) => {
      await client.invalidateQueries({ queryKey: storedKey() });
      if (run) {
        onSaved?.(run);
      } else if (error) {
        toastError(error);
      }
    });
  };
}

export function useActiveRun(slot: RunSlot): ActiveRun | null {
  const { runner } = useServices();
  return useSyncExternalStore(runner.subscribe, () => runner.activeIn(slot));
}

export const useCancelRuns = () => useServices().runner.discard;

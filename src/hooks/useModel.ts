import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { ModelState } from '../types/model';

const modelKey = ['model'];
const RECHECK_WHILE_PREPARING_MS = 5000;

/** Undefined until the system has answered. */
export function useModelState(): ModelState | undefined {
  const { modelState } = useServices();
  return useQuery({
    queryKey: modelKey,
    queryFn: modelState,
    // Always stale, so each new screen and each return to the app asks again.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data === 'preparing' && RECHECK_WHILE_PREPARING_MS,
  }).data;
}

/** Loads the model while the user reads, so that the first request starts sooner. */
export function useModelWarmUp(): void {
  const { warmUp } = useServices();
  const isAvailable = useModelState() === 'available';
  useEffect(() => {
    if (isAvailable) {
      warmUp();
    }
  }, [isAvailable, warmUp]);
}

export function useModelRecheck() {
  const client = useQueryClient();
  const { mutate, isSuccess } = useMutation({
    mutationFn: () => client.invalidateQueries({ queryKey: modelKey }),
  });
  return { start: () => mutate(), done: isSuccess };
}

export function useModelDownload() {
  const { requestDownload } = useServices();
  const client = useQueryClient();
  const [fraction, setFraction] = useState(0);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => requestDownload(setFraction),
    onSettled: () => client.invalidateQueries({ queryKey: modelKey }),
  });
  return {
    start: () => mutate(),
    running: isPending,
    failed: isError,
    fraction,
  };
}

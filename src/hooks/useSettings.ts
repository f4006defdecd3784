import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { Settings } from '../types/settings';
import { toastError } from './toasts';

const settingsKey = ['settings'];

/** Undefined only until the first read ends, which is before any screen shows. */
export function useSettings(): Settings | undefined {
  const { settings } = useServices();
  return useQuery({ queryKey: settingsKey, queryFn: settings.read }).data;
}

/** Applies a change at once, and takes it back if it cannot be stored. */
export function useChangeSettings() {
  const { settings } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (change: Partial<Settings>) => settings.update(change),
    onMutate: change =>
      client.setQueryData<Settings>(
        settingsKey,
        old => old && { ...old, ...change },
      ),
    onError: error => {
      toastError(error);
      return client.invalidateQueries({ queryKey: settingsKey });
    },
  }).mutate;
}

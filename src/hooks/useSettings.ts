import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { DEFAULT_SETTINGS } from '../services/storage/settingsStore';
import type { Settings } from '../types/settings';
import { toastError } from './toasts';

const settingsKey = ['settings'];

/** With `select`, only a change of that part redraws the caller. */
export function useStoredSettings<Part = Settings>(
  select?: (all: Settings) => Part,
) {
  const { settings } = useServices();
  return useQuery({ queryKey: settingsKey, queryFn: settings.read, select });
}

/** Undefined only until the first read ends, which is before any screen shows. If it fails, the defaults stand in. */
export function useSettings(): Settings | undefined {
  const { data, isFetched } = useStoredSettings();
  return data ?? (isFetched ? DEFAULT_SETTINGS : undefined);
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
    onError: toastError,
    onSettled: (_result, error, _change, shown) =>
      (error || !shown) && client.invalidateQueries({ queryKey: settingsKey }),
  }).mutate;
}

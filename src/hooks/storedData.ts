import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
} from '@tanstack/react-query';

export const storedKey = (...parts: string[]) => ['stored', ...parts];

/**
 * A change to the stored files. One change can touch documents, runs and clips
 * together, and reading them again is cheap, so all that is on screen is refreshed.
 */
export function useStoredChange<Result, Input = void>(
  options: Omit<UseMutationOptions<Result, Error, Input>, 'onSettled'>,
) {
  const client = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => client.invalidateQueries({ queryKey: storedKey() }),
  });
}

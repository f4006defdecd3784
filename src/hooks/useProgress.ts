import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';

/** Progress is put in the query cache, so that only what shows it is redrawn at each step. */
export function useProgress<Progress>(queryKey: QueryKey): Progress | null {
  return (
    useQuery<Progress | null>({ queryKey, queryFn: skipToken }).data ?? null
  );
}

import {
  useMutationState,
  useQueryClient,
  type Mutation,
  type QueryClient,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { RunProgress, RunRequest } from '../types/run';
import { useStoredChange } from './storedData';
import { toastError } from './toasts';
import { useProgress } from './useProgress';

interface Job {
  request: RunRequest;
  controller: AbortController;
}

/** A document has at most one run of each kind under way. */
type Slot = Pick<RunRequest, 'documentId' | 'kind'>;

export interface ActiveRun {
  request: RunRequest;
  /** Null until the passages are chosen. */
  progress: RunProgress | null;
  cancel(): void;
}

// Jobs live in the mutation cache, so they go on when their screen closes.
const mutationKey = ['generate'];
const underWay = { mutationKey, status: 'pending' } as const;

const jobOf = (mutation: Mutation) => mutation.state.variables as Job;
const jobsIn = (client: QueryClient) =>
  client.getMutationCache().findAll(underWay).map(jobOf);
const progressKey = ({ documentId, kind }: Slot) => [
  'progress',
  documentId,
  kind,
];
const fills =
  (slot: Slot) =>
  ({ request }: Job) =>
    request.documentId === slot.documentId && request.kind === slot.kind;

export function useStartRun() {
  const { generate } = useServices();
  const client = useQueryClient();
  const { mutate } = useStoredChange({
    mutationKey,
    mutationFn: ({ request, controller: { signal } }: Job) =>
      generate(request, {
        signal,
        onProgress: progress =>
          client.setQueryData(progressKey(request), progress),
      }),
    onError: toastError,
  });
  return (request: RunRequest) => {
    if (!jobsIn(client).some(fills(request))) {
      client.setQueryData(progressKey(request), null);
      mutate({ request, controller: new AbortController() });
    }
  };
}

export function useActiveRun(slot: Slot): ActiveRun | null {
  const job = useMutationState({ filters: underWay, select: jobOf }).find(
    fills(slot),
  );
  const progress = useProgress<RunProgress>(progressKey(slot));
  return job
    ? { request: job.request, progress, cancel: () => job.controller.abort() }
    : null;
}

export function useCancelRuns() {
  const client = useQueryClient();
  return (matches: (request: RunRequest) => boolean) =>
    jobsIn(client)
      .filter(job => matches(job.request))
      .forEach(job => job.controller.abort());
}

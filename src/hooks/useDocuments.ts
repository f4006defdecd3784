import { useQuery, useQueryClient } from '@tanstack/react-query';
import { DOCUMENT_GONE } from '../constants/messages/general';
import { useServices } from '../context/ServicesContext';
import { ExplainedError } from '../types/errors';
import { storedKey, useStoredChange } from './storedData';
import { toastError } from './toasts';
import { useCancelRuns } from './useGeneration';

export function useDocuments() {
  const { library } = useServices();
  return useQuery({ queryKey: storedKey('documents'), queryFn: library.list });
}

/** Apart from the other stored data, since only an import or a new title changes it. */
export const textKey = (id: string) => ['text', id];
export const positionKey = (id: string) => ['position', id];

export function useDocument(id: string) {
  const { library } = useServices();
  return useQuery({
    queryKey: textKey(id),
    gcTime: 0,
    structuralSharing: false,
    queryFn: async () => {
      const source = await library.read(id);
      if (!source) {
        throw new ExplainedError(DOCUMENT_GONE);
      }
      return source;
    },
  });
}

export function useAddSample() {
  const { library } = useServices();
  return useStoredChange({
    mutationFn: () => library.addSample(),
    onError: toastError,
  });
}

export function useRenameDocument(id: string) {
  const { library } = useServices();
  const client = useQueryClient();
  return useStoredChange({
    mutationFn: (title: string) => library.rename(id, title),
    onSuccess: () => client.invalidateQueries({ queryKey: textKey(id) }),
  });
}

export function useDeleteDocument() {
  const { library } = useServices();
  const cancelRuns = useCancelRuns();
  return useStoredChange({
    mutationFn: (id: string) => library.remove(id),
    onSuccess: (_, id) => cancelRuns(request => request.documentId === id),
    onError: toastError,
  }).mutate;
}

import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { storedKey } from './storedData';
import { toastDone } from './toasts';
import { useCancelRuns } from './useGeneration';
import { useCancelImport } from './useImport';

export function useStorageProblems(): string[] {
  const { problems } = useServices();
  const { data, refetch } = useQuery({
    queryKey: storedKey('problems'),
    queryFn: problems,
  });
  // Damage shows only when a file is read, which any other screen may have done.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return data ?? [];
}

export function useDeleteAllData() {
  const { deleteAllData } = useServices();
  const client = useQueryClient();
  const cancelRuns = useCancelRuns();
  const cancelImport = useCancelImport();
  return useMutation({
    onMutate: () => {
      cancelImport();
      cancelRuns(() => true);
    },
    mutationFn: () => deleteAllData(),
    onSuccess: () => toastDone('All data deleted'),
    onSettled: () => client.invalidateQueries(),
  });
}

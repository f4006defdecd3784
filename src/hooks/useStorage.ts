import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { rootNavigation } from './rootNavigation';
import { storedKey } from './storedData';
import { toastDone } from './toasts';
import { useCancelRuns } from './useGeneration';
import { useImports } from './useImport';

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
  const imports = useImports();
  return useMutation({
    onMutate: () => {
      imports.reset();
      cancelRuns(() => true);
    },
    mutationFn: () => deleteAllData(),
    onSettled: async (_result, error) => {
      await client.invalidateQueries();
      if (!error) {
        // A new Library screen, with nothing typed in it.
        rootNavigation.reset({ routes: [{ name: 'Library' }] });
        toastDone('All data deleted');
      }
    },
  });
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { toastError } from './toasts';

const REST_BEFORE_SAVING_MS = 500;

export function useSavedPosition(documentId: string) {
  const { library } = useServices();
  return useQuery({
    queryKey: ['position', documentId],
    gcTime: 0,
    queryFn: () => library.readPosition(documentId),
  });
}

/** Saves the offset whenever scrolling rests, and on leaving. */
export function useSavePosition(documentId: string, offset: number) {
  const { library } = useServices();
  const save = useEffectEvent(() => {
    library.savePosition(documentId, offset).catch(toastError);
  });

  useEffect(() => {
    const timer = setTimeout(() => save(), REST_BEFORE_SAVING_MS);
    return () => clearTimeout(timer);
  }, [offset]);

  useEffect(() => () => save(), []);
}

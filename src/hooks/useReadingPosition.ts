import { useQuery } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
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

/** Only a place scrolled to is saved, so that a glance at a citation does not lose the user's own. */
export function useReadingPosition(documentId: string, openAt: number) {
  const { library } = useServices();
  const [offset, jumpTo] = useState(openAt);
  const unsaved = useRef<number | null>(null);

  const scrollTo = useCallback((reached: number) => {
    unsaved.current = reached;
    jumpTo(reached);
  }, []);

  const save = useEffectEvent(() => {
    if (unsaved.current !== null) {
      library.savePosition(documentId, unsaved.current).catch(toastError);
      unsaved.current = null;
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => save(), REST_BEFORE_SAVING_MS);
    return () => clearTimeout(timer);
  }, [offset]);

  useEffect(() => () => save(), []);

  return { offset, scrollTo, jumpTo };
}

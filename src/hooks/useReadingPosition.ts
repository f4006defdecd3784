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
import { positionKey } from './useDocuments';

const REST_BEFORE_SAVING_MS = 500;
const SCREENS_IN_A_GLANCE = 2;

export interface Place {
  offset: number;
  /** Its row is at the top of the screen, not on the reading line. */
  atTop?: boolean;
}

export function useSavedPosition(documentId: string) {
  const { library } = useServices();
  return useQuery({
    queryKey: positionKey(documentId),
    gcTime: 0,
    queryFn: () => library.readPosition(documentId),
  });
}

/**
 * Where the Reader is, and the saving of the user's own place. A glance at a
 * hit, citation or clip becomes that place only once the user has read on.
 */
export function useReadingPosition(
  documentId: string,
  openAt: number,
  isVisit: boolean,
) {
  const { library } = useServices();
  const [place, setPlace] = useState<Place>({ offset: openAt });
  const [isGlance, setIsGlance] = useState(isVisit);
  const [jumps, setJumps] = useState(0);
  const unsaved = useRef<number | null>(null);

  const scrollTo = useCallback(
    (offset: number, screensOn: number) => {
      setPlace({ offset });
      if (!isGlance || screensOn > SCREENS_IN_A_GLANCE) {
        unsaved.current = offset;
        setIsGlance(false);
      }
    },
    [isGlance],
  );

  function jump(to: Place, asGlance: boolean) {
    setPlace(to);
    setIsGlance(asGlance);
    setJumps(count => count + 1);
    if (!asGlance) {
      unsaved.current = to.offset;
    }
  }

  const save = useEffectEvent(() => {
    if (unsaved.current !== null) {
      library.savePosition(documentId, unsaved.current).catch(toastError);
      unsaved.current = null;
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => save(), REST_BEFORE_SAVING_MS);
    return () => clearTimeout(timer);
  }, [place]);

  useEffect(() => () => save(), []);

  return {
    place,
    isGlance,
    jumps,
    scrollTo,
    glanceAt: (offset: number) => jump({ offset }, true),
    /** For a heading or page that the user chose. */
    turnTo: (offset: number) => jump({ offset, atTop: true }, isVisit),
  };
}

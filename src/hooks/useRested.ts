import { useEffect, useState } from 'react';

/** The value once it has stayed the same for a while, and null until then. */
export function useRested<Value>(value: Value, restMs: number): Value | null {
  const [rested, setRested] = useState<Value | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setRested(value), restMs);
    return () => {
      clearTimeout(timer);
      setRested(null);
    };
  }, [value, restMs]);

  return rested === value ? rested : null;
}

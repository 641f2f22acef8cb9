import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function that never changes and calls the newest `callback`, so that a camera need not restart. */
export function useLatest<Values extends unknown[]>(callback: ((...values: Values) => void) | undefined) {
  const latest = useRef(callback);
  useInsertionEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values: Values) => latest.current?.(...values), []);
}

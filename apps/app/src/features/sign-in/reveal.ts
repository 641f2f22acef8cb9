import { createContext, useContext, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls a part of the step to the top, where the keyboard cannot cover it. */
export const RevealContext = createContext<(part: HostInstance) => void>(() => {});

/** A ref for a part that is scrolled into view each time that `cue` changes to something. */
export function useReveal(cue: unknown) {
  const reveal = useContext(RevealContext);
  const ref = useRef<HostInstance>(null);
  useEffect(() => {
    if (cue && ref.current) reveal(ref.current);
  }, [cue, reveal]);
  return ref;
}

import { useEffect, useEffectEvent, useState } from 'react';

/** Draws the component again this often, for what depends on the time. */
export function useTick(ms: number | null): void {
  const [, setTicks] = useState(0);
  useEffect(() => {
    if (ms === null) return;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), ms);
    return () => clearInterval(timer);
  }, [ms]);
}

const PAINT_MS = 150;

/** Does the work once the screen has had time to show. */
export function useOnceShown(work: () => void): void {
  const latest = useEffectEvent(work);
  useEffect(() => {
    const timer = setTimeout(() => latest(), PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** False until then. For work that takes several frames, such as a QR code. */
export function useShown(): boolean {
  const [shown, setShown] = useState(false);
  useOnceShown(() => setShown(true));
  return shown;
}

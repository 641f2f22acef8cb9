import { useEffect, useState } from 'react';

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

/** False until the screen has had time to show. For work that takes several frames, such as a QR code. */
export function useShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown;
}

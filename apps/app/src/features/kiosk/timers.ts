import { useEffect, useState } from 'react';
import { useLatest } from '@/platform/use-latest';

/** Counts down from mounting, and calls `onEnd` at zero. */
export function useCountdown(seconds: number, onEnd: () => void): number {
  const [left, setLeft] = useState(seconds);
  const end = useLatest(onEnd);
  useEffect(() => {
    const ticks = setInterval(() => setLeft((count) => Math.max(1, count - 1)), 1000);
    const timer = setTimeout(end, seconds * 1000);
    return () => {
      clearInterval(ticks);
      clearTimeout(timer);
    };
  }, [seconds, end]);
  return left;
}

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

import { useEffect, useEffectEvent, useState } from 'react';

/** Counts the seconds down while `running`, from the top each time, and calls `onEnd` in place of showing zero. */
export function useCountdown(seconds: number, onEnd: () => void, running = true): number {
  const [left, setLeft] = useState(seconds);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!running) return;
    const ticks = setInterval(() => setLeft((count) => Math.max(1, count - 1)), 1000);
    const timer = setTimeout(() => end(), seconds * 1000);
    return () => {
      clearInterval(ticks);
      clearTimeout(timer);
      setLeft(seconds);
    };
  }, [running, seconds]);
  return left;
}

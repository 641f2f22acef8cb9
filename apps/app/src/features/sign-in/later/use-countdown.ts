import { useEffect, useEffectEvent, useState } from 'react';

/** Counts the seconds down while `running`, and starts from the top each time. */
export function useCountdown(seconds: number, running: boolean, onEnd: () => void): number {
  const [left, setLeft] = useState(seconds);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!running) return;
    let remaining = seconds;
    const timer = setInterval(() => {
      remaining -= 1;
      if (remaining > 0) return setLeft(remaining);
      clearInterval(timer);
      end();
    }, 1000);
    return () => {
      clearInterval(timer);
      setLeft(seconds);
    };
  }, [running, seconds]);
  return left;
}

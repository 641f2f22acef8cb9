import { useEffect, useEffectEvent, useState } from 'react';
import { type LiveStatus, openLive } from './live';

type Handlers<Event> = {
  onEvent: (event: Event) => void;
  /** Connected, at first or after a gap: load the snapshot. */
  onReady?: () => void;
  onRefused?: () => void;
};

/** Keeps the live socket open while the component is mounted and has a token. */
export function useLive<Event>(token: string | null | undefined, handlers: Handlers<Event>): LiveStatus {
  const [status, setStatus] = useState<LiveStatus>('connecting');
  const onEvent = useEffectEvent(handlers.onEvent);
  const onStatus = useEffectEvent((next: LiveStatus) => {
    setStatus(next);
    if (next === 'live') handlers.onReady?.();
    if (next === 'refused') handlers.onRefused?.();
  });
  useEffect(() => {
    if (!token) return;
    return openLive<Event>({ token, onEvent, onStatus }).close;
  }, [token]);
  return status;
}

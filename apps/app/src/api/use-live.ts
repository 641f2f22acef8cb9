import { useEffect, useRef, useState } from 'react';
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
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });
  useEffect(() => {
    if (!token) return;
    return openLive<Event>({
      token,
      onEvent: (event) => latest.current.onEvent(event),
      onStatus: (next) => {
        setStatus(next);
        if (next === 'live') latest.current.onReady?.();
        if (next === 'refused') latest.current.onRefused?.();
      },
    }).close;
  }, [token]);
  return status;
}

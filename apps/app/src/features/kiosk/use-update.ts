import { useEffect } from 'react';
import { useAppCopy } from '@/features/updates';
import { takeUpdate } from '@/platform/app-copy';

/** Long enough for the next person in a line to have begun. */
const QUIET_MS = 20_000;

/** Restarts as a newer version once nobody has used the tablet for a while. The queue is on disk, and stays. */
export function useUpdateWhenIdle(idle: boolean): void {
  const outdated = useAppCopy((copy) => copy.outdated);
  useEffect(() => {
    if (!idle || !outdated) return;
    const inUse = new AbortController();
    const timer = setTimeout(() => void takeUpdate(inUse.signal), QUIET_MS);
    return () => {
      clearTimeout(timer);
      inUse.abort();
    };
  }, [idle, outdated]);
}

import { useEffect } from 'react';
import { useList, useNow } from '@/features/console';

/** The kiosks, asked for again and again, since neither a heartbeat nor its absence raises a live event. */
export function useKioskHealth() {
  const now = useNow();
  const kiosks = useList('kiosks');
  const { refetch, dataUpdatedAt } = kiosks;
  useEffect(() => {
    if (now > dataUpdatedAt) void refetch({ cancelRefetch: false });
  }, [now, dataUpdatedAt, refetch]);
  return kiosks;
}

import { Slot } from 'expo-router';
import { LiveProvider, useLiveStatus } from '@/features/console';
import { useMessaging } from '@/features/diagnostics';
import { SessionGate, useSession } from '@/features/session';
import { ArrivalAlerts, useFollowVisits, useVisitList } from '@/features/visits';
import { StaleNotice } from './connection';
import { Frame } from './frame';

export function ConsoleLayout() {
  return (
    <SessionGate>
      <LiveProvider>
        <Shell />
      </LiveProvider>
    </SessionGate>
  );
}

function Shell() {
  const atDesk = useSession().can('reception');
  const status = useLiveStatus();
  useFollowVisits();
  const counts = {
    review: useVisitList('review', { enabled: atDesk }).data?.length,
    diagnostics: useMessaging().data?.failed,
  };
  return (
    <Frame counts={counts}>
      {atDesk && <ArrivalAlerts />}
      {status === 'stale' && <StaleNotice />}
      <Slot />
    </Frame>
  );
}

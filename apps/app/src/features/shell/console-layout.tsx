import { Navigator, usePathname } from 'expo-router';
import { receivePush } from '@/features/alert-preferences';
import { LiveProvider, useLiveStatus } from '@/features/console';
import { useMessaging } from '@/features/diagnostics';
import { EmergencyStrip, hearRollCall } from '@/features/emergency';
import { InvitationAlerts } from '@/features/invitations';
import { PrintAlerts } from '@/features/printing';
import { SessionGate, useSession } from '@/features/session';
import { HeldAlert, useFollowVisits, useVisitList, VipAlert } from '@/features/visits';
import { StaleNotice } from './connection';
import { CrashedPage } from './crashed-page';
import { Frame } from './frame';
import { UpdateNotice } from './update-notice';

/** The navigator stands outside the gate, so that the address outlives a session that ends. */
export function ConsoleLayout() {
  return (
    <Navigator unstable_screenErrorBoundary={CrashedPage}>
      <SessionGate>
        <LiveProvider onPush={receivePush} onRollCall={hearRollCall}>
          <Shell />
        </LiveProvider>
      </SessionGate>
    </Navigator>
  );
}

/** A roll call needs the screen for its names, so only what bears on safety stands above it. */
function DeskAlerts({ inRollCall }: { inRollCall: boolean }) {
  return (
    <>
      <HeldAlert brief={inRollCall} />
      {!inRollCall && (
        <>
          <VipAlert />
          <InvitationAlerts />
          <PrintAlerts />
        </>
      )}
    </>
  );
}

function Shell() {
  const atDesk = useSession().can('reception');
  const status = useLiveStatus();
  const worksOffline = usePathname() === '/admin/emergency';
  useFollowVisits();
  const counts = {
    review: useVisitList('review', { enabled: atDesk }).data?.length,
    diagnostics: useMessaging().data?.failed,
  };
  return (
    <Frame counts={counts}>
      {atDesk && <EmergencyStrip>{(inRollCall) => <DeskAlerts inRollCall={inRollCall} />}</EmergencyStrip>}
      {status === 'stale' && !worksOffline && <StaleNotice />}
      <UpdateNotice />
      <Navigator.Slot />
    </Frame>
  );
}

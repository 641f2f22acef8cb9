import { type Ongoing, ongoingIn, ownWrites, peopleAt, type Viewer } from '@visitor-sign/core/emergency';
import type { StaffMember } from '@visitor-sign/core/kiosks';
import { useMemo } from 'react';
import { create } from 'zustand';
import { deviceApi, serverNow, useDevice } from '@/features/device';
import { enqueue, useQueue, wakeSender } from '@/features/queue';
import { sendUnqueued, type Warden } from '@/features/roll-call';
import { randomId } from '@/platform/ids';

/** Whose PIN has opened the roll call. */
export const useUnlockedBy = create<{ member?: StaffMember }>(() => ({}));
export const lock = () => useUnlockedBy.setState({ member: undefined });

const photo = (visitId: string) => deviceApi.imageUri(`/device/roll-calls/photos/${visitId}`);

/** The tablet's roll call. Null until it has had a list from the server. */
export function useWarden(member?: StaffMember): { warden: Warden; ongoing: Ongoing | null } | null {
  const held = useDevice((device) => device.rollCall);
  const offline = useDevice((device) => device.offline);
  const entries = useQueue((queue) => queue.entries);

  return useMemo(() => {
    const { config, staff, lastSync } = useDevice.getState();
    const [kept] = held.lists;
    if (!config || !kept) return null;
    const list = { ...kept, building: config.building };
    const buildingId = list.building.id;
    const writes = ownWrites(held, entries).filter((write) => write.buildingId === buildingId);
    let names: Map<string | undefined, string> | undefined;
    const viewer: Viewer = {
      kioskId: config.kiosk.id,
      skew: lastSync?.skew ?? 0,
      nameOf(userId) {
        names ??= new Map(staff.map(({ id, name }) => [id, name]));
        return names.get(userId) ?? null;
      },
    };
    const warden: Warden = {
      list,
      offline,
      refused: writes.filter(({ emergency, refusal }) => emergency && refusal).length,
      now: serverNow,
      onSite: () => peopleAt(list, writes, viewer, serverNow()),
      photo,
      async act({ id = randomId(), ...action }) {
        const fact = { ...action, id, at: Date.now(), buildingId, byUserId: member?.id };
        await enqueue(fact, buildingId).then(wakeSender, () => sendUnqueued(deviceApi, '/device/sync', fact));
      },
    };
    return { warden, ongoing: ongoingIn(list, writes, viewer) };
  }, [held, entries, offline, member]);
}

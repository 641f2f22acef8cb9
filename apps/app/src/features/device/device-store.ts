import type { WrongTries } from '@visitor-sign/core/attempts';
import { type HeldLists, NO_LISTS } from '@visitor-sign/core/emergency';
import type { HostReply } from '@visitor-sign/core/host-replies';
import type { DoorInvitation } from '@visitor-sign/core/invitations';
import type { KioskConfig, KioskCredential, Presence, StaffMember } from '@visitor-sign/core/kiosks';
import { indexByName, type NameSearch } from '@visitor-sign/core/names';
import type { PrintedVisit, PrintJob } from '@visitor-sign/core/printing';
import { create } from 'zustand';
import { createClient } from '@/api';
import { cache } from '@/platform/cache';

/** What the tablet keeps on its disk, so that it starts and works with no network. */
export interface Held {
  config: KioskConfig | null;
  staff: StaffMember[];
  watchlist: string[];
  presence: Presence[];
  invitations: DoorInvitation[];
  rollCall: HeldLists;
  exitSlips: (PrintedVisit & { typeId: string })[];
  lastSync: { at: number; skew: number } | null;
  wrongPins: Record<string, WrongTries>;
}

interface Derived {
  searchStaff: NameSearch<StaffMember>;
  blocked: ReadonlySet<string>;
}

interface Device extends Held, Derived {
  phase: 'starting' | 'broken' | 'unpaired' | 'revoked' | 'paired';
  credential: KioskCredential | null;
  /** Whether the last attempt to reach the server failed. */
  offline: boolean;
  storagePersisted: boolean | undefined;
  /** The device's own copies of uploaded files, by their path on the server. */
  media: Record<string, string>;
  /** Hosts' latest answers, newest first. */
  replies: { visitId: string; reply: HostReply }[];
  /** The server's latest word about a label. */
  printJob?: PrintJob;
}

const NOTHING: Held = {
  config: null,
  staff: [],
  watchlist: [],
  presence: [],
  invitations: [],
  rollCall: NO_LISTS,
  exitSlips: [],
  lastSync: null,
  wrongPins: {},
};
const PARTS = Object.keys(NOTHING);
const keyOf = (part: string) => `kiosk/${part}`;

export const useDevice = create<Device>(() => ({
  ...NOTHING,
  searchStaff: () => [],
  blocked: new Set(),
  phase: 'starting',
  credential: null,
  offline: false,
  storagePersisted: undefined,
  media: {},
  replies: [],
}));

export const deviceApi = createClient({ token: () => useDevice.getState().credential?.token });

/** The time by the server's clock, as far as the tablet knows it. */
export function serverNow(): number {
  const { at, skew } = useDevice.getState().lastSync ?? { at: 0, skew: 0 };
  // A flat battery can put the tablet's own clock back by decades.
  return Math.max(at, Date.now() + skew);
}

function show(parts: Partial<Held>) {
  useDevice.setState({
    ...parts,
    ...(parts.staff && { searchStaff: indexByName(parts.staff) }),
    ...(parts.watchlist && { blocked: new Set(parts.watchlist) }),
  });
}

/** Shows a change at once and stores it. A full disk must not stop the sending that would free it. */
export async function hold(parts: Partial<Held>): Promise<void> {
  if (!useDevice.getState().credential) return;
  show(parts);
  await Promise.allSettled(Object.entries(parts).map(([part, value]) => cache.set(keyOf(part), value)));
}

export async function loadHeld(): Promise<void> {
  const stored = await Promise.all(PARTS.map(async (part) => [part, await cache.get(keyOf(part))]));
  show({ ...NOTHING, ...Object.fromEntries(stored.filter(([, value]) => value !== undefined)) });
}

export async function wipeHeld(): Promise<void> {
  show(NOTHING);
  await Promise.allSettled(PARTS.map((part) => cache.remove(keyOf(part))));
}

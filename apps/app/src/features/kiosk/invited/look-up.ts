import { afterLookup, NO_LOOKUPS } from '@visitor-sign/core/attempts';
import {
  type DoorInvitation,
  type DoorQuery,
  type Guest,
  type Verdict,
  verdictOn,
} from '@visitor-sign/core/invitations';
import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { localDay, tableOffsets } from '@visitor-sign/core/time';
import { deviceApi, serverNow, useDevice } from '@/features/device';

const PATIENCE_MS = 2000;

/** `unchecked`: the tablet does not hold it, and could not ask. */
export type Finding = Verdict | { kind: 'unchecked' | 'tooMany' };

function judge(
  { hashKey, building }: KioskConfig,
  query: DoorQuery,
  held = useDevice.getState().invitations,
) {
  return verdictOn(query, held, { hashKey, today: localDay(tableOffsets(building.offsets), serverNow()) });
}

export function guestByEmail(config: KioskConfig, email: string): Guest | undefined {
  const verdict = judge(config, { email });
  return verdict.kind === 'welcome' ? verdict.guest : undefined;
}

/** Outlives the screens, or going back would lift the limit. */
let misses = NO_LOOKUPS.times;

/** Counts the addresses that find nothing, so that the tablet cannot be used to try a list of them. */
export function mayTry(config: KioskConfig, email: string): boolean {
  const next = afterLookup({ times: misses, last: '' }, email, Date.now());
  if (next && !guestByEmail(config, email)) misses = next.times;
  return next !== null;
}

/** Asks the server only about what the tablet does not hold. */
export async function lookUp(config: KioskConfig, query: DoorQuery): Promise<Finding> {
  if ('email' in query && !mayTry(config, query.email)) return { kind: 'tooMany' };
  const verdict = judge(config, query);
  if (verdict.kind !== 'unknown') return verdict;
  if (useDevice.getState().offline) return { kind: 'unchecked' };
  return deviceApi
    .post<{ items: DoorInvitation[] }>('/device/invitations/find', query, { timeoutMs: PATIENCE_MS })
    .then(
      ({ items }) => judge(config, query, items),
      () => ({ kind: 'unchecked' }),
    );
}

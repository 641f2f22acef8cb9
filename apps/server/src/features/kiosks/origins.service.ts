import type { FactOrigin } from '@visitor-sign/core/kiosks';
import type { Context } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { type Caller, type KioskCaller, requireBuilding } from '../access/index.ts';
import { findKioskEver, type KioskRow } from './kiosks.repository.ts';

/**
 * Makes the function that says at which kiosk a fact was recorded. A tablet that is paired again, or emptied
 * by an admin, hands in the facts of a kiosk that has been revoked.
 */
export function originFinder(ctx: Context, caller: Caller): (origin?: FactOrigin) => Promise<KioskCaller> {
  const found = new Map<string, KioskRow | undefined>();
  return async ({ kioskId = caller.id }: Partial<FactOrigin> = {}) => {
    if (caller.kind === 'kiosk' && kioskId === caller.id) return caller;
    if (!found.has(kioskId)) found.set(kioskId, await findKioskEver(ctx.db.read, caller.accountId, kioskId));
    const kiosk = found.get(kioskId);
    if (caller.kind === 'kiosk' && (!kiosk?.revokedAt || kiosk.buildingId !== caller.buildingId))
      return caller;
    if (!kiosk) throw notFound('kiosk of this account');
    if (caller.kind === 'staff') requireBuilding(caller, kiosk.buildingId);
    const { id, accountId, label: name, buildingId, entryPointId } = kiosk;
    return {
      kind: 'kiosk',
      id,
      accountId,
      name,
      buildingId,
      entryPointId,
      configVersion: caller.configVersion,
    };
  };
}

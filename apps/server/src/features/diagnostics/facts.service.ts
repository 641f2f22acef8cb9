import { type FactResult, type Presence, SERVER_FAULT } from '@visitor-sign/core/kiosks';
import type { Context } from '../../context.ts';
import { isOutage } from '../../db/outages.ts';
import { type Actor, HttpError } from '../../http/errors.ts';
import { recordRefusal } from './refusals.service.ts';

/**
 * Applies one fact of a device's queue. One that cannot be applied is refused alone, even where the fault is
 * ours: failing the request would hold up every fact behind it for ever. The device sends such a fact again, so
 * a fault of ours is shown in Diagnostics only where it is known to be new.
 */
export async function resultOfFact(
  ctx: Context,
  sender: Actor,
  { id, isNew }: { id: string; isNew: boolean },
  apply: () => Promise<Presence[]>,
): Promise<FactResult> {
  try {
    return { id, status: 'applied', presence: await apply() };
  } catch (error) {
    // No fact is at fault, so the device is to send them all again.
    if (isOutage(error)) throw error;
    const ours = !(error instanceof HttpError);
    const refusal = ours ? new HttpError(500, SERVER_FAULT, 'The server could not record this yet') : error;
    if (ours) ctx.log.error({ err: error, fact: id }, 'Fact not applied');
    if (!ours || isNew) await recordRefusal(ctx, sender, `Sync of ${id}`, refusal);
    return { id, status: 'refused', code: refusal.body.code, message: refusal.body.message };
  }
}

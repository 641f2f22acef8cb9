import { type EmergencyFact, emergencyFact } from '@visitor-sign/core/emergency';
import type { SyncRequest, SyncResponse } from '@visitor-sign/core/kiosks';
import type { Context } from '../../context.ts';
import { notFound, parse } from '../../http/errors.ts';
import { type KioskCaller, requireBuilding, type StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { resultOfFact } from '../diagnostics/index.ts';
import { findUsersEver } from '../users/index.ts';
import type { EmergencyRow } from './emergencies.repository.ts';
import { applyFact } from './facts.service.ts';

const plausible = (ctx: Context, { account }: Configuration, at: number) =>
  Math.min(ctx.now(), Math.max(at, account.createdAt));

/** Queues its write at once, so that it keeps its place among the tablet's other facts. */
export function applyKioskFact(
  ctx: Context,
  config: Configuration,
  kiosk: KioskCaller,
  fact: EmergencyFact,
  at: number,
) {
  return ctx.db.write(async (tx) => {
    if (fact.buildingId !== kiosk.buildingId) throw notFound('building of this kiosk');
    const [user] = await findUsersEver(tx.sql, kiosk.accountId, fact.byUserId ? [fact.byUserId] : []);
    const origin = { device: kiosk.id, userId: user?.id ?? null, byName: user?.name ?? kiosk.name };
    return applyFact({ ctx, tx, config }, fact, { ...origin, at: plausible(ctx, config, at) });
  });
}

/** `device` tells a user's devices apart. */
export async function applyStaffFact(
  ctx: Context,
  config: Configuration,
  caller: StaffCaller,
  fact: EmergencyFact,
  { device, at }: { device: string; at: number },
): Promise<EmergencyRow> {
  if (!config.find(buildings, fact.buildingId)) throw notFound('building');
  requireBuilding(caller, fact.buildingId);
  const origin = { device: `${caller.id} ${device}`, userId: caller.id, byName: caller.name };
  return ctx.db.write((tx) =>
    applyFact({ ctx, tx, config }, fact, { ...origin, at: plausible(ctx, config, at) }),
  );
}

/** Applies the queue of a warden's console, in order. */
export async function syncConsole(
  ctx: Context,
  caller: StaffCaller,
  device: string,
  { sentAt, facts }: SyncRequest,
): Promise<SyncResponse> {
  const skew = ctx.now() - sentAt;
  const config = await configurationOf(ctx, caller);
  const results = facts.map((sent) =>
    resultOfFact(ctx, caller, { id: sent.id, isNew: false }, async () => {
      const fact = parse(emergencyFact, sent);
      await applyStaffFact(ctx, config, caller, fact, { device, at: fact.at + skew });
      return [];
    }),
  );
  return { results: await Promise.all(results), serverTime: ctx.now() };
}

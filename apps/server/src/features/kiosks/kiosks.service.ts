import { type Kiosk, kioskInput } from '@visitor-sign/core/kiosks';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Sql } from '../../db/tables.ts';
import { invalid, notFound, parse } from '../../http/errors.ts';
import { type Caller, requireBuilding, type StaffCaller } from '../access/index.ts';
import { findKiosk, type KioskRow, toKiosk, updateKiosk } from './kiosks.repository.ts';

export async function requireKiosk(sql: Sql, caller: Caller, id: string): Promise<KioskRow> {
  const kiosk = await findKiosk(sql, caller.accountId, id);
  if (!kiosk) throw notFound('kiosk');
  if (caller.kind === 'staff') requireBuilding(caller, kiosk.buildingId);
  return kiosk;
}

export function announceKiosk(ctx: Context, tx: Transaction, { accountId, id }: KioskRow): void {
  tx.afterCommit(() => {
    ctx.bus.accessChanged(accountId, id);
    ctx.bus.changed(accountId, 'kiosks');
  });
}

export function changeKiosk(ctx: Context, caller: StaffCaller, id: string, changes: object): Promise<Kiosk> {
  return ctx.db.write(async (tx) => {
    const before = await requireKiosk(tx.sql, caller, id);
    const { entryPointId, label, unattended } = parse(kioskInput, { ...toKiosk(before), ...changes });
    // Its unsent visits would be recorded at the wrong door.
    if (entryPointId !== before.entryPointId)
      throw invalid({ entryPointId: 'Pair the tablet again to move it' });
    const after = await updateKiosk(tx.sql, id, { label, unattended: JSON.stringify(unattended) });
    announceKiosk(ctx, tx, after);
    tx.afterCommit(() => ctx.bus.refreshKiosks(after.accountId, 'config'));
    return toKiosk(after);
  });
}

export function revokeKiosk(ctx: Context, caller: Caller, id: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    await requireKiosk(tx.sql, caller, id);
    announceKiosk(ctx, tx, await updateKiosk(tx.sql, id, { revokedAt: ctx.now(), codeHash: null }));
  });
}

import type { ImportReport, StaffImportQuery, StoredProfile, Update } from '@visitor-sign/core/imports';
import type { Context } from '../../context.ts';
import { addressOf } from '../../db/reader.ts';
import type { Call } from '../../http/route.ts';
import type { StaffCaller } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import { newUserRow } from '../users/index.ts';
import { readInTurn, uploadedFile } from './reading.service.ts';
import { changeInBulk, type Saver } from './saving.service.ts';
import { insertUsers, updateProfile } from './staff.repository.ts';

export function saveUpdates(ctx: Context, accountId: string, saver: Saver, updates: Update<StoredProfile>[]) {
  saver.add(updates, async (tx, batch) => {
    for (const update of batch) {
      const { before, after } = update;
      await updateProfile(tx.sql, update);
      if (before.role !== after.role || before.buildingIds !== after.buildingIds)
        tx.afterCommit(() => ctx.bus.accessChanged(accountId, after.id));
    }
  });
}

export async function importStaff(
  call: Call<StaffCaller, unknown, StaffImportQuery, unknown>,
): Promise<ImportReport> {
  const { ctx, caller } = call;
  const { accountId } = caller;
  const { dryRun } = call.query;
  const config = await configurationOf(ctx, caller);
  const places = config.all(buildings).map(({ id, name, country }) => ({ id, name, country }));
  const order = {
    bytes: await uploadedFile(call),
    task: { list: 'staff' as const, ...call.query, buildings: places },
    plan: { database: addressOf(ctx.settings), accountId, buildings: config.ever(buildings) },
  };

  return changeInBulk(ctx, { accountId, list: 'staff', dryRun }, async (saver) => {
    const { report, adds, updates } = await readInTurn(ctx, order);
    saveUpdates(ctx, accountId, saver, updates);
    saver.add(adds, (tx, batch) =>
      insertUsers(
        tx.sql,
        batch.map((profile) => newUserRow(accountId, profile, ctx.now())),
      ),
    );
    return { dryRun, ...report };
  });
}

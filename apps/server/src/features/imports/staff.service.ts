import {
  type ImportReport,
  type Profile,
  planStaff,
  reportOf,
  type Shown,
  type StaffImportQuery,
  type StoredProfile,
  type Update,
} from '@visitor-sign/core/imports';
import type { Context } from '../../context.ts';
import type { Call } from '../../http/route.ts';
import type { StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { newUserRow } from '../users/index.ts';
import { readUploaded } from './reading.service.ts';
import { changeInBulk, type Saver } from './saving.service.ts';
import { insertUsers, listProfiles, updateProfile } from './staff.repository.ts';

export function showProfile(config: Configuration) {
  return ({ name, email, phone, department, role, buildingIds }: Profile): Shown => ({
    name,
    email,
    phone,
    department,
    buildings: buildingIds.map((id) => config.find(buildings, id)?.name).join(', ') || null,
    role,
  });
}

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
  const { dryRun, roles } = call.query;
  const config = await configurationOf(ctx, caller);
  const places = config.all(buildings).map(({ id, name, country }) => ({ id, name, country }));
  const file = await readUploaded(call, { list: 'staff', ...call.query, buildings: places });

  return changeInBulk(ctx, { accountId, list: 'staff', dryRun }, async (saver) => {
    const plan = planStaff(file, await listProfiles(ctx.db.read, accountId), roles);

    saveUpdates(ctx, accountId, saver, plan.updates);
    saver.add(plan.adds, (tx, batch) =>
      insertUsers(
        tx.sql,
        batch.map((profile) => newUserRow(accountId, profile, ctx.now())),
      ),
    );
    return { dryRun, source: file.source, ...reportOf(plan, showProfile(config)) };
  });
}

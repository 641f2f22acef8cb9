import {
  type DirectoryPerson,
  planSync,
  readEntry,
  type SyncChanges,
  type SyncInput,
  type SyncPlan,
  type SyncRun,
} from '@visitor-sign/core/directory';
import { listed, type Profile, reportOf, sample } from '@visitor-sign/core/imports';
import { MINUTE, toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import {
  changeInBulk,
  insertUsers,
  isBusy,
  listProfiles,
  type Saver,
  saveUpdates,
  showProfile,
} from '../imports/index.ts';
import { newUserRow } from '../users/index.ts';
import {
  type DirectoryRow,
  findDirectory,
  listDueDirectories,
  updateDirectory,
} from './directory.repository.ts';
import { editDirectory, nextSyncAt, readPeople } from './directory.service.ts';
import { insertMembers, listMembers, removeMembers, restoreMember } from './members.repository.ts';

/** Leavers go first, since a newcomer may have been given one's address. */
function save(ctx: Context, accountId: string, saver: Saver, plan: SyncPlan): void {
  saver.add(plan.removals, async (tx, batch) => {
    await removeMembers(
      tx.sql,
      batch.map(({ id }) => id),
      ctx.now(),
    );
    for (const { id } of batch) tx.afterCommit(() => ctx.bus.accessChanged(accountId, id));
  });
  saveUpdates(ctx, accountId, saver, plan.updates);
  saver.add(plan.returns, async (tx, batch) => {
    for (const member of batch) await restoreMember(tx.sql, member);
  });
  saver.add(plan.adds, async (tx, batch) => {
    const people = batch.map(({ key, ...profile }) => ({
      key,
      user: newUserRow(accountId, profile, ctx.now()),
    }));
    const added = await insertUsers(
      tx.sql,
      people.map(({ user }) => user),
    );
    const members = people.map(({ key, user }) => ({ key, userId: user.id, accountId, removedAt: null }));
    await insertMembers(
      tx.sql,
      members.filter(({ userId }) => added.has(userId)),
    );
  });
}

function changesOf(config: Configuration, plan: SyncPlan, people: number): SyncChanges {
  const show = showProfile(config.ever(buildings));
  const name = (profile: Profile) => listed(show(profile));
  return {
    ...reportOf<Profile>({ ...plan, adds: [...plan.returns, ...plan.adds] }, show),
    people,
    untouched: plan.untouched,
    removed: sample(plan.removals, name),
    withheld: sample(plan.withheld, name),
  };
}

/** Nothing is changed until the whole directory has been read. */
export async function synchronise(
  ctx: Context,
  row: DirectoryRow,
  { dryRun, removals }: SyncInput,
): Promise<SyncRun> {
  const { accountId } = row;
  const config = await configurationOf(ctx, { accountId });
  const country = config.all(buildings).find((building) => building.country)?.country ?? null;

  const outcome = await changeInBulk(ctx, { accountId, list: 'staff', dryRun }, async (saver) => {
    const people = new Map<string, DirectoryPerson>();
    const failure = await readPeople(ctx, row, (entries) => {
      for (const entry of entries) people.set(entry.key, readEntry(entry, country));
    });
    if (failure) return { failure, changes: null };
    const members = await listMembers(ctx.db.read, accountId);
    const plan = planSync(
      [...people.values()],
      members,
      await listProfiles(ctx.db.read, accountId),
      removals,
    );
    save(ctx, accountId, saver, plan);
    return { failure, changes: changesOf(config, plan, people.size) };
  });

  const run = { at: toIso(ctx.now()), dryRun, ...outcome };
  // A run that the server's own stop cut short stays due.
  if (!dryRun && !ctx.closing.aborted)
    await editDirectory(ctx, accountId, async (sql) => {
      const everyHours = (await findDirectory(sql, accountId))?.everyHours ?? null;
      await updateDirectory(sql, row, {
        lastRun: JSON.stringify(run),
        nextSyncAt: nextSyncAt(ctx, everyHours),
      });
    });
  return run;
}

export const syncJob: Job = {
  name: 'directory-sync',
  everyMs: MINUTE,
  async run(ctx) {
    for (const row of await listDueDirectories(ctx.db.read, ctx.now()))
      if (!isBusy(ctx, row.accountId, 'staff'))
        await synchronise(ctx, row, { dryRun: false, removals: 0 }).catch((error) =>
          ctx.log.error({ err: error, accountId: row.accountId }, 'Directory sync failed'),
        );
    return false;
  },
};

import type { Sql } from '../db/tables.ts';

export async function readRevocations(db: Sql, since: number) {
  const accounts = await db.selectFrom('accounts').select('id').execute();
  // Deactivating a user and changing their password both raise the version.
  const users = await db
    .selectFrom('users')
    .select(['id', 'tokenVersion', 'passwordHash', 'archivedAt'])
    .where('tokenVersion', '>', 0)
    .execute();
  const kiosks = await db
    .selectFrom('kiosks')
    .select(['id', 'revokedAt'])
    .where('revokedAt', '>=', since)
    .execute();
  // A revoked key leaves no row of its own.
  const keys = await db
    .selectFrom('audit_entries')
    .select('targetId')
    .where('action', '=', 'api-keys.remove')
    .execute();
  const sessions = await db.selectFrom('ended_sessions').select(['id', 'expiresAt']).execute();
  return { accountIds: accounts.map(({ id }) => id), users, kiosks, keys, sessions };
}

/** The access that the data about to be replaced had taken away. */
export type Revocations = Awaited<ReturnType<typeof readRevocations>>;

async function isLastOwner(db: Sql, { id, accountId }: { id: string; accountId: string }): Promise<boolean> {
  const owners = await db
    .selectFrom('users')
    .select('id')
    .where('accountId', '=', accountId)
    .where('role', '=', 'owner')
    .where('archivedAt', 'is', null)
    .where('passwordHash', 'is not', null)
    .execute();
  return owners.length === 1 && owners[0]?.id === id;
}

async function carryUser(db: Sql, { id, ...latest }: Revocations['users'][number]): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'accountId', 'role', 'archivedAt'])
    .where('id', '=', id)
    .where('tokenVersion', '<', latest.tokenVersion)
    .executeTakeFirst();
  if (!user) return false;
  const isShutOut = latest.archivedAt !== null || latest.passwordHash === null;
  // Whoever took over from the last owner is not in the backup.
  const mustStay = isShutOut && user.role === 'owner' && (await isLastOwner(db, user));
  const changes = mustStay
    ? { tokenVersion: latest.tokenVersion }
    : { ...latest, archivedAt: user.archivedAt ?? latest.archivedAt };
  await db.updateTable('users').set(changes).where('id', '=', id).execute();
  return true;
}

/** Takes the same access away in the restored data. Gives how many users, keys and kiosks that changed. */
export async function carryRevocations(db: Sql, { users, kiosks, keys, sessions }: Revocations) {
  let changed = 0;
  for (const user of users) changed += Number(await carryUser(db, user));
  for (const { id, revokedAt } of kiosks) {
    const kiosk = db.updateTable('kiosks').where('id', '=', id).where('revokedAt', 'is', null);
    changed += Number((await kiosk.set({ revokedAt, codeHash: null }).executeTakeFirst()).numUpdatedRows);
  }
  for (const { targetId } of keys) {
    const key = db.deleteFrom('api_keys').where('id', '=', targetId);
    changed += Number((await key.executeTakeFirst()).numDeletedRows);
  }
  for (const session of sessions)
    await db
      .insertInto('ended_sessions')
      .values(session)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  return changed;
}

/** Far past any version that a token was given after the backup. */
const VERSIONS_SKIPPED = 10_000;

/** For an account whose revocations are unknown: a stolen laptop's session must not come back. */
export async function signEveryoneOut(db: Sql, accountId: string): Promise<void> {
  await db
    .updateTable('users')
    .set((eb) => ({ tokenVersion: eb('tokenVersion', '+', VERSIONS_SKIPPED) }))
    .where('accountId', '=', accountId)
    .execute();
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import type { StoredProfile, Update } from '@visitor-sign/core/imports';
import { searchText } from '../../db/name-search.ts';
import { prepared } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';
import type { UserRow } from '../users/index.ts';

const PAGE_SIZE = 2000;

export const PROFILE_COLUMNS = ['id', 'name', 'email', 'phone', 'department', 'role', 'buildingIds'] as const;

/** Reads a long list in pages that follow `id`, and lets other requests in between. */
export async function readInPages<Row extends { id: string; buildingIds: string }>(
  page: (afterId: string, size: number) => Promise<Row[]>,
) {
  const all: (Omit<Row, 'buildingIds'> & { buildingIds: string[] })[] = [];
  for (;;) {
    const rows = await page(all.at(-1)?.id ?? '', PAGE_SIZE);
    for (const row of rows) all.push({ ...row, buildingIds: JSON.parse(row.buildingIds) });
    if (rows.length < PAGE_SIZE) return all;
    await nextTurn();
  }
}

export function listProfiles(sql: Sql, accountId: string): Promise<StoredProfile[]> {
  return readInPages((afterId, size) =>
    sql
      .selectFrom('users')
      .select(PROFILE_COLUMNS)
      .where('accountId', '=', accountId)
      .where('archivedAt', 'is', null)
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(size)
      .execute(),
  );
}

/** Gives the ids of those added. Someone whose address was taken a moment ago is passed over. */
export async function insertUsers(sql: Sql, rows: UserRow[]): Promise<Set<string>> {
  const added = await sql
    .insertInto('users')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return new Set(added.map(({ id }) => id));
}

export function contactColumns({ name, email, phone, department }: StoredProfile) {
  return { name, email, phone, department, search: searchText(name, email, department) };
}

type Access = Pick<UserRow, 'role' | 'buildingIds'>;
type ProfileUpdate = ReturnType<typeof contactColumns> &
  Access & { id: string; oldRole: Access['role']; oldBuildingIds: string };

const update = prepared((sql, { id, oldRole, oldBuildingIds, ...columns }: ProfileUpdate) =>
  sql
    .updateTable('users')
    .set(columns)
    .where('id', '=', id)
    .where('role', '=', oldRole)
    .where('buildingIds', '=', oldBuildingIds),
);

/** Passes over a user whose access has changed since the plan was made, who may now be an owner. */
export async function updateProfile(sql: Sql, { before, after }: Update<StoredProfile>): Promise<void> {
  await update(sql, {
    ...contactColumns(after),
    role: after.role,
    buildingIds: JSON.stringify(after.buildingIds),
    id: before.id,
    oldRole: before.role,
    oldBuildingIds: JSON.stringify(before.buildingIds),
  });
}

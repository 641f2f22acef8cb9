import type { Member } from '@visitor-sign/core/directory';
import type { Sql } from '../../db/tables.ts';
import { contactColumns, PROFILE_COLUMNS, readInPages } from '../imports/index.ts';

interface MemberRow {
  userId: string;
  accountId: string;
  key: string;
  /** Set while it is a sync that has removed the user. */
  removedAt: number | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    directory_members: MemberRow;
  }
}

export async function listMembers(sql: Sql, accountId: string): Promise<Member[]> {
  const rows = await readInPages((afterId, size) =>
    sql
      .selectFrom('users')
      .innerJoin('directory_members', 'userId', 'id')
      .select([...PROFILE_COLUMNS, 'key', 'archivedAt', 'removedAt'])
      .where('users.accountId', '=', accountId)
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(size)
      .execute(),
  );
  return rows.map(({ archivedAt, removedAt, ...member }) => {
    const removal = removedAt === null ? 'removedByHand' : 'removedBySync';
    return { ...member, state: archivedAt === null ? 'active' : removal };
  });
}

export async function insertMembers(sql: Sql, rows: MemberRow[]): Promise<void> {
  if (rows.length > 0) await sql.insertInto('directory_members').values(rows).execute();
}

/** Their sessions end for good, even if they return. */
export async function removeMembers(sql: Sql, ids: string[], now: number): Promise<void> {
  const removed = await sql
    .updateTable('users')
    .set((eb) => ({ archivedAt: now, tokenVersion: eb('tokenVersion', '+', 1) }))
    .where('id', 'in', ids)
    .where('role', '!=', 'owner')
    .where('archivedAt', 'is', null)
    .returning('id')
    .execute();
  if (removed.length === 0) return;
  const removedIds = removed.map(({ id }) => id);
  await sql
    .updateTable('directory_members')
    .set({ removedAt: now })
    .where('userId', 'in', removedIds)
    .execute();
}

export async function restoreMember(sql: Sql, member: Member): Promise<void> {
  await sql
    .updateTable('users')
    .set({ ...contactColumns(member), archivedAt: null })
    .where('id', '=', member.id)
    .execute();
  await sql
    .updateTable('directory_members')
    .set({ removedAt: null })
    .where('userId', '=', member.id)
    .execute();
}

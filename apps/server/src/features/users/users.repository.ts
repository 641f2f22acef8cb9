import { toIso } from '@visitor-sign/core/time';
import type { Role, User, UserQuery } from '@visitor-sign/core/users';
import { type ExpressionBuilder, expressionBuilder } from 'kysely';
import { matchesSearch } from '../../db/name-search.ts';
import { fetchPage } from '../../db/paging.ts';
import { prepared } from '../../db/prepared.ts';
import type { Sql, Tables } from '../../db/tables.ts';

export interface UserRow {
  id: string;
  accountId: string;
  name: string;
  search: string;
  email: string | null;
  phone: string | null;
  department: string | null;
  role: Role;
  buildingIds: string;
  passwordHash: string | null;
  /** Rises to end every session of this user. */
  tokenVersion: number;
  pinHash: string | null;
  passSecret: string | null;
  passHash: string | null;
  createdAt: number;
  archivedAt: number | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    users: UserRow;
  }
}

export function toUser(row: UserRow): User {
  const { id, accountId, name, email, phone, department, role } = row;
  return {
    id,
    accountId,
    name,
    email,
    phone,
    department,
    role,
    buildingIds: JSON.parse(row.buildingIds),
    hasPassword: row.passwordHash !== null,
    hasPin: row.pinHash !== null,
    createdAt: toIso(row.createdAt),
    ...(row.archivedAt !== null && { deactivatedAt: toIso(row.archivedAt) }),
  };
}

const activeUsers = (sql: Sql, accountId: string) =>
  sql.selectFrom('users').where('accountId', '=', accountId).where('archivedAt', 'is', null);

/** Core's `worksIn`, for the database. */
function workIn(buildingId: string) {
  const eb: ExpressionBuilder<Tables, 'users'> = expressionBuilder();
  return eb.or([
    eb('buildingIds', '=', '[]'),
    eb('role', '=', 'owner'),
    eb('buildingIds', 'like', `%"${buildingId}"%`),
  ]);
}

export function findUser(sql: Sql, accountId: string, id: string): Promise<UserRow | undefined> {
  return activeUsers(sql, accountId).selectAll().where('id', '=', id).executeTakeFirst();
}

const selectByIds = prepared(
  (sql, { accountId, ids }: { accountId: string; ids: readonly string[] }) =>
    sql.selectFrom('users').selectAll().where('id', 'in', ids).where('accountId', '=', accountId),
  ({ ids }) => ids.length,
);

/** Archived users too, for a record that still names one. */
export async function findUsersEver(sql: Sql, accountId: string, ids: readonly string[]): Promise<UserRow[]> {
  return ids.length === 0 ? [] : selectByIds(sql, { accountId, ids });
}

/** In every account, since one address may belong to several. */
export function findUsersByEmail(sql: Sql, email: string): Promise<UserRow[]> {
  return sql
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .execute();
}

export function listUsersWithRole(
  sql: Sql,
  accountId: string,
  roles: Role[],
  buildingId?: string,
): Promise<UserRow[]> {
  const users = activeUsers(sql, accountId).selectAll().where('role', 'in', roles);
  return (buildingId ? users.where(workIn(buildingId)) : users).execute();
}

export function listBuildingStaff(sql: Sql, accountId: string, buildingId: string) {
  return activeUsers(sql, accountId)
    .select(['id', 'name', 'department', 'role', 'pinHash', 'passHash'])
    .where(workIn(buildingId))
    .orderBy('search')
    .execute();
}

export function pageUsers(sql: Sql, accountId: string, query: UserQuery) {
  const { status = 'active' } = query;
  let users = sql.selectFrom('users').selectAll().where('accountId', '=', accountId);
  if (status !== 'all') users = users.where('archivedAt', status === 'active' ? 'is' : 'is not', null);
  if (query.q) users = users.where(matchesSearch(query.q));
  if (query.buildingId) users = users.where(workIn(query.buildingId));
  return fetchPage(users, { by: { search: 'string', id: 'string' }, direction: 'asc' }, query, toUser);
}

export async function insertUser(sql: Sql, row: UserRow): Promise<void> {
  await sql.insertInto('users').values(row).execute();
}

export function updateUser(sql: Sql, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return sql.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

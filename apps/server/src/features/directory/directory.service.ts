import {
  type Directory,
  type DirectoryEntry,
  type LdapFailure,
  type LdapInput,
  type LdapSettings,
  type LdapTest,
  ldapSettings,
} from '@visitor-sign/core/directory';
import { HOUR, toIso } from '@visitor-sign/core/time';
import { reasonOf } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { conflict, invalid, NotPermitted } from '../../http/errors.ts';
import { openSecret, sealSecret } from '../../secrets.ts';
import type { StaffCaller } from '../access/index.ts';
import type { DirectoryRow } from './directory.repository.ts';
import * as repository from './directory.repository.ts';

export const READS = { name: 'directory.reads', tries: 30, seconds: 600 };

const ldap = () => import('../../adapters/ldap.ts');
const settingsOf = (row: DirectoryRow) => ldapSettings.parse(JSON.parse(row.settings));

export async function describeDirectory(sql: Sql, accountId: string): Promise<Directory> {
  const row = await repository.findDirectory(sql, accountId);
  return {
    settings: row ? settingsOf(row) : null,
    ldapVerifiedAt: row?.verifiedAt ? toIso(row.verifiedAt) : null,
    everyHours: row?.everyHours ?? null,
    nextSyncAt: row?.nextSyncAt ? toIso(row.nextSyncAt) : null,
    lastRun: JSON.parse(row?.lastRun ?? 'null'),
  };
}

export async function requireDirectory(sql: Sql, accountId: string): Promise<DirectoryRow> {
  const row = await repository.findDirectory(sql, accountId);
  if (!row) throw conflict('not_set_up', 'Save the connection to the directory first');
  return row;
}

export function editDirectory(
  ctx: Context,
  accountId: string,
  edit: (sql: Sql) => Promise<void>,
): Promise<Directory> {
  return ctx.db.write(async (tx) => {
    await edit(tx.sql);
    tx.afterCommit(() => ctx.bus.changed(accountId, 'integrations'));
    return describeDirectory(tx.sql, accountId);
  });
}

/** While a sync runs by itself, whoever points it elsewhere adds and removes users, which is for owners. */
async function connectionToEdit(sql: Sql, caller: StaffCaller) {
  const row = await repository.findDirectory(sql, caller.accountId);
  if (row?.everyHours && caller.role !== 'owner') throw new NotPermitted(caller);
  return row;
}

const routeOf = ({ ldapHost, port, security, caCertificate }: LdapSettings) =>
  [ldapHost, port, security, caCertificate].join();

function passwordToStore(ctx: Context, { password, ...settings }: LdapInput, stored?: DirectoryRow): string {
  if (password) return sealSecret(ctx, password);
  if (password !== undefined || !stored) throw invalid({ password: 'Must not be empty' });
  if (routeOf(settingsOf(stored)) !== routeOf(settings))
    throw invalid({ password: 'Enter it again, since the server that it goes to has changed' });
  return stored.password;
}

export async function setConnection(ctx: Context, caller: StaffCaller, input: LdapInput): Promise<Directory> {
  const { accountId } = caller;
  const problem = input.filter && (await ldap()).filterProblem(input.filter);
  if (problem) throw invalid({ filter: `Must be a filter such as (objectClass=person). ${problem}` });
  return editDirectory(ctx, accountId, async (sql) => {
    const password = passwordToStore(ctx, input, await connectionToEdit(sql, caller));
    await repository.saveConnection(sql, {
      accountId,
      settings: JSON.stringify(ldapSettings.parse(input)),
      password,
    });
  });
}

/** Users stay, and are followed again if the same directory is connected later. */
export function removeConnection(ctx: Context, caller: StaffCaller): Promise<Directory> {
  return editDirectory(ctx, caller.accountId, async (sql) => {
    await connectionToEdit(sql, caller);
    await repository.deleteDirectory(sql, caller.accountId);
  });
}

export async function readPeople(
  ctx: Context,
  row: DirectoryRow,
  onPage: (entries: DirectoryEntry[]) => void,
): Promise<LdapFailure | null> {
  let password: string;
  try {
    password = openSecret(ctx, row.password);
  } catch (error) {
    return { stage: 'bind', message: reasonOf(error) };
  }
  return (await ldap()).readDirectory({ ...settingsOf(row), password }, ctx.closing, onPage);
}

const NOBODY_FOUND: LdapFailure = {
  stage: 'search',
  message:
    'Nobody was found. Check the kind of directory, the base, the filter and what this account may read.',
};

export async function testConnection(ctx: Context, { accountId }: StaffCaller): Promise<LdapTest> {
  await ctx.limits.spend(READS, accountId);
  const row = await requireDirectory(ctx.db.read, accountId);
  let people = 0;
  const broken = await readPeople(ctx, row, (entries) => {
    people += entries.length;
  });
  const failure = broken ?? (people === 0 ? NOBODY_FOUND : null);
  await editDirectory(ctx, accountId, (sql) =>
    repository.updateDirectory(sql, row, { verifiedAt: failure ? null : ctx.now() }),
  );
  return { people: failure ? null : people, failure };
}

export const nextSyncAt = (ctx: Context, everyHours: number | null) =>
  everyHours && ctx.now() + everyHours * HOUR;

export function setSchedule(
  ctx: Context,
  { accountId }: StaffCaller,
  everyHours: number | null,
): Promise<Directory> {
  return editDirectory(ctx, accountId, async (sql) => {
    const row = await requireDirectory(sql, accountId);
    if (everyHours && !row.verifiedAt)
      throw conflict('not_verified', 'Test the connection before turning on the sync');
    await repository.updateDirectory(sql, row, { everyHours, nextSyncAt: nextSyncAt(ctx, everyHours) });
  });
}

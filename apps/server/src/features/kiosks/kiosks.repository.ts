import type { Kiosk } from '@visitor-sign/core/kiosks';
import { toIso } from '@visitor-sign/core/time';
import { type Insertable, sql as raw } from 'kysely';
import type { Sql } from '../../db/tables.ts';

export interface KioskRow {
  id: string;
  accountId: string;
  entryPointId: string;
  buildingId: string;
  label: string;
  /** JSON. */
  unattended: string;
  codeHash: string | null;
  codeExpiresAt: number | null;
  codeMadeBy: string | null;
  pairedAt: number | null;
  lastSeenAt: number | null;
  clockSkewMs: number | null;
  /** The number and door time of the latest fact. No later one can have happened before it. */
  lastSeq: number;
  lastFactAt: number | null;
  /** The tablet's last report, as JSON. */
  device: string;
  /** When admins were last told that it had gone quiet. */
  quietToldAt: number | null;
  createdAt: number;
  revokedAt: number | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    kiosks: KioskRow;
  }
}

export function toKiosk(row: KioskRow): Kiosk {
  const { id, accountId, entryPointId, buildingId, label, clockSkewMs } = row;
  return {
    id,
    accountId,
    entryPointId,
    buildingId,
    label,
    unattended: JSON.parse(row.unattended),
    pairedAt: row.pairedAt === null ? null : toIso(row.pairedAt),
    lastSeenAt: row.lastSeenAt === null ? null : toIso(row.lastSeenAt),
    clockSkewMs,
    device: JSON.parse(row.device),
    createdAt: toIso(row.createdAt),
  };
}

const kiosks = (sql: Sql) => sql.selectFrom('kiosks').selectAll().where('revokedAt', 'is', null);

export function listKiosks(sql: Sql, accountId: string): Promise<KioskRow[]> {
  return kiosks(sql).where('accountId', '=', accountId).orderBy('id').execute();
}

export function findKiosk(sql: Sql, accountId: string, id: string): Promise<KioskRow | undefined> {
  return kiosks(sql).where('id', '=', id).where('accountId', '=', accountId).executeTakeFirst();
}

/** Revoked ones too. */
export function findKioskEver(sql: Sql, accountId: string, id: string): Promise<KioskRow | undefined> {
  return sql
    .selectFrom('kiosks')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}

const untold = raw<boolean>`coalesce("quietToldAt", 0) <= "lastSeenAt"`;

export function listUntoldQuiet(sql: Sql, since: number): Promise<KioskRow[]> {
  return kiosks(sql).where('lastSeenAt', '<=', since).where(untold).execute();
}

/** False if the kiosk has been heard from, or another server has told of it, meanwhile. */
export async function markQuietTold(sql: Sql, id: string, lastSeenAt: number, now: number): Promise<boolean> {
  const { numUpdatedRows } = await sql
    .updateTable('kiosks')
    .set({ quietToldAt: now })
    .where('id', '=', id)
    .where('lastSeenAt', '=', lastSeenAt)
    .where(untold)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export function findKioskByCode(sql: Sql, codeHash: string, now: number): Promise<KioskRow | undefined> {
  return kiosks(sql).where('codeHash', '=', codeHash).where('codeExpiresAt', '>', now).executeTakeFirst();
}

export async function insertKiosk(sql: Sql, row: Insertable<KioskRow>): Promise<void> {
  await sql.insertInto('kiosks').values(row).execute();
}

export function updateKiosk(sql: Sql, id: string, changes: Partial<KioskRow>): Promise<KioskRow> {
  return sql.updateTable('kiosks').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

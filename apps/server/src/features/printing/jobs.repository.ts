import type { PrintJob } from '@visitor-sign/core/printing';
import { toIso } from '@visitor-sign/core/time';
import type { Sql } from '../../db/tables.ts';

export interface JobRow extends Omit<PrintJob, 'updatedAt'> {
  accountId: string;
  buildingId: string;
  /** JSON. Null where the printing was not the server's to do. */
  printer: string | null;
  updatedAt: number;
}

declare module '../../db/tables.ts' {
  interface Tables {
    print_jobs: JobRow;
  }
}

export type JobStatus = JobRow['status'];
export const UNDER_WAY: JobStatus[] = ['sending', 'offered'];
const MAX_LISTED = 1000;

export function toJob({
  id,
  kind,
  visitId,
  entryPointId,
  status,
  fault,
  kioskId,
  updatedAt,
}: JobRow): PrintJob {
  return { id, kind, visitId, entryPointId, status, fault, kioskId, updatedAt: toIso(updatedAt) };
}

const jobs = (sql: Sql, accountId: string) =>
  sql.selectFrom('print_jobs').selectAll().where('accountId', '=', accountId);

export const findJob = (sql: Sql, accountId: string, id: string) =>
  jobs(sql, accountId).where('id', '=', id).executeTakeFirst();

export const listJobsOfVisit = (sql: Sql, accountId: string, visitId: string) =>
  jobs(sql, accountId).where('visitId', '=', visitId).orderBy('kind').execute();

/** What has not come out for those who are on site, and for those who have left since then. Newest first. */
export function listUnprinted(sql: Sql, accountId: string, buildingIds: string[], leftSince: number) {
  const onSite = sql
    .selectFrom('visits')
    .select('id')
    .where('accountId', '=', accountId)
    .where('outAt', 'is', null);
  return jobs(sql, accountId)
    .where('status', 'in', ['failed', 'manual'])
    .where((eb) =>
      eb.or([eb('visitId', 'in', onSite), eb('kind', '=', 'signOutSlip').and('updatedAt', '>', leftSince)]),
    )
    .$if(buildingIds.length > 0, (query) => query.where('buildingId', 'in', buildingIds))
    .orderBy('updatedAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
}

/** Undefined if the visit has had such a label, which is what makes each print once. */
export function insertJob(sql: Sql, row: JobRow) {
  return sql
    .insertInto('print_jobs')
    .values(row)
    .onConflict((conflict) => conflict.columns(['accountId', 'visitId', 'kind']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Takes the place of an earlier such label. Undefined if that one is still under way. */
export function replaceJob(sql: Sql, row: JobRow) {
  return sql
    .insertInto('print_jobs')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['accountId', 'visitId', 'kind'])
        .doUpdateSet(row)
        .where('print_jobs.status', 'not in', UNDER_WAY),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Undefined if the job has another status by now. */
export function moveJob(sql: Sql, id: string, from: JobStatus[], change: Partial<JobRow>) {
  return sql
    .updateTable('print_jobs')
    .set(change)
    .where('id', '=', id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirst();
}

export const listAbandoned = (sql: Sql, before: number) =>
  sql
    .selectFrom('print_jobs')
    .selectAll()
    .where('status', 'in', UNDER_WAY)
    .where('updatedAt', '<', before)
    .execute();

export async function deleteJobsBefore(sql: Sql, before: number): Promise<void> {
  await sql.deleteFrom('print_jobs').where('updatedAt', '<', before).execute();
}

export async function deleteJobsOfVisit(sql: Sql, accountId: string, visitId: string): Promise<void> {
  await sql
    .deleteFrom('print_jobs')
    .where('accountId', '=', accountId)
    .where('visitId', '=', visitId)
    .execute();
}

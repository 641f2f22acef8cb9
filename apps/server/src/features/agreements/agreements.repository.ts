import type { Agreement } from '@visitor-sign/core/agreements';
import type { PageQuery } from '@visitor-sign/core/common';
import { fetchPage } from '../../db/paging.ts';
import type { Sql } from '../../db/tables.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    agreement_versions: { agreementId: string; version: number; data: string };
  }
}

/** A version is written once and never changed. */
export async function keepVersion(sql: Sql, agreement: Agreement): Promise<void> {
  await sql
    .insertInto('agreement_versions')
    .values({ agreementId: agreement.id, version: agreement.version, data: JSON.stringify(agreement) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findVersion(sql: Sql, id: string, version: number): Promise<Agreement | undefined> {
  const versions = sql.selectFrom('agreement_versions').select('data').where('agreementId', '=', id);
  const row = await versions.where('version', '=', version).executeTakeFirst();
  return row && JSON.parse(row.data);
}

export function pageVersions(sql: Sql, agreementId: string, page: PageQuery) {
  const versions = sql.selectFrom('agreement_versions').selectAll().where('agreementId', '=', agreementId);
  return fetchPage(
    versions,
    { by: { version: 'number' }, direction: 'desc' },
    page,
    (row): Agreement => JSON.parse(row.data),
  );
}

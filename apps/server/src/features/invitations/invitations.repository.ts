import type { Page } from '@visitor-sign/core/common';
import type { InvitationQuery } from '@visitor-sign/core/invitations';
import { DAY } from '@visitor-sign/core/time';
import { fetchPage } from '../../db/paging.ts';
import type { Sql } from '../../db/tables.ts';
import type { Attachments, StoredInvitation } from './invitations.model.ts';

type Row = Omit<StoredInvitation, 'registration'> & { registration: string | null };

declare module '../../db/tables.ts' {
  interface Tables {
    invitations: Row & { attachments: string | null };
  }
}

const COLUMNS = [
  'id',
  'accountId',
  'buildingId',
  'visitorTypeId',
  'hostUserId',
  'createdBy',
  'personEmail',
  'personName',
  'company',
  'validFrom',
  'validTo',
  'time',
  'note',
  'language',
  'sequence',
  'flagged',
  'registration',
  'cancelledAt',
  'createdAt',
] as const satisfies (keyof Row)[];

const fromRow = (row: Row): StoredInvitation => ({
  ...row,
  registration: JSON.parse(row.registration ?? 'null'),
});
const toRow = ({ registration, ...rest }: StoredInvitation): Row => ({
  ...rest,
  registration: registration && JSON.stringify(registration),
});

const all = (sql: Sql) => sql.selectFrom('invitations').select(COLUMNS);
const ofAccount = (sql: Sql, accountId: string) => all(sql).where('accountId', '=', accountId);

/** Of any account, since a link names none. */
export async function findInvitation(sql: Sql, id: string): Promise<StoredInvitation | undefined> {
  const row = await all(sql).where('id', '=', id).executeTakeFirst();
  return row && fromRow(row);
}

export async function findAttachments(sql: Sql, id: string): Promise<Attachments> {
  const row = await sql
    .selectFrom('invitations')
    .select('attachments')
    .where('id', '=', id)
    .executeTakeFirst();
  return JSON.parse(row?.attachments ?? '{}');
}

export async function listByEmail(sql: Sql, accountId: string, emails: string[], endingFrom: string) {
  const query = ofAccount(sql, accountId)
    .where('personEmail', 'in', emails)
    .where('validTo', '>=', endingFrom);
  return (await query.execute()).map(fromRow);
}

export async function listBetween(sql: Sql, accountId: string, from: string, to: string, limit: number) {
  const query = ofAccount(sql, accountId).where('validTo', '>=', from).where('validFrom', '<=', to);
  return (await query.orderBy('validFrom', 'desc').orderBy('id').limit(limit).execute()).map(fromRow);
}

export async function countCreatedSince(sql: Sql, createdBy: string, since: number): Promise<number> {
  const { count } = await sql
    .selectFrom('invitations')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('createdBy', '=', createdBy)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** `places` are the buildings to list, each with its own today. */
export async function pageInvitations(
  sql: Sql,
  accountId: string,
  places: { id: string; today: string }[],
  { when, hostUserId, flagged, ...page }: InvitationQuery,
): Promise<Page<StoredInvitation>> {
  let query = ofAccount(sql, accountId).where((eb) =>
    eb.or(
      places.map(({ id, today }) => {
        const current = [eb('validTo', '>=', today), eb('cancelledAt', 'is', null)];
        const days = {
          today: [...current, eb('validFrom', '<=', today)],
          upcoming: current,
          past: [eb.not(eb.and(current))],
        };
        return eb.and([eb('buildingId', '=', id), ...(when ? days[when] : [])]);
      }),
    ),
  );
  if (hostUserId) query = query.where('hostUserId', '=', hostUserId);
  if (flagged) query = query.where('flagged', '=', 1);
  const direction = when === 'today' || when === 'upcoming' ? 'asc' : 'desc';
  return fetchPage(query, { by: { validFrom: 'string', id: 'string' }, direction }, page, fromRow);
}

/** The visits that may be these invitations' arrivals, oldest first. */
export function listArrivals(sql: Sql, accountId: string, emails: string[], from: string, to: string) {
  return sql
    .selectFrom('visits')
    .select(['email', 'buildingId', 'hostUserId', 'day', 'status', 'held', 'inAt'])
    .where('accountId', '=', accountId)
    .where('inAt', '>=', Date.parse(from) - DAY)
    .where('inAt', '<', Date.parse(to) + 2 * DAY)
    .where('email', 'in', emails)
    .orderBy('inAt')
    .execute();
}

export async function insertInvitations(sql: Sql, invitations: StoredInvitation[]): Promise<void> {
  if (invitations.length > 0) await sql.insertInto('invitations').values(invitations.map(toRow)).execute();
}

export async function updateInvitation(sql: Sql, invitation: StoredInvitation, attachments?: Attachments) {
  const { id, ...row } = toRow(invitation);
  const stored = row.registration ? attachments && JSON.stringify(attachments) : null;
  await sql
    .updateTable('invitations')
    .set({ ...row, attachments: stored })
    .where('id', '=', id)
    .execute();
}

export async function eraseRegistrations(sql: Sql, endedBefore: string): Promise<void> {
  await sql
    .updateTable('invitations')
    .set({ registration: null, attachments: null })
    .where('registration', 'is not', null)
    .where('validTo', '<', endedBefore)
    .execute();
}

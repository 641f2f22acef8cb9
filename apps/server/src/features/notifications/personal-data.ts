import { DAY, HOUR, toIso } from '@visitor-sign/core/time';
import { movedTo, SMS_FOLDERS } from '../../adapters/sms-outbox.ts';
import type { Sql } from '../../db/tables.ts';
import { type Erasure, type PersonalData, type Subject, visitIdsOf } from '../people/index.ts';
import type { NotificationRow } from './notifications.repository.ts';
import { deleteMessages, listOfVisits, listSummaries } from './personal-data.repository.ts';

export async function eraseMessages({ ctx, tx, discard }: Erasure, rows: NotificationRow[]): Promise<void> {
  await deleteMessages(
    tx.sql,
    rows.map(({ id }) => id),
  );
  for (const { channel, outboxFile: file } of rows) {
    if (!file) continue;
    const copies = channel === 'sms' ? [movedTo('sent', file), movedTo('error', file)] : [];
    for (const one of [file, ...copies]) discard(ctx.messenger.outbox.path(one));
  }
}

/** A staff member's address is theirs, and no part of a visitor's data. */
export const describeMessage = ({
  kind,
  channel,
  recipient,
  userId,
  status,
  createdAt,
}: NotificationRow) => ({
  ...{ kind, channel, status },
  to: userId === null && ['email', 'sms'].includes(channel) ? recipient : 'staff',
  at: toIso(createdAt),
});

/** The summaries of a rush that list one of these visits. Each is begun shortly before the alerts that it holds. */
async function summariesOf(sql: Sql, subject: Subject): Promise<NotificationRow[]> {
  const spans: [number, number][] = [];
  for (const { createdAt, outAt } of subject.visits.toSorted((a, b) => a.createdAt - b.createdAt)) {
    const [last, to] = [spans.at(-1), Math.max(createdAt, outAt ?? 0) + DAY];
    if (last && createdAt - HOUR <= last[1]) last[1] = Math.max(last[1], to);
    else spans.push([createdAt - HOUR, to]);
  }
  const rows: NotificationRow[] = [];
  for (const span of spans) rows.push(...(await listSummaries(sql, subject.accountId, ...span)));
  const ids = visitIdsOf(subject);
  // One that has yet to be written will leave the name out, and the others in it still need it.
  return rows.filter(
    ({ status, payload }) => status !== 'queued' && ids.some((id) => payload.includes(`"${id}"`)),
  );
}

export const personalData: PersonalData = {
  async gather({ ctx }, subject) {
    return { messages: (await listOfVisits(ctx.db.read, visitIdsOf(subject))).map(describeMessage) };
  },

  async erase(erasure, subject) {
    const { ctx, tx, discard } = erasure;
    const rows = await listOfVisits(tx.sql, visitIdsOf(subject));
    await eraseMessages(erasure, [...rows, ...(await summariesOf(tx.sql, subject))]);
    // Gammu names its copies by the number. A text in the inbox is removed as soon as it has been read.
    for (const phone of subject.phones.filter((one) => /^\+\d+$/.test(one) && !subject.shared.includes(one)))
      for (const pattern of [
        `${SMS_FOLDERS.sent}/*_${phone}_*`,
        `${SMS_FOLDERS.error}/*_${phone}_*`,
        `${SMS_FOLDERS.inbox}/*_${phone}_*.bin`,
      ])
        discard(ctx.messenger.outbox.path(pattern));
  },
};

import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { bit, newId } from '../../db/tables.ts';
import type { Addressee } from './addressees.model.ts';
import { announceChange } from './announce.service.ts';
import { RECALL_JOB } from './attempts.service.ts';
import { noteQueued, type Wake } from './delivery.service.ts';
import type { NotificationRow } from './notifications.repository.ts';
import { PRIORITY } from './priority.model.ts';
import { insertNotifications } from './queue.repository.ts';
import { amendTopic, listUnsent, withdrawTopic } from './topics.repository.ts';

export interface Outgoing {
  accountId: string;
  /** Picks the composer that writes it. */
  kind: string;
  visitId?: string;
  /** Lets staff who are limited to this building see a message that is about no visit. */
  buildingId?: string;
  payload?: object;
  topic?: string;
  priority?: number;
  dueAt?: number;
  /** Tried until it is sent, refused for good or withdrawn. */
  persistent?: boolean;
  /** Leaves out whoever still has an unsent message of the topic on that channel. */
  onePending?: boolean;
}

export function wakeLanes(ctx: Context, tx: Transaction, queued: Wake[]): void {
  tx.afterCommit(() => {
    for (const wake of queued) noteQueued(ctx, wake);
  });
}

const personOnChannel = (one: { channel: string; recipient: string; personKey?: string | null }) =>
  `${one.channel} ${one.personKey ?? one.recipient}`;

async function withoutPending(tx: Transaction, topic: string, addressees: Addressee[]): Promise<Addressee[]> {
  const pending = new Set((await listUnsent(tx.sql, topic)).map(personOnChannel));
  return addressees.filter((one) => !pending.has(personOnChannel(one)) && pending.add(personOnChannel(one)));
}

function toRow(outgoing: Outgoing, addressee: Addressee, now: number): NotificationRow {
  return {
    id: newId(),
    accountId: outgoing.accountId,
    visitId: addressee.visitId ?? outgoing.visitId ?? null,
    buildingId: outgoing.buildingId ?? null,
    userId: addressee.userId,
    kind: outgoing.kind,
    channel: addressee.channel,
    recipient: addressee.recipient,
    lane: addressee.lane ?? outgoing.accountId,
    payload: JSON.stringify(addressee.payload ?? outgoing.payload ?? {}),
    topic: outgoing.topic ?? null,
    personKey: addressee.personKey ?? null,
    persistent: bit(outgoing.persistent ?? false),
    priority: outgoing.priority ?? PRIORITY.usual,
    status: 'queued',
    attempts: 0,
    dueAt: outgoing.dueAt ?? now,
    leasedUntil: 0,
    outboxFile: null,
    error: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Queues messages inside the write that causes them, so that the two commit together. */
export async function queueMessages(
  ctx: Context,
  tx: Transaction,
  outgoing: Outgoing,
  addressees: Addressee[],
): Promise<void> {
  if (addressees.length === 0) return;
  const { topic, onePending } = outgoing;
  const now = ctx.now();
  const due = topic && onePending ? await withoutPending(tx, topic, addressees) : addressees;
  const rows = due.map((addressee) => toRow(outgoing, addressee, now));
  await insertNotifications(tx.sql, rows);
  if ((outgoing.dueAt ?? now) <= now) wakeLanes(ctx, tx, rows);
}

/** Moves a topic's unsent messages to another time, and gives the users whom they are for. */
export async function rescheduleMessages(ctx: Context, tx: Transaction, topic: string, dueAt: number) {
  const moved = await amendTopic(tx.sql, topic, { dueAt });
  wakeLanes(ctx, tx, moved);
  return moved.map(({ userId }) => userId);
}

const KEYS_AT_ONCE = 500;

/** Takes back a topic's unsent messages, or only these people's, with any files that lie in the outbox. */
export async function withdrawMessages(
  ctx: Context,
  tx: Transaction,
  topic: string,
  personKeys?: readonly string[],
): Promise<void> {
  for (let start = 0; start < (personKeys?.length ?? 1); start += KEYS_AT_ONCE) {
    const [first] = await withdrawTopic(
      tx.sql,
      topic,
      ctx.now(),
      personKeys?.slice(start, start + KEYS_AT_ONCE),
    );
    if (first)
      tx.afterCommit(() => {
        ctx.jobs.wake(RECALL_JOB);
        announceChange(ctx, first.accountId);
      });
  }
}

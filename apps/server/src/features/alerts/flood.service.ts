import { FLOOD_LIMITS, type FloodState, meterAlert } from '@visitor-sign/core/alerts';
import { LRUCache } from 'lru-cache';
import { topic } from '../../cluster/topic.ts';
import { perServer } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import {
  type Addressee,
  amendTopic,
  listTopic,
  type Outgoing,
  queueMessages,
} from '../notifications/index.ts';
import type { StoredVisit, VisitWrite } from '../visits/index.ts';
import type { AlertKind, Digest } from './alerts.model.ts';

const MAX_LISTED = 100;

export type Alert = Pick<Outgoing, 'topic' | 'dueAt' | 'priority' | 'payload'> & { kind: AlertKind };

interface Meter {
  state: FloodState;
  /** `digest` is left out where another process may add to it. */
  summary?: { topic: string; dueAt: number; digest?: Digest };
}

/** Only the counting is in memory. A summary is a queued message, and outlives a restart. */
const metersOf = perServer(() => new LRUCache<string, Meter>({ max: 50_000 }));

export const meterTopic = topic<[key: string, meter: Meter]>('flood', (ctx, [key, meter]) =>
  metersOf(ctx).set(key, meter),
);

async function storedDigest({ tx }: VisitWrite, topic: string): Promise<Digest | undefined> {
  const [row] = await listTopic(tx.sql, topic);
  return row && JSON.parse(row.payload);
}

async function addToSummary(
  write: VisitWrite,
  meter: Meter,
  visit: StoredVisit,
  alert: Alert,
  to: Addressee[],
) {
  const { ctx, tx } = write;
  const entry = { kind: alert.kind, visitId: visit.id };
  const dueAt = meter.state.summaryAt;
  const open = meter.summary?.dueAt === dueAt ? meter.summary : undefined;
  const soFar = open && (open.digest ?? (await storedDigest(write, open.topic)));
  if (open && soFar?.entries) {
    soFar.count += 1;
    if (soFar.entries.length < MAX_LISTED) soFar.entries.push(entry);
    if ((await amendTopic(tx.sql, open.topic, { payload: JSON.stringify(soFar) })).length > 0) return;
  }
  const [topic, digest] = [`digest:${newId()}`, { count: 1, entries: [entry] }];
  meter.summary = { topic, dueAt, digest: ctx.db.peers ? undefined : digest };
  const { accountId, buildingId } = visit;
  const { priority } = alert;
  await queueMessages(
    ctx,
    tx,
    { accountId, buildingId, kind: 'digest', topic, dueAt, priority, payload: digest },
    to,
  );
}

/**
 * Queues an alert about a visit. One that a kiosk or a phone caused is `metered`: past a recipient's limit it
 * joins a summary. Gives the addressees who get it by itself.
 */
export async function queueAlert(
  write: VisitWrite,
  visit: StoredVisit,
  alert: Alert,
  addressees: Addressee[],
  metered: boolean,
): Promise<Addressee[]> {
  const { ctx, tx } = write;
  const alone = metered ? [] : addressees;
  // Urgent alerts are counted apart, so that a rush of ordinary ones never delays them.
  const keyOf = ({ userId, channel, lane }: Addressee) =>
    `${alert.priority} ${userId ?? `${channel} ${lane}`}`;
  for (const [key, to] of Map.groupBy(metered ? addressees : [], keyOf)) {
    const before = metersOf(ctx).get(key);
    const verdict = meterAlert(before?.state, FLOOD_LIMITS[to[0]?.userId ? 'person' : 'chat'], ctx.now());
    const meter = { ...before, state: verdict.state };
    metersOf(ctx).set(key, meter);
    if (verdict.alone) alone.push(...to);
    else await addToSummary(write, meter, visit, alert, to);
    meterTopic.tell(ctx, [key, meter]);
  }
  await queueMessages(ctx, tx, { accountId: visit.accountId, visitId: visit.id, ...alert }, alone);
  return alone;
}

import { FLOOD_LIMITS, type FloodState, meterAlert } from '@visitor-sign/core/alerts';
import { LRUCache } from 'lru-cache';
import { topic } from '../../cluster/topic.ts';
import { type Context, perServer } from '../../context.ts';
import type { Gathering, Transaction } from '../../db/database.ts';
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
  summary?: { topic: string; dueAt: number };
}

/** Only the counting is in memory. A summary is a queued message, and outlives a restart. */
const metersOf = perServer(() => new LRUCache<string, Meter>({ max: 50_000 }));

export const meterTopic = topic<[key: string, meter: Meter]>('flood', (ctx, [key, meter]) =>
  metersOf(ctx).set(key, meter),
);

function setMeter(ctx: Context, key: string, meter: Meter): void {
  metersOf(ctx).set(key, meter);
  meterTopic.tell(ctx, [key, meter]);
}

/** An alert that is past its recipient's limit. */
interface Overflow {
  ctx: Context;
  key: string;
  meter: Meter;
  visit: StoredVisit;
  alert: Alert;
  to: Addressee[];
}

const extended = (digest: Digest, more: Overflow[]): Digest => ({
  count: digest.count + more.length,
  entries: [
    ...digest.entries,
    ...more.map(({ alert, visit }) => ({ kind: alert.kind, visitId: visit.id })),
  ].slice(0, MAX_LISTED),
});

/** False if it has been sent or emptied meanwhile. */
async function addToSummary({ sql }: Transaction, topic: string, more: Overflow[]): Promise<boolean> {
  const [row] = await listTopic(sql, topic);
  const soFar: Digest | undefined = row && JSON.parse(row.payload);
  if (!soFar?.entries) return false;
  return (await amendTopic(sql, topic, { payload: JSON.stringify(extended(soFar, more)) })).length > 0;
}

/** Once for a commit, since a kiosk's backlog would otherwise rewrite one summary for each of its visitors. */
const summarise: Gathering<Overflow> = async (tx, overflows) => {
  const bySummary = Map.groupBy(overflows, ({ key, meter }) => `${key} ${meter.state.summaryAt}`);
  for (const group of bySummary.values()) {
    const { ctx, key, meter, visit, alert, to } = group[0] as Overflow;
    const dueAt = meter.state.summaryAt;
    if (meter.summary?.dueAt === dueAt && (await addToSummary(tx, meter.summary.topic, group))) continue;
    const summary = { topic: `digest:${newId()}`, dueAt };
    const { accountId, buildingId } = visit;
    const payload = extended({ count: 0, entries: [] }, group);
    const outgoing = { accountId, buildingId, kind: 'digest', ...summary, priority: alert.priority, payload };
    await queueMessages(ctx, tx, outgoing, to);
    setMeter(ctx, key, { ...meter, ...metersOf(ctx).get(key), summary });
  }
};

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
    setMeter(ctx, key, meter);
    if (verdict.alone) alone.push(...to);
    else tx.gather(summarise, { ctx, key, meter, visit, alert, to });
  }
  await queueMessages(ctx, tx, { accountId: visit.accountId, visitId: visit.id, ...alert }, alone);
  return alone;
}

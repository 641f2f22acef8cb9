import {
  type DoorTime,
  doorTime,
  type FactOrigin,
  factStamp,
  factTimes,
  type SyncRequest,
} from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';
import type { Sql } from '../../db/tables.ts';
import type { Configuration } from '../configuration/index.ts';
import { listByIds } from '../visits/index.ts';
import type { KioskRow } from './kiosks.repository.ts';

export interface TimedFact {
  sent: SyncRequest['facts'][number];
  origin?: FactOrigin;
  time: DoorTime;
  /** Whether the kiosk has sent it, or a later one, before. */
  isRepeat: boolean;
}

type Latest = Pick<KioskRow, 'lastSeq' | 'lastFactAt'>;

/**
 * If the server failed between storing a sign-in and noting it as the kiosk's latest fact, that sign-in is in the
 * request again, and what follows it must follow the time that it was given then.
 */
export async function latestUnnoted(
  sql: Sql,
  { accountId, lastSeq, lastFactAt }: Latest & { accountId: string },
  { facts }: SyncRequest,
): Promise<Latest | undefined> {
  const stamps = facts.flatMap((one) => factStamp.safeParse(one).data ?? []);
  const fresh = stamps.filter(({ kind, seq }) => kind === 'signIn' && seq > lastSeq);
  const visits = await listByIds(
    sql,
    fresh.map(({ id }) => id),
  );
  const stored = new Map(
    visits.filter((visit) => visit.accountId === accountId).map(({ id, inAt }) => [id, inAt]),
  );
  const last = fresh.findLast(({ id }) => stored.has(id));
  return last && { lastSeq: last.seq, lastFactAt: Math.max(lastFactAt ?? 0, ...stored.values()) };
}

/** New facts follow the kiosk's latest one in time. A repeat is timed alone, since it may have been set aside. */
export function timeFacts(
  { account }: Configuration,
  { facts: sent, sentAt, uptime }: SyncRequest,
  now: number,
  { lastSeq, lastFactAt }: Latest,
): { facts: TimedFact[]; latest?: Latest } {
  // A tablet that was paired again may still hold facts from before, so its pairing bounds nothing.
  const receipt = { now, skew: now - sentAt, uptime, notBefore: account.createdAt - MINUTE };
  const stamps = sent.map((one) => factStamp.safeParse(one).data);
  const fresh = stamps.filter((stamp) => stamp !== undefined).filter(({ seq }) => seq > lastSeq);
  const times = factTimes(fresh, lastFactAt === null ? receipt : { ...receipt, notBefore: lastFactAt + 1 });

  const facts = sent.map((one, index) => {
    const stamp = stamps[index];
    const time = stamp && (times[fresh.indexOf(stamp)] ?? factTimes([stamp], receipt)[0]);
    const isRepeat = stamp !== undefined && stamp.seq <= lastSeq;
    return { sent: one, origin: stamp?.origin, time: time ?? doorTime(sentAt, receipt), isRepeat };
  });
  const [stamp, time] = [fresh.at(-1), times.at(-1)];
  return { facts, latest: stamp && time && { lastSeq: stamp.seq, lastFactAt: time.at } };
}

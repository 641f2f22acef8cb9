import {
  type DoorTime,
  doorTime,
  type FactOrigin,
  factStamp,
  factTimes,
  type SyncRequest,
} from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';
import type { Configuration } from '../configuration/index.ts';
import type { KioskRow } from './kiosks.repository.ts';

export interface TimedFact {
  sent: SyncRequest['facts'][number];
  origin?: FactOrigin;
  time: DoorTime;
  /** Whether the kiosk has sent it, or a later one, before. */
  isRepeat: boolean;
}

type Latest = Pick<KioskRow, 'lastSeq' | 'lastFactAt'>;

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

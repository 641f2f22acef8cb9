import type { ListedPerson, Mark, Ongoing, RollCallRow } from '@visitor-sign/core/emergency';
import { foldName } from '@visitor-sign/core/names';
import { toIso } from '@visitor-sign/core/time';
import { type Clock, formatTime } from '@/features/console';
import { t } from './strings';

export const timeOf = (at: number, clock: Clock) => formatTime(toIso(at), clock);

export const nameOf = ({ name }: ListedPerson) => name || t('unnamed');

export const titleOf = ({ drill }: Ongoing, building: string) =>
  t(drill ? 'drillAt' : 'emergencyAt', { building });

const joined = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

export function whoIs({ kind, company, hostName }: ListedPerson): string {
  return joined([
    (kind === 'employee' || kind === 'added') && t(kind),
    company,
    hostName && t('host', { name: hostName }),
  ]);
}

/** What bears on where to look for someone, and whether they know of the alarm. */
export function doubtsAbout({ held, outAt, unseenOut, reach }: ListedPerson, clock: Clock): string {
  return joined([
    held && t('held'),
    outAt !== undefined && (unseenOut ? t('mayBeInside') : t('signedOut', { time: timeOf(outAt, clock) })),
    reach && reach !== 'sent' && t(reach),
  ]);
}

export function whoMarked({ at, via, byName }: Mark, clock: Clock): string {
  const time = timeOf(at, clock);
  if (via !== 'staff') return t(via === 'sms' ? 'bySms' : 'byLink', { time });
  return byName ? t('byStaff', { time, name: byName }) : time;
}

export const replyOf = ({ at, text = '', shared }: Mark, clock: Clock) =>
  joined([t('reply', { time: timeOf(at, clock), text }), shared && t('shared')]);

const keys = new WeakMap<ListedPerson, string>();

/** Sorts by name, and is searched for names, companies and hosts. */
export function keyOf(person: ListedPerson): string {
  const key = keys.get(person) ?? foldName(`${person.name} ${person.company ?? ''} ${person.hostName ?? ''}`);
  keys.set(person, key);
  return key;
}

const urgency = ({ state, attention }: RollCallRow) => (state === 'needsHelp' ? 0 : attention ? 1 : 2);

/** Those who need help come first, then texts that nobody has read. */
export function inOrder(rows: RollCallRow[]): RollCallRow[] {
  return rows
    .map((row) => ({ row, key: `${urgency(row)}${keyOf(row.person)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ row }) => row);
}

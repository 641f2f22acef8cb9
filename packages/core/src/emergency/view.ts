import type { QueueEntry } from '../queue/index.ts';
import { mergeStarts } from './course.ts';
import { entryOf, personAdded } from './entries.ts';
import type { Alarm, EmergencyFact } from './facts.schema.ts';
import { isListed, signedOutIfDue } from './listing.ts';
import { type RollCallRow, rowsOf } from './marks.ts';
import type { BuildingList, ListedPerson, LogEntry } from './roll-call.schema.ts';

export interface Viewer {
  /** A tablet's kiosk id. It shows an unconfirmed emergency only if it took part. Null for a console. */
  kioskId: string | null;
  /** Server time minus device time. */
  skew: number;
  nameOf(userId: string | undefined): string | null;
}

export interface Ongoing extends Alarm {
  id: string;
  /** `unsent` began on this device, and the server has not said that anyone was messaged. */
  status: 'running' | 'unsent' | 'unconfirmed';
  startedAt: number;
  startedByName: string | null;
  /** The serial number of the last entry heard from the server. */
  seen: number;
  people: ListedPerson[];
  log: LogEntry[];
}

interface Draft {
  id: string;
  status: Ongoing['status'] | 'ended';
  people: ListedPerson[];
  log: LogEntry[];
  /** The place in the queue of the start that made it, if that was here. */
  startSeq?: number;
}

/** The server's people, with the tablet's own sign-ins and sign-outs. `leftAt` times the latter. */
function withDoor(
  people: readonly ListedPerson[],
  writes: readonly QueueEntry[],
  viewer: Viewer,
  leftAt = (write: QueueEntry) => write.at + viewer.skew,
): ListedPerson[] {
  const byId = new Map(people.map((person) => [person.id, person]));
  for (const write of writes) {
    const { enters, leaves, contact } = write;
    if (enters && !byId.has(enters.visitId))
      byId.set(enters.visitId, {
        id: enters.visitId,
        kind: enters.kind,
        name: enters.name ?? '',
        phone: contact?.phone,
        hostName: (contact?.hostUserId && viewer.nameOf(contact.hostUserId)) || undefined,
        held: enters.status === 'held' || undefined,
        inAt: Date.parse(enters.inAt),
        dueOutAt: enters.dueOutAt ? Date.parse(enters.dueOutAt) : undefined,
      });
    const leaver = leaves && byId.get(leaves);
    if (leaver) byId.set(leaver.id, { ...leaver, outAt: leftAt(write), unseenOut: undefined });
  }
  return [...byId.values()];
}

/** Whom an emergency would list if it began at `at`. */
export function peopleAt(
  list: BuildingList,
  writes: readonly QueueEntry[],
  viewer: Viewer,
  at: number,
  startSeq = Number.POSITIVE_INFINITY,
): ListedPerson[] {
  const running = list.open.find(({ status }) => status === 'running');
  const known = [...list.people, ...(running?.people ?? []).filter(({ kind }) => kind !== 'added')];
  // The queue's order says which side of the start a sign-out fell on, whatever the clock did.
  const leftAt = (write: QueueEntry) =>
    write.seq > startSeq ? Math.max(write.at + viewer.skew, at + 1) : Math.min(write.at + viewer.skew, at);
  return withDoor(known, writes, viewer, leftAt)
    .map((person) => signedOutIfDue(person, at))
    .filter((person) => isListed(person, at));
}

const holding = (drafts: Draft[], id: string | undefined) =>
  drafts.find(({ log }) => log.some((entry) => entry.id === id));

function apply(drafts: Draft[], fact: EmergencyFact, viewer: Viewer): void {
  if (holding(drafts, fact.id)) return;
  const at = fact.at + viewer.skew;
  const entry = entryOf(fact, {
    serial: 0,
    at,
    device: viewer.kioskId,
    byName: viewer.nameOf(fact.byUserId),
  });
  if (fact.kind === 'emergencyStart') {
    const joined =
      drafts.find(({ status }) => status === 'running' || status === 'unsent') ??
      holding(drafts, fact.confirms);
    if (!joined) drafts.push({ id: fact.id, status: 'unsent', people: [], log: [entry], startSeq: fact.seq });
    else joined.log.push(entry);
    if (joined?.status === 'unconfirmed') joined.status = 'unsent';
    return;
  }
  const draft = holding(drafts, fact.emergencyId);
  if (!draft) return;
  draft.log.push(entry);
  if (fact.kind === 'rollCallAdd') draft.people.push(personAdded(fact, at));
  if (fact.kind === 'emergencyEnd') draft.status = 'ended';
}

const PRECEDENCE = ['running', 'unsent', 'unconfirmed'] as const;

/** The building's emergency as this device knows it: the server's last word, and the device's own writes. */
export function ongoingIn(list: BuildingList, writes: readonly QueueEntry[], viewer: Viewer): Ongoing | null {
  const drafts = list.open.map((one): Draft => ({ ...one, people: [...one.people], log: [...one.log] }));
  for (const { emergency, seq } of writes)
    if (emergency?.buildingId === list.building.id) apply(drafts, { ...emergency, seq }, viewer);

  const concerns = ({ status, log }: Draft) =>
    status !== 'unconfirmed' ||
    viewer.kioskId === null ||
    log.some(({ device }) => device === viewer.kioskId);
  for (const status of PRECEDENCE) {
    const draft = drafts.find((one) => one.status === status && concerns(one));
    const starts = draft && mergeStarts(draft.log);
    if (!draft || !starts) continue;
    const { first, ...alarm } = starts;
    const listed = new Set(draft.people.map(({ id }) => id));
    const people =
      draft.startSeq === undefined
        ? withDoor(draft.people, writes, viewer).filter(
            (one) => listed.has(one.id) || isListed(one, first.at),
          )
        : [...peopleAt(list, writes, viewer, first.at, draft.startSeq), ...draft.people];
    const seen = draft.log.reduce((last, { serial }) => Math.max(last, serial), 0);
    const { id, log } = draft;
    return { id, status, ...alarm, startedAt: first.at, startedByName: first.byName, seen, people, log };
  }
  return null;
}

export const rowsIn = ({ people, log }: Ongoing): RollCallRow[] => rowsOf(people, log);

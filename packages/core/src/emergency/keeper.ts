import type { QueueEntry } from '../queue/index.ts';
import type { BuildingList, ListedPerson, RollCallChange } from './roll-call.schema.ts';

/** What a device keeps on its disk for a roll call. */
export interface HeldLists {
  lists: BuildingList[];
  /** Writes that the server has taken, and that `lists` may not show yet. */
  delivered: readonly QueueEntry[];
}

export const NO_LISTS: HeldLists = { lists: [], delivered: [] };

/** Everything of its own that a device lays over the server's lists, oldest first. */
export function ownWrites({ delivered }: HeldLists, queued: readonly QueueEntry[]): readonly QueueEntry[] {
  if (delivered.length === 0) return queued;
  const bySeq = new Map([...delivered, ...queued].map((write) => [write.seq, write]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

function upsert<T extends { id: string }>(known: T[], news: T[] = []): T[] {
  return news.length === 0 ? known : [...new Map([...known, ...news].map((one) => [one.id, one])).values()];
}

const mayBeInside = ({ outAt, unseenOut }: ListedPerson) => outAt === undefined || unseenOut;

function withChange(list: BuildingList, change: RollCallChange): BuildingList {
  if (list.building.id !== change.buildingId) return list;
  const { emergencyId, people, log, silentKiosks = list.silentKiosks } = change;
  if (!emergencyId) return { ...list, silentKiosks, people: upsert(list.people, people).filter(mayBeInside) };
  const open = list.open.map((one) =>
    one.id === emergencyId ? { ...one, people: upsert(one.people, people), log: upsert(one.log, log) } : one,
  );
  return { ...list, silentKiosks, open };
}

type Gathered = RollCallChange & Required<Pick<RollCallChange, 'people' | 'log'>>;

/** One change for each list, since each costs a copy of it. */
function gathered(changes: RollCallChange[]): RollCallChange[] {
  const byList = new Map<string, Gathered>();
  for (const { people = [], log = [], ...rest } of changes) {
    const key = rest.emergencyId ?? rest.buildingId;
    const sum: Gathered = { people: [], log: [], ...byList.get(key), ...rest };
    for (const person of people) sum.people.push(person);
    sum.log.push(...log);
    byList.set(key, sum);
  }
  return [...byList.values()];
}

export interface KeeperPorts {
  get(): HeldLists;
  /** Shows the change at once. With `durable` it resolves once the change is on disk. */
  set(held: HeldLists, durable: boolean): Promise<void>;
  fetch(): Promise<BuildingList[]>;
  /** Asks for `load` to be called: one call at a time, until one works. */
  refresh(): void;
}

/** Whether the socket has already told of these writes, as it mostly has by the time that their answer comes. */
function shows(lists: readonly BuildingList[], writes: readonly QueueEntry[]): boolean {
  const open = lists.flatMap((list) => list.open);
  const everyone = [...lists, ...open].flatMap(({ people }) => people);
  const idsOf = (all: { id: string }[]) => new Set(all.map(({ id }) => id));
  const [listed, inside] = [idsOf(everyone), idsOf(everyone.filter(mayBeInside))];
  const logged = idsOf(open.flatMap(({ log }) => log));
  return writes.every(({ id, kind, enters, leaves }) => {
    if (kind === 'emergencyStart' || kind === 'emergencyEnd') return false;
    if (enters) return listed.has(id);
    return leaves ? !inside.has(leaves) : logged.has(id);
  });
}

/** Keeps a device's lists in step with the server, so that nobody drops off them between two sources. */
export function createKeeper(ports: KeeperPorts) {
  let meanwhile: RollCallChange[] | undefined;
  const changed = (lists: BuildingList[], changes: RollCallChange[]) =>
    lists.map((list) => gathered(changes).reduce(withChange, list));

  return {
    async load(): Promise<void> {
      const shown = new Set(ports.get().delivered.map(({ seq }) => seq));
      const heard: RollCallChange[] = [];
      meanwhile = heard;
      const lists = await ports.fetch().finally(() => {
        meanwhile = undefined;
      });
      const delivered = ports.get().delivered.filter(({ seq }) => !shown.has(seq));
      await ports.set({ lists: changed(lists, heard), delivered }, true);
    },

    hear(...changes: RollCallChange[]): void {
      const news = changes.filter(({ reload }) => !reload);
      meanwhile?.push(...news);
      const held = ports.get();
      if (news.length > 0) void ports.set({ ...held, lists: changed(held.lists, news) }, false);
      if (news.length < changes.length) ports.refresh();
    },

    /** For the sender to call before these writes leave the queue. */
    async keep(sent: readonly QueueEntry[]): Promise<void> {
      const relevant = sent.filter(({ emergency, enters, leaves }) => emergency ?? enters ?? leaves);
      if (relevant.length === 0) return;
      const held = ports.get();
      if (held.delivered.length === 0 && shows(held.lists, relevant)) return ports.set(held, true);
      await ports.set({ ...held, delivered: ownWrites(held, relevant) }, true);
      // Until a load drops it, a delivered sign-in would keep listing someone who has left by another door.
      ports.refresh();
    },
  };
}

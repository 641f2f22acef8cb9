import type { Presence } from '../kiosks/index.ts';
import { withChanges, withSnapshot } from './known.ts';

export interface FollowerPorts {
  get(): readonly Presence[];
  /** Shows the list at once. With `durable` it resolves once the list is on disk. */
  set(known: Presence[], durable: boolean): Promise<void>;
  fetch(): Promise<Presence[]>;
  /** Asks for `load` to be called: one call at a time, until one works. */
  refresh(): void;
}

const stateOf = (one?: Presence) => one && [one.status, one.aliasOf, one.dueOutAt, one.autoOutAt].join();

/** Keeps a tablet's list in step with three sources that overtake each other: snapshots, events and answers. */
export function createFollower(ports: FollowerPorts) {
  let meanwhile: Presence[] | undefined;
  let inDoubt = false;

  function change(changes: readonly Presence[], durable: boolean): Promise<void> {
    meanwhile?.push(...changes);
    return ports.set(withChanges(ports.get(), changes), durable);
  }

  return {
    /** For the socket's events, which come in the order in which they happened. */
    hear: (changes: readonly Presence[]) => change(changes, false),

    /** For the answer to a sync. Where it differs from the list, either of them may be the older. */
    keep(answer: readonly Presence[]): Promise<void> {
      const known = new Map(ports.get().map((one) => [one.visitId, one]));
      const latest = new Map(answer.map((one) => [one.visitId, one]));
      const news = [...latest.values()].filter((one) => stateOf(one) !== stateOf(known.get(one.visitId)));
      inDoubt ||= news.length > 0;
      return change(news, true);
    },

    /** For when the queue has emptied, so that a backlog costs one snapshot and not one for each batch. */
    settle(): void {
      if (inDoubt) ports.refresh();
      inDoubt = false;
    },

    async load(): Promise<void> {
      const heard: Presence[] = [];
      meanwhile = heard;
      const snapshot = await ports.fetch().finally(() => {
        meanwhile = undefined;
      });
      await ports.set(withSnapshot(ports.get(), snapshot, heard), true);
    },
  };
}

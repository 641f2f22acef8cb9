import { createKeeper, NO_LISTS, ongoingIn, ownWrites, peopleAt } from '@visitor-sign/core/emergency';
import { createFollower, overlay, peopleWhoMayLeave } from '@visitor-sign/core/presence';
import { createQueue, drain, startSender } from '@visitor-sign/core/queue';
import { memoryQueueStorage } from '../../../../../packages/core/src/testing/memory-queue-storage.ts';
import type { Backend } from './backend.ts';
import { createLine } from './network.ts';
import type { World } from './world.ts';

const NOTHING = { presence: [], lists: NO_LISTS, lastSync: null };
const never = new Promise<never>(() => {});

export type Device = ReturnType<typeof createDevice>;

/**
 * A tablet, or a warden's phone, made of the queue, sender, follower and keeper that the app is made of.
 * Only `storage` and `disk` outlive a crash, which can come just before or just after any write to them.
 */
export function createDevice(
  world: World,
  backend: Backend,
  buildingId: string,
  name: string,
  isTablet: boolean,
) {
  const storage = memoryQueueStorage();
  const line = createLine(
    world,
    backend,
    (audience) => audience.to === (isTablet ? 'kiosks' : 'staff') && audience.buildingId === buildingId,
  );
  let disk: any = NOTHING;
  let run: ReturnType<typeof boot> | undefined;

  function boot() {
    const [id, bootedAt] = [world.id(), world.now];
    const { kiosk } = device;
    let held = disk;
    const alive = () => run?.id === id;
    const clock = {
      now: () => world.now + device.clockError,
      after: (ms, call) => world.after(ms, () => void (alive() && call())),
    };
    const uptime = () => ({ run: id, ms: world.now - bootedAt });
    const durably =
      (write) =>
      async (...args) => {
        if (alive() && world.mishap(0.01)) device.crash();
        if (!alive()) return never;
        const result = await write(...args);
        if (alive() && world.mishap(0.01)) device.crash();
        return alive() ? result : never;
      };
    const save = durably((parts) => {
      disk = { ...disk, ...parts };
    });
    function hold(parts, durable = true) {
      held = { ...held, ...parts };
      return durable ? save(parts) : Promise.resolve();
    }
    const { append, update, remove } = storage;
    const queue = createQueue(
      { ...storage, append: durably(append), update: durably(update), remove: durably(remove) },
      () => {},
    );

    const ask = (route, sent = {}) =>
      line.request(route, { token: kiosk?.token, ...sent }).then((reply) => (alive() ? reply : never));
    async function fetchItems(route) {
      const { status, body } = await ask(route);
      if (status !== 200) throw new Error(`${route}: ${status}`);
      return body.items;
    }
    function oneAtATime(load) {
      let last = Promise.resolve();
      let wanted = false;
      return function refresh() {
        if (wanted) return;
        wanted = true;
        last = last.then(() => {
          wanted = false;
          return load().catch(() => void (line.up && clock.after(5000, refresh)));
        });
      };
    }

    const refreshPresence = oneAtATime(async () => isTablet && follower.load());
    const follower = createFollower({
      get: () => held.presence,
      set: (presence, durable) => hold({ presence }, durable),
      fetch: () => fetchItems('GET /device/presence'),
      refresh: refreshPresence,
    });
    const refreshLists = oneAtATime(() => keeper.load());
    const keeper = createKeeper({
      get: () => held.lists,
      set: (lists, durable) => hold({ lists }, durable),
      fetch: () => fetchItems(isTablet ? 'GET /device/roll-calls' : 'GET roll-calls'),
      refresh: refreshLists,
    });

    const ports = {
      buildingId,
      clock,
      uptime,
      random: world.random,
      report: () => ({}),
      send: (body) =>
        ask(isTablet ? 'POST /device/sync' : 'POST roll-calls/sync', { body, query: { device: name } }),
      async keep(presence, delivered) {
        await Promise.all([follower.keep(presence), keeper.keep(delivered)]);
      },
      onLink(link) {
        if (link.state !== 'online') return;
        void hold({ lastSync: { at: link.at, skew: link.skew } });
        if (!link.more) follower.settle();
      },
    };
    const sender = startSender(queue, ports);
    const skew = () => held.lastSync?.skew ?? 0;
    const viewer = () => ({ kioskId: kiosk?.kioskId ?? null, skew: skew(), nameOf: () => null });
    const serverNow = () => Math.max(held.lastSync?.at ?? 0, clock.now() + skew());

    return {
      id,
      queue,
      serverNow,
      stop: sender.stop,
      connect() {
        refreshPresence();
        refreshLists();
        sender.wake();
        return (event) => {
          if (event.type === 'presence') void follower.hear([event.presence]);
          if (event.type === 'rollCall') keeper.hear(event);
        };
      },
      /** `onSaved` is the Done screen. */
      record(content, enters, onSaved) {
        const origin = kiosk && { kioskId: kiosk.kioskId, lastSync: held.lastSync, uptime: uptime() };
        void queue.add({ ...content, at: clock.now(), origin }, buildingId, enters).then(() => {
          onSaved();
          clock.after(100, sender.wake);
        });
      },
      visits: () => overlay(held.presence, queue.entries()),
      mayLeave: () => peopleWhoMayLeave(overlay(held.presence, queue.entries()), serverNow()),
      hasList: () => held.lists.lists.length > 0,
      wouldList: () =>
        peopleAt(held.lists.lists[0], ownWrites(held.lists, queue.entries()), viewer(), world.now),
      ongoing() {
        const [list] = held.lists.lists;
        return list ? ongoingIn(list, ownWrites(held.lists, queue.entries()), viewer()) : null;
      },
      handIn: (send) => drain(queue, { ...ports, send, keep: async () => {} }),
    };
  }

  const device = {
    name,
    isTablet,
    line,
    storage,
    kiosk: undefined as { kioskId: string; token: string; entryPointId: string } | undefined,
    clockError: 0,
    jumps: 0,
    restarts: 0,
    /** Undefined while it is off. */
    get run() {
      return run;
    },
    start() {
      if (run) return;
      run = boot();
      void run.queue.scan();
      line.follow(run.connect);
    },
    switchOff() {
      run?.stop();
      run = undefined;
      line.follow(undefined);
    },
    crash() {
      world.tell(`${name} crashes`);
      device.restarts += 1;
      device.switchOff();
      world.after(world.between(500, 30_000), device.start);
    },
    /** As a revoked kiosk does: all but the queue. */
    wipe() {
      disk = NOTHING;
    },
  };
  return device;
}

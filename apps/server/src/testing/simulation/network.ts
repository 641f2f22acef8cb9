import type { Backend } from './backend.ts';
import type { World } from './world.ts';

const TIMEOUT = 15_000;
/** A request that its sender has long given up on can still arrive. */
export const LONGEST_DELAY = 45_000;

export type Line = ReturnType<typeof createLine>;

/** One device's way to the server: requests, and a socket that keeps its order while it lasts. */
export function createLine(world: World, backend: Backend, isFor: (audience) => boolean) {
  let socket: { onEvent; pending: unknown[] } | undefined;
  let onOpen: (() => (event) => void) | undefined;
  const delay = () => (world.mishap(0.2) ? world.between(1000, LONGEST_DELAY) : world.between(5, 400));

  /** One write fails, or the server dies and takes the rest of the request with it. */
  function serverTrouble() {
    if (!world.mishap(0.15)) return undefined;
    const [failsAt, dies] = [world.between(0, 4), world.chance(0.5)];
    let writes = 0;
    return () => (dies ? writes++ >= failsAt : writes++ === failsAt);
  }

  const unsubscribe = backend.listen(({ audience, event }) => {
    const open = socket;
    if (!open || !isFor(audience)) return;
    open.pending.push(event);
    world.after(world.between(5, 2000), () => void (socket === open && open.onEvent(open.pending.shift())));
  });

  const line = {
    up: true,
    /** Requests from before this are lost, so that none is on its way for hours. */
    forgetsBefore: 0,
    close: unsubscribe,

    request(name: string, sent): Promise<{ status: number; body: any }> {
      const { promise, resolve, reject } = Promise.withResolvers<any>();
      const sentAt = world.now;
      const cancel = world.after(line.up ? TIMEOUT : 10, () => reject(new Error('No answer')));
      void promise.then(cancel, () => {});
      const copies = !line.up || world.mishap(0.1) ? 0 : world.mishap(0.15) ? 2 : 1;
      for (let copy = 0; copy < copies; copy++)
        world.after(delay(), async () => {
          if (sentAt < line.forgetsBefore) return;
          const reply = await backend.call(world, name, sent, serverTrouble());
          if (!world.mishap(0.1))
            world.after(delay(), () => line.up && sentAt >= line.forgetsBefore && resolve(reply));
        });
      return promise;
    },

    /** `open` is called at each connection, and gives what hears its events. */
    follow(open: typeof onOpen) {
      onOpen = open;
      line.set(line.up);
    },

    set(up: boolean) {
      line.up = up;
      socket = undefined;
      if (up && onOpen) socket = { onEvent: onOpen(), pending: [] };
    },
  };
  return line;
}

import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

/** Below the ports that systems hand out for port 0 and for outgoing connections, which start at 32,768. */
const FIRST = 20_000;
const PAIRS = 6000;

async function listenOn(port: number): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server.unref();
}

export const isPortFree = (port: number): Promise<boolean> =>
  listenOn(port)
    .then((probe) => once(probe.close(), 'close'))
    .then(
      () => true,
      () => false,
    );

/**
 * A port for a program that must be told one, and may stop and start on it. This process listens on the next
 * port for as long as it lives, which keeps every other caller, in any process, from being given the same.
 */
export async function freePort(start = randomInt(PAIRS)): Promise<number> {
  for (let step = 0; step < PAIRS; step++) {
    const port = FIRST + 2 * ((start + step) % PAIRS);
    const claim = await listenOn(port + 1).catch(() => undefined);
    if (claim && (await isPortFree(port))) return port;
    claim?.close();
  }
  throw new Error(`No port from ${FIRST} up is free`);
}

import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Gives the wanted port if it is free, and rejects if not. By default, any port will do. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

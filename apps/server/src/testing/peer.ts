import { startServer } from '../server.ts';
import { clientOf } from './server.ts';

export const NEEDS_POSTGRES = { skip: !process.env.TEST_DATABASE_URL && 'SQLite has one process' };

/** Another server on a test server's database, data folder and clock. */
export async function startPeer(server) {
  const running = await startServer(server.ctx.settings, () => server.now);
  let closed: Promise<void> | undefined;
  const stop = () => (closed ??= running.close());
  return {
    ...running,
    /** The same caller, calling this server. */
    as: ({ token, accountId }) => clientOf(running, token, accountId),
    stop,
    [Symbol.asyncDispose]: stop,
  };
}

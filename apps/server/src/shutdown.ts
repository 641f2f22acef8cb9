import type { FastifyInstance } from 'fastify';
import type { Context } from './context.ts';

const CLOSE_GOING_AWAY = 1001;
/** A tablet that has lost its network never answers the goodbye. */
const SOCKETS_MS = 1000;
const LOOK_EVERY_MS = 20;

/** Together they stay under the 30 seconds that a supervisor is told to wait. */
export const STOP_LIMITS_MS = { requests: 10_000, jobs: 5000, deliveries: 5000, database: 4000 };

async function finishRequests(app: FastifyInstance): Promise<void> {
  const { clients } = app.websocketServer;
  for (const socket of clients) socket.close(CLOSE_GOING_AWAY);
  const cut = setTimeout(() => {
    for (const socket of clients) socket.terminate();
  }, SOCKETS_MS);
  // A connection that was busy at first would stay open for its next request.
  const sweep = setInterval(() => app.server.closeIdleConnections(), LOOK_EVERY_MS);
  await app.close().finally(() => {
    clearTimeout(cut);
    clearInterval(sweep);
  });
}

/**
 * Takes no new work, lets what has begun finish, and gives up on a step that hangs. That loses nothing: a
 * write is answered only once it is stored, and a message stays queued until its outcome is.
 */
export async function shutDown(app: FastifyInstance, ctx: Context): Promise<void> {
  async function step(name: keyof typeof STOP_LIMITS_MS, work: Promise<unknown>) {
    const late = Promise.withResolvers<void>();
    const timer = setTimeout(() => {
      ctx.log.warn({ step: name }, 'Stopped waiting');
      late.resolve();
    }, STOP_LIMITS_MS[name]);
    const ended = work.catch((error) => ctx.log.error({ err: error, step: name }, 'Not stopped cleanly'));
    await Promise.race([ended, late.promise]);
    clearTimeout(timer);
  }
  const wasServing = app.server.listening;
  await step('requests', finishRequests(app));
  app.server.closeAllConnections();
  await step('jobs', ctx.jobs.stop());
  await step('deliveries', ctx.messenger.close());
  await step('database', ctx.db.close());
  if (wasServing) ctx.log.info('Stopped');
}

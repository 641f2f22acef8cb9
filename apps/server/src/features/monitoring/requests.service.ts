import type { FastifyInstance } from 'fastify';
import { type Context, perServer } from '../../context.ts';
import type { Metrics } from './metrics.service.ts';

export const monitorOf = perServer((): { metrics?: Metrics } => ({}));

/** Adds nothing to a request unless metrics or debug logs are on. A request is known by its route, never its address. */
export async function observeRequests(app: FastifyInstance, ctx: Context): Promise<void> {
  const { metricsToken, logLevel } = ctx.settings;
  if (!metricsToken && logLevel !== 'debug') return;
  const metrics = metricsToken
    ? (await import('./metrics.service.ts')).createMetrics(ctx, () => app.websocketServer.clients.size)
    : undefined;
  monitorOf(ctx).metrics = metrics;
  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode: status, elapsedTime }, done) => {
    const route = routeOptions.url ?? 'other';
    metrics?.observe({ method: routeOptions.url ? method : 'other', route, status }, elapsedTime / 1000);
    log.debug({ method, route, status, ms: Math.round(elapsedTime) }, 'Request');
    done();
  });
}

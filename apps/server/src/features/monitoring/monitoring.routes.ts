import * as z from 'zod';
import { anyone, route } from '../../http/route.ts';
import { holderOf } from '../../http/secret-guard.ts';
import { requireReady } from './health.service.ts';
import { monitorOf } from './requests.service.ts';

const healthy = z.object({ status: z.literal('ok') });
const OK = { status: 'ok' } as const;

const scraper = holderOf('VISITOR_SIGN_METRICS_TOKEN', (settings) => settings.metricsToken);

export const monitoringRoutes = [
  route({
    method: 'GET',
    path: '/health',
    summary: 'Tell whether the server is ready: its database answers, and it is not stopping',
    access: anyone,
    response: healthy,
    handle: ({ ctx }) => requireReady(ctx).then(() => OK),
  }),
  route({
    method: 'GET',
    path: '/health/live',
    summary: 'Tell whether the process answers, whatever the state of its database',
    access: anyone,
    response: healthy,
    handle: async () => OK,
  }),
  route({
    method: 'GET',
    path: '/metrics',
    summary: "Read the server's figures in Prometheus's text format",
    access: scraper,
    async handle({ ctx, reply }) {
      const text = await monitorOf(ctx).metrics?.read();
      return reply.type('text/plain; version=0.0.4; charset=utf-8').send(text);
    },
  }),
];

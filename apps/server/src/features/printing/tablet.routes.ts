import { outcome, printerUseInput, printJob, takenJob } from '@visitor-sign/core/printing';
import { route } from '../../http/route.ts';
import { pairedKiosk } from '../access/index.ts';
import { configurationOf, entryPoints } from '../configuration/index.ts';
import { pingPrinter } from './desk.service.ts';
import { finishJob, takeJob } from './relay.service.ts';
import { warmUp } from './warm-up.service.ts';

export const tabletRoutes = [
  route({
    method: 'POST',
    path: '/device/print-jobs/:id/take',
    summary: 'Take a job that is on offer at this kiosk’s entry point',
    access: pairedKiosk,
    response: takenJob,
    handle: ({ ctx, caller, params }) => takeJob(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/device/print-jobs/:id/outcome',
    summary: 'Say how a taken job went',
    access: pairedKiosk,
    body: outcome,
    handle: ({ ctx, caller, params, body }) => finishJob(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    path: '/device/printing',
    summary: 'Have the server get ready to draw, so that the first badge is as quick as the rest',
    access: pairedKiosk,
    handle: async ({ ctx, caller }) => warmUp(ctx, await configurationOf(ctx, caller), caller.entryPointId),
  }),
  route({
    method: 'POST',
    path: '/device/printer-ping',
    summary: 'Ask whether the printer of this kiosk’s entry point is ready',
    access: pairedKiosk,
    query: printerUseInput,
    response: printJob,
    async handle({ ctx, caller, query }) {
      const config = await configurationOf(ctx, caller);
      return pingPrinter(ctx, config.referenced(entryPoints, caller.entryPointId, 'entryPointId'), query.use);
    },
  }),
];

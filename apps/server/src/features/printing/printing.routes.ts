import {
  labelPicture,
  labelQuery,
  previewInput,
  printerTestInput,
  printerUseInput,
  printJob,
  printJobQuery,
} from '@visitor-sign/core/printing';
import { listOf, route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import {
  entryPointFor,
  listJobs,
  notePrinted,
  pictureOf,
  pingPrinter,
  printLabel,
  testPrinter,
} from './desk.service.ts';
import { drawPicture } from './drawing.service.ts';
import { sampleLabel } from './labels.service.ts';

export const printingRoutes = [
  route({
    method: 'POST',
    path: '/accounts/:accountId/visits/:id/print',
    summary: 'Print a visit’s badge or gate slip, and wait until the printer has it',
    access: staff('reception'),
    query: labelQuery,
    response: printJob,
    handle: ({ ctx, caller, params, query }) => printLabel(ctx, caller, params.id, query.kind),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/visits/:id/label',
    summary: 'Draw a visit’s badge or gate slip, for a print dialog',
    access: staff('reception'),
    query: labelQuery,
    response: labelPicture,
    handle: ({ ctx, caller, params, query }) => pictureOf(ctx, caller, params.id, query.kind),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/visits/:id/printed',
    summary: 'Note that a label has gone to a print dialog',
    access: staff('reception'),
    query: labelQuery,
    response: printJob,
    handle: ({ ctx, caller, params, query }) => notePrinted(ctx, caller, params.id, query.kind),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/print-jobs',
    summary: 'List the labels that have not printed, or all of one visit’s',
    access: staff('reception'),
    query: printJobQuery,
    response: listOf(printJob),
    handle: async ({ ctx, caller, query }) => ({ items: await listJobs(ctx, caller, query.visitId) }),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/entry-points/:id/printer-ping',
    summary: 'Ask whether an entry point’s printer is ready',
    access: staff('reception'),
    query: printerUseInput,
    response: printJob,
    handle: async ({ ctx, caller, params, query }) =>
      pingPrinter(ctx, await entryPointFor(ctx, caller, params.id), query.use),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/entry-points/:id/printer-test',
    summary: 'Ping a printer or print a test badge, before saving its settings',
    access: staff('admin'),
    body: printerTestInput,
    response: printJob,
    handle: async ({ ctx, caller, params, body }) =>
      testPrinter(ctx, await entryPointFor(ctx, caller, params.id), body.printer, body.ping),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/label-preview',
    summary: 'Draw a badge or gate slip for an invented visitor',
    access: staff('admin'),
    body: previewInput,
    response: labelPicture,
    handle: async ({ ctx, caller, body }) =>
      drawPicture(ctx, await sampleLabel(ctx, await configurationOf(ctx, caller), body), body.printer),
  }),
];

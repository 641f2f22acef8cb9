import { id, pageOf } from '@visitor-sign/core/common';
import {
  addedPerson,
  buildingList,
  emergency,
  emergencyDetail,
  emergencyInput,
  emergencyPatch,
  emergencyQuery,
  endInput,
  markInput,
  safetyAnswer,
  safetyNotice,
} from '@visitor-sign/core/emergency';
import { syncRequest, syncResponse } from '@visitor-sign/core/kiosks';
import * as z from 'zod';
import { anyone, listOf, route } from '../../http/route.ts';
import { pairedKiosk, staff } from '../access/index.ts';
import { sendTablePdf } from '../reports/index.ts';
import { answerLink, readLink } from './answers.service.ts';
import * as service from './emergencies.service.ts';
import { listsFor, photoForKiosk } from './lists.service.ts';
import { reportOf } from './report.service.ts';
import { syncConsole } from './sync.service.ts';

const access = staff('reception');
const ANSWERS_PER_LINK = { name: 'emergency.answers-per-link', tries: 30, seconds: 60 };

export const emergencyRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/emergencies',
    summary: 'List emergencies and drills, newest first',
    access,
    query: emergencyQuery,
    response: pageOf(emergency),
    handle: ({ ctx, caller, query }) => service.listEmergencies(ctx, caller, query),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/emergencies',
    summary: 'Start an emergency, or join the one that is running in the building',
    access,
    body: emergencyInput,
    response: emergency,
    status: 201,
    handle: ({ ctx, caller, body }) => service.startEmergency(ctx, caller, body),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/emergencies/:id',
    summary: 'Read an emergency, with its roll call and log',
    access,
    response: emergencyDetail,
    handle: ({ ctx, caller, params }) => service.describeEmergency(ctx, caller, params.id),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/emergencies/:id',
    summary: 'End an emergency now, by giving it an `endedAt`',
    access,
    body: emergencyPatch,
    response: emergency,
    handle: ({ ctx, caller, params, body }) =>
      service.endEmergency(ctx, caller, params.id, body.confirmMissing),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/emergencies/:id/report.pdf',
    summary: "Fetch an emergency's report, as application/pdf",
    access,
    handle: async (call) => sendTablePdf(call, await reportOf(call.ctx, call.caller, call.params.id)),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/emergencies/:id/marks',
    summary: 'Mark someone on the roll call',
    access,
    body: markInput,
    response: emergency,
    handle: ({ ctx, caller, params, body }) => service.markPerson(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/emergencies/:id/people',
    summary: 'Add someone who never signed in to the roll call',
    access,
    body: addedPerson,
    response: emergency,
    handle: ({ ctx, caller, params, body }) => service.addPerson(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/emergencies/:id/end',
    summary: 'End an emergency and send the all-clear',
    access,
    body: endInput,
    response: emergency,
    handle: ({ ctx, caller, params, body }) =>
      service.endEmergency(ctx, caller, params.id, body?.confirmMissing ?? false),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/roll-calls',
    summary: "Fetch all that a warden's device needs to run a roll call without the server",
    access,
    response: listOf(buildingList),
    handle: async ({ ctx, caller }) => ({ items: await listsFor(ctx, caller) }),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/roll-calls/sync',
    summary: "Send the facts queued on a warden's device",
    access,
    query: z.object({ device: id }),
    body: syncRequest,
    response: syncResponse,
    handle: ({ ctx, caller, query, body }) => syncConsole(ctx, caller, query.device, body),
  }),
  route({
    method: 'GET',
    path: '/device/roll-calls',
    summary: 'Fetch all that the kiosk needs to run a roll call without the server',
    access: pairedKiosk,
    response: listOf(buildingList),
    handle: async ({ ctx, caller }) => ({ items: await listsFor(ctx, caller) }),
  }),
  route({
    method: 'GET',
    path: '/device/roll-calls/photos/:visitId',
    summary: 'Fetch the photo of someone on an open roll call, as image/jpeg',
    access: pairedKiosk,
    async handle({ ctx, caller, params, reply }) {
      const photo = await photoForKiosk(ctx, caller, params.visitId);
      return reply.type('image/jpeg').send(photo);
    },
  }),
  route({
    method: 'GET',
    path: '/safety/:code',
    summary: 'Read what a personal link says. This marks nobody.',
    access: anyone,
    response: safetyNotice,
    handle: ({ ctx, params }) => readLink(ctx, params.code),
  }),
  route({
    method: 'POST',
    path: '/safety/:code',
    summary: 'Say "I am safe" or "I need help" through a personal link',
    access: anyone,
    body: safetyAnswer,
    response: safetyNotice,
    async handle({ ctx, params, body }) {
      await ctx.limits.spend(ANSWERS_PER_LINK, params.code);
      return answerLink(ctx, params.code, body);
    },
  }),
];

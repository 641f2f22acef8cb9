import {
  kioskConfig,
  MAX_SYNC_BYTES,
  presence,
  staffList,
  staffQuery,
  syncRequest,
  syncResponse,
} from '@visitor-sign/core/kiosks';
import { type Guard, listOf, route } from '../../http/route.ts';
import { pairedKiosk, staff } from '../access/index.ts';
import { kioskConfigOf, presenceOf, staffUnlessHeld } from './cache.service.ts';
import { revokeKiosk } from './kiosks.service.ts';
import { recoverFacts, syncKiosk } from './sync.service.ts';

/** Notes the time before the body is read, since a slow upload would otherwise look like a slow clock. */
const timed = <Caller>(guard: Guard<Caller>): Guard<Caller & { receivedAt: number }> => ({
  allows: guard.allows,
  admit: async (ctx, request) => ({ receivedAt: ctx.now(), ...(await guard.admit(ctx, request)) }),
});

export const deviceRoutes = [
  route({
    method: 'GET',
    path: '/device/config',
    summary: "Fetch the kiosk's place, branding and forms",
    access: pairedKiosk,
    response: kioskConfig,
    handle: ({ ctx, caller }) => kioskConfigOf(ctx, caller),
  }),
  route({
    method: 'GET',
    path: '/device/staff',
    summary: "Fetch the building's hosts and employees. If they are the version that is held, this is a 204.",
    access: pairedKiosk,
    query: staffQuery,
    response: staffList.optional(),
    handle: ({ ctx, caller, query }) => staffUnlessHeld(ctx, caller, query.held),
  }),
  route({
    method: 'GET',
    path: '/device/presence',
    summary: 'Fetch who is in the building, or may still be',
    access: pairedKiosk,
    response: listOf(presence),
    handle: async ({ ctx, caller }) => ({ items: await presenceOf(ctx, caller) }),
  }),
  route({
    method: 'POST',
    path: '/device/sync',
    summary: "Send the kiosk's queued facts. With none, this is its heartbeat.",
    access: timed(pairedKiosk),
    body: syncRequest,
    bodyLimit: MAX_SYNC_BYTES,
    batch: true,
    response: syncResponse,
    handle: ({ ctx, caller, body }) => syncKiosk(ctx, caller, body, caller.receivedAt),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/kiosks/recovered',
    summary: 'Hand in the facts that a revoked kiosk had not sent',
    access: timed(staff('admin')),
    body: syncRequest,
    bodyLimit: MAX_SYNC_BYTES,
    batch: true,
    response: syncResponse,
    handle: ({ ctx, caller, body }) => recoverFacts(ctx, caller, body, caller.receivedAt),
  }),
  route({
    method: 'DELETE',
    path: '/device',
    summary: 'Unpair this kiosk',
    access: pairedKiosk,
    handle: ({ ctx, caller }) => revokeKiosk(ctx, caller, caller.id),
  }),
];

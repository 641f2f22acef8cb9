import { pageOf } from '@visitor-sign/core/common';
import { kiosk, kioskCredential, kioskInput, kioskWithCode, pairInput } from '@visitor-sign/core/kiosks';
import { worksIn } from '@visitor-sign/core/users';
import { slicePage } from '../../db/paging.ts';
import { anyone, changes, route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { buildingQuery } from '../configuration/index.ts';
import { listKiosks, toKiosk } from './kiosks.repository.ts';
import { changeKiosk, requireKiosk, revokeKiosk } from './kiosks.service.ts';
import { createKiosk, pair, renewCode } from './pairing.service.ts';

export const kioskRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/kiosks',
    summary: 'List kiosks',
    access: staff('reception'),
    query: buildingQuery,
    response: pageOf(kiosk),
    async handle({ ctx, caller, query }) {
      const kiosks = (await listKiosks(ctx.db.read, caller.accountId)).filter(
        ({ buildingId }) => worksIn(caller, buildingId) && buildingId === (query.buildingId ?? buildingId),
      );
      return slicePage(kiosks.map(toKiosk), query);
    },
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/kiosks/:id',
    summary: 'Read one kiosk',
    access: staff('reception'),
    response: kiosk,
    handle: async ({ ctx, caller, params }) => toKiosk(await requireKiosk(ctx.db.read, caller, params.id)),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/kiosks',
    summary: 'Add a kiosk, and get the one-use code that pairs a tablet as it',
    access: staff('admin'),
    body: kioskInput,
    response: kioskWithCode,
    status: 201,
    handle: ({ ctx, caller, body }) => createKiosk(ctx, caller, body),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/kiosks/:id/code',
    summary: 'Get a new code for a kiosk that is not paired yet',
    access: staff('admin'),
    response: kioskWithCode,
    handle: ({ ctx, caller, params }) => renewCode(ctx, caller, params.id),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/kiosks/:id',
    summary: "Change a kiosk's label or unattended mode",
    access: staff('admin'),
    body: changes,
    response: kiosk,
    handle: ({ ctx, caller, params, body }) => changeKiosk(ctx, caller, params.id, body),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/kiosks/:id',
    summary: 'Revoke a kiosk',
    access: staff('admin'),
    handle: ({ ctx, caller, params }) => revokeKiosk(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/pair',
    summary: "Trade a pairing code for a kiosk's credential",
    access: anyone,
    body: pairInput,
    response: kioskCredential,
    handle: ({ ctx, body, request }) => pair(ctx, body, request.ip),
  }),
];

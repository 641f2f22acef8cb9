import { pageOf } from '@visitor-sign/core/common';
import { toIso } from '@visitor-sign/core/time';
import { passRules, TRUST_LIMITS, trustList, trustListUpload } from '@visitor-sign/core/trust-lists';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { readUpload } from '../../http/uploads.ts';
import { requireBuilding, staff } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import { scannedPhone } from '../phone/index.ts';
import {
  allTrustKeys,
  listTrustLists,
  loadTrustList,
  removeTrustList,
  trustKeysFor,
} from './trust-lists.service.ts';

export const trustListRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/trust-lists',
    summary: 'List the trust lists for vaccination passes',
    access: staff('reception'),
    response: pageOf(trustList),
    handle: async ({ ctx, caller }) => ({
      items: listTrustLists(await configurationOf(ctx, caller)),
      next: null,
    }),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/trust-lists',
    summary: 'Load a trust list, in place of one of the same name. The file is the body.',
    access: staff('admin'),
    upload: true,
    query: trustListUpload,
    response: trustList,
    status: 201,
    handle: ({ ctx, caller, query, request }) =>
      loadTrustList(ctx, caller.accountId, query.name, readUpload(request, TRUST_LIMITS.fileBytes)),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/trust-lists/:id',
    summary: 'Remove a trust list',
    access: staff('admin'),
    handle: ({ ctx, caller, params }) => removeTrustList(ctx, caller.accountId, params.id),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/buildings/:id/pass-rules',
    summary: 'Fetch the keys and the time by which a preview judges a vaccination pass',
    access: staff('reception'),
    response: passRules,
    async handle({ ctx, caller, params }) {
      const config = await configurationOf(ctx, caller);
      const building = config.active(buildings, params.id);
      if (!building) throw notFound(buildings.noun);
      requireBuilding(caller, building.id);
      return { keys: allTrustKeys(config), offsets: building.offsets, now: toIso(ctx.now()) };
    },
  }),
  route({
    method: 'GET',
    path: '/phone/pass-rules',
    summary: 'Fetch the keys and the time by which a phone judges a vaccination pass',
    access: scannedPhone,
    response: passRules,
    handle: async ({ ctx, caller: { config, building } }) => ({
      keys: trustKeysFor(config, config.forms(building.id)) ?? [],
      offsets: building.offsets,
      now: toIso(ctx.now()),
    }),
  }),
];

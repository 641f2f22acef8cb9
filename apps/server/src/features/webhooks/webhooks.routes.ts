import { pageOf, pageQuery } from '@visitor-sign/core/common';
import { channelTest } from '@visitor-sign/core/integrations';
import { newWebhook, webhook, webhookInput } from '@visitor-sign/core/webhooks';
import { slicePage } from '../../db/paging.ts';
import { newId } from '../../db/tables.ts';
import { changes, route } from '../../http/route.ts';
import { accountAdmin } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { outcomeOfTest } from '../integrations/index.ts';
import { postEvent } from './delivery.service.ts';
import {
  changeWebhook,
  createWebhook,
  removeWebhook,
  requireWebhook,
  toWebhook,
  webhooks,
} from './webhooks.service.ts';

export const webhookRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/webhooks',
    summary: 'List webhooks',
    access: accountAdmin,
    query: pageQuery,
    response: pageOf(webhook),
    handle: async ({ ctx, caller, query }) =>
      slicePage((await configurationOf(ctx, caller)).get(webhooks).all.map(toWebhook), query),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/webhooks',
    summary: 'Add a webhook. Only this answer holds its signing secret.',
    access: accountAdmin,
    body: webhookInput,
    response: newWebhook,
    status: 201,
    handle: ({ ctx, caller, body }) => createWebhook(ctx, caller.accountId, body),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/webhooks/:id',
    summary: 'Change any fields of a webhook',
    access: accountAdmin,
    body: changes,
    response: webhook,
    handle: ({ ctx, caller, params, body }) => changeWebhook(ctx, caller.accountId, params.id, body),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/webhooks/:id',
    summary: 'Remove a webhook',
    access: accountAdmin,
    handle: ({ ctx, caller, params }) => removeWebhook(ctx, caller.accountId, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/webhooks/:id/test',
    summary: 'Send a signed event of the type `test`, and tell what came of it',
    access: accountAdmin,
    response: channelTest,
    async handle({ ctx, caller, params }) {
      const target = requireWebhook(await configurationOf(ctx, caller), params.id);
      const event = { id: newId(), kind: 'test', createdAt: ctx.now() };
      return outcomeOfTest(ctx, caller, () => postEvent(ctx, target, event, {}));
    },
  }),
];

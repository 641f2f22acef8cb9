import { apiKey, apiKeyInput, newApiKey } from '@visitor-sign/core/api-keys';
import { pageOf, pageQuery } from '@visitor-sign/core/common';
import { route } from '../../http/route.ts';
import { accountAdmin } from '../access/index.ts';
import { pageApiKeys } from './api-keys.repository.ts';
import { createApiKey, revokeApiKey } from './api-keys.service.ts';

export const apiKeyRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/api-keys',
    summary: 'List API keys',
    access: accountAdmin,
    query: pageQuery,
    response: pageOf(apiKey),
    handle: ({ ctx, caller, query }) => pageApiKeys(ctx.db.read, caller.accountId, query),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/api-keys',
    summary: 'Make an API key, to be sent as the bearer token. Only this answer holds it.',
    access: accountAdmin,
    body: apiKeyInput,
    response: newApiKey,
    status: 201,
    handle: ({ ctx, caller, body }) => createApiKey(ctx, caller, body),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/api-keys/:id',
    summary: 'Revoke an API key at once',
    access: accountAdmin,
    handle: ({ ctx, caller, params }) => revokeApiKey(ctx, caller, params.id),
  }),
];

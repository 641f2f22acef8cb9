import { pageOf } from '@visitor-sign/core/common';
import { type User, user, userInput, userPass, userQuery } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { changes, route } from '../../http/route.ts';
import { type StaffCaller, staff } from '../access/index.ts';
import { passOf } from './passes.service.ts';
import { withQuestions } from './questions.service.ts';
import { pageUsers, toUser } from './users.repository.ts';
import { archiveUser, changeUser, createUser, reactivateUser, requireUser } from './users.service.ts';

async function shown(ctx: Context, caller: StaffCaller, one: User): Promise<User> {
  return (await withQuestions(ctx.db.read, caller, [one]))[0] ?? one;
}

export const userRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/users',
    summary: 'List users by name. `q` searches names, e-mail addresses and departments.',
    access: staff('reception'),
    query: userQuery,
    response: pageOf(user),
    async handle({ ctx, caller, query }) {
      const { items, next } = await pageUsers(ctx.db.read, caller.accountId, query);
      return { items: await withQuestions(ctx.db.read, caller, items), next };
    },
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/users/:id',
    summary: 'Read one user',
    access: staff('reception'),
    response: user,
    handle: async ({ ctx, caller, params }) =>
      shown(ctx, caller, toUser(await requireUser(ctx.db.read, caller.accountId, params.id))),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/users',
    summary: 'Create a user. One with no password can be a host, and cannot sign in to the console.',
    access: staff('owner'),
    body: userInput,
    response: user,
    status: 201,
    handle: async ({ ctx, caller, body }) => shown(ctx, caller, await createUser(ctx, caller, body)),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/users/:id',
    summary: "Change any fields of one user. A new password ends that user's sessions.",
    access: staff('owner'),
    body: changes,
    response: user,
    handle: async ({ ctx, caller, params, body }) =>
      shown(ctx, caller, await changeUser(ctx, caller, params.id, body)),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/users/:id',
    summary: 'Deactivate one user, which ends their sessions',
    access: staff('owner'),
    handle: ({ ctx, caller, params }) => archiveUser(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/users/:id/reactivate',
    summary: 'Bring back a deactivated user',
    access: staff('owner'),
    response: user,
    handle: async ({ ctx, caller, params }) =>
      shown(ctx, caller, await reactivateUser(ctx, caller, params.id)),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/users/:id/pass',
    summary: "Read a user's personal QR pass",
    access: staff('owner'),
    response: userPass,
    handle: ({ ctx, caller, params }) => passOf(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/users/:id/pass',
    summary: "Replace a user's personal QR pass",
    access: staff('owner'),
    response: userPass,
    handle: ({ ctx, caller, params }) => passOf(ctx, caller, params.id, { replace: true }),
  }),
  route({
    method: 'GET',
    path: '/me/pass',
    summary: 'Read your personal QR pass',
    access: staff('employee'),
    response: userPass,
    handle: ({ ctx, caller }) => passOf(ctx, caller, caller.id),
  }),
];

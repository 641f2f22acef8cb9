import {
  account,
  accountInput,
  loginInput,
  me,
  session,
  setupInput,
  setupState,
} from '@visitor-sign/core/accounts';
import { anyone, route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { configurationOf, editConfiguration } from '../configuration/index.ts';
import { requireUser, toUser } from '../users/index.ts';
import { hasAnyAccount, renameAccount } from './accounts.repository.ts';
import { logIn } from './login.service.ts';
import { setUp } from './setup.service.ts';

export const accountRoutes = [
  route({
    method: 'GET',
    path: '/setup/state',
    summary: 'Tell whether the server still needs its first account',
    access: anyone,
    response: setupState,
    handle: async ({ ctx }) => ({ needed: !(await hasAnyAccount(ctx.db.read)) }),
  }),
  route({
    method: 'POST',
    path: '/setup',
    summary: 'Create the first account and its owner, with the token of the set-up link',
    access: anyone,
    body: setupInput,
    response: session,
    status: 201,
    handle: ({ ctx, body }) => setUp(ctx, body),
  }),
  route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with e-mail and password, and a code where two-step sign-in is on',
    access: anyone,
    body: loginInput,
    response: session,
    handle: ({ ctx, body, request }) => logIn(ctx, body, request.ip),
  }),
  route({
    method: 'GET',
    path: '/me',
    summary: 'Read your own user and account',
    access: staff('employee'),
    response: me,
    handle: async ({ ctx, caller }) => ({
      user: toUser(await requireUser(ctx.db.read, caller.accountId, caller.id)),
      account: (await configurationOf(ctx, caller)).publicAccount(),
    }),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId',
    summary: 'Read the account',
    access: staff('employee'),
    response: account,
    handle: async ({ ctx, caller }) => (await configurationOf(ctx, caller)).publicAccount(),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId',
    summary: 'Rename the account',
    access: staff('owner'),
    body: accountInput,
    response: account,
    async handle({ ctx, caller: { accountId }, body }) {
      await editConfiguration(ctx, accountId, ({ tx }) => renameAccount(tx.sql, accountId, body.name));
      // Consoles keep the account beside their own user.
      ctx.bus.changed(accountId, 'users');
      return (await configurationOf(ctx, { accountId })).publicAccount();
    },
  }),
];

import {
  directory,
  ldapInput,
  ldapTest,
  scheduleInput,
  syncInput,
  syncRun,
} from '@visitor-sign/core/directory';
import { route } from '../../http/route.ts';
import { accountAdmin, staff } from '../access/index.ts';
import {
  describeDirectory,
  READS,
  removeConnection,
  requireDirectory,
  setConnection,
  setSchedule,
  testConnection,
} from './directory.service.ts';
import { synchronise } from './sync.service.ts';

export const directoryRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/integrations/ldap',
    summary: 'Read the directory connection without its password, its schedule and its last sync',
    access: accountAdmin,
    response: directory,
    handle: ({ ctx, caller }) => describeDirectory(ctx.db.read, caller.accountId),
  }),
  route({
    method: 'PUT',
    path: '/accounts/:accountId/integrations/ldap',
    summary: 'Set the directory connection. While a sync is scheduled, only an owner may.',
    access: accountAdmin,
    body: ldapInput,
    response: directory,
    handle: ({ ctx, caller, body }) => setConnection(ctx, caller, body),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/integrations/ldap',
    summary: 'Forget the directory connection. Its users stay.',
    access: accountAdmin,
    response: directory,
    handle: ({ ctx, caller }) => removeConnection(ctx, caller),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/integrations/ldap/test',
    summary: 'Connect, bind and count people. Sets `ldapVerifiedAt`, or names the stage that failed.',
    access: accountAdmin,
    response: ldapTest,
    handle: ({ ctx, caller }) => testConnection(ctx, caller),
  }),
  route({
    method: 'PUT',
    path: '/accounts/:accountId/integrations/ldap/schedule',
    summary: 'Turn the scheduled sync on or off',
    access: staff('owner'),
    body: scheduleInput,
    response: directory,
    handle: ({ ctx, caller, body }) => setSchedule(ctx, caller, body.everyHours),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/integrations/ldap/sync',
    summary: 'Bring users in line with the directory now, or with `dryRun` preview that',
    access: staff('owner'),
    body: syncInput,
    response: syncRun,
    async handle({ ctx, caller, body }) {
      await ctx.limits.spend(READS, caller.accountId);
      return synchronise(ctx, await requireDirectory(ctx.db.read, caller.accountId), body);
    },
  }),
];

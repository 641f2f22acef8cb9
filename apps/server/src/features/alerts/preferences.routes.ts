import { colleague, userAlerts } from '@visitor-sign/core/alerts';
import { requiredText } from '@visitor-sign/core/common';
import * as z from 'zod';
import { NotPermitted, parse } from '../../http/errors.ts';
import { changes, type Guard, listOf, route } from '../../http/route.ts';
import { accountAdmin, type StaffCaller, staff } from '../access/index.ts';
import { configurationOf, editConfiguration } from '../configuration/index.ts';
import { pageUsers, requireUser } from '../users/index.ts';
import { alertRules } from './alerts.model.ts';
import {
  changePreferences,
  describePreferences,
  notePushDevice,
  toColleague,
} from './preferences.service.ts';

const MAX_COLLEAGUES = 8;

const selfOrOwner: Guard<StaffCaller> = {
  allows: 'that user, or an owner',
  async admit(ctx, request) {
    const caller = await staff('employee').admit(ctx, request);
    if (caller.role !== 'owner' && caller.id !== (request.params as { id: string }).id)
      throw new NotPermitted(caller);
    return caller;
  },
};

export const preferenceRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/users/:id/alerts',
    summary: "Read a user's channels and deputy",
    access: selfOrOwner,
    response: userAlerts,
    handle: async ({ ctx, caller, params }) =>
      describePreferences(ctx.db.read, await requireUser(ctx.db.read, caller.accountId, params.id)),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/users/:id/alerts',
    summary: "Change a user's channels or deputy",
    access: selfOrOwner,
    body: changes,
    response: userAlerts,
    handle: ({ ctx, caller, params, body }) => changePreferences(ctx, caller.accountId, params.id, body),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/colleagues',
    summary: 'Find a few colleagues by name, without their contact details',
    access: staff('employee'),
    query: z.object({ q: requiredText(200) }),
    response: listOf(colleague),
    async handle({ ctx, caller, query }) {
      const { items } = await pageUsers(ctx.db.read, caller.accountId, { ...query, limit: MAX_COLLEAGUES });
      return { items: items.map(toColleague) };
    },
  }),
  route({
    method: 'PUT',
    path: '/me/push-device',
    summary: 'Say that a device of this user shows notifications',
    access: staff('employee'),
    handle: ({ ctx, caller }) => notePushDevice(ctx, caller.accountId, caller.id),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/alert-rules',
    summary: 'Read the rules for unanswered alerts',
    access: staff('employee'),
    response: alertRules.schema,
    handle: async ({ ctx, caller }) => (await configurationOf(ctx, caller)).get(alertRules),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/alert-rules',
    summary: 'Change any of the rules for alerts',
    access: accountAdmin,
    body: changes,
    response: alertRules.schema,
    handle: ({ ctx, caller, body }) =>
      editConfiguration(ctx, caller.accountId, (editor) =>
        editor.set(alertRules, parse(alertRules.schema, { ...editor.config.get(alertRules), ...body })),
      ),
  }),
];

import {
  channelTest,
  channelTestInput,
  integrations,
  integrationsPatch,
  smtpInput,
  twilioInput,
} from '@visitor-sign/core/integrations';
import { route } from '../../http/route.ts';
import { accountAdmin, staff } from '../access/index.ts';
import {
  changeIntegrations,
  describeIntegrations,
  editIntegrations,
  smtpToStore,
  twilioToStore,
} from './integrations.service.ts';
import { testChannel } from './testing.service.ts';

export const integrationRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/integrations',
    summary: 'Read where messages go, without any secret',
    access: staff('admin'),
    response: integrations,
    handle: ({ ctx, caller }) => describeIntegrations(ctx, caller),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/integrations',
    summary: 'Set or remove the Slack or Teams webhook of the account, or of one building',
    access: staff('admin'),
    body: integrationsPatch,
    response: integrations,
    handle: ({ ctx, caller, body }) => changeIntegrations(ctx, caller, body),
  }),
  route({
    method: 'PUT',
    path: '/accounts/:accountId/integrations/smtp',
    summary: 'Set the mail server',
    access: accountAdmin,
    body: smtpInput,
    response: integrations,
    handle: ({ ctx, caller, body }) =>
      editIntegrations(ctx, caller, ({ smtp }) => ({ smtp: smtpToStore(ctx, body, smtp) })),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/integrations/smtp',
    summary: "Go back to the server's own mail relay, or to the outbox",
    access: accountAdmin,
    response: integrations,
    handle: ({ ctx, caller }) => editIntegrations(ctx, caller, () => ({ smtp: null })),
  }),
  route({
    method: 'PUT',
    path: '/accounts/:accountId/integrations/twilio',
    summary: 'Send texts through Twilio',
    access: accountAdmin,
    body: twilioInput,
    response: integrations,
    handle: ({ ctx, caller, body }) =>
      editIntegrations(ctx, caller, ({ twilio }) => ({ twilio: twilioToStore(ctx, body, twilio) })),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/integrations/twilio',
    summary: 'Send texts through the outbox folder again',
    access: accountAdmin,
    response: integrations,
    handle: ({ ctx, caller }) => editIntegrations(ctx, caller, () => ({ twilio: null })),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/integrations/test',
    summary: 'Send a test message by the saved settings, and tell what came of it',
    access: staff('admin'),
    body: channelTestInput,
    response: channelTest,
    handle: ({ ctx, caller, body }) => testChannel(ctx, caller, body),
  }),
];

import {
  CHAT_SERVICES,
  type ChatService,
  smtpSettings,
  twilioSettings,
} from '@visitor-sign/core/integrations';
import * as z from 'zod';
import type { Relay } from '../../adapters/email.ts';
import type { TwilioAccount } from '../../adapters/twilio.ts';
import type { Context } from '../../context.ts';
import { openSecret } from '../../secrets.ts';
import type { Configuration, Singleton } from '../configuration/index.ts';

const sealed = z.string();

const stored = z.object({
  smtp: smtpSettings
    .extend({ password: sealed.nullable(), clientSecret: sealed.nullable(), refreshToken: sealed.nullable() })
    .nullable()
    .default(null),
  twilio: twilioSettings.extend({ authToken: sealed }).nullable().default(null),
  chat: z
    .array(
      z.object({
        service: z.enum(CHAT_SERVICES),
        buildingId: z.string().nullable(),
        host: z.string(),
        url: sealed,
      }),
    )
    .default([]),
});
export type ChannelSettings = z.output<typeof stored>;

export const channelSettings: Singleton<ChannelSettings> = { name: 'integrations', schema: stored };

/** Microsoft 365 allows a mailbox three connections, and Exchange and Exim twenty. They are opened only as needed. */
export function connectionsFor(ctx: Context, config: Configuration): number {
  const server = config.get(channelSettings).smtp?.host ?? ctx.settings.smtpUrl ?? '';
  if (/office365|outlook/i.test(server)) return 3;
  return /gmail|google/i.test(server) ? 9 : 19;
}

function loginOf(ctx: Context, smtp: NonNullable<ChannelSettings['smtp']>): Relay['login'] {
  const open = (secret: string | null) => secret && openSecret(ctx, secret);
  const user = smtp.user ?? smtp.from;
  if (smtp.login === 'none') return undefined;
  if (smtp.login === 'password') return { user, password: open(smtp.password) ?? '' };
  const oauth = {
    tokenUrl: smtp.tokenUrl ?? '',
    clientId: smtp.clientId ?? '',
    clientSecret: open(smtp.clientSecret) ?? '',
    refreshToken: open(smtp.refreshToken),
    scope: smtp.scope,
  };
  return { user, oauth };
}

/** The account's own mail server, or else the server's, or else none. */
export function relayOf(ctx: Context, config: Configuration): Relay | null {
  const { smtp } = config.get(channelSettings);
  const { smtpUrl } = ctx.settings;
  const connections = connectionsFor(ctx, config);
  if (!smtp) return smtpUrl ? { server: { url: smtpUrl }, connections } : null;
  const { host, port, security } = smtp;
  const tls = {
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
  };
  return { server: { host, port, ...tls }, connections, login: loginOf(ctx, smtp) };
}

export function twilioOf(ctx: Context, config: Configuration): TwilioAccount | null {
  const { twilio } = config.get(channelSettings);
  return twilio && { ...twilio, authToken: openSecret(ctx, twilio.authToken) };
}

export const twilioInboundUrl = (ctx: Context, accountId: string) =>
  `${ctx.publicUrl}/inbound/twilio/${accountId}`;

/** The building's own webhook, or else the account's. */
export function chatHookOf(config: Configuration, service: ChatService, buildingId: string | null) {
  const hooks = config.get(channelSettings).chat.filter((hook) => hook.service === service);
  return (
    hooks.find((hook) => hook.buildingId === buildingId) ?? hooks.find((hook) => hook.buildingId === null)
  );
}

import * as z from 'zod';
import { id, instant, optional, optionalText, requiredText, text } from '../common/index.ts';
import { email } from '../contacts/index.ts';
import { secretInput, webAddress } from './secrets.schema.ts';

export const CHAT_SERVICES = ['slack', 'teams'] as const;
export type ChatService = (typeof CHAT_SERVICES)[number];

const PORT_RANGE = 'Must be a number from 1 to 65535';

/** All but the secrets. */
export const smtpSettings = z.object({
  host: requiredText(253).regex(/^[\w.:-]+$/, 'Must be a name such as smtp.example.com'),
  port: z.int(PORT_RANGE).min(1, PORT_RANGE).max(65_535, PORT_RANGE).default(587),
  security: z.enum(['starttls', 'tls', 'none']).default('starttls'),
  from: email,
  login: z.enum(['none', 'password', 'oauth2']).default('none'),
  user: optionalText(254),
  tokenUrl: optional(webAddress),
  clientId: optionalText(500),
  scope: optionalText(500),
});

export const smtpInput = smtpSettings.extend({
  password: secretInput,
  clientSecret: secretInput,
  /** With none, the client's own credentials are used, as Microsoft 365 expects. */
  refreshToken: secretInput,
});
export type SmtpInput = z.output<typeof smtpInput>;

export const twilioSettings = z.object({
  accountSid: text(34).regex(/^AC[0-9a-f]{32}$/i, 'Must be AC followed by 32 letters and digits'),
  from: text(34).regex(
    /^(\+\d{5,15}|MG[0-9a-f]{32}|(?=.*[a-z])[a-z\d ]{1,11})$/i,
    'Must be a number such as +15550100000, a sender name or a Messaging Service SID',
  ),
});

export const twilioInput = twilioSettings.extend({ authToken: secretInput });
export type TwilioInput = z.output<typeof twilioInput>;

/** An address that is left out stays as it is, and null removes it. With no building, it is the account's. */
const chatInput = z.object({
  buildingId: id.nullable().default(null),
  slackWebhookUrl: optional(webAddress).unwrap().optional(),
  teamsWebhookUrl: optional(webAddress).unwrap().optional(),
});

/** `ldapHost` can only be removed here, by null, since a new one needs its password. */
export const integrationsPatch = chatInput.extend({ ldapHost: text(253).nullish() });
export type IntegrationsPatch = z.output<typeof integrationsPatch>;

/** Where messages go. No secret is part of it, and a webhook's address is one. */
export const integrations = z.object({
  accountId: id,
  smtp: smtpSettings
    .extend({ hasPassword: z.boolean(), hasClientSecret: z.boolean(), hasRefreshToken: z.boolean() })
    .nullable(),
  /** Whether the server has a mail relay of its own, which is used while `smtp` is null. */
  hasServerSmtp: z.boolean(),
  twilio: twilioSettings.nullable(),
  /** What to give Twilio as the address for incoming messages. */
  twilioInboundUrl: z.string(),
  chat: z.array(z.object({ service: z.enum(CHAT_SERVICES), buildingId: id.nullable(), host: z.string() })),
  /** Of the directory connection. Admins of only some buildings are not shown them. */
  ldapHost: z.string().nullish(),
  ldapVerifiedAt: instant.nullish(),
});
export type Integrations = z.output<typeof integrations>;

export const channelTestInput = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), to: email }),
  z.object({ channel: z.literal('sms'), to: requiredText(40) }),
  z.object({ channel: z.enum(CHAT_SERVICES), buildingId: id.nullable().default(null) }),
]);
export type ChannelTestInput = z.output<typeof channelTestInput>;

export const channelTest = z.object({
  status: z.enum(['sent', 'waiting', 'failed']),
  /** In the other side's own words. */
  error: z.string().nullable(),
});
export type ChannelTest = z.output<typeof channelTest>;

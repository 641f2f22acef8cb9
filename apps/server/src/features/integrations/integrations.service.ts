import {
  CHAT_SERVICES,
  type Integrations,
  type IntegrationsPatch,
  type SmtpInput,
  type TwilioInput,
} from '@visitor-sign/core/integrations';
import { worksEverywhere } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { invalid } from '../../http/errors.ts';
import { keepSecret, sealSecret } from '../../secrets.ts';
import { requireScope, type StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf, editConfiguration } from '../configuration/index.ts';
import { describeDirectory, removeConnection } from '../directory/index.ts';
import { type ChannelSettings, channelSettings, twilioInboundUrl } from '../notifications/index.ts';

function withoutSmtpSecrets({
  password,
  clientSecret,
  refreshToken,
  ...smtp
}: NonNullable<ChannelSettings['smtp']>) {
  return {
    ...smtp,
    hasPassword: !!password,
    hasClientSecret: !!clientSecret,
    hasRefreshToken: !!refreshToken,
  };
}

async function directoryOf(ctx: Context, { accountId }: StaffCaller) {
  const { settings, ldapVerifiedAt } = await describeDirectory(ctx.db.read, accountId);
  return { ldapHost: settings?.ldapHost ?? null, ldapVerifiedAt };
}

export async function describeIntegrations(ctx: Context, caller: StaffCaller): Promise<Integrations> {
  const { accountId } = caller;
  const { smtp, twilio, chat } = (await configurationOf(ctx, { accountId })).get(channelSettings);
  return {
    accountId,
    smtp: smtp && withoutSmtpSecrets(smtp),
    hasServerSmtp: Boolean(ctx.settings.smtpUrl),
    twilio: twilio && { accountSid: twilio.accountSid, from: twilio.from },
    twilioInboundUrl: twilioInboundUrl(ctx, accountId),
    chat: chat.map(({ service, buildingId, host }) => ({ service, buildingId, host })),
    ...(worksEverywhere(caller) && (await directoryOf(ctx, caller))),
  };
}

export async function editIntegrations(
  ctx: Context,
  caller: StaffCaller,
  change: (before: ChannelSettings, config: Configuration) => Partial<ChannelSettings>,
): Promise<Integrations> {
  await editConfiguration(ctx, caller.accountId, async (editor) => {
    const before = editor.config.get(channelSettings);
    await editor.set(channelSettings, { ...before, ...change(before, editor.config) });
  });
  return describeIntegrations(ctx, caller);
}

function requireFilled(values: Record<string, string | null>): void {
  const missing = Object.keys(values).filter((field) => !values[field]);
  if (missing.length > 0) throw invalid(Object.fromEntries(missing.map((field) => [field, 'Is required'])));
}

/** A stored secret is kept only for the same server, or changing the address would be a way to read it. */
export function smtpToStore(
  ctx: Context,
  input: SmtpInput,
  before: ChannelSettings['smtp'],
): ChannelSettings['smtp'] {
  const destination = ['host', 'port', 'security', 'tokenUrl'] as const;
  const kept = destination.every((part) => before?.[part] === input[part]) ? before : null;
  const secret = (name: 'password' | 'clientSecret' | 'refreshToken', login: SmtpInput['login']) =>
    input.login === login ? keepSecret(ctx, input[name], kept?.[name]) : null;
  const password = secret('password', 'password');
  const clientSecret = secret('clientSecret', 'oauth2');
  if (input.login === 'password') requireFilled({ password });
  if (input.login === 'oauth2')
    requireFilled({ tokenUrl: input.tokenUrl, clientId: input.clientId, clientSecret });
  return { ...input, password, clientSecret, refreshToken: secret('refreshToken', 'oauth2') };
}

export function twilioToStore(ctx: Context, input: TwilioInput, before: ChannelSettings['twilio']) {
  const kept = before?.accountSid === input.accountSid ? before.authToken : null;
  const authToken = keepSecret(ctx, input.authToken, kept);
  if (!authToken) throw invalid({ authToken: 'Is required' });
  return { ...input, authToken };
}

async function changeLdapHost(ctx: Context, caller: StaffCaller, host: string | null): Promise<void> {
  requireScope(caller, null);
  if (host === (await directoryOf(ctx, caller)).ldapHost) return;
  if (host !== null)
    throw invalid({ ldapHost: 'Set it with PUT integrations/ldap, which takes the login that goes with it' });
  await removeConnection(ctx, caller);
}

export async function changeIntegrations(
  ctx: Context,
  caller: StaffCaller,
  input: IntegrationsPatch,
): Promise<Integrations> {
  const { buildingId, ldapHost } = input;
  requireScope(caller, buildingId);
  if (ldapHost !== undefined) await changeLdapHost(ctx, caller, ldapHost);
  return editIntegrations(ctx, caller, ({ chat: before }, config) => {
    if (buildingId) config.referenced(buildings, buildingId, 'buildingId');
    let chat = before;
    for (const service of CHAT_SERVICES) {
      const url = input[`${service}WebhookUrl`];
      if (url === undefined) continue;
      chat = chat.filter((hook) => hook.service !== service || hook.buildingId !== buildingId);
      if (url) chat.push({ service, buildingId, host: new URL(url).host, url: sealSecret(ctx, url) });
    }
    return { chat };
  });
}

import { randomBytes } from 'node:crypto';
import { toIso } from '@visitor-sign/core/time';
import {
  type NewWebhook,
  type Webhook,
  type WebhookInput,
  webhook,
  webhookInput,
  webhookSettings,
} from '@visitor-sign/core/webhooks';
import * as z from 'zod';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { conflict, notFound, parse } from '../../http/errors.ts';
import { sealSecret } from '../../secrets.ts';
import { type Configuration, editConfiguration, type Singleton } from '../configuration/index.ts';

const MAX_WEBHOOKS = 20;
export const SECRET_PREFIX = 'whsec_';

/** The address and the secret are sealed. */
const storedWebhook = webhook.extend({ url: z.string(), secret: z.string() });
export type StoredWebhook = z.output<typeof storedWebhook>;

export const webhooks: Singleton<{ all: StoredWebhook[] }> = {
  name: 'webhooks',
  schema: z.object({ all: z.array(storedWebhook).default([]) }),
};

export const toWebhook = ({ url: _url, secret: _secret, ...shown }: StoredWebhook): Webhook => shown;

export const findWebhook = (config: Configuration, id: string) =>
  config.get(webhooks).all.find((one) => one.id === id);

export function requireWebhook(config: Configuration, id: string): StoredWebhook {
  const found = findWebhook(config, id);
  if (!found) throw notFound('webhook');
  return found;
}

const addressColumns = (ctx: Context, url: string) => ({
  host: new URL(url).host,
  url: sealSecret(ctx, url),
});

export function createWebhook(ctx: Context, accountId: string, input: WebhookInput): Promise<NewWebhook> {
  const secret = SECRET_PREFIX + randomBytes(32).toString('base64');
  const meta = { id: newId(), accountId, createdAt: toIso(ctx.now()) };
  const created = { ...meta, ...input, ...addressColumns(ctx, input.url), secret: sealSecret(ctx, secret) };
  return editConfiguration(ctx, accountId, async (editor) => {
    const { all } = editor.config.get(webhooks);
    if (all.length >= MAX_WEBHOOKS)
      throw conflict('too_many', `An account can have ${MAX_WEBHOOKS} webhooks`);
    await editor.set(webhooks, { all: [...all, created] });
    return { ...toWebhook(created), secret };
  });
}

export function changeWebhook(
  ctx: Context,
  accountId: string,
  id: string,
  changes: object,
): Promise<Webhook> {
  const { url } = parse(webhookInput.pick({ url: true }).partial(), changes);
  return editConfiguration(ctx, accountId, async (editor) => {
    const before = requireWebhook(editor.config, id);
    const settings = parse(webhookSettings, { ...before, ...changes });
    const after = { ...before, ...settings, ...(url && addressColumns(ctx, url)) };
    await editor.set(webhooks, {
      all: editor.config.get(webhooks).all.map((one) => (one.id === id ? after : one)),
    });
    return toWebhook(after);
  });
}

export function removeWebhook(ctx: Context, accountId: string, id: string): Promise<void> {
  return editConfiguration(ctx, accountId, async (editor) => {
    requireWebhook(editor.config, id);
    await editor.set(webhooks, { all: editor.config.get(webhooks).all.filter((one) => one.id !== id) });
  });
}

import * as z from 'zod';
import { recordMeta, requiredText } from '../common/index.ts';
import { webAddress } from '../integrations/index.ts';
import { WEBHOOK_EVENTS } from './events.ts';

export const webhookSettings = z.object({
  name: requiredText(100),
  events: z
    .array(z.enum(WEBHOOK_EVENTS))
    .min(1, 'Must hold at least one event')
    .overwrite((events) => [...new Set(events)])
    .default([...WEBHOOK_EVENTS]),
  enabled: z.boolean().default(true),
});

export const webhookInput = webhookSettings.extend({ url: webAddress });
export type WebhookInput = z.output<typeof webhookInput>;

/** Of its address only the host is told, since the rest may be a secret. */
export const webhook = webhookSettings.extend({ ...recordMeta, host: z.string() });
export type Webhook = z.output<typeof webhook>;

/** The signing secret is told this once. */
export const newWebhook = webhook.extend({ secret: z.string() });
export type NewWebhook = z.output<typeof newWebhook>;

import { normalisePhone } from '@visitor-sign/core/contacts';
import { inboundSms } from '@visitor-sign/core/notifications';
import { DAY } from '@visitor-sign/core/time';
import { readInbox } from '../../adapters/sms-outbox.ts';
import { twilioSignature } from '../../adapters/twilio.ts';
import type { Context } from '../../context.ts';
import { HttpError, parse } from '../../http/errors.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { sameSecret } from '../../secrets.ts';
import { listAccountIds } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { deleteReceipts, hasReceipt, insertReceipt } from './inbound.repository.ts';
import type { ReceivedSms } from './message.model.ts';
import { twilioInboundUrl, twilioOf } from './settings.model.ts';

export async function receiveSms(ctx: Context, sms: ReceivedSms): Promise<void> {
  // Gateways often leave the plus sign off.
  const from = normalisePhone(sms.from.replace(/^\s*(?=[1-9])/, '+'), null) ?? sms.from;
  for (const feature of ctx.features) await feature.onSms?.(ctx, { ...sms, from, body: sms.body.trim() });
}

/** The folder is polled, since Gammu's own hook would hand the sender's text to a shell. */
export const inboxJob: Job = {
  name: 'read-sms-inbox',
  everyMs: 1000,
  async run(ctx) {
    const { outbox } = ctx.messenger;
    for await (const { file, from, body } of readInbox(outbox)) {
      const sms = inboundSms.safeParse({ from, body }).data;
      if (sms) await receiveSms(ctx, { ...sms, accountId: null });
      await outbox.remove(file);
    }
    return false;
  },
};

/** Far longer than Twilio goes on repeating a call, or than an emergency lasts. */
const RECEIPTS_KEPT = 90 * DAY;

export const receiptsJob: Job = {
  name: 'forget-receipts',
  everyMs: DAY,
  async run(ctx) {
    await ctx.db.write(({ sql }) => deleteReceipts(sql, ctx.now() - RECEIPTS_KEPT));
    return false;
  },
};

async function isFromTwilio(ctx: Context, accountId: string, form: URLSearchParams, signature: string) {
  if (!(await listAccountIds(ctx.db.read)).includes(accountId)) return false;
  const twilio = twilioOf(ctx, await configurationOf(ctx, { accountId }));
  if (!twilio) return false;
  // Twilio may or may not have signed the port.
  const url = new URL(twilioInboundUrl(ctx, accountId));
  const ports = ['', `:${url.port || (url.protocol === 'https:' ? 443 : 80)}`];
  return ports.some((port) => {
    const signed = `${url.protocol}//${url.hostname}${port}${url.pathname}`;
    return sameSecret(signature, twilioSignature(twilio.authToken, signed, form));
  });
}

export async function receiveFromTwilio(
  ctx: Context,
  accountId: string,
  form: URLSearchParams,
  signature: string,
) {
  if (!(await isFromTwilio(ctx, accountId, form, signature)))
    throw new HttpError(
      403,
      'bad_signature',
      "The signature does not match this account's Twilio token and address",
    );
  const sms = parse(inboundSms, { from: form.get('From'), body: form.get('Body') });
  const id = form.get('MessageSid');
  if (id && (await hasReceipt(ctx.db.read, id))) return;
  await receiveSms(ctx, { ...sms, accountId });
  if (id) await ctx.db.write(({ sql }) => insertReceipt(sql, id, ctx.now()));
}

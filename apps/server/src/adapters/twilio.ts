import { createHmac } from 'node:crypto';
import * as z from 'zod';
import { type Delivery, PermanentFailure } from './delivery.ts';
import { describeRefusal, isSuccess, jsonOf, type Post } from './http-post.ts';

export interface TwilioAccount {
  accountSid: string;
  authToken: string;
  from: string;
}

/** Twilio would otherwise keep trying for ten hours, long after the text has ceased to be true. */
const VALID_FOR_SECONDS = 3600;

const refusal = z.object({ code: z.number(), message: z.string() });

export async function sendByTwilio(
  post: Post,
  account: TwilioAccount,
  to: string,
  text: string,
): Promise<Delivery> {
  const { accountSid, authToken, from } = account;
  const answer = await post({
    url: `https://api.twilio.com/2010-04-01/Accounts/${accountSid}/Messages.json`,
    headers: { authorization: `Basic ${Buffer.from(`${accountSid}:${authToken}`).toString('base64')}` },
    body: new URLSearchParams({
      To: to,
      [/^MG\w{32}$/.test(from) ? 'MessagingServiceSid' : 'From']: from,
      Body: text,
      ValidityPeriod: String(VALID_FOR_SECONDS),
    }),
  });
  if (isSuccess(answer)) return { status: 'sent' };
  const known = refusal.safeParse(jsonOf(answer)).data;
  const reason = describeRefusal(
    'Twilio',
    known ? { ...answer, text: `${known.message} (${known.code})` } : answer,
  );
  throw known && answer.status < 500 ? new PermanentFailure(reason) : new Error(reason);
}

/** What Twilio puts in X-Twilio-Signature when it posts this form to this address. */
export function twilioSignature(authToken: string, url: string, form: URLSearchParams): string {
  const sorted = new URLSearchParams(form);
  sorted.sort();
  return createHmac('sha1', authToken)
    .update(url + [...sorted].flat().join(''))
    .digest('base64');
}

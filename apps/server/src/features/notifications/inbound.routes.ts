import { text } from 'node:stream/consumers';
import { inboundSms } from '@visitor-sign/core/notifications';
import { HttpError } from '../../http/errors.ts';
import { anyone, bearerToken, type Guard, route } from '../../http/route.ts';
import { readUpload } from '../../http/uploads.ts';
import { sameSecret } from '../../secrets.ts';
import { receiveFromTwilio, receiveSms } from './inbound.service.ts';

const MAX_FORM_BYTES = 64 * 1024;

const gateway: Guard<null> = {
  allows: 'whoever holds VISITOR_SIGN_INBOUND_SECRET',
  async admit({ settings: { inboundSecret } }, request) {
    if (inboundSecret && sameSecret(bearerToken(request), inboundSecret)) return null;
    throw new HttpError(
      401,
      'unauthorised',
      "Send the server's VISITOR_SIGN_INBOUND_SECRET as the bearer token",
    );
  },
};

export const inboundRoutes = [
  route({
    method: 'POST',
    path: '/inbound/sms',
    summary: 'Hand over a text that an SMS gateway has received',
    access: gateway,
    body: inboundSms,
    handle: ({ ctx, body }) => receiveSms(ctx, { ...body, accountId: null }),
  }),
  route({
    method: 'POST',
    path: '/inbound/twilio/:accountId',
    summary: "Twilio's webhook for incoming texts. The form must carry its signature.",
    access: anyone,
    upload: true,
    async handle({ ctx, params, request, reply }) {
      const form = new URLSearchParams(await text(readUpload(request, MAX_FORM_BYTES)));
      await receiveFromTwilio(ctx, params.accountId, form, String(request.headers['x-twilio-signature']));
      return reply.type('text/xml').send('<Response/>');
    },
  }),
];

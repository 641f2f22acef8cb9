import { text } from 'node:stream/consumers';
import { inboundSms } from '@visitor-sign/core/notifications';
import { anyone, route } from '../../http/route.ts';
import { holderOf } from '../../http/secret-guard.ts';
import { readUpload } from '../../http/uploads.ts';
import { receiveFromTwilio, receiveSms } from './inbound.service.ts';

const MAX_FORM_BYTES = 64 * 1024;

const gateway = holderOf('VISITOR_SIGN_INBOUND_SECRET', (settings) => settings.inboundSecret);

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

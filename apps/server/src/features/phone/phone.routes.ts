import { text } from '@visitor-sign/core/common';
import {
  door,
  earlierVisit,
  hostName,
  issuedPass,
  memoryToken,
  pass,
  phoneSignIn,
} from '@visitor-sign/core/phone';
import { MAX_PHOTO_BASE64, returningMatch } from '@visitor-sign/core/visits';
import * as z from 'zod';
import { HttpError } from '../../http/errors.ts';
import { anyone, type Guard, listOf, route } from '../../http/route.ts';
import { pairedKiosk } from '../access/index.ts';
import { openDoor, type PhoneCaller, scannedPhone } from './door.service.ts';
import { searchHosts } from './hosts.service.ts';
import { SIGN_INS_PER_ADDRESS, SIGN_INS_PER_SCAN } from './limits.ts';
import { rememberedVisit, toEarlierVisit } from './memory.service.ts';
import { nextPass, passHolder, signOutByPass } from './pass.service.ts';
import { matchOfPass } from './proof.service.ts';
import { endPhoneGroup, signInByPhone } from './sign-in.service.ts';

/** Counts the try before a body that may hold a photo is read. */
const writingPhone: Guard<PhoneCaller> = {
  allows: scannedPhone.allows,
  async admit(ctx, request) {
    const phone = await scannedPhone.admit(ctx, request);
    await ctx.limits.spend(SIGN_INS_PER_SCAN, phone.scanId);
    await ctx.limits.spend(SIGN_INS_PER_ADDRESS, phone.address);
    return phone;
  },
};

export const phoneRoutes = [
  route({
    method: 'GET',
    path: '/phone/doors/:code',
    summary: "Trade a kiosk's or poster's code for that door's forms and a token",
    access: anyone,
    response: door,
    handle: ({ ctx, params, request }) => openDoor(ctx, params.code, request.ip),
  }),
  route({
    method: 'GET',
    path: '/phone/hosts',
    summary: 'Find up to five hosts by the first few letters of a name',
    access: scannedPhone,
    query: z.object({ q: text(200) }),
    response: listOf(hostName),
    handle: async ({ ctx, caller, query }) => ({ items: await searchHosts(ctx, caller, query.q) }),
  }),
  route({
    method: 'POST',
    path: '/phone/returning',
    summary: 'Fetch what a remembered phone gave on its last visit',
    access: scannedPhone,
    body: z.object({ memory: memoryToken }),
    response: earlierVisit,
    async handle({ ctx, caller: { config, building }, body }) {
      const visit = await rememberedVisit(ctx, config.account.id, body.memory);
      if (!visit) throw new HttpError(404, 'not_remembered', 'This phone is not remembered here');
      return toEarlierVisit(ctx, config, visit, building.id);
    },
  }),
  route({
    method: 'POST',
    path: '/phone/visits',
    summary: "Sign in at the scanned code's entry point",
    access: writingPhone,
    body: phoneSignIn,
    bodyLimit: MAX_PHOTO_BASE64 + 2 ** 20,
    response: issuedPass,
    status: 201,
    handle: ({ ctx, caller, body }) => signInByPhone(ctx, caller, body),
  }),
  route({
    method: 'POST',
    path: '/phone/groups/:id/end',
    summary: 'Say that no more of a group are coming, so that its host is told now',
    access: writingPhone,
    handle: ({ ctx, caller, params }) => endPhoneGroup(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    path: '/phone/pass',
    summary: 'Read the pass. While its version is `after`, the answer waits for up to 25 seconds.',
    access: passHolder,
    query: z.object({ after: text(40).default('') }),
    response: pass,
    async handle({ ctx, caller, query, reply }) {
      const gone = new AbortController();
      reply.raw.once('close', () => gone.abort());
      const next = await nextPass(caller, query.after, gone.signal);
      // A connection that is kept alive would hold up the server's shutdown.
      if (ctx.closing.aborted) reply.header('connection', 'close');
      return next;
    },
  }),
  route({
    method: 'POST',
    path: '/phone/pass/sign-out',
    summary: "Sign the pass's own visit out",
    access: passHolder,
    response: pass,
    handle: ({ caller }) => signOutByPass(caller),
  }),
  route({
    method: 'POST',
    path: '/device/returning/pass',
    summary: "Recognise a returning visitor by the code on their phone's pass. Nothing is masked.",
    access: pairedKiosk,
    body: z.object({ code: text(200) }),
    response: returningMatch,
    handle: ({ ctx, caller, body }) => matchOfPass(ctx, caller, body.code),
  }),
];

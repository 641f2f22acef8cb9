import { MAX_PHOTO_BASE64, visit, visitDetail, visitInput, visitPatch } from '@visitor-sign/core/visits';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { changeVisit } from './changes.service.ts';
import { signInAtDesk } from './desk.service.ts';
import { describeVisit, readVisit } from './reading.service.ts';

const MAX_SIGN_IN_BYTES = MAX_PHOTO_BASE64 + 1024 * 1024;

const attachmentRoute = (name: 'photo' | 'signature', contentType: string) =>
  route({
    method: 'GET',
    path: `/accounts/:accountId/visits/:id/${name}`,
    summary: `Fetch a visit's ${name}, as ${contentType}`,
    access: staff('employee'),
    async handle({ ctx, caller, params, reply }) {
      const file = (await readVisit(ctx.db.read, caller, params.id))[`${name}File`];
      if (!file) throw notFound(`visit with a ${name}`);
      const content = await ctx.files.read(file);
      return reply.type(contentType).header('content-security-policy', 'sandbox').send(content);
    },
  });

export const visitRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/visits/:id',
    summary: 'Read one visit, with its questions, matches and timeline',
    access: staff('employee'),
    response: visitDetail,
    handle: ({ ctx, caller, params }) => describeVisit(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/visits',
    summary: 'Sign someone in. Screening may answer with a held or denied visit.',
    access: staff('reception'),
    body: visitInput,
    bodyLimit: MAX_SIGN_IN_BYTES,
    response: visit,
    status: 201,
    handle: ({ ctx, caller, body }) => signInAtDesk(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/visits/:id',
    summary: 'Sign out, admit, deny, reopen or correct a visit',
    access: staff('reception'),
    body: visitPatch,
    response: visit,
    handle: ({ ctx, caller, params, body }) => changeVisit(ctx, caller, params.id, body),
  }),
  attachmentRoute('photo', 'image/jpeg'),
  attachmentRoute('signature', 'image/svg+xml'),
];

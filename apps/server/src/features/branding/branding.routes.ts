import { MEDIA_LIMITS, media } from '@visitor-sign/core/branding';
import { parse } from '../../http/errors.ts';
import { anyone, changes, route } from '../../http/route.ts';
import { readUpload } from '../../http/uploads.ts';
import { staff } from '../access/index.ts';
import { branding, configurationOf, editConfiguration } from '../configuration/index.ts';
import { MEDIA_FOLDER, storeMedia } from './media.service.ts';

export const brandingRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/branding',
    summary: 'Read the branding',
    access: staff('employee'),
    response: branding.schema,
    handle: async ({ ctx, caller }) => (await configurationOf(ctx, caller)).get(branding),
  }),
  route({
    method: 'PATCH',
    path: '/accounts/:accountId/branding',
    summary: 'Change any fields of the branding',
    access: staff('admin'),
    body: changes,
    response: branding.schema,
    handle: ({ ctx, caller, body }) =>
      editConfiguration(ctx, caller.accountId, (editor) =>
        editor.set(branding, parse(branding.schema, { ...editor.config.get(branding), ...body })),
      ),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/media',
    summary: 'Upload a picture or video. The file is the body.',
    access: staff('admin'),
    upload: true,
    response: media,
    status: 201,
    handle: ({ ctx, request }) => storeMedia(ctx, readUpload(request, MEDIA_LIMITS.video)),
  }),
  route({
    method: 'GET',
    path: '/media/:file',
    summary:
      'Fetch an uploaded picture or video. These are shown to the public, and their names cannot be guessed.',
    access: anyone,
    handle: async ({ ctx, params, reply }) =>
      reply.sendFile(params.file, ctx.files.path(MEDIA_FOLDER), { maxAge: '365d', immutable: true }),
  }),
];

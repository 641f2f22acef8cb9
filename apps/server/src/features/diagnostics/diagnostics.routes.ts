import { pageOf, pageQuery } from '@visitor-sign/core/common';
import { refusal } from '@visitor-sign/core/diagnostics';
import * as z from 'zod';
import { anyone, route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { hasAnyAccount } from '../accounts/index.ts';
import { pageRefusals } from './refusals.repository.ts';

export const diagnosticsRoutes = [
  route({
    method: 'GET',
    path: '/health',
    summary: 'Tell whether the server and its database answer',
    access: anyone,
    response: z.object({ status: z.literal('ok') }),
    async handle({ ctx }) {
      await hasAnyAccount(ctx.db.read);
      return { status: 'ok' as const };
    },
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/refusals',
    summary: 'List the latest refused writes',
    access: staff('reception'),
    query: pageQuery,
    response: pageOf(refusal),
    handle: ({ ctx, caller, query }) => pageRefusals(ctx.db.read, caller.accountId, query),
  }),
];

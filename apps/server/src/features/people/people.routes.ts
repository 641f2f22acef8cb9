import { returningMatch, returningQuery } from '@visitor-sign/core/visits';
import { listOf, route } from '../../http/route.ts';
import { pairedKiosk } from '../access/index.ts';
import { findReturning } from './returning.service.ts';

export const peopleRoutes = [
  route({
    method: 'POST',
    path: '/device/returning',
    summary: 'Look for a returning visitor by e-mail or phone. What they typed before comes back masked.',
    access: pairedKiosk,
    body: returningQuery,
    response: listOf(returningMatch),
    handle: async ({ ctx, caller, body }) => ({ items: await findReturning(ctx, caller, body) }),
  }),
];

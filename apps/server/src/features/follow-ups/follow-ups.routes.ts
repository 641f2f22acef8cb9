import { type Subscription, subscription } from '@visitor-sign/core/follow-ups';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { type Guard, route } from '../../http/route.ts';
import { branding, configurationOf } from '../configuration/index.ts';
import { UNSUBSCRIBE } from './follow-ups.service.ts';
import { isSubscribed, resubscribe, type Subscriber, unsubscribe } from './unsubscribes.repository.ts';

const linkHolder: Guard<Subscriber> = {
  allows: 'whoever holds the link from a follow-up e-mail',
  async admit(ctx, request) {
    const claims = ctx.tokens.verify(UNSUBSCRIBE, (request.params as { token: string }).token);
    if (!claims) throw new HttpError(404, 'link_invalid', 'This link is not valid');
    return { accountId: String(claims.accountId), address: claims.sub };
  },
};

async function describe(ctx: Context, subscriber: Subscriber): Promise<Subscription> {
  const config = await configurationOf(ctx, subscriber);
  const subscribed = await isSubscribed(ctx.db.read, subscriber);
  return { accountName: config.account.name, branding: config.get(branding), subscribed };
}

const shared = { path: '/unsubscribes/:token', access: linkHolder, response: subscription } as const;

export const followUpRoutes = [
  route({
    ...shared,
    method: 'GET',
    summary: 'Tell whether an address gets follow-up e-mails',
    handle: ({ ctx, caller }) => describe(ctx, caller),
  }),
  route({
    ...shared,
    method: 'POST',
    summary: "Stop follow-up e-mails. Any body is ignored, so a mail program's one-click form will do.",
    upload: true,
    async handle({ ctx, caller }) {
      await ctx.db.write(({ sql }) => unsubscribe(sql, caller));
      return describe(ctx, caller);
    },
  }),
  route({
    ...shared,
    method: 'DELETE',
    summary: 'Take follow-up e-mails again',
    async handle({ ctx, caller }) {
      await ctx.db.write(({ sql }) => resubscribe(sql, caller));
      return describe(ctx, caller);
    },
  }),
];

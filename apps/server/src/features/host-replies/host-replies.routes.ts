import { alertPage, hostReplyInput } from '@visitor-sign/core/host-replies';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { changePreferences } from '../alerts/index.ts';
import { readVisit } from '../visits/index.ts';
import { alertReader, asksForAnswer, describeAlert } from './alert-page.service.ts';
import { hasLeft, recordAnswer } from './host-replies.service.ts';

const WRITES_BY_LINK = { name: 'host-replies.writes-by-link', tries: 30, seconds: 600 };

export const hostReplyRoutes = [
  route({
    method: 'GET',
    path: '/alerts/:code',
    summary: 'Read an alert in full. This answers nothing.',
    access: alertReader,
    response: alertPage,
    handle: ({ ctx, caller }) => describeAlert(ctx, caller),
  }),
  route({
    method: 'POST',
    path: '/alerts/:code/reply',
    summary: 'Answer an alert',
    access: alertReader,
    body: hostReplyInput,
    response: alertPage,
    async handle({ ctx, caller, body }) {
      const { alert, user } = caller;
      await ctx.limits.spend(WRITES_BY_LINK, alert.id);
      if (!asksForAnswer(alert) || !(await recordAnswer(ctx, user, alert.visitId ?? '', body.answer)))
        throw hasLeft();
      return describeAlert(ctx, caller);
    },
  }),
  route({
    method: 'PUT',
    path: '/alerts/:code/preferences',
    summary: "Change the channels of an alert's recipient",
    access: alertReader,
    body: alertPage.shape.alerts.omit({ reachableBy: true }),
    response: alertPage,
    async handle({ ctx, caller, body }) {
      await ctx.limits.spend(WRITES_BY_LINK, caller.alert.id);
      await changePreferences(ctx, caller.user.accountId, caller.user.id, body);
      return describeAlert(ctx, caller);
    },
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/visits/:visitId/reply',
    summary: 'Answer for a visit, as its host or as reception',
    access: staff('employee'),
    body: hostReplyInput,
    async handle({ ctx, caller, params, body }) {
      const visit = await readVisit(ctx.db.read, caller, params.visitId);
      if (!(await recordAnswer(ctx, caller, visit.id, body.answer))) throw hasLeft();
    },
  }),
];

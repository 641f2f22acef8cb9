import type { Feature } from '../../context.ts';
import { hostReplyRoutes } from './host-replies.routes.ts';
import { answerBySms } from './host-replies.service.ts';

export const hostRepliesFeature: Feature = {
  routes: hostReplyRoutes,
  onSms: answerBySms,
  onPass: async ({ visit: { hostReply } }) => (hostReply ? { hostReply } : {}),
};

import type { Feature } from '../../context.ts';
import { queueEvents, webhookChannel } from './delivery.service.ts';
import { webhookRoutes } from './webhooks.routes.ts';

export const webhooksFeature: Feature = {
  routes: webhookRoutes,
  onVisit: queueEvents,
  channels: { webhook: webhookChannel },
};

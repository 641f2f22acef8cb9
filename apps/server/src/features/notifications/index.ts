import type { Feature } from '../../context.ts';
import { collectionJob } from './collection.service.ts';
import { deliveryJobs } from './delivery.service.ts';
import { notificationRoutes } from './notifications.routes.ts';

export type { Composer, Message } from './message.model.ts';
export { addressesOf, PRIORITY, queueMessages, rescheduleMessages } from './notifications.service.ts';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  jobs: [...deliveryJobs, collectionJob],
};

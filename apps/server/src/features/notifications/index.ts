import type { Feature } from '../../context.ts';
import { channels } from './channels.ts';
import { collectionJob, recallJob } from './collection.service.ts';
import { deliveryJob, laneTopic } from './delivery.service.ts';
import { inboundRoutes } from './inbound.routes.ts';
import { inboxJob, receiptsJob } from './inbound.service.ts';
import { notificationRoutes } from './notifications.routes.ts';
import { personalData } from './personal-data.ts';

export { type Addressee, addressesOf, chatAddressesOf } from './addressees.model.ts';
export { type Channel, ONE_AT_A_TIME } from './channel.model.ts';
export type { Composer, InlinePicture, Message, ReceivedSms } from './message.model.ts';
export {
  findNotificationById,
  listOfVisit,
  type NotificationRow,
  pageNotifications,
} from './notifications.repository.ts';
export { retryNotification } from './notifications.service.ts';
export { listMessagesAbout } from './personal-data.repository.ts';
export { describeMessage, eraseMessages } from './personal-data.ts';
export { PRIORITY } from './priority.model.ts';
export {
  type Outgoing,
  queueMessages,
  rescheduleMessages,
  withdrawMessages,
} from './queue.service.ts';
export { senders } from './senders.ts';
export { type ChannelSettings, channelSettings, twilioInboundUrl } from './settings.model.ts';
export { readShortLink, shortCode, shortLink } from './short-links.ts';
export { amendTopic, listTopic } from './topics.repository.ts';

export const notificationsFeature: Feature = {
  routes: [...notificationRoutes, ...inboundRoutes],
  topics: [laneTopic],
  jobs: [deliveryJob, collectionJob, recallJob, inboxJob, receiptsJob],
  channels,
  personalData,
};

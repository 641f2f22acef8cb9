import * as Notifications from 'expo-notifications';
import type { LocalNotification, NotificationAccess } from './notification-types';

const CHANNEL = 'alerts';

const openers = new Map<string, () => void>();
let prepared: Promise<unknown> | undefined;

/** Android asks for permission only once there is a channel. */
function prepare() {
  if (prepared) return prepared;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    openers.get(notification.request.identifier)?.(),
  );
  prepared = Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Visitor Sign',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return prepared;
}

const accessOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'blocked';

export const notificationAccess = async () => accessOf(await Notifications.getPermissionsAsync());

export async function askForNotifications(): Promise<NotificationAccess> {
  await prepare();
  return accessOf(await Notifications.requestPermissionsAsync());
}

/** Whether it was shown. */
export async function raiseNotification({ id, title, body, onOpen }: LocalNotification): Promise<boolean> {
  if ((await notificationAccess()) !== 'granted') return false;
  await prepare();
  openers.set(id, onOpen);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

import type { LocalNotification, NotificationAccess } from './notification-types';

const ACCESS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

/** Browsers offer notifications only on HTTPS or loopback. */
export const notificationAccess = async (): Promise<NotificationAccess> =>
  'Notification' in window && window.isSecureContext ? ACCESS[Notification.permission] : 'unsupported';

export async function askForNotifications(): Promise<NotificationAccess> {
  const access = await notificationAccess();
  return access === 'askable' ? ACCESS[await Notification.requestPermission()] : access;
}

/** Whether it was shown. */
export async function raiseNotification({ id, title, body, onOpen }: LocalNotification): Promise<boolean> {
  if ((await notificationAccess()) !== 'granted') return false;
  try {
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => {
      window.focus();
      shown.close();
      onOpen();
    };
    return true;
  } catch {
    // Browsers on phones show notifications only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    await worker?.showNotification(title, { body, tag: id });
    return worker !== undefined;
  }
}

import type { Push } from '@visitor-sign/core/notifications';
import { router } from 'expo-router';
import type { Client } from '@/api';
import { raiseNotification } from '@/platform/notifications';

/** Raises a notification, and confirms it if it was shown. Unconfirmed, the server offers it again. */
export function receivePush({ id, title, body, data: { visitId } }: Push, api: Client): void {
  const onOpen = () => router.navigate({ pathname: '/admin', params: visitId ? { visit: visitId } : {} });
  raiseNotification({ id, title, body, onOpen })
    .then((shown) => shown && api.post(`/me/pushes/${id}/receipt`))
    .catch(() => undefined);
}

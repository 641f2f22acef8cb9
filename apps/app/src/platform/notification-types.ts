export type NotificationAccess = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface LocalNotification {
  /** One raised again with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  onOpen(): void;
}

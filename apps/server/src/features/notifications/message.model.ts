import type { Context } from '../../context.ts';
import type { NotificationRow } from './notifications.repository.ts';

/** What is to be said, before any channel gives it a form. All of it is plain text. */
export interface Message {
  subject: string;
  /** One sentence that is enough by itself. */
  lead: string;
  details: { label: string; value: string }[];
  /** Where the whole of it can be read. */
  link: string;
}

/** Writes a message when it is sent, from the data as it then is. */
export type Composer = (ctx: Context, notification: NotificationRow) => Promise<Message>;

declare module '../../context.ts' {
  interface Feature {
    /** By the kind of notification that each writes. */
    composers?: Record<string, Composer>;
  }
}

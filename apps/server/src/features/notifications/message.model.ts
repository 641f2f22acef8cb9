import type { Language } from '@visitor-sign/core/common';
import type { Context } from '../../context.ts';
import type { NotificationRow } from './notifications.repository.ts';

export interface Link {
  label: string;
  url: string;
}

export interface InlinePicture {
  content: Buffer;
  contentType: string;
  alt: string;
  /** As shown, in pixels. */
  width: number;
  /** Shown above the heading, with round corners. */
  portrait?: true;
}

/** What is to be said, before any channel gives it a form. All of it is plain text. */
export interface Message {
  subject: string;
  /** One sentence that is enough by itself. */
  lead: string;
  paragraphs?: string[];
  details?: { label: string; value: string }[];
  /** Buttons, of which the first is the main one. */
  actions?: Link[];
  /** Where the whole of it can be read. */
  link?: Link;
  language?: Language;
  /** Shown as a warning, and sent as important. */
  alarm?: true;

  // For e-mail only.
  pictures?: InlinePicture[];
  attachments?: { filename: string; content: Buffer | string; contentType: string }[];
  calendar?: { method: 'REQUEST' | 'CANCEL' | 'PUBLISH'; content: string };
  replyTo?: string;
  /** `oneClickUrl` takes the POST that a mail program's own button sends. */
  unsubscribe?: Link & { oneClickUrl: string };

  /** In place of the lead and the details. */
  sms?: string;
  /** Always ends the SMS, in place of a link that ends only one that is cut. */
  smsEnding?: string;
  /** The one line for Slack, in place of the lead. */
  chat?: string;
}

/** Writes a message when it is sent, from the data as it then is. Null if it is no longer due. */
export type Composer = (ctx: Context, notification: NotificationRow) => Promise<Message | null>;

export interface ReceivedSms {
  /** In E.164 if it can be read as such. */
  from: string;
  body: string;
  /** Known only where it came through an account's own Twilio number. */
  accountId: string | null;
}

declare module '../../context.ts' {
  interface Feature {
    /** By the kind of notification that each writes. */
    composers?: Record<string, Composer>;
    /** Called for every text that comes in, outside any write. After a crash it may be called again. */
    onSms?(ctx: Context, sms: ReceivedSms): Promise<void>;
    /** Called once a message has failed for good, outside any write. */
    onMessageFailed?(ctx: Context, notification: NotificationRow): Promise<void>;
  }
}

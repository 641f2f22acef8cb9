import { setMaxListeners } from 'node:events';
import type { SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings.ts';
import type { Delivery, Envelope } from './delivery.ts';
import { type Mailer, outboxMailer, type Relay } from './email.ts';
import { FileStore } from './file-store.ts';
import { createPost, type Post } from './http-post.ts';
import { Mailers } from './mailers.ts';
import { writeSms } from './sms-outbox.ts';
import { sendByTwilio, type TwilioAccount } from './twilio.ts';

/** A request that is cut off is sent again after the restart, so one on its way gets this long to be answered. */
const SETTLE_MS = 2000;

/** The way out for every message. Each has one recipient, so that each has an outcome of its own. */
export interface Messenger {
  outbox: FileStore;
  /** With no relay, it is left in the outbox. */
  sendEmail(to: string, mail: SendMailOptions, envelope: Envelope, relay: Relay | null): Promise<Delivery>;
  /** With no Twilio account, it is left in the outbox. */
  sendSms(to: string, body: string, envelope: Envelope, twilio: TwilioAccount | null): Promise<Delivery>;
  post: Post;
  /** Aborted when the server stops. */
  closing: AbortSignal;
  /** Keeps `close` waiting until this work is over, so that its outcome is still recorded. */
  stayOpenFor(work: Promise<void>): void;
  close(): Promise<void>;
}

export function createMessenger({ dataFolder, webhookNetworks }: Settings): Messenger {
  const outbox = new FileStore(dataFolder, 'outbox');
  const closing = new AbortController();
  const cutOff = new AbortController();
  setMaxListeners(0, closing.signal, cutOff.signal);
  const post = createPost(webhookNetworks, cutOff.signal);
  const mailers = new Mailers(post);
  const working = new Set<Promise<void>>();
  let toOutbox: Promise<Mailer> | undefined;

  function mailerFor(accountId: string, relay: Relay | null): Promise<Mailer> {
    if (relay) return mailers.of(accountId, relay);
    toOutbox ??= outboxMailer(outbox);
    return toOutbox;
  }

  return {
    outbox,
    async sendEmail(to, mail, envelope, relay) {
      const mailer = await mailerFor(envelope.accountId, relay);
      const messageId = `<${envelope.id}@visitor-sign>`;
      return mailer.send({ ...mail, to: { name: '', address: to }, messageId }, envelope);
    },
    sendSms: (to, body, envelope, twilio) =>
      twilio ? sendByTwilio(post, twilio, to, body) : writeSms(outbox, to, body, envelope),
    post,
    closing: closing.signal,
    stayOpenFor(work) {
      working.add(work);
      void work.finally(() => working.delete(work));
    },
    async close() {
      closing.abort();
      const timer = setTimeout(() => cutOff.abort(), SETTLE_MS);
      while (working.size > 0) await Promise.all(working);
      clearTimeout(timer);
      cutOff.abort();
      await mailers.close();
    },
  };
}

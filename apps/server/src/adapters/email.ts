import type { SendMailOptions } from 'nodemailer';
import { type Delivery, type Envelope, PermanentFailure } from './delivery.ts';
import type { FileStore } from './file-store.ts';

export interface Mailer {
  send(mail: SendMailOptions, envelope: Envelope): Promise<Delivery>;
  close(): void;
}

/** Low enough that a second attempt still comes within a minute of the sign-in. */
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export async function smtpMailer(url: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  // Microsoft 365 allows a mailbox three connections.
  const transport = createTransport({ url, pool: true, maxConnections: 3, ...TIMEOUTS });
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error: Error & { responseCode?: number }) => {
        throw (error.responseCode ?? 0) >= 500 ? new PermanentFailure(error.message) : error;
      });
      return { status: 'sent' };
    },
    close: () => transport.close(),
  };
}

export async function outboxMailer(outbox: FileStore): Promise<Mailer> {
  const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
  return {
    async send(mail, { id }) {
      const outboxFile = `email/${id}.eml`;
      await outbox.put(outboxFile, await new MailComposer(mail).compile().build());
      return { status: 'waiting', outboxFile };
    },
    close() {},
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitFor } from '../../scripts/harness/wait.ts';

type Received = ParsedMail & { recipients: string[] };
type Wanted = { to?: string; subject?: RegExp; text?: RegExp };

/** A real SMTP server on loopback that keeps what it is sent. */
export class Mailbox implements AsyncDisposable {
  readonly messages: Received[] = [];
  /** Addresses that are turned down with a 550. */
  readonly unknown = new Set<string>();
  readonly #smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, done) => done(this.unknown.has(address) ? new Error('No such user') : null),
    onData: (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        this.messages.push({ ...mail, recipients });
        done();
      }, done);
    },
  });

  static async open() {
    const mailbox = new Mailbox();
    // Tests kill the sender in mid-sentence.
    mailbox.#smtp.on('error', () => {});
    await once(mailbox.#smtp.listen(0, '127.0.0.1'), 'listening');
    return mailbox;
  }

  get url() {
    return `smtp://127.0.0.1:${(this.#smtp.server.address() as AddressInfo).port}`;
  }

  matching({ to, subject, text }: Wanted) {
    return this.messages.filter(
      (mail) =>
        (!to || mail.recipients.includes(to)) &&
        (!subject || subject.test(mail.subject ?? '')) &&
        (!text || text.test(mail.text ?? '')),
    );
  }

  waitFor(wanted: Wanted = {}) {
    const received = () => this.messages.map((mail) => `${mail.recipients}: ${mail.subject}`);
    return waitFor(
      () => this.matching(wanted)[0],
      () => `an e-mail with ${Object.values(wanted).join(', ')}. Received: ${JSON.stringify(received())}`,
    );
  }

  [Symbol.asyncDispose]() {
    return new Promise<void>((resolve) => this.#smtp.close(resolve));
  }
}

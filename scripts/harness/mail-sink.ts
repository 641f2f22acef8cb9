import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../lib/free-port.ts';

/** A real SMTP server on loopback that can go away and come back. It keeps no message, only a count. */
export class MailSink implements AsyncDisposable {
  /** How often each message has been taken, by the id that it has in the server's outbox. */
  readonly copies = new Map<string, number>();
  /** While set, it says nothing to a message that has been handed to it, and drops it. */
  swallows = false;
  swallowed = 0;
  readonly url: string;
  readonly #port: number;
  #server: SMTPServer | undefined;

  private constructor(port: number) {
    this.#port = port;
    this.url = `smtp://127.0.0.1:${port}`;
  }

  static async open() {
    const sink = new MailSink(await freePort());
    await sink.start();
    return sink;
  }

  /** Messages that were taken more than once. */
  get repeats() {
    return this.copies.values().reduce((sum, copies) => sum + copies - 1, 0);
  }

  async start() {
    const server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      closeTimeout: 1,
      onData: (stream, _session, done) => {
        text(stream).then((message) => {
          if (this.swallows) return void this.swallowed++;
          const id = /^Message-ID: <(.*)@/im.exec(message)?.[1] ?? '';
          this.copies.set(id, (this.copies.get(id) ?? 0) + 1);
          done();
        }, done);
      },
    });
    // A sender that is killed resets its connections.
    server.on('error', () => {});
    await new Promise<void>((resolve) => server.listen(this.#port, '127.0.0.1', resolve));
    this.#server = server;
  }

  async [Symbol.asyncDispose]() {
    await this.stop();
  }

  async stop() {
    const server = this.#server;
    this.#server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }
}

import { type Mailer, type OpenMailer, type Relay, smtpMailer } from './email.ts';
import type { Post } from './http-post.ts';

interface Entry {
  settings: string;
  opened: Promise<OpenMailer>;
  until: number;
}

/** Each account has connections of its own, so that none waits behind another's mail. */
export class Mailers {
  readonly #post: Post;
  readonly #byAccount = new Map<string, Entry>();

  constructor(post: Post) {
    this.#post = post;
  }

  async of(accountId: string, relay: Relay): Promise<Mailer> {
    const settings = JSON.stringify(relay);
    let entry = this.#byAccount.get(accountId);
    if (entry?.settings !== settings || entry.until <= Date.now()) {
      void this.#drop(accountId);
      entry = { settings, opened: smtpMailer(relay, this.#post), until: Number.POSITIVE_INFINITY };
      this.#byAccount.set(accountId, entry);
    }
    try {
      const { mailer, until } = await entry.opened;
      entry.until = until;
      return mailer;
    } catch (error) {
      entry.until = 0;
      throw error;
    }
  }

  /** What is being sent still finishes, and the next message connects and logs in afresh. */
  async #drop(accountId: string): Promise<void> {
    const entry = this.#byAccount.get(accountId);
    this.#byAccount.delete(accountId);
    (await entry?.opened.catch(() => undefined))?.mailer.close();
  }

  async close(): Promise<void> {
    await Promise.all([...this.#byAccount.keys()].map((accountId) => this.#drop(accountId)));
  }
}

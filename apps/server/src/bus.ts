import { EventEmitter } from 'node:events';
import type { LiveEvent } from '@visitor-sign/core/live';
import type { Role } from '@visitor-sign/core/users';

export type Audience =
  /** Staff of at least this role, who work in the building if one is named. */
  | { to: 'staff'; least: Role; buildingId?: string }
  /** One user, and with `only` only while they have that very role. */
  | { to: 'user'; userId: string; only?: Role }
  | { to: 'kiosks'; buildingId?: string }
  /** The passes that are open on visitors' phones, or only one visit's. */
  | { to: 'passes'; visitId?: string };

/** Plain data, so that it can also travel between processes. */
export type Notice =
  | { kind: 'event'; audience: Audience; event: LiveEvent }
  /** What a user or kiosk may see has changed, so its sockets must be checked again. */
  | { kind: 'access'; id: string };

/** Carries what has just been committed to whoever is listening to that account. */
export class Bus {
  readonly #accounts = new EventEmitter().setMaxListeners(0);

  publish(accountId: string, audience: Audience, event: LiveEvent): void {
    this.#accounts.emit(accountId, { kind: 'event', audience, event } satisfies Notice);
  }

  /** Tells reception and above that something under an API path has changed. */
  changed(accountId: string, resource: string): void {
    this.publish(accountId, { to: 'staff', least: 'reception' }, { type: 'changed', resource });
  }

  /** Tells kiosks to fetch one of their caches again. */
  refreshKiosks(accountId: string, resource: string): void {
    this.publish(accountId, { to: 'kiosks' }, { type: 'changed', resource });
  }

  accessChanged(accountId: string, id: string): void {
    this.#accounts.emit(accountId, { kind: 'access', id } satisfies Notice);
  }

  /** Gives the way to stop listening. */
  subscribe(accountId: string, listener: (notice: Notice) => void): () => void {
    this.#accounts.on(accountId, listener);
    return () => this.#accounts.off(accountId, listener);
  }
}

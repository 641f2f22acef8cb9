import { EventEmitter } from 'node:events';
import type { LiveEvent } from '@visitor-sign/core/live';
import type { Role } from '@visitor-sign/core/users';
import type { Peers } from './db/peers/peers.ts';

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
  | { kind: 'access'; id: string }
  /** Notices from other processes may have been missed, so all that was loaded must be loaded again. */
  | { kind: 'gap' };

/** Carries what has just been committed to whoever is listening to that account. */
export class Bus {
  readonly #accounts = new EventEmitter().setMaxListeners(0);
  #peers: Peers | undefined;

  /** False while notices from other processes cannot arrive. */
  get isWhole(): boolean {
    return this.#peers?.isLinked ?? true;
  }

  shareWith(peers: Peers): void {
    this.#peers = peers;
    peers.listen<[string, Notice]>('notice', ([accountId, notice]) => this.#accounts.emit(accountId, notice));
    peers.onGap(() => {
      for (const accountId of this.#accounts.eventNames())
        this.#accounts.emit(accountId, { kind: 'gap' } satisfies Notice);
    });
  }

  publish(accountId: string, audience: Audience, event: LiveEvent): void {
    this.#send(accountId, { kind: 'event', audience, event });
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
    this.#send(accountId, { kind: 'access', id });
  }

  /** Gives the way to stop listening. */
  subscribe(accountId: string, listener: (notice: Notice) => void): () => void {
    this.#accounts.on(accountId, listener);
    return () => this.#accounts.off(accountId, listener);
  }

  #send(accountId: string, notice: Notice): void {
    if (this.#peers) this.#peers.broadcast('notice', [accountId, notice]);
    else this.#accounts.emit(accountId, notice);
  }
}

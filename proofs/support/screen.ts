import type { LiveEvent } from '@visitor-sign/core/live';
import type { Visit } from '@visitor-sign/core/visits';
import type { Api } from '../../scripts/harness/api.ts';
import { openLive, refresher } from '../../scripts/harness/app-client.ts';

/** A console's list of who is inside, kept as the app keeps it: loaded at each connection, then by events alone. */
export class Screen implements Disposable {
  /** Every event, as it came. */
  readonly heard: LiveEvent[] = [];
  isLive = false;
  readonly #inside = new Set<string>();
  readonly #over = new AbortController();

  constructor(api: Api) {
    const load = refresher(async () => {
      const from = this.heard.length;
      const visits = await api.list<Visit>('visits?status=onSite');
      this.#inside.clear();
      for (const visit of visits) this.#show(visit);
      for (const event of this.heard.slice(from)) if (event.type === 'visit') this.#show(event.visit);
    }, this.#over.signal);
    const socket = openLive({
      token: api.session?.token ?? '',
      onEvent: (event) => {
        this.heard.push(event);
        if (event.type === 'visit') this.#show(event.visit);
      },
      onStatus: (status) => {
        this.isLive = status === 'live';
        if (this.isLive) load();
      },
    });
    this.#over.signal.addEventListener('abort', socket.close);
  }

  shows(visitIds: Set<string>): boolean {
    return this.#inside.symmetricDifference(visitIds).size === 0;
  }

  [Symbol.dispose]() {
    this.#over.abort();
  }

  #show({ id, status }: Visit) {
    if (status === 'signedIn') this.#inside.add(id);
    else this.#inside.delete(id);
  }
}

import { randomUUID } from 'node:crypto';
import { Agent, type IncomingMessage, request } from 'node:http';
import { finished } from 'node:stream/promises';
import type { LiveEvent } from '@visitor-sign/core/live';
import { createQueue, type NewFact, type Sender, startSender } from '@visitor-sign/core/queue';
import { MINUTE } from '@visitor-sign/core/time';
import { memoryQueueStorage } from '../../packages/core/src/testing/memory-queue-storage.ts';
import type { Api } from './api.ts';
import { openLive, pollWithoutSocket, refresher } from './app-client.ts';
import { setServerAddress } from './server-address.ts';
import type { Site } from './site.ts';

const CACHES = ['config', 'staff', 'watchlist', 'invitations', 'presence', 'roll-calls'];
/** As long as the app waits for an answer. */
const PATIENCE_MS = 15_000;
/** The app fetches these even while its socket is up. */
const ROLL_CALLS_EVERY = 2 * MINUTE;

type Content<Fact = NewFact> = Fact extends unknown ? Omit<Fact, 'id' | 'at'> : never;

/** A kiosk without a screen. It has the app's queue, sender and socket, and fetches what the app fetches. */
export class Tablet implements Disposable {
  readonly queue = createQueue(memoryQueueStorage(), () => {});
  /** How many requests got each status, with 0 for no answer. */
  readonly answers = new Map<number, number>();
  onEvent?: (event: LiveEvent) => void;
  /** Called for each fact that the server has said it holds. */
  onAcknowledged?: (id: string) => void;
  readonly #api: Api;
  readonly #site: Pick<Site, 'building' | 'visitorType' | 'host'>;
  readonly #over = new AbortController();
  /** As many connections as a browser opens. */
  readonly #agent = new Agent({ keepAlive: true, maxSockets: 6 });
  readonly #stale = new Set(CACHES);
  readonly #sender: Sender;
  #live = false;
  #online = false;

  constructor(api: Api, site: Pick<Site, 'building' | 'visitorType' | 'host'>) {
    this.#api = api;
    this.#site = site;
    this.#sender = startSender(this.queue, {
      buildingId: site.building.id,
      clock: {
        now: Date.now,
        after(ms, call) {
          const timer = setTimeout(call, ms);
          return () => clearTimeout(timer);
        },
      },
      random: Math.random,
      report: () => ({}),
      send: async (facts) => {
        const { text, status, headers } = await this.#call('sync', facts);
        return { status, body: JSON.parse(text), retryAfterMs: Number(headers['retry-after'] ?? 0) * 1000 };
      },
      keep: async (_presence, delivered) => {
        for (const { id } of delivered) this.onAcknowledged?.(id);
      },
      onLink: ({ state }) => {
        this.#online = state === 'online';
      },
    });
    this.#follow();
  }

  get isLive() {
    return this.#live;
  }

  /** Its socket is up, it has fetched every cache since, and the server has all its facts. */
  get isUpToDate() {
    return this.#live && this.#online && this.#stale.size === 0 && this.queue.entries().length === 0;
  }

  /** Gives the fact's id as soon as the tablet would show Done. */
  async record(content: Content): Promise<string> {
    const id = randomUUID();
    await this.queue.add({ ...content, id, at: Date.now() }, this.#site.building.id);
    this.#sender.wake();
    return id;
  }

  signIn(person: { name: string; email?: string }, hostUserId = this.#site.host.id) {
    const visitorTypeId = this.#site.visitorType.id;
    return this.record({ kind: 'signIn', arrival: { person, visitorTypeId, hostUserId } });
  }

  [Symbol.dispose]() {
    this.#over.abort();
    this.#sender.stop();
    this.#agent.destroy();
  }

  /** Not `fetch`, which costs thousands of tablets in one process more than it costs the server. */
  async #call(part: string, body?: object) {
    let status = 0;
    try {
      const { promise, resolve, reject } = Promise.withResolvers<IncomingMessage>();
      const call = request(this.#api.url(`/device/${part}`), {
        agent: this.#agent,
        method: body ? 'POST' : 'GET',
        headers: this.#api.headers(body && 'application/json'),
      });
      const timer = setTimeout(() => call.destroy(new Error('No answer')), PATIENCE_MS);
      call
        .on('response', resolve)
        .on('error', reject)
        .on('close', () => clearTimeout(timer));
      call.end(JSON.stringify(body));
      const response = await promise;
      const chunks: Buffer[] = [];
      // Of a list, only the start is kept, where the staff's version is.
      await finished(response.on('data', (chunk) => (body || chunks.length === 0) && chunks.push(chunk)));
      status = response.statusCode ?? 0;
      return { status, text: String(Buffer.concat(chunks)), headers: response.headers };
    } finally {
      this.answers.set(status, (this.answers.get(status) ?? 0) + 1);
    }
  }

  #follow() {
    const { signal } = this.#over;
    let staffVersion = '';
    const load = (part: string) => async () => {
      const wasLive = this.#live;
      const { status, text } = await this.#call(part === 'staff' ? `staff?held=${staffVersion}` : part);
      if (status !== 200 && status !== 204) throw new Error(`${part} answered ${status}`);
      if (part === 'staff') staffVersion = /^{"version":"(.*?)"/.exec(text)?.[1] ?? staffVersion;
      if (wasLive) this.#stale.delete(part);
    };
    const refreshers = new Map(CACHES.map((part) => [part, refresher(load(part), signal)]));
    const refreshAll = () => {
      for (const refresh of refreshers.values()) refresh();
    };
    setServerAddress(this.#api.origin);
    const socket = openLive({
      token: this.#api.session?.token ?? '',
      onHeard: pollWithoutSocket(refreshAll, () => this.#online, signal),
      onEvent: (event) => {
        if (event.type === 'changed') refreshers.get(event.resource)?.();
        this.onEvent?.(event);
      },
      onStatus: (status) => {
        this.#live = status === 'live';
        for (const part of CACHES) this.#stale.add(part);
        if (this.#live) refreshAll();
        this.#sender.wake();
      },
    });
    const renewal = setInterval(() => refreshers.get('roll-calls')?.(), ROLL_CALLS_EVERY);
    signal.addEventListener('abort', () => {
      clearInterval(renewal);
      socket.close();
    });
    refreshAll();
  }
}

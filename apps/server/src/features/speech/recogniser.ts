import type { SpeechResult } from '@visitor-sign/core/speech';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { startProcess, type Thread } from '../../jobs/thread.ts';
import { takeTurns } from '../../jobs/turns.ts';
import { listBuildingStaff } from '../users/index.ts';
import type { Order, RecogniserApi } from './recogniser.worker.ts';

/** The model takes far more memory than the rest of the server, so it is let go between visitors. */
const IDLE_MS = 5 * 60_000;
/** Behind more clips than this, a visitor is better off typing. */
export const MAX_QUEUED = 6;

interface Place {
  accountId: string;
  buildingId: string;
}

/** Owns the process that holds the model, and hands it one job at a time. */
export class Recogniser {
  readonly #ctx: Context;
  readonly #idleMs: number;
  readonly #process: Thread<RecogniserApi>;
  /** The buildings whose hosts the process has, each with the way to stop watching for changes. */
  readonly #known = new Map<string, () => void>();
  readonly #takeTurn = takeTurns();
  #queued = 0;
  #idle: NodeJS.Timeout | undefined;

  constructor(ctx: Context, idleMs = IDLE_MS) {
    this.#ctx = ctx;
    this.#idleMs = idleMs;
    this.#process = startProcess(new URL('./recogniser.worker.ts', import.meta.url), ctx.closing);
  }

  get isLoaded(): boolean {
    return this.#process.isRunning();
  }

  prepare(place: Place): Promise<void> {
    return this.#inTurn(() => this.#teachHosts(place));
  }

  recognise({ accountId, ...order }: Order & Place): Promise<SpeechResult> {
    return this.#inTurn(async () => {
      if (order.field.kind === 'host') await this.#teachHosts({ accountId, buildingId: order.buildingId });
      return this.#process.call('recognise', order);
    });
  }

  async #inTurn<T>(job: () => Promise<T>): Promise<T> {
    if (this.#queued >= MAX_QUEUED)
      throw new HttpError(
        503,
        'speech_busy',
        'Too many people are speaking at once. Type the answer instead.',
      );
    this.#queued++;
    clearTimeout(this.#idle);
    try {
      return await this.#takeTurn(() => this.#load().then(job));
    } finally {
      if (--this.#queued === 0) this.#idle = setTimeout(() => this.#unload(), this.#idleMs).unref();
    }
  }

  async #load(): Promise<void> {
    if (this.isLoaded) return;
    for (const buildingId of this.#known.keys()) this.#forget(buildingId);
    await this.#process.call('load', this.#ctx.settings.speechFolder).catch(async (cause) => {
      await this.#process.stop();
      this.#ctx.log.error({ err: cause }, 'The speech model is damaged, or there is no memory for it');
      throw new HttpError(
        503,
        'speech_unavailable',
        "The speech model cannot be loaded. See the server's log.",
      );
    });
  }

  #unload(): void {
    void this.#takeTurn(this.#process.stop);
  }

  /** The very list that the building's kiosks hold, read again whenever they are told to fetch theirs. */
  async #teachHosts({ accountId, buildingId }: Place): Promise<void> {
    if (this.#known.has(buildingId)) return;
    const stopWatching = this.#ctx.bus.subscribe(accountId, (notice) => {
      const mayHaveChanged =
        notice.kind !== 'event' || (notice.event.type === 'changed' && notice.event.resource === 'staff');
      if (mayHaveChanged) this.#forget(buildingId);
    });
    this.#known.set(buildingId, stopWatching);
    try {
      const staff = await listBuildingStaff(this.#ctx.db.read, accountId, buildingId);
      await this.#process.call('learnHosts', {
        buildingId,
        hosts: staff.map(({ id, name }) => ({ id, name })),
      });
    } catch (error) {
      this.#forget(buildingId);
      throw error;
    }
  }

  #forget(buildingId: string): void {
    this.#known.get(buildingId)?.();
    this.#known.delete(buildingId);
  }
}

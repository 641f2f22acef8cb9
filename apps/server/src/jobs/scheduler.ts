import { hasDuty } from '../cluster/duty.ts';
import type { Context } from '../context.ts';
import type { Peers } from '../db/peers/peers.ts';

/** How often a process asks whether the one that runs the jobs has gone. */
const STAND_BY_MS = 2000;

/** Work that runs at start-up and then at intervals. One job never runs twice at once, even in two processes. */
export interface Job {
  name: string;
  everyMs: number;
  /** For work that each process must do for itself. All other jobs run in one of them. */
  everywhere?: true;
  /** Answers true if more work is waiting, to be run again at once. */
  run(ctx: Context): Promise<boolean>;
}

interface Loop {
  wake(): void;
  finished: Promise<void>;
}

/** Gives how long to wait before the next run. */
async function runOnce(ctx: Context, job: Job): Promise<number> {
  if (ctx.db.peers && !job.everywhere && !(await hasDuty(ctx, 'jobs'))) return STAND_BY_MS;
  try {
    return (await job.run(ctx)) ? 0 : job.everyMs;
  } catch (error) {
    ctx.log.error({ err: error, job: job.name }, 'Job failed');
    return job.everyMs;
  }
}

export class Scheduler {
  readonly #loops = new Map<string, Loop>();
  #stopped = false;
  #peers: Peers | undefined;

  start(ctx: Context, jobs: readonly Job[]): void {
    this.#peers = ctx.db.peers;
    this.#peers?.listen<string>('wake-job', (name) => this.#loops.get(name)?.wake());
    for (const job of jobs) {
      let alarm = Promise.withResolvers<void>();
      const loop = async () => {
        while (!this.#stopped) {
          alarm = Promise.withResolvers<void>();
          const waitMs = await runOnce(ctx, job);
          const timer = setTimeout(alarm.resolve, waitMs);
          await alarm.promise;
          clearTimeout(timer);
        }
      };
      this.#loops.set(job.name, { wake: () => alarm.resolve(), finished: loop() });
    }
  }

  /** Runs a job now, or as soon as its current run ends. */
  wake(name: string): void {
    this.#peers?.tell('wake-job', name);
    this.#loops.get(name)?.wake();
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    for (const loop of this.#loops.values()) loop.wake();
    await Promise.all([...this.#loops.values()].map((loop) => loop.finished));
  }
}

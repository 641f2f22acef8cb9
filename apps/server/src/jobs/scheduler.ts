import type { Context } from '../context.ts';

/** Work that runs at start-up and then at intervals. One job never runs twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  /** Answers true if more work is waiting, to be run again at once. */
  run(ctx: Context): Promise<boolean>;
}

interface Loop {
  wake(): void;
  finished: Promise<void>;
}

export class Scheduler {
  readonly #loops = new Map<string, Loop>();
  #stopped = false;

  start(ctx: Context, jobs: readonly Job[]): void {
    for (const job of jobs) {
      let alarm = Promise.withResolvers<void>();
      const loop = async () => {
        while (!this.#stopped) {
          alarm = Promise.withResolvers<void>();
          const more = await job
            .run(ctx)
            .catch((error) => ctx.log.error({ err: error, job: job.name }, 'Job failed'));
          const timer = setTimeout(alarm.resolve, more ? 0 : job.everyMs);
          await alarm.promise;
          clearTimeout(timer);
        }
      };
      this.#loops.set(job.name, { wake: () => alarm.resolve(), finished: loop() });
    }
  }

  /** Runs a job now, or as soon as its current run ends. */
  wake(name: string): void {
    this.#loops.get(name)?.wake();
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    for (const loop of this.#loops.values()) loop.wake();
    await Promise.all([...this.#loops.values()].map((loop) => loop.finished));
  }
}

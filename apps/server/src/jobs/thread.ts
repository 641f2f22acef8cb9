import { fork } from 'node:child_process';
import type { EventEmitter } from 'node:events';
import { constants, setPriority } from 'node:os';
import { parentPort, Worker } from 'node:worker_threads';

type Api<T> = { [Name in keyof T]: (input: never) => Promise<unknown> };
type Order = { id: number; name: string; input: unknown };
type Answer = { id: number } & ({ output: unknown } | { error: unknown });

export interface Thread<T extends Api<T>> {
  call<Name extends keyof T & string>(
    name: Name,
    input: Parameters<T[Name]>[0],
  ): Promise<Awaited<ReturnType<T[Name]>>>;
  isRunning(): boolean;
  /** Ends whatever it is doing, and frees its memory. */
  stop(): Promise<void>;
}

/** A worker or a child process. Both emit `message` and `error`. */
interface Runner {
  events: EventEmitter;
  lastEvent: 'exit' | 'close';
  send(order: Order): void;
  end(): Promise<unknown>;
}

function connect<T extends Api<T>>(launch: () => Runner, until: AbortSignal): Thread<T> {
  const waiting = new Map<number, PromiseWithResolvers<unknown>>();
  let runner: Runner | undefined;
  let nextId = 0;

  const stop = async () => void (await runner?.end());

  function start(): Runner {
    const started = launch();
    let cause: unknown = new Error('The thread ended');
    until.addEventListener('abort', stop);
    started.events.on('message', (answer: Answer) => {
      const order = waiting.get(answer.id);
      waiting.delete(answer.id);
      if ('output' in answer) order?.resolve(answer.output);
      else order?.reject(answer.error);
    });
    started.events.on('error', (error) => {
      cause = error;
    });
    started.events.on(started.lastEvent, () => {
      runner = undefined;
      until.removeEventListener('abort', stop);
      for (const order of waiting.values()) order.reject(cause);
      waiting.clear();
    });
    return started;
  }

  return {
    stop,
    isRunning: () => runner !== undefined,
    async call(name, input): Promise<Awaited<ReturnType<T[typeof name]>>> {
      until.throwIfAborted();
      const [id, answer] = [nextId++, Promise.withResolvers<unknown>()];
      runner ??= start();
      waiting.set(id, answer);
      runner.send({ id, name, input });
      return (await answer.promise) as Awaited<ReturnType<T[typeof name]>>;
    },
  };
}

interface ThreadOptions {
  workerData?: unknown;
  /** A limit also makes the thread collect its garbage sooner. */
  heapMb?: number;
}

/**
 * A thread that runs the module at `url`, which calls `serve`. It starts on first use, and again if it has
 * died. `until` ends it for good.
 */
export function startThread<T extends Api<T>>(
  url: URL,
  until: AbortSignal,
  { workerData, heapMb }: ThreadOptions = {},
): Thread<T> {
  // A small young heap keeps the thread's garbage from piling up between collections.
  const resourceLimits = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: heapMb };
  return connect(() => {
    const worker = new Worker(url, { workerData, resourceLimits });
    return {
      events: worker,
      lastEvent: 'exit',
      send: (order) => worker.postMessage(order),
      end: () => worker.terminate(),
    };
  }, until);
}

/** The same in a process of its own, for work whose memory a thread would not give back to the system. */
export function startProcess<T extends Api<T>>(url: URL, until: AbortSignal): Thread<T> {
  return connect(() => {
    const child = fork(url, { serialization: 'advanced', execArgv: ['--max-semi-space-size=4'] });
    const closed = new Promise((resolve) => child.once('close', resolve));
    return {
      events: child,
      // One that could not be started has no `exit`.
      lastEvent: 'close',
      send: (order) => child.send(order),
      end() {
        child.kill('SIGKILL');
        return closed;
      },
    };
  }, until);
}

/**
 * For a thread's long work, which must not keep the request thread from a busy processor. Only Linux gives a
 * thread a priority of its own: elsewhere this would lower the whole server's.
 */
export function giveWay(): void {
  try {
    if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // The server already runs lower than that, or a sandbox forbids it.
  }
}

/** Answers calls from the thread or process that started this one. */
export function serve<T extends Api<T>>(api: T): void {
  const answer = (message: Answer) =>
    parentPort ? parentPort.postMessage(message) : process.send?.(message);
  const parent: { on(event: 'message', listener: (order: Order) => void): unknown } = parentPort ?? process;
  parent.on('message', ({ id, name, input }) =>
    api[name as keyof T](input as never).then(
      (output) => answer({ id, output }),
      // A driver's own kind of error would lose its message on the way.
      (error) => answer({ id, error: new Error(error?.stack ?? String(error)) }),
    ),
  );
}

import { parentPort, Worker } from 'node:worker_threads';

type Api<T> = { [Name in keyof T]: (input: never) => Promise<unknown> };
type Order = { id: number; name: string; input: unknown };
type Answer = { id: number } & ({ output: unknown } | { error: unknown });

interface ThreadOptions {
  workerData?: unknown;
  /** A limit also makes the thread collect its garbage sooner. */
  heapMb?: number;
}

export interface Thread<T extends Api<T>> {
  call<Name extends keyof T & string>(
    name: Name,
    input: Parameters<T[Name]>[0],
  ): Promise<Awaited<ReturnType<T[Name]>>>;
  isRunning(): boolean;
  /** Ends whatever it is doing, and frees its memory. */
  stop(): Promise<void>;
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
  const waiting = new Map<number, PromiseWithResolvers<unknown>>();
  let worker: Worker | undefined;
  let nextId = 0;

  const stop = async () => void (await worker?.terminate());

  function start(): Worker {
    // A small young heap keeps the thread's garbage from piling up between collections.
    const started = new Worker(url, {
      workerData,
      resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: heapMb },
    });
    let cause: unknown = new Error('The thread ended');
    until.addEventListener('abort', stop);
    started.on('message', (answer: Answer) => {
      const order = waiting.get(answer.id);
      waiting.delete(answer.id);
      if ('output' in answer) order?.resolve(answer.output);
      else order?.reject(answer.error);
    });
    started.on('error', (error) => {
      cause = error;
    });
    started.on('exit', () => {
      worker = undefined;
      until.removeEventListener('abort', stop);
      for (const order of waiting.values()) order.reject(cause);
      waiting.clear();
    });
    return started;
  }

  return {
    stop,
    isRunning: () => worker !== undefined,
    async call(name, input): Promise<Awaited<ReturnType<T[typeof name]>>> {
      until.throwIfAborted();
      const [id, answer] = [nextId++, Promise.withResolvers<unknown>()];
      waiting.set(id, answer);
      worker ??= start();
      worker.postMessage({ id, name, input } satisfies Order);
      return (await answer.promise) as Awaited<ReturnType<T[typeof name]>>;
    },
  };
}

/** Answers calls from the thread that started this one. */
export function serve<T extends Api<T>>(api: T): void {
  const answer = (message: Answer) => parentPort?.postMessage(message);
  parentPort?.on('message', ({ id, name, input }: Order) =>
    api[name as keyof T](input as never).then(
      (output) => answer({ id, output }),
      // A driver's own kind of error would lose its message on the way.
      (error) => answer({ id, error: new Error(error?.stack ?? String(error)) }),
    ),
  );
}

import { PrinterFault } from '../printers/index.ts';

export interface WireEvents {
  opened(): void;
  data(bytes: Iterable<number>): void;
  closed(broken: boolean): void;
}

/** One TCP connection. */
export interface Wire {
  write(bytes: Uint8Array, written: () => void): void;
  /** Says that nothing more comes. A printer closes its side once it has read it all. */
  end(): void;
  /** Drops the connection and whatever is unsent. */
  drop(): void;
}

/** The way to one printer: `node:net` on the server, a native socket on a tablet. */
export interface PrinterPorts {
  connect(events: WireEvents): Wire;
  /** Gives the way to cancel. */
  after(ms: number, call: () => void): () => void;
  /** A Brother's status block, where it can be had. */
  askBrother?(): Promise<Uint8Array | null>;
}

export const CONNECT_MS = 2500;
export const TAKE_JOB_MS = 6000;
/** Longer than any status. Whatever else is at the address can make us hold no more. */
const MAX_ANSWER_BYTES = 256;

export type Link = ReturnType<typeof openLink>;

/** A connection on which nothing waits for ever. */
export function openLink({ connect, after }: PrinterPorts) {
  const state = { opened: false, closed: false, broken: false, answer: [] as number[] };
  let wake = () => {};
  const note = (change: Partial<typeof state>) => {
    Object.assign(state, change);
    wake();
  };
  const wire = connect({
    opened: () => note({ opened: true }),
    data: (bytes) => note({ answer: [...state.answer, ...bytes].slice(0, MAX_ANSWER_BYTES) }),
    closed: (broken) => note({ closed: true, broken: state.broken || broken }),
  });

  /** Answers whether it came true before the time ran out or the connection closed. */
  function until(isTrue: () => unknown, ms: number): Promise<boolean> {
    return new Promise((resolve) => {
      const cancel = after(ms, () => resolve(false));
      wake = () => {
        if (!isTrue() && !state.closed) return;
        cancel();
        resolve(Boolean(isTrue()));
      };
      wake();
    });
  }

  return {
    async opened() {
      if (!(await until(() => state.opened, CONNECT_MS))) throw new PrinterFault('unreachable');
    },
    async write(bytes: ArrayLike<number>) {
      let written = false;
      if (!state.closed)
        wire.write(bytes instanceof Uint8Array ? bytes : Uint8Array.from(bytes), () => {
          written = true;
          wake();
        });
      if (!(await until(() => written, TAKE_JOB_MS))) throw new PrinterFault('stalled');
    },
    /** Waits for an answer that `read` understands, and uses it up. */
    async hear<T>(read: (answer: number[]) => T | null, ms: number): Promise<T | null> {
      if (!(await until(() => read(state.answer), ms))) return null;
      return read(state.answer.splice(0));
    },
    pause: (ms: number) => until(() => false, ms),
    /** A whole job fits in the network's buffers, so only the printer's closing shows that it was read. */
    async end() {
      if (!state.closed) wire.end();
      if (!(await until(() => state.closed && !state.broken, TAKE_JOB_MS))) throw new PrinterFault('stalled');
    },
    drop() {
      if (!state.closed) wire.drop();
    },
  };
}

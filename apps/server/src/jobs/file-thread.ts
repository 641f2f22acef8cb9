import { setImmediate as nextTurn } from 'node:timers/promises';
import { giveWay, serve } from './thread.ts';

/** A file that is made as it is read, in so many lines or pages. */
export interface MadeFile<Facts> {
  parts: number;
  /** Text is best left as text: spent buffers are collected late, and pile up. */
  content: AsyncIterator<Uint8Array | string>;
  facts: Facts;
}

export interface FileApi<Order, Facts> {
  open(order: Order): Promise<{ parts: number; facts: Facts }>;
  /** Null at the end. */
  pull(nothing: null): Promise<Uint8Array | string | null>;
}

/** Makes this thread one that writes a single file, no faster than it is asked for. */
export function serveFile<Order, Facts>(make: (order: Order) => Promise<MadeFile<Facts>>): void {
  let content: MadeFile<Facts>['content'] | undefined;
  let ahead: Promise<IteratorResult<Uint8Array | string>> | undefined;
  giveWay();
  serve<FileApi<Order, Facts>>({
    async open(order) {
      const file = await make(order);
      content = file.content;
      return { parts: file.parts, facts: file.facts };
    },
    async pull() {
      // A thread that died and was started again must not pass half a file off as whole.
      if (!content) throw new Error('No file is open');
      const { value = null } = await (ahead ?? content.next());
      const next = content.next.bind(content);
      // One chunk is made while the last is on its way. If that fails, the next pull hears of it.
      ahead = nextTurn().then(() => next());
      ahead.catch(() => {});
      return value;
    },
  });
}

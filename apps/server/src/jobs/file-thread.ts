import { serve } from './thread.ts';

/** A file that is made as it is read, in so many lines or pages. */
export interface MadeFile<Facts> {
  parts: number;
  content: AsyncIterator<Uint8Array>;
  facts: Facts;
}

export interface FileApi<Order, Facts> {
  open(order: Order): Promise<{ parts: number; facts: Facts }>;
  /** Null at the end. */
  pull(nothing: null): Promise<Uint8Array | null>;
}

/** Makes this thread one that writes a single file, no faster than it is asked for. */
export function serveFile<Order, Facts>(make: (order: Order) => Promise<MadeFile<Facts>>): void {
  let file: MadeFile<Facts> | undefined;
  serve<FileApi<Order, Facts>>({
    async open(order) {
      file = await make(order);
      return { parts: file.parts, facts: file.facts };
    },
    pull: async () => (await file?.content.next())?.value ?? null,
  });
}

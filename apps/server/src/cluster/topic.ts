import type { Context } from '../context.ts';

/** Something in memory that the processes on one database keep each other told of. */
export interface Topic<Data = never> {
  name: string;
  hear(ctx: Context, data: Data): void;
  /** Does nothing on SQLite. */
  tell(ctx: Context, data: Data): void;
}

declare module '../context.ts' {
  interface Feature {
    topics?: Topic[];
  }
}

export function topic<Data>(name: string, hear: Topic<Data>['hear']): Topic<Data> {
  return { name, hear, tell: (ctx, data) => ctx.db.peers?.tell(name, data) };
}

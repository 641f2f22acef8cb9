import { type Context, perServer } from '../../context.ts';

/** Consoles reload their lists on each notice, so a burst of outcomes makes one. */
const GATHER_MS = 250;

const gatheringOf = perServer(() => new Set<string>());

export function announceChange(ctx: Context, accountId: string): void {
  const gathering = gatheringOf(ctx);
  if (gathering.has(accountId)) return;
  gathering.add(accountId);
  setTimeout(() => {
    gathering.delete(accountId);
    ctx.bus.changed(accountId, 'notifications');
  }, GATHER_MS).unref();
}

import type { RollCallChange } from '@visitor-sign/core/emergency';
import type { Context } from '../../context.ts';
import { refreshPasses } from '../phone/index.ts';
import type { VisitWrite } from '../visits/index.ts';

type Write = Pick<VisitWrite, 'ctx' | 'tx'>;

export function tellDevices(ctx: Context, accountId: string, change: RollCallChange): void {
  const { buildingId } = change;
  const event = { type: 'rollCall', ...change } as const;
  ctx.bus.publish(accountId, { to: 'staff', least: 'reception', buildingId }, event);
  ctx.bus.publish(accountId, { to: 'kiosks', buildingId }, event);
}

/** Tells every device that keeps the building's list, once the write is durable. */
export function publishChange({ ctx, tx }: Write, accountId: string, change: RollCallChange): void {
  tx.afterCommit(() => {
    tellDevices(ctx, accountId, change);
    if (!change.reload) return;
    ctx.bus.changed(accountId, 'emergencies');
    refreshPasses(ctx, accountId);
  });
}

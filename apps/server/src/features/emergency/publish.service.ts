import type { RollCallChange } from '@visitor-sign/core/emergency';
import { refreshPasses } from '../phone/index.ts';
import type { VisitWrite } from '../visits/index.ts';

type Write = Pick<VisitWrite, 'ctx' | 'tx'>;

/** Tells every device that keeps the building's list, once the write is durable. */
export function publishChange({ ctx, tx }: Write, accountId: string, change: RollCallChange): void {
  const { buildingId } = change;
  tx.afterCommit(() => {
    const event = { type: 'rollCall', ...change } as const;
    ctx.bus.publish(accountId, { to: 'staff', least: 'reception', buildingId }, event);
    ctx.bus.publish(accountId, { to: 'kiosks', buildingId }, event);
    if (!change.reload) return;
    ctx.bus.changed(accountId, 'emergencies');
    refreshPasses(ctx, accountId);
  });
}

import type { VisitChange, VisitWrite } from './stays.service.ts';
import { asSeenByHost, toVisit } from './visits.model.ts';

/** Shows a change to the building's reception, and to an employee whose own visit or visitor it is. */
export async function publishVisit({ ctx, tx, config }: VisitWrite, { after }: VisitChange): Promise<void> {
  tx.afterCommit(() => {
    const { accountId, buildingId } = after;
    const visit = toVisit(config, after);
    ctx.bus.publish(accountId, { to: 'staff', least: 'reception', buildingId }, { type: 'visit', visit });
    const userId = after.hostUserId ?? after.employeeUserId;
    if (userId)
      ctx.bus.publish(
        accountId,
        { to: 'user', userId, only: 'employee' },
        { type: 'visit', visit: asSeenByHost(visit) },
      );
  });
}

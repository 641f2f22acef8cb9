import { worksEverywhere } from '@visitor-sign/core/users';
import { NotPermitted } from '../../http/errors.ts';
import type { Guard } from '../../http/route.ts';
import { requireBuilding, type StaffCaller, staff } from '../access/index.ts';

/** What serves the whole account would show an admin of one building the visitors of the others. */
export function requireScope(caller: StaffCaller, buildingId: string | null): void {
  if (buildingId) requireBuilding(caller, buildingId);
  else if (!worksEverywhere(caller)) throw new NotPermitted(caller);
}

export const accountAdmin: Guard<StaffCaller> = {
  allows: 'an admin of every building, or an owner',
  async admit(ctx, request) {
    const caller = await staff('admin').admit(ctx, request);
    requireScope(caller, null);
    return caller;
  },
};

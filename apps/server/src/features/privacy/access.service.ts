import { worksEverywhere } from '@visitor-sign/core/users';
import { NotPermitted } from '../../http/errors.ts';
import type { Guard } from '../../http/route.ts';
import { type StaffCaller, staff } from '../access/index.ts';

/** A person's data, and the time for which it is kept, span every building. */
export const adminOfAll: Guard<StaffCaller> = {
  allows: 'an admin who is not limited to some buildings',
  async admit(ctx, request) {
    const caller = await staff('admin').admit(ctx, request);
    if (!worksEverywhere(caller)) throw new NotPermitted(caller);
    return caller;
  },
};

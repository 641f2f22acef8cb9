import type { Role } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { invalid, NotPermitted } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import type { Guard } from '../../http/route.ts';
import { type StaffCaller, staff } from '../access/index.ts';
import { audit } from '../audit/index.ts';
import { announceUser, requireUser, type UserRow, verifyPassword } from '../users/index.ts';

const WRONG_PASSWORDS: RateLimit = { name: 'accounts.wrong-passwords', tries: 8, seconds: 15 * 60 };

export type Person = StaffCaller & { address: string };

/** Staff in person. An API key may change nobody's way of signing in. */
export function person(least: Role): Guard<Person> {
  const { allows, admit } = staff(least);
  return {
    allows: `${allows}, but no API key`,
    async admit(ctx, request) {
      const caller = await admit(ctx, request);
      if (caller.isKey) throw new NotPermitted(caller);
      return { ...caller, address: request.ip };
    },
  };
}

/** Keeps whoever finds a console left open from taking the login over. */
export async function confirmPassword(ctx: Context, caller: Person, password: string | undefined) {
  if (!password) throw invalid({ currentPassword: 'Is required' });
  await ctx.limits.spend(WRONG_PASSWORDS, caller.id);
  const { passwordHash } = await requireUser(ctx.db.read, caller.accountId, caller.id);
  if (!passwordHash || !(await verifyPassword(passwordHash, password)))
    throw invalid({ currentPassword: 'Is wrong' });
  await ctx.limits.refund(WRONG_PASSWORDS, caller.id);
}

/** One write to the caller's own login, with its entry in the audit log. */
export function changeOwn<T>(
  ctx: Context,
  caller: Person,
  action: string,
  change: (tx: Transaction, user: UserRow) => Promise<T>,
): Promise<T> {
  const { accountId, id, address } = caller;
  return ctx.db.write(async (tx) => {
    const user = await requireUser(tx.sql, accountId, id);
    await audit(ctx, tx, { accountId, actor: caller, action: `me.${action}`, address });
    announceUser(ctx, tx, user);
    return change(tx, user);
  });
}

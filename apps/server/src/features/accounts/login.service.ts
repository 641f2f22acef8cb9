import type { LoginInput, Session } from '@visitor-sign/core/accounts';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import { sessionToken } from '../access/index.ts';
import { findUsersByEmail, hashPassword, verifyPassword } from '../users/index.ts';

/** The tightest limit is for one address guessing at one user, so that a stranger cannot easily lock a user out. */
const PER_USER_AND_ADDRESS: RateLimit = { tries: 8, seconds: 5 * 60 };
const PER_ADDRESS: RateLimit = { tries: 100, seconds: 15 * 60 };
const PER_USER: RateLimit = { tries: 100, seconds: 60 * 60 };

export async function logIn(
  ctx: Context,
  { email, password }: LoginInput,
  address: string,
): Promise<Session> {
  const limits = [
    [PER_USER_AND_ADDRESS, `${email} ${address}`],
    [PER_ADDRESS, address],
    [PER_USER, email],
  ] as const;
  for (const [limit, key] of limits) await ctx.limits.spend(limit, key);

  const users = await findUsersByEmail(ctx.db.read, email);
  // Takes as long as a real check, so that the wait does not tell which addresses have a login.
  if (!users.some((user) => user.passwordHash)) await hashPassword(password);
  for (const user of users) {
    if (!user.passwordHash || !(await verifyPassword(user.passwordHash, password))) continue;
    for (const [limit, key] of limits) await ctx.limits.refund(limit, key);
    return { token: sessionToken(ctx, user), accountId: user.accountId };
  }
  throw new HttpError(401, 'wrong_credentials', 'The e-mail address or password is wrong');
}

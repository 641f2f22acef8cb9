import type { LoginInput, Session } from '@visitor-sign/core/accounts';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import { sessionToken } from '../access/index.ts';
import { audit } from '../audit/index.ts';
import {
  findSecurity,
  findUsersByEmail,
  hashPassword,
  type UserRow,
  verifyPassword,
} from '../users/index.ts';
import { spendCode } from './two-step.service.ts';

/** The tightest limit is for one address guessing at one user, so that a stranger cannot easily lock a user out. */
const PER_USER_AND_ADDRESS: RateLimit = { name: 'accounts.per-user-and-address', tries: 8, seconds: 5 * 60 };
const PER_ADDRESS: RateLimit = { name: 'accounts.per-address', tries: 100, seconds: 15 * 60 };
const PER_USER: RateLimit = { name: 'accounts.per-user', tries: 100, seconds: 60 * 60 };

const note = (ctx: Context, user: UserRow, action: string, address: string) =>
  ctx.db.write((tx) => audit(ctx, tx, { accountId: user.accountId, actor: user, action, address }));

/** What the audit log calls this sign-in, once any second step is passed. */
async function secondStep(ctx: Context, user: UserRow, code: string | undefined, address: string) {
  if ((await findSecurity(ctx.db.read, user.id)).totpSince === null) return 'login.password';
  if (!code) throw new HttpError(401, 'code_required', 'Enter the code from your authenticator app');
  const used = await spendCode(ctx, user.id, code);
  if (used) return `login.${used}`;
  await note(ctx, user, 'login.wrong-code', address);
  throw new HttpError(401, 'wrong_code', 'That code is wrong or has been used. Wait for the next one.');
}

export async function logIn(
  ctx: Context,
  { email, password, code }: LoginInput,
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
    await note(ctx, user, await secondStep(ctx, user, code, address), address);
    return { token: sessionToken(ctx, user), accountId: user.accountId };
  }
  // Not awaited, for the same reason.
  for (const user of users.filter(({ passwordHash }) => passwordHash))
    note(ctx, user, 'login.failed', address).catch((err) =>
      ctx.log.error({ err }, 'Failed sign-in not logged'),
    );
  throw new HttpError(401, 'wrong_credentials', 'The e-mail address or password is wrong');
}

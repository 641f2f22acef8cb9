import type { PinInput, SecurityQuestion, SecurityState, Session } from '@visitor-sign/core/accounts';
import { pinHash } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { type StaffCaller, sessionToken } from '../access/index.ts';
import { audit, SYSTEM } from '../audit/index.ts';
import { configurationOf } from '../configuration/index.ts';
import {
  endSessions,
  findSecurity,
  hashNewPassword,
  hashPassword,
  NO_TWO_STEP,
  questionColumns,
  refuseWeakPassword,
  requireUser,
  saveSecurity,
  type UserRow,
  updateUser,
} from '../users/index.ts';
import { changeOwn, confirmPassword, type Person } from './own-change.service.ts';
import { insertEndedSession } from './sessions.repository.ts';

export async function securityOf(ctx: Context, userId: string): Promise<SecurityState> {
  const { question, totpSince, recoveryCodes } = await findSecurity(ctx.db.read, userId);
  return { question, twoStep: totpSince !== null, recoveryCodesLeft: JSON.parse(recoveryCodes).length };
}

/** Every session ends, so the caller gets a new one. */
export async function changePassword(ctx: Context, caller: Person, password: string): Promise<Session> {
  const own = await requireUser(ctx.db.read, caller.accountId, caller.id);
  const passwordHash = await hashNewPassword(ctx, own, password);
  const user = await changeOwn(ctx, caller, 'password', (tx, before) =>
    endSessions(ctx, tx, before, { passwordHash }),
  );
  return { token: sessionToken(ctx, user), accountId: user.accountId };
}

export async function changeQuestion(ctx: Context, caller: Person, input: SecurityQuestion): Promise<void> {
  const columns = await questionColumns(input);
  await changeOwn(ctx, caller, 'question', ({ sql }) => saveSecurity(sql, caller.id, columns));
}

export async function changePin(ctx: Context, caller: Person, input: PinInput): Promise<void> {
  const user = await requireUser(ctx.db.read, caller.accountId, caller.id);
  if (user.pinHash) await confirmPassword(ctx, caller, input.currentPassword);
  const { hashKey } = (await configurationOf(ctx, caller)).account;
  await changeOwn(ctx, caller, 'pin', ({ sql }) =>
    updateUser(sql, user.id, { pinHash: pinHash(hashKey, user.id, input.pin) }),
  );
}

/** Ends this one token and its socket. The user's other devices stay signed in. */
export async function signOut(ctx: Context, { accountId, id }: Person, token: string): Promise<void> {
  const claims = ctx.tokens.verify('api', token);
  if (!claims) return;
  await ctx.db.write(({ sql }) =>
    insertEndedSession(sql, String(claims.jti), Number(claims.exp) * 1000, ctx.now()),
  );
  ctx.bus.accessChanged(accountId, id);
}

export async function signOutEverywhere(ctx: Context, caller: Person): Promise<void> {
  await changeOwn(ctx, caller, 'sign-out', (tx, user) => endSessions(ctx, tx, user));
}

export async function signUserOut(ctx: Context, { accountId }: StaffCaller, id: string): Promise<void> {
  await ctx.db.write(async (tx) => endSessions(ctx, tx, await requireUser(tx.sql, accountId, id)));
}

/** The last way back in, for whoever can run a command on the server. */
export async function overridePassword(
  ctx: Pick<Context, 'db' | 'now' | 'bus'>,
  { accountId, id, name, email }: UserRow,
  { password, clearTwoStep }: { password: string; clearTwoStep: boolean },
): Promise<void> {
  await refuseWeakPassword(password, [name, email]);
  const passwordHash = await hashPassword(password);
  await ctx.db.write(async (tx) => {
    await endSessions(ctx, tx, await requireUser(tx.sql, accountId, id), { passwordHash });
    if (clearTwoStep) await saveSecurity(tx.sql, id, NO_TWO_STEP);
    const fields = clearTwoStep ? ['password', 'twoStep'] : ['password'];
    await audit(ctx, tx, { accountId, actor: SYSTEM, action: 'users.change', targetId: id, fields });
  });
}

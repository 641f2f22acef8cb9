import type { RecoveryCodes, TwoStepEnrolment } from '@visitor-sign/core/accounts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { conflict, invalid } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import { openSecret, sealSecret, typedCode } from '../../secrets.ts';
import { configurationOf } from '../configuration/index.ts';
import {
  announceUser,
  findSecurity,
  NO_TWO_STEP,
  requireUser,
  type Security,
  saveSecurity,
} from '../users/index.ts';
import { changeOwn, type Person } from './own-change.service.ts';

/** Only someone who knows the password gets to use these up. */
const WRONG_CODES: RateLimit[] = [
  { name: 'accounts.wrong-codes-burst', tries: 5, seconds: 5 * 60 },
  { name: 'accounts.wrong-codes-daily', tries: 30, seconds: 24 * 60 * 60 },
];
const RECOVERY_CODES = 10;

const loadLibrary = () => import('otpauth');
type Library = Awaited<ReturnType<typeof loadLibrary>>;

const bare = (code: string) => code.replace(/[\s-]/g, '').toUpperCase();
const digestOf = (ctx: Context, userId: string, code: string) =>
  ctx.tokens.digest('recovery-code', `${userId}:${bare(code)}`);

/** The time step of a right code that has not been used. A phone's clock may be one step off. */
function freshStep(ctx: Context, { TOTP }: Library, { totpSecret, totpStep }: Security, code: string) {
  const token = bare(code);
  if (!totpSecret || !/^\d{6}$/.test(token)) return null;
  const totp = new TOTP({ secret: openSecret(ctx, totpSecret) });
  const timestamp = ctx.now();
  const drift = totp.validate({ token, timestamp, window: 1 });
  const step = drift === null ? 0 : totp.counter({ timestamp }) + drift;
  return step > totpStep ? step : null;
}

/** Uses up an app's code or a recovery code, and says which it was. Null if it is neither. */
export async function spendCode(ctx: Context, userId: string, code: string) {
  for (const limit of WRONG_CODES) await ctx.limits.spend(limit, userId);
  const library = await loadLibrary();
  // Read inside the write, so that of two requests with one code only the first gets in.
  const used = await ctx.db.write(async ({ sql }) => {
    const security = await findSecurity(sql, userId);
    const totpStep = freshStep(ctx, library, security, code);
    if (totpStep) return saveSecurity(sql, userId, { totpStep }).then(() => 'code' as const);
    const digests: string[] = JSON.parse(security.recoveryCodes);
    const left = digests.filter((digest) => digest !== digestOf(ctx, userId, code));
    if (left.length === digests.length) return null;
    await saveSecurity(sql, userId, { recoveryCodes: JSON.stringify(left) });
    return 'recovery-code' as const;
  });
  if (used) for (const limit of WRONG_CODES) await ctx.limits.refund(limit, userId);
  return used;
}

async function issueRecoveryCodes(ctx: Context, sql: Sql, userId: string): Promise<RecoveryCodes> {
  const codes = Array.from({ length: RECOVERY_CODES }, () => typedCode(5));
  const recoveryCodes = JSON.stringify(codes.map((code) => digestOf(ctx, userId, code)));
  await saveSecurity(sql, userId, { recoveryCodes });
  return { codes };
}

async function requireTwoStep(sql: Sql, userId: string, on: boolean): Promise<Security> {
  const security = await findSecurity(sql, userId);
  if ((security.totpSince !== null) !== on)
    throw conflict('wrong_status', `Two-step sign-in is ${on ? 'not' : 'already'} on`);
  return security;
}

/** Nothing changes at sign-in until a code proves that the app has the secret. */
export async function beginTwoStep(ctx: Context, caller: Person): Promise<TwoStepEnrolment> {
  const { TOTP } = await loadLibrary();
  const issuer = `Visitor Sign (${(await configurationOf(ctx, caller)).account.name.replaceAll(':', '')})`;
  const { email } = await requireUser(ctx.db.read, caller.accountId, caller.id);
  const totp = new TOTP({ issuer, label: email ?? caller.name });
  const secret = totp.secret.base32;
  await ctx.db.write(async ({ sql }) => {
    await requireTwoStep(sql, caller.id, false);
    await saveSecurity(sql, caller.id, { totpSecret: sealSecret(ctx, secret) });
  });
  return { secret, uri: totp.toString() };
}

export async function confirmTwoStep(ctx: Context, caller: Person, code: string): Promise<RecoveryCodes> {
  const library = await loadLibrary();
  return changeOwn(ctx, caller, 'two-step-on', async ({ sql }) => {
    const totpStep = freshStep(ctx, library, await requireTwoStep(sql, caller.id, false), code);
    if (!totpStep) throw invalid({ code: 'Is wrong. Try the next code, and check the time on your phone.' });
    await saveSecurity(sql, caller.id, { totpStep, totpSince: ctx.now() });
    return issueRecoveryCodes(ctx, sql, caller.id);
  });
}

export const replaceRecoveryCodes = (ctx: Context, caller: Person): Promise<RecoveryCodes> =>
  changeOwn(ctx, caller, 'recovery-codes', async ({ sql }) => {
    await requireTwoStep(sql, caller.id, true);
    return issueRecoveryCodes(ctx, sql, caller.id);
  });

export const endTwoStep = (ctx: Context, caller: Person): Promise<void> =>
  changeOwn(ctx, caller, 'two-step-off', ({ sql }) => saveSecurity(sql, caller.id, NO_TWO_STEP));

/** For a user who has lost both their phone and their recovery codes. */
export async function clearTwoStep(ctx: Context, caller: Person, id: string): Promise<void> {
  if (id === caller.id)
    throw conflict('own_login', 'Turn off your own under My profile, which asks for your password');
  await ctx.db.write(async (tx) => {
    announceUser(ctx, tx, await requireUser(tx.sql, caller.accountId, id));
    await saveSecurity(tx.sql, id, NO_TWO_STEP);
  });
}

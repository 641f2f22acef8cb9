import {
  foldAnswer,
  type PasswordByLink,
  type PasswordLink,
  type UserInvitation,
  type UserSecurity,
} from '@visitor-sign/core/accounts';
import { toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { conflict, invalid } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import type { StaffCaller } from '../access/index.ts';
import { audit } from '../audit/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { channelSettings } from '../notifications/index.ts';
import * as users from '../users/index.ts';
import { findSecurity, questionColumns, saveSecurity } from '../users/index.ts';
import { kindOf, LINK_LIFETIME, linkFor, queueLink, userOfLink } from './links.service.ts';

const REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'accounts.requests-per-address',
  tries: 20,
  seconds: 60 * 60,
};
const REQUESTS_PER_EMAIL: RateLimit = { name: 'accounts.requests-per-email', tries: 3, seconds: 15 * 60 };
const INVITATIONS_PER_USER: RateLimit = {
  name: 'accounts.invitations-per-user',
  tries: 10,
  seconds: 60 * 60,
};
const WRONG_ANSWERS: RateLimit[] = [
  { name: 'accounts.wrong-answers-burst', tries: 5, seconds: 60 * 60 },
  { name: 'accounts.wrong-answers-daily', tries: 15, seconds: 24 * 60 * 60 },
];

export async function inviteUser(ctx: Context, caller: StaffCaller, id: string): Promise<UserInvitation> {
  const { smtp } = (await configurationOf(ctx, caller)).get(channelSettings);
  await ctx.limits.spend(INVITATIONS_PER_USER, `${caller.accountId} ${id}`);
  return ctx.db.write(async (tx) => {
    const user = await users.requireUser(tx.sql, caller.accountId, id);
    if (!user.email) throw conflict('no_email', 'This user needs an e-mail address to sign in with');
    await queueLink(ctx, tx, user, user.email);
    if (kindOf(user) === 'invite') await saveSecurity(tx.sql, id, { invitedAt: ctx.now() });
    return { link: linkFor(ctx, user), emailed: Boolean(smtp || ctx.settings.smtpUrl) };
  });
}

export async function userSecurityOf(ctx: Context, caller: StaffCaller, id: string): Promise<UserSecurity> {
  await users.requireUser(ctx.db.read, caller.accountId, id);
  const { invitedAt, totpSince } = await findSecurity(ctx.db.read, id);
  const until = (invitedAt ?? 0) + LINK_LIFETIME.invite;
  return { twoStep: totpSince !== null, invitedUntil: until > ctx.now() ? toIso(until) : null };
}

/** The answer does not wait for the work, so neither it nor its timing tells whether the address has a login. */
export async function requestReset(ctx: Context, email: string, address: string): Promise<void> {
  await ctx.limits.spend(REQUESTS_PER_ADDRESS, address);
  await ctx.limits.spend(REQUESTS_PER_EMAIL, email);
  ctx.db
    .write(async (tx) => {
      for (const user of await users.findUsersByEmail(tx.sql, email)) {
        // A host with no password must not be able to give themselves one.
        if (!user.passwordHash) continue;
        await queueLink(ctx, tx, user, email);
        await audit(ctx, tx, { accountId: user.accountId, actor: user, action: 'login.forgotten', address });
      }
    })
    .catch((err) => ctx.log.error({ err }, 'Reset link not queued'));
}

/** An invitation is the owner's word, so only a reset asks the question. */
async function challengeOf(ctx: Context, user: users.UserRow) {
  const { question, answerHash } = await findSecurity(ctx.db.read, user.id);
  return kindOf(user) === 'reset' && question && answerHash ? { question, answerHash } : null;
}

export async function readLink(ctx: Context, token: string): Promise<PasswordLink> {
  const user = await userOfLink(ctx, ctx.db.read, token);
  return {
    kind: kindOf(user),
    accountName: (await configurationOf(ctx, user)).account.name,
    email: user.email ?? '',
    question: (await challengeOf(ctx, user))?.question ?? null,
  };
}

/** It gives no session, so that a link is no way around two-step sign-in. */
export async function setPasswordByLink(ctx: Context, input: PasswordByLink, address: string): Promise<void> {
  const user = await userOfLink(ctx, ctx.db.read, input.token);
  const event = { accountId: user.accountId, actor: user, address };
  const challenge = await challengeOf(ctx, user);
  if (challenge) {
    if (!input.answer) throw invalid({ answer: 'Is required' });
    for (const limit of WRONG_ANSWERS) await ctx.limits.spend(limit, user.id);
    if (!(await users.verifyPassword(challenge.answerHash, foldAnswer(input.answer)))) {
      await ctx.db.write((tx) => audit(ctx, tx, { ...event, action: 'login.wrong-answer' }));
      throw invalid({ answer: 'Is not the answer that you chose' });
    }
    for (const limit of WRONG_ANSWERS) await ctx.limits.refund(limit, user.id);
  }
  const passwordHash = await users.hashNewPassword(ctx, user, input.password);
  const question = input.newQuestion && (await questionColumns(input.newQuestion));
  await ctx.db.write(async (tx) => {
    // Another request may have used the link in the meantime.
    await users.endSessions(ctx, tx, await userOfLink(ctx, tx.sql, input.token), { passwordHash });
    await saveSecurity(tx.sql, user.id, { invitedAt: null, ...question });
    await audit(ctx, tx, { ...event, action: `login.${kindOf(user)}` });
  });
}

import type { PasswordLink } from '@visitor-sign/core/accounts';
import { DAY, HOUR } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Sql } from '../../db/tables.ts';
import { HttpError } from '../../http/errors.ts';
import { configurationOf } from '../configuration/index.ts';
import { type Composer, PRIORITY, queueMessages } from '../notifications/index.ts';
import { findUser, type UserRow } from '../users/index.ts';

export const PASSWORD_LINK = 'passwordLink';
export const LINK_LIFETIME = { invite: 7 * DAY, reset: HOUR };

/** Whoever has no password yet is invited to choose one. */
export const kindOf = (user: UserRow): PasswordLink['kind'] => (user.passwordHash ? 'reset' : 'invite');

/** It changes with the password and the address, and when sessions are ended. That is why a link works once. */
const stampOf = (ctx: Context, { id, tokenVersion, email }: UserRow) =>
  ctx.tokens.digest(PASSWORD_LINK, `${id} ${tokenVersion} ${email}`).slice(0, 22);

export function linkFor(ctx: Context, user: UserRow, lifetime = LINK_LIFETIME[kindOf(user)]): string {
  const claims = { sub: user.id, accountId: user.accountId, stamp: stampOf(ctx, user) };
  return `${ctx.publicUrl}/password?token=${ctx.tokens.sign(PASSWORD_LINK, claims, lifetime)}`;
}

export async function userOfLink(ctx: Context, sql: Sql, token: string): Promise<UserRow> {
  const claims = ctx.tokens.verify(PASSWORD_LINK, token);
  const user = claims && (await findUser(sql, String(claims.accountId), claims.sub));
  if (!user || claims?.stamp !== stampOf(ctx, user))
    throw new HttpError(403, 'link_invalid', 'This link has been used or has expired. Ask for a new one.');
  return user;
}

/** The link itself is made when the e-mail is sent, so the database never holds it. */
export function queueLink(ctx: Context, tx: Transaction, user: UserRow, recipient: string): Promise<void> {
  const { accountId, id: userId } = user;
  const payload = { stamp: stampOf(ctx, user) };
  return queueMessages(ctx, tx, { accountId, kind: PASSWORD_LINK, payload, priority: PRIORITY.urgent }, [
    { channel: 'email', recipient, userId },
  ]);
}

export const composePasswordLink: Composer = async (ctx, { accountId, userId, payload, createdAt }) => {
  const user = await findUser(ctx.db.read, accountId, userId ?? '');
  if (!user || JSON.parse(payload).stamp !== stampOf(ctx, user)) return null;
  const lifetime = createdAt + LINK_LIFETIME[kindOf(user)] - ctx.now();
  if (lifetime <= 0) return null;
  const url = linkFor(ctx, user, lifetime);
  const { name } = (await configurationOf(ctx, { accountId })).account;
  return kindOf(user) === 'invite'
    ? {
        subject: `Your login for ${name}`,
        lead: `${user.name}, you are invited to the visitor desk of ${name}.`,
        paragraphs: ['Choose a password to get started. The link works once, within 7 days.'],
        actions: [{ label: 'Choose a password', url }],
      }
    : {
        subject: `Reset your password for ${name}`,
        lead: `${user.name}, a new password was requested for your login at ${name}.`,
        paragraphs: [
          'The link works once, within an hour. If you did not ask for it, your password stays as it is.',
        ],
        actions: [{ label: 'Choose a new password', url }],
      };
};

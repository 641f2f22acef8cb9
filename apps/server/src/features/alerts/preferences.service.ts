import {
  type AlertPreferences,
  alertPreferences,
  type Colleague,
  chosenAddresses,
  PERSONAL_CHANNELS,
  type UserAlerts,
} from '@visitor-sign/core/alerts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { invalid, parse } from '../../http/errors.ts';
import { type Addressee, addressesOf } from '../notifications/index.ts';
import { findUser, requireUser, type UserRow, updateUser } from '../users/index.ts';

declare module '../users/users.repository.ts' {
  interface UserRow {
    /** JSON, or null for the defaults. It lies in the user's row, so that a sign-in needs no query for it. */
    alertPreferences?: string | null;
  }
}

const DEFAULTS = alertPreferences.parse({});

export const preferencesOf = (user: UserRow): AlertPreferences =>
  user.alertPreferences ? { ...DEFAULTS, ...JSON.parse(user.alertPreferences) } : DEFAULTS;

export const preferredAddressesOf = (users: UserRow[]): Addressee[] =>
  users.flatMap((user) => chosenAddresses(addressesOf([user]), preferencesOf(user).channels));

export async function deputyOf(sql: Sql, user: UserRow): Promise<UserRow | undefined> {
  const { deputyUserId } = preferencesOf(user);
  return deputyUserId ? findUser(sql, user.accountId, deputyUserId) : undefined;
}

export const toColleague = ({ id, name, department }: Colleague): Colleague => ({ id, name, department });

export async function describePreferences(sql: Sql, user: UserRow): Promise<UserAlerts> {
  const deputy = await deputyOf(sql, user);
  const addresses = addressesOf([user]);
  return {
    ...preferencesOf(user),
    deputyUserId: deputy?.id ?? null,
    deputy: deputy ? toColleague(deputy) : null,
    reachableBy: PERSONAL_CHANNELS.filter((one) => addresses.some(({ channel }) => channel === one)),
  };
}

async function checkDeputy(sql: Sql, user: UserRow, deputyUserId: string): Promise<void> {
  if (deputyUserId === user.id) throw invalid({ deputyUserId: 'Must be someone else' });
  const deputy = await findUser(sql, user.accountId, deputyUserId);
  if (!deputy) throw invalid({ deputyUserId: 'No user has this id' });
  if (addressesOf([deputy]).length === 0)
    throw invalid({ deputyUserId: `${deputy.name} has no e-mail address or phone number` });
}

export function changePreferences(
  ctx: Context,
  accountId: string,
  userId: string,
  changes: object,
): Promise<UserAlerts> {
  return ctx.db.write(async (tx) => {
    const user = await requireUser(tx.sql, accountId, userId);
    const before = preferencesOf(user);
    const after = parse(alertPreferences, { ...before, ...changes });
    if (after.deputyUserId && after.deputyUserId !== before.deputyUserId)
      await checkDeputy(tx.sql, user, after.deputyUserId);
    const stored = JSON.stringify({ ...after, away: after.away && after.deputyUserId !== null });
    return describePreferences(tx.sql, await updateUser(tx.sql, userId, { alertPreferences: stored }));
  });
}

/** From now on this user's alerts are pushed too. */
export function notePushDevice(ctx: Context, accountId: string, userId: string): Promise<void> {
  return ctx.db.write(async ({ sql }) => {
    const user = await requireUser(sql, accountId, userId);
    if (!user.pushSince) await updateUser(sql, userId, { pushSince: ctx.now() });
  });
}

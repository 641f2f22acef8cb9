import { normalisePhone } from '@visitor-sign/core/contacts';
import { pinHash, type User, type UserInput, userInput, userSecrets } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { searchText } from '../../db/name-search.ts';
import { newId, type Sql } from '../../db/tables.ts';
import { conflict, invalid, NotPermitted, notFound, parse } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { hashPassword } from './passwords.ts';
import { questionChange } from './questions.service.ts';
import { saveSecurity } from './security.repository.ts';
import * as repository from './users.repository.ts';
import { toUser, type UserRow } from './users.repository.ts';
import { refuseWeakPassword } from './weak-passwords.ts';

type Profile = Omit<UserInput, keyof typeof userSecrets.shape>;

export function newUserRow(accountId: string, profile: Profile, now: number): UserRow {
  const secrets = { passwordHash: null, pinHash: null, passSecret: null, passHash: null };
  return {
    id: newId(),
    accountId,
    ...profileColumns(profile),
    ...secrets,
    tokenVersion: 0,
    createdAt: now,
    archivedAt: null,
  };
}

function profileColumns({ name, email, phone, department, role, buildingIds }: Profile) {
  const search = searchText(name, email, department);
  return { name, search, email, phone, department, role, buildingIds: JSON.stringify(buildingIds) };
}

/** The profile with its phone number in E.164. Buildings must exist, but may since have been archived. */
function checkedProfile(config: Configuration, input: Profile): Profile {
  if (input.buildingIds.some((id) => !config.find(buildings, id)))
    throw invalid({ buildingIds: 'No building has this id' });
  if (!input.phone) return input;
  const home =
    config.find(buildings, input.buildingIds[0]) ?? config.all(buildings).find(({ country }) => country);
  const phone = normalisePhone(input.phone, home?.country ?? null);
  if (!phone) throw invalid({ phone: 'Must be a phone number such as +44 20 7946 0123' });
  return { ...input, phone };
}

async function checkLogin(sql: Sql, user: UserRow): Promise<void> {
  if (user.passwordHash && !user.email) throw invalid({ email: 'Is required for a user with a password' });
  const namesakes = user.email ? await repository.findUsersByEmail(sql, user.email) : [];
  if (namesakes.some((other) => other.accountId === user.accountId && other.id !== user.id))
    throw conflict('email_taken', 'Another user has this e-mail address', {
      email: 'Belongs to another user',
    });
}

async function requireAnOwner(sql: Sql, accountId: string): Promise<void> {
  const owners = await repository.listUsersWithRole(sql, accountId, ['owner']);
  if (!owners.some((owner) => owner.passwordHash))
    throw conflict('last_owner', 'The account needs at least one owner who can sign in');
}

export function announceUser(ctx: Pick<Context, 'bus'>, tx: Transaction, { accountId, id }: UserRow): void {
  tx.afterCommit(() => {
    ctx.bus.accessChanged(accountId, id);
    ctx.bus.changed(accountId, 'users');
    ctx.bus.refreshKiosks(accountId, 'staff');
  });
}

export async function requireUser(sql: Sql, accountId: string, id: string): Promise<UserRow> {
  const user = await repository.findUser(sql, accountId, id);
  if (!user) throw notFound('user');
  return user;
}

/** A 400 for `field` unless each id is, or once was, a user of the account. */
export async function requireUsers(sql: Sql, accountId: string, ids: string[], field: string): Promise<void> {
  if ((await repository.findUsersEver(sql, accountId, ids)).length < ids.length)
    throw invalid({ [field]: 'No user has this id' });
}

/** Also refuses the user's own name and address, and the company's. */
export async function hashNewPassword(
  ctx: Context,
  { accountId, name, email }: Pick<UserRow, 'accountId' | 'name' | 'email'>,
  password: string,
): Promise<string> {
  await refuseWeakPassword(password, [name, email, (await configurationOf(ctx, { accountId })).account.name]);
  return hashPassword(password);
}

/** A key that could give someone a login, or a way to reset one, would outlive being revoked. */
function refuseLoginFromKey(
  caller: StaffCaller,
  before: UserRow,
  after: UserRow,
  setsQuestion: boolean,
): void {
  const isNewWayIn = after.passwordHash !== before.passwordHash || after.email !== before.email;
  if (caller.isKey && (setsQuestion || (after.passwordHash && isNewWayIn))) throw new NotPermitted(caller);
}

export async function createUser(ctx: Context, caller: StaffCaller, input: UserInput): Promise<User> {
  const config = await configurationOf(ctx, caller);
  const blank = newUserRow(caller.accountId, checkedProfile(config, input), ctx.now());
  const row = { ...blank };
  if (input.password) row.passwordHash = await hashNewPassword(ctx, row, input.password);
  if (input.pin) row.pinHash = pinHash(config.account.hashKey, row.id, input.pin);
  const question = await questionChange(ctx.db.read, row.id, input);
  refuseLoginFromKey(caller, blank, row, Boolean(question));
  return ctx.db.write(async (tx) => {
    await checkLogin(tx.sql, row);
    await repository.insertUser(tx.sql, row);
    if (question) await saveSecurity(tx.sql, row.id, question);
    announceUser(ctx, tx, row);
    return toUser(row);
  });
}

export async function changeUser(
  ctx: Context,
  caller: StaffCaller,
  id: string,
  changes: Record<string, unknown>,
): Promise<User> {
  const { accountId } = caller;
  const config = await configurationOf(ctx, caller);
  const { password, pin, ...asked } = parse(userSecrets, changes);
  const current = await requireUser(ctx.db.read, accountId, id);
  const question = await questionChange(ctx.db.read, id, asked);
  if (id === caller.id && (password || question))
    throw invalid({
      [password ? 'password' : 'securityQuestion']:
        'Change your own under My profile, which asks for your password',
    });
  const passwordHash = password && (await hashNewPassword(ctx, current, password));
  return ctx.db.write(async (tx) => {
    const before = await requireUser(tx.sql, accountId, id);
    const columns = {
      ...profileColumns(checkedProfile(config, parse(userInput, { ...toUser(before), ...changes }))),
      ...(passwordHash !== undefined && { passwordHash, tokenVersion: before.tokenVersion + 1 }),
      ...(pin !== undefined && { pinHash: pin && pinHash(config.account.hashKey, id, pin) }),
    };
    refuseLoginFromKey(caller, before, { ...before, ...columns }, Boolean(question));
    await checkLogin(tx.sql, { ...before, ...columns });
    const after = await repository.updateUser(tx.sql, id, columns);
    if (question) await saveSecurity(tx.sql, id, question);
    if (before.role === 'owner') await requireAnOwner(tx.sql, accountId);
    announceUser(ctx, tx, after);
    return toUser(after);
  });
}

export async function setPin(ctx: Context, accountId: string, id: string, pin: string): Promise<void> {
  const { hashKey } = (await configurationOf(ctx, { accountId })).account;
  await ctx.db.write(async (tx) => {
    await requireUser(tx.sql, accountId, id);
    announceUser(ctx, tx, await repository.updateUser(tx.sql, id, { pinHash: pinHash(hashKey, id, pin) }));
  });
}

/** The user can no longer sign in or be picked as a host. Their past visits keep their name. */
export function archiveUser(ctx: Context, { accountId }: StaffCaller, id: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    await endSessions(ctx, tx, await requireUser(tx.sql, accountId, id), { archivedAt: ctx.now() });
    await requireAnOwner(tx.sql, accountId);
  });
}

/** They come back with their password, PIN and pass, but with none of their old sessions or links. */
export function reactivateUser(ctx: Context, { accountId }: StaffCaller, id: string): Promise<User> {
  return ctx.db.write(async (tx) => {
    const [before] = await repository.findUsersEver(tx.sql, accountId, [id]);
    if (!before) throw notFound('user');
    if (before.archivedAt === null) throw conflict('wrong_status', 'This user is already active');
    await checkLogin(tx.sql, before);
    return toUser(await endSessions(ctx, tx, before, { archivedAt: null }));
  });
}

/** Ends every token, live socket and password link of a user, along with any other change to them. */
export async function endSessions(
  ctx: Pick<Context, 'bus'>,
  tx: Transaction,
  { id, tokenVersion }: UserRow,
  changes: Partial<UserRow> = {},
): Promise<UserRow> {
  const user = await repository.updateUser(tx.sql, id, { ...changes, tokenVersion: tokenVersion + 1 });
  announceUser(ctx, tx, user);
  return user;
}

/** Who stands in when nobody in particular is to be told: the building's reception, or else its admins. */
export async function receptionOf(sql: Sql, accountId: string, buildingId: string): Promise<UserRow[]> {
  const reception = await repository.listUsersWithRole(sql, accountId, ['reception'], buildingId);
  const reachable = reception.filter((user) => user.email ?? user.phone);
  return reachable.length > 0
    ? reachable
    : repository.listUsersWithRole(sql, accountId, ['admin', 'owner'], buildingId);
}

import { randomBytes } from 'node:crypto';
import type { Session, SetupInput } from '@visitor-sign/core/accounts';
import { DAY } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { newId, type Sql } from '../../db/tables.ts';
import { conflict, HttpError } from '../../http/errors.ts';
import { sessionToken } from '../access/index.ts';
import { audit, SYSTEM } from '../audit/index.ts';
import { hashPassword, insertUser, newUserRow, refuseWeakPassword, type UserRow } from '../users/index.ts';
import { hasAnyAccount, insertAccount } from './accounts.repository.ts';

/** Only whoever can read the server's output gets to own it. Null once there is an account. */
export async function setupLink(ctx: Context): Promise<string | null> {
  if (await hasAnyAccount(ctx.db.read)) return null;
  return `${ctx.publicUrl}/setup?token=${ctx.tokens.sign('setup', { sub: '' }, DAY)}`;
}

/** Creates an account and its owner. `precondition` runs in the same write, and may refuse. */
export async function addAccount(
  ctx: Pick<Context, 'db' | 'now' | 'bus'>,
  { accountName, name, email, password }: Omit<SetupInput, 'token'>,
  precondition?: (sql: Sql) => Promise<void>,
): Promise<UserRow> {
  const [id, createdAt] = [newId(), ctx.now()];
  const owner = newUserRow(
    id,
    { name, email, phone: null, department: null, role: 'owner', buildingIds: [] },
    createdAt,
  );
  await refuseWeakPassword(password, [name, email, accountName]);
  owner.passwordHash = await hashPassword(password);
  await ctx.db.write(async (tx) => {
    const { sql } = tx;
    await precondition?.(sql);
    const hashKey = randomBytes(32).toString('base64url');
    await insertAccount(sql, { id, name: accountName, hashKey, configVersion: 0, createdAt });
    await insertUser(sql, owner);
    await audit(ctx, tx, { accountId: id, actor: SYSTEM, action: 'account.create', targetId: owner.id });
  });
  return owner;
}

export async function createAccount(
  ctx: Context,
  input: Omit<SetupInput, 'token'>,
  precondition?: (sql: Sql) => Promise<void>,
): Promise<Session> {
  const owner = await addAccount(ctx, input, precondition);
  return { token: sessionToken(ctx, owner), accountId: owner.accountId };
}

export async function setUp(ctx: Context, input: SetupInput): Promise<Session> {
  if (!ctx.tokens.verify('setup', input.token))
    throw new HttpError(
      403,
      'setup_link_invalid',
      'This set-up link is wrong or has expired. Restart the server for a new one.',
    );
  return createAccount(ctx, input, async (sql) => {
    if (await hasAnyAccount(sql))
      throw conflict('already_set_up', 'This set-up link has been used. Sign in instead.');
  });
}

import { randomBytes } from 'node:crypto';
import { passHash, type UserPass } from '@visitor-sign/core/users';
import { writeCode } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import type { StaffCaller } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { updateUser } from './users.repository.ts';
import { announceUser, requireUser } from './users.service.ts';

/** A user's personal QR pass, made when it is first asked for. Replacing it ends the old one. */
export async function passOf(
  ctx: Context,
  caller: StaffCaller,
  userId: string,
  { replace = false } = {},
): Promise<UserPass> {
  const { hashKey } = (await configurationOf(ctx, caller)).account;
  return ctx.db.write(async (tx) => {
    let { passSecret } = await requireUser(tx.sql, caller.accountId, userId);
    if (replace || !passSecret) {
      passSecret = randomBytes(16).toString('base64url');
      announceUser(
        ctx,
        tx,
        await updateUser(tx.sql, userId, { passSecret, passHash: passHash(hashKey, passSecret) }),
      );
    }
    return { code: writeCode({ kind: 'pass', value: passSecret }) };
  });
}

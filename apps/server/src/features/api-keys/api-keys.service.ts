import { hash, randomBytes } from 'node:crypto';
import type { ApiKeyInput, NewApiKey } from '@visitor-sign/core/api-keys';
import { MINUTE } from '@visitor-sign/core/time';
import { hasRole } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { isDiskFull } from '../../db/outages.ts';
import { newId } from '../../db/tables.ts';
import { invalid, NotPermitted, notFound } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import * as repository from './api-keys.repository.ts';

const PREFIX = 'vsk_';
/** How exact "last used" is, so that a busy script does not make every read a write. */
const USE_NOTED_EVERY = 10 * MINUTE;

const hashOf = (key: string) => hash('sha256', key, 'base64url');

export async function identifyKey(ctx: Context, token: string): Promise<StaffCaller | null> {
  if (!token.startsWith(PREFIX)) return null;
  const [key] = await repository.findKeyAccess(ctx.db.read, { hash: hashOf(token) });
  if (!key) return null;
  const { id, accountId, name, role, configVersion, lastUsedAt } = key;
  if (ctx.now() - (lastUsedAt ?? 0) > USE_NOTED_EVERY)
    await ctx.db
      .write(({ sql }) => repository.noteKeyUsed(sql, id, ctx.now()))
      .catch((error) => {
        // A full disk must not keep a muster board from reading who is inside.
        if (!isDiskFull(error)) throw error;
      });
  const buildingIds = JSON.parse(key.buildingIds);
  return {
    kind: 'staff',
    isKey: true,
    id,
    accountId,
    name: `${name} (API key)`,
    role,
    buildingIds,
    configVersion,
  };
}

export async function createApiKey(
  ctx: Context,
  caller: StaffCaller,
  input: ApiKeyInput,
): Promise<NewApiKey> {
  // A key that could make keys would outlive being revoked.
  if (caller.isKey) throw new NotPermitted(caller);
  if (!hasRole(caller, input.role)) throw invalid({ role: 'Must not be above your own role' });
  const config = await configurationOf(ctx, caller);
  for (const id of input.buildingIds) config.referenced(buildings, id, 'buildingIds');
  const key = PREFIX + randomBytes(32).toString('base64url');
  const row = {
    id: newId(),
    accountId: caller.accountId,
    ...input,
    buildingIds: JSON.stringify(input.buildingIds),
    hash: hashOf(key),
    ending: key.slice(-4),
    createdBy: caller.name,
    createdAt: ctx.now(),
    lastUsedAt: null,
  };
  await ctx.db.write(({ sql }) => repository.insertApiKey(sql, row));
  ctx.bus.changed(caller.accountId, 'api-keys');
  return { ...repository.toApiKey(row), key };
}

export async function revokeApiKey(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  await ctx.db.write(async ({ sql }) => {
    const revoked = await repository.deleteApiKey(sql, caller.accountId, id);
    if (!revoked) throw notFound('API key');
    if (!hasRole(caller, revoked.role)) throw new NotPermitted(caller);
  });
  ctx.bus.accessChanged(caller.accountId, id);
  ctx.bus.changed(caller.accountId, 'api-keys');
}

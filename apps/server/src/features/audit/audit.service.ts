import { categoryOf } from '@visitor-sign/core/audit';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { searchText } from '../../db/name-search.ts';
import { newId } from '../../db/tables.ts';
import { findTargetName, saveEntry } from './audit.repository.ts';

/** The server by itself, or whoever runs a command on it. */
export const SYSTEM = { id: null, name: 'Server' };

/** There is no place here for free text, which could name a visitor or hold a secret. */
export interface AuditEvent {
  accountId: string;
  actor: { id: string | null; name: string; isKey?: true };
  action: string;
  targetId?: string;
  fields?: string[];
  role?: string;
  count?: number;
  address?: string;
}

/** Writes an entry inside the write that it tells of, so that the two commit together. */
export async function audit(
  ctx: Pick<Context, 'now' | 'bus'>,
  tx: Transaction,
  event: AuditEvent,
  id = newId(),
) {
  const { accountId, actor, action, targetId = null, role = null, count = null, address = null } = event;
  const targetName = targetId && (await findTargetName(tx.sql, accountId, targetId));
  await saveEntry(tx.sql, {
    id,
    accountId,
    at: ctx.now(),
    category: categoryOf(action),
    action,
    actorKind: actor.isKey ? 'key' : actor.id ? 'user' : 'system',
    actorId: actor.id,
    actorName: actor.name,
    search: searchText(actor.name, targetName),
    fields: JSON.stringify(event.fields ?? []),
    ...{ targetId, targetName, role, count, address },
  });
  tx.afterCommit(() =>
    ctx.bus.publish(accountId, { to: 'staff', least: 'admin' }, { type: 'changed', resource: 'audit' }),
  );
}

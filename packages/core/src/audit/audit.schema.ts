import * as z from 'zod';
import { id, instant, pageQuery, text } from '../common/index.ts';
import { AUDIT_CATEGORIES } from './actions.ts';

/** It names staff and settings, and never a visitor, so an erasure has nothing to remove from it. */
export const auditEntry = z.object({
  id,
  at: instant,
  category: z.enum(AUDIT_CATEGORIES),
  /** Such as `buildings.change` or `login.failed`. */
  action: z.string(),
  actorKind: z.enum(['user', 'key', 'system']),
  actorId: id.nullable(),
  actorName: z.string(),
  targetId: z.string().nullable(),
  /** The name that a user, kiosk, key or setting had at the time. */
  targetName: z.string().nullable(),
  fields: z.array(z.string()),
  /** The role that a user or key was given. */
  role: z.string().nullable(),
  count: z.int().nullable(),
  /** The network address that the request came from. */
  address: z.string().nullable(),
});
export type AuditEntry = z.output<typeof auditEntry>;

export const auditQuery = pageQuery
  .extend({
    category: z.enum(AUDIT_CATEGORIES).optional(),
    /** Searches the names of actors and targets. */
    q: text(200).optional(),
    actorId: id.optional(),
    targetId: id.optional(),
    since: instant.optional(),
    until: instant.optional(),
  })
  .refine(({ since, until }) => !since || !until || Date.parse(since) <= Date.parse(until), {
    path: ['until'],
    error: 'Must not be before the start',
  });
export type AuditQuery = z.output<typeof auditQuery>;

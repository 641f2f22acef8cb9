import { isRemembered } from '@visitor-sign/core/forms';
import type { EarlierVisit } from '@visitor-sign/core/phone';
import { DAY } from '@visitor-sign/core/time';
import { worksIn } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { type Configuration, fields } from '../configuration/index.ts';
import { findUser, toUser } from '../users/index.ts';
import { findVisit, type StoredVisit } from '../visits/index.ts';

const MEMORY_LIFETIME = 400 * DAY;

/**
 * A phone is remembered by the visit that it made, and not by the person. Anyone can type another's name
 * and e-mail address, so all that a phone can ever get back is what it sent itself.
 */
export const memoryOf = (ctx: Context, visit: StoredVisit): string =>
  ctx.tokens.sign('phone-memory', { sub: visit.id }, MEMORY_LIFETIME);

export async function rememberedVisit(
  ctx: Context,
  accountId: string,
  memory: string | null | undefined,
): Promise<StoredVisit | undefined> {
  const claims = memory ? ctx.tokens.verify('phone-memory', memory) : null;
  const visit = claims ? await findVisit(ctx.db.read, accountId, claims.sub) : undefined;
  return visit?.personId ? visit : undefined;
}

/** What of that visit may fill in a new one in this building. */
export async function toEarlierVisit(
  ctx: Context,
  config: Configuration,
  visit: StoredVisit,
  buildingId: string,
): Promise<EarlierVisit> {
  const { name, email, phone, company, hostUserId } = visit;
  const host = hostUserId ? await findUser(ctx.db.read, visit.accountId, hostUserId) : undefined;
  const reusable = Object.entries(visit.answers).filter(([id]) => {
    const field = config.active(fields, id);
    return field && isRemembered(field);
  });
  return {
    person: { name: name ?? '', email, phone, company },
    visitorTypeId: visit.visitorTypeId,
    host: host && worksIn(toUser(host), buildingId) ? { id: host.id, name: host.name } : null,
    answers: Object.fromEntries(reusable),
    agreementVersions: visit.agreementVersions,
  };
}

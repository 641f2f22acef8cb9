import { randomUUID } from 'node:crypto';
import { DAY } from '@visitor-sign/core/time';
import { hasRole, type Role, worksEverywhere, worksIn } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { type Actor, HttpError, NotPermitted } from '../../http/errors.ts';
import { bearerToken, type Guard } from '../../http/route.ts';
import { findKioskAccess, findUserAccess } from './access.repository.ts';

const SESSION_LIFETIME = 14 * DAY;

interface BaseCaller extends Actor {
  id: string;
  configVersion: number;
}

export interface StaffCaller extends BaseCaller {
  kind: 'staff';
  role: Role;
  buildingIds: string[];
  /** Set for an API key, whose id is not a user's. */
  isKey?: true;
}

export interface KioskCaller extends BaseCaller {
  kind: 'kiosk';
  buildingId: string;
  entryPointId: string;
}

export type Caller = StaffCaller | KioskCaller;

declare module '../../context.ts' {
  interface Feature {
    /** Who holds a bearer token that this server did not sign, or null. */
    identifyKey?(ctx: Context, token: string): Promise<StaffCaller | null>;
  }
}

const unauthorised = () => new HttpError(401, 'unauthorised', 'Sign in to continue');

/** The token says who is calling. What they may do is looked up afresh each time, whatever role it carries. */
export function sessionToken(
  ctx: Context,
  user: { id: string; accountId: string; role: Role; tokenVersion: number },
) {
  const { id, accountId, role, tokenVersion } = user;
  return ctx.tokens.sign(
    'api',
    { sub: id, kind: 'staff', accountId, role, tokenVersion, jti: randomUUID() },
    SESSION_LIFETIME,
  );
}

/** It never expires, since a tablet may be offline for long. Revoking the kiosk ends it. */
export function kioskToken(ctx: Context, kioskId: string): string {
  return ctx.tokens.sign('api', { sub: kioskId, kind: 'kiosk' });
}

export async function identify(ctx: Context, token: string): Promise<Caller> {
  const claims = ctx.tokens.verify('api', token);
  if (!claims) {
    const key = await ctx.features.find((feature) => feature.identifyKey)?.identifyKey?.(ctx, token);
    if (!key) throw unauthorised();
    return key;
  }
  const id = claims.sub;
  if (claims.kind === 'kiosk') {
    const [kiosk] = await findKioskAccess(ctx.db.read, { id });
    if (!kiosk) throw unauthorised();
    const { revokedAt, label, ...place } = kiosk;
    if (revokedAt !== null) throw new HttpError(401, 'kiosk_revoked', 'This kiosk has been revoked');
    return { kind: 'kiosk', id, name: label, ...place };
  }
  const [user] = await findUserAccess(ctx.db.read, { id, sessionId: String(claims.jti) });
  if (!user || user.tokenVersion !== claims.tokenVersion) throw unauthorised();
  const { name, accountId, role, configVersion } = user;
  return {
    kind: 'staff',
    id,
    name,
    accountId,
    role,
    configVersion,
    buildingIds: JSON.parse(user.buildingIds),
  };
}

/** Staff of at least this role, of the account in the path if there is one. */
export function staff(least: Role): Guard<StaffCaller> {
  return {
    allows: least === 'employee' ? 'any signed-in user' : `the role ${least} and above`,
    async admit(ctx, request) {
      const caller = await identify(ctx, bearerToken(request));
      const { accountId = caller.accountId } = request.params as { accountId?: string };
      if (caller.kind !== 'staff' || accountId !== caller.accountId || !hasRole(caller, least))
        throw new NotPermitted(caller);
      return caller;
    },
  };
}

export const pairedKiosk: Guard<KioskCaller> = {
  allows: 'a paired kiosk',
  async admit(ctx, request) {
    const caller = await identify(ctx, bearerToken(request));
    if (caller.kind !== 'kiosk') throw new NotPermitted(caller);
    return caller;
  },
};

export function requireBuilding(caller: StaffCaller, buildingId: string): void {
  if (!worksIn(caller, buildingId)) throw new NotPermitted(caller);
}

/** What serves the whole account would show an admin of one building the visitors of the others. */
export function requireScope(caller: StaffCaller, buildingId: string | null): void {
  if (buildingId) requireBuilding(caller, buildingId);
  else if (!worksEverywhere(caller)) throw new NotPermitted(caller);
}

export const accountAdmin: Guard<StaffCaller> = {
  allows: 'an admin of every building, or an owner',
  async admit(ctx, request) {
    const caller = await staff('admin').admit(ctx, request);
    requireScope(caller, null);
    return caller;
  },
};

/** The buildings that a caller is limited to. Empty for all of them. */
export const buildingLimit = (caller: StaffCaller): string[] =>
  worksEverywhere(caller) ? [] : caller.buildingIds;

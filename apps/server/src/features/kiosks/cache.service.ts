import { hash } from 'node:crypto';
import {
  contactHash,
  type KioskConfig,
  type Presence,
  type StaffList,
  type StaffMember,
} from '@visitor-sign/core/kiosks';
import { toIso } from '@visitor-sign/core/time';
import { hasRole } from '@visitor-sign/core/users';
import { MAY_STILL_BE_INSIDE } from '@visitor-sign/core/visits';
import { type Context, perServer } from '../../context.ts';
import { sharedWork } from '../../jobs/shared-work.ts';
import type { KioskCaller } from '../access/index.ts';
import {
  branding,
  buildings,
  type Configuration,
  configurationOf,
  entryPoints,
  expressButtons,
} from '../configuration/index.ts';
import { doorKey } from '../phone/index.ts';
import { noticeOf } from '../privacy/index.ts';
import { hasSpeechModel } from '../speech/index.ts';
import { trustKeysFor } from '../trust-lists/index.ts';
import { listBuildingStaff } from '../users/index.ts';
import {
  listAutoSignedOut,
  listOnSite,
  type StoredVisit,
  type VisitChange,
  type VisitWrite,
} from '../visits/index.ts';
import { toKiosk } from './kiosks.repository.ts';
import { requireKiosk } from './kiosks.service.ts';

export async function kioskConfigOf(ctx: Context, caller: KioskCaller): Promise<KioskConfig> {
  const config = await configurationOf(ctx, caller);
  const { id, label, unattended } = toKiosk(await requireKiosk(ctx.db.read, caller, caller.id));
  const forms = config.forms(caller.buildingId);
  return {
    kiosk: { id, label, unattended },
    account: config.publicAccount(),
    building: config.referenced(buildings, caller.buildingId, 'buildingId'),
    entryPoint: config.referenced(entryPoints, caller.entryPointId, 'entryPointId'),
    branding: config.get(branding),
    privacyNotice: noticeOf(config) ?? undefined,
    forms,
    expressButtons: config
      .all(expressButtons)
      .filter((button) => forms.some(({ type }) => type.id === button.visitorTypeId))
      .map(({ notifyUserIds: _, ...button }) => button),
    trustKeys: trustKeysFor(config, forms),
    hashKey: config.account.hashKey,
    doorKey: doorKey(ctx, id),
    publicUrl: ctx.settings.publicUrl ?? null,
    speech: hasSpeechModel(ctx),
  };
}

async function staffOf(ctx: Context, { accountId, buildingId }: KioskCaller): Promise<StaffMember[]> {
  return (await listBuildingStaff(ctx.db.read, accountId, buildingId)).map((user) => ({
    id: user.id,
    name: user.name,
    department: user.department ?? undefined,
    pinHash: user.pinHash ?? undefined,
    passHash: user.passHash ?? undefined,
    canUnlock: hasRole(user, 'reception') || undefined,
  }));
}

/** After a change or a restart, all of a building's kiosks ask at once. */
const staffListsOf = perServer(() => sharedWork<StaffList>());

/** The list can be megabytes, and a kiosk asks for it each time that its socket opens. */
export async function staffUnlessHeld(
  ctx: Context,
  caller: KioskCaller,
  held?: string,
): Promise<StaffList | undefined> {
  const list = await staffListsOf(ctx)(caller.buildingId, async () => {
    const items = await staffOf(ctx, caller);
    return { version: hash('sha256', JSON.stringify(items), 'base64url'), items };
  });
  return list.version === held ? undefined : list;
}

export function toPresence({ account }: Configuration, visit: StoredVisit): Presence {
  const due = visit.closesAt ?? (visit.aliasOf ? visit.dueOutAt : null);
  const autoOutAt = visit.signedOutBy === 'auto' && !visit.aliasOf ? visit.outAt : null;
  return {
    visitId: visit.id,
    aliasOf: visit.aliasOf,
    kind: visit.kind,
    status: visit.status,
    name: visit.name,
    employeeUserId: visit.employeeUserId,
    contactHashes: [visit.email, visit.phone].flatMap((contact) =>
      contact ? contactHash(account.hashKey, contact) : [],
    ),
    inAt: toIso(visit.inAt),
    dueOutAt: due === null ? null : toIso(due),
    autoOutAt: autoOutAt === null ? undefined : toIso(autoOutAt),
  };
}

export async function presenceOf(ctx: Context, caller: KioskCaller): Promise<Presence[]> {
  const config = await configurationOf(ctx, caller);
  const inside = await listOnSite(ctx.db.read, caller.accountId, caller.buildingId);
  const autoOut = await listAutoSignedOut(ctx.db.read, caller.buildingId, ctx.now() - MAY_STILL_BE_INSIDE);
  return [...inside, ...autoOut].map((visit) => toPresence(config, visit));
}

export async function publishPresence(
  { ctx, tx, config }: VisitWrite,
  { after }: VisitChange,
): Promise<void> {
  const audience = { to: 'kiosks', buildingId: after.buildingId } as const;
  tx.afterCommit(() =>
    ctx.bus.publish(after.accountId, audience, { type: 'presence', presence: toPresence(config, after) }),
  );
}

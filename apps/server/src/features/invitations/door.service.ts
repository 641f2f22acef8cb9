import { setImmediate as nextTurn } from 'node:timers/promises';
import { normaliseEmail } from '@visitor-sign/core/contacts';
import type { Form } from '@visitor-sign/core/forms';
import { type DoorInvitation, type DoorQuery, invitationHash } from '@visitor-sign/core/invitations';
import { contactHash } from '@visitor-sign/core/kiosks';
import { addDays } from '@visitor-sign/core/time';
import { watchHash } from '@visitor-sign/core/watchlist';
import type { Context } from '../../context.ts';
import { inChunks } from '../../db/chunks.ts';
import type { KioskCaller } from '../access/index.ts';
import { type Configuration, configurationOf } from '../configuration/index.ts';
import { readShortLink } from '../notifications/index.ts';
import {
  buildingNameOf,
  DOOR_CODE,
  doorCode,
  formFor,
  isCancelled,
  isOver,
  type StoredInvitation,
  standingOf,
  todayAt,
} from './invitations.model.ts';
import { findInvitation, listBetween, listByEmail } from './invitations.repository.ts';
import { type Known, knownOfEach } from './known.service.ts';
import { LOOK_UPS_PER_KIOSK } from './limits.ts';

/** Either side of today. The past week's are held so that an old code can say that it has expired. */
const CACHED_DAYS = 7;
const MAX_CACHED = 10_000;

function oneAtDoor(
  ctx: Context,
  config: Configuration,
  kiosk: KioskCaller,
  invitation: StoredInvitation,
  known: (invitation: StoredInvitation, form: Form) => Known,
): DoorInvitation {
  const { hashKey } = config.account;
  const { id, validFrom, validTo, hostUserId, personEmail } = invitation;
  const codeHash = invitationHash(hashKey, doorCode(ctx, invitation));
  const nameless = { codeHash, validFrom, validTo, cancelled: isCancelled(config, invitation) };
  if (invitation.buildingId !== kiosk.buildingId)
    return { ...nameless, elsewhere: buildingNameOf(config, invitation) };
  const form = formFor(config, invitation);
  if (!form || isOver(standingOf(ctx, config, invitation))) return nameless;
  const guest = {
    invitationId: id,
    visitorTypeId: form.type.id,
    hostUserId,
    contactHash: contactHash(hashKey, personEmail),
    watchHash: watchHash(hashKey, personEmail),
    prepared: known(invitation, form).prepared,
  };
  return { ...nameless, guest };
}

function atDoor(ctx: Context, config: Configuration, kiosk: KioskCaller, invitations: StoredInvitation[]) {
  return inChunks(invitations, async (chunk) => {
    // Hashing thousands takes long enough to keep sign-ins waiting.
    await nextTurn();
    const known = await knownOfEach(ctx.db.read, kiosk.accountId, chunk);
    return chunk.map((invitation) => oneAtDoor(ctx, config, kiosk, invitation, known));
  });
}

export async function cachedInvitations(ctx: Context, kiosk: KioskCaller): Promise<DoorInvitation[]> {
  const config = await configurationOf(ctx, kiosk);
  const today = todayAt(ctx, config, kiosk.buildingId);
  const [from, to] = [addDays(today, -CACHED_DAYS), addDays(today, CACHED_DAYS)];
  return atDoor(ctx, config, kiosk, await listBetween(ctx.db.read, kiosk.accountId, from, to, MAX_CACHED));
}

/** For what a tablet does not hold: a code for a far day, or an invitation that is a moment old. */
export async function lookUpInvitations(
  ctx: Context,
  kiosk: KioskCaller,
  query: DoorQuery,
): Promise<DoorInvitation[]> {
  await ctx.limits.spend(LOOK_UPS_PER_KIOSK, kiosk.id);
  const config = await configurationOf(ctx, kiosk);
  if ('code' in query) {
    const id = readShortLink(ctx, DOOR_CODE, query.code);
    const invitation = id ? await findInvitation(ctx.db.read, id) : undefined;
    return invitation?.accountId === kiosk.accountId ? atDoor(ctx, config, kiosk, [invitation]) : [];
  }
  const today = todayAt(ctx, config, kiosk.buildingId);
  const found = await listByEmail(ctx.db.read, kiosk.accountId, [normaliseEmail(query.email) ?? ''], today);
  const usable = found.filter(
    (one) => one.buildingId === kiosk.buildingId && standingOf(ctx, config, one) === 'valid',
  );
  return atDoor(ctx, config, kiosk, usable);
}

import { standingOn } from '@visitor-sign/core/invitations';
import { sameName } from '@visitor-sign/core/names';
import { localDay } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { type Configuration, formAsSeen } from '../configuration/index.ts';
import type { SignIn, VisitChange, VisitWrite } from '../visits/index.ts';
import { findAttachments, findInvitation, updateInvitation } from './invitations.repository.ts';
import { knownOf } from './known.service.ts';
import { publishChange } from './telling.service.ts';

const NOT_USABLE = {
  cancelled: 'This invitation is cancelled',
  expired: 'This invitation has expired',
  early: 'This invitation is for a later day',
};

/** Adds to a sign-in all that the door did not ask, because the invitation holds it. */
export async function fillFromInvitation(
  ctx: Context,
  config: Configuration,
  signIn: SignIn,
): Promise<SignIn> {
  const { invitationId, ...arrival } = signIn.arrival;
  if (!invitationId) return signIn;
  // An id is no proof, so it counts only from a kiosk or the desk.
  if (!arrival.person || signIn.channel === 'phone') return { ...signIn, arrival };
  const sql = ctx.db.read;
  const invitation = await findInvitation(sql, invitationId);
  if (
    invitation?.accountId !== config.account.id ||
    (!signIn.kioskId && invitation.buildingId !== signIn.entryPoint.buildingId)
  )
    return { ...signIn, arrival, faults: { invitationId: 'No invitation to this building has this id' } };

  const known = await knownOf(sql, invitation, await formAsSeen(sql, config, arrival));
  const { name, phone, company } = arrival.person;
  const own = sameName(name, known.prepared.name ?? '') ? known : undefined;
  const attachments = own ? await findAttachments(sql, invitation.id) : {};
  const day = localDay(config.offsetsOf(invitation.buildingId), signIn.at);
  const cancelled = invitation.cancelledAt !== null && invitation.cancelledAt <= signIn.at;
  const standing = standingOn(day, { ...invitation, cancelled });
  const moved = invitation.buildingId !== signIn.entryPoint.buildingId;
  const fault =
    standing === 'valid' ? moved && 'This invitation is for another building' : NOT_USABLE[standing];
  return {
    ...signIn,
    ...(fault && { faults: { invitationId: fault } }),
    arrival: {
      ...arrival,
      invitationId,
      person: {
        name,
        email: invitation.personEmail,
        phone: phone ?? own?.phone ?? null,
        company: company ?? own?.company ?? invitation.company,
      },
      hostUserId: arrival.hostUserId ?? invitation.hostUserId,
      answers: { ...own?.answers, ...arrival.answers },
      agreementVersions: { ...own?.prepared.agreementVersions, ...arrival.agreementVersions },
      signature: arrival.signature ?? attachments.signature,
      photo: arrival.photo ?? attachments.photo,
    },
  };
}

/** Keeps the name that was given at the door, by which a second scan and the next day's know the visitor. */
export async function noteArrival({ ctx, tx }: VisitWrite, { arrival, after }: VisitChange): Promise<void> {
  const invitation = arrival?.invitationId && (await findInvitation(tx.sql, arrival.invitationId));
  if (!invitation || after.status === 'denied') return;
  if (!invitation.registration) await updateInvitation(tx.sql, { ...invitation, personName: after.name });
  publishChange(ctx, tx, invitation);
}

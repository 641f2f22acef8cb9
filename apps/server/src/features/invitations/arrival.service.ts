import { standingOn } from '@visitor-sign/core/invitations';
import { sameName } from '@visitor-sign/core/names';
import { localDay } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { type Configuration, formAsSeen } from '../configuration/index.ts';
import type { SignIn, VisitChange, VisitWrite } from '../visits/index.ts';
import { findAttachments, findInvitation, updateInvitation } from './invitations.repository.ts';
import { knownByLink, knownOf } from './known.service.ts';
import { registeredByLink } from './phone.service.ts';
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
  const { invitationId: named, ...arrival } = signIn.arrival;
  if (!named) return signIn;
  if (!arrival.person) return { ...signIn, arrival };
  const sql = ctx.db.read;
  // An id is no proof, so it counts only from a kiosk or the desk.
  const invitation = await (signIn.remote ? registeredByLink(ctx, named) : findInvitation(sql, named));
  if (
    invitation?.accountId !== config.account.id ||
    (!signIn.kioskId && invitation.buildingId !== signIn.entryPoint.buildingId)
  )
    return { ...signIn, arrival, faults: { invitationId: 'No invitation to this building has this id' } };

  const form = await formAsSeen(sql, config, arrival);
  const known = signIn.remote ? knownByLink(invitation, form) : await knownOf(sql, invitation, form);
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
      invitationId: invitation.id,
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

import { type Form, storableAnswers } from '@visitor-sign/core/forms';
import {
  formAhead,
  type InvitationPage,
  isAnythingLeft,
  type RegistrationInput,
} from '@visitor-sign/core/invitations';
import { DAY, HOUR, toIso } from '@visitor-sign/core/time';
import { redrawPicture } from '../../adapters/images.ts';
import type { Context } from '../../context.ts';
import { conflict, HttpError } from '../../http/errors.ts';
import { bearerToken, type Guard } from '../../http/route.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { branding, buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { readShortLink } from '../notifications/index.ts';
import { noticeOf } from '../privacy/index.ts';
import { findUsersEver } from '../users/index.ts';
import { Faults, PHOTO_SIDE } from '../visits/index.ts';
import {
  buildingNameOf,
  formFor,
  isOver,
  LINK_PAGE,
  qrText,
  type Registration,
  type StoredInvitation,
  standingOf,
} from './invitations.model.ts';
import { eraseRegistrations, findInvitation, updateInvitation } from './invitations.repository.ts';
import { knownOf } from './known.service.ts';
import { REGISTRATIONS_PER_INVITATION } from './limits.ts';
import { publishChange, screened } from './telling.service.ts';

/** After the last day. A tablet that was offline may still have a sign-in to send that needs it. */
const REGISTRATION_KEPT = 14 * DAY;

interface Invited {
  invitation: StoredInvitation;
  config: Configuration;
}

export const linkHolder: Guard<Invited> = {
  allows: "the holder of an invitation's link, with its code as the bearer token",
  async admit(ctx, request) {
    const id = readShortLink(ctx, LINK_PAGE, bearerToken(request));
    const invitation = id && (await findInvitation(ctx.db.read, id));
    if (!invitation) throw new HttpError(401, 'invitation_unknown', 'No invitation has this link');
    return { invitation, config: await configurationOf(ctx, invitation) };
  },
};

const countryOf = ({ invitation, config }: Invited) =>
  config.find(buildings, invitation.buildingId)?.country ?? null;

/** It shows nothing of earlier visits, since a link can be forwarded. */
async function openPart(ctx: Context, { invitation, config }: Invited): Promise<InvitationPage['open']> {
  const { registration, personName, company } = invitation;
  const form = formFor(config, invitation);
  const { prepared } = await knownOf(ctx.db.read, invitation, form);
  const outdated = form && isAnythingLeft(formAhead(form), prepared);
  return {
    code: qrText(ctx, invitation),
    form: form ? formAhead(form) : null,
    person: {
      name: personName ?? '',
      email: null,
      phone: registration?.phone ?? null,
      company: registration?.company ?? company,
    },
    answers: registration?.answers ?? {},
    registration: registration ? (outdated ? 'outdated' : 'done') : 'none',
    asksAtDoor: form ? isAnythingLeft(form, prepared) : false,
  };
}

export async function pageOfInvited(ctx: Context, invited: Invited): Promise<InvitationPage> {
  const { invitation, config } = invited;
  const { accountId, hostUserId, validFrom, validTo, time, note, language } = invitation;
  const [host] = await findUsersEver(ctx.db.read, accountId, [hostUserId]);
  const standing = standingOf(ctx, config, invitation);
  return {
    accountName: config.account.name,
    buildingName: buildingNameOf(config, invitation),
    country: countryOf(invited),
    branding: config.get(branding),
    privacyNoticeId: noticeOf(config) && config.account.id,
    hostName: host?.name ?? '',
    ...{ validFrom, validTo, time, note, language, standing },
    open: isOver(standing) ? null : await openPart(ctx, invited),
  };
}

/** What is asked only at the door is dropped here, and whatever is missing is asked there. */
function toRegistration(form: Form, input: RegistrationInput, hasPhoto: boolean): Registration {
  const { type, fields, agreements } = form;
  const accepted = agreements.filter(({ id, version }) => input.agreementVersions[id] === version);
  return {
    phone: type.phone === 'off' ? null : input.person.phone,
    company: type.company === 'off' ? null : input.person.company,
    answers: storableAnswers(fields, input.answers),
    askedFieldIds: fields.map(({ id }) => id),
    agreementVersions: Object.fromEntries(accepted.map(({ id, version }) => [id, version])),
    signed: type.signature && Boolean(input.signature),
    photo: type.photo === 'off' ? 'notAsked' : hasPhoto ? 'given' : 'declined',
    remember: input.remember,
  };
}

export async function register(
  ctx: Context,
  invited: Invited,
  input: RegistrationInput,
): Promise<InvitationPage> {
  const { invitation, config } = invited;
  await ctx.limits.spend(REGISTRATIONS_PER_INVITATION, invitation.id);
  const whole = formFor(config, invitation);
  if (!whole || isOver(standingOf(ctx, config, invitation)))
    throw conflict('wrong_status', 'This invitation can no longer be filled in');
  const form = formAhead(whole);
  const sent = form.type.photo !== 'off' && input.photo;
  const picture = sent
    ? await redrawPicture(Buffer.from(sent, 'base64'), { maxSide: PHOTO_SIDE, keepTransparency: false })
    : null;
  const registration = toRegistration(form, input, picture !== null);

  const faults = new Faults();
  const person = { ...input.person, email: null };
  faults.checkDetails(form, { person, hostUserId: null, answers: registration.answers }, countryOf(invited));
  if (sent && !picture) faults.add('photo', 'Must be a picture in base64');
  faults.throwIfAny();

  const attachments = {
    signature: registration.signed ? input.signature : null,
    photo: picture?.bytes.toString('base64'),
  };
  const saved = await ctx.db.write(async (tx) => {
    const before = (await findInvitation(tx.sql, invitation.id)) ?? invitation;
    const after = { ...before, personName: person.name, language: input.language, registration };
    await updateInvitation(tx.sql, await screened(ctx, tx, after, before), attachments);
    publishChange(ctx, tx, after);
    return after;
  });
  return pageOfInvited(ctx, { invitation: saved, config });
}

export const forgetRegistrations: Job = {
  name: 'forget-registrations',
  everyMs: HOUR,
  async run(ctx) {
    await ctx.db.write(({ sql }) =>
      eraseRegistrations(sql, toIso(ctx.now() - REGISTRATION_KEPT).slice(0, 10)),
    );
    return false;
  },
};

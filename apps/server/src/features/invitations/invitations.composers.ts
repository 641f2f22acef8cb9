import { spellDays, spellWhen } from '@visitor-sign/core/invitations';
import { DAY, HOUR, instantOf } from '@visitor-sign/core/time';
import { writeCalendar } from '../../adapters/calendar.ts';
import { qrPicture } from '../../adapters/qr-picture.ts';
import type { Context } from '../../context.ts';
import { type Configuration, configurationOf } from '../configuration/index.ts';
import { type Composer, type NotificationRow, shortLink } from '../notifications/index.ts';
import { findUsersEver } from '../users/index.ts';
import { buildingNameOf, LINK_PAGE, qrText, type StoredInvitation } from './invitations.model.ts';
import { findInvitation } from './invitations.repository.ts';
import { letterWords } from './letter.words.ts';
import { type Letter, watchMatchesOf } from './telling.service.ts';

async function subjectOf(ctx: Context, { payload }: NotificationRow) {
  const letter: Letter = JSON.parse(payload);
  const invitation = await findInvitation(ctx.db.read, letter.invitationId);
  if (!invitation) return null;
  const [host] = await findUsersEver(ctx.db.read, invitation.accountId, [invitation.hostUserId]);
  return host ? { letter, invitation, host, config: await configurationOf(ctx, invitation) } : null;
}

function spanOf(config: Configuration, { buildingId, validFrom, validTo, time }: StoredInvitation) {
  if (!time || validFrom !== validTo)
    return { allDay: true, start: Date.parse(validFrom), end: Date.parse(validTo) + DAY };
  const start = instantOf(config.offsetsOf(buildingId), validFrom, time);
  return { allDay: false, start, end: start + HOUR };
}

const toVisitor: Composer = async (ctx, notification) => {
  const subject = await subjectOf(ctx, notification);
  // A later version is on its way, and says it all.
  if (!subject || subject.invitation.sequence !== subject.letter.sequence) return null;
  const { letter, invitation, host, config } = subject;
  const { id, sequence, language, note, personEmail } = invitation;
  const account = config.account.name;
  const days = spellDays(invitation, language);
  const words = letterWords[language]({ account, host: host.name });
  const location = `${account}, ${buildingNameOf(config, invitation)}`;
  const url = shortLink(ctx, LINK_PAGE, id);
  const method = letter.news === 'cancelled' ? 'CANCEL' : 'REQUEST';
  const details = [
    { label: words.when, value: spellWhen(invitation, language) },
    { label: words.where, value: location },
    { label: words.host, value: host.name },
    ...(note && method === 'REQUEST' ? [{ label: words.note, value: note }] : []),
  ];
  const content = await writeCalendar({
    uid: `${id}@visitor-sign`,
    ...{ sequence, method, location, url, stamp: ctx.now() },
    ...spanOf(config, invitation),
    summary: words.entry,
    description: [...details.map(({ label, value }) => `${label}: ${value}`), url].join('\n'),
    organizer: { name: host.name, email: host.email ?? `no-reply@${new URL(ctx.publicUrl).hostname}` },
    attendee: { name: invitation.personName ?? personEmail, email: personEmail },
  });
  const message = {
    subject: `${words[letter.news].subject} · ${days}`,
    lead: words[letter.news].lead,
    details,
    language,
    calendar: { method, content },
    replyTo: host.email ?? undefined,
  } as const;
  if (method === 'CANCEL') return message;
  return {
    ...message,
    paragraphs: [words.atTheDoor, words.beforehand],
    pictures: [
      {
        content: await qrPicture(qrText(ctx, invitation)),
        contentType: 'image/png',
        alt: words.code,
        width: 220,
      },
    ],
    actions: [{ label: words.fillIn, url }],
  };
};

const toReception: Composer = async (ctx, notification) => {
  const subject = await subjectOf(ctx, notification);
  const entries = subject ? await watchMatchesOf(ctx.db.read, subject.invitation) : [];
  if (!subject || entries.length === 0) return null;
  const { invitation, host, config } = subject;
  const name = invitation.personName ?? invitation.personEmail;
  const blocked = entries.some(({ kind }) => kind === 'blocked');
  return {
    subject: blocked ? `Watchlist: ${name} has been invited` : `VIP expected: ${name}`,
    lead: blocked
      ? `${name} has been invited by ${host.name}, and will be held at the door. The host has not been told.`
      : `${name}, a VIP, has been invited by ${host.name}.`,
    details: [
      { label: 'When', value: spellDays(invitation, 'en') },
      { label: 'Where', value: buildingNameOf(config, invitation) },
    ],
    actions: [
      { label: 'Open the invitation', url: `${ctx.publicUrl}/admin/invitations?id=${invitation.id}` },
    ],
  };
};

export const invitationComposers = { invitation: toVisitor, invitationWatch: toReception };

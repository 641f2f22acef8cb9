import { mayBeCalled } from '@visitor-sign/core/people';
import { DAY, toIso } from '@visitor-sign/core/time';
import type { Sql } from '../../db/tables.ts';
import { describeMessage, eraseMessages, listMessagesAbout } from '../notifications/index.ts';
import { type Erasure, EXPIRE_AT_ONCE, type PersonalData, type Subject } from '../people/index.ts';
import { buildingNameOf } from './invitations.model.ts';
import { findAttachments, listByEmail } from './invitations.repository.ts';
import { deleteInvitations, listEndedBefore } from './personal-data.repository.ts';
import { INVITATION_TOPIC } from './telling.service.ts';

/** A bare address stands for a person only if nobody shares it. */
async function invitationsOf(sql: Sql, subject: Subject) {
  const { accountId, emails, shared } = subject;
  const toThem = emails.length > 0 ? await listByEmail(sql, accountId, emails, '') : [];
  return toThem.filter(({ personName, personEmail }) =>
    personName ? mayBeCalled(subject, personName) : !shared.includes(personEmail),
  );
}

async function remove(erasure: Erasure, ids: string[]): Promise<void> {
  await eraseMessages(erasure, await listMessagesAbout(erasure.tx.sql, INVITATION_TOPIC, ids));
  await deleteInvitations(erasure.tx.sql, ids);
}

export const personalData: PersonalData = {
  async gather({ ctx: { db }, config }, subject) {
    const invitations = [];
    for (const one of await invitationsOf(db.read, subject)) {
      const { id, personName, personEmail, company, validFrom, validTo, time, note, registration } = one;
      invitations.push({
        ...{ id, personName, personEmail, company, validFrom, validTo, time, note },
        buildingName: buildingNameOf(config, one),
        cancelledAt: one.cancelledAt && toIso(one.cancelledAt),
        registration: registration && { ...registration, attachments: await findAttachments(db.read, id) },
        messages: (await listMessagesAbout(db.read, INVITATION_TOPIC, [id])).map(describeMessage),
      });
    }
    return { invitations };
  },

  async erase(erasure, subject) {
    const ids = (await invitationsOf(erasure.tx.sql, subject)).map(({ id }) => id);
    await remove(erasure, ids);
    for (const id of ids) erasure.disown(id);
  },

  async expire(erasure, before) {
    // A day's margin, since an invitation's days are its building's.
    const day = toIso(before - DAY).slice(0, 10);
    const ids = await listEndedBefore(erasure.tx.sql, erasure.config.account.id, day, EXPIRE_AT_ONCE);
    await remove(erasure, ids);
    return ids.length;
  },
};

import { answerValues } from '@visitor-sign/core/forms';
import { toIso } from '@visitor-sign/core/time';
import { fields } from '../configuration/index.ts';
import { deletePerson, findPeople } from './people.repository.ts';
import { EXPIRE_AT_ONCE, type PersonalData } from './personal-data.model.ts';
import { deleteUnseen, listFormerDetails } from './register.repository.ts';

export const personalData: PersonalData = {
  async gather({ ctx, config }, { accountId, personId }) {
    const [person] = await findPeople(ctx.db.read, accountId, 'id', personId ?? '');
    if (!person) return {};
    const { id, name, email, phone, company, remembered } = person;
    const savedAnswers = Object.entries(person.savedAnswers).map(([fieldId, answer]) => ({
      question: config.find(fields, fieldId)?.label,
      answer: answerValues(answer),
    }));
    const formerDetails = await listFormerDetails(ctx.db.read, id);
    const since = toIso(person.createdAt);
    return { person: { id, name, email, phone, company, remembered, since, savedAnswers, formerDetails } };
  },

  async erase({ tx, disown }, { personId }) {
    if (!personId) return;
    await deletePerson(tx.sql, personId);
    disown(personId);
  },

  expire: ({ tx, config }, before) => deleteUnseen(tx.sql, config.account.id, before, EXPIRE_AT_ONCE),
};

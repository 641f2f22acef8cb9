import { sameName } from '@visitor-sign/core/names';
import { toIso } from '@visitor-sign/core/time';
import { newId, type Sql } from '../../db/tables.ts';
import { describeMessage, eraseMessages, listMessagesAbout } from '../notifications/index.ts';
import {
  type Erasure,
  EXPIRE_AT_ONCE,
  type PersonalData,
  type Subject,
  visitIdsOf,
} from '../people/index.ts';
import { alarmTopic, allClearTopic } from './contacts.service.ts';
import { personOf } from './people.model.ts';
import { updatePeople } from './people.repository.ts';
import * as repository from './personal-data.repository.ts';

type Row = repository.ListedRow;

const ERASED = 'Name erased';

/** Someone added by hand has no visit, so they are known by their name, unless their number says otherwise. */
async function rowsOf(sql: Sql, subject: Subject): Promise<Row[]> {
  const { accountId, names, phones } = subject;
  const added = (names.length > 0 ? await repository.listAdded(sql, accountId) : []).filter(
    (row) =>
      (!row.phone || phones.includes(row.phone)) && names.some((name) => sameName(name, personOf(row).name)),
  );
  return [...(await repository.listRowsOfVisits(sql, visitIdsOf(subject))), ...added];
}

const messagesOf = async (sql: Sql, row: Row) => [
  ...(await listMessagesAbout(sql, alarmTopic({ id: row.emergencyId }), [row.id])),
  ...(await listMessagesAbout(sql, allClearTopic(row), [row.id])),
];

/** The row and its marks stay, so the record still adds up. A new token ends their personal link. */
async function anonymise(erasure: Erasure, row: Row): Promise<void> {
  const { sql } = erasure.tx;
  const { company: _company, phone: _phone, hasPhoto: _photo, reach: _reach, ...kept } = personOf(row);
  const person = JSON.stringify({ ...kept, name: ERASED });
  const nobody = { subjectId: null, userId: null, email: null, phone: null };
  await updatePeople(sql, row.emergencyId, [row.id], { ...nobody, person, token: newId() });
  for (const entry of await repository.listEntriesOf(sql, row)) {
    if (entry.kind === 'add') await repository.replaceEntry(sql, { ...entry, name: ERASED });
    if (entry.kind === 'mark' && entry.text)
      await repository.replaceEntry(sql, { ...entry, text: undefined });
  }
  await eraseMessages(erasure, await messagesOf(sql, row));
}

export const personalData: PersonalData = {
  async gather({ ctx: { db } }, subject) {
    const rollCalls = [];
    for (const row of await rowsOf(db.read, subject)) {
      // A name alone may be a namesake's: enough to erase by, and not enough to hand over.
      if (personOf(row).kind === 'added' && !row.phone) continue;
      const marks = (await repository.listEntriesOf(db.read, row)).filter((entry) => entry.kind === 'mark');
      rollCalls.push({
        startedAt: toIso(row.startedAt),
        drill: row.drill === 1,
        state: row.state,
        marks: marks.map(({ at, state, via, text }) => ({ at: toIso(at), state, via, text })),
        messages: (await messagesOf(db.read, row)).map(describeMessage),
      });
    }
    return { rollCalls };
  },

  needed: async (_ctx, sql, subject) =>
    (await rowsOf(sql, subject))
      .filter(({ status }) => status !== 'ended')
      .map(({ id }) => ({ id, reason: 'emergency' })),

  async erase(erasure, subject) {
    for (const row of await rowsOf(erasure.tx.sql, subject)) await anonymise(erasure, row);
  },

  async expire(erasure, before) {
    const rows = await repository.listAddedBefore(
      erasure.tx.sql,
      erasure.config.account.id,
      before,
      EXPIRE_AT_ONCE,
    );
    for (const row of rows) await anonymise(erasure, row);
    return rows.length;
  },
};

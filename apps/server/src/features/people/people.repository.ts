import type { Answers, PersonDetails } from '@visitor-sign/core/forms';
import { type Bit, bit, type Sql } from '../../db/tables.ts';

/** A contact plus a name. E-mail and phone are normalised. */
export interface Person extends PersonDetails {
  id: string;
  accountId: string;
  /** Whether the returning check may find them. */
  remembered: boolean;
  savedAnswers: Answers;
  agreementVersions: Record<string, number>;
  /** The door time of the sign-in that these details came from. */
  detailsAt: number;
  createdAt: number;
}

type PersonRow = Omit<Person, 'remembered' | 'savedAnswers' | 'agreementVersions'> & {
  remembered: Bit;
  savedAnswers: string;
  agreementVersions: string;
};

declare module '../../db/tables.ts' {
  interface Tables {
    people: PersonRow;
  }
}

const toPerson = (row: PersonRow): Person => ({
  ...row,
  remembered: row.remembered === 1,
  savedAnswers: JSON.parse(row.savedAnswers),
  agreementVersions: JSON.parse(row.agreementVersions),
});

const toRow = (person: Person): PersonRow => ({
  ...person,
  remembered: bit(person.remembered),
  savedAnswers: JSON.stringify(person.savedAnswers),
  agreementVersions: JSON.stringify(person.agreementVersions),
});

export async function findPeople(
  sql: Sql,
  accountId: string,
  by: 'id' | 'email' | 'phone',
  value: string,
): Promise<Person[]> {
  const rows = await sql
    .selectFrom('people')
    .selectAll()
    .where(by, '=', value)
    .where('accountId', '=', accountId)
    .execute();
  return rows.map(toPerson);
}

export async function insertPerson(sql: Sql, person: Person): Promise<void> {
  await sql.insertInto('people').values(toRow(person)).execute();
}

export async function updatePerson(sql: Sql, person: Person): Promise<void> {
  await sql.updateTable('people').set(toRow(person)).where('id', '=', person.id).execute();
}

export async function deletePerson(sql: Sql, id: string): Promise<void> {
  await sql.deleteFrom('people').where('id', '=', id).execute();
}

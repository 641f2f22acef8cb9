import type { Answers, PersonDetails } from '@visitor-sign/core/forms';
import type { Generated, Selectable } from 'kysely';
import { inChunks } from '../../db/chunks.ts';
import { searchText } from '../../db/name-search.ts';
import { prepared } from '../../db/prepared.ts';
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
  search: string;
};

/** What only the console writes. */
type KeptColumns = {
  /** JSON: the details that corrections and merges have replaced, by which an erasure still finds their traces. */
  formerly: Generated<string>;
  erasureAskedAt: Generated<number | null>;
};

declare module '../../db/tables.ts' {
  interface Tables {
    people: PersonRow & KeptColumns;
  }
}

const toPerson = ({
  search: _s,
  formerly: _f,
  erasureAskedAt: _e,
  ...row
}: PersonRow & Selectable<KeptColumns>): Person => ({
  ...row,
  remembered: row.remembered === 1,
  savedAnswers: JSON.parse(row.savedAnswers),
  agreementVersions: JSON.parse(row.agreementVersions),
});

const toRow = (person: Person): PersonRow => ({
  ...person,
  search: searchText(person.name, person.company, person.email, person.phone),
  remembered: bit(person.remembered),
  savedAnswers: JSON.stringify(person.savedAnswers),
  agreementVersions: JSON.stringify(person.agreementVersions),
});

/** In every account: given the account, PostgreSQL would keep a plan that reads all of its people. */
const selectBy = (column: 'id' | 'email' | 'phone') =>
  prepared((sql, { value }: { value: string }) =>
    sql.selectFrom('people').selectAll().where(column, '=', value),
  );
const select = { id: selectBy('id'), email: selectBy('email'), phone: selectBy('phone') };
const insert = prepared((sql, row: PersonRow) => sql.insertInto('people').values(row));

export async function findPeople(
  sql: Sql,
  accountId: string,
  by: keyof typeof select,
  value: string,
): Promise<Person[]> {
  return (await select[by](sql, { value })).filter((row) => row.accountId === accountId).map(toPerson);
}

export async function findPeopleByEmails(sql: Sql, accountId: string, emails: string[]): Promise<Person[]> {
  const people = sql.selectFrom('people').selectAll().where('accountId', '=', accountId);
  return (await inChunks(emails, (chunk) => people.where('email', 'in', chunk).execute())).map(toPerson);
}

export async function insertPerson(sql: Sql, person: Person): Promise<void> {
  await insert(sql, toRow(person));
}

export async function updatePerson(sql: Sql, person: Person): Promise<void> {
  await sql.updateTable('people').set(toRow(person)).where('id', '=', person.id).execute();
}

export async function deletePerson(sql: Sql, id: string): Promise<void> {
  await sql.deleteFrom('people').where('id', '=', id).execute();
}

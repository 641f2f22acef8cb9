import { readDay } from './days.ts';
import type { InviteeFile } from './imports.schema.ts';
import { withoutRepeats } from './repeats.ts';
import { IDENTITY_COLUMNS, type PersonRow, problemOf, type Rows } from './table.ts';

export const INVITEE_COLUMNS = [...IDENTITY_COLUMNS, 'company', 'day'] as const;

export type InviteeRow = InviteeFile['people'][number] & { row: number; name: string };

export function readInviteeRows(table: Rows<PersonRow>): Rows<InviteeRow> {
  const problems = [...table.problems];
  const rows: InviteeRow[] = [];
  for (const person of table.rows) {
    const { row, name, email, cells } = person;
    const day = readDay(cells.day ?? '');
    if (!email) problems.push(problemOf(person, 'Has no e-mail address to send the invitation to.'));
    else if (day.problem) problems.push(problemOf(person, day.problem));
    else rows.push({ row, name, email, company: cells.company || null, day: day.value });
  }
  return withoutRepeats({ rows, problems }, ({ email, day }) => `${email} ${day}`);
}

import { foldName } from '../names/index.ts';
import { ROLES, type Role } from '../users/index.ts';
import { quote, readPhone } from './cells.ts';
import type { Problem } from './imports.schema.ts';
import { withoutRepeats } from './repeats.ts';
import { IDENTITY_COLUMNS, type PersonRow, problemOf, type Rows } from './table.ts';

export const STAFF_COLUMNS = [
  ...IDENTITY_COLUMNS,
  'phone',
  'department',
  'buildings',
  'role',
  'status',
] as const;

export interface StaffOptions {
  buildings: { id: string; name: string; country: string | null }[];
  /** Whether the Role column counts. In many files it holds job titles. */
  roles: boolean;
}

/** Null says nothing, and leaves a stored value as it is. */
export interface StaffRow {
  row: number;
  name: string;
  email: string | null;
  phone: string | null;
  department: string | null;
  role: Role | null;
  buildingIds: string[] | null;
}

const HAS_LEFT =
  /^(false|no|inactive|disabled|suspended|archived|terminated|left|leaver|retired|former|deleted)\b/i;
/** A no in a column such as Active, also as spreadsheets in other languages write FALSE. */
const NO =
  /^(0([.,]0+)?(e\+?0+)?|n|nein|non|nee|falsch|faux|falso|onwaar|not active|in(aktiv|actif|activo))$/i;

/** A building's own name may hold a separator. */
function buildingsNamed(text: string, all: StaffOptions['buildings']) {
  const named = (name: string) => all.find((building) => foldName(building.name) === foldName(name));
  const whole = named(text);
  return whole ? [whole] : text.split(/[;,]/).map(named);
}

function readStaffRow(person: PersonRow, options: StaffOptions, problems: Problem[]): StaffRow | [] {
  const { row, name, email, cells } = person;
  const leaveOut = (message: string): [] => {
    problems.push(problemOf(person, message));
    return [];
  };
  const { status = '' } = cells;
  if (HAS_LEFT.test(status) || NO.test(status)) return leaveOut(`Is marked as not active: ${quote(status)}.`);

  const named = cells.buildings ? buildingsNamed(cells.buildings, options.buildings) : [];
  if (named.includes(undefined)) return leaveOut(`No building is named ${quote(cells.buildings ?? '')}.`);
  const buildingIds = [...new Set(named.flatMap((building) => building?.id ?? []))];

  const roleText = options.roles ? cells.role : '';
  const role = ROLES.find((known) => known === foldName(roleText ?? '')) ?? null;
  if (roleText && !role)
    return leaveOut(`${quote(roleText)} is not a role. Use employee, reception or admin.`);

  const home = named[0] ?? options.buildings.find(({ country }) => country);
  const phone = readPhone(cells.phone ?? '', home?.country ?? null);
  if (phone.problem) problems.push(problemOf(person, phone.problem, false));
  return {
    row,
    name,
    email,
    phone: phone.value,
    department: cells.department || null,
    role,
    buildingIds: buildingIds.length > 0 ? buildingIds : null,
  };
}

export function readStaff(table: Rows<PersonRow>, options: StaffOptions): Rows<StaffRow> {
  const problems = [...table.problems];
  const rows = table.rows.flatMap((person) => readStaffRow(person, options, problems));
  return withoutRepeats({ rows, problems }, ({ name, email }) => email ?? foldName(name));
}

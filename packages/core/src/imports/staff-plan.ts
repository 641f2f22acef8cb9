import { foldName } from '../names/index.ts';
import type { Role } from '../users/index.ts';
import type { Plan } from './changes.ts';
import { groupBy } from './repeats.ts';
import type { StaffRow } from './staff-rows.ts';
import { problemOf, type Rows } from './table.ts';

export interface Profile {
  name: string;
  email: string | null;
  phone: string | null;
  department: string | null;
  role: Role;
  buildingIds: string[];
}
export type StoredProfile = Profile & { id: string };
export type StaffPlan = Plan<Profile, StoredProfile>;

export function sameProfile(a: Profile, b: Profile): boolean {
  return (
    a.name === b.name &&
    a.email === b.email &&
    a.phone === b.phone &&
    a.department === b.department &&
    a.role === b.role &&
    a.buildingIds.length === b.buildingIds.length &&
    a.buildingIds.every((id) => b.buildingIds.includes(id))
  );
}

/** Gives the users whom a row may mean: by address, or else by name among those whom no other row means. */
function matcher(rows: StaffRow[], staff: readonly StoredProfile[]) {
  const byEmail = new Map(staff.map((user) => [user.email, user]));
  const inFile = new Set(rows.map(({ email }) => email));
  const free = staff.filter(({ email }) => !email || (inFile.has(null) && !inFile.has(email)));
  const byName = groupBy(free, ({ name }) => foldName(name));
  const addressed = free.length === 0 ? [] : rows.filter(({ email }) => !email || !byEmail.has(email));
  const rivals = groupBy(addressed, ({ name }) => foldName(name));

  return ({ name, email }: StaffRow): StoredProfile[] => {
    const known = email && byEmail.get(email);
    if (known) return [known];
    if (free.length === 0) return [];
    const namesakes = byName.get(foldName(name)) ?? [];
    const unaddressed = namesakes.filter((user) => !user.email);
    if (email) return rivals.get(foldName(name))?.length === 1 ? unaddressed : [];
    return unaddressed.length > 0 ? unaddressed : namesakes;
  };
}

const NOBODY: Profile = {
  name: '',
  email: null,
  phone: null,
  department: null,
  role: 'employee',
  buildingIds: [],
};

function merged<T extends Profile>(before: T, row: StaffRow, roles: boolean): T {
  // The buildings of reception and admins decide what they may see.
  const mayMove = roles || before.role === 'employee';
  return {
    ...before,
    name: row.name || before.name,
    email: row.email ?? before.email,
    phone: row.phone ?? before.phone,
    department: row.department ?? before.department,
    role: row.role === 'owner' || before.role === 'owner' ? before.role : (row.role ?? before.role),
    buildingIds: (mayMove && row.buildingIds) || before.buildingIds,
  };
}

export function planStaff(read: Rows<StaffRow>, staff: readonly StoredProfile[], roles: boolean): StaffPlan {
  const plan: StaffPlan = { adds: [], updates: [], unchanged: 0, problems: [...read.problems] };
  const matches = matcher(read.rows, staff);
  for (const row of read.rows) {
    const [before, another] = matches(row);
    if (another) {
      plan.problems.push(
        problemOf(row, 'Several users have this name. Give each an e-mail address to tell them apart.'),
      );
      continue;
    }
    if (!before && !row.name) {
      plan.problems.push(problemOf(row, 'Has no name.'));
      continue;
    }
    if (row.role && (row.role === 'owner') !== (before?.role === 'owner'))
      plan.problems.push(
        problemOf(row, 'A file cannot make or unmake an owner. Change the role in Users.', false),
      );

    const after = before && merged(before, row, roles);
    if (!before || !after) plan.adds.push(merged(NOBODY, row, roles));
    else if (sameProfile(before, after)) plan.unchanged++;
    else plan.updates.push({ before, after });
  }
  return plan;
}

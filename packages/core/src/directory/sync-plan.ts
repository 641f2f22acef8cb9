import {
  type Problem,
  type Profile,
  readEmail,
  readPhone,
  type StoredProfile,
  sameProfile,
  tidyCell,
  type Update,
} from '../imports/index.ts';

/** An entry as the directory gave it. Its key outlives changes of name and address. */
export interface DirectoryEntry {
  key: string;
  name: string;
  email: string;
  phone: string;
  department: string;
}

export interface DirectoryPerson extends Omit<Profile, 'role' | 'buildingIds'> {
  key: string;
  problem?: string;
}

/** A user whom a sync brought. One who was removed by hand is not brought back. */
export type Member = StoredProfile & { key: string; state: 'active' | 'removedBySync' | 'removedByHand' };

export interface SyncPlan {
  adds: (Profile & { key: string })[];
  returns: Member[];
  updates: Update<StoredProfile>[];
  removals: Member[];
  withheld: Member[];
  unchanged: number;
  untouched: number;
  problems: Problem[];
}

/** More than both of these going at once looks like a wrong filter or lost rights, not like people leaving. */
const USUAL_LOSS = { people: 3, share: 0.2 };

export function readEntry(entry: DirectoryEntry, country: string | null): DirectoryPerson {
  const email = readEmail(tidyCell(entry.email));
  const phone = readPhone(tidyCell(entry.phone), country);
  return {
    key: entry.key,
    name: tidyCell(entry.name).slice(0, 200),
    email: email.value,
    phone: phone.value,
    department: tidyCell(entry.department).slice(0, 100) || null,
    problem: email.problem ?? phone.problem,
  };
}

function departures(people: DirectoryPerson[], members: Member[], confirmed: number) {
  const seen = new Set(people.map(({ key }) => key));
  const active = members.filter(({ state, role }) => state === 'active' && role !== 'owner');
  const missing = active.filter(({ key }) => !seen.has(key));
  const allowed = Math.max(confirmed, USUAL_LOSS.people, active.length * USUAL_LOSS.share);
  const doubtful = people.length === 0 || missing.length > allowed;
  return doubtful ? { removals: [], withheld: missing } : { removals: missing, withheld: [] };
}

/** `people` must be a whole read. `staff` is every active user, and `confirmed` the removals that an owner allows. */
export function planSync(
  people: DirectoryPerson[],
  members: Member[],
  staff: StoredProfile[],
  confirmed = 0,
): SyncPlan {
  const going = departures(people, members, confirmed);
  const plan: SyncPlan = {
    ...going,
    adds: [],
    returns: [],
    updates: [],
    unchanged: 0,
    untouched: 0,
    problems: [],
  };
  const byKey = new Map(members.map((member) => [member.key, member]));
  const brought = new Set(members.map(({ id }) => id));
  const holders = new Map(staff.map(({ email, id }) => [email, brought.has(id) ? 'member' : 'other']));
  for (const { email } of plan.removals) holders.delete(email);

  for (const { key, problem, ...person } of people) {
    const member = byKey.get(key);
    const complain = (message: string, leftOut: boolean) =>
      plan.problems.push({ row: null, name: person.name || person.email || '', message, leftOut });
    const keepsAddress = member?.state === 'active' && member.email === person.email;
    const holder = person.email && !keepsAddress ? holders.get(person.email) : undefined;
    const isOthers = holder === 'other' && member?.state !== 'active';

    if (isOthers || member?.role === 'owner' || member?.state === 'removedByHand') plan.untouched++;
    else if (holder) complain(`Another person has the e-mail address ${person.email}.`, true);
    else if (!person.name) complain('Has no name.', true);
    else if (!member && !person.email && !person.phone)
      complain(problem ?? 'Has no e-mail address or phone number to be alerted by.', true);
    else {
      if (problem) complain(problem, false);
      holders.set(person.email, 'member');
      if (member) follow(plan, member, person);
      else plan.adds.push({ ...person, key, role: 'employee', buildingIds: [] });
    }
  }
  return plan;
}

/** What the directory leaves empty stays as it is, such as a mobile number that was entered by hand. */
function follow(plan: SyncPlan, before: Member, person: Omit<DirectoryPerson, 'key'>): void {
  const returning = before.state !== 'active';
  const after = {
    ...before,
    name: person.name,
    // The old address of someone who returns may since have gone to another.
    email: person.email ?? (returning ? null : before.email),
    phone: person.phone ?? before.phone,
    department: person.department ?? before.department,
  };
  if (returning) plan.returns.push(after);
  else if (sameProfile(before, after)) plan.unchanged++;
  else plan.updates.push({ before, after });
}

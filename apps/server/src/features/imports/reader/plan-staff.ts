import { type Profile, planStaff, reportOf } from '@visitor-sign/core/imports';
import { type DatabaseAddress, openReader } from '../../../db/reader.ts';
import { showProfile } from '../staff.model.ts';
import { listProfiles } from '../staff.repository.ts';
import type { FileContent } from './read-file.ts';

export interface StaffOrder {
  database: DatabaseAddress;
  accountId: string;
  /** Archived ones too, which a user may still have. */
  buildings: { id: string; name: string }[];
}

/** A commit then changes a few pages of each index, where it would change one for every person. */
const byName = (a: Profile, b: Profile) => (a.name < b.name ? -1 : Number(a.name > b.name));

/** What the file would change, in the order in which to save it. */
export async function planStaffFile(file: FileContent<'staff'>, roles: boolean, order: StaffOrder) {
  const sql = await openReader(order.database);
  const staff = await listProfiles(sql, order.accountId).finally(() => sql.destroy());
  const plan = planStaff(file, staff, roles);
  return {
    report: { source: file.source, ...reportOf(plan, showProfile(order.buildings)) },
    adds: plan.adds.toSorted(byName),
    updates: plan.updates.toSorted((a, b) => byName(a.after, b.after)),
  };
}

export type StaffChanges = Awaited<ReturnType<typeof planStaffFile>>;

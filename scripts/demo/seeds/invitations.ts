import { addDays, localDay, zoneOffsets } from '@visitor-sign/core/time';
import type { User } from '@visitor-sign/core/users';
import type { Api } from '../../harness/api.ts';
import type { Workplace } from '../arrivals.ts';
import { BLOCKED_VISITOR } from './watchlist.ts';

/** Name, company, first day counted from today, number of days, time. */
const INVITED = [
  ['Ines Duarte', 'Tagus Marine', 0, 1, '09:30'],
  ['Kwame Boateng', 'Northlight Audit', 0, 3, null],
  ['Mei Tanaka', 'Orchard & Finch', 0, 1, '14:00'],
  ['Oskar Lindqvist', null, 0, 1, '16:15'],
  [BLOCKED_VISITOR, 'Reed Supplies', 1, 1, '11:00'],
  ['Leila Haddad', 'Cedar Partners', 2, 1, '10:00'],
  ['Tom Ashworth', 'Ashworth Lifts', 6, 5, null],
] as const;

/** People who are expected. They can type their address at the kiosk. */
export async function seedInvitations(api: Api, { building, hosts }: Workplace, employee: User) {
  const today = localDay(zoneOffsets(building.timezone), Date.now());
  for (const [index, [name, company, first, days, time]] of INVITED.entries()) {
    await api.post('pre-auths', {
      personEmail: `${name.split(' ')[0]?.toLowerCase()}@example.org`,
      personName: name,
      company,
      time,
      hostUserId: index % 2 === 0 ? employee.id : hosts[index]?.id,
      buildingId: building.id,
      validFrom: addDays(today, first),
      validTo: addDays(today, first + days - 1),
    });
  }
}

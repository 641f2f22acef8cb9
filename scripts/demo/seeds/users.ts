import type { User } from '@visitor-sign/core/users';
import type { Api } from '../../harness/api.ts';
import { emailOf, staffNames } from '../people.ts';
import type { Place } from './buildings.ts';

export const PASSWORD = 'halden-demo';
export const PIN = '2468';

export const logins = {
  owner: { name: 'Amara Lindholm', email: 'owner@halden.example' },
  admin: { name: 'Rafael Duarte', email: 'admin@halden.example' },
  reception: { name: 'Nadia Karimi', email: 'reception@halden.example' },
  employee: { name: 'Owen Pryce', email: 'employee@halden.example' },
};

const departments = ['Engineering', 'Sales', 'Research', 'Operations', 'Finance', 'People', 'Facilities'];

export function seedLogins(api: Api) {
  const add = (role: keyof typeof logins) =>
    api.post<User>('users', {
      ...logins[role],
      role,
      password: PASSWORD,
      pin: role === 'employee' ? null : PIN,
    });
  return Promise.all([add('admin'), add('reception'), add('employee')]);
}

export async function seedHosts(api: Api, { building }: Place, from: number, to?: number) {
  const [prefix, domain] =
    building.country === 'GB' ? ['+4477009001', 'halden'] : ['+141455501', 'haldenworks'];
  const add = (name: string, index: number) =>
    api.post<User>('users', {
      name,
      email: emailOf(name, domain),
      phone: `${prefix}${10 + index}`,
      department: departments[index % departments.length],
      buildingIds: [building.id],
      pin: building.employeePin ? PIN : null,
    });
  return Promise.all(staffNames.slice(from, to).map(add));
}

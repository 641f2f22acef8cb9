import type { Api } from '../../harness/api.ts';

const LAST_MONTH = `Name,E-mail,Mobile,Department
Ingrid Solberg,ingrid.solberg@halden.example,+44 7700 900301,Research
Tunde Adeyemi,tunde.adeyemi@halden.example,+44 7700 900302,Sales`;

/** An earlier import, against which docs/examples/staff.csv shows every sort of row. */
export function seedStaffFile(api: Api) {
  return api.upload('users/import', Buffer.from(LAST_MONTH), 'text/csv');
}

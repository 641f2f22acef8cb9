import type { Migration } from 'kysely/migration';
import * as accounts from './001-accounts.ts';
import * as visits from './002-visits.ts';

export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-visits': visits,
};

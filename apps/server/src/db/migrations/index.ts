import type { Migration } from 'kysely/migration';
import * as accounts from './001-accounts.ts';
import * as visits from './002-visits.ts';
import * as invitations from './004-invitations.ts';
import * as messaging from './005-messaging.ts';
import * as directory from './006-directory.ts';
import * as emergencies from './007-emergencies.ts';
import * as offline from './008-offline.ts';
import * as printing from './009-printing.ts';
import * as reports from './010-reports.ts';
import * as privacy from './011-privacy.ts';
import * as security from './012-security.ts';
import * as operations from './013-operations.ts';
import * as sessions from './014-sessions.ts';

export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-visits': visits,
  '004-invitations': invitations,
  '005-messaging': messaging,
  '006-directory': directory,
  '008-offline': offline,
  '007-emergencies': emergencies,
  '009-printing': printing,
  '010-reports': reports,
  '011-privacy': privacy,
  '012-security': security,
  '013-operations': operations,
  '014-sessions': sessions,
};

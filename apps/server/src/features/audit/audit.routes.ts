import { auditEntry, auditQuery } from '@visitor-sign/core/audit';
import { pageOf } from '@visitor-sign/core/common';
import { worksEverywhere } from '@visitor-sign/core/users';
import { NotPermitted } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { pageEntries } from './audit.repository.ts';

export const auditRoutes = [
  route({
    method: 'GET',
    path: '/accounts/:accountId/audit',
    summary: 'List the audit log, newest first. An admin who is limited to some buildings may not.',
    access: staff('admin'),
    query: auditQuery,
    response: pageOf(auditEntry),
    async handle({ ctx, caller, query }) {
      if (!worksEverywhere(caller)) throw new NotPermitted(caller);
      return pageEntries(ctx.db.read, caller.accountId, query);
    },
  }),
];

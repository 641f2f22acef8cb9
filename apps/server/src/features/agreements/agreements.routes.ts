import { agreement } from '@visitor-sign/core/agreements';
import { pageOf, pageQuery } from '@visitor-sign/core/common';
import { toIso } from '@visitor-sign/core/time';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import {
  agreements,
  configurationOf,
  refuseIfUsed,
  resourceRoutes,
  visitorTypes,
} from '../configuration/index.ts';
import { keepVersion, pageVersions } from './agreements.repository.ts';

export const agreementRoutes = [
  ...resourceRoutes({
    kind: agreements,
    afterSave: ({ ctx, tx }, saved) => keepVersion(tx.sql, { ...saved, createdAt: toIso(ctx.now()) }),
    async beforeArchive({ config }, { id }) {
      const users = config.all(visitorTypes).filter((type) => type.agreementIds.includes(id));
      refuseIfUsed('agreement', 'visitor types', users);
    },
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/agreements/:id/versions',
    summary: "List an agreement's versions, newest first",
    access: staff('reception'),
    query: pageQuery,
    response: pageOf(agreement),
    async handle({ ctx, caller, params, query }) {
      if (!(await configurationOf(ctx, caller)).find(agreements, params.id)) throw notFound('agreement');
      return pageVersions(ctx.db.read, params.id, query);
    },
  }),
];

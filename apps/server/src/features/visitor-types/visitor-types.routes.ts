import { pageOf } from '@visitor-sign/core/common';
import { form } from '@visitor-sign/core/forms';
import { worksIn } from '@visitor-sign/core/users';
import {
  copyVisitorTypeInput,
  photoModeOf,
  toTypeRecord,
  visitorTypeBody,
  visitorTypeRecord,
} from '@visitor-sign/core/visitor-types';
import { slicePage } from '../../db/paging.ts';
import { parse } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import {
  agreements,
  buildingQuery,
  buildings,
  configurationOf,
  expressButtons,
  fields,
  resourceRoutes,
  visitorTypes,
} from '../configuration/index.ts';
import { requireUsers } from '../users/index.ts';
import { archiveVisitorTypes, copyVisitorType } from './visitor-types.service.ts';

const photoToggles = visitorTypeBody.pick({ photo: true, photoRequired: true });

export const visitorTypeRoutes = [
  ...resourceRoutes({
    kind: visitorTypes,
    buildingOf: (type) => type.buildingId,
    outward: {
      body: visitorTypeBody,
      record: visitorTypeRecord,
      show: toTypeRecord,
      take: (body, before) => ({ photo: photoModeOf(parse(photoToggles, body), before?.photo) }),
    },
    sort: (a, b) => a.order - b.order,
    async afterSave({ config }, type) {
      config.referenced(buildings, type.buildingId, 'buildingId');
      for (const id of type.fieldIds) config.referenced(fields, id, 'fieldIds');
      for (const id of type.agreementIds) config.referenced(agreements, id, 'agreementIds');
    },
    beforeArchive: (editor, type) => archiveVisitorTypes(editor, [type]),
  }),
  ...resourceRoutes({
    kind: expressButtons,
    buildingOf: (button, config) => config.find(visitorTypes, button.visitorTypeId)?.buildingId,
    async afterSave({ config, tx }, button) {
      config.referenced(visitorTypes, button.visitorTypeId, 'visitorTypeId');
      await requireUsers(tx.sql, button.accountId, button.notifyUserIds, 'notifyUserIds');
    },
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/visitor-types/:id/copy',
    summary: 'Copy a visitor type and its express buttons to a building',
    access: staff('admin'),
    body: copyVisitorTypeInput,
    response: visitorTypeRecord,
    status: 201,
    handle: async ({ ctx, caller, params, body }) =>
      toTypeRecord(await copyVisitorType(ctx, caller, params.id, body.buildingId)),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/forms',
    summary: 'List visitor types with their fields and agreements',
    access: staff('reception'),
    query: buildingQuery,
    response: pageOf(form),
    async handle({ ctx, caller, query }) {
      const forms = (await configurationOf(ctx, caller)).forms(query.buildingId);
      return slicePage(
        forms.filter(({ type }) => worksIn(caller, type.buildingId)),
        query,
      );
    },
  }),
];

import { pageOf, pageQuery } from '@visitor-sign/core/common';
import {
  erasureResult,
  mergeInput,
  person,
  personInput,
  personQuery,
  personSummary,
} from '@visitor-sign/core/people';
import { visit } from '@visitor-sign/core/visits';
import { changes, route } from '../../http/route.ts';
import { accountAdmin, buildingLimit, staff } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { pagePeople } from '../people/index.ts';
import { pageOfPerson, toVisit } from '../visits/index.ts';
import { sendArchive } from './archives.ts';
import { callOffErasure, erasePerson } from './erasure.service.ts';
import { addPerson, correctPerson, mergePeople, summarise } from './people.service.ts';
import { exportPerson } from './person-export.service.ts';
import { requirePerson, scopeOf } from './subjects.service.ts';
import { eraseVisit } from './visit-erasure.service.ts';

const PEOPLE = '/accounts/:accountId/people';
const PERSON = `${PEOPLE}/:id`;

export const peopleRoutes = [
  route({
    method: 'GET',
    path: PEOPLE,
    summary: 'List people, the latest first. `q` searches names, companies and contacts.',
    access: staff('reception'),
    query: personQuery,
    response: pageOf(person),
    handle: ({ ctx, caller, query }) => pagePeople(ctx.db.read, scopeOf(caller), query),
  }),
  route({
    method: 'GET',
    path: PERSON,
    summary: 'Read one person',
    access: staff('reception'),
    response: person,
    handle: ({ ctx, caller, params }) => requirePerson(ctx.db.read, caller, params.id),
  }),
  route({
    method: 'GET',
    path: `${PERSON}/visits`,
    summary: "List a person's visits, newest first",
    access: staff('reception'),
    query: pageQuery,
    response: pageOf(visit),
    async handle({ ctx, caller, params, query }) {
      const { id } = await requirePerson(ctx.db.read, caller, params.id);
      const config = await configurationOf(ctx, caller);
      return pageOfPerson(ctx.db.read, id, buildingLimit(caller), query, (one) => toVisit(config, one));
    },
  }),
  route({
    method: 'GET',
    path: `${PERSON}/summary`,
    summary: 'Tell what an erasure would touch, and who may be the same person',
    access: accountAdmin,
    response: personSummary,
    handle: ({ ctx, caller, params }) => summarise(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: PEOPLE,
    summary: 'Add a person, or find the one who has this name and contact',
    access: accountAdmin,
    body: personInput,
    response: person,
    status: 201,
    handle: ({ ctx, caller, body }) => addPerson(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    path: PERSON,
    summary: "Correct a person's name, company or contacts, on their visits too",
    access: accountAdmin,
    body: changes,
    response: person,
    handle: ({ ctx, caller, params, body }) => correctPerson(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    path: `${PERSON}/merge`,
    summary: 'Give this person the visits of a duplicate, which is then removed',
    access: accountAdmin,
    body: mergeInput,
    response: person,
    handle: ({ ctx, caller, params, body }) => mergePeople(ctx, caller, params.id, body.duplicateId),
  }),
  route({
    method: 'GET',
    path: `${PERSON}/export`,
    summary: 'Fetch all that is held on a person, as a ZIP file',
    access: accountAdmin,
    handle: async ({ ctx, caller, params, reply }) =>
      sendArchive(reply, 'person.zip', await exportPerson(ctx, caller, params.id)),
  }),
  route({
    method: 'DELETE',
    path: PERSON,
    summary: 'Erase a person, now or as soon as no fire list needs their name',
    access: accountAdmin,
    response: erasureResult,
    handle: ({ ctx, caller, params }) => erasePerson(ctx, caller, params.id),
  }),
  route({
    method: 'DELETE',
    path: `${PERSON}/erasure`,
    summary: 'Call off an erasure that is still waiting',
    access: accountAdmin,
    handle: ({ ctx, caller, params }) => callOffErasure(ctx, caller, params.id),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/visits/:id',
    summary:
      'Erase all that one visit says of its visitor. Its time and place stay, so that it still counts.',
    access: accountAdmin,
    handle: ({ ctx, caller, params }) => eraseVisit(ctx, caller, params.id),
  }),
];

import { pageOf } from '@visitor-sign/core/common';
import {
  batchInput,
  batchResult,
  doorInvitation,
  doorQuery,
  expectedGuest,
  invitation,
  invitationInput,
  invitationPage,
  invitationQuery,
  invitingPlace,
  linksOfPhone,
  registrationInput,
} from '@visitor-sign/core/invitations';
import { MAX_PHOTO_BASE64 } from '@visitor-sign/core/visits';
import { changes, listOf, route } from '../../http/route.ts';
import { pairedKiosk, staff } from '../access/index.ts';
import { scannedPhone } from '../phone/index.ts';
import { acknowledgeMatch, cancelInvitation, changeInvitation, resendInvitation } from './changes.service.ts';
import { cachedInvitations, lookUpInvitations } from './door.service.ts';
import { inviteOne, invitePeople } from './inviting.service.ts';
import { expectedByLinks } from './phone.service.ts';
import { invitingPlaces, listInvitations, presentOne, requireInvitation } from './reading.service.ts';
import { linkHolder, pageOfInvited, register } from './registration.service.ts';

const ALL = '/accounts/:accountId/pre-auths';
const ONE = `${ALL}/:id` as const;
const anyHost = staff('employee');

export const invitationRoutes = [
  route({
    method: 'GET',
    path: ALL,
    summary: 'List invitations. An employee gets their own.',
    access: anyHost,
    query: invitationQuery,
    response: pageOf(invitation),
    handle: ({ ctx, caller, query }) => listInvitations(ctx, caller, query),
  }),
  route({
    method: 'POST',
    path: ALL,
    summary: 'Invite someone, and e-mail them',
    access: anyHost,
    body: invitationInput,
    response: invitation,
    status: 201,
    handle: ({ ctx, caller, body }) => inviteOne(ctx, caller, body),
  }),
  route({
    method: 'POST',
    path: `${ALL}/batch`,
    summary: 'Invite a list of people, leaving out those who are invited already',
    access: anyHost,
    body: batchInput,
    bodyLimit: 1024 * 1024,
    response: batchResult,
    status: 201,
    handle: ({ ctx, caller, body }) => invitePeople(ctx, caller, body),
  }),
  route({
    method: 'GET',
    path: `${ALL}/places`,
    summary: 'List the buildings and visitor types that the caller can invite to',
    access: anyHost,
    response: listOf(invitingPlace),
    handle: async ({ ctx, caller }) => ({ items: await invitingPlaces(ctx, caller) }),
  }),
  route({
    method: 'GET',
    path: ONE,
    summary: 'Fetch an invitation',
    access: anyHost,
    response: invitation,
    handle: async ({ ctx, caller, params }) =>
      presentOne(ctx, caller, await requireInvitation(ctx.db.read, caller, params.id)),
  }),
  route({
    method: 'PATCH',
    path: ONE,
    summary: 'Change an invitation, and tell the visitor',
    access: anyHost,
    body: changes,
    response: invitation,
    handle: ({ ctx, caller, params, body }) => changeInvitation(ctx, caller, params.id, body),
  }),
  route({
    method: 'DELETE',
    path: ONE,
    summary: 'Cancel an invitation, and tell the visitor',
    access: anyHost,
    handle: ({ ctx, caller, params }) => cancelInvitation(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: `${ONE}/resend`,
    summary: "Send an invitation's e-mail again",
    access: anyHost,
    handle: ({ ctx, caller, params }) => resendInvitation(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: `${ONE}/acknowledge`,
    summary: "Take an invitation's watchlist alert off the console",
    access: staff('reception'),
    handle: ({ ctx, caller, params }) => acknowledgeMatch(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    path: '/device/invitations',
    summary: 'Fetch the invitations of the past and the coming week',
    access: pairedKiosk,
    response: listOf(doorInvitation),
    handle: async ({ ctx, caller }) => ({ items: await cachedInvitations(ctx, caller) }),
  }),
  route({
    method: 'POST',
    path: '/device/invitations/find',
    summary: 'Look up a code or an address that the kiosk does not hold',
    access: pairedKiosk,
    body: doorQuery,
    response: listOf(doorInvitation),
    handle: async ({ ctx, caller, body }) => ({ items: await lookUpInvitations(ctx, caller, body) }),
  }),
  route({
    method: 'POST',
    path: '/phone/invitations',
    summary: 'Find which of the invitation links that a phone has opened are filled in, and good here today',
    access: scannedPhone,
    body: linksOfPhone,
    response: listOf(expectedGuest),
    handle: async ({ ctx, caller: { config, building }, body }) => ({
      items: await expectedByLinks(ctx, config, building.id, body.links),
    }),
  }),
  route({
    method: 'GET',
    path: '/invitation',
    summary: 'Fetch an invitation as its visitor sees it',
    access: linkHolder,
    response: invitationPage,
    handle: ({ ctx, caller }) => pageOfInvited(ctx, caller),
  }),
  route({
    method: 'PUT',
    path: '/invitation/registration',
    summary: 'Give details, agreements, signature and photo before the visit',
    access: linkHolder,
    body: registrationInput,
    bodyLimit: 2 * MAX_PHOTO_BASE64,
    response: invitationPage,
    handle: ({ ctx, caller, body }) => register(ctx, caller, body),
  }),
];

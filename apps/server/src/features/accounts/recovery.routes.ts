import * as schemas from '@visitor-sign/core/accounts';
import { anyone, route } from '../../http/route.ts';
import { signUserOut } from './credentials.service.ts';
import { person } from './own-change.service.ts';
import { inviteUser, readLink, requestReset, setPasswordByLink, userSecurityOf } from './recovery.service.ts';
import { clearTwoStep } from './two-step.service.ts';

export const recoveryRoutes = [
  route({
    method: 'POST',
    path: '/auth/forgotten',
    summary: 'Have a reset link e-mailed. The answer is the same whether or not the address has a login.',
    access: anyone,
    body: schemas.forgottenInput,
    handle: ({ ctx, body, request }) => requestReset(ctx, body.email, request.ip),
  }),
  route({
    method: 'POST',
    path: '/auth/link',
    summary: 'Read whom an invitation or reset link is for, and its security question',
    access: anyone,
    body: schemas.linkInput,
    response: schemas.passwordLink,
    handle: ({ ctx, body }) => readLink(ctx, body.token),
  }),
  route({
    method: 'POST',
    path: '/auth/password',
    summary: 'Choose a password with an invitation or reset link',
    access: anyone,
    body: schemas.passwordByLink,
    handle: ({ ctx, body, request }) => setPasswordByLink(ctx, body, request.ip),
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/users/:id/security',
    summary: 'Tell whether a user is invited, and whether they use two-step sign-in',
    access: person('owner'),
    response: schemas.userSecurity,
    handle: ({ ctx, caller, params }) => userSecurityOf(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/users/:id/invite',
    summary: 'E-mail a user a link to choose a password, or to reset the one that they have',
    access: person('owner'),
    response: schemas.userInvitation,
    handle: ({ ctx, caller, params }) => inviteUser(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    path: '/accounts/:accountId/users/:id/sign-out',
    summary: "End all of a user's sessions and password links",
    access: person('owner'),
    handle: ({ ctx, caller, params }) => signUserOut(ctx, caller, params.id),
  }),
  route({
    method: 'DELETE',
    path: '/accounts/:accountId/users/:id/two-step',
    summary: "Turn off another user's two-step sign-in",
    access: person('owner'),
    handle: ({ ctx, caller, params }) => clearTwoStep(ctx, caller, params.id),
  }),
];

import * as schemas from '@visitor-sign/core/accounts';
import { bearerToken, type Route, type RouteDefinition, route } from '../../http/route.ts';
import * as credentials from './credentials.service.ts';
import { confirmPassword, type Person, person } from './own-change.service.ts';
import * as twoStep from './two-step.service.ts';

const access = person('employee');

/** A route that first checks the current password in its body. */
function confirmed<Body extends { currentPassword: string }, Response>(
  definition: Omit<RouteDefinition<string, Person, unknown, Body, Response>, 'access'>,
): Route {
  return route<string, Person, unknown, Body, Response>({
    ...definition,
    access,
    async handle(call) {
      await confirmPassword(call.ctx, call.caller, call.body.currentPassword);
      return definition.handle(call);
    },
  });
}

export const securityRoutes = [
  route({
    method: 'GET',
    path: '/me/security',
    summary: 'Read your security question, and whether two-step sign-in is on',
    access,
    response: schemas.securityState,
    handle: ({ ctx, caller }) => credentials.securityOf(ctx, caller.id),
  }),
  confirmed({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password. Every session ends, and the answer is a new one.',
    body: schemas.passwordChange,
    response: schemas.session,
    handle: ({ ctx, caller, body }) => credentials.changePassword(ctx, caller, body.password),
  }),
  confirmed({
    method: 'PUT',
    path: '/me/question',
    summary: 'Set the security question that a reset link asks',
    body: schemas.questionChange,
    handle: ({ ctx, caller, body }) => credentials.changeQuestion(ctx, caller, body),
  }),
  route({
    method: 'PUT',
    path: '/me/pin',
    summary: 'Set your staff PIN. Replacing one takes your password.',
    access,
    body: schemas.pinInput,
    handle: ({ ctx, caller, body }) => credentials.changePin(ctx, caller, body),
  }),
  confirmed({
    method: 'POST',
    path: '/me/two-step',
    summary: 'Get a secret for an authenticator app',
    body: schemas.confirmation,
    response: schemas.twoStepEnrolment,
    handle: ({ ctx, caller }) => twoStep.beginTwoStep(ctx, caller),
  }),
  route({
    method: 'POST',
    path: '/me/two-step/on',
    summary: "Turn on two-step sign-in with the app's first code. Only this answer holds the recovery codes.",
    access,
    body: schemas.codeInput,
    response: schemas.recoveryCodes,
    handle: ({ ctx, caller, body }) => twoStep.confirmTwoStep(ctx, caller, body.code),
  }),
  confirmed({
    method: 'POST',
    path: '/me/two-step/off',
    summary: 'Turn off two-step sign-in',
    body: schemas.confirmation,
    handle: ({ ctx, caller }) => twoStep.endTwoStep(ctx, caller),
  }),
  confirmed({
    method: 'POST',
    path: '/me/recovery-codes',
    summary: 'Replace your recovery codes',
    body: schemas.confirmation,
    response: schemas.recoveryCodes,
    handle: ({ ctx, caller }) => twoStep.replaceRecoveryCodes(ctx, caller),
  }),
  route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    access,
    handle: ({ ctx, caller, request }) => credentials.signOut(ctx, caller, bearerToken(request)),
  }),
  route({
    method: 'POST',
    path: '/me/sign-out',
    summary: 'End all of your sessions, this one too',
    access,
    handle: ({ ctx, caller }) => credentials.signOutEverywhere(ctx, caller),
  }),
];

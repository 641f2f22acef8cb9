/*
 * Who may call each route, stated apart from the guards. A route that is missing here fails the access test.
 *
 * Each line is methods and a path, where ~ is /accounts/:accountId. The records are those of one building, and
 * the callers are those of furnished-site.ts. Everyone who is not named must be refused. Those who are named must
 * succeed, unless the line ends with the statuses that they get instead. If a route needs a body or an unusual
 * id, give it in requests.ts.
 */
const owners = ['owner', 'ownerKey'];
const chiefAdmins = ['chiefAdmin', ...owners];
const adminsHere = ['admin', ...chiefAdmins];
const receptionHere = ['reception', 'receptionKey', ...adminsHere];
const admins = ['annexAdmin', ...adminsHere];
const reception = ['annexReception', 'annexKey', 'annexAdmin', ...receptionHere];
const staff = ['employee', 'host', ...reception];
const inPerson = (callers) => callers.filter((caller) => !caller.endsWith('Key'));

export const ANYONE = 'anyone';
/** Anyone with the secret in the address, and nobody without it. */
export const LINK = 'link';

const STATED: [who: string[] | string, routes: string][] = [
  [
    ANYONE,
    `GET /* 200,404
    GET /openapi.json
    GET /health
    GET /health/live
    GET /setup/state
    POST /setup 409
    POST /auth/login
    POST /auth/forgotten
    POST /auth/link
    POST /auth/password
    POST /pair
    GET /privacy-notices/:id`,
  ],
  [
    LINK,
    `GET /media/:file
    GET /phone/doors/:code
    GET,POST /safety/:code
    GET /alerts/:code
    POST /alerts/:code/reply
    PUT /alerts/:code/preferences
    GET,POST,DELETE /unsubscribes/:token
    POST /inbound/twilio/:accountId`,
  ],
  [
    [...inPerson(staff), 'otherOwner'],
    `GET /me
    GET /me/security
    GET /me/pass
    PUT /me/password
    PUT /me/question
    PUT /me/pin
    PUT /me/push-device
    POST /me/two-step
    POST /me/two-step/on 400
    POST /me/two-step/off
    POST /me/recovery-codes 409
    POST /me/sign-out
    POST /auth/logout`,
  ],
  [['host'], 'POST /me/pushes/:id/receipt'],
  [['host', ...owners], 'GET,PATCH ~/users/:id/alerts'],
  [
    staff,
    `GET ~
    GET ~/branding
    GET ~/alert-rules
    GET ~/colleagues
    GET ~/visits
    GET ~/pre-auths
    GET ~/pre-auths/places
    POST ~/pre-auths/import`,
  ],
  [
    ['host', ...receptionHere],
    `GET ~/visits/:id
    GET ~/visits/:id/photo
    GET ~/visits/:id/signature
    GET ~/visits/:id/agreements/:agreementId/signed.pdf
    POST ~/visits/:visitId/reply
    POST ~/pre-auths
    POST ~/pre-auths/batch
    GET,PATCH,DELETE ~/pre-auths/:id
    POST ~/pre-auths/:id/resend`,
  ],
  [
    reception,
    `GET ~/users
    GET ~/users/:id
    GET ~/buildings
    GET ~/entry-points
    GET ~/visitor-types
    GET ~/express-buttons
    GET ~/forms
    GET ~/fields
    GET ~/fields/:id
    GET ~/agreements
    GET ~/agreements/:id
    GET ~/agreements/:id/versions
    GET ~/watch-entries
    GET ~/watch-entries/:id
    GET ~/trust-lists
    GET ~/visit-count
    GET ~/analytics
    GET ~/visits.csv
    GET ~/visits.pdf
    GET ~/emergencies
    GET ~/roll-calls
    POST ~/roll-calls/sync
    GET ~/kiosks
    GET ~/posters
    GET ~/people
    GET ~/print-jobs
    GET ~/notifications
    GET ~/messaging
    GET ~/refusals
    GET ~/restore-notice
    GET ~/server`,
  ],
  [
    receptionHere,
    `GET ~/buildings/:id
    GET ~/buildings/:id/pass-rules
    GET ~/entry-points/:id
    POST ~/entry-points/:id/printer-ping
    GET ~/visitor-types/:id
    GET ~/express-buttons/:id
    GET ~/kiosks/:id
    GET ~/posters/:id
    POST ~/visits
    PATCH ~/visits/:id
    POST ~/visits/:id/print
    POST ~/visits/:id/printed
    GET ~/visits/:id/label
    GET ~/people/:id
    GET ~/people/:id/visits
    POST ~/pre-auths/:id/acknowledge
    GET ~/notifications/:id
    POST ~/notifications/:id/retry
    POST ~/emergencies
    GET,PATCH ~/emergencies/:id
    GET ~/emergencies/:id/report.pdf
    POST ~/emergencies/:id/marks
    POST ~/emergencies/:id/people
    POST ~/emergencies/:id/end`,
  ],
  [
    admins,
    `POST ~/fields
    PATCH,DELETE ~/fields/:id
    POST ~/agreements
    PATCH,DELETE ~/agreements/:id
    POST ~/watch-entries
    PATCH,DELETE ~/watch-entries/:id
    GET,POST ~/watch-entries/import
    POST ~/trust-lists
    DELETE ~/trust-lists/:id
    PATCH ~/branding
    POST ~/media
    POST ~/label-preview
    POST ~/kiosks/recovered
    GET ~/privacy
    GET ~/integrations`,
  ],
  [
    adminsHere,
    `PATCH,DELETE ~/buildings/:id
    POST ~/entry-points
    PATCH,DELETE ~/entry-points/:id
    POST ~/entry-points/:id/printer-test
    POST ~/visitor-types
    PATCH,DELETE ~/visitor-types/:id
    POST ~/visitor-types/:id/copy
    POST ~/express-buttons
    PATCH,DELETE ~/express-buttons/:id
    POST ~/kiosks
    PATCH,DELETE ~/kiosks/:id
    POST ~/kiosks/:id/code
    POST ~/posters
    PATCH,DELETE ~/posters/:id
    GET ~/posters/:id/link
    PATCH ~/integrations
    POST ~/integrations/test`,
  ],
  [
    chiefAdmins,
    `POST ~/buildings
    GET ~/audit
    DELETE ~/restore-notice
    POST ~/people
    PATCH,DELETE ~/people/:id
    GET ~/people/:id/summary
    GET ~/people/:id/export
    POST ~/people/:id/merge
    DELETE ~/people/:id/erasure
    DELETE ~/visits/:id
    PATCH ~/privacy
    GET ~/privacy/preview
    PATCH ~/alert-rules
    PUT,DELETE ~/integrations/smtp
    PUT,DELETE ~/integrations/twilio
    GET,PUT,DELETE ~/integrations/ldap
    POST ~/integrations/ldap/test
    GET,POST ~/webhooks
    PATCH,DELETE ~/webhooks/:id
    POST ~/webhooks/:id/test
    GET ~/api-keys
    DELETE ~/api-keys/:id`,
  ],
  [inPerson(chiefAdmins), 'POST ~/api-keys'],
  [
    owners,
    `PATCH ~
    GET ~/export
    GET ~/backups
    POST ~/users
    PATCH,DELETE ~/users/:id
    POST ~/users/:id/reactivate
    GET,POST ~/users/:id/pass
    GET,POST ~/users/import
    PUT ~/integrations/ldap/schedule
    POST ~/integrations/ldap/sync`,
  ],
  [
    ['owner'],
    `GET ~/users/:id/security
    POST ~/users/:id/invite
    POST ~/users/:id/sign-out
    DELETE ~/users/:id/two-step`,
  ],
  [
    ['kiosk', 'annexKiosk', 'otherKiosk'],
    `GET /device/config
    GET /device/staff
    GET /device/presence
    GET /device/watchlist
    GET /device/invitations
    POST /device/invitations/find
    GET /device/roll-calls
    GET /device/failed-messages
    POST /device/sync
    POST /device/printing
    POST /device/printer-ping 200,409
    POST /device/speech/prepare 204,503
    POST /device/speech 200,503
    DELETE /device`,
  ],
  [
    ['kiosk'],
    `POST /device/returning
    GET /device/roll-calls/photos/:visitId
    POST /device/print-jobs/:id/take
    POST /device/print-jobs/:id/outcome
    POST /device/failed-messages/:id/retry`,
  ],
  [['kiosk', 'annexKiosk'], 'POST /device/returning/pass'],
  [
    ['phone', 'otherPhone'],
    'GET /phone/hosts\nPOST /phone/invitations\nGET /phone/pass-rules\nPOST /phone/groups/:id/end',
  ],
  [['phone'], 'POST /phone/visits\nPOST /phone/returning'],
  [['pass'], 'GET /phone/pass\nPOST /phone/pass/sign-out'],
  [['invitee'], 'GET /invitation\nPUT /invitation/registration'],
  [['gateway'], 'POST /inbound/sms'],
  [['monitor'], 'GET /metrics'],
  [[...staff, 'otherOwner', 'kiosk', 'annexKiosk', 'otherKiosk'], 'GET /live'],
];

/** Those who may learn a name from the main building's visits. */
export const INSIDERS = ['host', ...receptionHere, 'kiosk', 'phone', 'pass', 'invitee'];

/** A visitor who shows their own pass may be greeted by name in any of the account's buildings. */
export const SHOWN_A_PASS = 'POST /device/returning/pass';

/** Each of these starts a thread, at a hundred times the cost of another request. */
export const COSTLY = /\.(pdf|csv)$|export$|^POST .*import$/;

export const RULES = new Map(
  STATED.flatMap(([who, lines]) =>
    lines.split('\n').flatMap((line) => {
      const [methods, path, statuses] = line.trim().split(' ');
      const rule = { who, statuses: statuses?.split(',').map(Number) };
      return methods.split(',').map((method) => [`${method} ${path}`, rule] as const);
    }),
  ),
);

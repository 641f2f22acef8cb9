import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Diagnostics',
  subtitle: 'What has not gone through, and what to do about it.',

  delivery: 'Delivery',
  email: 'E-mail',
  sms: 'SMS',
  push: 'Push',
  slack: 'Slack',
  teams: 'Teams',
  webhook: 'Webhook',
  emailOn: 'Set up',
  emailOnHelp: 'E-mail goes out through your mail server.',
  emailOff: 'Not set up',
  emailOffHelp:
    'Nobody receives e-mail yet: each one is saved as a file in outbox/email in the data folder. To send them, an admin enters your mail server under Integrations.',
  smsTwilio: 'Set up',
  smsTwilioHelp: 'Texts go out through Twilio.',
  smsOutbox: 'Outbox only',
  smsOutboxHelp:
    'Each text is saved as a file in outbox/sms in the data folder. It reaches a phone only if a modem or gateway of yours collects it from there.',
  notSetUp: 'E-mail and SMS are not set up',
  uncollected: { one: '{count} message waits in the outbox', other: '{count} messages wait in the outbox' },

  failedTitle: 'Failed messages',
  failedHint: 'These did not arrive. Put the cause right and retry, or tell the person yourself.',
  noneFailed: 'No message has failed.',
  waitingTitle: 'Waiting messages',
  waitingHint:
    'These lie in the outbox folder and have reached nobody. Set up delivery, or check whatever collects them.',
  noneWaiting: 'No message is waiting.',
  showMore: 'Show more',
  retry: 'Retry',
  retryTo: 'Retry the message to {to}',
  retried: 'Sending again',
  openVisit: 'Open visit',
  messageTo: '{channel} to {to}',
  attempts: { one: '{count} attempt', other: '{count} attempts' },
  queued: 'Sending',
  waiting: 'Waiting in the outbox',
  sent: 'Sent',
  failed: 'Failed',
  withdrawn: 'No longer needed',
  arrival: 'Arrival',
  departure: 'Departure',
  held: 'Held visitor',
  vip: 'VIP arrival',
  invitation: 'Invitation',
  invitationWatch: 'Watchlist match on an invitation',
  digest: 'Summary of a rush',
  unanswered: 'Host has not answered',
  unreachable: 'Host not reached',
  followUp: 'Follow-up',
  passwordLink: 'Password link',

  kiosks: 'Kiosks',
  noKiosks: 'No tablet is paired yet. An admin pairs one under Kiosks.',
  oneSilent: '{label} is out of touch. Anyone who signs in there is not listed until it is back.',
  manySilent: '{count} kiosks are out of touch. Anyone who signs in there is not listed until they are back.',
  healthy: 'Working',
  needsAttention: 'Needs attention',
  lastSync: 'Last sync {ago}',
  neverSynced: 'Never synced',
  queue: 'Queue {count}',
  clockRight: 'Clock right',
  clockSlow: 'Clock {by} slow',
  clockFast: 'Clock {by} fast',
  version: 'Version {version}',
  silent:
    'It is not in touch, so people who sign in there are missing from On site now. It keeps their sign-ins until it is back: check its power and Wi-Fi.',
  backlog: 'It holds sign-ins that it has not sent yet. If the queue does not shrink, check its Wi-Fi.',
  parked: 'The server refused some of its writes. See Refused writes, and enter those visits at the desk.',
  skewed:
    "Its clock is wrong, so the server corrects its times. Turn on automatic date and time in the tablet's settings.",
  volatile:
    'Its browser may clear what it has stored when space runs low. Add the kiosk to the home screen, or use the app.',
  noCopy:
    'Its browser can’t keep a copy of the app, so it won’t restart without the server. Open it over HTTPS with a trusted certificate, or use the app.',
  cameraWorks: 'Camera works',
  cameraDenied:
    'Its camera is not allowed, so it takes no photos and scans no passes. Allow it in the tablet’s settings, then test it from the staff menu.',
  cameraUnavailable:
    'Its camera did not start. Close other apps that use it, open a browser kiosk over HTTPS, then test it from the staff menu.',
  otherVersion:
    'It runs another version than the server. A browser updates by itself once it is idle; update the app by hand.',

  network: 'Network',
  thisDevice: 'This device and the server',
  testAgain: 'Test again',
  inTouch: 'In touch',
  notRight: 'Check this',
  answered: 'Answered in {ms} ms',
  serverVersion: 'Server version {version}',
  sqlite: 'SQLite',
  postgres: 'PostgreSQL',
  serverDown: 'The server does not answer. Check this device’s network, then that the server is running.',
  noSocket:
    'Live updates do not get through, so lists can lag. If the server is behind a proxy, let WebSockets through to /live.',
  slowNetwork:
    'The server is slow to answer. Check the Wi-Fi here, and whether the server’s machine is busy.',
  ownClock:
    'This device’s clock and the server’s are {by} apart. Turn on automatic date and time on both: two-step codes depend on the server’s.',

  refusals: 'Refused writes',
  refusalsHint: 'Changes that the server turned down.',
  noRefusals: 'Nothing has been refused.',
  refusalRole: 'If they should be able to do this, the owner can change their role or buildings under Users.',
  refusalFact: 'Check that On site now is right, and sign the person in or out at the desk if it is not.',
});

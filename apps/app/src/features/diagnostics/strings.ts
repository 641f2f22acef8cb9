import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Diagnostics',
  subtitle: 'What has not gone through, and what to do about it.',

  delivery: 'Delivery',
  email: 'E-mail',
  sms: 'SMS',
  emailOn: 'Set up',
  emailOnHelp: 'E-mail goes out through your mail server.',
  emailOff: 'Not set up',
  emailOffHelp:
    'Nobody receives e-mail yet: each one is saved as a file in outbox/email in the data folder. To send them, start the server with SMTP_URL set to your mail server.',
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
  arrival: 'Arrival',
  departure: 'Departure',
  held: 'Held visitor',
  vip: 'VIP arrival',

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

  refusals: 'Refused writes',
  refusalsHint: 'Changes that the server turned down.',
  noRefusals: 'Nothing has been refused.',
  refusalRole: 'If they should be able to do this, the owner can change their role or buildings under Users.',
  refusalFact: 'Check that On site now is right, and sign the person in or out at the desk if it is not.',
});

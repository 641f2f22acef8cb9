import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Visitor alert',
  gone: 'This link no longer works',
  goneDetail: 'An alert can be opened for three days. Reception can tell you about an older visit.',
  unreachable: 'Can’t reach the server. You may need to be on the office network.',
  notSent: 'That was not sent. Check your connection and try again.',
  answers: 'Your answer',
  confirm: 'Tap an answer to tell your visitor.',
  unsent: 'Not sent yet. Tap to send it.',
  answered: '{name} answered: {answer}',
  answeredDetail: 'Reception and the visitor can see this. Tap another answer to change it.',
  declinedDetail: 'The deputy or reception is being asked to step in.',
  left: 'This visitor has signed out.',
  details: 'Details',
  settings: 'How you get alerts',
  email: 'By e-mail',
  sms: 'By SMS',
  push: 'In the app',
  departures: 'Also when a visitor leaves',
  lastChannel: 'One channel always stays on.',
});

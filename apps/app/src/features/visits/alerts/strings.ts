import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  tab: { one: '({count}) Visitor held', other: '({count}) Visitors held' },
  banner: 'Held visitors',
  waiting: '{name} is waiting for reception',
  inside: '{name} is held, and is already inside',
  since: 'since {time}',
  position: '{position} of {count}',
  next: 'Next held visitor',
  silence: 'Silence',
  details: 'Details',
  blockedMatch: 'Blocked on the watchlist: {entry}',
  vipMatch: 'VIP on the watchlist: {entry}',
  blockedGone: 'Matched a blocked watchlist entry.',
  answerMatch: 'Answered "{answer}" to: {question}',
  answerGone: 'Gave an answer that reception must look at.',

  admit: 'Admit',
  admitTitle: 'Admit {name}?',
  admitMessage: 'They will be listed as on site, and their host will be told.',
  wasAdmitted: '{name} is admitted',
  deny: 'Deny',
  denyTitle: 'Deny {name} entry?',
  denyMessage: 'They leave the list, and their host is not told. This cannot be undone.',
  wasDenied: '{name} is denied',
  hasLeft: 'Deny: has left',
  hasLeftTitle: 'Has {name} left the building?',
  hasLeftMessage: 'They stay on the list, and in any roll call, until someone has seen them go.',
  hasLeftConfirm: 'Yes, they have left',

  vipArrived: 'VIP: {name} has arrived',
  dismiss: 'Dismiss',
});

import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Review',
  subtitle: 'Visits that need a look: automatic sign-outs, and whatever else seemed wrong.',
  emptyTitle: 'Nothing to review',
  empty: 'Automatic sign-outs and other visits that need a look will appear here.',
  since: 'in {inAt}',
  span: 'in {inAt}, out {outAt}',
  more: 'These are the latest. More follow once they are confirmed.',
  confirmAll: 'Confirm all',
  confirmAllTitle: { one: 'Confirm {count} visit?', other: 'Confirm all {count} visits?' },
  confirmAllMessage:
    'You confirm that the records are right, and that everyone who was signed out automatically has left.',
  confirming: 'Confirmed {done} of {count}',
});

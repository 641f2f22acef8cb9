import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  notPermitted: 'Not permitted',
  needsReception: 'This page is for reception and admins. Ask the owner of the account if you need it.',
  needsAdmin: 'This page is for admins. Ask the owner of the account if you need it.',
  needsOwner: 'Only the owner of the account can open this page.',
  refusedWrite: 'Not permitted. Your role does not allow this; ask the owner of the account.',
  unreachable: "Can't reach the server. Check the network and try again.",
  unexpected: 'Something went wrong. Try again.',
  loadFailed: 'Could not load this',
  justNow: 'just now',
  minutesAgo: '{count} min ago',
  hoursAgo: '{count} h ago',
  daysAgo: { one: '{count} day ago', other: '{count} days ago' },
  minutes: '{minutes} min',
  hours: '{hours} h {minutes} min',
  days: '{days} d {hours} h',
});

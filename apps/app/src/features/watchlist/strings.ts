import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Watchlist',
  subtitle: 'People to stop at the door, and people to welcome in person.',
  add: 'Add person',
  search: 'Search the watchlist',
  emptyTitle: 'Nobody is on the watchlist',
  emptyMessage:
    'A blocked visitor is asked to wait for reception. A VIP goes straight in, and the people you name are told.',
  newTitle: 'New watchlist entry',
  name: 'Full name',
  nameColumn: 'Name',
  nameHint: 'The whole name must match. Capitals, accents and word order do not matter.',
  email: 'E-mail',
  emailHint: 'Matches too, whatever name is given with it.',
  kind: 'When they sign in',
  kindColumn: 'Kind',
  blocked: 'Blocked',
  blockedDetail: 'They see only “Please wait for reception”. Reception admits or denies them.',
  vip: 'VIP',
  vipDetail: 'They sign in as usual, and an alert goes out.',
  note: 'Note',
  noteHint: 'What reception should know or do. The visitor, their host and the kiosk never get it.',
  notify: 'Who to alert',
  notifyHint: 'With nobody named, reception is alerted.',
  removal: 'They then sign in like anyone else.',
});

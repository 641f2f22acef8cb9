import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  navigation: 'Console',
  menu: 'Menu',
  closeMenu: 'Close the menu',
  desk: 'Desk',
  settings: 'Settings',
  onSite: 'On site now',
  myVisitors: 'My visitors',
  review: 'Review',
  buildings: 'Buildings',
  kiosks: 'Kiosks',
  visitorTypes: 'Visitor types',
  fields: 'Fields',
  agreements: 'Agreements',
  watchlist: 'Watchlist',
  branding: 'Branding',
  users: 'Users',
  diagnostics: 'Diagnostics',
  profile: 'My profile',
  signOut: 'Sign out of the console',
  connecting: 'Connecting',
  live: 'Live',
  stale: 'Not live',
  staleTitle: 'This page may be out of date',
  staleMessage:
    'The connection to the server was lost at {time}. It catches up by itself when the server is back.',
});

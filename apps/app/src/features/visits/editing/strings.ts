import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  cancel: 'Cancel',
  save: 'Save',
  saved: 'Visit corrected',
  discardTitle: 'Discard what you typed?',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  signInTitle: 'Sign someone in',
  signIn: 'Sign in',
  entryPoint: 'Entry point',
  visitorType: 'Visitor type',
  noEntryPoint: 'There is no entry point yet. An admin adds one under Buildings.',
  noType: 'This building has no visitor type yet. An admin adds one under Visitor types.',
  skipsSteps:
    'At the kiosk this type also takes an agreement, signature or photo. The visit will say that they are missing.',
  turnsAway: 'This answer turns a visitor away',
  turnsAwayHelp:
    'Only the fact that someone was turned away is recorded, with no name or answer. Someone who is blocked on the watchlist is held instead.',
  recordDenial: 'Record as turned away',
  signOutFirst: 'Sign out first?',
  alreadyIn: 'This person is already signed in at this building. Their earlier visit will be closed now.',
  signOutAndContinue: 'Sign out and continue',
  staySignedIn: 'Keep the earlier visit',
  signedIn: '{name} is signed in',
  signedOut: '{name} was signed in, and has since been signed out',
  held: '{name} is held',
  denied: 'Entry is denied',

  detailsTitle: 'Correct the details of {name}',
  typeGone: 'The visitor type of this visit was removed, so its details can no longer be corrected.',
  timesTitle: 'Correct the times of {name}',
  zone: "Times are on the building's clock ({zone}).",
  inDay: 'Day in',
  inTime: 'Time in',
  outDay: 'Day out',
  outTime: 'Time out',
  notATime: 'Must be a time such as 17:30',
  inFuture: 'Must not be in the future',
  outBeforeIn: 'Must not be before the time in',
});

import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'My profile',
  employee: 'Employee',
  reception: 'Reception',
  admin: 'Admin',
  owner: 'Owner',
  alerts: 'You are reached at {contacts}.',
  and: ' and ',
  changedByOwner: 'The owner of the account changes these details under Users.',
  pin: 'Staff PIN',
  pinForEmployee: 'Signs you in at the door, in a building that asks for one.',
  pinForReception: "Opens a kiosk's staff menu, also when the network is down, and signs you in at the door.",
  hasPin: 'Set',
  noPin: 'Not set',
  newPin: 'New PIN',
  pinHint: '4 to 8 digits',
  repeatPin: 'PIN again',
  pinsDiffer: 'Must be the same PIN',
  savePin: 'Save PIN',
  pinSaved: 'PIN saved',
  pass: 'Personal pass',
  passHint:
    "At a kiosk, choose “I'm an employee” and hold this up to the camera. Keep it to yourself: it signs you in.",
  passOf: 'QR pass of {name}',
  print: 'Print pass',
  printFailed: 'Could not print the pass. Check the printer and try again.',
});

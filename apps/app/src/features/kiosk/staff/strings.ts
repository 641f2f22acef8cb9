import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  kiosk: 'Kiosk',
  fetching: 'Paired. Waiting for this kiosk’s settings from the server…',
  broken: 'This device’s storage can’t be read',
  brokenDetail:
    'The kiosk keeps every visit on the device first. Free some space or leave private browsing, then try again.',
  askPin: 'Staff only',
  pinHint: 'The PIN of a receptionist, an admin or the owner. It is set in the console.',
  unlock: 'Unlock',
  parked: { one: '{count} record is set aside', other: '{count} records are set aside' },
  parkedLine: '{kind}, {time}: {reason}',
  parkedMore: 'And {count} more.',
  signIn: 'Sign-in',
  signOut: 'Sign-out',
  emergencyStart: 'Start of an emergency',
  rollCallMark: 'Roll call mark',
  rollCallAdd: 'Person added to a roll call',
  emergencyEnd: 'End of an emergency',
  groupEnd: 'End of a group',
  print: 'Note of a printed label',
  otherBuilding: 'Made in another building. Pair this tablet there again to send it.',
  retry: 'Send again',
  retryFailed: 'This device’s storage did not answer. Try again.',
  syncNow: 'Sync now',
  leave: 'Leave kiosk mode',
  unpair: 'Unpair',
  unpairTitle: 'Unpair this tablet?',
  unpairMessage: 'It stops being a kiosk and forgets all that it holds. Pairing it again takes a new code.',
  unpairRefused:
    'Not unpaired: this tablet holds records that the server does not have yet. Send them first. If it is lost or broken, revoke it from the console.',
  unpairFailed:
    'Not unpaired: the server can’t be reached. Try again, or revoke this kiosk from the console.',
});

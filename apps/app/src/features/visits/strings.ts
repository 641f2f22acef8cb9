import { defineEnglish } from '@/i18n';

/** The words that every screen about visits shares. */
export const strings = defineEnglish({
  erased: 'Name erased',
  noName: 'No name given',
  employee: 'Employee',
  visiting: 'Visiting {host}',

  signedIn: 'On site',
  held: 'Held',
  signedOut: 'Signed out',
  denied: 'Denied',
  vip: 'VIP',
  toReview: 'To review',

  autoSignedOutTitle: 'Signed out automatically',
  autoSignedOut: 'Nobody saw them leave, so they may still be inside.',
  clockCorrectedTitle: "The tablet's clock was wrong",
  clockCorrected: "The time was corrected from the server's clock. Check that it looks right.",
  failedCheckTitle: 'The form was not filled in properly',
  failedCheck:
    'An answer breaks the rules of the form, or names something that was since removed. Check the details.',
  incompleteTitle: 'Something is missing',
  incomplete: 'An agreement, signature or photo that this visitor type asks for was not given.',
  signedInTwiceTitle: 'Signed in twice',
  signedInTwice: 'They signed in on two devices, and the two sign-ins were joined into this visit.',
  heldLateTitle: 'Already past the kiosk',
  heldLate:
    'The kiosk let them in before the server could screen them, so they may be anywhere in the building.',

  signOut: 'Sign out',
  signOutName: 'Sign out {name}',
  wasSignedOut: '{name} is signed out.',
  undo: 'Undo',
  backOnSite: '{name} is on site again',
  markReviewed: 'Confirm',
  markReviewedName: 'Confirm the visit of {name}',
  correctTimes: 'Correct times',
  stillHere: 'Still here',
  stillHereName: 'Still here: {name}',
});

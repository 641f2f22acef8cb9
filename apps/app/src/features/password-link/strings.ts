import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  invite: 'Choose your password',
  reset: 'Choose a new password',
  intro: 'You sign in as {email}.',
  answerHint: 'Your security question. Capitals, accents and spaces do not matter.',
  questionIntro: 'Add a security question, and nobody can reset your password with your e-mail alone.',
  save: 'Save password',
  savedTitle: 'Your password is set',
  savedIntro: 'Sign in as {email} with it. Any device that was signed in has been signed out.',
  signIn: 'Go to sign-in',
  spentTitle: 'This link no longer works',
  spentIntro:
    'It has been used, or it has expired. Choose “Forgotten your password?” on the sign-in page, or ask the account’s owner for a new invitation.',
});

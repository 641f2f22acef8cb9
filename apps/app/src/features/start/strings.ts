import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  product: 'Visitor Sign',
  question: 'What is this device for?',
  kiosk: 'Kiosk',
  kioskDetail: 'Stands at the door, for visitors to sign in and out',
  console: 'Console',
  consoleDetail: 'For staff: who is on site, and all settings',
  notFound: 'There is no such page',
  notFoundDetail: 'Check the address, or go back to the start.',
  toStart: 'Go to the start',
});

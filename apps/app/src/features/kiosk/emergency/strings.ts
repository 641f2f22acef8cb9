import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  rollCall: 'Staff: roll call',
  lock: 'Lock',
  noList:
    'This tablet has not fetched the building’s list yet, so it can’t run a roll call. Connect it to the server once.',
});

import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  preparing: 'Preparing {name}',
  percent: '{percent}%',
  cancel: 'Cancel',
  cancelName: 'Cancel {name}',
  failed: '{name} was not saved',
  cannotSave: 'This device could not keep the file. Free some space and try again.',
  dismiss: 'Dismiss',
});

import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  preview: 'Preview',
  language: 'Preview language',
});

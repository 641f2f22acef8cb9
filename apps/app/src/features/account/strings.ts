import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Account',
  since: 'In use since {at}.',
  name: 'Name',
  company: 'Company name',
  companyHint: 'Visitors see it on kiosks, passes, badges and e-mails.',
  save: 'Save name',
  saved: 'Name saved',
  api: 'Account id',
  apiHint: 'Part of every address in the API.',
});

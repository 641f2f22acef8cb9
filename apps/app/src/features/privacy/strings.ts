import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Privacy',
  subtitle: 'How long visitors stay named, and what they are told.',
  limited: 'These settings cover every building, so only an admin of them all can change them.',
  retention: 'Retention',
  retentionHint:
    'After this time a visit loses its name, contacts, answers, photo, signature and messages. It still counts in the log and in analytics.',
  keepFor: 'Keep visitors’ details for',
  forEver: 'As long as nobody erases them',
  days: { one: '{count} day', other: '{count} days' },
  years: { one: '{count} year', other: '{count} years' },
  other: 'Another time',
  otherDays: 'Number of days',
  nothingGoes: 'Nothing is removed by itself.',
  counting: 'Counting the visits that are older…',
  noneOlder: 'No visit is that old yet.',
  older: {
    one: '1 visit is older than this, and loses its name as soon as you save.',
    other: '{count} visits are older than this, and lose their names as soon as you save.',
  },
  confirmTitle: { one: 'Anonymise 1 visit?', other: 'Anonymise {count} visits?' },
  confirmMessage:
    'Their names, answers, photos and signed agreements are removed for good. Export first whatever you must keep.',
  confirm: 'Anonymise',
  saveRetention: 'Save retention',
  retentionSaved: 'Retention saved',
  notice: 'Privacy notice',
  noticeHint:
    'Visitors can open it at the kiosk and on their phone. The retention time is added below it, in their language.',
  noticeText: 'Text of the notice',
  noticeExample: 'Who keeps visitors’ details, why, who sees them, and whom to ask about them.',
  saveNotice: 'Save notice',
  noticeSaved: 'Privacy notice saved',
  export: 'Export of the account',
  exportHint:
    'One archive of all visits, people, invitations, roll calls, settings, photos and signatures. It holds no passwords or keys, and cannot be restored from.',
  exportAction: 'Export everything',
});

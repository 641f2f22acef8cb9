import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Backups',
  daily: 'Daily backup',
  lastMade: 'Last made {at}',
  size: '{megabytes} MB',
  stored: '{stored} of {keeps} kept',

  made: 'Up to date',
  madeHelp:
    'One is made each night. Copy them to another machine too: a disk that fails takes its backups with it.',
  none: 'None yet',
  noneHelp: 'The first is made a few minutes after the server starts.',
  overdue: 'Overdue',
  overdueHelp:
    'None has been made for over a day. The server makes one once it has run for five minutes. If it doesn’t, read its log.',
  off: 'Turned off',
  offHelp:
    'VISITOR_SIGN_BACKUPS_KEPT is 0 on the server. Remove that setting, unless its data is backed up another way.',
  failed: 'Failed',
  failedHelp: 'The server tries again each hour. Earlier backups are kept meanwhile.',

  diskFull:
    'On {at} the disk had no room for it. Free some space, or set VISITOR_SIGN_BACKUPS to another disk.',
  notWritable:
    'On {at} the server couldn’t write to its backups folder. Check that it is there, and its permissions.',
  other: 'On {at} it couldn’t be made. The server’s log has the reason.',
});

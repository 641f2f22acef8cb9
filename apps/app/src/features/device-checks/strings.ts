import { defineEnglish, translator } from '@/i18n';

const strings = defineEnglish({
  title: 'Diagnostics',
  place: 'Place',
  test: 'Test',
  testOf: 'Test: {what}',
  testing: 'Testing…',
  untested: 'Not tested',

  server: 'Server',
  online: 'Connected',
  answered: 'Answered in {ms} ms',
  offline: 'Can’t be reached',
  offlineHelp:
    'Visitors can still sign in, but hosts are not told until it is back. Check this tablet’s Wi-Fi, then that the server at {address} is running.',
  lastSync: 'Last sync',
  never: 'Not yet',
  waiting: 'Waiting to be sent',
  nothing: 'Nothing',
  writes: { one: '{count} record', other: '{count} records' },
  waitingHelp:
    'They are safe on this tablet, and go by themselves once the server answers. Do not clear its data.',
  clock: 'Clock',
  unknown: 'Not known yet',
  clockRight: 'Right',
  clockSlow: '{minutes} min slow',
  clockFast: '{minutes} min fast',
  clockHelp: 'The server corrects its times. Turn on automatic date and time in this tablet’s settings.',
  storage: 'Storage',
  persisted: 'Kept for good',
  notPersisted: 'May be cleared',
  storageHelp:
    'The browser may clear it when space runs low. Add the kiosk to the home screen, or use the app.',
  version: 'App version',

  lock: 'Kiosk lock',
  locked: 'On',
  pinned: 'Screen pinned',
  open: 'Off',
  pin: 'Pin the screen',
  iosHelp:
    'Visitors can leave this app. In Settings, under Accessibility, turn on Guided Access and give it a passcode. Then come back here and triple-click the top or Home button.',
  androidHelp:
    'Visitors can leave this app. Pinning the screen makes that harder. A full lock needs device management.',
  pinnedHelp:
    'A gesture ends pinning, and so does a restart. In Settings, have App pinning ask for the tablet’s PIN. A full lock needs device management.',

  camera: 'Camera',
  preview: 'What the camera sees',
  starting: 'Testing…',
  ready: 'Working',
  denied: 'Not allowed',
  deniedHelp: 'Allow the camera for this app or site in the tablet’s settings, then test again.',
  unavailable: 'Not available',
  unavailableHelp: 'Close any other app that uses it. In a browser, the kiosk must be opened over HTTPS.',

  badge: 'Badge printer',
  slip: 'Slip printer',
  noPrinter: 'None on the network',
  printerReady: 'Answers',
  printerFault: 'Not ready',
  printerUnasked:
    'A browser reaches the printer through the server, which can’t be reached. See Server, above.',

  messages: 'Failed messages',
  none: 'None',
  failed: '{count} failed',
  failedHelp:
    'The latest was at {at}. Retry, or tell the hosts yourself. Diagnostics in the console says whom each was for and why it failed.',
  retry: 'Retry',
  retryOf: 'Retry the failed messages',
});

export const t = translator(strings, 'en');

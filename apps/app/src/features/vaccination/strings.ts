import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  reminder: 'This visitor type needs a vaccination check',
  reminderHelp: {
    one: 'Look at their pass yourself: the last dose may be {count} day old at most. Write nothing down.',
    other: 'Look at their pass yourself: the last dose may be {count} days old at most. Write nothing down.',
  },
  beforeAdmitting: {
    one: 'Before you admit them, check their vaccination pass for a dose within {count} day.',
    other: 'Before you admit them, check their vaccination pass for a dose within {count} days.',
  },
  lists: 'Trust lists',
  listsHint:
    'WHO’s DID document, the VCI snapshot, a JWKS or PEM certificates, up to {megabytes} MB. Lists apply at once to every visitor type that uses them. A file replaces the list of the same name.',
  noLists: 'No trust list is loaded, so every pass within the tolerance is sent to staff.',
  load: 'Load a trust list',
  loaded: 'Loaded {name}',
  tooLarge: '{name} is larger than {megabytes} MB.',
  did: 'DID document',
  vci: 'VCI snapshot',
  jwks: 'JWKS',
  pem: 'PEM certificates',
  keys: { one: '{count} key', other: '{count} keys' },
  skipped: '{count} unusable',
  loadedOn: 'loaded {day}',
  remove: 'Remove',
  removeList: 'Remove {name}',
  removeTitle: 'Remove {name}?',
  removeMessage: 'Passes that only its keys vouch for will be sent to staff.',
  samples: 'Sample codes',
  showSamples: 'Show sample codes',
  samplesHint:
    'Try them on the preview, or show them to a kiosk. Only the preview accepts a sample: at a real door the recent one is sent to staff.',
  recent: 'Recent dose',
  outdated: 'Outdated dose',
  notAPass: 'Not a pass',
  recentResult: 'Allowed, in the preview',
  outdatedResult: 'Denied',
  notAPassResult: 'Code not recognised',
  close: 'Close',
});

import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Alerts',
  mine: 'How you hear that a visitor is here. Changes are saved at once.',
  theirs: 'How they hear that a visitor is here. Changes to this part are saved at once.',
  unreachable:
    'With no e-mail address or phone number, no alert can arrive. The deputy or reception is told.',
  deputy: 'Deputy',
  deputyHint: {
    one: 'Told if there is no answer in {count} minute, or the answer is “Can’t come”.',
    other: 'Told if there is no answer in {count} minutes, or the answer is “Can’t come”.',
  },
  findDeputy: 'Search by name',
  nobodyFound: 'Nobody matches “{search}”.',
  removeDeputy: 'Remove {name} as deputy',
  away: 'Away',
  awayHint: 'The deputy gets every alert straight away.',

  turnOn: 'Show alerts on this device',
  granted: 'This device shows alerts while the console is open.',
  blocked: 'Notifications are blocked here. Allow them in the settings of this browser or device.',
  unsupported: 'This browser shows no notifications here. They need an https address.',

  onMyWay: 'Host on the way',
  fiveMinutes: 'Host in five minutes',
  cannotCome: 'Host can’t come',
  answerOwn: 'Answer the visitor',
  answerFor: 'Answer for the host',
  answered: '{name}: {answer}',
  answeredAt: 'Answered {ago}',
});

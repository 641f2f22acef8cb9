import { defineEnglish, translator } from '@/i18n';

const strings = defineEnglish({
  title: 'Integrations',
  subtitle: 'Where alerts go, and which other systems may connect.',
  back: 'Back to all integrations',
  on: 'Set up',
  off: 'Not set up',
  none: 'None',
  saved: 'Saved',
  remove: 'Remove',
  name: 'Name',
  secretKept: 'Stored, and never shown. Leave empty to keep it.',

  test: 'Test',
  testOf: 'Test {name}',
  testTo: 'Send a test to',
  saveFirst: 'The test uses the saved settings, so save first.',
  sent: 'The test was accepted. Check that it has arrived.',
  waiting: 'The test lies in the outbox folder. It arrives only if something collects it from there.',
  failed: 'The test failed',

  once: 'Copy it now. It is not shown again.',
  done: 'Done',
});

export const shared = translator(strings, 'en');

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unknownPlaceholders, writeFollowUp } from './index.ts';

const facts = {
  name: 'Ana Costa',
  company: null,
  host: 'Hana Lee',
  building: 'Head office',
  date: '11 January 2027',
};
const write = (followUpTemplate, more = {}) =>
  writeFollowUp({ followUpSubject: null, followUpTemplate }, { ...facts, ...more });

test('placeholders are filled in single or double braces, and unknown ones stay as written', () => {
  assert.deepEqual(write('Dear {firstName},\r\n\r\n{{ host }} saw you on {date}. {hots} {constructor}'), {
    subject: 'Thank you for visiting Head office',
    paragraphs: ['Dear Ana,', 'Hana Lee saw you on 11 January 2027. {hots} {constructor}'],
  });
  assert.deepEqual(unknownPlaceholders('{name} {hots} {{hots}} {hots}'), ['{hots}', '{{hots}}']);
});

test('what a visitor typed brings no link, placeholder or long text to a stranger', () => {
  const filled = (name) => write('{name}', { name }).paragraphs[0];
  assert.equal(filled('Win at prizes.example or https://x.example now'), 'Win at or now');
  assert.equal(filled('J.R. St. John {host}'), 'J.R. St. John {host}');
  assert.equal(filled('x'.repeat(200)).length, 60);
});

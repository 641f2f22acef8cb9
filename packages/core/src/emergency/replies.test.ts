import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markOfReply, readReply } from './replies.ts';

test('SAFE is read in six languages, whatever its case, spacing and full stop', () => {
  const texts = [
    'safe',
    ' Safe. ',
    'I’m safe',
    'SAFE!',
    'A SALVO',
    'en securite',
    'Sicher',
    '安全。',
    'بأمان',
    'انا بامان',
  ];
  for (const text of texts) assert.equal(readReply(text), 'safe', text);
});

test('nothing else is SAFE', () => {
  const texts = [
    'not safe',
    'unsafe',
    'Liked “Fire. Reply SAFE when out”',
    'safe but Tom is stuck on floor 2',
  ];
  for (const text of [
    ...texts,
    'safe?',
    'safe ❌',
    '“SAFE”',
    '不安全',
    'nicht sicher',
    'غير آمن',
    'safe 2',
    '',
    '.',
  ])
    assert.notEqual(readReply(text), 'safe', text);
});

test('a text that is not a plain SAFE is kept whole for a warden', () => {
  const text = 'safe but Tom is stuck on floor 2';
  assert.deepEqual(markOfReply(text, [], false), { state: null, replaces: [], text, attention: true });
  assert.equal(markOfReply('Hilfe!', [], false).state, 'needsHelp');
  assert.equal(markOfReply('SAFE', [], true).state, null);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readHostAnswer } from './index.ts';

test('a text answers by its number or its words, and anything else answers nothing', () => {
  const texts = [' 1 ', 'On my way!', '2.', 'can’t come', '12', 'not on my way', 'SAFE', ''];
  assert.deepEqual(texts.map(readHostAnswer), [
    'onMyWay',
    'onMyWay',
    'fiveMinutes',
    'cannotCome',
    null,
    null,
    null,
    null,
  ]);
});

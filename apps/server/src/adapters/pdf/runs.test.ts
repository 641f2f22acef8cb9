import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directionOf, runsOf } from './runs.ts';

const seen = (line) => runsOf(line, directionOf(line)).map(({ text }) => text);

test('Arabic words are placed from right to left, each whole so that its letters join', () => {
  assert.deepEqual(seen('ليلى حداد'), ['حداد', ' ', 'ليلى']);
  assert.deepEqual(seen('Dr ليلى حداد'), ['Dr ', 'حداد', ' ', 'ليلى']);
});

test('brackets are mirrored, and digits keep their order, in right-to-left text', () => {
  assert.deepEqual(seen('ليلى (12)'), ['(', '12', ') ', 'ليلى']);
  assert.deepEqual(seen('باب ١٢'), ['٢١', ' ', 'باب']);
});

test('each script gets its own face', () => {
  const faces = runsOf('Ana 陈美玲 प्रिया', 'ltr').map(({ font }) => font);
  assert.deepEqual(faces, ['latin', 'han', 'latin', 'devanagari']);
});

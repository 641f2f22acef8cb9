import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTimeOfDay, tidyTime } from './index.ts';

test('a time of day is read in the ways that people type it', () => {
  const cases: [string, string | null][] = [
    ['17:30', '17:30'],
    ['1730', '17:30'],
    ['930', '09:30'],
    ['9', '09:00'],
    [' 5.30 PM ', '17:30'],
    ['12am', '00:00'],
    ['12:15 pm', '12:15'],
    ['24:00', null],
    ['9:60', null],
    ['13 pm', null],
    ['', null],
  ];
  for (const [typed, time] of cases) assert.equal(readTimeOfDay(typed), time, typed);
});

test('tidying takes 24:00 for midnight, and leaves what is no time as it was typed', () => {
  const cases: [string, string][] = [
    ['9', '09:00'],
    ['18', '18:00'],
    ['930', '09:30'],
    ['1830', '18:30'],
    [' 9.30 ', '09:30'],
    ['5:30 pm', '17:30'],
    ['24:00', '00:00'],
    ['noon', 'noon'],
  ];
  for (const [typed, time] of cases) assert.equal(tidyTime(typed), time, typed);
});

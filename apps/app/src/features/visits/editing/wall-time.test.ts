import { tableOffsets } from '@visitor-sign/core/time';
import { daysAround, fromWallTime, readTimeOfDay, toWallTime } from './wall-time';

const berlin = tableOffsets([
  { from: 0, minutes: 120 },
  { from: Date.parse('2027-10-31T01:00:00Z'), minutes: 60 },
]);

test.each([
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
])('%j is read as %s', (typed, time) => {
  expect(readTimeOfDay(typed)).toBe(time);
});

test('an untouched time keeps its seconds, and its side of a repeated hour', () => {
  const second = '2027-10-31T01:30:42.000Z';
  expect(toWallTime(second, berlin)).toEqual({ day: '2027-10-31', time: '02:30' });
  expect(fromWallTime({ day: '2027-10-31', time: '2:30' }, berlin, second)).toBe(second);
  expect(fromWallTime({ day: '2027-10-31', time: '03:30' }, berlin, second)).toBe('2027-10-31T02:30:00.000Z');
});

test('no day after today is offered', () => {
  expect(daysAround('2027-01-11', '2027-01-12').slice(0, 3)).toEqual([
    '2027-01-12',
    '2027-01-11',
    '2027-01-10',
  ]);
});

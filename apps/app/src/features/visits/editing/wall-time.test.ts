import { tableOffsets } from '@visitor-sign/core/time';
import { daysAround, fromWallTime, toWallTime } from './wall-time';

const berlin = tableOffsets([
  { from: 0, minutes: 120 },
  { from: Date.parse('2027-10-31T01:00:00Z'), minutes: 60 },
]);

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

import { buildingInput } from '@visitor-sign/core/buildings';
import { countryOfZone, countryOptions, zoneOptions } from './places';

test('every zone on offer is one that a building may have', () => {
  const zones = zoneOptions().map(({ value }) => value);
  expect(zones).toEqual(expect.arrayContaining(['Europe/Amsterdam', 'Asia/Kolkata', 'UTC']));
  expect(zones.filter((zone) => !buildingInput.shape.timezone.safeParse(zone).success)).toEqual([]);
});

test('every country has a name', () => {
  expect(countryOptions().filter(({ value, label }) => value === label)).toEqual([]);
});

test.each([
  ['Europe/Amsterdam', 'NL'],
  ['Europe/Berlin', 'DE'],
  ['Asia/Calcutta', 'IN'],
  ['UTC', null],
])('%s is in %s', (zone, country) => {
  expect(countryOfZone(zone)).toBe(country);
});

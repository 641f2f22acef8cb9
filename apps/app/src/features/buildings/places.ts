import { phoneCountries } from '@visitor-sign/core/contacts';
import { getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import type { Option } from '@/ui';

// The lists come from a bundled table, because Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames.

const REGION_AND_CITY = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Places with a numbering plan of their own, but no ISO 3166 entry. */
const UNLISTED: Record<string, string> = { AC: 'Ascension Island', TA: 'Tristan da Cunha', XK: 'Kosovo' };

const byLabel = (a: Option, b: Option) => (a.label < b.label ? -1 : 1);

const countryName = (code: string): string => getCountry(code)?.name ?? UNLISTED[code] ?? code;

export function countryOfZone(zone: string): string | null {
  const [country] = getTimezone(zone)?.countries ?? [];
  return country && phoneCountries().includes(country) ? country : null;
}

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone || 'UTC';

/** By the device's clock, since its language says little of where it is. */
export const deviceCountry = (): string | null => countryOfZone(deviceTimeZone());

export const zoneLabel = (zone: string): string => zone.replace(/_/g, ' ');

export function zoneOption(zone: string): Option {
  const known = getTimezone(zone);
  const detail = known && [`UTC${known.utcOffsetStr}`, ...known.countries.slice(0, 1).map(countryName)];
  return { value: zone, label: zoneLabel(zone), detail: detail?.join(' · ') };
}

/** Linked names are included, since those are the cities that people look for, such as Amsterdam and Oslo. */
export function zoneOptions(): Option[] {
  const cities = Object.keys(getAllTimezones({ deprecated: true })).filter((zone) =>
    REGION_AND_CITY.test(zone),
  );
  return [...cities, 'UTC'].map(zoneOption).sort(byLabel);
}

export const countryOptions = (): Option[] =>
  phoneCountries()
    .map((code) => ({ value: code, label: countryName(code), detail: code }))
    .sort(byLabel);

import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/core';
import everyPlan from 'libphonenumber-js/min/metadata';

/**
 * Where territories share a calling code, the main one's lengths are used. Finding out which of them a number
 * belongs to would take nine tenths of the time, and E.164 does not say.
 */
const plans = {
  ...everyPlan,
  country_calling_codes: Object.fromEntries(
    Object.entries(everyPlan.country_calling_codes).map(([code, sharers]) => [code, sharers.slice(0, 1)]),
  ),
};

const countries = getCountries(plans);

/** The countries whose national phone numbers can be read, as ISO 3166 codes. */
export const phoneCountries = (): readonly string[] => countries;

/**
 * The number in E.164, or null if no line could have it. A number without its country code is read
 * as one of `country`. Unassigned ranges pass, since numbering plans change faster than our copy.
 */
export function normalisePhone(typed: string, country: string | null): string | null {
  const defaultCountry = countries.find((known) => known === country);
  const international = typed.trim().replace(/^00/, '+');
  const number = parsePhoneNumberFromString(international, { defaultCountry, extract: false }, plans);
  return number?.isPossible() ? number.number : null;
}

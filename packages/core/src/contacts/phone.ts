import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The countries whose national phone numbers can be read, as ISO 3166 codes. */
export const phoneCountries = (): string[] => getCountries();

/**
 * The number in E.164, or null if no line could have it. A number without its country code is read
 * as one of `country`. Unassigned ranges pass, since numbering plans change faster than our copy.
 */
export function normalisePhone(typed: string, country: string | null): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const international = typed.trim().replace(/^00/, '+');
  const number = parsePhoneNumberFromString(international, { defaultCountry, extract: false });
  return number?.isPossible() ? number.number : null;
}

export { getCountries, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

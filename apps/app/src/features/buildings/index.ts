export { BuildingsScreen } from './buildings-screen';
export { CountryPicker, TimeZonePicker } from './place-pickers';
export { countryOfZone, deviceCountry, deviceTimeZone } from './places';

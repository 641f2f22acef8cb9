// Stands in for libphonenumber-js in the slim build. The library is a sixth of the page's scripts, so it
// is fetched at the first letter. Until it is there any likely number passes, and the server has the last word.

type Library = typeof import('./phone-number-library.web');
type Parse = Library['parsePhoneNumberFromString'];

const LIKELY = /^\+?(?:[ ()./-]*\p{Nd}){5,17}$/u;

let library: Library | undefined;

function load(): void {
  import('./phone-number-library.web').then(
    (loaded) => {
      library = loaded;
    },
    () => {},
  );
}

document.addEventListener('input', load, { once: true });

export const getCountries = () => library?.getCountries() ?? [];

export const isSupportedCountry = (country: string) => library?.isSupportedCountry(country) ?? false;

export function parsePhoneNumberFromString(...[text, options]: Parameters<Parse>) {
  if (library) return library.parsePhoneNumberFromString(text, options);
  load();
  return { number: text, isPossible: () => LIKELY.test(text) };
}

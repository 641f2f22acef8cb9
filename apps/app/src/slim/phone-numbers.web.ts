// Stands in for core's phone numbers in the slim build. Their library is a sixth of the page's scripts, so it
// is fetched at the first letter. Until it is there any likely number passes, and the server has the last word.

type Rules = typeof import('@visitor-sign/core/phone-numbers');

const LIKELY = /^\+?(?:[ ()./-]*\p{Nd}){5,17}$/u;

let rules: Rules | undefined;

function load(): void {
  import('@visitor-sign/core/phone-numbers').then(
    (loaded) => {
      rules = loaded;
    },
    () => {},
  );
}

document.addEventListener('input', load, { once: true });

export const phoneCountries: Rules['phoneCountries'] = () => rules?.phoneCountries() ?? [];

export const normalisePhone: Rules['normalisePhone'] = (typed, country) => {
  if (rules) return rules.normalisePhone(typed, country);
  load();
  return LIKELY.test(typed.trim()) ? typed.trim() : null;
};

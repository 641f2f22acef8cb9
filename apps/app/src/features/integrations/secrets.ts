/** An empty secret is left out, so that the stored one stays. */
export const withoutBlankSecrets = (input: object) =>
  Object.fromEntries(Object.entries(input).filter(([, value]) => value !== ''));

/** A browser has loaded the page from its server, so it already trusts it. */
export const connectionAdvice = (_address: string): string => '';

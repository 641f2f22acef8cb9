/** The parts that are there, as one line. The typeface kerns a dot tight against ordinary spaces, so these are en spaces. */
export const line = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join('\u2002·\u2002');

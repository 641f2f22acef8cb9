export const mouseOnly = (): boolean => !matchMedia('(any-pointer: coarse)').matches;
